import {executeStatement, queryRow, type Transaction} from '../../db/query.ts';
import type {Exchange} from './schemas.ts';

// Every statement here runs under the order's lock.

export interface NewExchange {
  id: string;
  oldTicketId: string;
  newTicketTypeId: string;
  newPriceCents: number;
  holderName: string | null;
  holderEmail: string | null;
  differenceCents: number;
  feesCents: number;
  taxCents: number;
  settlement: Exchange['settlement'];
  createdBy: string;
  lifetimeSeconds: number;
}

export async function insertPendingExchange(
  transaction: Transaction,
  exchange: NewExchange,
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO exchanges (
       id, old_ticket_id, order_id, event_id, new_ticket_type_id, new_price_cents, holder_name,
       holder_email, difference_cents, fees_cents, tax_cents, settlement, created_by, expires_at,
       status
     )
     SELECT $1, id, order_id, event_id, $3, $4, $5, $6, $7, $8, $9, $10, $11,
       now() + make_interval(secs => $12), 'pending'
     FROM tickets WHERE id = $2`,
    [
      exchange.id,
      exchange.oldTicketId,
      exchange.newTicketTypeId,
      exchange.newPriceCents,
      exchange.holderName,
      exchange.holderEmail,
      exchange.differenceCents,
      exchange.feesCents,
      exchange.taxCents,
      exchange.settlement,
      exchange.createdBy,
      exchange.lifetimeSeconds,
    ],
  );
}

/**
 * Completes the exchange. The new ticket copies the check-in state that the
 * update returns, so it includes a scan that held the old ticket's lock.
 */
export function replaceTicket(
  transaction: Transaction,
  exchangeId: string,
  qrToken: string,
) {
  return queryRow<{newTicketId: string}>(
    transaction,
    `WITH old_ticket AS (
       UPDATE tickets SET status = 'exchanged'
       WHERE id = (SELECT old_ticket_id FROM exchanges WHERE id = $1)
         AND status IN ('valid', 'checked_in')
       RETURNING allocated_total_cents, checked_in_at, checked_in_by
     ),
     new_ticket AS (
       INSERT INTO tickets (
         order_id, event_id, ticket_type_id, price_cents, allocated_total_cents, holder_name,
         holder_email, qr_token, checked_in_at, checked_in_by, status, position
       )
       SELECT order_id, event_id, new_ticket_type_id, new_price_cents,
         allocated_total_cents + difference_cents, holder_name, holder_email, $2,
         checked_in_at, checked_in_by,
         CASE WHEN checked_in_at IS NULL THEN 'valid' ELSE 'checked_in' END,
         (SELECT max(position) + 1 FROM tickets WHERE order_id = exchanges.order_id)
       FROM exchanges, old_ticket
       WHERE id = $1
       RETURNING id
     )
     UPDATE exchanges
     SET status = 'completed', new_ticket_id = new_ticket.id, completed_at = now(), expires_at = NULL
     FROM new_ticket
     WHERE exchanges.id = $1
     RETURNING new_ticket_id`,
    [exchangeId, qrToken],
  );
}

export async function markExchangeFailed(
  transaction: Transaction,
  exchangeId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE exchanges SET status = 'failed', expires_at = NULL WHERE id = $1`,
    [exchangeId],
  );
}

/** Cancellation is an early expiry. An exchange that is not pending is left unchanged. */
export async function markExchangeCancelled(
  transaction: Transaction,
  exchangeId: string,
  operatorEmail: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE exchanges SET expires_at = least(expires_at, now()), cancelled_by = $2
     WHERE id = $1 AND status = 'pending'`,
    [exchangeId, operatorEmail],
  );
}
