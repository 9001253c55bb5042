import type {ImportColumns, ImportField} from './schemas.ts';

/** Removes what people vary in a name: case, accents, spacing and punctuation. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\p{So}+]/gu, '');
}

/** Normalized headers for each field, most specific first. */
const HEADER_PATTERNS: Record<ImportField, RegExp[]> = {
  orderNumber: [
    /^order(number|no|nr|num|code|ref|reference)?$/,
    /^(order|booking|confirmation)(id|number|no|code|ref|reference)?$/,
  ],
  ticketType: [
    /^(ticket)?tier(name)?$|^ticket(type|class|name)(name)?$/,
    /^(ticket|type|product|item)(name)?$/,
  ],
  holderName: [
    /^(ticket)?(holder|attendee|guest)(full|first)?(name)?$/,
    /^(full|first|given)?name$/,
    /^(customer|buyer)(full|first)?(name)?$/,
  ],
  holderLastName: [
    /^(ticket)?(holder|attendee|guest)(last|family|sur)name$/,
    /^(last|family|sur)name$/,
    /^(customer|buyer)(last|family|sur)name$/,
  ],
  email: [
    /^(ticket)?(holder|attendee|guest)email(address)?$/,
    /^(customer|buyer)?e?mail(address)?$/,
  ],
  price: [
    /^(ticket|unit)?price(paid)?(usd|eur|gbp|cad|aud|chf)?$/,
    /^(amount|paid|amountpaid)$/,
  ],
  barcode: [
    /^(existing|ticket)?(barcode|qr|qrcode|qrtoken)(number|no|value)?$/,
    /^(ticket)?(code|secret)$/,
  ],
};

/** A trailing note such as "(USD)". "(cents)" stays, since prices are read in whole units. */
const HEADER_NOTE = /\((?!.*cent).*\)\s*$/i;

export function guessColumns(headers: string[]): ImportColumns {
  const names = headers.map(header =>
    normalizeName(header.replace(HEADER_NOTE, '')),
  );
  const findColumn = (field: ImportField) =>
    HEADER_PATTERNS[field]
      .map(pattern => names.findIndex(name => pattern.test(name)))
      .find(index => index >= 0) ?? null;

  const holderName = findColumn('holderName');
  const isFirstName = /first|given/.test(names[holderName ?? -1] ?? '');
  return {
    orderNumber: findColumn('orderNumber'),
    ticketType: findColumn('ticketType'),
    holderName,
    holderLastName: isFirstName ? findColumn('holderLastName') : null,
    email: findColumn('email'),
    price: findColumn('price'),
    barcode: findColumn('barcode'),
  };
}
