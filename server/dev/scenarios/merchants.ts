import type {ProcessorName} from '../../src/processors/paymentProcessor.ts';
import type {FakeMerchant} from '../processors/fakeMerchant.ts';
import type {FakeProcessors} from '../processors/startFakeProcessors.ts';

export const DEMO_READER_LABELS = ['North Door reader', 'Main Lobby reader'];

/**
 * An organization has one fake merchant per processor. Its name, and so its
 * credentials, derive from the organization's id and survive a restart.
 */
export function getMerchant(
  fakes: FakeProcessors,
  orgId: string,
  psp: ProcessorName,
  addedReaderLabels: string[] = [],
): FakeMerchant {
  const name = `${psp}-${orgId}`;
  return fakes.createMerchant({psp, name, readerLabels: addedReaderLabels});
}
