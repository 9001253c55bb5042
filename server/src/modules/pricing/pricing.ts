import {allocateAmount, scaleAmount, sumAmounts} from './arithmetic.ts';

/** Rates are integers in parts per million: 8.875% is 88750. */
export const PPM = 1_000_000;

export const TAX_MODES = ['none', 'inclusive', 'additive'] as const;
export type TaxMode = (typeof TAX_MODES)[number];

/** An event's box-office policy. A fee that is switched off is 0. */
export interface PricingPolicy {
  serviceFeeCents: number;
  processingFeePpm: number;
  taxMode: TaxMode;
  taxRatePpm: number;
}

export interface Promo {
  kind: 'percent' | 'fixed';
  /** Whole percent or cents, according to `kind`. */
  value: number;
}

export interface Totals {
  subtotalCents: number;
  discountCents: number;
  serviceFeeCents: number;
  processingFeeCents: number;
  feesCents: number;
  taxCents: number;
  totalCents: number;
}

function calculateDiscount(subtotalCents: number, promo?: Promo): number {
  if (!promo) {
    return 0;
  }
  const discountCents =
    promo.kind === 'percent'
      ? scaleAmount(subtotalCents, promo.value, 100)
      : promo.value;
  return Math.min(discountCents, subtotalCents);
}

function calculateTax(
  baseCents: number,
  feesCents: number,
  {taxMode, taxRatePpm}: PricingPolicy,
): number {
  switch (taxMode) {
    case 'none':
      return 0;
    case 'additive':
      return scaleAmount(baseCents + feesCents, taxRatePpm, PPM);
    case 'inclusive':
      // base − base ÷ (1 + rate), rearranged so that it is rounded once.
      return scaleAmount(baseCents, taxRatePpm, PPM + taxRatePpm);
  }
}

/** `ticketPrices` holds one price in cents per ticket. */
export function calculateTotals(
  ticketPrices: number[],
  policy: PricingPolicy,
  promo?: Promo,
): Totals {
  const subtotalCents = sumAmounts(ticketPrices);
  const discountCents = calculateDiscount(subtotalCents, promo);
  const baseCents = subtotalCents - discountCents;
  const serviceFeeCents = policy.serviceFeeCents * ticketPrices.length;
  const processingFeeCents = scaleAmount(
    baseCents,
    policy.processingFeePpm,
    PPM,
  );
  const feesCents = serviceFeeCents + processingFeeCents;
  const taxCents = calculateTax(baseCents, feesCents, policy);
  const addedTaxCents = policy.taxMode === 'additive' ? taxCents : 0;
  return {
    subtotalCents,
    discountCents,
    serviceFeeCents,
    processingFeeCents,
    feesCents,
    taxCents,
    totalCents: baseCents + feesCents + addedTaxCents,
  };
}

/** Each ticket's share of the total, which is what refunding that ticket returns. */
export function allocateTotal(
  ticketPrices: number[],
  policy: PricingPolicy,
  {discountCents, totalCents}: Totals,
): number[] {
  const discounts = allocateAmount(discountCents, ticketPrices);
  const weights = ticketPrices.map(
    (priceCents, index) =>
      priceCents - (discounts[index] ?? 0) + policy.serviceFeeCents,
  );
  return allocateAmount(totalCents, weights);
}
