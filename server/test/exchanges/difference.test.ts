import {expect, test} from 'vitest';
import {
  calculateDifference,
  calculateSettledCharges,
} from '../../src/modules/exchanges/difference.ts';

const POLICY = {
  serviceFeeCents: 200,
  processingFeePpm: 30_000,
  taxMode: 'additive',
  taxRatePpm: 100_000,
};

/** By default, from 10000 (11550 with fees and tax) to 4000 (4752). */
function calculateDowngrade(input = {}) {
  return calculateDifference({
    policy: POLICY,
    oldPriceCents: 10000,
    newPriceCents: 4000,
    allocatedTotalCents: 11550,
    isDiscounted: false,
    refundableCents: 11550,
    ...input,
  });
}

test('a credit has the processing fee and the tax, but no service fee', () => {
  expect(calculateDowngrade()).toMatchObject({
    priceDifferenceCents: -6000,
    feesCents: -180,
    taxCents: -618,
    differenceCents: -6798,
  });
});

test('inclusive tax does not add to the difference', () => {
  const policy = {...POLICY, taxMode: 'inclusive'};

  expect(calculateDowngrade({policy})).toMatchObject({
    taxCents: -545,
    differenceCents: -6180,
  });
});

test('a ticket whose allocation was rounded down gets the whole credit', () => {
  expect(calculateDowngrade({allocatedTotalCents: 11549}).differenceCents).toBe(
    -6798,
  );
});

test('a discount does not reduce what is collected', () => {
  const difference = calculateDowngrade({
    newPriceCents: 16000,
    allocatedTotalCents: 5775,
    isDiscounted: true,
  });

  expect(difference.differenceCents).toBe(6798);
});

test('a credit never exceeds what the ticket cost, even after a tax increase', () => {
  const difference = calculateDowngrade({
    newPriceCents: 0,
    allocatedTotalCents: 10000,
  });

  expect(difference.differenceCents).toBe(-10000);
});

test('the adjustments explain a reduced credit', () => {
  const difference = calculateDowngrade({
    allocatedTotalCents: 5775,
    isDiscounted: true,
    refundableCents: 3000,
  });

  expect(difference).toMatchObject({
    discountAdjustmentCents: 3399,
    limitAdjustmentCents: 399,
    differenceCents: -3000,
  });
});

test('half a credit returns half the fees and tax', () => {
  const difference = calculateDowngrade({refundableCents: 3399});

  expect(calculateSettledCharges(difference)).toEqual({
    feesCents: -90,
    taxCents: -309,
  });
});
