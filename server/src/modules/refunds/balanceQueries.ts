import {queryRow, queryRows, type Database} from '../../db/query.ts';
import type {RefundShare, RefundTicket, TicketHold} from './schemas.ts';

export interface OrderAmounts {
  /** Paid, less exchange credits and every refund that is not denied or failed. */
  refundableCents: number;
  /** Like `refundableCents`, but a refund counts only once it is accepted. */
  retainedCents: number;
}

export function getOrderAmounts(db: Database, orderId: string) {
  return queryRow<OrderAmounts>(
    db,
    `SELECT paid.cents - returned.reserved_cents AS refundable_cents,
       paid.cents - returned.accepted_cents AS retained_cents
     FROM (
       SELECT coalesce(sum(amount_cents), 0) AS cents
       FROM payments
       JOIN orders ON orders.id = payments.order_id
       LEFT JOIN exchanges ON exchanges.id = exchange_id
       WHERE payments.order_id = $1 AND payments.status = 'succeeded' AND paid_at IS NOT NULL
         AND exchanges.status IS DISTINCT FROM 'pending'
     ) AS paid, (
       SELECT coalesce(sum(part.amount_cents), 0) AS reserved_cents,
         coalesce(
           sum(part.amount_cents) FILTER (WHERE accepted_at IS NOT NULL OR kind = 'exchange_credit'),
           0
         ) AS accepted_cents
       FROM refunds JOIN refund_parts AS part ON refund_id = refunds.id
       WHERE order_id = $1 AND kind <> 'late_charge' AND part.status NOT IN ('failed', 'cancelled')
     ) AS returned`,
    [orderId],
  );
}

/** What each card payment can still get back, oldest first. */
export async function listRefundableCards(
  db: Database,
  orderId: string,
): Promise<RefundShare[]> {
  const cards = await queryRows<RefundShare>(
    db,
    `SELECT 'card' AS destination, id AS payment_id, card_brand, card_last4,
       amount_cents - (
         SELECT coalesce(sum(amount_cents), 0) FROM refund_parts
         WHERE payment_id = payments.id AND status NOT IN ('failed', 'cancelled')
       ) AS amount_cents
     FROM payments
     WHERE order_id = $1 AND psp_account_ref IS NOT NULL
       AND status = 'succeeded'
     ORDER BY created_at`,
    [orderId],
  );
  return cards.filter(card => card.amountCents > 0);
}

/** A ticket that is valid or checked in. */
export interface LiveTicket extends RefundTicket {
  ticketTypeId: string;
  priceCents: number;
  allocatedTotalCents: number;
  holderEmail: string | null;
  hold: TicketHold['kind'] | null;
}

export function listLiveTickets(db: Database, orderId: string) {
  return queryRows<LiveTicket>(
    db,
    `SELECT tickets.id, ticket_type_id, name AS ticket_type_name, tickets.price_cents,
       allocated_total_cents, holder_name, holder_email, checked_in_at,
       CASE
         WHEN EXISTS (
           SELECT FROM exchanges
           WHERE order_id = $1 AND status = 'pending' AND old_ticket_id = tickets.id
         ) THEN 'exchange'
         WHEN EXISTS (
           SELECT FROM refunds
           WHERE order_id = $1 AND status IN ('requested', 'approved') AND tickets.id = ANY(ticket_ids)
         ) THEN 'refund'
       END AS hold
     FROM tickets JOIN ticket_types ON ticket_types.id = ticket_type_id
     WHERE order_id = $1 AND status IN ('valid', 'checked_in')
     ORDER BY position`,
    [orderId],
  );
}
