import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import {createPage, PAGE_SIZE} from '../../http/pagination.ts';
import type {
  Import,
  ImportFailureCode,
  ImportListItem,
  ImportMapping,
  ImportStatus,
  ImportSummary,
} from './schemas.ts';

/** Returns undefined when the event is archived. */
export async function insertImport(
  db: Database,
  eventId: string,
  fileName: string,
  createdBy: string,
) {
  const row = await queryOptionalRow<{id: string}>(
    db,
    `INSERT INTO imports (event_id, file_name, created_by)
     SELECT id, $2, $3 FROM events WHERE id = $1 AND archived_at IS NULL
     RETURNING id`,
    [eventId, fileName, createdBy],
  );
  return row?.id;
}

export async function markImportUploaded(
  db: Database,
  importId: string,
  {layout, mapping, rowCount}: Pick<Import, 'layout' | 'mapping' | 'rowCount'>,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE imports SET status = 'uploaded', layout = $2, mapping = $3, row_count = $4
     WHERE id = $1`,
    [importId, layout, mapping, rowCount],
  );
}

export interface ImportState extends Import {
  summary: ImportSummary | null;
  eventId: string;
  orgId: string;
  currency: string;
  isEventArchived: boolean;
}

export function findImport(db: Database, importId: string) {
  return queryOptionalRow<ImportState>(
    db,
    `SELECT imports.id, file_name, imports.status, layout, mapping, row_count, processed_row_count,
       summary, failure_code, created_by, imports.created_at, event_id, org_id, currency,
       archived_at IS NOT NULL AS is_event_archived,
       ARRAY(
         SELECT json_build_object(
           'id', ticket_types.id, 'name', ticket_types.name,
           'quantity', quantity, 'remainingCount', stock - sold
         )
         FROM jsonb_to_recordset(summary->'stockChanges') AS change ("ticketTypeId" uuid, quantity int)
         JOIN ticket_types ON ticket_types.id = "ticketTypeId"
         ORDER BY ticket_types.created_at
       ) AS ticket_types
     FROM imports
     JOIN events ON events.id = event_id
     JOIN organizations ON organizations.id = org_id
     WHERE imports.id = $1 AND imports.status <> 'uploading'`,
    [importId],
  );
}

/** Newest first. */
export async function listImports(
  db: Database,
  eventId: string,
  cursor?: string,
) {
  const rows = await queryRows<ImportListItem & {sequenceNumber: number}>(
    db,
    `SELECT id, sequence_number, file_name, status, row_count, summary, created_by, created_at
     FROM imports
     WHERE event_id = $1 AND status <> 'uploading' AND ($2::bigint IS NULL OR sequence_number < $2)
     ORDER BY sequence_number DESC
     LIMIT $3`,
    [eventId, cursor, PAGE_SIZE + 1],
  );
  return createPage(rows, row => row.sequenceNumber);
}

export interface ImportTicketType {
  id: string;
  name: string;
  active: boolean;
  requiresHolder: boolean;
}

export function listImportTicketTypes(db: Database, eventId: string) {
  return queryRows<ImportTicketType>(
    db,
    'SELECT id, name, active, requires_holder FROM ticket_types WHERE event_id = $1',
    [eventId],
  );
}

export interface StatusChange {
  from: ImportStatus[];
  to: ImportStatus;
  /** Unchanged when absent, as is `summary`. */
  mapping?: ImportMapping;
  summary?: ImportSummary;
  failureCode?: ImportFailureCode;
}

/** Returns false, changing nothing, unless the current status is in `from`. */
export async function changeImportStatus(
  db: Database,
  importId: string,
  {from, to, mapping, summary, failureCode}: StatusChange,
): Promise<boolean> {
  const updatedCount = await executeStatement(
    db,
    `UPDATE imports
     SET status = $3, mapping = coalesce($4, mapping), summary = coalesce($5, summary),
       failure_code = $6, processed_row_count = 0
     WHERE id = $1 AND status = ANY($2)`,
    [importId, from, to, mapping, summary, failureCode],
  );
  return updatedCount === 1;
}

export async function updateImportProgress(
  db: Database,
  importId: string,
  processedRowCount: number,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE imports SET processed_row_count = $2 WHERE id = $1',
    [importId, processedRowCount],
  );
}

/**
 * Serializes the import jobs of one event. It is an advisory lock because the
 * job reports its progress to the imports row from another connection.
 */
export async function lockEventImports(
  transaction: Transaction,
  importId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    'SELECT pg_advisory_xact_lock(hashtextextended(event_id::text, 0)) FROM imports WHERE id = $1',
    [importId],
  );
}

/** Returns false for an import that is running or committed. */
export async function deleteImport(
  db: Database,
  importId: string,
): Promise<boolean> {
  const deletedCount = await executeStatement(
    db,
    `WITH deleted AS (
       DELETE FROM imports WHERE id = $1 AND status IN ('uploading', 'uploaded', 'previewed')
       RETURNING id
     ),
     deleted_rows AS (DELETE FROM import_rows WHERE import_id = (SELECT id FROM deleted))
     SELECT FROM deleted`,
    [importId],
  );
  return deletedCount === 1;
}

/** Deletes the file and rows of a committed import, which then keeps only its summary. */
export async function deleteCommittedFile(
  db: Database,
  importId: string,
): Promise<void> {
  await executeStatement(
    db,
    `WITH committed AS (
       UPDATE imports SET layout = jsonb_set(layout, '{columns}', '[]')
       WHERE id = $1 AND status = 'committed'
       RETURNING id
     ),
     deleted_chunks AS (DELETE FROM import_chunks WHERE import_id = (SELECT id FROM committed))
     DELETE FROM import_rows WHERE import_id = (SELECT id FROM committed)`,
    [importId],
  );
}
