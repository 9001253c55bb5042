import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  exchangeQuote,
  orderRefunds,
  paidOrder,
  refundQuote,
  requestedRefund,
} from '../dev/fake-api/afterSaleFixtures';
import {
  createListResponse,
  createProblemResponse,
  createResponse,
} from '../dev/fake-api/responses';
import {fakeApi, renderApp} from './renderApp';
import {listIdempotencyKeys, pressButton} from './steps';

const CREATE_REFUND = 'POST /orders/*/refunds';
const REFUND_QUOTE = 'POST /orders/*/refund-quotes';
const APPROVE_REFUND = 'POST /refunds/*/approve';
const LIST_REFUNDS = 'GET /events/*/refunds';
const SEARCH_ORDERS = 'GET /events/*/orders';
const REFUND_BUTTON = 'Refund $120.00';

beforeEach(() => {
  const listItem = {...paidOrder, ticketCount: 1, totalCents: 12000};
  fakeApi.setResponse(SEARCH_ORDERS, createListResponse([listItem]));
  fakeApi.setResponse('GET /orders/*', createResponse(paidOrder));
  fakeApi.setResponse('GET /orders/*/history', createListResponse([]));
  fakeApi.setResponse('GET /orders/*/exchanges', createListResponse([]));
  fakeApi.setResponse('GET /orders/*/refunds', createResponse(orderRefunds));
  fakeApi.setResponse(REFUND_QUOTE, createResponse(refundQuote));
  fakeApi.setResponse(CREATE_REFUND, createResponse(requestedRefund));
  fakeApi.setResponse('GET /refunds/*', createResponse(requestedRefund));
  fakeApi.setResponse(LIST_REFUNDS, createListResponse([requestedRefund]));
});

function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

async function openLookup() {
  const app = await renderApp();
  fireEvent.press(await screen.findByText('Lookup'));
  await screen.findByText(paidOrder.number);
  return app;
}

async function openOrder() {
  const app = await openLookup();
  fireEvent.press(screen.getByText(paidOrder.number));
  await screen.findByRole('button', {name: 'Refund'});
  return app;
}

async function openRefundForm() {
  const app = await openOrder();
  await pressButton('Refund');
  await screen.findByText(REFUND_BUTTON);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong day');
  return app;
}

async function openApprovals() {
  const app = await renderApp();
  await pressButton('Approvals');
  await screen.findByText('1 waiting');
  return app;
}

describe('offline', () => {
  it('disables every action on an order', async () => {
    const {device} = await openOrder();

    act(() => device.setConnected(false));

    const names = ['Refund', 'Exchange', /^Check in/, /^Resend/, /^E-mail/];
    names.forEach(name => expect(getButton(name)).toBeDisabled());
  });

  it('blocks a refund that is ready to send', async () => {
    const {device} = await openRefundForm();

    act(() => device.setConnected(false));

    expect(getButton(REFUND_BUTTON)).toBeDisabled();
  });

  it('blocks an exchange that is ready to send', async () => {
    fakeApi.setResponse(
      'POST /tickets/*/exchange-quotes',
      createResponse(exchangeQuote),
    );
    const {device} = await openOrder();
    await pressButton('Exchange');
    await pressButton(/^Weekend Pass, \$120/);
    await pressButton(/^Photo Op/);
    await screen.findByRole('button', {name: /credit \$55/, disabled: false});

    act(() => device.setConnected(false));

    expect(getButton('Exchange and credit $55.00')).toBeDisabled();
  });

  it('blocks approval and denial', async () => {
    const {device} = await openApprovals();

    act(() => device.setConnected(false));

    expect(getButton(/^Approve,/)).toBeDisabled();
    expect(getButton(/^Deny,/)).toBeDisabled();
  });
});

