import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../db/query.ts';
import type {Role} from '../modules/auth/permissions.ts';
import {buildAdjustmentsQuery} from '../modules/refunds/orderAdjustments.ts';

export interface ReceiptHeaderRow {
  number: string;
  paidAt: Date;
  eventName: string;
  timezone: string;
  organizationName: string;
  currency: string;
}

export function getReceiptHeader(db: Database, orderId: string) {
  return queryRow<ReceiptHeaderRow>(
    db,
    `SELECT number, paid_at, events.name AS event_name, timezone,
       organizations.name AS organization_name, currency
     FROM orders
     JOIN events ON events.id = event_id
     JOIN organizations ON organizations.id = org_id
     WHERE orders.id = $1`,
    [orderId],
  );
}

export interface ReceiptLineRow {
  ticketTypeName: string;
  quantity: number;
  amountCents: number;
}

/** What was bought, at the prices of the sale: tickets from exchanges are left out. */
export function listReceiptLines(db: Database, orderId: string) {
  return queryRows<ReceiptLineRow>(
    db,
    `SELECT name AS ticket_type_name, count(*) AS quantity,
       sum(tickets.price_cents) AS amount_cents
     FROM tickets JOIN ticket_types ON ticket_types.id = ticket_type_id
     WHERE order_id = $1
       AND NOT EXISTS (SELECT FROM exchanges WHERE order_id = $1 AND new_ticket_id = tickets.id)
     GROUP BY ticket_types.id
     ORDER BY min(position)`,
    [orderId],
  );
}

export interface AdjustmentRow {
  kind: 'exchange_collection' | 'exchange_credit' | 'refund';
  /** Negative for money that went back to the customer. */
  amountCents: number;
  isToCard: boolean;
}

export function listAdjustments(db: Database, orderId: string) {
  return queryRows<AdjustmentRow>(
    db,
    `SELECT kind, amount_cents, refunded_payment_id IS NOT NULL AS is_to_card
     FROM (${buildAdjustmentsQuery('$1')}) AS movements
     ORDER BY occurred_at`,
    [orderId],
  );
}

export interface WaiverRow {
  waiverUrl: string;
  ticketTypeName: string;
  holderName: string | null;
  orderNumber: string;
  eventName: string;
  organizationName: string;
}

/** Undefined when the ticket is no longer live, or its type no longer has a waiver. */
export function findWaiver(db: Database, ticketId: string) {
  return queryOptionalRow<WaiverRow>(
    db,
    `SELECT waiver_url, ticket_types.name AS ticket_type_name, holder_name,
       number AS order_number, events.name AS event_name, organizations.name AS organization_name
     FROM tickets
     JOIN ticket_types ON ticket_types.id = ticket_type_id
     JOIN orders ON orders.id = order_id
     JOIN events ON events.id = orders.event_id
     JOIN organizations ON organizations.id = org_id
     WHERE tickets.id = $1 AND tickets.status IN ('valid', 'checked_in')
       AND waiver_url IS NOT NULL`,
    [ticketId],
  );
}

export interface VoucherMailRow {
  code: string;
  balanceCents: number;
  currency: string;
  organizationName: string;
  /** The order whose refund or exchange issued the voucher. */
  orderNumber: string | null;
}

export function findUnvoidedVoucher(db: Database, voucherId: string) {
  return queryOptionalRow<VoucherMailRow>(
    db,
    `SELECT code, balance_cents, currency, name AS organization_name,
       (
         SELECT min(number) FROM voucher_entries JOIN orders ON orders.id = order_id
         WHERE voucher_id = $1 AND kind = 'issue'
       ) AS order_number
     FROM vouchers JOIN organizations ON organizations.id = org_id
     WHERE vouchers.id = $1 AND vouchers.status <> 'void'`,
    [voucherId],
  );
}

export interface InvitationRow {
  organizationName: string;
  role: Role;
}

/** Undefined when the membership has been removed. */
export function findInvitation(db: Database, orgId: string, email: string) {
  return queryOptionalRow<InvitationRow>(
    db,
    `SELECT name AS organization_name, role
     FROM memberships
     JOIN users ON users.id = user_id
     JOIN organizations ON organizations.id = org_id
     WHERE org_id = $1 AND email = $2`,
    [orgId, email],
  );
}
