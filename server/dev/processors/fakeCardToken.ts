import {randomBytes} from 'node:crypto';

export interface FakeCard {
  brand: 'visa' | 'mastercard';
  last4: string;
}

export const DEFAULT_CARD: FakeCard = {brand: 'visa', last4: '4242'};

const TOKEN_PATTERN = /^fake_(approve|decline)_(visa|mastercard)_(\d{4})_x/;

/** Returns a single-use token that every fake processor accepts. */
export function createFakeCardToken(
  outcome: 'approve' | 'decline' = 'approve',
  card: FakeCard = DEFAULT_CARD,
): string {
  const suffix = randomBytes(9).toString('base64url');
  return `fake_${outcome}_${card.brand}_${card.last4}_x${suffix}`;
}

export function parseFakeCardToken(
  token: string,
): {isApproved: boolean; card: FakeCard} | null {
  const [, outcome, brand, last4] = TOKEN_PATTERN.exec(token) ?? [];
  if (!last4) {
    return null;
  }
  return {
    isApproved: outcome === 'approve',
    card: {brand: brand === 'visa' ? 'visa' : 'mastercard', last4},
  };
}
