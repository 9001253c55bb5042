import pTimeout from 'p-timeout';
import type {Context} from '../../context.ts';
import {runTransaction, type Database} from '../../db/query.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {
  calculatePollDelay,
  calculateRecheckDelay,
} from '../../jobs/pollDelay.ts';
import {
  ProcessorError,
  type RefundOutcome,
} from '../../processors/paymentProcessor.ts';
import {
  DAY_SECONDS,
  REFUND_FAILURE_WINDOW_SECONDS,
} from '../../processors/watchWindows.ts';
import {
  claimOpenCardParts,
  listSucceededCardParts,
  postponePart,
  storePartResult,
  type CardPart,
  type SucceededCardPart,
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

/** How long after its window a part's last recheck is repeated while the processor gives no answer. */
const UNANSWERED_EXTENSION_SECONDS = 30 * DAY_SECONDS;

/** Commits the processor's answer together with all its effects. Repeating it changes nothing. */
async function recordRefundOutcome(
  {pool}: Context,
  part: CardPart,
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

/** No transaction is open during the call. Without an answer, returns false and leaves the part unchanged. */
async function synchronizePart(
  context: Context,
  part: CardPart,
): Promise<boolean> {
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
    return true;
  } catch (error) {
    if (!(error instanceof ProcessorError)) {
      throw error;
    }
    logger.warn({err: error, refundId: part.refundId}, 'processor call failed');
    return false;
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

/** Reads the succeeded parts that can still fail. Returns those that need another read. */
async function recheckSucceededParts(
  context: Context,
  refundId: string,
): Promise<SucceededCardPart[]> {
  const parts = (await listSucceededCardParts(context.pool, refundId)).filter(
    ({psp}) => REFUND_FAILURE_WINDOW_SECONDS[psp] > 0,
  );
  const hasAnswer = await Promise.all(
    parts.map(part => synchronizePart(context, part)),
  );
  return parts.filter(
    ({psp, secondsSinceSuccess}, index) =>
      secondsSinceSuccess <
      REFUND_FAILURE_WINDOW_SECONDS[psp] +
        (hasAnswer[index] ? 0 : UNANSWERED_EXTENSION_SECONDS),
  );
}

/**
 * The job that follows an approved refund, with or without the phone: until its parts
 * are final, and then for as long as the processor can fail a succeeded one.
 */
export async function reconcileRefund(
  context: Context,
  {refundId}: {refundId: string},
): Promise<void> {
  const {pool} = context;
  await synchronizeRefund(context, refundId);
  // Read before the parts, so that a part that succeeds in between is still followed.
  const {status, ageSeconds} = await getRefund(pool, refundId);
  const watchedParts = await recheckSucceededParts(context, refundId);
  if (status === 'approved') {
    await scheduleRefundReconciliation(pool, refundId, ageSeconds);
  } else if (watchedParts.length > 0) {
    const delaySeconds = calculateRecheckDelay(ageSeconds, DAY_SECONDS);
    await enqueueJob(pool, 'reconcile_refund', {refundId}, {delaySeconds});
  }
}
