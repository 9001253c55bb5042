import {queryRow, queryRows, type Database} from '../../db/query.ts';
import type {Exchange} from './schemas.ts';

export interface ExchangeRow extends Omit<Exchange, 'credit'> {
  oldTicketTypeId: string;
  newTicketTypeId: string;
  holderName: string | null;
  holderEmail: string | null;
  hasWaiver: boolean;
  cancelledBy: string | null;
  creditId: string | null;
}

const SELECT_EXCHANGES = `
  SELECT exchanges.id, exchanges.order_id, exchanges.status, old_ticket_id, new_ticket_id,
    old_type.id AS old_ticket_type_id, old_type.name AS old_ticket_type_name,
    new_ticket_type_id, new_type.name AS new_ticket_type_name,
    new_type.waiver_url IS NOT NULL AS has_waiver, exchanges.holder_name, exchanges.holder_email,
    difference_cents, settlement, created_by, cancelled_by, exchanges.created_at, expires_at,
    (SELECT id FROM refunds WHERE exchange_id = exchanges.id) AS credit_id,
    CASE WHEN exchanges.status <> 'pending' THEN 0 ELSE difference_cents - (
      SELECT coalesce(sum(amount_cents), 0) FROM payments
      WHERE order_id = exchanges.order_id AND exchange_id = exchanges.id AND status = 'succeeded'
    ) END AS amount_due_cents
  FROM exchanges
  JOIN tickets ON tickets.id = old_ticket_id
  JOIN ticket_types AS old_type ON old_type.id = ticket_type_id
  JOIN ticket_types AS new_type ON new_type.id = new_ticket_type_id`;

export function getExchangeRow(db: Database, exchangeId: string) {
  return queryRow<ExchangeRow>(
    db,
    `${SELECT_EXCHANGES} WHERE exchanges.id = $1`,
    [exchangeId],
  );
}

export function listExchangeRows(db: Database, orderId: string) {
  return queryRows<ExchangeRow>(
    db,
    `${SELECT_EXCHANGES} WHERE exchanges.order_id = $1 ORDER BY exchanges.created_at`,
    [orderId],
  );
}

export function getTicketOrder(db: Database, ticketId: string) {
  return queryRow<{
    id: string;
    eventId: string;
    isOnline: boolean;
    isDiscounted: boolean;
  }>(
    db,
    `SELECT orders.id, orders.event_id, channel = 'online' AS is_online,
       discount_cents > 0 AS is_discounted
     FROM tickets JOIN orders ON orders.id = order_id
     WHERE tickets.id = $1`,
    [ticketId],
  );
}
