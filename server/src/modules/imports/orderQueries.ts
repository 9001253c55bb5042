import {queryRow, type Transaction} from '../../db/query.ts';
import type {ImportState} from './queries.ts';

const BATCH_ROW_COUNT = 2000;

/**
 * Creates the next orders after `previousOrderNumber`, each with all of its
 * tickets, its payment and its audit entry. `lastOrderNumber` is null at the end.
 */
export function insertOrderBatch(
  transaction: Transaction,
  {id, eventId, orgId, fileName}: ImportState,
  operatorEmail: string,
  previousOrderNumber: string,
) {
  return queryRow<{lastOrderNumber: string | null; rowCount: number}>(
    transaction,
    `WITH bound AS (
       SELECT max(order_number) AS last_order_number
       FROM (
         SELECT order_number FROM import_rows
         WHERE import_id = $1 AND order_number > $2
         ORDER BY order_number LIMIT $3
       ) AS next_rows
     ),
     batch AS (
       SELECT *, rank() OVER (PARTITION BY order_number ORDER BY row_number) AS position
       FROM import_rows
       WHERE import_id = $1 AND order_number > $2
         AND order_number <= (SELECT last_order_number FROM bound)
     ),
     grouped AS MATERIALIZED (
       SELECT gen_random_uuid() AS id, order_number, sum(price_cents) AS total_cents,
         count(*) AS ticket_count,
         (array_agg(email ORDER BY row_number) FILTER (WHERE email IS NOT NULL))[1] AS email,
         string_agg(concat_ws(' ', holder_name, email), ' ') AS search_text
       FROM batch
       WHERE NOT is_already_imported
       GROUP BY order_number
     ),
     new_orders AS (
       INSERT INTO orders (
         id, number, event_id, customer_email, subtotal_cents, total_cents, status, channel,
         created_by, paid_at, search_vector
       )
       SELECT id, order_number, $4, email, total_cents, total_cents, 'paid', 'online', $6, now(),
         build_search_vector(order_number COLLATE "default" || ' ' || search_text)
       FROM grouped
     ),
     new_tickets AS (
       INSERT INTO tickets (
         order_id, event_id, position, ticket_type_id, price_cents, allocated_total_cents,
         holder_name, holder_email, qr_token
       )
       SELECT grouped.id, $4, position, ticket_type_id, price_cents, price_cents, holder_name,
         batch.email, barcode
       FROM batch JOIN grouped USING (order_number)
     ),
     new_payments AS (
       INSERT INTO payments (order_id, method, amount_cents, status, created_by, completed_at)
       SELECT id, 'external', total_cents, 'succeeded', $6, now() FROM grouped WHERE total_cents > 0
     ),
     new_audit_entries AS (
       INSERT INTO audit_entries (org_id, action, operator_email, order_id, payload)
       SELECT $5, 'import', $6, id, jsonb_build_object(
         'importId', $1::uuid, 'fileName', $7::text,
         'amountCents', total_cents, 'ticketCount', ticket_count
       )
       FROM grouped
     )
     SELECT last_order_number, (SELECT count(*) FROM batch) AS row_count FROM bound`,
    [
      id,
      previousOrderNumber,
      BATCH_ROW_COUNT,
      eventId,
      orgId,
      operatorEmail,
      fileName,
    ],
  );
}
