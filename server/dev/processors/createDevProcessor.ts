import {createProcessor} from '../../src/processors/createProcessor.ts';
import type {ProcessorCredentials} from '../../src/processors/credentials.ts';
import type {PaymentProcessor} from '../../src/processors/paymentProcessor.ts';
import type {ProcessorEndpoints} from '../../src/processors/processorEndpoints.ts';
import {createFakeCardForm} from './fakeCardForm.ts';

/** Returns the real adapter, with the fake card form in place of hosted fields. */
export function createDevProcessor(
  credentials: ProcessorCredentials,
  endpoints: ProcessorEndpoints,
): PaymentProcessor {
  const processor = createProcessor(credentials, endpoints);
  processor.createCardForm = async request => createFakeCardForm(request);
  return processor;
}
