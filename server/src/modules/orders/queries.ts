import {
  executeStatement,
  queryRow,
  queryRows,
  type Transaction,
} from '../../db/query.ts';
import type {ProcessorName} from '../../processors/paymentProcessor.ts';
import type {PricingPolicy, Totals} from '../pricing/pricing.ts';
import type {Order, OrderStatus} from './schemas.ts';

export interface LockedOrder {
  id: string;
  orgId: string;
  eventId: string;
  number: string;
  status: OrderStatus;
  channel: Order['channel'];
  customerEmail: string | null;
  totalCents: number;
  promoCodeId: string | null;
  createdBy: string;
  cancelledBy: string | null;
  psp: ProcessorName;
  pspAccountRef: string;
  autoCheckin: boolean;
}

/**
 * Every change to an order's payments, refunds or exchanges takes this lock
 * first; then come tickets, vouchers, promo codes and ticket types. NO KEY lets
 * a check-in, which locks only its ticket, reference the order meanwhile.
 */
export function lockOrder(transaction: Transaction, orderId: string) {
  return queryRow<LockedOrder>(
    transaction,
    `SELECT orders.id, org_id, event_id, number, status, channel, customer_email, total_cents,
       promo_code_id, created_by, cancelled_by, psp, psp_account_ref, auto_checkin
     FROM orders JOIN events ON events.id = event_id
     WHERE orders.id = $1
     FOR NO KEY UPDATE OF orders`,
    [orderId],
  );
}

export interface OrderItem {
  ticketTypeId: string;
  priceCents: number;
  allocatedTotalCents: number;
  holderName: string | null;
  holderEmail: string | null;
}

export interface NewOrder {
  id: string;
  number: string;
  eventId: string;
  customerEmail: string | null;
  totals: Totals;
  pricingPolicy: PricingPolicy;
  promoCodeId: string | null;
  createdBy: string;
  lifetimeSeconds: number;
  items: OrderItem[];
}

/** Returns false, inserting nothing, when the event already has `order.number`. */
export async function insertPendingOrder(
  transaction: Transaction,
  order: NewOrder,
): Promise<boolean> {
  const {totals, items} = order;
  const searchText = [
    order.number,
    order.customerEmail,
    ...items.flatMap(item => [item.holderName, item.holderEmail]),
  ].join(' ');
  const itemCount = await executeStatement(
    transaction,
    `WITH new_order AS (
       INSERT INTO orders (
         id, number, event_id, customer_email, subtotal_cents, discount_cents, service_fee_cents,
         processing_fee_cents, tax_cents, total_cents, pricing_policy, promo_code_id, created_by,
         expires_at, search_vector, status
       )
       VALUES (
         $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13,
         now() + make_interval(secs => $14), build_search_vector($15), 'pending'
       )
       ON CONFLICT (event_id, number) DO NOTHING
       RETURNING id
     )
     INSERT INTO order_items (
       order_id, ticket_type_id, price_cents, allocated_total_cents, holder_name, holder_email,
       position
     )
     SELECT new_order.id, item.*
     FROM new_order,
       unnest($16::uuid[], $17::int[], $18::int[], $19::text[], $20::text[])
         WITH ORDINALITY AS item`,
    [
      order.id,
      order.number,
      order.eventId,
      order.customerEmail,
      totals.subtotalCents,
      totals.discountCents,
      totals.serviceFeeCents,
      totals.processingFeeCents,
      totals.taxCents,
      totals.totalCents,
      order.pricingPolicy,
      order.promoCodeId,
      order.createdBy,
      order.lifetimeSeconds,
      searchText,
      items.map(item => item.ticketTypeId),
      items.map(item => item.priceCents),
      items.map(item => item.allocatedTotalCents),
      items.map(item => item.holderName),
      items.map(item => item.holderEmail),
    ],
  );
  return itemCount > 0;
}

export function listOrderItems(transaction: Transaction, orderId: string) {
  return queryRows<OrderItem & {hasWaiver: boolean}>(
    transaction,
    `SELECT ticket_type_id, order_items.price_cents, allocated_total_cents, holder_name,
       holder_email, waiver_url IS NOT NULL AS has_waiver
     FROM order_items JOIN ticket_types ON ticket_types.id = ticket_type_id
     WHERE order_id = $1
     ORDER BY position`,
    [orderId],
  );
}

/** Marks the order paid and issues `tickets[i]` for its i-th item. */
export async function issueTickets(
  transaction: Transaction,
  orderId: string,
  tickets: {id: string; qrToken: string}[],
  checkedInBy: string | null,
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH paid_order AS (
       UPDATE orders SET status = 'paid', paid_at = now(), expires_at = NULL
       WHERE id = $1
       RETURNING event_id
     )
     INSERT INTO tickets (
       id, qr_token, order_id, event_id, position, ticket_type_id, price_cents,
       allocated_total_cents, holder_name, holder_email, status, checked_in_at, checked_in_by
     )
     SELECT ticket.id, ticket.qr_token, order_id, event_id, position, ticket_type_id, price_cents,
       allocated_total_cents, holder_name, holder_email,
       CASE WHEN $4::text IS NULL THEN 'valid' ELSE 'checked_in' END,
       CASE WHEN $4::text IS NOT NULL THEN now() END,
       $4
     FROM paid_order, order_items
     JOIN unnest($2::uuid[], $3::text[]) WITH ORDINALITY AS ticket (id, qr_token, position)
       USING (position)
     WHERE order_id = $1`,
    [
      orderId,
      tickets.map(ticket => ticket.id),
      tickets.map(ticket => ticket.qrToken),
      checkedInBy,
    ],
  );
}

export async function markOrderFailed(
  transaction: Transaction,
  orderId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE orders SET status = 'failed', expires_at = NULL WHERE id = $1`,
    [orderId],
  );
}

/** Cancellation is an early expiry. An order that is not pending is left unchanged. */
export async function markOrderCancelled(
  transaction: Transaction,
  orderId: string,
  operatorEmail: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE orders SET expires_at = least(expires_at, now()), cancelled_by = $2
     WHERE id = $1 AND status = 'pending'`,
    [orderId, operatorEmail],
  );
}

/** Makes the order findable by the words of `text` as well. */
export async function addOrderSearchTerms(
  transaction: Transaction,
  orderId: string,
  text: string,
): Promise<void> {
  await executeStatement(
    transaction,
    'UPDATE orders SET search_vector = search_vector || build_search_vector($2) WHERE id = $1',
    [orderId, text],
  );
}
