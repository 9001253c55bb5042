import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {membership} from '../dev/fake-api/fixtures';
import {
  createListResponse,
  createProblemResponse,
  NOT_PERMITTED,
  SERVICE_UNAVAILABLE,
  UNAUTHENTICATED,
} from '../dev/fake-api/responses';
import {FakeDevice} from '../dev/fakeDevice';
import {fakeApi, renderApp} from './renderApp';
import {changeAppState} from './systemEvents';

const OFFLINE_BANNER =
  'Offline. Sales, refunds, exchanges and check-in are paused.';
const TICKET_TYPES = 'GET /events/*/ticket-types';
const GUESTS = 'GET /events/*/guests';

describe('offline', () => {
  it('shows the banner over the loaded catalog when the network drops', async () => {
    const {device} = await renderApp();
    await screen.findByText('Weekend Pass');

    act(() => device.setConnected(false));

    expect(await screen.findByText(OFFLINE_BANNER)).toBeVisible();
    expect(screen.getByText('Weekend Pass')).toBeVisible();
  });

  it('loads by itself when the network returns after an offline launch', async () => {
    const device = new FakeDevice();
    device.setConnected(false);
    await renderApp({device});
    await screen.findByText('No connection');

    act(() => device.setConnected(true));

    expect(await screen.findByText('Weekend Pass')).toBeVisible();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('recovers by itself when the server answers again', async () => {
    fakeApi.setResponse('GET /health', 'disconnect');
    fakeApi.setNextResponse(GUESTS, 'disconnect');
    await renderApp();
    await screen.findByText('Weekend Pass');
    fireEvent.press(screen.getByText('Guests'));
    await screen.findByText(OFFLINE_BANNER);

    fakeApi.setResponse('GET /health', {status: 200, body: {status: 'ok'}});

    expect(await screen.findByText('Mara Quill')).toBeVisible();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('repeats a request that keeps failing only after a health check', async () => {
    fakeApi.setResponse('GET /health', 'timeout');
    fakeApi.setResponse(GUESTS, 'disconnect');
    await renderApp();
    await screen.findByText('Weekend Pass');
    fireEvent.press(screen.getByText('Guests'));
    await screen.findByText(OFFLINE_BANNER);

    fireEvent.press(screen.getByText('Schedule'));
    await screen.findByText('Opening Ceremony');

    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
    expect(fakeApi.listRequests(GUESTS)).toHaveLength(1);
  });

  it('shows the banner after a request has waited 15 seconds', async () => {
    fakeApi.setResponse('GET /health', 'timeout');
    fakeApi.setResponse(GUESTS, 'timeout');
    await renderApp();
    await screen.findByText('Weekend Pass');
    fireEvent.press(screen.getByText('Guests'));
    await waitFor(() => expect(fakeApi.listRequests(GUESTS)).toHaveLength(1));

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(await screen.findByText(OFFLINE_BANNER)).toBeVisible();
  });
});

describe('401', () => {
  it('returns to sign-in and removes the token', async () => {
    fakeApi.setResponse(TICKET_TYPES, UNAUTHENTICATED);

    const {keystore} = await renderApp();

    expect(await screen.findByText(/Your session has ended/)).toBeVisible();
    expect(keystore.token).toBeNull();
  });

  it('keeps the cart for the next sign-in', async () => {
    fakeApi.setNextResponse(GUESTS, UNAUTHENTICATED);
    await renderApp();
    fireEvent.press(await screen.findByText('Weekend Pass'));
    fireEvent.press(screen.getByText('Guests'));

    fireEvent.press(await screen.findByRole('radio', {name: 'Password'}));
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'dana@example.com');
    fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
    fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));

    expect(
      await screen.findByLabelText('Checkout, 1 ticket, $120.00'),
    ).toBeOnTheScreen();
  });
});

describe('403', () => {
  it('shows "Not permitted"', async () => {
    fakeApi.setResponse(TICKET_TYPES, NOT_PERMITTED);

    await renderApp();

    expect(await screen.findByText(/^Not permitted/)).toBeVisible();
  });

  it('reloads the memberships, so that lost access shows at once', async () => {
    fakeApi.setNextResponse(
      'GET /memberships',
      createListResponse([membership]),
    );
    fakeApi.setResponse('GET /memberships', createListResponse([]));
    fakeApi.setResponse(TICKET_TYPES, NOT_PERMITTED);

    await renderApp();

    expect(await screen.findByText('No box-office access')).toBeVisible();
  });
});

describe('server errors', () => {
  it('retries a read that an overloaded server refused', async () => {
    fakeApi.setNextResponse(TICKET_TYPES, SERVICE_UNAVAILABLE);

    await renderApp();

    expect(await screen.findByText('Weekend Pass')).toBeVisible();
  });

  it('says that the server is busy, not offline, when the overload lasts', async () => {
    fakeApi.setResponse(TICKET_TYPES, SERVICE_UNAVAILABLE);
    await renderApp();

    expect(await screen.findByText(/^The server is busy/)).toBeVisible();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('loads on Retry after an internal error', async () => {
    fakeApi.setNextResponse(
      TICKET_TYPES,
      createProblemResponse(500, 'internal_error'),
    );
    await renderApp();

    fireEvent.press(await screen.findByRole('button', {name: 'Retry'}));

    expect(await screen.findByText('Weekend Pass')).toBeVisible();
  });
});

describe('background', () => {
  it('pauses polling until the app is in front again', async () => {
    await renderApp();
    await screen.findByText('Weekend Pass');

    await changeAppState('background');
    await act(() => jest.advanceTimersByTimeAsync(120_000));
    expect(fakeApi.listRequests(TICKET_TYPES)).toHaveLength(1);

    await changeAppState('active');
    await waitFor(() =>
      expect(fakeApi.listRequests(TICKET_TYPES)).toHaveLength(2),
    );
  });
});
