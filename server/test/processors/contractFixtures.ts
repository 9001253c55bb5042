import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll} from 'vitest';
import {createFakeCardToken} from '../../dev/processors/fakeCardToken.ts';
import {
  startFakeProcessors,
  type FakeProcessors,
} from '../../dev/processors/startFakeProcessors.ts';
import {createProcessor} from '../../src/processors/createProcessor.ts';
import type {ProcessorName} from '../../src/processors/paymentProcessor.ts';

export const AMOUNT_CENTS = 5000;

export let fakes: FakeProcessors;

beforeAll(async () => {
  fakes = await startFakeProcessors();
  fakes.defaults.configure({readerDelayMs: 0});
  // Loading Square's SDK would otherwise count against the first test's timeout.
  await import('square');
}, 60_000);

afterAll(() => fakes.close());

function createChargeRequest() {
  return {
    paymentId: randomUUID(),
    orderNumber: '7K4M-2QX9',
    amountCents: AMOUNT_CENTS,
    currency: 'USD',
  };
}

export function createCardRequest(cardToken = createFakeCardToken()) {
  return {...createChargeRequest(), cardToken};
}

export function createRefundRequest(paymentPspRef, amountCents = AMOUNT_CENTS) {
  return {
    refundId: randomUUID(),
    paymentPspRef,
    amountCents,
    currency: 'USD',
    isFullRefund: amountCents === AMOUNT_CENTS,
  };
}

/** Creates an isolated fake merchant and the real adapter for it. */
export function createAccount(psp: ProcessorName, settings = {}) {
  const merchant = fakes.createMerchant({psp});
  merchant.configure(settings);
  const processor = createProcessor(merchant.credentials, fakes.endpoints);

  function createReaderRequest() {
    return {...createChargeRequest(), readerId: merchant.readers[0].id};
  }

  /** Starts a reader payment and returns its `PaymentReference`. */
  async function startPayment(request = createReaderRequest()) {
    const {pspRef} = await processor.startReaderPayment(request);
    return {...request, pspRef};
  }

  /** Polls once if `outcome` is pending, as the payment logic would. */
  function resolveOutcome(request, outcome) {
    const payment = {readerId: null, ...request, pspRef: outcome.pspRef};
    return outcome.status === 'pending'
      ? processor.getPaymentStatus(payment)
      : outcome;
  }

  async function payByReader(request = createReaderRequest()) {
    return resolveOutcome(request, await processor.startReaderPayment(request));
  }

  async function payByCard(request = createCardRequest()) {
    return resolveOutcome(request, await processor.chargeCardToken(request));
  }

  return {
    merchant,
    processor,
    createReaderRequest,
    startPayment,
    payByReader,
    payByCard,
  };
}
