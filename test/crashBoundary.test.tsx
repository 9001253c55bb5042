import {fireEvent, screen} from '@testing-library/react-native';
import {session} from '../dev/fake-api/fixtures';
import {createListResponse} from '../dev/fake-api/responses';
import {fakeApi, renderApp} from './renderApp';

/** Adds a ticket, then opens a schedule that throws while rendering. */
async function causeRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  fakeApi.setResponse(
    'GET /events/*/sessions',
    createListResponse([{...session, startsAt: 'invalid'}]),
  );
  const app = await renderApp();
  fireEvent.press(await screen.findByText('Weekend Pass'));
  fireEvent.press(screen.getByText('Schedule'));
  await screen.findByText('Something went wrong');
  return app;
}

it('reports a render error', async () => {
  const {device} = await causeRenderError();

  expect(device.reportedErrors).toEqual([new RangeError('Invalid time value')]);
});

it('continues with the cart intact after a render error', async () => {
  await causeRenderError();

  fireEvent.press(screen.getByRole('button', {name: 'Continue'}));

  expect(
    await screen.findByLabelText('Checkout, 1 ticket, $120.00'),
  ).toBeOnTheScreen();
});
