import type pg from 'pg';
import {queryRowsUnprepared, runTransaction} from '../../db/query.ts';
import {buildAdjustmentsQuery} from '../refunds/orderAdjustments.ts';
import {buildPeriodCondition, listPeriodValues} from '../reports/period.ts';
import type {ExportLink} from './linkQueries.ts';
import type {ExportRequest} from './schemas.ts';

/** pg parses a batch in one turn of the event loop, so a larger one delays check-ins. */
export const BATCH_ROW_COUNT = 100;

/** A row's sort key: its order's sequence number, then its number within that order. */
export type ExportCursor = [number, number];

export interface ExportRow {
  cursorMajor: number;
  cursorMinor: number;
  [column: string]: unknown;
}

interface Dataset {
  /** Headers by row property. A property that ends in Cents is written as an amount. */
  columns: Record<string, string>;
  /** $1 is the event (for audit entries, the organization), $2 to $4 the period, $5 and $6 the cursor. */
  query: string;
}

/** Spreadsheets read this as a date and time. */
function formatTime(column: string): string {
  return `to_char(${column} AT TIME ZONE $2, 'YYYY-MM-DD HH24:MI:SS')`;
}

/**
 * Pages through the event's orders. `rowQuery` gives each order's rows, numbered by
 * cursor_minor. OFFSET 0 keeps it a lookup per order, so that a batch stops at its LIMIT.
 */
function buildOrderQuery(rowQuery: string): string {
  return `SELECT orders.sequence_number AS cursor_major, orders.number AS order_number,
      orders.channel, order_rows.*,
      (SELECT currency FROM organizations JOIN events ON org_id = organizations.id WHERE events.id = $1)
    FROM orders, LATERAL (${rowQuery} OFFSET 0) AS order_rows
    WHERE orders.event_id = $1 AND orders.sequence_number >= $5
      AND (orders.sequence_number > $5 OR cursor_minor > $6)
    ORDER BY cursor_major, cursor_minor`;
}

/** Null without a card. The prefix keeps a spreadsheet from dropping leading zeros. */
const CARD = `coalesce(card_brand, 'Card') || ' •••• ' || card_last4`;

const ORDERS: Dataset = {
  columns: {
    orderNumber: 'Order number',
    channel: 'Channel',
    status: 'Status',
    paidAt: 'Paid at',
    operator: 'Operator',
    customerEmail: 'Customer e-mail',
    ticketCount: 'Tickets',
    promoCode: 'Promo code',
    currency: 'Currency',
    subtotalCents: 'Subtotal',
    discountCents: 'Discount',
    serviceFeeCents: 'Service fee',
    processingFeeCents: 'Processing fee',
    taxMode: 'Tax mode',
    taxCents: 'Tax',
    totalCents: 'Total',
    exchangeCollectionsCents: 'Exchange collections',
    refundsCents: 'Refunds',
    exchangeCreditsCents: 'Exchange credits',
    netCents: 'Net',
  },
  query: buildOrderQuery(
    `SELECT 0 AS cursor_minor, status, ${formatTime('paid_at')} AS paid_at, created_by AS operator,
       customer_email, subtotal_cents, discount_cents, service_fee_cents, processing_fee_cents,
       coalesce(pricing_policy->>'taxMode', 'none') AS tax_mode, tax_cents, total_cents, adjustments.*,
       total_cents + exchange_collections_cents - refunds_cents - exchange_credits_cents AS net_cents,
       (SELECT code FROM promo_codes WHERE id = promo_code_id) AS promo_code,
       (SELECT count(*) FROM tickets WHERE order_id = orders.id AND status <> 'exchanged')
         AS ticket_count
     FROM (
       SELECT coalesce(sum(amount_cents) FILTER (WHERE kind = 'exchange_collection'), 0)
           AS exchange_collections_cents,
         coalesce(-sum(amount_cents) FILTER (WHERE kind = 'refund'), 0) AS refunds_cents,
         coalesce(-sum(amount_cents) FILTER (WHERE kind = 'exchange_credit'), 0)
           AS exchange_credits_cents
       FROM (${buildAdjustmentsQuery('orders.id')}) AS movements
     ) AS adjustments
     WHERE ${buildPeriodCondition('paid_at')}`,
  ),
};

// A QR token admits its bearer and a voucher code can be spent, so no dataset has either.

const TICKETS: Dataset = {
  columns: {
    id: 'Ticket ID',
    orderNumber: 'Order number',
    channel: 'Channel',
    paidAt: 'Paid at',
    ticketType: 'Ticket type',
    status: 'Status',
    origin: 'Issued by',
    holderName: 'Holder',
    holderEmail: 'Holder e-mail',
    currency: 'Currency',
    priceCents: 'Price',
    allocatedTotalCents: 'Share of total',
    checkedInAt: 'Checked in at',
    checkedInBy: 'Checked in by',
  },
  query: buildOrderQuery(
    `SELECT position AS cursor_minor, id, ${formatTime('paid_at')} AS paid_at, status, holder_name,
       holder_email, price_cents, allocated_total_cents, checked_in_by,
       ${formatTime('checked_in_at')} AS checked_in_at,
       (SELECT name FROM ticket_types WHERE id = ticket_type_id) AS ticket_type,
       coalesce(
         (SELECT 'exchange' FROM exchanges WHERE order_id = orders.id AND new_ticket_id = tickets.id),
         'sale'
       ) AS origin
     FROM tickets
     WHERE order_id = orders.id AND ${buildPeriodCondition('paid_at')}`,
  ),
};

