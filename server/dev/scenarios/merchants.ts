import {queryRows} from '../../src/db/query.ts';
import type {ProcessorName} from '../../src/processors/paymentProcessor.ts';
import type {DevContext} from '../devContext.ts';
import type {FakeMerchant} from '../processors/fakeMerchant.ts';
import type {FakeProcessors} from '../processors/startFakeProcessors.ts';
import {PROCESSOR_NAMES} from './schemas.ts';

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

/** The fakes keep their state in memory, so a restart rebuilds it from the database. */
export async function restoreMerchants({pool, fakes}: DevContext) {
  const organizations = await queryRows<{id: string}>(
    pool,
    'SELECT id FROM organizations',
  );
  for (const {id} of organizations) {
    for (const psp of PROCESSOR_NAMES) {
      getMerchant(fakes, id, psp, DEMO_READER_LABELS);
    }
  }
}
