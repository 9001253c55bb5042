import type pg from 'pg';
import type {Context} from '../../context.ts';
import {runTransaction, type Transaction} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import type {JobPayloads} from '../../jobs/enqueueJob.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import {applyStockChanges} from '../catalog/stock.ts';
import {insertOrderBatch} from './orderQueries.ts';
import {createRowParser} from './parseRow.ts';
import {
  analyzeOrders,
  analyzeRows,
  preferIndexScans,
} from './plannerQueries.ts';
import {
  changeImportStatus,
  deleteCommittedFile,
  deleteImport,
  findImport,
  listImportTicketTypes,
  lockEventImports,
  updateImportProgress,
  type ImportState,
  type StatusChange,
} from './queries.ts';
import {
  deleteRows,
  insertRows,
  markEventConflicts,
  markFileConflicts,
  summarizeRows,
  type StagedRow,
} from './rowQueries.ts';
import {readRecords} from './storedFile.ts';

const STAGING_BATCH_SIZE = 250;

/** The status that an import returns to when its job is rolled back. */
const PREVIOUS_STATUSES = {
  validating: 'uploaded',
  committing: 'previewed',
} as const;

/**
 * Runs `operation` and stores its outcome in one transaction. A repeated job
 * waits for the first one, finds another status and does nothing.
 */
async function runImportJob(
  {pool, logger}: Context,
  importId: string,
  status: keyof typeof PREVIOUS_STATUSES,
  operation: (
    transaction: Transaction,
    state: ImportState,
  ) => Promise<Omit<StatusChange, 'from'>>,
): Promise<void> {
  const from = [status];
  try {
    await runTransaction(pool, async transaction => {
      await lockEventImports(transaction, importId);
      const state = await findImport(transaction, importId);
      if (state?.status !== status) {
        return;
      }
      await preferIndexScans(transaction);
      const outcome = await operation(transaction, state);
      if (
        !(await changeImportStatus(transaction, importId, {...outcome, from}))
      ) {
        throw new Error(`Import ${importId} left status ${status} meanwhile.`);
      }
    });
  } catch (error) {
    const isShortfall =
      error instanceof ProblemError && error.code === 'insufficient_stock';
    if (!isShortfall) {
      logger.error({err: error, importId}, 'import rolled back');
    }
    await changeImportStatus(pool, importId, {
      from,
      to: PREVIOUS_STATUSES[status],
      failureCode: isShortfall ? 'insufficient_stock' : 'interrupted',
    });
  }
}

async function stageRows(
  pool: pg.Pool,
  transaction: Transaction,
  state: ImportState,
): Promise<void> {
  const ticketTypes = await listImportTicketTypes(transaction, state.eventId);
  const parseRow = createRowParser(state, ticketTypes);
  await deleteRows(transaction, state.id);

  let batch: StagedRow[] = [];
  let rowCount = 0;
  for await (const record of readRecords(pool, state.id, state.layout)) {
    batch.push(parseRow(record));
    rowCount++;
    if (batch.length === STAGING_BATCH_SIZE || rowCount === state.rowCount) {
      await insertRows(transaction, state.id, batch);
      await updateImportProgress(pool, state.id, rowCount);
      batch = [];
    }
  }
  await analyzeRows(transaction);
}

export function validateImport(
  context: Context,
  {importId}: JobPayloads['validate_import'],
): Promise<void> {
  return runImportJob(
    context,
    importId,
    'validating',
    async (transaction, state) => {
      await stageRows(context.pool, transaction, state);
      await markFileConflicts(transaction, importId);
      await markEventConflicts(transaction, importId, state.eventId);
      const summary = await summarizeRows(transaction, importId);
      return {to: 'previewed', summary};
    },
  );
}

async function insertOrders(
  pool: pg.Pool,
  transaction: Transaction,
  state: ImportState,
  operatorEmail: string,
): Promise<void> {
  let cursor: string | null = '';
  let rowCount = 0;
  while (cursor !== null) {
    const batch = await insertOrderBatch(
      transaction,
      state,
      operatorEmail,
      cursor,
    );
    cursor = batch.lastOrderNumber;
    rowCount += batch.rowCount;
    await updateImportProgress(pool, state.id, rowCount);
  }
}

export async function commitImport(
  context: Context,
  {importId, operatorEmail}: JobPayloads['commit_import'],
): Promise<void> {
  await runImportJob(
    context,
    importId,
    'committing',
    async (transaction, state) => {
      // Orders may have been sold or imported since the preview.
      await markEventConflicts(transaction, importId, state.eventId);
      const summary = await summarizeRows(transaction, importId);
      if (summary.errorCount > 0) {
        return {to: 'previewed', summary, failureCode: 'event_changed'};
      }

      await insertOrders(context.pool, transaction, state, operatorEmail);
      await insertAuditEntry(transaction, {
        orgId: state.orgId,
        action: 'import',
        operatorEmail,
        orderId: null,
        payload: {
          importId,
          eventId: state.eventId,
          fileName: state.fileName,
          orderCount: summary.orderCount,
          ticketCount: summary.ticketCount,
          amountCents: summary.totalCents,
        },
      });
      await applyStockChanges(transaction, summary.stockChanges);
      return {to: 'committed', summary};
    },
  );
  await analyzeOrders(context.pool);
  await deleteCommittedFile(context.pool, importId);
}

/** Deletes an import that was never committed. */
export async function expireImport(
  {pool}: Context,
  {importId}: JobPayloads['expire_import'],
): Promise<void> {
  await deleteImport(pool, importId);
}
