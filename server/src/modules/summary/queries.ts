import {queryRowsUnprepared, type Database} from '../../db/query.ts';
import type {HourlySales, TicketTypeSales} from './schemas.ts';

// These queries are planned per call: one day can be all of an event's rows or very few.

const TOP_TICKET_TYPE_COUNT = 5;

export interface Period {
  eventId: string;
  start: Date;
  /** Exclusive. */
  end: Date;
}

export interface MovementTotal {
  kind: 'sale' | 'exchange_collection' | 'refund' | 'exchange_credit';
  /** Negative for refunds and exchange credits. */
  amountCents: number;
  movementCount: number;
  refundCount: number;
}

export function listMovementTotals(
  db: Database,
  {eventId, start, end}: Period,
) {
  return queryRowsUnprepared<MovementTotal>(
    db,
    `SELECT kind, sum(amount_cents) AS amount_cents, count(*) AS movement_count,
       count(DISTINCT refund_id) AS refund_count
     FROM money_movements
     WHERE event_id = $1 AND occurred_at >= $2 AND occurred_at < $3
     GROUP BY kind`,
    [eventId, start, end],
  );
}

/** Hours are elapsed time from `start`, so a day on which the clocks change has 23 or 25. */
export function listHourlySales(
  db: Database,
  {eventId, start, end}: Period,
  now: Date,
) {
  return queryRowsUnprepared<HourlySales>(
    db,
    `WITH hours AS (
       SELECT date_bin('1 hour', occurred_at, $2) AS starts_at, sum(amount_cents) AS sales_cents
       FROM money_movements
       WHERE event_id = $1 AND occurred_at >= $2 AND occurred_at < $3 AND kind = 'sale'
       GROUP BY 1
     )
     SELECT starts_at, coalesce(sales_cents, 0) AS sales_cents
     FROM generate_series((SELECT min(starts_at) FROM hours), $4, '1 hour') AS starts_at
     LEFT JOIN hours USING (starts_at)
     ORDER BY starts_at`,
    [eventId, start, end, now],
  );
}

/**
 * Every row also has the period's count over all ticket types. unnest(ARRAY(...))
 * looks up each sale's items by index, where a join could scan all order_items.
 */
export function listTopTicketTypes(
  db: Database,
  {eventId, start, end}: Period,
) {
  return queryRowsUnprepared<TicketTypeSales & {totalTicketCount: number}>(
    db,
    `WITH sold AS (
       SELECT unnest(ARRAY(
         SELECT ticket_type_id FROM order_items WHERE order_id = money_movements.order_id
       )) AS ticket_type_id
       FROM money_movements
       WHERE event_id = $1 AND occurred_at >= $2 AND occurred_at < $3 AND kind = 'sale'
     )
     SELECT id AS ticket_type_id, name, count(*) AS ticket_count,
       sum(count(*)) OVER ()::int AS total_ticket_count
     FROM sold JOIN ticket_types ON id = ticket_type_id
     GROUP BY id
     ORDER BY ticket_count DESC, name
     LIMIT $4`,
    [eventId, start, end, TOP_TICKET_TYPE_COUNT],
  );
}
