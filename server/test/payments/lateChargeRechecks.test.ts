import {expect, test} from 'vitest';
import {useAfterSaleServer} from '../support/afterSale.ts';

const {server, createOffice, listJobDelayHours} = useAfterSaleServer();

/** Runs the job for a reader payment that was cancelled `ageHours` ago. */
async function reconcileCancelledPayment(psp, ageHours) {
  const office = await createOffice({psp});
  const order = await office.createOrder();
  office.merchant.configureNext({readerOutcome: 'wait'});
  const {id: paymentId} = await office.payOrder(order.id);
  await office.client.post(`/payment-intents/${paymentId}/cancel`);
  await server.query(
    `UPDATE payments
     SET created_at = now() - make_interval(hours => $2),
       completed_at = now() - make_interval(hours => $2)
     WHERE id = $1`,
    [paymentId, ageHours],
  );
  await server.runJobs('reconcile_payment');
  return {office, paymentId};
}

test.each(['square', 'paypal'])(
  'a charge that %s reports 20 hours after the cancellation is refunded',
  async psp => {
    const {office, paymentId} = await reconcileCancelledPayment(psp, 20);

    office.merchant.approvePayment(paymentId);
    await server.runJobs('reconcile_payment');

    expect(office.listRefundedAmounts()).toEqual([5000]);
  },
);

test.each([
  {psp: 'square', ageHours: 4, expectedDelayHours: [4]},
  {psp: 'square', ageHours: 25, expectedDelayHours: []},
  {psp: 'stripe', ageHours: 2, expectedDelayHours: []},
])(
  'a payment cancelled at $psp $ageHours hours ago has rechecks in $expectedDelayHours hours',
  async ({psp, ageHours, expectedDelayHours}) => {
    await reconcileCancelledPayment(psp, ageHours);

    expect(await listJobDelayHours('reconcile_payment')).toEqual(
      expectedDelayHours,
    );
  },
);
