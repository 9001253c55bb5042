import {scaleAmount} from '../pricing/arithmetic.ts';
import {calculateTotals, type PricingPolicy} from '../pricing/pricing.ts';
import type {ExchangeQuote} from './schemas.ts';

export interface DifferenceInput {
  policy: PricingPolicy;
  oldPriceCents: number;
  newPriceCents: number;
  /** What the customer paid for the old ticket. */
  allocatedTotalCents: number;
  isDiscounted: boolean;
  refundableCents: number;
}

export type Difference = Omit<
  ExchangeQuote,
  'settlement' | 'creditShares' | 'needsHolderName'
>;

/** Both totals contain one service fee, so the difference contains none. */
export function calculateDifference({
  policy,
  oldPriceCents,
  newPriceCents,
  allocatedTotalCents,
  isDiscounted,
  refundableCents,
}: DifferenceInput): Difference {
  const oldTotals = calculateTotals([oldPriceCents], policy);
  const newTotals = calculateTotals([newPriceCents], policy);
  const chargeCents = Math.max(newTotals.totalCents - oldTotals.totalCents, 0);

  const fullCreditCents = Math.max(
    oldTotals.totalCents - newTotals.totalCents,
    0,
  );
  const scaledCreditCents =
    isDiscounted && allocatedTotalCents < oldTotals.totalCents
      ? scaleAmount(fullCreditCents, allocatedTotalCents, oldTotals.totalCents)
      : fullCreditCents;
  const creditCents = Math.min(
    scaledCreditCents,
    allocatedTotalCents,
    refundableCents,
  );

  return {
    oldPriceCents,
    newPriceCents,
    priceDifferenceCents: newPriceCents - oldPriceCents,
    feesCents: newTotals.feesCents - oldTotals.feesCents,
    taxCents: newTotals.taxCents - oldTotals.taxCents,
    taxMode: policy.taxMode,
    taxRatePpm: policy.taxRatePpm,
    discountAdjustmentCents: fullCreditCents - scaledCreditCents,
    limitAdjustmentCents: scaledCreditCents - creditCents,
    differenceCents: chargeCents - creditCents,
  };
}

/** The fees and the tax that actually move: a reduced credit returns them in proportion. */
export function calculateSettledCharges(difference: Difference) {
  const {feesCents, taxCents, differenceCents} = difference;
  const withheldCents =
    difference.discountAdjustmentCents + difference.limitAdjustmentCents;
  if (withheldCents === 0) {
    return {feesCents, taxCents};
  }
  const creditCents = -differenceCents;
  const scaleCharge = (cents: number) =>
    -scaleAmount(-cents, creditCents, creditCents + withheldCents);
  return {feesCents: scaleCharge(feesCents), taxCents: scaleCharge(taxCents)};
}
