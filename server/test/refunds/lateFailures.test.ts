import {describe, expect, test} from 'vitest';
import {runTransaction} from '../../src/db/query.ts';
import {storePartResult} from '../../src/modules/refunds/partQueries.ts';
import {useAfterSaleServer} from '../support/afterSale.ts';

const {server, createOffice, createSale, listJobDelayHours} =
  useAfterSaleServer();

/** Refunds one of two tickets to the card, and runs the job once. */
async function refundTicket(psp = 'stripe') {
  const {office, order, ticket} = await createSale({psp}, {quantity: 2});
  const refund = await office.refundOrder(order.id, {ticketIds: [ticket.id]});
  await office.reconcileRefunds();
  return {office, order, refund};
}

function setRefundAge(refundId, dayCount) {
  return server.query(
    `WITH aged AS (UPDATE refunds SET created_at = now() - make_interval(days => $2) WHERE id = $1)
     UPDATE refund_parts SET succeeded_at = now() - make_interval(days => $2) WHERE refund_id = $1`,
    [refundId, dayCount],
  );
}

describe.each(['stripe', 'paypal'])(
  'a refund that %s fails after success',
  psp => {
    test('goes to approvers', async () => {
      const {office, refund} = await refundTicket(psp);

      await office.failSucceededRefund();

      expect(await office.listApprovals()).toMatchObject([
        {id: refund.id, status: 'failed', failedCents: 5000},
      ]);
    });

    test.each(['card', 'voucher'])(
      'can be retried to a %s',
      async destination => {
        const {office, refund} = await refundTicket(psp);
        await office.failSucceededRefund();

        const {body} = await office.postDecision(refund.id, 'retry', {
          destination,
        });

        expect(body).toMatchObject({status: 'processed', destination});
        expect((await office.getSummary()).refundsCents).toBe(5000);
      },
    );
  },
);

describe.each(['stripe', 'paypal'])('a recheck at %s', psp => {
  test.each(['outage', 'rate_limit'])(
    'keeps the refund processed after the fault %s',
    async fault => {
      const {office, refund} = await refundTicket(psp);
      office.merchant.configure({fault});

      await office.reconcileRefunds();

      expect((await office.getRefund(refund.id)).status).toBe('processed');
    },
  );

  test('keeps the refund processed when its pspRef is not found', async () => {
    const {office, refund} = await refundTicket(psp);
    await server.query(
      `UPDATE refund_parts SET psp_ref = psp_ref || '0' WHERE refund_id = $1`,
      [refund.id],
    );

    await office.reconcileRefunds();

    expect((await office.getRefund(refund.id)).status).toBe('processed');
  });
});

