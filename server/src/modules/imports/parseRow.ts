import {Compile} from 'typebox/compile';
import {Email} from '../../http/schemaTypes.ts';
import {normalizeName} from './columnGuessing.ts';
import {countFilledCells} from './fileLayout.ts';
import {
  listCurrencyLabels,
  parsePrice,
  type PriceFormat,
} from './parsePrice.ts';
import type {ImportState, ImportTicketType} from './queries.ts';
import type {StagedRow} from './rowQueries.ts';
import {MAX_CELL_LENGTH, type FileLayout, type ImportField} from './schemas.ts';
import type {FileRecord} from './storedFile.ts';

const MAX_HOLDER_NAME_LENGTH = 80;
const MAX_ORDER_NUMBER_LENGTH = 64;

const emailValidator = Compile(Email);

/** How a spreadsheet rewrites a long number: 1.23457E+12, 1234567.0 or 1,234,567. */
const REFORMATTED_NUMBER =
  /^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$|^\d+[.,]0+$|^\d{1,3}([.,'’\u00a0\u202f]\d{3})+$/i;

/** ="00123" and '00123 both keep a spreadsheet from reading a number. */
const TEXT_MARKER = /^(?:="(.*)"|'(\d.*))$/;

const collapseSpaces = (text: string) => text.replace(/[^\S\r\n]+/g, ' ');
const truncateCell = (text: string) => text.slice(0, MAX_CELL_LENGTH);

// Each find*Error function returns a message for the user, or undefined.

function findCellError(
  label: string,
  cell: string,
  {isRequired = true, maxLength = MAX_CELL_LENGTH} = {},
) {
  if (isRequired && cell === '') {
    return `${label} is missing.`;
  }
  if (/(?!\t)\p{Cc}/u.test(cell)) {
    return `${label} contains a line break or control character. Look for a stray quotation mark.`;
  }
  return cell.length > maxLength
    ? `${label} is longer than ${maxLength} characters.`
    : undefined;
}

function findIdentifierError(label: string, cell: string, maxLength?: number) {
  return REFORMATTED_NUMBER.test(cell)
    ? `${label} “${truncateCell(cell)}” was reformatted as a number by a spreadsheet and may have lost digits. ` +
        'Use the shop’s original file, or open it with this column as text.'
    : findCellError(label, cell, {maxLength});
}

function findTicketTypeError(name: string, ticketType?: ImportTicketType) {
  return (
    findCellError('Ticket type', name) ??
    (ticketType
      ? undefined
      : `“${name}” is not matched to one of the event’s ticket types.`)
  );
}

function findEmailError(email: string) {
  return email === '' || emailValidator.Check(email)
    ? undefined
    : `“${truncateCell(email)}” is not an e-mail address.`;
}

function findExtraCellError(cells: string[], {columns, delimiter}: FileLayout) {
  return countFilledCells(cells.slice(columns.length)) > 0
    ? `The row has more cells than the header. A value that contains “${delimiter}” needs quotation marks.`
    : undefined;
}

/** An alias wins over a name, and an active ticket type over an archived one. */
function indexTicketTypes(
  ticketTypes: ImportTicketType[],
  aliases: ImportState['mapping']['ticketTypeAliases'],
) {
  const index = new Map<string, ImportTicketType | undefined>();
  for (const {name} of ticketTypes) {
    const key = normalizeName(name);
    const matches = ticketTypes.filter(
      type => normalizeName(type.name) === key,
    );
    const activeMatches = matches.filter(type => type.active);
    const candidates = activeMatches.length > 0 ? activeMatches : matches;
    index.set(key, candidates.length === 1 ? candidates[0] : undefined);
  }
  for (const {name, ticketTypeId} of aliases) {
    const ticketType = ticketTypes.find(type => type.id === ticketTypeId);
    index.set(normalizeName(name), ticketType);
  }
  return index;
}

/** A parsed row's `error` has one line for each problem in its cells. */
export function createRowParser(
  {layout, mapping, currency}: ImportState,
  ticketTypes: ImportTicketType[],
): (record: FileRecord) => StagedRow {
  const ticketTypeIndex = indexTicketTypes(
    ticketTypes,
    mapping.ticketTypeAliases,
  );
  const priceFormat: PriceFormat = {
    decimalSeparator: mapping.decimalSeparator,
    currencyLabels: listCurrencyLabels(currency),
  };

  return ({rowNumber, cells}) => {
    const readCell = (field: ImportField) =>
      (cells[mapping.columns[field] ?? -1] ?? '')
        .trim()
        .replace(TEXT_MARKER, '$1$2');
    const orderNumber = readCell('orderNumber');
    const ticketTypeName = collapseSpaces(readCell('ticketType'));
    const ticketType = ticketTypeIndex.get(normalizeName(ticketTypeName));
    const holderName = collapseSpaces(
      `${readCell('holderName')} ${readCell('holderLastName')}`,
    )
      .trim()
      .normalize('NFC');
    const email = readCell('email').toLowerCase();
    const barcode = readCell('barcode');
    const priceText = truncateCell(
      collapseSpaces(readCell('price').normalize('NFKC')),
    );
    const price = parsePrice(priceText, priceFormat);

    const errors = [
      findExtraCellError(cells, layout),
      findIdentifierError('Order number', orderNumber, MAX_ORDER_NUMBER_LENGTH),
      findTicketTypeError(ticketTypeName, ticketType),
      findCellError('Holder name', holderName, {
        isRequired: ticketType?.requiresHolder ?? false,
        maxLength: MAX_HOLDER_NAME_LENGTH,
      }),
      findEmailError(email),
      findCellError('Price', priceText) ?? price.error,
      findIdentifierError('Barcode', barcode),
    ];
    return {
      rowNumber,
      orderNumber: truncateCell(orderNumber),
      ticketTypeName: truncateCell(ticketTypeName),
      ticketTypeId: ticketType?.id ?? null,
      holderName: truncateCell(holderName) || null,
      email: truncateCell(email) || null,
      priceCents: price.cents ?? null,
      barcode: truncateCell(barcode),
      error: errors.filter(Boolean).join('\n') || null,
    };
  };
}
