import {expect, test} from 'vitest';
import {
  listCurrencyLabels,
  parsePrice,
} from '../../src/modules/imports/parsePrice.ts';

function parseText(text, decimalSeparator = 'auto', currency = 'USD') {
  const currencyLabels = listCurrencyLabels(currency);
  return parsePrice(text, {decimalSeparator, currencyLabels});
}

test.each([
  ['45', 4500],
  ['45.5', 4550],
  ['45,50', 4550],
  ['.5', 50],
  ['19.9900', 1999],
  ['1,234.50', 123450],
  ['1.234,50', 123450],
  ['1 234,50', 123450],
  ["1'234.50", 123450],
  ['$45', 4500],
  ['US$ 45', 4500],
  ['45 usd', 4500],
  ['Free', 0],
])('reads %s as %i cents', (text, cents) => {
  expect(parseText(text)).toEqual({cents});
});

test.each(['1,234', '50.000'])('does not guess what %s means', text => {
  expect(parseText(text).error).toContain('two ways');
});

test.each([
  ['point', 5000],
  ['comma', 5_000_000],
])('reads 50.000 with a decimal %s as %i cents', (separator, cents) => {
  expect(parseText('50.000', separator)).toEqual({cents});
});

test.each(['-5', '(5.00)', '5-', '19.9999', '1,2,3', 'N/A', '$'])(
  'refuses %s',
  text => {
    expect(parseText(text).error).toContain('must be zero or more');
  },
);

test('names scientific notation as the cause', () => {
  expect(parseText('1.28E+03').error).toContain('scientific notation');
});

test('refuses another currency', () => {
  expect(parseText('45,00 €').error).toContain('not an amount in USD');
});

test("accepts the symbol of the organization's currency", () => {
  expect(parseText('45,00 €', 'auto', 'EUR')).toEqual({cents: 4500});
});

test('refuses an amount above the largest charge', () => {
  expect(parseText('1000000.00').error).toContain('too large');
});
