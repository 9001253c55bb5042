import type {ProcessorCredentials} from './credentials.ts';
import type {PaymentProcessor} from './paymentProcessor.ts';
import type {ProcessorEndpoints} from './processorEndpoints.ts';
import {StripeProcessor} from './stripe/stripeProcessor.ts';

export type {ProcessorEndpoints};

export function createProcessor(
  credentials: ProcessorCredentials,
  endpoints: ProcessorEndpoints = {},
): PaymentProcessor {
  switch (credentials.psp) {
    case 'stripe':
      return new StripeProcessor(credentials, endpoints);
    default:
      throw new Error(`No adapter for psp ${credentials.psp}.`);
  }
}