describe('refund', () => {
  it('sends one request for a double tap', async () => {
    await openRefundForm();
    const button = getButton(REFUND_BUTTON);

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Awaiting supervisor');
    expect(fakeApi.listRequests(CREATE_REFUND)).toHaveLength(1);
  });

  it('repeats the idempotency key after a timeout', async () => {
    fakeApi.setNextResponse(CREATE_REFUND, 'timeout');
    await openRefundForm();
    await pressButton(REFUND_BUTTON);
    await waitFor(() =>
      expect(fakeApi.listRequests(CREATE_REFUND)).toHaveLength(1),
    );
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    await pressButton('Try again');

    await screen.findByText('Awaiting supervisor');
    const [firstKey] = listIdempotencyKeys(CREATE_REFUND);
    expect(listIdempotencyKeys(CREATE_REFUND)).toEqual([firstKey, firstKey]);
  });

  it('offers only the unconfirmed request when the screen is opened again', async () => {
    fakeApi.setNextResponse(CREATE_REFUND, 'disconnect');
    await openRefundForm();
    await pressButton(REFUND_BUTTON);
    await screen.findByText('Refund not confirmed');
    await pressButton('Back');

    await pressButton('Refund');

    expect(await screen.findByText('Refund not confirmed')).toBeVisible();
    expect(screen.queryByLabelText('Reason')).toBeNull();
  });

  it('shows the result when the connection drops after the response', async () => {
    fakeApi.setResponse('GET /refunds/*', 'disconnect');
    await openRefundForm();

    await pressButton(REFUND_BUTTON);

    expect(await screen.findByText('Awaiting supervisor')).toBeVisible();
  });

  it('keeps the form when the server refuses', async () => {
    fakeApi.setResponse(
      CREATE_REFUND,
      createProblemResponse(409, 'total_changed'),
    );
    await openRefundForm();

    await pressButton(REFUND_BUTTON);

    expect(await screen.findByText(/^The total has changed/)).toBeVisible();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong day');
  });

  it('requires a reason', async () => {
    await openRefundForm();
    fireEvent.changeText(screen.getByLabelText('Reason'), '  ');

    await pressButton(REFUND_BUTTON);

    expect(await screen.findByText(/^Enter the reason/)).toBeVisible();
    expect(fakeApi.listRequests(CREATE_REFUND)).toEqual([]);
  });

  it('asks instead of guessing an ambiguous amount', async () => {
    await openRefundForm();
    fireEvent.press(screen.getByRole('radio', {name: 'Amount'}));
    fireEvent.changeText(screen.getByLabelText('Amount to refund'), '1,000');

    await pressButton('Refund');

    expect(await screen.findByText(/can be read two ways/)).toBeVisible();
    expect(fakeApi.listRequests(CREATE_REFUND)).toEqual([]);
  });

  it('warns that the last cents end the tickets while another refund awaits approval', async () => {
    fakeApi.setResponse(
      REFUND_QUOTE,
      createResponse({...refundQuote, tickets: []}),
    );
    await openRefundForm();
    fireEvent.press(screen.getByRole('radio', {name: 'Amount'}));

    fireEvent.changeText(screen.getByLabelText('Amount to refund'), '120');

    expect(await screen.findByText(/the tickets stop working/)).toBeVisible();
  });

  it('withdraws the quoted amount as soon as the amount is edited', async () => {
    await openRefundForm();
    fireEvent.press(screen.getByRole('radio', {name: 'Amount'}));
    fireEvent.changeText(screen.getByLabelText('Amount to refund'), '120');
    await screen.findByText(REFUND_BUTTON);

    fireEvent.changeText(screen.getByLabelText('Amount to refund'), '12');

    expect(getButton('Refund')).toBeDisabled();
  });
});

describe('approvals', () => {
  it('repeats the idempotency key after a lost response', async () => {
    fakeApi.setResponse(APPROVE_REFUND, 'disconnect');
    await openApprovals();
    await pressButton(/^Approve,/);
    await screen.findByText(/^Can’t reach the server/);

    await pressButton(/^Approve,/);

    await waitFor(() =>
      expect(fakeApi.listRequests(APPROVE_REFUND)).toHaveLength(2),
    );
    expect(new Set(listIdempotencyKeys(APPROVE_REFUND)).size).toBe(1);
  });

  it('keeps the row of a refund that someone else decides', async () => {
    await openApprovals();
    const decision = {
      status: 'processed',
      needsDecision: false,
      approvedBy: 'noor@example.com',
    };
    fakeApi.setResponse(LIST_REFUNDS, createListResponse([]));
    fakeApi.setResponse(
      'GET /refunds/*',
      createResponse({...requestedRefund, ...decision}),
    );

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(
      await screen.findByText('Approved by noor@example.com'),
    ).toBeVisible();
  });
});

describe('lookup', () => {
  it('searches once typing pauses', async () => {
    await openLookup();

    for (const text of ['p', 'pr', 'priya']) {
      fireEvent.changeText(screen.getByLabelText('Search orders'), text);
    }

    await screen.findByText('1 order found');
    expect(
      fakeApi.listRequests(SEARCH_ORDERS).map(({query}) => query.query),
    ).toEqual(['', 'priya']);
  });

  it('does not spend a voucher lookup on an incomplete code', async () => {
    await openLookup();
    fireEvent.press(screen.getByRole('radio', {name: 'Vouchers'}));

    fireEvent.changeText(screen.getByLabelText('Voucher code'), 'K7MP-4QX');
    fireEvent(screen.getByLabelText('Voucher code'), 'submitEditing');

    expect(
      await screen.findByText('A voucher code has 8 characters'),
    ).toBeVisible();
    expect(fakeApi.listRequests('GET /organizations/*/vouchers')).toEqual([]);
  });
});
