import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {weekendPass} from '../dev/fake-api/fixtures';
import {
  createListResponse,
  createProblemResponse,
  createResponse,
  createStockResponse,
} from '../dev/fake-api/responses';
import {
  createOrder,
  declinedPayment,
  pendingPayment,
  quote,
  succeededPayment,
} from '../dev/fake-api/saleFixtures';
import {getLineDetails} from '../src/features/cart/cartLines';
import {fakeApi, renderApp} from './renderApp';
import {listIdempotencyKeys, pressButton} from './steps';
import {changeAppState, pressAndroidBack} from './systemEvents';

const CREATE_ORDER = 'POST /events/*/orders';
const GET_ORDER = 'GET /orders/*';
const CANCEL_ORDER = 'POST /orders/*/cancel';
const START_PAYMENT = 'POST /orders/*/payment-intents';
const GET_PAYMENT = 'GET /payment-intents/*';
const READER_PROMPT = 'Tap, insert or swipe';
const PAY = 'Pay $120.00';

function createLine(quantity: number) {
  const details = getLineDetails(weekendPass);
  return {ticketTypeId: weekendPass.id, ...details, quantity, holders: []};
}

/** Makes the server report `payment` as the order's only one. */
function serveOrder(status, payment) {
  const order = createResponse(createOrder(status, [payment]));
  fakeApi.setResponse(GET_ORDER, order);
  fakeApi.setResponse(CANCEL_ORDER, order);
  fakeApi.setResponse(START_PAYMENT, createResponse(payment));
  fakeApi.setResponse(GET_PAYMENT, createResponse(payment));
}

async function payForCart({quantity = 1} = {}) {
  const app = await renderApp({cart: {lines: [createLine(quantity)]}});
  fireEvent.press(await screen.findByText('Checkout'));
  await pressButton(PAY);
  return app;
}

beforeEach(() => {
  fakeApi.setResponse(CREATE_ORDER, createResponse(createOrder('pending')));
  serveOrder('pending', pendingPayment);
});

describe('creating the order', () => {
  it('reduces the line and starts no payment after a stock 409', async () => {
    fakeApi.setResponse(CREATE_ORDER, createStockResponse(weekendPass.id, 1));

    await payForCart({quantity: 2});

    expect(await screen.findByText(/Only 1 left/)).toBeVisible();
    expect(screen.getByLabelText('Quantity 1')).toBeVisible();
    expect(fakeApi.listRequests(START_PAYMENT)).toEqual([]);
  });

  it('shows a changed total before anything is charged', async () => {
    const totalCents = 13000;
    fakeApi.setResponse(
      CREATE_ORDER,
      createProblemResponse(409, 'total_changed', {totalCents}),
    );
    fakeApi.setNextResponse('POST /events/*/quotes', createResponse(quote));
    fakeApi.setResponse(
      'POST /events/*/quotes',
      createResponse({...quote, totalCents}),
    );

    await payForCart();

    expect(
      await screen.findByText(/The total changed to \$130.00/),
    ).toBeVisible();
    expect(await screen.findByText('Pay $130.00')).toBeVisible();
    expect(fakeApi.listRequests(START_PAYMENT)).toEqual([]);
  });

  it('sends nothing while the checkout cannot be saved', async () => {
    const {keyValueStorage} = await renderApp({cart: {lines: [createLine(1)]}});
    fireEvent.press(await screen.findByText('Checkout'));
    keyValueStorage.setItem = () => Promise.reject(new Error('Disk full.'));

    await pressButton(PAY);

    expect(await screen.findByText('No card was charged.')).toBeVisible();
    expect(fakeApi.listRequests(CREATE_ORDER)).toEqual([]);
  });

  it('replays the same key and body after a restart', async () => {
    fakeApi.setNextResponse(CREATE_ORDER, 'timeout');
    const {restartApp} = await payForCart();
    await waitFor(() =>
      expect(listIdempotencyKeys(CREATE_ORDER)).toHaveLength(1),
    );

    await restartApp();

    await screen.findByText('Choose how to pay');
    const [first, second] = fakeApi
      .listRequests(CREATE_ORDER)
      .map(({headers, body}) =>
        JSON.stringify([headers['idempotency-key'], body]),
      );
    expect(second).toBe(first);
  });

  it('does not replay a request that another user sent', async () => {
    const request = {lines: [], expectedTotalCents: 12000};
    const checkout = {
      idempotencyKey: 'key',
      request,
      userId: 'user-2',
      orderId: null,
    };

    await renderApp({cart: {lines: [createLine(1)], checkout}});

    expect(
      await screen.findByText(/Someone else started this sale/),
    ).toBeVisible();
    expect(fakeApi.listRequests(CREATE_ORDER)).toEqual([]);
  });

  it('keeps the line when its own order holds the last ticket', async () => {
    const {getSavedState, restartApp} = await payForCart();
    await screen.findByText(READER_PROMPT);
    fakeApi.setResponse(
      'GET /events/*/ticket-types',
      createListResponse([{...weekendPass, remainingCount: 0}]),
    );

    await restartApp();

    await screen.findByText('Sold out', {includeHiddenElements: true});
    expect(getSavedState().cart).toMatchObject({
      lines: [{quantity: 1}],
      corrections: [],
    });
  });
});

