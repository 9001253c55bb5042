import {
  executeStatement,
  queryRow,
  queryRowsUnprepared,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import {createPage, PAGE_SIZE} from '../../http/pagination.ts';
import {MAX_AMOUNT_CENTS} from '../../http/schemaTypes.ts';
import {MAX_LINE_COUNT, MAX_LINE_QUANTITY} from '../pricing/schemas.ts';
import {
  MAX_UNMATCHED_NAME_COUNT,
  type ImportRow,
  type ImportSummary,
} from './schemas.ts';

/** The same as the largest box-office order. */
const MAX_ORDER_TICKET_COUNT = MAX_LINE_COUNT * MAX_LINE_QUANTITY;

export interface StagedRow extends Omit<ImportRow, 'isAlreadyImported'> {
  ticketTypeId: string | null;
}

export async function deleteRows(transaction: Transaction, importId: string) {
  await executeStatement(
    transaction,
    'DELETE FROM import_rows WHERE import_id = $1',
    [importId],
  );
}

export async function insertRows(
  transaction: Transaction,
  importId: string,
  rows: StagedRow[],
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO import_rows (
       import_id, row_number, order_number, ticket_type_name, ticket_type_id, holder_name, email,
       price_cents, barcode, error
     )
     SELECT $1, * FROM unnest(
       $2::int[], $3::text[], $4::text[], $5::uuid[], $6::text[], $7::text[], $8::int[],
       $9::text[], $10::text[]
     )`,
    [
      importId,
      rows.map(row => row.rowNumber),
      rows.map(row => row.orderNumber),
      rows.map(row => row.ticketTypeName),
      rows.map(row => row.ticketTypeId),
      rows.map(row => row.holderName),
      rows.map(row => row.email),
      rows.map(row => row.priceCents),
      rows.map(row => row.barcode),
      rows.map(row => row.error),
    ],
  );
}

/**
 * Marks problems that involve several rows of the file. A spreadsheet keeps 15
 * digits of a number and writes zeros after them, which a single barcode can
 * resemble by chance but five or more cannot.
 */
export async function markFileConflicts(
  transaction: Transaction,
  importId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH long_numbers AS (
       SELECT count(*) >= 5 AND bool_and(substr(barcode, 16) ~ '^0+$') AS are_rounded
       FROM import_rows
       WHERE import_id = $1 AND length(barcode) > 15 AND barcode ~ '^[0-9]+$'
     ),
     checked AS MATERIALIZED (
       SELECT row_number, CASE
         WHEN (SELECT are_rounded FROM long_numbers) AND barcode ~ '^[0-9]{16,}$' THEN
           'Every long barcode ends in zeros after its 15th digit, so a spreadsheet has rounded them. Use the shop’s original file.'
         WHEN row_number > min(row_number) OVER by_barcode THEN
           format('The barcode is also in row %s.', min(row_number) OVER by_barcode)
         WHEN count(*) OVER by_order > $2 THEN
           format('The order has more than %s tickets. Check the order number column.', $2)
         WHEN sum(price_cents) OVER by_order > $3 THEN 'The order’s total is too large.'
       END AS error
       FROM import_rows
       WHERE import_id = $1
       WINDOW by_barcode AS (PARTITION BY barcode COLLATE "C"), by_order AS (PARTITION BY order_number)
     )
     UPDATE import_rows SET error = checked.error
     FROM checked
     WHERE import_id = $1 AND import_rows.row_number = checked.row_number
       AND checked.error IS NOT NULL AND import_rows.error IS NULL`,
    [importId, MAX_ORDER_TICKET_COUNT, MAX_AMOUNT_CENTS],
  );
}

/** Marks the rows that the event already has, and those that collide with its orders. */
export async function markEventConflicts(
  transaction: Transaction,
  importId: string,
  eventId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH compared AS MATERIALIZED (
       SELECT row_number, ticket_type_id,
         (SELECT channel FROM orders WHERE event_id = $2 AND number = order_number COLLATE "default")
           AS order_channel,
         (
           SELECT (SELECT number FROM orders WHERE id = order_id) FROM tickets
           WHERE qr_token = barcode AND event_id = $2
         ) AS barcode_order_number,
         EXISTS (SELECT FROM ticket_types WHERE id = ticket_type_id) AS has_ticket_type
       FROM import_rows
       WHERE import_id = $1 AND error IS NULL AND NOT is_already_imported
     )
     UPDATE import_rows SET
       is_already_imported = coalesce(order_channel = 'online' AND barcode_order_number = order_number, false),
       error = CASE
         WHEN order_channel = 'box_office' THEN 'A box-office order already has this order number.'
         WHEN barcode_order_number = order_number THEN NULL
         WHEN barcode_order_number IS NOT NULL THEN
           format('The barcode already belongs to order %s.', barcode_order_number)
         WHEN order_channel = 'online' THEN
           'This order was already imported without this barcode. Give an added ticket its own order number.'
         ELSE 'The ticket type was deleted after the preview.'
       END
     FROM compared
     WHERE import_id = $1 AND import_rows.row_number = compared.row_number
       AND (order_channel IS NOT NULL OR barcode_order_number IS NOT NULL OR NOT has_ticket_type)`,
    [importId, eventId],
  );
}

export function summarizeRows(transaction: Transaction, importId: string) {
  return queryRow<ImportSummary>(
    transaction,
    `WITH staged AS (
       SELECT order_number, ticket_type_name, ticket_type_id, price_cents, is_already_imported,
         error IS NOT NULL AS has_error, error IS NULL AND NOT is_already_imported AS is_new
       FROM import_rows WHERE import_id = $1
     )
     SELECT count(DISTINCT order_number) FILTER (WHERE is_new) AS order_count,
       count(*) FILTER (WHERE is_new) AS ticket_count,
       coalesce(sum(price_cents) FILTER (WHERE is_new), 0) AS total_cents,
       count(*) FILTER (WHERE is_already_imported) AS already_imported_count,
       count(*) FILTER (WHERE has_error) AS error_count,
       ARRAY(
         SELECT json_build_object('ticketTypeId', ticket_type_id, 'quantity', count(*))
         FROM staged WHERE is_new GROUP BY ticket_type_id
       ) AS stock_changes,
       ARRAY(
         SELECT json_build_object('name', ticket_type_name, 'rowCount', count(*))
         FROM staged WHERE ticket_type_id IS NULL AND ticket_type_name <> ''
         GROUP BY ticket_type_name ORDER BY count(*) DESC, ticket_type_name LIMIT $2
       ) AS unmatched_names
     FROM staged`,
    [importId, MAX_UNMATCHED_NAME_COUNT],
  );
}

/** In file order. */
export async function listRows(
  db: Database,
  importId: string,
  {errorsOnly = false, cursor = '0'}: {errorsOnly?: boolean; cursor?: string},
) {
  const rows = await queryRowsUnprepared<ImportRow>(
    db,
    `SELECT row_number, order_number, holder_name, email, price_cents, barcode,
       is_already_imported, error,
       coalesce((SELECT name FROM ticket_types WHERE id = ticket_type_id), ticket_type_name)
         AS ticket_type_name
     FROM import_rows
     WHERE import_id = $1 AND row_number > $2::bigint AND (NOT $3 OR error IS NOT NULL)
     ORDER BY row_number
     LIMIT $4`,
    [importId, cursor, errorsOnly, PAGE_SIZE + 1],
  );
  return createPage(rows, row => row.rowNumber);
}
