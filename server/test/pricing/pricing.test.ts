import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {sumAmounts} from '../../src/modules/pricing/arithmetic.ts';
import {
  allocateTotal,
  calculateTotals,
} from '../../src/modules/pricing/pricing.ts';

function createPolicy(fields = {}) {
  return {
    serviceFeeCents: 0,
    processingFeePpm: 0,
    taxMode: 'none',
    taxRatePpm: 0,
    ...fields,
  };
}

const ADDITIVE_WITH_FEE = createPolicy({
  serviceFeeCents: 200,
  taxMode: 'additive',
  taxRatePpm: 100_000,
});
const TEN_PERCENT = {kind: 'percent', value: 10};

describe('calculateTotals', () => {
  test('adds additive tax to the price and the service fee', () => {
    expect(calculateTotals([5000], ADDITIVE_WITH_FEE).totalCents).toBe(5720);
  });

  test('shows inclusive tax without raising the total', () => {
    const policy = createPolicy({taxMode: 'inclusive', taxRatePpm: 100_000});

    expect(calculateTotals([5500], policy)).toMatchObject({
      taxCents: 500,
      totalCents: 5500,
    });
  });

  test('rounds inclusive tax half up', () => {
    const policy = createPolicy({taxMode: 'inclusive', taxRatePpm: 200_000});

    expect(calculateTotals([1005], policy)).toMatchObject({
      taxCents: 168,
      totalCents: 1005,
    });
  });

  test('adds fees to the total under inclusive tax', () => {
    const policy = {...ADDITIVE_WITH_FEE, taxMode: 'inclusive'};

    expect(calculateTotals([5500], policy)).toMatchObject({
      taxCents: 500,
      totalCents: 5700,
    });
  });

  test('rounds a percent discount half up', () => {
    const totals = calculateTotals([1005], createPolicy(), TEN_PERCENT);

    expect(totals.discountCents).toBe(101);
  });

  test('caps a fixed discount at the subtotal', () => {
    const promo = {kind: 'fixed', value: 9000};

    expect(calculateTotals([2500], createPolicy(), promo)).toMatchObject({
      discountCents: 2500,
      totalCents: 0,
    });
  });

  test('takes the processing fee from the discounted amount', () => {
    const policy = createPolicy({processingFeePpm: 29_000});

    const totals = calculateTotals([5000], policy, TEN_PERCENT);

    expect(totals.processingFeeCents).toBe(131);
  });
});

describe('allocateTotal', () => {
  test('shares the discount, fees and tax among the tickets', () => {
    const prices = [12000, 12000, 6500];
    const totals = calculateTotals(prices, ADDITIVE_WITH_FEE, TEN_PERCENT);

    expect(totals.totalCents).toBe(30855);
    expect(allocateTotal(prices, ADDITIVE_WITH_FEE, totals)).toEqual([
      12100, 12100, 6655,
    ]);
  });

  test('gives zero to each ticket of a zero total', () => {
    const totals = calculateTotals([0, 0], createPolicy());

    expect(allocateTotal([0, 0], createPolicy(), totals)).toEqual([0, 0]);
  });
});

describe('for any cart, policy and promo', () => {
  const rate = fc.integer({min: 0, max: 1_000_000});
  const sale = fc.record({
    prices: fc.array(fc.nat(2_000_000), {minLength: 1, maxLength: 40}),
    policy: fc.record({
      serviceFeeCents: fc.nat(2000),
      processingFeePpm: rate,
      taxMode: fc.constantFrom('none', 'inclusive', 'additive'),
      taxRatePpm: rate,
    }),
    promo: fc.oneof(
      fc.constant(undefined),
      fc.record({
        kind: fc.constant('percent'),
        value: fc.integer({min: 1, max: 100}),
      }),
      fc.record({
        kind: fc.constant('fixed'),
        value: fc.integer({min: 1, max: 5_000_000}),
      }),
    ),
  });

  function checkProperty(assertSale) {
    const property = fc.property(sale, ({prices, policy, promo}) => {
      const totals = calculateTotals(prices, policy, promo);
      const allocations = allocateTotal(prices, policy, totals);
      assertSale({prices, policy, promo, totals, allocations});
    });
    fc.assert(property, {seed: 20270110, numRuns: 1000});
  }

  test('every amount is a non-negative integer', () => {
    checkProperty(({totals, allocations}) => {
      const amounts = [...Object.values(totals), ...allocations];
      expect(amounts.filter(a => !Number.isInteger(a) || a < 0)).toEqual([]);
    });
  });

  test('the allocations sum to the total', () => {
    checkProperty(({totals, allocations}) => {
      expect(sumAmounts(allocations)).toBe(totals.totalCents);
    });
  });

  test('tax is within half a cent of its exact value', () => {
    checkProperty(({policy, totals}) => {
      const base = totals.subtotalCents - totals.discountCents;
      const taxRate = policy.taxRatePpm / 1e6;
      const exactTax = {
        none: 0,
        inclusive: base - base / (1 + taxRate),
        additive: (base + totals.feesCents) * taxRate,
      }[policy.taxMode];
      expect(Math.abs(totals.taxCents - exactTax)).toBeLessThan(0.50001);
    });
  });

  test('a promo never raises the total', () => {
    checkProperty(({prices, policy, totals}) => {
      const undiscounted = calculateTotals(prices, policy);
      expect(totals.totalCents).toBeLessThanOrEqual(undiscounted.totalCents);
    });
  });

  test('the order of the tickets does not change the totals', () => {
    checkProperty(({prices, policy, promo, totals}) => {
      expect(calculateTotals(prices.toReversed(), policy, promo)).toEqual(
        totals,
      );
    });
  });
});
