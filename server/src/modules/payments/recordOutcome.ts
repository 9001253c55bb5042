import type pg from 'pg';
import {runTransaction, type Transaction} from '../../db/query.ts';
import type {
  PaymentFailureCode,
  PaymentOutcome,
} from '../../processors/paymentProcessor.ts';
import {insertAuditEntry, type AuditAction} from '../audit/auditEntries.ts';
import {addOrderSearchTerms} from '../orders/queries.ts';
import {refundLateCharge} from '../refunds/startRefund.ts';
import {
  applyPaidAmount,
  failPayable,
  lockPayable,
  type Payable,
} from './payable.ts';
import {
  lockPayment,
  markLateCharge,
  markPaymentFailed,
  markPaymentSucceeded,
  storePendingReference,
  type FailedOutcome,
  type SucceededOutcome,
} from './queries.ts';
import {getPayment, type PaymentRow} from './readQueries.ts';

/**
 * An operator who cancels waits for the final state, and gets the receipt if the
 * charge came first. After this long the customer has left: the charge is refunded.
 */
const CANCELLATION_GRACE_SECONDS = 120;

interface LockedPayment {
  transaction: Transaction;
  payable: Payable;
  payment: PaymentRow;
}

function auditPayment(
  {transaction, payable, payment}: LockedPayment,
  action: AuditAction,
  details: object,
): Promise<void> {
  return insertAuditEntry(transaction, {
    orgId: payable.order.orgId,
    action,
    operatorEmail: payment.createdBy,
    orderId: payment.orderId,
    payload: {
      paymentId: payment.id,
      amountCents: payment.amountCents,
      ...details,
    },
  });
}

function createFailure(failureCode: PaymentFailureCode): FailedOutcome {
  return {status: 'failed', pspRef: null, failureCode, failureMessage: null};
}

async function recordFailure(locked: LockedPayment, outcome: FailedOutcome) {
  const {transaction, payable, payment} = locked;
  const failureCode =
    outcome.failureCode === 'cancelled'
      ? (payment.cancelReason ?? 'cancelled')
      : outcome.failureCode;
  await markPaymentFailed(transaction, payment.id, {...outcome, failureCode});
  await auditPayment(locked, 'payment_failure', {
    failureCode,
    note: outcome.failureMessage,
  });
  if (payable.isExpired) {
    await failPayable(transaction, payable);
  }
}

async function recordLateCharge(
  locked: LockedPayment,
  outcome: SucceededOutcome,
) {
  const {transaction, payment} = locked;
  await markLateCharge(transaction, payment.id, outcome);
  await auditPayment(locked, 'late_charge', outcome);
  await refundLateCharge(transaction, payment);
}

async function recordCharge(locked: LockedPayment, outcome: SucceededOutcome) {
  const {transaction, payable, payment} = locked;
  if (payment.status === 'succeeded' || payment.isLateCharge) {
    return;
  }
  if (outcome.cardLast4) {
    await addOrderSearchTerms(transaction, payment.orderId, outcome.cardLast4);
  }

  const isAbandoned =
    payment.cancelReason === 'cancelled' &&
    (payment.secondsSinceCancelRequest ?? 0) > CANCELLATION_GRACE_SECONDS;
  if (payment.status === 'failed') {
    await recordLateCharge(locked, outcome);
  } else if (isAbandoned) {
    await recordFailure(locked, createFailure('cancelled'));
    await recordLateCharge(locked, outcome);
  } else {
    await markPaymentSucceeded(transaction, payment.id, outcome);
    await auditPayment(locked, 'payment_success', outcome);
    await applyPaidAmount(
      transaction,
      payable,
      payment.amountCents,
      payment.createdBy,
    );
  }
}

/** Commits the processor's answer together with all its effects. Repeating it changes nothing. */
export async function recordOutcome(
  pool: pg.Pool,
  knownPayment: PaymentRow,
  outcome: PaymentOutcome,
): Promise<void> {
  if (outcome.status === 'pending') {
    return storePendingReference(pool, knownPayment.id, outcome.pspRef);
  }
  await runTransaction(pool, async transaction => {
    const payable = await lockPayable(transaction, knownPayment);
    const payment = await getPayment(transaction, knownPayment.id);
    const locked = {transaction, payable, payment};
    if (outcome.status === 'succeeded') {
      await recordCharge(locked, outcome);
    } else if (payment.status === 'pending') {
      await recordFailure(locked, outcome);
    }
  });
}

/**
 * Fails a payment of which the processor knows nothing. If another request has
 * sent it since `knownPayment` was read, it stays pending.
 */
export async function recordUnsentFailure(
  pool: pg.Pool,
  knownPayment: PaymentRow,
  failureCode: PaymentFailureCode,
): Promise<void> {
  await runTransaction(pool, async transaction => {
    const payable = await lockPayable(transaction, knownPayment);
    await lockPayment(transaction, knownPayment.id);
    const payment = await getPayment(transaction, knownPayment.id);
    if (
      payment.status === 'pending' &&
      payment.sendCount === knownPayment.sendCount
    ) {
      const locked = {transaction, payable, payment};
      await recordFailure(locked, createFailure(failureCode));
    }
  });
}
