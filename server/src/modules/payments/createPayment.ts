import {randomUUID} from 'node:crypto';
import type {Context} from '../../context.ts';
import {runTransaction} from '../../db/query.ts';
import {runIdempotently, type IdempotencyKey} from '../../http/idempotency.ts';
import {ProblemError} from '../../http/problem.ts';
import type {Actor} from '../auth/actor.ts';
import {getVoucherByCode} from '../vouchers/vouchers.ts';
import {requestCancellation} from './cancellation.ts';
import {beginCardPayment, payByVoucher} from './insertPayment.ts';
import {lockPayable, type Payable} from './payable.ts';
import {sendFirstCharge, synchronizePayment} from './processorCalls.ts';
import type {PaymentIntentRequest} from './schemas.ts';

function assertAwaitingPayment(payable: Payable): void {
  if (payable.status === 'paid') {
    throw new ProblemError('order_already_paid', 'Nothing is due.');
  }
  if (payable.pendingPaymentId) {
    throw new ProblemError(
      'payment_in_progress',
      `Payment ${payable.pendingPaymentId} has no final state yet.`,
      {paymentId: payable.pendingPaymentId},
    );
  }
  if (payable.status === 'failed' || payable.isExpired) {
    throw new ProblemError(
      'order_expired',
      'The reservation has expired or was cancelled.',
    );
  }
}

async function resolveVoucherId(
  {pool}: Context,
  actor: Actor,
  {method, voucherCode}: PaymentIntentRequest,
): Promise<string | null> {
  if (method !== 'voucher') {
    return null;
  }
  if (!voucherCode) {
    throw new ProblemError(
      'invalid_request',
      'voucherCode is required when method is voucher.',
      {field: 'voucherCode'},
    );
  }
  const voucher = await getVoucherByCode(pool, actor, voucherCode);
  return voucher.id;
}

/**
 * Tries to end the payment that blocked a new one. The order's own is cancelled.
 * Another order's is only read again: it may have ended after its phone left.
 */
async function resolveBlockingPayment(
  context: Context,
  actor: Actor,
  error: unknown,
): Promise<void> {
  const paymentId = error instanceof ProblemError && error.extensions.paymentId;
  if (!paymentId) {
    throw error;
  }
  if (error.code === 'payment_in_progress') {
    await runTransaction(context.pool, transaction =>
      requestCancellation(transaction, actor, paymentId),
    );
  }
  await synchronizePayment(context, paymentId);
}

/** Starts one attempt to pay the amount due, and returns the payment's id. */
export async function createPayment(
  context: Context,
  actor: Actor,
  idempotencyKey: IdempotencyKey,
  orderId: string,
  request: PaymentIntentRequest,
): Promise<string> {
  const voucherId = await resolveVoucherId(context, actor, request);
  const newId = randomUUID();
  const payableKey = {orderId, exchangeId: request.exchangeId ?? null};

  const commitPayment = () =>
    runIdempotently(context.pool, idempotencyKey, newId, async transaction => {
      const payable = await lockPayable(transaction, payableKey);
      assertAwaitingPayment(payable);
      const attempt = {paymentId: newId, actor, payable, request};
      if (voucherId) {
        await payByVoucher(transaction, attempt, voucherId);
      } else {
        await beginCardPayment(context, transaction, attempt);
      }
    });

  let paymentId: string;
  try {
    paymentId = await commitPayment();
  } catch (error) {
    await resolveBlockingPayment(context, actor, error);
    paymentId = await commitPayment();
  }

  const isReplay = paymentId !== newId;
  if (isReplay) {
    await synchronizePayment(context, paymentId);
  } else if (request.method === 'card_present') {
    await sendFirstCharge(context, paymentId);
  }
  return paymentId;
}
