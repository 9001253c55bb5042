import type {Context} from '../../context.ts';
import {runTransaction, type Transaction} from '../../db/query.ts';
import {runIdempotently, type IdempotencyKey} from '../../http/idempotency.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import type {Actor} from '../auth/actor.ts';
import {lockOrder} from '../orders/queries.ts';
import {failPayable, lockPayable} from './payable.ts';
import {synchronizePayment} from './processorCalls.ts';
import {markCancelRequested} from './queries.ts';
import {getPayment, type PayableKey} from './readQueries.ts';

/** Records the request; `synchronizePayment` carries it out. */
export async function requestCancellation(
  transaction: Transaction,
  actor: Actor,
  paymentId: string,
): Promise<void> {
  const {orderId} = await getPayment(transaction, paymentId);
  await lockOrder(transaction, orderId);
  if (await markCancelRequested(transaction, paymentId, 'cancelled')) {
    await insertAuditEntry(transaction, {
      orgId: actor.orgId,
      action: 'payment_cancellation',
      operatorEmail: actor.email,
      orderId,
      payload: {paymentId},
    });
  }
}

export async function cancelPayment(
  context: Context,
  actor: Actor,
  idempotencyKey: IdempotencyKey,
  paymentId: string,
): Promise<void> {
  await runIdempotently(context.pool, idempotencyKey, paymentId, transaction =>
    requestCancellation(transaction, actor, paymentId),
  );
  await synchronizePayment(context, paymentId);
}

/**
 * Fails a sale or exchange whose `expires_at` has passed. A pending payment is
 * cancelled and read first, and its outcome decides. `cancellingActor` is null
 * when the reservation ran out.
 */
export async function closeExpiredPayable(
  context: Context,
  key: PayableKey,
  cancellingActor: Actor | null,
): Promise<void> {
  const paymentId = await runTransaction(context.pool, async transaction => {
    const payable = await lockPayable(transaction, key);
    if (payable.status !== 'pending' || !payable.isExpired) {
      return null;
    }
    const {pendingPaymentId, pendingPaymentExchangeId} = payable;
    if (!pendingPaymentId || pendingPaymentExchangeId !== key.exchangeId) {
      await failPayable(transaction, payable);
      return null;
    }
    if (cancellingActor) {
      await requestCancellation(transaction, cancellingActor, pendingPaymentId);
    } else {
      await markCancelRequested(transaction, pendingPaymentId, 'timed_out');
    }
    return pendingPaymentId;
  });
  if (paymentId) {
    await synchronizePayment(context, paymentId);
  }
}
