import {describe, expect, test} from 'vitest';
import {
  parseCents,
  parseCount,
  parseRate,
  parseWholePercent,
} from '../../admin/src/utils/decimal.ts';

describe('parseCents', () => {
  test.each([
    ['50', 5000],
    ['19.99', 1999],
    ['.5', 50],
    ['12,50', 1250],
    ['$1,200', 120_000],
    ['1,234.50', 123_450],
    ['1.234,50 €', 123_450],
    ['1 234,5', 123_450],
  ])('reads %s as %i', (text, cents) => {
    expect(parseCents(text)).toBe(cents);
  });

  test.each(['1.200', '19.999', '-5', '1e3', '1,2,3', 'free', '.'])(
    'refuses %s',
    text => {
      expect(parseCents(text)).toBeNaN();
    },
  );
});

describe('parseRate', () => {
  test.each([
    ['8.875', 88_750],
    ['8,875 %', 88_750],
    ['100', 1_000_000],
    ['0.0001', 1],
  ])('reads %s as %i', (text, ppm) => {
    expect(parseRate(text)).toBe(ppm);
  });

  test('refuses a fifth decimal', () => {
    expect(parseRate('8.87501')).toBeNaN();
  });
});

describe('parseWholePercent', () => {
  test.each(['15', '15%', ' 15 % '])('reads %s as 15', text => {
    expect(parseWholePercent(text)).toBe(15);
  });
});

describe('parseCount', () => {
  test('reads a grouped number', () => {
    expect(parseCount('12,000')).toBe(12_000);
  });

  test('refuses a fraction', () => {
    expect(parseCount('1.5')).toBeNaN();
  });
});
