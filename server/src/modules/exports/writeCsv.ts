import {setImmediate} from 'node:timers/promises';
import type {Options} from 'csv-stringify';
import {stringify} from 'csv-stringify/sync';
import type pg from 'pg';
import {
  BATCH_ROW_COUNT,
  DATASETS,
  listExportRows,
  type ExportCursor,
  type ExportRow,
} from './datasetQueries.ts';
import type {ExportLink} from './linkQueries.ts';

/** Excel expects semicolons wherever the decimal separator is a comma. */
const FORMATS = {
  comma: {delimiter: ',', decimalSeparator: '.'},
  semicolon: {delimiter: ';', decimalSeparator: ','},
};

/** Text that a spreadsheet would change: 00123, a long number, 12E5 and 3-14. */
const CONVERTIBLE_TEXT = /^(0\d+|\d{12,}|\d+E\d+|\d+([-/]\d+){1,2})$/i;

/** Rows formatted per turn of the event loop, so that check-ins do not wait for a whole batch. */
const SLICE_ROW_COUNT = 10;

function createCsvOptions({request}: ExportLink): Options {
  const {delimiter, decimalSeparator} = FORMATS[request.delimiter ?? 'comma'];
  return {
    columns: DATASETS[request.dataset].columns,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[,;\t\r\n]/,
    cast: {
      string: text => (CONVERTIBLE_TEXT.test(text) ? `'${text}` : text),
      number: (value, {column}) =>
        String(column).endsWith('Cents')
          ? (value / 100).toFixed(2).replace('.', decimalSeparator)
          : String(value),
    },
  };
}

async function formatRows(rows: ExportRow[], options: Options) {
  let text = '';
  for (let offset = 0; offset < rows.length; offset += SLICE_ROW_COUNT) {
    await setImmediate();
    text += stringify(rows.slice(offset, offset + SLICE_ROW_COUNT), options);
  }
  return text;
}

/**
 * Yields the file in batches. The next batch is read only once the client has
 * taken the previous one, and no connection is held in between.
 */
export async function* writeCsv(pool: pg.Pool, link: ExportLink) {
  const options = createCsvOptions(link);
  yield stringify([], {...options, header: true, bom: true});

  let cursor: ExportCursor | undefined = [0, 0];
  while (cursor) {
    const rows = await listExportRows(pool, link, cursor);
    yield await formatRows(rows, options);
    const lastRow = rows[BATCH_ROW_COUNT - 1];
    cursor = lastRow && [lastRow.cursorMajor, lastRow.cursorMinor];
  }
}

/** For example spring-expo-orders-from-2027-07-10.csv. Safe in a header without escaping. */
export function createFileName({eventName, request}: ExportLink): string {
  const {dataset, from, to} = request;
  const words = [
    dataset === 'audit_entries' ? '' : eventName,
    dataset,
    from && `from ${from}`,
    to && `to ${to}`,
  ]
    .join(' ')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return `${words?.join('-')}.csv`;
}
