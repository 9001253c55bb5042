import type {ProcessorName} from './paymentProcessor.ts';

export const HOUR_SECONDS = 60 * 60;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/** How long a succeeded refund is read again, because it can still fail. Zero when it cannot. */
export const REFUND_FAILURE_WINDOW_SECONDS: Record<ProcessorName, number> = {
  // The bank returns a refund up to 30 days after it posts, which is later than its success.
  stripe: 35 * DAY_SECONDS,
  // A refund stays PENDING until Square has the funds, and fails from that status.
  square: 0,
  // A refund succeeds when it is submitted, and the nightly settlement can decline it.
  paypal: 7 * DAY_SECONDS,
};

/** How long a failed reader payment is read again, because it can still be charged. */
export const READER_CHARGE_WINDOW_SECONDS: Record<ProcessorName, number> = {
  // A failed payment is a canceled PaymentIntent, which makes no further charge.
  stripe: 0,
  // A terminal that lost its connection can upload a payment for 24 hours.
  square: DAY_SECONDS,
  // No limit is known, so this is Square's.
  paypal: DAY_SECONDS,
};
