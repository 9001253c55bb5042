import type pg from 'pg';
import {ProblemError} from '../../http/problem.ts';
import {enqueueJob, removeJob} from '../../jobs/enqueueJob.ts';
import type {Actor} from '../auth/actor.ts';
import {findChunk} from './chunkQueries.ts';
import {guessColumns} from './columnGuessing.ts';
import {createFileError, detectLayout} from './fileLayout.ts';
import {deleteImport, insertImport, markImportUploaded} from './queries.ts';
import {MAX_ROW_COUNT, type FileLayout} from './schemas.ts';
import {readRecords, storeFile} from './storedFile.ts';

/** An unfinished import holds personal data, so it is not kept for long. */
const RETENTION_SECONDS = 24 * 60 * 60;

async function countRows(pool: pg.Pool, importId: string, layout: FileLayout) {
  const records = readRecords(pool, importId, layout);
  let rowCount = 0;
  while (!(await records.next()).done) {
    if (++rowCount > MAX_ROW_COUNT) {
      await records.return(undefined);
      throw new ProblemError(
        'import_too_large',
        `The file has more than ${MAX_ROW_COUNT.toLocaleString('en-US')} rows. Split it, keeping each order in one file.`,
      );
    }
  }
  if (rowCount === 0) {
    throw createFileError('The file has no tickets below its header.');
  }
  return rowCount;
}

async function inspectFile(pool: pg.Pool, importId: string): Promise<void> {
  const firstChunk = await findChunk(pool, importId, 0);
  if (!firstChunk?.length) {
    throw createFileError('The file is empty.');
  }
  const layout = detectLayout(firstChunk);
  await markImportUploaded(pool, importId, {
    layout,
    rowCount: await countRows(pool, importId, layout),
    mapping: {
      columns: guessColumns(layout.columns.map(column => column.header)),
      decimalSeparator: 'auto',
      ticketTypeAliases: [],
    },
  });
}

/** Stores the file, guesses its mapping and returns the import's id. A refused file is not kept. */
export async function uploadFile(
  pool: pg.Pool,
  actor: Actor,
  eventId: string,
  file: {name: string; body: AsyncIterable<Buffer>},
): Promise<string> {
  const importId = await insertImport(pool, eventId, file.name, actor.email);
  if (!importId) {
    throw new ProblemError('event_archived', `Event ${eventId} is archived.`);
  }
  try {
    await enqueueJob(
      pool,
      'expire_import',
      {importId},
      {delaySeconds: RETENTION_SECONDS, key: importId},
    );
    await storeFile(pool, importId, file.body);
    await inspectFile(pool, importId);
    return importId;
  } catch (error) {
    await deleteImport(pool, importId);
    await removeJob(pool, importId);
    throw error;
  }
}
