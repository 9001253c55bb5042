import {describe, expect, test} from 'vitest';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {
  AMOUNT_CENTS,
  createAccount,
  createRefundRequest,
} from './contractFixtures.ts';

async function createPaidAccount(psp, refundOutcome = 'succeed') {
  const {merchant, processor, payByReader} = createAccount(psp, {
    refundOutcome,
  });
  const {pspRef} = await payByReader();
  return {
    processor,
    refundAmount: amountCents =>
      processor.refundPayment(createRefundRequest(pspRef, amountCents)),
    getRefundedCents: () => merchant.listCharges()[0].refundedCents,
  };
}

describe.each(PROCESSOR_NAMES)('%s refunds', psp => {
  test('a full refund returns the whole charge', async () => {
    const {refundAmount, getRefundedCents} = await createPaidAccount(psp);

    expect((await refundAmount(AMOUNT_CENTS)).status).toBe('succeeded');
    expect(getRefundedCents()).toBe(AMOUNT_CENTS);
  });

  test('two partial refunds of the same amount add up', async () => {
    const {refundAmount, getRefundedCents} = await createPaidAccount(psp);

    await refundAmount(1005);
    await refundAmount(1005);

    expect(getRefundedCents()).toBe(2010);
  });

  test('a refund above the remaining amount fails', async () => {
    const {refundAmount} = await createPaidAccount(psp);
    await refundAmount(3000);

    expect(await refundAmount(3000)).toMatchObject({
      status: 'failed',
      pspRef: null,
    });
  });

  test('a refund that the processor fails has an explanation', async () => {
    const {refundAmount} = await createPaidAccount(psp, 'fail');

    expect(await refundAmount(1000)).toMatchObject({
      status: 'failed',
      failureMessage: expect.stringContaining('could not complete the refund'),
    });
  });

  test.each([
    ['pending', 'pending'],
    ['pending_then_succeed', 'succeeded'],
    ['pending_then_fail', 'failed'],
  ])(
    'a refund that is %s is later read as %s',
    async (outcome, expectedStatus) => {
      const {processor, refundAmount} = await createPaidAccount(psp, outcome);
      const {status, pspRef} = await refundAmount(1000);

      expect(status).toBe('pending');
      expect((await processor.getRefundStatus(pspRef)).status).toBe(
        expectedStatus,
      );
    },
  );

  test('a refund of an unknown charge fails', async () => {
    const {processor} = createAccount(psp);

    const outcome = await processor.refundPayment(
      createRefundRequest('pi_unknown'),
    );

    expect(outcome.status).toBe('failed');
  });
});

describe('paypal before settlement', () => {
  test('a partial refund awaits settlement', async () => {
    const {refundAmount, getRefundedCents} = await createPaidAccount(
      'paypal',
      'not_settled',
    );

    expect(await refundAmount(1000)).toEqual({status: 'awaiting_settlement'});
    expect(getRefundedCents()).toBe(0);
  });

  test('a full refund succeeds as a void', async () => {
    const {processor, refundAmount} = await createPaidAccount(
      'paypal',
      'not_settled',
    );

    const outcome = await refundAmount(AMOUNT_CENTS);

    expect(outcome.status).toBe('succeeded');
    expect(await processor.getRefundStatus(outcome.pspRef)).toEqual(outcome);
  });
});
