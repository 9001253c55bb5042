import fc from 'fast-check';
import {expect, test} from 'vitest';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {useAfterSaleServer} from '../support/afterSale.ts';
import {createOperations, drainWork, stepArbitrary} from './operations.ts';

const {server, createOffice, listViolations} = useAfterSaleServer();

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 3);
const STEP_COUNT = 60;
const RUN_TIMEOUT_MS = 120_000;

const policyArbitrary = fc.record({
  serviceFeeCents: fc.constantFrom(0, 175),
  processingFeePct: fc.constantFrom(0, 0.029),
  taxMode: fc.constantFrom('none', 'inclusive', 'additive'),
  taxRate: fc.constant(0.08875),
});

async function createScenario(psp, policy) {
  const office = await createOffice({
    psp,
    event: {...policy, refundNeedsApproval: true},
  });
  await office.addPromoCode({code: 'THIRD', kind: 'percent', value: 33});
  await office.addVoucher(2500);
  const ticketTypeIds = [
    office.ticketTypeId,
    await office.addTicketType({priceCents: 0}),
    await office.addTicketType({priceCents: 1999}),
    await office.addTicketType({priceCents: 12000, stock: 4}),
  ];
  const operator = await office.signInAs('box_office');
  const actors = {operator, ticketTypeIds};
  return {office, operations: createOperations(server, office, actors)};
}

test.each(PROCESSOR_NAMES)(
  'random operations at %s keep every invariant after each step',
  {timeout: RUN_COUNT * RUN_TIMEOUT_MS},
  async psp => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });
    const property = fc.asyncProperty(
      policyArbitrary,
      stepsArbitrary,
      async (policy, steps) => {
        const {office, operations} = await createScenario(psp, policy);
        for (const [index, step] of steps.entries()) {
          const label = `step ${index}: ${step.operation}`;
          const response = await operations[step.operation](step);
          expect(response?.status ?? 200, label).toBeLessThan(500);
          expect(await listViolations(), label).toEqual([]);
        }
        await drainWork(server, office);
        expect(await listViolations({isDrained: true})).toEqual([]);
      },
    );

    // A violation stays in the database, so shrinking would only see it again.
    await fc.assert(property, {
      seed: SEED + PROCESSOR_NAMES.indexOf(psp),
      numRuns: RUN_COUNT,
      endOnFailure: true,
      unbiased: true,
    });
  },
);
