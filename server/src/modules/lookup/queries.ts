import {queryRowsUnprepared, type Database} from '../../db/query.ts';
import {createPage, PAGE_SIZE} from '../../http/pagination.ts';
import type {OrderListItem, OrderSearch, TicketListItem} from './schemas.ts';

// These queries are planned per call: a rare word is best found through the
// search index, and a common one by reading the newest orders.

/** Newest first. An empty `query` matches every order. */
export async function searchOrders(
  db: Database,
  eventId: string,
  {query = '', status, channel, cursor}: OrderSearch,
) {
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
     FROM orders
     WHERE event_id = $1
       AND ($2 = '' OR search_vector @@ build_search_query($2))
       AND ($3::bigint IS NULL OR sequence_number < $3)
       AND ($5::text IS NULL OR status = $5)
       AND ($6::text IS NULL OR channel = $6)
     ORDER BY sequence_number DESC
     LIMIT $4`,
    [eventId, query, cursor, PAGE_SIZE + 1, status, channel],
  );
  return createPage(rows, row => row.sequenceNumber);
}

/** A ticket matches by its order's search terms, except those of the other tickets' holders. */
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
     FROM orders
     CROSS JOIN LATERAL (
       SELECT tsvector_to_array(build_search_vector(
         string_agg(concat_ws(' ', holder_name, holder_email), ' ')
       )) AS terms
       FROM tickets WHERE order_id = orders.id
     ) AS holders
     JOIN tickets ON order_id = orders.id
     WHERE orders.event_id = $1
       AND search_vector @@ build_search_query($2)
       AND ($3::bigint IS NULL OR (sequence_number <= $3 AND (sequence_number < $3 OR position > $4)))
       AND (
         ts_delete(search_vector, holders.terms)
         || build_search_vector(concat_ws(' ', number, customer_email, holder_name, holder_email))
       ) @@ build_search_query($2)
     ORDER BY sequence_number DESC, position
     LIMIT $5`,
    [eventId, query, sequenceNumber, position, PAGE_SIZE + 1],
  );
  return createPage(rows, row => `${row.sequenceNumber}-${row.position}`);
}
