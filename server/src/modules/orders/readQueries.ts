import {queryRow, queryRows, type Database} from '../../db/query.ts';
import type {Quote} from '../pricing/schemas.ts';
import type {Refund} from '../refunds/schemas.ts';
import type {HistoryEntry, Order, Ticket} from './schemas.ts';

export type OrderRow = Omit<Order, 'tickets' | 'billing'> & {totals: Quote};

export function getOrderRow(db: Database, orderId: string) {
  return queryRow<OrderRow>(
    db,
    `SELECT id, event_id, number, status, channel, customer_email, created_by, created_at,
       expires_at,
       json_build_object(
         'subtotalCents', subtotal_cents,
         'discountCents', discount_cents,
         'serviceFeeCents', service_fee_cents,
         'processingFeeCents', processing_fee_cents,
         'feesCents', fees_cents,
         'taxCents', tax_cents,
         'totalCents', total_cents,
         'taxMode', coalesce(pricing_policy->>'taxMode', 'none'),
         'taxRatePpm', coalesce(pricing_policy->'taxRatePpm', '0'),
         'promo', (
           SELECT json_build_object('code', code, 'kind', kind, 'value', value)
           FROM promo_codes WHERE id = promo_code_id
         )
       ) AS totals,
       ARRAY(
         SELECT json_build_object(
           'ticketTypeId', ticket_types.id, 'ticketTypeName', name, 'quantity', count(*)
         )
         FROM order_items JOIN ticket_types ON ticket_types.id = ticket_type_id
         WHERE order_id = orders.id
         GROUP BY ticket_types.id
         ORDER BY min(position)
       ) AS lines
     FROM orders
     WHERE id = $1`,
    [orderId],
  );
}

export function listOrderTickets(db: Database, orderId: string) {
  return queryRows<Ticket>(
    db,
    `SELECT tickets.id, ticket_type_id, name AS ticket_type_name, status, holder_name,
       holder_email, waiver_url IS NOT NULL AS has_waiver, checked_in_at, checked_in_by,
       tickets.price_cents, allocated_total_cents, qr_token
     FROM tickets JOIN ticket_types ON ticket_types.id = ticket_type_id
     WHERE order_id = $1
     ORDER BY position`,
    [orderId],
  );
}

/** Newest first. */
export function listHistoryEntries(db: Database, orderId: string) {
  return queryRows<HistoryEntry & {refundKind: Refund['kind'] | null}>(
    db,
    `SELECT id, action, operator_email, created_at,
       (payload->>'amountCents')::int AS amount_cents,
       payload->>'ticketId' AS ticket_id,
       (payload->>'ticketCount')::int AS ticket_count,
       payload->>'note' AS note,
       CASE WHEN action = 'refund' THEN payload->>'kind' END AS refund_kind
     FROM audit_entries
     WHERE order_id = $1
     ORDER BY id DESC`,
    [orderId],
  );
}
