import type pg from 'pg';
import {runTransaction, type Database} from '../../db/query.ts';
import {ProblemError, requireFound} from '../../http/problem.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import type {Actor} from '../auth/actor.ts';
import {createInsufficientStockError} from '../catalog/stock.ts';
import {
  changeImportStatus,
  deleteImport,
  findImport,
  type ImportState,
} from './queries.ts';
import type {ImportField, ImportMapping} from './schemas.ts';

const REQUIRED_FIELDS: ImportField[] = [
  'orderNumber',
  'ticketType',
  'price',
  'barcode',
];

export async function getImport(
  db: Database,
  importId: string,
): Promise<ImportState> {
  return requireFound(await findImport(db, importId), 'importId');
}

function createStatusError(importId: string): ProblemError {
  return new ProblemError(
    'import_locked',
    `Import ${importId} is being processed or is already committed.`,
  );
}

function assertValidColumns({columns}: ImportMapping, columnCount: number) {
  for (const [name, index] of Object.entries(columns)) {
    const field = `columns.${name}`;
    const isValid =
      index === null
        ? !REQUIRED_FIELDS.includes(name as ImportField)
        : index < columnCount;
    if (!isValid) {
      throw new ProblemError(
        'invalid_request',
        `${field} must be a column index below ${columnCount}.`,
        {field},
      );
    }
  }
}

export async function requestPreview(
  pool: pg.Pool,
  importId: string,
  mapping: ImportMapping,
): Promise<void> {
  const {layout, status} = await getImport(pool, importId);
  if (status === 'committed') {
    throw createStatusError(importId);
  }
  assertValidColumns(mapping, layout.columns.length);
  await runTransaction(pool, async transaction => {
    const isStarted = await changeImportStatus(transaction, importId, {
      from: ['uploaded', 'previewed'],
      to: 'validating',
      mapping,
    });
    if (!isStarted) {
      throw createStatusError(importId);
    }
    await enqueueJob(transaction, 'validate_import', {importId});
  });
}

function assertCommittable(state: ImportState): void {
  if (state.isEventArchived) {
    throw new ProblemError(
      'event_archived',
      `Event ${state.eventId} is archived.`,
    );
  }
  if (state.status !== 'previewed' || state.summary?.errorCount !== 0) {
    throw new ProblemError(
      'import_not_valid',
      `Import ${state.id} needs a finished preview without errors.`,
    );
  }
  for (const {id, quantity, remainingCount} of state.ticketTypes) {
    if (remainingCount !== null && quantity > remainingCount) {
      throw createInsufficientStockError(
        {ticketTypeId: id, quantity},
        remainingCount,
      );
    }
  }
}

/** A repeated request changes nothing, so it needs no Idempotency-Key. */
export async function requestCommit(
  pool: pg.Pool,
  actor: Actor,
  importId: string,
): Promise<void> {
  const state = await getImport(pool, importId);
  if (state.status === 'committing' || state.status === 'committed') {
    return;
  }
  assertCommittable(state);
  await runTransaction(pool, async transaction => {
    const isStarted = await changeImportStatus(transaction, importId, {
      from: ['previewed'],
      to: 'committing',
    });
    if (isStarted) {
      await enqueueJob(transaction, 'commit_import', {
        importId,
        operatorEmail: actor.email,
      });
    }
  });
}

export async function discardImport(db: Database, importId: string) {
  if (!(await deleteImport(db, importId))) {
    throw createStatusError(importId);
  }
}
