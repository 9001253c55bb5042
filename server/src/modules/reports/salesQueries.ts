import {queryRowsUnprepared, type Transaction} from '../../db/query.ts';
import {buildPeriodCondition} from './period.ts';
import type {
  HourTotals,
  MethodTotals,
  MovementTotals,
  SalesBreakdown,
  TicketTypeTotals,
} from './schemas.ts';

// In these queries, `values` is the event's id followed by `listPeriodValues`.
// They are planned per call, since a period is one day or the whole event.

const MOVEMENTS = `SELECT * FROM money_movements
  WHERE event_id = $1 AND ${buildPeriodCondition('occurred_at')}`;

const PAID_ORDERS = `SELECT * FROM orders
  WHERE event_id = $1 AND ${buildPeriodCondition('paid_at')}`;

/** One row per day, one per operator, and one with neither for the whole period. */
export function sumMovements(transaction: Transaction, values: unknown[]) {
  return queryRowsUnprepared<
    MovementTotals & {date: string | null; email: string | null}
  >(
    transaction,
    `WITH sums AS (
       SELECT (occurred_at AT TIME ZONE $2)::date AS day, operator_email, kind,
         count(*) AS movement_count, sum(amount_cents) AS cents
       FROM (${MOVEMENTS}) AS movements
       GROUP BY 1, 2, 3
     )
     SELECT to_char(day, 'YYYY-MM-DD') AS date, operator_email AS email,
       coalesce(sum(movement_count) FILTER (WHERE kind = 'sale'), 0)::bigint AS transaction_count,
       coalesce(sum(cents) FILTER (WHERE kind = 'sale'), 0)::bigint AS sales_cents,
       coalesce(sum(cents) FILTER (WHERE kind = 'exchange_collection'), 0)::bigint
         AS exchange_collections_cents,
       coalesce(-sum(cents) FILTER (WHERE kind = 'refund'), 0)::bigint AS refunds_cents,
       coalesce(-sum(cents) FILTER (WHERE kind = 'exchange_credit'), 0)::bigint
         AS exchange_credits_cents,
       coalesce(sum(cents), 0)::bigint AS net_cents
     FROM sums
     GROUP BY GROUPING SETS ((), day, operator_email)
     ORDER BY day, net_cents DESC, operator_email`,
    values,
  );
}

export function sumByHour(transaction: Transaction, values: unknown[]) {
  return queryRowsUnprepared<HourTotals>(
    transaction,
    `SELECT date_part('hour', occurred_at AT TIME ZONE $2)::int AS hour, sum(amount_cents) AS net_cents
     FROM (${MOVEMENTS}) AS movements
     GROUP BY 1
     ORDER BY 1`,
    values,
  );
}

/** Returns one row. */
export function sumBreakdown(transaction: Transaction, values: unknown[]) {
  return queryRowsUnprepared<SalesBreakdown>(
    transaction,
    `SELECT * FROM (
       SELECT coalesce(sum(subtotal_cents), 0) AS subtotal_cents,
         coalesce(sum(discount_cents), 0) AS discount_cents,
         coalesce(sum(service_fee_cents), 0) AS service_fee_cents,
         coalesce(sum(processing_fee_cents), 0) AS processing_fee_cents,
         coalesce(sum(tax_cents) FILTER (WHERE pricing_policy->>'taxMode' = 'additive'), 0)
           AS added_tax_cents,
         coalesce(sum(tax_cents) FILTER (WHERE pricing_policy->>'taxMode' = 'inclusive'), 0)
           AS included_tax_cents
       FROM (${PAID_ORDERS}) AS orders
       WHERE channel = 'box_office'
     ) AS sales, (
       SELECT coalesce(sum(fees_cents), 0) AS exchange_fees_cents,
         coalesce(sum(tax_cents), 0) AS exchange_tax_cents
       FROM exchanges
       WHERE event_id = $1 AND ${buildPeriodCondition('completed_at')}
     ) AS exchanges`,
    values,
  );
}

/** A sale counts under each method that paid it; a refund, under the one that received it. */
export function sumByMethod(transaction: Transaction, values: unknown[]) {
  return queryRowsUnprepared<MethodTotals>(
    transaction,
    `SELECT method,
       coalesce(sum(cents) FILTER (WHERE cents > 0), 0) AS collected_cents,
       coalesce(-sum(cents) FILTER (WHERE cents < 0), 0) AS returned_cents,
       sum(cents) AS net_cents
     FROM (
       SELECT method, payments.amount_cents AS cents
       FROM (${MOVEMENTS}) AS movements
       JOIN payments ON payments.order_id = movements.order_id
         AND payments.exchange_id IS NOT DISTINCT FROM movements.exchange_id
       WHERE kind IN ('sale', 'exchange_collection') AND payments.status = 'succeeded'
       UNION ALL
       SELECT coalesce((SELECT method FROM payments WHERE id = refunded_payment_id), 'voucher'),
         amount_cents
       FROM (${MOVEMENTS}) AS movements
       WHERE kind IN ('refund', 'exchange_credit')
     ) AS amounts
     GROUP BY method
     ORDER BY collected_cents DESC, method`,
    values,
  );
}

export function sumByTicketType(transaction: Transaction, values: unknown[]) {
  return queryRowsUnprepared<TicketTypeTotals>(
    transaction,
    `SELECT totals.*, name
     FROM (
       SELECT ticket_type_id,
         count(*) FILTER (WHERE channel = 'box_office') AS ticket_count,
         coalesce(sum(allocated_total_cents) FILTER (WHERE channel = 'box_office'), 0) AS sales_cents,
         count(*) FILTER (WHERE channel = 'online') AS imported_ticket_count,
         coalesce(sum(allocated_total_cents) FILTER (WHERE channel = 'online'), 0) AS imported_cents
       FROM (${PAID_ORDERS}) AS orders JOIN tickets ON order_id = orders.id
       WHERE NOT EXISTS (SELECT FROM exchanges WHERE event_id = $1 AND new_ticket_id = tickets.id)
       GROUP BY ticket_type_id
     ) AS totals
     JOIN ticket_types ON ticket_types.id = ticket_type_id
     ORDER BY sales_cents DESC, imported_cents DESC, name`,
    values,
  );
}
