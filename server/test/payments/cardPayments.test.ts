import {describe, expect, test} from 'vitest';
import {createFakeCardToken} from '../../dev/processors/fakeCardToken.ts';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
const MANUAL = {method: 'manual_card'};

async function createOrder(psp = 'stripe', ticketType = {}) {
  const office = await createBoxOffice(server, {psp, ticketType});
  return {office, orderId: (await office.createOrder()).id};
}

function confirmPayment({client}, paymentId, cardToken, options?) {
  const url = `/payment-intents/${paymentId}/confirm`;
  return client.post(url, {cardToken}, options);
}

describe.each(PROCESSOR_NAMES)('on %s', psp => {
  test('a reader payment pays the order with one charge', async () => {
    const {office, orderId} = await createOrder(psp);

    expect(await office.payOrder(orderId)).toMatchObject({
      status: 'succeeded',
      cardLast4: expect.stringMatching(/^\d{4}$/),
      payable: {status: 'paid', amountDueCents: 0},
    });
    expect(office.merchant.listCharges()).toMatchObject([{amountCents: 5000}]);
  });

  test('manual entry pays the order with one charge', async () => {
    const {office, orderId} = await createOrder(psp);
    const {id} = await office.payOrder(orderId, MANUAL);

    await confirmPayment(office, id, createFakeCardToken('approve'));

    expect((await office.getOrder(orderId)).status).toBe('paid');
    expect(office.merchant.listCharges()).toMatchObject([{amountCents: 5000}]);
  });

  test("a declined card gives the processor's message and leaves the order pending", async () => {
    const {office, orderId} = await createOrder(psp);
    const {id} = await office.payOrder(orderId, MANUAL);

    const cardToken = createFakeCardToken('decline');
    const {body} = await confirmPayment(office, id, cardToken);

    expect(body).toMatchObject({
      failureCode: 'declined',
      failureMessage: expect.any(String),
      payable: {status: 'pending'},
    });
  });

  test('a valid card after a decline pays the same order', async () => {
    const {office, orderId} = await createOrder(psp);
    office.merchant.configureNext({readerOutcome: 'decline'});
    await office.payOrder(orderId);

    await office.payOrder(orderId);

    expect(await office.getOrder(orderId)).toMatchObject({
      status: 'paid',
      billing: {payments: [{status: 'failed'}, {status: 'succeeded'}]},
    });
  });

  test('changing the method cancels the waiting reader payment', async () => {
    const {office, orderId} = await createOrder(psp);
    office.merchant.configureNext({readerOutcome: 'wait'});
    const {id} = await office.payOrder(orderId);

    await office.payOrder(orderId, MANUAL);

    expect((await office.getPayment(id)).failureCode).toBe('cancelled');
  });

  test('a repeated confirmation charges once', async () => {
    const {office, orderId} = await createOrder(psp);
    const {id} = await office.payOrder(orderId, MANUAL);
    const cardToken = createFakeCardToken('approve');
    const options = {idempotencyKey: 'confirmation-1'};

    await Promise.all([
      expectSuccess(confirmPayment(office, id, cardToken, options)),
      expectSuccess(confirmPayment(office, id, cardToken, options)),
    ]);

    expect(office.merchant.listCharges()).toHaveLength(1);
  });
});

test('an amount below the minimum is refused before the reader starts', async () => {
  const {office, orderId} = await createOrder('stripe', {priceCents: 30});

  expect((await office.postPayment(orderId)).body).toMatchObject({
    code: 'amount_below_minimum',
    limitCents: 50,
  });
});

describe('manual entry', () => {
  async function startManualEntry() {
    const {office, orderId} = await createOrder();
    const payment = await office.payOrder(orderId, MANUAL);
    const {pathname} = new URL(payment.cardFormUrl);
    const getForm = () => server.createClient().get(pathname);
    return {office, orderId, payment, getForm};
  }

  test('serves its card form uncached, under a content security policy', async () => {
    const {getForm} = await startManualEntry();

    expect((await getForm()).headers).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining('nonce-'),
    });
  });

  test('withdraws the card form on cancellation', async () => {
    const {office, payment, getForm} = await startManualEntry();

    await office.client.post(`/payment-intents/${payment.id}/cancel`);

    expect((await getForm()).status).toBe(404);
  });

  test('refuses a token after cancellation', async () => {
    const {office, payment} = await startManualEntry();
    await office.client.post(`/payment-intents/${payment.id}/cancel`);

    const cardToken = createFakeCardToken('approve');
    const {body} = await confirmPayment(office, payment.id, cardToken);

    expect(body.code).toBe('payment_not_confirmable');
  });

  test.each(['4242424242424242', '4242 4242 4242 4242', '4242-4242-4242-4242'])(
    'refuses the card number %s as a token',
    async cardNumber => {
      const {office, payment} = await startManualEntry();

      const {body} = await confirmPayment(office, payment.id, cardNumber);

      expect(body).toMatchObject({status: 400, field: 'cardToken'});
    },
  );

  test('keeps no card token in payments or audit entries afterwards', async () => {
    const {office, payment} = await startManualEntry();
    const cardToken = createFakeCardToken('approve');
    await expectSuccess(confirmPayment(office, payment.id, cardToken));

    const rows = [
      await server.query('SELECT * FROM payments'),
      await server.query('SELECT * FROM audit_entries'),
    ];

    expect(JSON.stringify(rows)).not.toContain(cardToken);
  });
});
