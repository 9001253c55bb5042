import pTimeout from 'p-timeout';
import type {Context} from '../../context.ts';
import {runTransaction, type Database} from '../../db/query.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {calculatePollDelay} from '../../jobs/pollDelay.ts';
import {
  ProcessorError,
  type RefundOutcome,
} from '../../processors/paymentProcessor.ts';
import {
  claimOpenCardParts,
  postponePart,
  storePartResult,
  type OpenCardPart,
} from './partQueries.ts';
import {getRefund} from './readQueries.ts';
import {
  applyRefundProgress,
  auditRefund,
  lockRefund,
} from './refundProgress.ts';

/** Well within the app's 15-second timeout. A slower call continues and is still recorded. */
const RESPONSE_DEADLINE_MS = 10_000;

const MAX_INTERVAL_SECONDS = 60 * 60;

/**
 * Longer than a call's timeout, so that a part's requests never overlap. Otherwise one
 * could be told to wait for settlement, and change `request_id`, while the other pays.
 */
const RESEND_DELAY_SECONDS = 30;

/** Commits the processor's answer together with all its effects. Repeating it changes nothing. */
async function recordRefundOutcome(
  {pool}: Context,
  part: OpenCardPart,
  outcome: RefundOutcome,
): Promise<void> {
  await runTransaction(pool, async transaction => {
    const locked = await lockRefund(transaction, part.refundId);
    const isStored =
      outcome.status === 'awaiting_settlement'
        ? await postponePart(transaction, part, RESEND_DELAY_SECONDS)
        : await storePartResult(transaction, part.id, outcome);
    if (!isStored) {
      return;
    }
    if (outcome.status === 'failed') {
      await auditRefund(locked, 'refund_failure', locked.refund.requestedBy, {
        amountCents: part.amountCents,
        note: outcome.failureMessage,
      });
    }
    await applyRefundProgress(transaction, locked.order, part.refundId);
  });
}

/** No transaction is open during the call. Without an answer, the part stays open. */
async function synchronizePart(
  context: Context,
  part: OpenCardPart,
): Promise<void> {
  const {pool, processors, logger} = context;
  const processor = await processors.getProcessor(pool, part.pspAccountRef);
  const {requestId, paymentPspRef, amountCents, currency, isFullRefund} = part;
  try {
    const outcome = part.pspRef
      ? await processor.getRefundStatus(part.pspRef)
      : await processor.refundPayment({
          refundId: requestId,
          paymentPspRef,
          amountCents,
          currency,
          isFullRefund,
        });
    await recordRefundOutcome(context, part, outcome);
  } catch (error) {
    if (!(error instanceof ProcessorError)) {
      throw error;
    }
    logger.warn({err: error, refundId: part.refundId}, 'processor call failed');
  }
}

/** Takes each card part one step toward its final state: sends, resends or reads it. */
async function synchronizeRefund(
  context: Context,
  refundId: string,
): Promise<void> {
  const parts = await claimOpenCardParts(
    context.pool,
    refundId,
    RESEND_DELAY_SECONDS,
  );
  await Promise.all(parts.map(part => synchronizePart(context, part)));
}

/** For a request, after its commit. It does nothing unless the refund is approved. */
export async function sendRefund(
  context: Context,
  refundId: string,
): Promise<void> {
  await pTimeout(synchronizeRefund(context, refundId), {
    milliseconds: RESPONSE_DEADLINE_MS,
    message: false,
  });
}

export function scheduleRefundReconciliation(
  db: Database,
  refundId: string,
  ageSeconds = 0,
): Promise<void> {
  const delaySeconds = calculatePollDelay(ageSeconds, MAX_INTERVAL_SECONDS);
  return enqueueJob(db, 'reconcile_refund', {refundId}, {delaySeconds});
}

/** The job that follows an approved refund to its final state, with or without the phone. */
export async function reconcileRefund(
  context: Context,
  {refundId}: {refundId: string},
): Promise<void> {
  await synchronizeRefund(context, refundId);
  const {status, ageSeconds} = await getRefund(context.pool, refundId);
  if (status === 'approved') {
    await scheduleRefundReconciliation(context.pool, refundId, ageSeconds);
  }
}
