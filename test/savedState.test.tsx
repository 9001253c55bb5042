import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {event, weekendPass} from '../dev/fake-api/fixtures';
import {
  createListResponse,
  createProblemResponse,
  createResponse,
} from '../dev/fake-api/responses';
import {fakeApi, renderApp} from './renderApp';

/** Saves a cart with two Weekend Passes, then restarts against `ticketTypes`. */
async function restartWithCatalog(ticketTypes) {
  const {getSavedState, restartApp} = await renderApp();
  fireEvent.press(await screen.findByText('Weekend Pass'));
  fireEvent.press(screen.getByText('Weekend Pass'));
  await waitFor(() => expect(getSavedState().cart.lines[0].quantity).toBe(2));
  fakeApi.setResponse(
    'GET /events/*/ticket-types',
    createListResponse(ticketTypes),
  );
  await restartApp();
}

describe('saved cart', () => {
  it('survives a restart', async () => {
    await restartWithCatalog([weekendPass]);

    expect(
      await screen.findByLabelText('Checkout, 2 tickets, $240.00'),
    ).toBeOnTheScreen();
  });

  it('takes a new price and says so', async () => {
    await restartWithCatalog([{...weekendPass, priceCents: 13000}]);

    expect(
      await screen.findByText('Weekend Pass now costs $130.00.'),
    ).toBeVisible();
    expect(
      screen.getByLabelText('Checkout, 2 tickets, $260.00'),
    ).toBeOnTheScreen();
  });

  it('shrinks to the remaining stock and says so', async () => {
    await restartWithCatalog([{...weekendPass, remainingCount: 1}]);

    expect(await screen.findByText(/^Weekend Pass: Only 1 left/)).toBeVisible();
    expect(
      screen.getByLabelText('Checkout, 1 ticket, $120.00'),
    ).toBeOnTheScreen();
  });

  it('loses a removed ticket type and says so', async () => {
    await restartWithCatalog([]);

    expect(
      await screen.findByText(/^Weekend Pass is no longer on sale/),
    ).toBeVisible();
    expect(screen.queryByText('Checkout')).toBeNull();
  });
});

describe('saved selection', () => {
  it('leads to the event picker when the data is corrupt', async () => {
    await renderApp({savedJson: '{"version":1,"cart":{"lin'});

    expect(await screen.findByText('Choose event')).toBeVisible();
  });

  it('leads to the event picker when the event was archived', async () => {
    fakeApi.setResponse(
      'GET /events/*',
      createResponse({...event, isArchived: true}),
    );

    await renderApp();

    expect(await screen.findByText('Choose event')).toBeVisible();
  });

  it('leads to the event picker when the event no longer exists', async () => {
    fakeApi.setResponse(
      'GET /events/*',
      createProblemResponse(404, 'not_found'),
    );

    await renderApp();

    expect(await screen.findByText('Choose event')).toBeVisible();
  });
});
