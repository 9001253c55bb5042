import {pipeline, Readable} from 'node:stream';
import {TextDecoder} from 'node:util';
import {CsvError, parse} from 'csv-parse';
import type {Database} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {findChunk, insertChunk} from './chunkQueries.ts';
import {countFilledCells, createFileError, CSV_OPTIONS} from './fileLayout.ts';
import {MAX_FILE_MEGABYTES, type FileLayout} from './schemas.ts';

/** Parsing one chunk occupies the event loop for a few milliseconds. */
const CHUNK_BYTES = 64 * 1024;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ProblemError(
      'import_too_large',
      `The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it, or delete the columns that you don’t need.`,
    );
  }
}

async function* splitIntoChunks(body: AsyncIterable<Buffer>) {
  let byteCount = 0;
  let pending = Buffer.alloc(0);
  for await (const bytes of body) {
    byteCount += bytes.length;
    assertFileSize(byteCount);
    pending = Buffer.concat([pending, bytes]);
    while (pending.length >= CHUNK_BYTES) {
      yield pending.subarray(0, CHUNK_BYTES);
      pending = pending.subarray(CHUNK_BYTES);
    }
  }
  yield pending;
}

/** `decoder` carries a character that is split between chunks. */
function isUtf8Text(decoder: TextDecoder, chunk: Buffer): boolean {
  try {
    decoder.decode(chunk, {stream: chunk.length === CHUNK_BYTES});
    return !chunk.includes(0);
  } catch {
    return false;
  }
}

/** Holds no connection while it waits for the client. */
export async function storeFile(
  db: Database,
  importId: string,
  body: AsyncIterable<Buffer>,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  let position = 0;
  for await (const chunk of splitIntoChunks(body)) {
    if (!isUtf8Text(decoder, chunk)) {
      throw createFileError(
        'The file is not UTF-8 text: it is a workbook, or a CSV file in another encoding. ' +
          'In Excel, choose Save As, then “CSV UTF-8”.',
      );
    }
    await insertChunk(db, importId, position++, chunk);
  }
}

async function* readChunks(db: Database, importId: string) {
  for (let position = 0; ; position++) {
    const chunk = await findChunk(db, importId, position);
    if (!chunk) {
      return;
    }
    yield chunk;
  }
}

export interface FileRecord {
  rowNumber: number;
  cells: string[];
}

/** Yields the rows below the header, without empty rows and repeated headers. */
export async function* readRecords(
  db: Database,
  importId: string,
  {delimiter, headerRowNumber, columns}: FileLayout,
): AsyncGenerator<FileRecord> {
  const parser = parse({...CSV_OPTIONS, delimiter});
  const chunks = Readable.from(readChunks(db, importId), {objectMode: false});
  // The loop below receives any error of the pipeline.
  pipeline(chunks, parser, () => {});

  const isHeader = (cells: string[]) =>
    columns.every(({header}, index) => header === cells[index]?.trim());
  let rowNumber = 0;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      rowNumber++;
      if (
        rowNumber > headerRowNumber &&
        countFilledCells(cells) > 0 &&
        !isHeader(cells)
      ) {
        yield {rowNumber, cells};
      }
    }
  } catch (error) {
    if (error instanceof CsvError) {
      throw createFileError(
        `Row ${parser.info.records + 1} has a quotation mark (") that is never closed, or is too long to be a ticket.`,
      );
    }
    throw error;
  }
}