const PAYMENTS: Dataset = {
  columns: {
    id: 'Payment ID',
    orderNumber: 'Order number',
    channel: 'Channel',
    occurredAt: 'Time',
    purpose: 'For',
    method: 'Method',
    status: 'Status',
    currency: 'Currency',
    amountCents: 'Amount',
    collectedCents: 'Collected',
    card: 'Card',
    voucherId: 'Voucher ID',
    psp: 'Processor',
    pspRef: 'Processor reference',
    failureCode: 'Failure',
    operator: 'Operator',
  },
  // A payment is collected once its sale or exchange completes, and is dated then, as in the report.
  query: buildOrderQuery(
    `SELECT cursor_minor, id, ${formatTime('occurred_at')} AS occurred_at, method, amount_cents,
       CASE WHEN exchange_id IS NULL THEN 'sale' ELSE 'exchange' END AS purpose,
       CASE WHEN late_charge_at IS NULL THEN status ELSE 'late_charge' END AS status,
       CASE WHEN collected_at IS NULL THEN 0 ELSE amount_cents END AS collected_cents,
       ${CARD} AS card, voucher_id, psp, psp_ref, failure_code, created_by AS operator
     FROM (
       SELECT *, row_number() OVER (ORDER BY created_at, id) AS cursor_minor,
         CASE
           WHEN status <> 'succeeded' THEN NULL
           WHEN exchange_id IS NULL THEN paid_at
           ELSE (SELECT completed_at FROM exchanges WHERE id = exchange_id)
         END AS collected_at
       FROM payments WHERE order_id = orders.id
     ) AS payments, coalesce(collected_at, payments.created_at) AS occurred_at
     WHERE ${buildPeriodCondition('occurred_at')}`,
  ),
};

const REFUNDS: Dataset = {
  columns: {
    id: 'Refund ID',
    orderNumber: 'Order number',
    channel: 'Channel',
    occurredAt: 'Time',
    kind: 'Kind',
    destination: 'Destination',
    status: 'Status',
    currency: 'Currency',
    amountCents: 'Amount',
    returnedCents: 'Returned',
    card: 'Card',
    voucherId: 'Voucher ID',
    pspRef: 'Processor reference',
    reason: 'Reason',
    requestedBy: 'Requested by',
    approvedBy: 'Approved by',
    deniedBy: 'Denied by',
  },
  // One row per card or voucher that a refund goes to.
  query: buildOrderQuery(
    `SELECT * FROM (
       SELECT row_number() OVER (ORDER BY refunds.sequence_number, parts.id) AS cursor_minor,
         refunds.id, kind, reason, requested_by, approved_by, denied_by, parts.psp_ref,
         coalesce(succeeded_at, refunds.created_at) AS dated_at,
         ${formatTime('coalesce(succeeded_at, refunds.created_at)')} AS occurred_at,
         CASE WHEN payment_id IS NULL THEN 'voucher' ELSE 'card' END AS destination,
         CASE
           WHEN parts.id IS NULL OR refunds.status IN ('requested', 'denied') THEN refunds.status
           WHEN parts.status = 'succeeded' THEN 'processed'
           ELSE parts.status
         END AS status,
         coalesce(parts.amount_cents, 0) AS amount_cents,
         CASE WHEN parts.status = 'succeeded' THEN parts.amount_cents ELSE 0 END AS returned_cents,
         (SELECT ${CARD} FROM payments WHERE id = payment_id) AS card,
         CASE WHEN payment_id IS NULL THEN voucher_id END AS voucher_id
       FROM refunds LEFT JOIN refund_parts AS parts ON refund_id = refunds.id
       WHERE order_id = orders.id
     ) AS parts
     WHERE ${buildPeriodCondition('dated_at')}`,
  ),
};

const AUDIT_ENTRIES: Dataset = {
  columns: {
    cursorMajor: 'Entry ID',
    occurredAt: 'Time',
    action: 'Action',
    operatorEmail: 'Operator',
    eventName: 'Event',
    orderNumber: 'Order number',
    payload: 'Details',
  },
  // The log belongs to the organization. The cursor is an entry's id and, unused, zero.
  query: `SELECT id AS cursor_major, $6::int AS cursor_minor, action, operator_email, payload::text,
      ${formatTime('created_at')} AS occurred_at, event_name, order_number
    FROM audit_entries
    LEFT JOIN LATERAL (
      SELECT number AS order_number, (SELECT name FROM events WHERE id = event_id) AS event_name
      FROM orders WHERE id = order_id OFFSET 0
    ) AS orders ON true
    WHERE org_id = $1 AND created_at < ($4::date + 1)::timestamp AT TIME ZONE $2
      AND (created_at, id) > (
        coalesce((SELECT created_at FROM audit_entries WHERE id = $5), $3::date::timestamp AT TIME ZONE $2),
        $5
      )
    ORDER BY created_at, id`,
};

export const DATASETS: Record<ExportRequest['dataset'], Dataset> = {
  orders: ORDERS,
  tickets: TICKETS,
  payments: PAYMENTS,
  refunds: REFUNDS,
  audit_entries: AUDIT_ENTRIES,
};

/** Returns up to BATCH_ROW_COUNT rows after `cursor`. */
export function listExportRows(
  pool: pg.Pool,
  {request, eventId, orgId, timezone}: ExportLink,
  cursor: ExportCursor,
) {
  return runTransaction(pool, async transaction => {
    // Compiling a batch's query would take ten times as long as running it.
    await transaction.query('SET LOCAL jit = off');
    return queryRowsUnprepared<ExportRow>(
      transaction,
      `${DATASETS[request.dataset].query} LIMIT ${BATCH_ROW_COUNT}`,
      [
        request.dataset === 'audit_entries' ? orgId : eventId,
        ...listPeriodValues(request, timezone),
        ...cursor,
      ],
    );
  });
}
