// Products of cents and rates can exceed 2^53, so they are computed as bigint.

/** `amount × numerator ÷ denominator`, rounded half up. All are non-negative integers. */
export function scaleAmount(
  amount: number,
  numerator: number,
  denominator: number,
): number {
  const divisor = BigInt(denominator);
  return Number(
    (2n * BigInt(amount) * BigInt(numerator) + divisor) / (2n * divisor),
  );
}

export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/**
 * Splits `amount` in proportion to `weights` by largest remainder, so that the
 * shares sum to `amount`. A tie goes to the lower index.
 */
export function allocateAmount(amount: number, weights: number[]): number[] {
  if (amount === 0) {
    return weights.map(() => 0);
  }
  const totalWeight = BigInt(sumAmounts(weights));
  const shares = weights.map(weight => {
    const product = BigInt(amount) * BigInt(weight);
    return {
      cents: Number(product / totalWeight),
      remainder: Number(product % totalWeight),
    };
  });
  const unallocatedCents = amount - sumAmounts(shares.map(({cents}) => cents));
  const byRemainder = shares.toSorted((a, b) => b.remainder - a.remainder);
  for (const share of byRemainder.slice(0, unallocatedCents)) {
    share.cents += 1;
  }
  return shares.map(({cents}) => cents);
}
