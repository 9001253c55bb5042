import fc from 'fast-check';
import {REFUND_OUTCOMES} from '../../dev/processors/fakeBehavior.ts';
import {expireExchange} from '../../src/modules/exchanges/cancelExchange.ts';
import {expireOrder} from '../../src/modules/orders/cancelOrder.ts';

const OPERATION_WEIGHTS = {
  sellTickets: 3,
  reserveTickets: 1,
  payByCard: 3,
  payByVoucher: 3,
  abandonCard: 1,
  expireReservation: 1,
  refundTicket: 3,
  refundAmount: 3,
  refundAll: 1,
  approveRefund: 3,
  denyRefund: 1,
  retryRefund: 3,
  dismissRefund: 1,
  failSucceededRefund: 3,
  exchangeTicket: 6,
  scanTicket: 1,
  reconcileRefunds: 2,
};

/** `targetIndex` and `optionIndex` choose among whatever exists when the step runs. */
export const stepArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  targetIndex: fc.nat(59),
  optionIndex: fc.nat(59),
  destination: fc.constantFrom('card', 'card', 'voucher'),
  needsApproval: fc.boolean(),
  refundOutcome: fc.constantFrom('succeed', 'fail', ...REFUND_OUTCOMES),
  refundFault: fc.constantFrom(null, null, null, 'rate_limit', 'drop_response'),
});

const pickItem = (items, index) => items[index % items.length];