describe('paying', () => {
  it('shows the processor’s message for a decline', async () => {
    serveOrder('pending', declinedPayment);

    await payForCart();

    expect(
      await screen.findByText('Your card has insufficient funds.'),
    ).toBeVisible();
  });

  it('uses a new key for the attempt after a decline', async () => {
    serveOrder('pending', declinedPayment);
    await payForCart();
    await screen.findByText('Card declined');
    serveOrder('pending', pendingPayment);

    await pressButton('Try again · $120.00');

    await screen.findByText(READER_PROMPT);
    expect(new Set(listIdempotencyKeys(START_PAYMENT)).size).toBe(2);
  });

  it('repeats the key of an attempt that ended in a 500', async () => {
    fakeApi.setNextResponse(
      START_PAYMENT,
      createProblemResponse(500, 'internal_error'),
    );

    await payForCart();

    await screen.findByText(READER_PROMPT);
    const [firstKey, secondKey] = listIdempotencyKeys(START_PAYMENT);
    expect(secondKey).toBe(firstKey);
  });

  it('shows the receipt for order_already_paid', async () => {
    serveOrder('paid', succeededPayment);
    fakeApi.setResponse(
      START_PAYMENT,
      createProblemResponse(409, 'order_already_paid'),
    );

    await payForCart();

    expect(await screen.findByText('Paid $120.00')).toBeVisible();
  });

  it('pauses polling in the background', async () => {
    await payForCart();
    await screen.findByText(READER_PROMPT);
    await changeAppState('background');
    await act(() => jest.advanceTimersByTimeAsync(5000));
    const requestCount = fakeApi.listRequests(GET_PAYMENT).length;

    await act(() => jest.advanceTimersByTimeAsync(5000));

    // One request may have been in flight when the count was taken.
    expect(fakeApi.listRequests(GET_PAYMENT).length).toBeLessThanOrEqual(
      requestCount + 1,
    );
  });

  it('warns that the reader may still be waiting when an order is set aside', async () => {
    const {device} = await payForCart();
    await screen.findByText(READER_PROMPT);
    await act(async () => device.setConnected(false));

    await pressButton('Set aside');

    expect(
      await screen.findByText(/the next card on it pays this order/),
    ).toBeOnTheScreen();
  });

  it('offers to reload a card form that failed to load', async () => {
    serveOrder('pending', {
      ...pendingPayment,
      method: 'manual_card',
      cardFormUrl: `${fakeApi.url}/form`,
    });
    await payForCart();

    fireEvent(await screen.findByTestId('card-entry'), 'loadError');
    fireEvent.press(await screen.findByText('Reload form'));

    expect(await screen.findByTestId('card-entry')).toBeVisible();
  });
});

describe('Android Back', () => {
  async function pressBackAtReader() {
    const app = await payForCart();
    await screen.findByText(READER_PROMPT);
    await pressAndroidBack();
    return app;
  }

  it('asks before cancelling a waiting payment', async () => {
    await pressBackAtReader();

    expect(await screen.findByText('Cancel this payment?')).toBeOnTheScreen();
    expect(fakeApi.listRequests(CANCEL_ORDER)).toEqual([]);
  });

  it('stays until the cancellation is final, then returns to the cart', async () => {
    const {getSavedState} = await pressBackAtReader();
    fireEvent.press(await screen.findByText('Cancel and go back'));
    await waitFor(() =>
      expect(listIdempotencyKeys(CANCEL_ORDER).length).toBeGreaterThan(1),
    );
    expect(screen.getByText('Cancelling')).toBeVisible();

    serveOrder('failed', {...declinedPayment, failureCode: 'cancelled'});

    expect(await screen.findByText(PAY)).toBeVisible();
    expect(getSavedState().cart.checkout).toBeNull();
  });

  it('shows the receipt when the card was charged first', async () => {
    await pressBackAtReader();
    fireEvent.press(await screen.findByText('Cancel and go back'));

    serveOrder('paid', succeededPayment);

    expect(await screen.findByText('Paid $120.00')).toBeVisible();
  });

  it('leads from the receipt to Sell, not to the paid cart', async () => {
    serveOrder('paid', succeededPayment);
    await payForCart();
    await screen.findByText('Paid $120.00');

    await pressAndroidBack();

    expect(await screen.findByLabelText('Search tickets')).toBeVisible();
    expect(screen.queryByText('Checkout')).toBeNull();
  });
});
