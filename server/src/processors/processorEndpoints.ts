export const DEFAULT_TIMEOUT_MS = 10_000;

/** Overrides for the processors' public API addresses and the request timeout. */
export interface ProcessorEndpoints {
  stripeUrl?: string;
  squareUrl?: string;
  braintreeUrl?: string;
  timeoutMs?: number;
}