/** Each operation sends what a counter would. A refusal is an acceptable answer. */
export function createOperations(server, office, {operator, ticketTypeIds}) {
  const {client, merchant, eventId, orgId} = office;

  /** Runs `action` on one row of the query, if it has any. */
  const withRow = (text, ownerId, action) => async step => {
    const rows = await server.query(text, [ownerId]);
    return rows.length > 0 && action(pickItem(rows, step.targetIndex), step);
  };
  const withTicket = action =>
    withRow(
      `SELECT tickets.id, order_id, qr_token FROM tickets JOIN orders ON orders.id = order_id
       WHERE tickets.event_id = $1 AND tickets.status <> 'exchanged' AND orders.status <> 'refunded'
       ORDER BY sequence_number, position`,
      eventId,
      action,
    );
  const withPayable = action =>
    withRow(
      `SELECT id AS order_id, NULL AS exchange_id, created_at FROM orders
       WHERE event_id = $1 AND status = 'pending'
       UNION ALL
       SELECT order_id, id, created_at FROM exchanges WHERE event_id = $1 AND status = 'pending'
       ORDER BY created_at`,
      eventId,
      ({orderId, exchangeId}, step) =>
        action({orderId, exchangeId: exchangeId ?? undefined}, step),
    );
  const withRefund = (status, action) =>
    withRow(
      `SELECT id FROM refunds WHERE event_id = $1 AND needs_decision AND status = '${status}'
       ORDER BY sequence_number`,
      eventId,
      action,
    );

  function reserveTickets({targetIndex, optionIndex}) {
    const typeIds = new Set([
      pickItem(ticketTypeIds, targetIndex),
      pickItem(ticketTypeIds, optionIndex),
    ]);
    return office.postOrder({
      promoCode: optionIndex % 3 === 0 ? 'THIRD' : undefined,
      lines: [...typeIds].map(ticketTypeId => ({
        ticketTypeId,
        quantity: 1 + (targetIndex % 2),
      })),
    });
  }

  async function payByCard({orderId, exchangeId}) {
    const response = await office.postPayment(orderId, {exchangeId});
    return response.status === 201
      ? client.get(`/payment-intents/${response.body.id}`)
      : response;
  }

  /** Calls the handler itself: `runJobs` would use up the other reservations' jobs. */
  async function expireReservation({orderId, exchangeId}) {
    await server.query(
      `UPDATE ${exchangeId ? 'exchanges' : 'orders'} SET expires_at = now() WHERE id = $1`,
      [exchangeId ?? orderId],
    );
    const handleExpiry = exchangeId ? expireExchange : expireOrder;
    await handleExpiry(server.context, {orderId, exchangeId});
  }

  /** Applies the step's processor behaviour to the refund that `sendRequest` causes. */
  async function sendWithFaults({refundOutcome, refundFault}, sendRequest) {
    merchant.configure({refundOutcome, fault: refundFault});
    const response = await sendRequest();
    merchant.configure({refundOutcome: 'succeed', fault: null});
    return response;
  }

  const postRefund = (orderId, step, request) =>
    sendWithFaults(step, () =>
      office.postRefund(
        orderId,
        {destination: step.destination, ...request},
        step.needsApproval ? operator : client,
      ),
    );

  return {
    reserveTickets,
    expireReservation: withPayable(expireReservation),
    payByCard: withPayable(payByCard),
    reconcileRefunds: office.reconcileRefunds,
    scanTicket: withTicket(({qrToken}) => office.scanTicket(qrToken)),

    async sellTickets(step) {
      const response = await reserveTickets(step);
      return response.body.status === 'pending'
        ? payByCard({orderId: response.body.id})
        : response;
    },

    payByVoucher: withPayable(({orderId, exchangeId}, step) =>
      withRow(
        `SELECT code FROM vouchers WHERE org_id = $1 AND status = 'active' ORDER BY created_at`,
        orgId,
        ({code}) =>
          office.postPayment(orderId, {
            method: 'voucher',
            voucherCode: code,
            exchangeId,
          }),
      )(step),
    ),

    /** The card is charged after the sale or exchange has expired. */
    abandonCard: withPayable(async payable => {
      merchant.configure({readerOutcome: 'wait'});
      const response = await payByCard(payable);
      merchant.configure({readerOutcome: 'approve'});
      await expireReservation(payable);
      if (response.status === 200) {
        merchant.approvePayment(response.body.id);
        await server.runJobs('reconcile_payment');
      }
      return response;
    }),

    refundTicket: withTicket(({id, orderId}, step) =>
      postRefund(orderId, step, {ticketIds: [id]}),
    ),
    refundAll: withTicket(({orderId}, step) => postRefund(orderId, step, {})),
    refundAmount: withTicket(async ({orderId}, step) => {
      const {refundableCents: limit} = await office.getOrderRefunds(orderId);
      const amounts = [1, Math.ceil(limit / 2), limit - 1, limit, limit + 1];
      const amountCents = Math.max(pickItem(amounts, step.optionIndex), 1);
      return postRefund(orderId, step, {amountCents});
    }),

    approveRefund: withRefund('requested', ({id}, step) =>
      sendWithFaults(step, () => office.postDecision(id, 'approve')),
    ),
    denyRefund: withRefund('requested', ({id}) =>
      office.postDecision(id, 'deny', {note: 'No receipt'}),
    ),
    retryRefund: withRefund('failed', ({id}, step) =>
      sendWithFaults(step, async () =>
        office.postDecision(id, 'retry', {
          destination: step.destination,
          confirmedLaterRefundsCents: (await office.getRefund(id))
            .laterRefundsCents,
        }),
      ),
    ),
    dismissRefund: withRefund('failed', ({id}) =>
      office.postDecision(id, 'deny', {note: 'Paid by bank transfer'}),
    ),

    /** Square's refunds cannot fail after success, and neither can a PayPal void. */
    failSucceededRefund: withRow(
      `SELECT part.psp_ref FROM refund_parts AS part JOIN payments ON payments.id = payment_id
       WHERE event_id = $1 AND part.status = 'succeeded' AND psp <> 'square'
         AND part.psp_ref <> payments.psp_ref
       ORDER BY part.id`,
      eventId,
      ({pspRef}) => office.failSucceededRefund(pspRef),
    ),

    exchangeTicket: withTicket(({id}, step) =>
      sendWithFaults(step, () =>
        office.postExchange(id, {
          ticketTypeId: pickItem(ticketTypeIds, step.optionIndex),
          destination: step.destination,
        }),
      ),
    ),
  };
}

/** Expires every reservation, lets the processor finish its refunds and runs the jobs. */
export async function drainWork(server, {merchant, reconcileRefunds}) {
  await server.query(
    `WITH expired AS (UPDATE orders SET expires_at = now() WHERE status = 'pending')
     UPDATE exchanges SET expires_at = now() WHERE status = 'pending'`,
  );
  await server.runJobs('expire_order', 'expire_exchange', 'reconcile_payment');
  for (const {pspRef, status} of merchant.listRefunds()) {
    if (status === 'pending') {
      merchant.resolveRefund(pspRef, 'succeeded');
    }
  }
  // A resend can replay the first answer, pending, which the second run then reads.
  await reconcileRefunds();
  await reconcileRefunds();
}
