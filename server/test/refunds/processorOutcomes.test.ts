import {describe, expect, test} from 'vitest';
import {createFakeCardToken} from '../../dev/processors/fakeCardToken.ts';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {useAfterSaleServer} from '../support/afterSale.ts';

const {server, createOffice, createSale} = useAfterSaleServer();

/** Refunds one of two tickets while the processor has the given settings. */
async function refundTicket(psp, settings) {
  const sale = await createSale({psp}, {quantity: 2});
  const {office, order, ticket} = sale;
  office.merchant.configure(settings);
  const refund = await office.refundOrder(order.id, {ticketIds: [ticket.id]});
  office.merchant.configure({refundOutcome: 'succeed', fault: null});
  return {...sale, refund};
}

describe.each(PROCESSOR_NAMES)('at %s', psp => {
  test('a pending refund stays approved and refunds the ticket', async () => {
    const {office, order, refund} = await refundTicket(psp, {
      refundOutcome: 'pending',
    });

    await office.reconcileRefunds();

    expect(await office.getRefund(refund.id)).toMatchObject({
      status: 'approved',
      parts: [{status: 'pending'}],
    });
    expect(await office.listTicketStatuses(order.id)).toEqual([
      'refunded',
      'valid',
    ]);
  });

  test('the job follows a pending refund until it succeeds', async () => {
    const {office, refund} = await refundTicket(psp, {
      refundOutcome: 'pending',
    });
    await office.reconcileRefunds();
    const [{pspRef}] = office.merchant.listRefunds();
    office.merchant.resolveRefund(pspRef, 'succeeded');

    await office.reconcileRefunds();

    expect((await office.getRefund(refund.id)).status).toBe('processed');
    expect(await office.getSoldCount()).toBe(1);
  });

  test('a refused refund frees the amount and the ticket, and goes to approvers', async () => {
    const {office, order} = await refundTicket(psp, {refundOutcome: 'fail'});

    expect(await office.getOrderRefunds(order.id)).toMatchObject({
      refundableCents: 10000,
      ticketHolds: [],
    });
    expect((await office.getOrder(order.id)).status).toBe('paid');
    expect(await office.listApprovals()).toMatchObject([
      {
        status: 'failed',
        failedCents: 5000,
        parts: [{failureMessage: expect.any(String)}],
      },
    ]);
  });

  test('a retry to the card pays a failed refund', async () => {
    const {office, refund} = await refundTicket(psp, {refundOutcome: 'fail'});

    const {body} = await office.postDecision(refund.id, 'retry', {
      destination: 'card',
    });

    expect(body).toMatchObject({status: 'processed', failedCents: 0});
    expect(office.listRefundedAmounts()).toEqual([5000]);
    expect(await office.getSoldCount()).toBe(1);
  });

  test('a refund that fails after acceptance can become a voucher', async () => {
    const {office, refund} = await refundTicket(psp, {
      refundOutcome: 'pending_then_fail',
    });
    await office.reconcileRefunds();

    const {body} = await office.postDecision(refund.id, 'retry', {
      destination: 'voucher',
    });

    expect(body).toMatchObject({status: 'processed', destination: 'voucher'});
    expect((await office.getVoucher(body.voucherCode)).balanceCents).toBe(5000);
    expect(await office.getSoldCount()).toBe(1);
  });

  test.each(['outage', 'rate_limit', 'drop_response'])(
    'the job pays a refund once after the fault %s',
    async fault => {
      const {office, refund} = await refundTicket(psp, {fault});
      expect(refund).toMatchObject({status: 'approved', acceptedAt: null});

      await office.reconcileRefunds();

      expect((await office.getRefund(refund.id)).status).toBe('processed');
      expect(office.listRefundedAmounts()).toEqual([5000]);
    },
  );

  test('a charge after the order failed is refunded, and the order is found', async () => {
    const office = await createOffice({psp});
    const order = await office.createOrder();
    office.merchant.configureNext({readerOutcome: 'wait'});
    const payment = await office.payOrder(order.id);
    await office.expireOrder(order.id);
    await server.runJobs('reconcile_payment');
    expect((await office.getOrder(order.id)).status).toBe('failed');

    office.merchant.approvePayment(payment.id);
    await server.runJobs('reconcile_payment');

    expect(office.listRefundedAmounts()).toEqual([5000]);
    const {body} = await office.client.get(
      `/events/${office.eventId}/orders?query=4242`,
    );
    expect(body.items).toMatchObject([{id: order.id, status: 'failed'}]);
  });

  test('a cancelled reader payment that succeeds after manual entry paid is refunded', async () => {
    const office = await createOffice({psp});
    const order = await office.createOrder();
    office.merchant.configureNext({readerOutcome: 'wait'});
    const readerPayment = await office.payOrder(order.id);
    const {id} = await office.payOrder(order.id, {method: 'manual_card'});
    await office.client.post(`/payment-intents/${id}/confirm`, {
      cardToken: createFakeCardToken('approve'),
    });

    office.merchant.approvePayment(readerPayment.id);
    await server.runJobs('reconcile_payment');

    expect(office.listRefundedAmounts()).toEqual([5000, 0]);
    expect((await office.getOrder(order.id)).status).toBe('paid');
    expect(await office.getOrderRefunds(order.id)).toMatchObject({
      refundableCents: 5000,
      refunds: [{kind: 'late_charge', status: 'processed'}],
    });
    expect(await office.getSummary()).toMatchObject({
      netCents: 5000,
      refundsCents: 0,
    });
  });
});

