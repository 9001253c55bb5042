import {formatMoney} from './money';

export type ParsedAmount =
  {cents: number} | {failure: 'empty' | 'ambiguous' | 'invalid'};

/** Each captures the whole units, then the decimals. */
const AMOUNT_PATTERNS = [
  // 30, 30.5, 30,50, .5
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  // 1,000.50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  // 1.000,50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  // 1 000,50 and 1'000.50
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

/** In 1,000 and 30.500 the separator could mark thousands or decimals. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Removes the code or symbol of `currency`. Another currency's symbol stays, and fails to parse. */
function removeCurrency(text: string, currency: string): string {
  const symbol = formatMoney(0, currency).replace(/[\d.\s]/g, '');
  // Canadian staff type "$" for the symbol "CA$".
  const markers = [currency, symbol, symbol.replace(/[A-Z]/gi, '')];
  const upperText = text.trim().toUpperCase();
  for (const marker of markers.filter(Boolean)) {
    if (upperText.startsWith(marker)) {
      return upperText.slice(marker.length).trim();
    }
    if (upperText.endsWith(marker)) {
      return upperText.slice(0, -marker.length).trim();
    }
  }
  return upperText;
}

/** Reads a typed amount of a two-decimal `currency`, with a point or a comma before the decimals. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const numberText = removeCurrency(text, currency);
  if (numberText === '') {
    return {failure: 'empty'};
  }
  if (AMBIGUOUS_PATTERN.test(numberText)) {
    return {failure: 'ambiguous'};
  }
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(numberText)).find(
    Boolean,
  );
  if (!match || !/\d/.test(numberText)) {
    return {failure: 'invalid'};
  }
  const [, units = '', decimals = ''] = match;
  return {cents: Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'))};
}
