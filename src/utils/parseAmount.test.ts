import {parseAmount} from './parseAmount';

it.each([
  ['30', 3000],
  ['30.5', 3050],
  ['30,50', 3050],
  ['30.', 3000],
  ['.5', 50],
  ['0.07', 7],
  ['19.99', 1999],
  ['$30', 3000],
  [' $ 30.00 ', 3000],
  ['30 usd', 3000],
  ['1000', 100000],
  ['1,000.50', 100050],
  ['1.000,50', 100050],
  ['1 000,50', 100050],
  ['1,000,000', 100000000],
])('reads "%s" as %i cents', (text, cents) => {
  expect(parseAmount(text, 'USD')).toEqual({cents});
});

it.each([
  ['30,50 €', 'EUR'],
  ['$30.50', 'CAD'],
  ['CA$30.50', 'CAD'],
])('reads "%s" in %s', (text, currency) => {
  expect(parseAmount(text, currency)).toEqual({cents: 3050});
});

it.each(['1,000', '1.000', '30,500', '$30.505'])(
  'reports "%s" as ambiguous',
  text => {
    expect(parseAmount(text, 'USD')).toEqual({failure: 'ambiguous'});
  },
);

it.each([
  '-30',
  '30 50',
  '1,00.50',
  '1.2.3',
  '0.005',
  '1e3',
  '.',
  '€30',
  'ten',
])('reports "%s" as invalid', text => {
  expect(parseAmount(text, 'USD')).toEqual({failure: 'invalid'});
});

it.each(['', '  ', '$'])('reports "%s" as empty', text => {
  expect(parseAmount(text, 'USD')).toEqual({failure: 'empty'});
});
