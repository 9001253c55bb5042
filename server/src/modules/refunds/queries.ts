import {executeStatement, type Transaction} from '../../db/query.ts';
import type {Refund, RefundDestination, RefundStatus} from './schemas.ts';

// Every statement here runs under the order's lock.

export interface NewRefund {
  id: string;
  orderId: string;
  kind: Refund['kind'];
  exchangeId: string | null;
  ticketIds: string[];
  amountCents: number;
  destination: RefundDestination;
  reason: string;
  status: 'requested' | 'approved';
  requestedBy: string;
}

export async function insertRefund(
  transaction: Transaction,
  refund: NewRefund,
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO refunds (
       id, order_id, event_id, kind, exchange_id, ticket_ids, amount_cents, destination, reason,
       status, requested_by
     )
     SELECT $1, id, event_id, $3, $4, $5, $6, $7, $8, $9, $10 FROM orders WHERE id = $2`,
    [
      refund.id,
      refund.orderId,
      refund.kind,
      refund.exchangeId,
      refund.ticketIds,
      refund.amountCents,
      refund.destination,
      refund.reason,
      refund.status,
      refund.requestedBy,
    ],
  );
}

export async function markRefundApproved(
  transaction: Transaction,
  refundId: string,
  approverEmail: string,
  destination: RefundDestination,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE refunds SET status = 'approved', approved_by = $2, destination = $3 WHERE id = $1`,
    [refundId, approverEmail, destination],
  );
}

/** A requested refund becomes denied. A failed one stays failed and needs no decision. */
export async function markRefundDenied(
  transaction: Transaction,
  refundId: string,
  approverEmail: string,
  note: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE refunds
     SET status = CASE status WHEN 'requested' THEN 'denied' ELSE status END,
       denied_by = $2, denial_note = $3
     WHERE id = $1`,
    [refundId, approverEmail, note],
  );
}

/** Also ends a dismissal, since a part that fails after it needs a new decision. */
export async function storeRefundStatus(
  transaction: Transaction,
  refundId: string,
  status: RefundStatus,
  isAccepted: boolean,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE refunds
     SET status = $2, accepted_at = coalesce(accepted_at, CASE WHEN $3 THEN now() END),
       denied_by = NULL, denial_note = NULL
     WHERE id = $1`,
    [refundId, status, isAccepted],
  );
}

export async function storeRefundVoucher(
  transaction: Transaction,
  refundId: string,
  voucherId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    'UPDATE refunds SET voucher_id = $2 WHERE id = $1',
    [refundId, voucherId],
  );
}

/** Adds to the refund's `ticket_ids` those that it does not have yet. */
export async function markTicketsRefunded(
  transaction: Transaction,
  refundId: string,
  ticketIds: string[],
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH refunded AS (UPDATE tickets SET status = 'refunded' WHERE id = ANY($2))
     UPDATE refunds SET ticket_ids = ARRAY(SELECT DISTINCT unnest(ticket_ids || $2))
     WHERE id = $1`,
    [refundId, ticketIds],
  );
}

/** Clears `needs_decision` on the failed refunds whose tickets or whole amount `refundId` has refunded. */
export async function dismissSupersededRefunds(
  transaction: Transaction,
  refundId: string,
  isFullyRefunded: boolean,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE refunds AS failed
     SET denied_by = later.requested_by, denial_note = 'Replaced by another refund'
     FROM refunds AS later
     WHERE later.id = $1 AND failed.order_id = later.order_id AND failed.id <> later.id
       AND failed.status = 'failed' AND failed.needs_decision AND failed.kind <> 'late_charge'
       AND ($2 OR failed.ticket_ids && later.ticket_ids)`,
    [refundId, isFullyRefunded],
  );
}

export async function updateOrderStatus(
  transaction: Transaction,
  orderId: string,
  retainedCents: number,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE orders SET status = CASE
       WHEN $2 = 0 AND NOT EXISTS (
         SELECT FROM tickets WHERE order_id = $1 AND status IN ('valid', 'checked_in')
       ) THEN 'refunded'
       WHEN EXISTS (SELECT FROM tickets WHERE order_id = $1 AND status = 'refunded') OR EXISTS (
         SELECT FROM refunds JOIN refund_parts AS part ON refund_id = refunds.id
         WHERE order_id = $1 AND kind = 'refund' AND part.status IN ('pending', 'succeeded')
       ) THEN 'partially_refunded'
       ELSE 'paid'
     END
     WHERE id = $1`,
    [orderId, retainedCents],
  );
}
