import type {
  PaymentFailureCode,
  PaymentOutcome,
  ReaderPairing,
} from './paymentProcessor.ts';

/** Keyed by the processors' brand codes, in lowercase and without underscores. */
const CARD_BRAND_NAMES: Record<string, string> = {
  amex: 'American Express',
  americanexpress: 'American Express',
  chinaunionpay: 'UnionPay',
  diners: 'Diners Club',
  discover: 'Discover',
  discoverdiners: 'Diners Club',
  interac: 'Interac',
  jcb: 'JCB',
  mastercard: 'Mastercard',
  unionpay: 'UnionPay',
  visa: 'Visa',
};

export function createSucceededOutcome(
  pspRef: string,
  card: {brand?: string | null; last4?: string | null},
): PaymentOutcome {
  const brandCode = card.brand?.toLowerCase().replaceAll('_', '') ?? '';
  return {
    status: 'succeeded',
    pspRef,
    cardBrand: CARD_BRAND_NAMES[brandCode] ?? null,
    cardLast4: card.last4 ?? null,
  };
}

export function createFailedOutcome(
  pspRef: string | null,
  failureCode: PaymentFailureCode,
  failureMessage: string | null = null,
): PaymentOutcome {
  return {status: 'failed', pspRef, failureCode, failureMessage};
}

export const MISSING_PAIRING_CODE: ReaderPairing = {
  status: 'failed',
  failureMessage: 'Enter the pairing code that the reader shows.',
};