describe('a failure after success', () => {
  test('leaves the ticket refunded', async () => {
    const {office, order} = await refundTicket();

    await office.failSucceededRefund();

    expect(await office.listTicketStatuses(order.id)).toEqual([
      'refunded',
      'valid',
    ]);
  });

  test('and its retry return no more stock', async () => {
    const {office, refund} = await refundTicket();
    await office.failSucceededRefund();

    await office.postDecision(refund.id, 'retry', {destination: 'card'});

    expect(await office.getSoldCount()).toBe(1);
  });

  test('is audited once', async () => {
    const {office, order} = await refundTicket();

    await office.failSucceededRefund();
    await office.reconcileRefunds();

    const actions = await office.listAuditActions(order.id);
    expect(actions.slice(-2)).toEqual(['refund', 'refund_failure']);
  });

  test('frees only the failed part', async () => {
    const office = await createOffice();
    const order = await office.sellWithVoucher(3000);
    await office.refundOrder(order.id);

    await office.failSucceededRefund();

    expect((await office.getOrderRefunds(order.id)).refundableCents).toBe(2000);
  });

  test('is found in a retried refund too', async () => {
    const {office, refund} = await refundTicket();
    await office.failSucceededRefund();
    await office.postDecision(refund.id, 'retry', {destination: 'card'});

    await office.failSucceededRefund();

    expect(await office.listApprovals()).toMatchObject([{failedCents: 5000}]);
  });

  test('returns a dismissed refund to approvers', async () => {
    const {office, order, ticket} = await createSale();
    const {id: exchangeId} = await office.exchangeToPrice(ticket.id, 7000);
    await office.payOrder(order.id, {exchangeId});
    office.merchant.configureNext({refundOutcome: 'fail'});
    const refund = await office.refundOrder(order.id);
    await office.postDecision(refund.id, 'deny', {note: 'Card is closed'});
    const {pspRef} = office.merchant
      .listRefunds()
      .find(({status}) => status === 'succeeded');

    await office.failSucceededRefund(pspRef);

    expect(await office.listApprovals()).toMatchObject([{failedCents: 7000}]);
  });

  test('of an exchange credit goes to approvers', async () => {
    const {office, ticket} = await createSale();
    await office.exchangeToPrice(ticket.id, 2000, {destination: 'card'});

    await office.failSucceededRefund();

    expect(await office.listApprovals()).toMatchObject([
      {kind: 'exchange_credit', failedCents: 3000},
    ]);
  });

  test('of an exchange credit makes a refunded order partially refunded', async () => {
    const {office, order, ticket} = await createSale();
    await office.exchangeToPrice(ticket.id, 2000, {destination: 'card'});
    await office.refundOrder(order.id, {destination: 'voucher'});

    await office.failSucceededRefund();

    expect((await office.getOrder(order.id)).status).toBe('partially_refunded');
  });

  test("of a late charge's refund goes to approvers", async () => {
    const office = await createOffice();
    const order = await office.createOrder();
    office.merchant.configureNext({readerOutcome: 'wait'});
    const payment = await office.payOrder(order.id);
    await office.expireOrder(order.id);
    office.merchant.approvePayment(payment.id);
    await server.runJobs('reconcile_payment');

    await office.failSucceededRefund();

    expect(await office.listApprovals()).toMatchObject([
      {kind: 'late_charge', failedCents: 5000},
    ]);
  });
});

describe('a succeeded refund', () => {
  test.each([
    {psp: 'stripe', ageDays: 0, expectedDelayHours: [24]},
    {psp: 'stripe', ageDays: 2, expectedDelayHours: [48]},
    {psp: 'stripe', ageDays: 33, expectedDelayHours: [120]},
    {psp: 'stripe', ageDays: 38, expectedDelayHours: []},
    {psp: 'paypal', ageDays: 8, expectedDelayHours: []},
    {psp: 'square', ageDays: 0, expectedDelayHours: []},
  ])(
    'at $psp, $ageDays days old, has rechecks in $expectedDelayHours hours',
    async ({psp, ageDays, expectedDelayHours}) => {
      const {office, refund} = await refundTicket(psp);
      await setRefundAge(refund.id, ageDays);

      await office.reconcileRefunds();

      expect(await listJobDelayHours('reconcile_refund')).toEqual(
        expectedDelayHours,
      );
    },
  );

  test('is read a last time after its window has ended', async () => {
    const {office, refund} = await refundTicket();
    await setRefundAge(refund.id, 38);

    await office.failSucceededRefund();

    expect((await office.getRefund(refund.id)).status).toBe('failed');
  });

  test.each([
    {ageDays: 38, expectedDelayHours: [120]},
    {ageDays: 66, expectedDelayHours: []},
  ])(
    'that is $ageDays days old during an outage has rechecks in $expectedDelayHours hours',
    async ({ageDays, expectedDelayHours}) => {
      const {office, refund} = await refundTicket();
      await setRefundAge(refund.id, ageDays);
      office.merchant.configure({fault: 'outage'});

      await office.reconcileRefunds();

      expect(await listJobDelayHours('reconcile_refund')).toEqual(
        expectedDelayHours,
      );
    },
  );

  test('is still followed after an outage', async () => {
    const {office, refund} = await refundTicket();
    office.merchant.configure({fault: 'outage'});
    await office.reconcileRefunds();
    office.merchant.configure({fault: null});

    await office.failSucceededRefund();

    expect((await office.getRefund(refund.id)).status).toBe('failed');
  });

  test('is not failed by the refusal of a repeated request', async () => {
    const {refund} = await refundTicket();

    const isStored = await runTransaction(server.pool, transaction =>
      storePartResult(transaction, refund.parts[0].id, {
        status: 'failed',
        pspRef: null,
      }),
    );

    expect(isStored).toBe(false);
  });
});
