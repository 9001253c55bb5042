import type {Context} from '../../context.ts';
import type {Database} from '../../db/query.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {calculatePollDelay} from '../../jobs/pollDelay.ts';
import {synchronizePayment} from './processorCalls.ts';
import {markCancelRequested} from './queries.ts';
import {getPayment, type PaymentRow} from './readQueries.ts';

const MAX_INTERVAL_SECONDS = 300;

/** Frees a reader whose phone never returned. Stripe's card prompt has no timeout of its own. */
const READER_TIMEOUT_SECONDS = 180;

/** How long a failed payment is watched for a late charge. */
const LATE_CHARGE_WINDOW_SECONDS = 60 * 60;

export function scheduleReconciliation(
  db: Database,
  paymentId: string,
  ageSeconds = 0,
): Promise<void> {
  const delaySeconds = calculatePollDelay(ageSeconds, MAX_INTERVAL_SECONDS);
  return enqueueJob(db, 'reconcile_payment', {paymentId}, {delaySeconds});
}

function needsAnotherCheck(payment: PaymentRow): boolean {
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
  if (needsAnotherCheck(await getPayment(pool, paymentId))) {
    await scheduleReconciliation(pool, paymentId, ageSeconds);
  }
}
