import {
  queryRow,
  queryRows,
  queryRowsUnprepared,
  type Database,
} from '../../db/query.ts';
import {createPage, PAGE_SIZE} from '../../http/pagination.ts';
import type {ApprovalCount, Refund, RefundListQuery} from './schemas.ts';

export interface RefundRow extends Refund {
  sequenceNumber: number;
  voucherId: string | null;
  ageSeconds: number;
}

const SELECT_REFUNDS = `
  SELECT refunds.id, refunds.sequence_number, order_id, number AS order_number, customer_email,
    kind, exchange_id, refunds.status, needs_decision, amount_cents, destination, reason,
    requested_by, approved_by, denied_by, denial_note, refunds.created_at, accepted_at, voucher_id,
    extract(epoch FROM now() - refunds.created_at)::int AS age_seconds,
    (SELECT code FROM vouchers WHERE id = voucher_id) AS voucher_code,
    (
      SELECT coalesce(sum(amount_cents), 0) FROM refund_parts
      WHERE refund_id = refunds.id AND status = 'failed'
    ) AS failed_cents,
    (
      SELECT coalesce(sum(part.amount_cents), 0)
      FROM refunds AS other JOIN refund_parts AS part ON refund_id = other.id
      WHERE refunds.status = 'failed' AND other.order_id = refunds.order_id
        AND other.id <> refunds.id AND part.status IN ('queued', 'pending', 'succeeded')
        -- A later part belongs to a newer refund, or to the retry of an older one.
        AND part.id > (SELECT min(id) FROM refund_parts WHERE refund_id = refunds.id)
        -- The newer of two refunds can replace the older only if it is by amount.
        AND CASE WHEN other.sequence_number > refunds.sequence_number
          THEN other.kind = 'refund' AND other.ticket_ids = '{}'
          ELSE refunds.kind = 'refund' AND refunds.ticket_ids = '{}'
        END
    ) AS later_refunds_cents,
    ARRAY(
      SELECT json_build_object(
        'id', tickets.id, 'ticketTypeName', name, 'holderName', holder_name,
        'checkedInAt', checked_in_at
      )
      FROM tickets JOIN ticket_types ON ticket_types.id = ticket_type_id
      WHERE tickets.id = ANY(ticket_ids)
      ORDER BY position
    ) AS tickets,
    ARRAY(
      SELECT json_build_object(
        'id', part.id, 'status', part.status, 'amountCents', part.amount_cents,
        'destination', CASE WHEN payment_id IS NULL THEN 'voucher' ELSE 'card' END,
        'paymentId', payment_id, 'cardBrand', card_brand, 'cardLast4', card_last4,
        'failureMessage', part.failure_message
      )
      FROM refund_parts AS part LEFT JOIN payments ON payments.id = payment_id
      WHERE refund_id = refunds.id AND part.status <> 'cancelled'
      ORDER BY part.id
    ) AS parts
  FROM refunds JOIN orders ON orders.id = order_id`;

/** A timestamp inside a JSON column arrives as text. */
function parseTicketTimes(refund: RefundRow): RefundRow {
  const tickets = refund.tickets.map(ticket => ({
    ...ticket,
    checkedInAt: ticket.checkedInAt && new Date(ticket.checkedInAt),
  }));
  return {...refund, tickets};
}

export async function getRefund(db: Database, refundId: string) {
  return parseTicketTimes(
    await queryRow<RefundRow>(db, `${SELECT_REFUNDS} WHERE refunds.id = $1`, [
      refundId,
    ]),
  );
}

export async function listOrderRefunds(db: Database, orderId: string) {
  const rows = await queryRows<RefundRow>(
    db,
    `${SELECT_REFUNDS} WHERE order_id = $1 ORDER BY refunds.sequence_number`,
    [orderId],
  );
  return rows.map(parseTicketTimes);
}

/** Oldest first. Without `status`, lists the refunds that need a decision. */
export async function listEventRefunds(
  db: Database,
  eventId: string,
  {status, cursor = '0'}: RefundListQuery,
) {
  const rows = await queryRowsUnprepared<RefundRow>(
    db,
    `${SELECT_REFUNDS}
     WHERE refunds.event_id = $1 AND refunds.sequence_number > $3
       AND CASE WHEN $2::text IS NULL THEN needs_decision ELSE refunds.status = $2 END
     ORDER BY refunds.sequence_number
     LIMIT $4`,
    [eventId, status, cursor, PAGE_SIZE + 1],
  );
  return createPage(rows.map(parseTicketTimes), row => row.sequenceNumber);
}

export function getApprovalCount(db: Database, eventId: string) {
  return queryRow<ApprovalCount>(
    db,
    'SELECT count(*) AS refund_count FROM refunds WHERE event_id = $1 AND needs_decision',
    [eventId],
  );
}

export function getRefundPolicy(db: Database, orderId: string) {
  return queryRow<{isPaid: boolean; refundNeedsApproval: boolean}>(
    db,
    `SELECT paid_at IS NOT NULL AS is_paid, refund_needs_approval
     FROM orders JOIN events ON events.id = event_id
     WHERE orders.id = $1`,
    [orderId],
  );
}
