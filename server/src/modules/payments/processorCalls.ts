import pTimeout from 'p-timeout';
import type {Context} from '../../context.ts';
import {
  ProcessorError,
  type PaymentOutcome,
  type PaymentProcessor,
} from '../../processors/paymentProcessor.ts';
import {incrementSendCount, markProcessorUnreachable} from './queries.ts';
import {getPayment, type PaymentRow} from './readQueries.ts';
import {recordOutcome, recordUnsentFailure} from './recordOutcome.ts';

/**
 * One request can wait for two calls and must end within the app's 15-second
 * timeout. A slower call continues, and its outcome is still recorded.
 */
const RESPONSE_DEADLINE_MS = 6_000;

export function getPaymentProcessor(
  {pool, processors}: Context,
  {id, pspAccountRef}: PaymentRow,
): Promise<PaymentProcessor> {
  if (!pspAccountRef) {
    throw new Error(`Payment ${id} has no pspAccountRef.`);
  }
  return processors.getProcessor(pool, pspAccountRef);
}

function requestCharge(
  processor: PaymentProcessor,
  payment: PaymentRow,
): Promise<PaymentOutcome> {
  const {id, orderNumber, amountCents, currency, readerId, cardToken} = payment;
  const charge = {paymentId: id, orderNumber, amountCents, currency};
  if (readerId) {
    return processor.startReaderPayment({...charge, readerId});
  }
  if (cardToken) {
    return processor.chargeCardToken({...charge, cardToken});
  }
  throw new Error(`Payment ${id} has neither readerId nor cardToken.`);
}

function requestStatus(
  processor: PaymentProcessor,
  payment: PaymentRow,
  pspRef: string,
): Promise<PaymentOutcome> {
  const {id, readerId, amountCents, currency} = payment;
  const reference = {paymentId: id, pspRef, readerId, amountCents, currency};
  return payment.status === 'pending' && payment.cancelReason
    ? processor.cancelPayment(reference)
    : processor.getPaymentStatus(reference);
}

/** No transaction is open during `call`. Without an answer, the payment stays pending. */
async function callProcessor(
  context: Context,
  payment: PaymentRow,
  call: (processor: PaymentProcessor) => Promise<PaymentOutcome>,
  {isFirstSend = false} = {},
): Promise<void> {
  const {pool, logger} = context;
  const processor = await getPaymentProcessor(context, payment);

  async function callAndRecord() {
    try {
      await recordOutcome(pool, payment, await call(processor));
    } catch (error) {
      if (!(error instanceof ProcessorError)) {
        throw error;
      }
      logger.warn({err: error, paymentId: payment.id}, 'processor call failed');
      await markProcessorUnreachable(pool, payment.id);
      if (isFirstSend && !error.mayHaveTakenEffect) {
        await recordUnsentFailure(pool, payment, 'processor_unavailable');
      }
    }
  }

  await pTimeout(callAndRecord(), {
    milliseconds: RESPONSE_DEADLINE_MS,
    fallback: () => markProcessorUnreachable(pool, payment.id),
  });
}

/** For the one request whose transaction set the payment's `send_count` to 1. */
export async function sendFirstCharge(
  context: Context,
  paymentId: string,
): Promise<void> {
  const payment = await getPayment(context.pool, paymentId);
  if (payment.status === 'pending' && payment.sendCount === 1) {
    await callProcessor(
      context,
      payment,
      processor => requestCharge(processor, payment),
      {isFirstSend: true},
    );
  }
}

/** Takes a payment one step toward its final state: resends, cancels or reads it. */
export async function synchronizePayment(
  context: Context,
  paymentId: string,
): Promise<void> {
  const {pool} = context;
  const payment = await getPayment(pool, paymentId);
  const {pspRef, status} = payment;
  if (status === 'succeeded' || payment.isLateCharge) {
    return;
  }

  if (pspRef) {
    await callProcessor(context, payment, processor =>
      requestStatus(processor, payment, pspRef),
    );
  } else if (payment.sendCount === 0) {
    // Manual entry without a card so far.
    if (payment.cancelReason) {
      await recordUnsentFailure(pool, payment, 'cancelled');
    }
  } else if (await incrementSendCount(pool, paymentId)) {
    // The answer to the charge request was lost. The same idempotency key recovers it.
    await callProcessor(context, payment, async processor => {
      const outcome = await requestCharge(processor, payment);
      return outcome.status === 'pending'
        ? requestStatus(processor, payment, outcome.pspRef)
        : outcome;
    });
  }
}
