import {describe, expect, test} from 'vitest';
import {createFakeCardToken} from '../../dev/processors/fakeCardToken.ts';
import {storePendingReference} from '../../src/modules/payments/queries.ts';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

async function createOrder(psp) {
  const office = await createBoxOffice(server, {psp});
  return {office, orderId: (await office.createOrder()).id};
}

async function expectPaidWithOneCharge(office, orderId) {
  expect(await office.getOrder(orderId)).toMatchObject({
    status: 'paid',
    tickets: [{status: 'valid'}],
  });
  expect(office.merchant.listCharges()).toHaveLength(1);
}

describe.each(PROCESSOR_NAMES)(
  'on %s, an order is paid with one charge',
  psp => {
    test('when the response is lost and the request is repeated', async () => {
      const {office, orderId} = await createOrder(psp);
      const options = {idempotencyKey: 'attempt-1'};
      await office.postPayment(orderId, {}, options);

      await office.postPayment(orderId, {}, options);

      await expectPaidWithOneCharge(office, orderId);
    });

    test('when the response is lost and Pay starts a new attempt', async () => {
      const {office, orderId} = await createOrder(psp);
      await office.postPayment(orderId);

      const {body} = await office.postPayment(orderId);

      expect(body.code).toBe('order_already_paid');
      await expectPaidWithOneCharge(office, orderId);
    });

    test('when five devices pay it at once', async () => {
      const {office, orderId} = await createOrder(psp);

      await Promise.all(
        Array.from({length: 5}, () => office.postPayment(orderId)),
      );
      await server.runJobs('reconcile_payment');

      await expectPaidWithOneCharge(office, orderId);
    });

    test('when the phone never returns', async () => {
      const {office, orderId} = await createOrder(psp);
      await office.postPayment(orderId);

      await server.runJobs('reconcile_payment');

      await expectPaidWithOneCharge(office, orderId);
    });

    test("when the server stopped before storing the processor's answer", async () => {
      const {office, orderId} = await createOrder(psp);
      const {id} = await expectSuccess(office.postPayment(orderId));
      await server.query('UPDATE payments SET psp_ref = NULL WHERE id = $1', [
        id,
      ]);

      await server.runJobs('reconcile_payment');

      await expectPaidWithOneCharge(office, orderId);
    });

    test("when the processor's answer to manual entry is lost", async () => {
      const {office, orderId} = await createOrder(psp);
      const {id} = await office.payOrder(orderId, {method: 'manual_card'});
      office.merchant.configureNext({fault: 'drop_response'});
      await office.client.post(`/payment-intents/${id}/confirm`, {
        cardToken: createFakeCardToken('approve'),
      });

      await server.runJobs('reconcile_payment');

      await expectPaidWithOneCharge(office, orderId);
    });
  },
);

describe('when the processor refuses the first request unread', () => {
  test.each(PROCESSOR_NAMES)('the payment on %s fails', async psp => {
    const {office, orderId} = await createOrder(psp);
    office.merchant.configure({fault: 'rate_limit'});

    expect((await office.postPayment(orderId)).body).toMatchObject({
      status: 'failed',
      failureCode: 'processor_unavailable',
    });
  });
});

test('a charge is refunded when a resend was refused before the first send was answered', async () => {
  const {office, orderId} = await createOrder('paypal');
  office.merchant.configureNext({readerOutcome: 'reader_busy'});
  const {id, amountCents} = await office.payOrder(orderId);
  await server.query('UPDATE payments SET send_count = 2 WHERE id = $1', [id]);
  await server.runJobs('reconcile_payment');

  const pspRef = office.merchant.registerCharge({paymentId: id, amountCents});
  await storePendingReference(server.pool, id, pspRef);
  await server.runJobs('reconcile_payment');

  expect(office.merchant.listCharges()).toMatchObject([
    {refundedCents: amountCents},
  ]);
});

describe('a payment with an unknown outcome', () => {
  async function loseProcessor() {
    const {office, orderId} = await createOrder('paypal');
    office.merchant.configureNext({readerOutcome: 'wait'});
    const {id: paymentId} = await office.payOrder(orderId);
    office.merchant.configure({fault: 'outage'});
    const restoreProcessor = () => office.merchant.configure({fault: null});
    return {office, orderId, paymentId, restoreProcessor};
  }

  test('stays pending and says so', async () => {
    const {office, paymentId} = await loseProcessor();

    expect(await office.getPayment(paymentId)).toMatchObject({
      status: 'pending',
      isProcessorUnreachable: true,
    });
  });

  test('blocks another attempt', async () => {
    const {office, orderId, paymentId} = await loseProcessor();

    const {body} = await office.postPayment(orderId, {method: 'manual_card'});

    expect(body).toMatchObject({code: 'payment_in_progress', paymentId});
  });

  test('is cancelled as requested once the processor is back', async () => {
    const {office, paymentId, restoreProcessor} = await loseProcessor();
    await office.client.post(`/payment-intents/${paymentId}/cancel`);
    await server.runJobs('reconcile_payment');

    restoreProcessor();
    await server.runJobs('reconcile_payment');

    expect((await office.getPayment(paymentId)).failureCode).toBe('cancelled');
  });

  test('is a late charge if it turns out charged long after its cancellation', async () => {
    const {office, paymentId, restoreProcessor} = await loseProcessor();
    await office.client.post(`/payment-intents/${paymentId}/cancel`);
    await server.query(
      `UPDATE payments SET cancel_requested_at = now() - interval '5 minutes' WHERE id = $1`,
      [paymentId],
    );

    office.merchant.approvePayment(paymentId);
    restoreProcessor();

    expect(await office.getPayment(paymentId)).toMatchObject({
      isLateCharge: true,
      payable: {status: 'pending'},
    });
  });
});
