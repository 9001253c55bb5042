import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FAKE_TOKEN} from '../dev/fake-api/fakeApi';
import {user} from '../dev/fake-api/fixtures';
import {createProblemResponse} from '../dev/fake-api/responses';
import {fakeApi, renderApp} from './renderApp';

const SEND_CODE = 'POST /auth/sign-in-codes';
const SIGN_IN = 'POST /auth/sign-in';

async function requestCode(email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', {name: 'Send code'}));
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

async function pressSignOut() {
  await screen.findByText('Weekend Pass');
  fireEvent.press(screen.getByRole('button', {name: 'Account'}));
  fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));
}

describe('sign-in', () => {
  it('submits a pasted code without its separators', async () => {
    await renderApp({isSignedIn: false});
    await requestCode(' Dana@Example.com ');

    await enterCode('481 926');

    await screen.findByText('Weekend Pass');
    expect(fakeApi.listRequests(SIGN_IN).map(request => request.body)).toEqual([
      {email: 'dana@example.com', signInCode: '481926'},
    ]);
  });

  it('keeps the token in the keystore and out of the saved state', async () => {
    const {keystore, getSavedState} = await renderApp({isSignedIn: false});
    await requestCode('dana@example.com');

    await enterCode('481926');

    await screen.findByText('Weekend Pass');
    expect(keystore.token).toBe(FAKE_TOKEN);
    expect(Object.keys(getSavedState())).not.toContain('session');
  });

  it('refuses a malformed address without a request', async () => {
    await renderApp({isSignedIn: false});

    await requestCode('dana@');

    expect(
      await screen.findByText(/^Enter an e-mail address like/),
    ).toBeVisible();
    expect(fakeApi.listRequests(SEND_CODE)).toEqual([]);
  });

  it('offers another code after 30 seconds', async () => {
    await renderApp({isSignedIn: false});
    await requestCode('dana@example.com');
    await screen.findByText(/^Resend in/);

    await act(() => jest.advanceTimersByTimeAsync(31_000));
    fireEvent.press(screen.getByRole('button', {name: 'Resend code'}));

    await waitFor(() =>
      expect(fakeApi.listRequests(SEND_CODE)).toHaveLength(2),
    );
  });

  it('says how long to wait after too many attempts', async () => {
    fakeApi.setResponse(
      SEND_CODE,
      createProblemResponse(429, 'too_many_attempts', {retryAfterSeconds: 290}),
    );
    await renderApp({isSignedIn: false});

    await requestCode('dana@example.com');

    expect(
      await screen.findByText('Too many attempts. Try again in 5 min.'),
    ).toBeVisible();
  });

  it('identifies the user to the crash reporter by id', async () => {
    const {device} = await renderApp();

    await waitFor(() => expect(device.crashUserId).toBe(user.id));
  });
});

describe('sign-out', () => {
  it('revokes the token on the server', async () => {
    await renderApp();

    await pressSignOut();

    await waitFor(() =>
      expect(fakeApi.listRequests('POST /auth/sign-out')).toMatchObject([
        {headers: {authorization: `Bearer ${FAKE_TOKEN}`}},
      ]),
    );
  });

  it('removes the token without waiting for the server', async () => {
    fakeApi.setResponse('POST /auth/sign-out', 'timeout');
    const {keystore} = await renderApp();

    await pressSignOut();

    expect(screen.getByText('Sell and scan at the door.')).toBeVisible();
    expect(keystore.token).toBeNull();
  });

  it('asks before clearing a cart', async () => {
    await renderApp();
    fireEvent.press(await screen.findByText('Weekend Pass'));

    await pressSignOut();

    expect(
      screen.getByText('This clears 1 ticket from the cart.'),
    ).toBeOnTheScreen();
  });
});
