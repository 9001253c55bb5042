import {queryRowsUnprepared, type Database} from '../../db/query.ts';
import {createPage, PAGE_SIZE} from '../../http/pagination.ts';
import type {OrderListItem, OrderSearch, TicketListItem} from './schemas.ts';

// Both sources give the orders of event $1 that match $2, newest first, up to the
// sequence number $3 if it is not null. The queries that read them keep that order
// through LATERAL joins and have no ORDER BY, which would read every match before LIMIT.

/** For an empty $2. PostgreSQL refuses a parameter that the statement does not mention. */
const NEWEST_ORDERS = `
  SELECT * FROM orders
  WHERE event_id = $1 AND $2 = '' AND ($3::bigint IS NULL OR sequence_number <= $3)
  ORDER BY sequence_number DESC`;

/**
 * Searches one block of sequence numbers at a time, newest block first; see
 * migrations/0006_search.sql. OFFSET 0 keeps the outer conditions out of the
 * subquery, so that only the search index applies there.
 */
const MATCHING_ORDERS = `
  SELECT matches.*
  FROM generate_series(
    (SELECT get_search_block(least(max(sequence_number), $3)) FROM orders WHERE event_id = $1),
    (SELECT get_search_block(min(sequence_number)) FROM orders WHERE event_id = $1),
    -1
  ) AS block,
  LATERAL (
    SELECT * FROM orders
    WHERE build_scoped_vector(event_id, sequence_number, search_vector)
      @@ build_search_query($2, build_search_scope($1, block))
    ORDER BY sequence_number DESC
    OFFSET 0
  ) AS matches
  WHERE event_id = $1 AND ($3::bigint IS NULL OR sequence_number <= $3)`;

/**
 * Newest first. An empty `query` matches every order. An unpaid order has only
 * order_items and an imported one only tickets, so ticket_count is the greater count.
 */
export async function searchOrders(
  db: Database,
  eventId: string,
  {query = '', status, channel, cursor}: OrderSearch,
) {
  const maxSequenceNumber = cursor && Number(cursor) - 1;
  const rows = await queryRowsUnprepared<
    OrderListItem & {sequenceNumber: number}
  >(
    db,
    `SELECT id, sequence_number, number, status, channel, customer_email, total_cents, created_at,
       greatest(
         (SELECT count(*) FROM order_items WHERE order_id = orders.id),
         (SELECT count(*) FROM tickets WHERE order_id = orders.id AND status <> 'exchanged')
       ) AS ticket_count,
       (
         SELECT holder_name FROM tickets
         WHERE order_id = orders.id AND holder_name IS NOT NULL
         ORDER BY position LIMIT 1
       ) AS first_holder_name
     FROM (${query ? MATCHING_ORDERS : NEWEST_ORDERS}) AS orders
     WHERE ($4::text IS NULL OR status = $4) AND ($5::text IS NULL OR channel = $5)
     LIMIT $6`,
    [eventId, query, maxSequenceNumber, status, channel, PAGE_SIZE + 1],
  );
  return createPage(rows, row => row.sequenceNumber);
}

const HOLDER_TEXT = `concat_ws(' ', holder_name, holder_email)`;

/**
 * The order's search terms without those of its holders. The number and the
 * customer's e-mail are added back, since a holder can share their words.
 */
const ORDER_ONLY_SEARCH_VECTOR = `
  SELECT ts_delete(search_vector, tsvector_to_array(build_search_vector(string_agg(${HOLDER_TEXT}, ' '))))
    || build_search_vector(concat_ws(' ', number, customer_email))
  FROM tickets WHERE order_id = orders.id`;

const TICKET_SEARCH_VECTOR = `(${ORDER_ONLY_SEARCH_VECTOR}) || build_search_vector(${HOLDER_TEXT})`;

/**
 * A ticket matches by its order's search terms and its own holder's. `cursor` is the
 * previous page's last ticket: its order's sequence number and its position.
 */
export async function searchTickets(
  db: Database,
  eventId: string,
  {query, cursor}: {query: string; cursor?: string},
) {
  const [sequenceNumber, position] = cursor?.split('-') ?? [];
  const rows = await queryRowsUnprepared<
    TicketListItem & {sequenceNumber: number; position: number}
  >(
    db,
    `SELECT tickets.id, order_id, number AS order_number, customer_email, holder_name,
       tickets.status, checked_in_at, sequence_number, position,
       (SELECT name FROM ticket_types WHERE id = ticket_type_id) AS ticket_type_name
     FROM (${MATCHING_ORDERS}) AS orders,
     LATERAL (
       SELECT * FROM tickets
       WHERE order_id = orders.id
         AND ($3::bigint IS NULL OR sequence_number < $3 OR position > $4)
         AND (${TICKET_SEARCH_VECTOR}) @@ (SELECT build_search_query($2))
       ORDER BY position
     ) AS tickets
     LIMIT $5`,
    [eventId, query, sequenceNumber, position, PAGE_SIZE + 1],
  );
  return createPage(rows, row => `${row.sequenceNumber}-${row.position}`);
}
