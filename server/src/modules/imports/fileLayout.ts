import type {Options} from 'csv-parse';
import {parse} from 'csv-parse/sync';
import {ProblemError} from '../../http/problem.ts';
import {guessColumns} from './columnGuessing.ts';
import {MAX_COLUMN_COUNT, type FileLayout} from './schemas.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_ROW_COUNT = 30;
const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 60;

/** Order number, ticket type, price and barcode. */
const MIN_COLUMN_COUNT = 4;

/** A bare amount or an e-mail address: the content of a ticket, never a header. */
const TICKET_VALUE = /^\P{L}*\d\P{L}*$|\S@\S/u;

/** Empty rows stay records, so that row numbers are those of a spreadsheet. */
export const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 64 * 1024,
} satisfies Options;

/** A problem with the file as a whole. `detail` is shown to the user. */
export function createFileError(detail: string): ProblemError {
  return new ProblemError('import_file_invalid', detail);
}

export function countFilledCells(cells: string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

/** Every row of the file's first chunk, as each delimiter would split it. */
function listHeaderCandidates(firstChunk: Buffer) {
  return DELIMITERS.flatMap(delimiter => {
    const records = parse(firstChunk, {
      ...CSV_OPTIONS,
      delimiter,
      to: SEARCHED_ROW_COUNT,
      // The chunk can end inside a quoted cell.
      skip_records_with_error: true,
    });
    return records
      .map((cells, index) => ({
        delimiter,
        cells,
        rowNumber: index + 1,
        followingRecords: records.slice(index + 1),
        filledCount: countFilledCells(cells),
      }))
      .filter(candidate => candidate.filledCount >= MIN_COLUMN_COUNT)
      .map(candidate => ({
        ...candidate,
        recognizedCount: Object.values(
          guessColumns(candidate.cells.slice(0, MAX_COLUMN_COUNT)),
        ).filter(index => index !== null).length,
      }));
  });
}

/** The header is the row with the most known column names, or else the first widest row. */
export function detectLayout(firstChunk: Buffer): FileLayout {
  const [header] = listHeaderCandidates(firstChunk).toSorted(
    (a, b) =>
      b.recognizedCount - a.recognizedCount || b.filledCount - a.filledCount,
  );
  if (
    !header ||
    (header.recognizedCount < 2 &&
      header.cells.some(cell => TICKET_VALUE.test(cell)))
  ) {
    throw createFileError(
      `No header was found in the first ${SEARCHED_ROW_COUNT} rows. The file needs a row that names its columns, ` +
        'separated by commas, semicolons or tabs: order number, ticket type, price and barcode.',
    );
  }
  if (header.cells.length > MAX_COLUMN_COUNT) {
    throw createFileError(
      `The file has more than ${MAX_COLUMN_COUNT} columns. Delete those that you don’t need.`,
    );
  }
  // By code point: jsonb refuses half of a surrogate pair.
  const shortenText = (text = '') =>
    [...text.trim()].slice(0, SAMPLE_LENGTH).join('');
  return {
    delimiter: header.delimiter,
    headerRowNumber: header.rowNumber,
    columns: header.cells.map((name, index) => ({
      header: shortenText(name),
      samples: header.followingRecords
        .map(cells => shortenText(cells[index]))
        .filter(Boolean)
        .slice(0, SAMPLE_COUNT),
    })),
  };
}
