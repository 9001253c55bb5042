import {MAX_AMOUNT_CENTS} from '../../http/schemaTypes.ts';
import type {DecimalSeparator} from './schemas.ts';

// Groups: whole units, then the cents. Further decimals must be zero.
const AMOUNT_PATTERNS = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d{1,2})0*)?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d{1,2})0*)?$/,
};

/** A thousand and something, or a number with three decimals. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

const SCIENTIFIC_NOTATION = /\dE[+-]?\d/i;

/** A currency symbol or code on either side of the number. */
const CURRENCY_AND_NUMBER = /^([\p{L}\p{Sc}]*) ?(.*\d) ?([\p{L}\p{Sc}]*)$/u;

/** For USD: USD, $ and US$. */
export function listCurrencyLabels(currency: string): string[] {
  const symbols = (['symbol', 'narrowSymbol'] as const).flatMap(
    currencyDisplay =>
      new Intl.NumberFormat('en-001', {
        style: 'currency',
        currency,
        currencyDisplay,
      })
        .formatToParts(0)
        .filter(part => part.type === 'currency')
        .map(part => part.value.toUpperCase()),
  );
  return [currency, ...symbols];
}

export interface PriceFormat {
  decimalSeparator: DecimalSeparator;
  /** From `listCurrencyLabels`. */
  currencyLabels: string[];
}

/** Returns `cents`, or an `error` for the user. `text` has single spaces and is trimmed. */
export function parsePrice(
  text: string,
  {decimalSeparator, currencyLabels}: PriceFormat,
): {cents?: number; error?: string} {
  if (/^free$/i.test(text)) {
    return {cents: 0};
  }
  const [, prefix = '', number = '', suffix = ''] =
    CURRENCY_AND_NUMBER.exec(text) ?? [];
  const label = (prefix + suffix).toUpperCase();
  if (label && !currencyLabels.includes(label)) {
    return {error: `Price “${text}” is not an amount in ${currencyLabels[0]}.`};
  }
  if (SCIENTIFIC_NOTATION.test(number)) {
    return {
      error: `Price “${text}” is in scientific notation and may be rounded. Format the column as a number with two decimals.`,
    };
  }
  if (decimalSeparator === 'auto' && AMBIGUOUS_AMOUNT.test(number)) {
    return {
      error: `Price “${text}” can be read in two ways. Choose the file’s decimal separator with the columns.`,
    };
  }
  const match =
    (decimalSeparator !== 'comma' && AMOUNT_PATTERNS.point.exec(number)) ||
    (decimalSeparator !== 'point' && AMOUNT_PATTERNS.comma.exec(number));
  if (!number || !match) {
    const example = decimalSeparator === 'comma' ? '49,50' : '49.50';
    return {
      error: `Price “${text}” must be zero or more, with at most two decimals, such as ${example}.`,
    };
  }
  const [, units = '', cents = ''] = match;
  const priceCents = Number(units.replace(/\D/g, '') + cents.padEnd(2, '0'));
  if (priceCents > MAX_AMOUNT_CENTS) {
    return {error: `Price “${text}” is too large.`};
  }
  return {cents: priceCents};
}
