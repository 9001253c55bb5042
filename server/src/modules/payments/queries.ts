import {
  executeStatement,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import type {
  PaymentOutcome,
  ProcessorName,
} from '../../processors/paymentProcessor.ts';
import type {CancelReason, PayableKey} from './readQueries.ts';

export type SucceededOutcome = Extract<PaymentOutcome, {status: 'succeeded'}>;
export type FailedOutcome = Extract<PaymentOutcome, {status: 'failed'}>;

export interface NewPayment extends PayableKey {
  id: string;
  amountCents: number;
  createdBy: string;
}

export interface NewCardPayment extends NewPayment {
  psp: ProcessorName;
  pspAccountRef: string;
  /** Exactly one of these two is set. */
  readerId: string | null;
  cardFormToken: string | null;
}

/** Returns false, inserting nothing, when the reader has another pending payment. */
export async function insertCardPayment(
  transaction: Transaction,
  payment: NewCardPayment,
): Promise<boolean> {
  const usesReader = payment.readerId !== null;
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO payments (
       id, order_id, exchange_id, amount_cents, created_by, psp, psp_account_ref,
       reader_id, card_form_token, method, send_count, status
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, 'pending')
     ON CONFLICT (psp_account_ref, reader_id) WHERE status = 'pending' DO NOTHING`,
    [
      payment.id,
      payment.orderId,
      payment.exchangeId,
      payment.amountCents,
      payment.createdBy,
      payment.psp,
      payment.pspAccountRef,
      payment.readerId,
      payment.cardFormToken,
      usesReader ? 'card_present' : 'manual_card',
      usesReader ? 1 : 0,
    ],
  );
  return insertedCount === 1;
}

export async function insertVoucherPayment(
  transaction: Transaction,
  payment: NewPayment & {voucherId: string},
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO payments (
       id, order_id, exchange_id, amount_cents, created_by, voucher_id, method, status, completed_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, 'voucher', 'succeeded', now())`,
    [
      payment.id,
      payment.orderId,
      payment.exchangeId,
      payment.amountCents,
      payment.createdBy,
      payment.voucherId,
    ],
  );
}

/** Returns the payments that it changed, in the order in which to lock their vouchers. */
export function markVoucherPaymentsFailed(
  transaction: Transaction,
  {orderId, exchangeId}: PayableKey,
) {
  return queryRows<{voucherId: string; amountCents: number; createdBy: string}>(
    transaction,
    `WITH failed AS (
       UPDATE payments SET status = 'failed', failure_code = 'cancelled', completed_at = now()
       WHERE order_id = $1 AND exchange_id IS NOT DISTINCT FROM $2
         AND method = 'voucher' AND status = 'succeeded'
       RETURNING voucher_id, amount_cents, created_by
     )
     SELECT * FROM failed ORDER BY voucher_id`,
    [orderId, exchangeId],
  );
}

/** Returns false when the payment does not await a card. */
export async function storeCardToken(
  transaction: Transaction,
  paymentId: string,
  cardToken: string,
): Promise<boolean> {
  const updatedCount = await executeStatement(
    transaction,
    `UPDATE payments SET card_token = $2, card_form_token = NULL, send_count = 1
     WHERE id = $1 AND card_form_token IS NOT NULL AND cancel_reason IS NULL`,
    [paymentId, cardToken],
  );
  return updatedCount === 1;
}

/** Returns false when the payment is no longer pending and must not be sent. */
export async function incrementSendCount(
  db: Database,
  paymentId: string,
): Promise<boolean> {
  const updatedCount = await executeStatement(
    db,
    `UPDATE payments SET send_count = send_count + 1 WHERE id = $1 AND status = 'pending'`,
    [paymentId],
  );
  return updatedCount === 1;
}

/** Returns true for at most one caller per interval, across all instances. */
export async function claimPoll(
  db: Database,
  paymentId: string,
  intervalMs: number,
): Promise<boolean> {
  const updatedCount = await executeStatement(
    db,
    `UPDATE payments SET polled_at = now()
     WHERE id = $1 AND status = 'pending'
       AND (polled_at IS NULL OR polled_at <= now() - $2 * interval '1 millisecond')`,
    [paymentId, intervalMs],
  );
  return updatedCount === 1;
}

/** Returns false when the payment is final or its cancellation was already requested. */
export async function markCancelRequested(
  db: Database,
  paymentId: string,
  reason: CancelReason,
): Promise<boolean> {
  const updatedCount = await executeStatement(
    db,
    `UPDATE payments SET cancel_reason = $2, cancel_requested_at = now()
     WHERE id = $1 AND status = 'pending'
       AND (cancel_reason IS NULL OR (cancel_reason = 'timed_out' AND $2 = 'cancelled'))`,
    [paymentId, reason],
  );
  return updatedCount === 1;
}

export async function markProcessorUnreachable(
  db: Database,
  paymentId: string,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE payments SET is_processor_unreachable = true WHERE id = $1 AND status = 'pending'`,
    [paymentId],
  );
}

/** A failed payment without a reference takes it too, so that it can be watched. */
export async function storePendingReference(
  db: Database,
  paymentId: string,
  pspRef: string,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE payments SET psp_ref = $2, is_processor_unreachable = false
     WHERE id = $1 AND (status = 'pending' OR psp_ref IS NULL)
       AND (psp_ref IS DISTINCT FROM $2 OR is_processor_unreachable)`,
    [paymentId, pspRef],
  );
}

export async function markPaymentSucceeded(
  transaction: Transaction,
  paymentId: string,
  {pspRef, cardBrand, cardLast4}: SucceededOutcome,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE payments
     SET status = 'succeeded', psp_ref = $2, card_brand = $3, card_last4 = $4,
       card_token = NULL, is_processor_unreachable = false, completed_at = now()
     WHERE id = $1`,
    [paymentId, pspRef, cardBrand, cardLast4],
  );
}

export async function markPaymentFailed(
  transaction: Transaction,
  paymentId: string,
  {pspRef, failureCode, failureMessage}: FailedOutcome,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE payments
     SET status = 'failed', psp_ref = coalesce($2, psp_ref), failure_code = $3,
       failure_message = $4, card_token = NULL, card_form_token = NULL,
       is_processor_unreachable = false, completed_at = now()
     WHERE id = $1`,
    [paymentId, pspRef, failureCode, failureMessage],
  );
}

export async function markLateCharge(
  transaction: Transaction,
  paymentId: string,
  {pspRef, cardBrand, cardLast4}: SucceededOutcome,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE payments SET late_charge_at = now(), psp_ref = $2, card_brand = $3, card_last4 = $4
     WHERE id = $1`,
    [paymentId, pspRef, cardBrand, cardLast4],
  );
}

/** Keeps `send_count` from changing until the transaction ends. */
export async function lockPayment(
  transaction: Transaction,
  paymentId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    'SELECT FROM payments WHERE id = $1 FOR NO KEY UPDATE',
    [paymentId],
  );
}
