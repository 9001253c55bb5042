import type {Context} from '../../context.ts';
import type {Database} from '../../db/query.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {
  calculatePollDelay,
  calculateRecheckDelay,
} from '../../jobs/pollDelay.ts';
import {
  HOUR_SECONDS,
  READER_CHARGE_WINDOW_SECONDS,
} from '../../processors/watchWindows.ts';
import {synchronizePayment} from './processorCalls.ts';
import {markCancelRequested} from './queries.ts';
import {getPayment, type PaymentRow} from './readQueries.ts';

const MAX_INTERVAL_SECONDS = 300;

/** Frees a reader whose phone never returned. Stripe's card prompt has no timeout of its own. */
const READER_TIMEOUT_SECONDS = 180;

/** How long every failed payment is polled for a late charge. */
const LATE_CHARGE_WINDOW_SECONDS = HOUR_SECONDS;

export function scheduleReconciliation(
  db: Database,
  paymentId: string,
  ageSeconds = 0,
): Promise<void> {
  const delaySeconds = calculatePollDelay(ageSeconds, MAX_INTERVAL_SECONDS);
  return enqueueJob(db, 'reconcile_payment', {paymentId}, {delaySeconds});
}

function needsPolling(payment: PaymentRow): boolean {
  if (payment.status !== 'failed') {
    return payment.status === 'pending';
  }
  // One of several sends may have been refused while another is still unanswered.
  const mayExistAtProcessor = payment.pspRef !== null || payment.sendCount > 1;
  return (
    mayExistAtProcessor &&
    !payment.isLateCharge &&
    (payment.secondsSinceCompletion ?? 0) < LATE_CHARGE_WINDOW_SECONDS
  );
}

/** True for a failed payment that its reader can still charge after polling has ended. */
function needsRecheck(payment: PaymentRow): boolean {
  const {status, isLateCharge, psp, pspRef, readerId} = payment;
  if (status !== 'failed' || isLateCharge || !psp || !pspRef || !readerId) {
    return false;
  }
  return (
    (payment.secondsSinceCompletion ?? 0) < READER_CHARGE_WINDOW_SECONDS[psp]
  );
}

/** The job that follows a card payment to its final state, with or without the phone. */
export async function reconcilePayment(
  context: Context,
  {paymentId}: {paymentId: string},
): Promise<void> {
  const {pool} = context;
  const {status, readerId, ageSeconds} = await getPayment(pool, paymentId);
  if (status === 'succeeded') {
    return;
  }
  if (readerId && ageSeconds >= READER_TIMEOUT_SECONDS) {
    await markCancelRequested(pool, paymentId, 'timed_out');
  }
  await synchronizePayment(context, paymentId);
  const payment = await getPayment(pool, paymentId);
  if (needsPolling(payment)) {
    await scheduleReconciliation(pool, paymentId, ageSeconds);
  } else if (needsRecheck(payment)) {
    const delaySeconds = calculateRecheckDelay(ageSeconds, HOUR_SECONDS);
    await enqueueJob(pool, 'reconcile_payment', {paymentId}, {delaySeconds});
  }
}
