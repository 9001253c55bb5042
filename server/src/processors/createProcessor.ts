import type {ProcessorCredentials} from './credentials.ts';
import type {PaymentProcessor} from './paymentProcessor.ts';
import {PayPalProcessor} from './paypal/payPalProcessor.ts';
import type {ProcessorEndpoints} from './processorEndpoints.ts';
import {SquareProcessor} from './square/squareProcessor.ts';
import {StripeProcessor} from './stripe/stripeProcessor.ts';

export function createProcessor(
  credentials: ProcessorCredentials,
  endpoints: ProcessorEndpoints = {},
): PaymentProcessor {
  switch (credentials.psp) {
    case 'stripe':
      return new StripeProcessor(credentials, endpoints);
    case 'square':
      return new SquareProcessor(credentials, endpoints);
    case 'paypal':
      return new PayPalProcessor(credentials, endpoints);
  }
}
