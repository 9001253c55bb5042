import {describe, expect, onTestFinished, test} from 'vitest';
import {Value} from 'typebox/value';
import {startFakeProcessors} from '../../dev/processors/startFakeProcessors.ts';
import {createProcessor} from '../../src/processors/createProcessor.ts';
import {ProcessorCredentials} from '../../src/processors/credentials.ts';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {
  AMOUNT_CENTS,
  createAccount,
  createRefundRequest,
  fakes,
} from './contractFixtures.ts';

async function restartMerchant({psp, name}) {
  const restartedFakes = await startFakeProcessors();
  onTestFinished(() => restartedFakes.close());
  const merchant = restartedFakes.createMerchant({psp, name});
  return {merchant, endpoints: restartedFakes.endpoints};
}

describe.each(PROCESSOR_NAMES)('the %s fake', psp => {
  test('issues credentials that match the schema', () => {
    const {credentials} = fakes.createMerchant({psp});

    expect(Value.Check(ProcessorCredentials, credentials)).toBe(true);
  });

  test('keeps reader ids across a restart', async () => {
    const {merchant} = createAccount(psp);

    const restarted = await restartMerchant(merchant);

    expect(restarted.merchant.readers).toEqual(merchant.readers);
  });

  test('refunds a charge that was restored after a restart', async () => {
    const {merchant, payByReader} = createAccount(psp);
    const {pspRef} = await payByReader();
    const restarted = await restartMerchant(merchant);
    restarted.merchant.registerCharge({
      pspRef,
      paymentId: 'restored',
      amountCents: AMOUNT_CENTS,
    });

    const outcome = await createProcessor(
      merchant.credentials,
      restarted.endpoints,
    ).refundPayment(createRefundRequest(pspRef));

    expect(outcome.status).toBe('succeeded');
  });
});

test("one merchant's fault does not affect another", async () => {
  createAccount('stripe', {fault: 'outage'});

  const outcome = await createAccount('stripe').payByReader();

  expect(outcome.status).toBe('succeeded');
});

test('a reader approves by itself after readerDelayMs', async () => {
  const {merchant, startPayment} = createAccount('stripe', {readerDelayMs: 20});

  await startPayment();

  await expect
    .poll(() => merchant.listCharges(), {timeout: 5000})
    .toHaveLength(1);
});