test('a partial refund of an unsettled PayPal charge is paid after settlement', async () => {
  const {office, order, refund} = await refundTicket('paypal', {
    refundOutcome: 'not_settled',
  });
  expect((await office.listTicketStatuses(order.id))[0]).toBe('refunded');
  expect(office.listRefundedAmounts()).toEqual([0]);

  await office.reconcileRefunds();

  expect((await office.getRefund(refund.id)).status).toBe('processed');
  expect(office.listRefundedAmounts()).toEqual([5000]);
});

test('a refund without an answer is not resent while its request may still be running', async () => {
  const {office} = await refundTicket('paypal', {fault: 'outage'});

  await server.runJobs('reconcile_refund');

  expect(office.listRefundedAmounts()).toEqual([0]);
});

test('a ticket scanned before the processor answers is refunded and shown as used', async () => {
  const {office, ticket, refund} = await refundTicket('stripe', {
    fault: 'outage',
  });
  const {checkedInAt} = await office.scanTicket(ticket.qrToken);

  await office.reconcileRefunds();

  expect(await office.getRefund(refund.id)).toMatchObject({
    status: 'processed',
    tickets: [{checkedInAt}],
  });
  expect((await office.scanTicket(ticket.qrToken)).result).toBe('refunded');
});

test('a request returns while the processor hangs', async () => {
  const {refund} = await refundTicket('paypal', {fault: 'hang'});

  expect(refund).toMatchObject({
    status: 'approved',
    parts: [{status: 'queued'}],
  });
});

describe('a failed refund', () => {
  const FAILURE = {refundOutcome: 'fail'};

  test('that spans payments frees only the failed part', async () => {
    const office = await createOffice();
    const order = await office.sellWithVoucher(3000);
    office.merchant.configureNext(FAILURE);

    const refund = await office.refundOrder(order.id);

    expect(refund.parts).toMatchObject([
      {destination: 'card', status: 'failed'},
      {destination: 'voucher', status: 'succeeded'},
    ]);
    expect((await office.getOrderRefunds(order.id)).refundableCents).toBe(2000);
    expect((await office.getOrder(order.id)).status).toBe('partially_refunded');
  });

  test('adds a retried part to the voucher that it has issued', async () => {
    const office = await createOffice();
    const order = await office.sellWithVoucher(3000);
    office.merchant.configureNext(FAILURE);
    const {id, voucherCode} = await office.refundOrder(order.id);

    await office.postDecision(id, 'retry', {destination: 'voucher'});

    expect((await office.getVoucher(voucherCode)).balanceCents).toBe(5000);
    expect((await office.getOrder(order.id)).status).toBe('refunded');
  });

  test('cannot be retried above what is refundable by then', async () => {
    const {office, order, refund} = await refundTicket('stripe', FAILURE);
    await office.refundOrder(order.id, {amountCents: 6000});

    const {body} = await office.postDecision(refund.id, 'retry', {
      destination: 'card',
    });

    expect(body).toMatchObject({
      code: 'refund_limit_exceeded',
      limitCents: 4000,
    });
  });

  test('cannot be retried after its ticket was exchanged', async () => {
    const {office, ticket, refund} = await refundTicket('stripe', FAILURE);
    await office.exchangeToPrice(ticket.id, 5000);

    const {body} = await office.postDecision(refund.id, 'retry', {
      destination: 'card',
    });

    expect(body.code).toBe('ticket_not_valid');
  });

  test("leaves the approvers' list when another refund pays for its ticket", async () => {
    const {office, order, ticket} = await refundTicket('stripe', FAILURE);

    await office.refundOrder(order.id, {
      destination: 'voucher',
      ticketIds: [ticket.id],
    });

    expect(await office.listApprovals()).toEqual([]);
  });

  test("leaves the approvers' list when it is dismissed", async () => {
    const {office, refund} = await refundTicket('stripe', FAILURE);

    const {body} = await office.postDecision(refund.id, 'deny', {
      note: 'Paid by bank transfer',
    });

    expect(body.status).toBe('failed');
    expect(await office.listApprovals()).toEqual([]);
  });

  test('of a late charge can be retried', async () => {
    const office = await createOffice();
    const order = await office.createOrder();
    office.merchant.configureNext({readerOutcome: 'wait', ...FAILURE});
    const payment = await office.payOrder(order.id);
    await office.expireOrder(order.id);
    office.merchant.approvePayment(payment.id);
    await server.runJobs('reconcile_payment');
    const [refund] = await office.listApprovals();

    await office.postDecision(refund.id, 'retry', {destination: 'card'});

    expect(office.listRefundedAmounts()).toEqual([5000]);
    expect((await office.getOrder(order.id)).status).toBe('failed');
  });
});
