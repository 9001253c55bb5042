import {formatMoney} from './money';

it.each([
  [0, 'USD', '$0.00'],
  [1005, 'USD', '$10.05'],
  [99_999_999, 'USD', '$999,999.99'],
  [-3050, 'USD', '−$30.50'],
  [1250, 'EUR', '€12.50'],
])('formats %i cents of %s as %s', (cents, currency, expected) => {
  expect(formatMoney(cents, currency)).toBe(expected);
});
