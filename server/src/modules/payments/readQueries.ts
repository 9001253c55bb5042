import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../db/query.ts';
import type {ProcessorName} from '../../processors/paymentProcessor.ts';
import type {PayableStatus, Payment} from './schemas.ts';

export type CancelReason = 'cancelled' | 'timed_out';

export interface PaymentRow extends Payment {
  orderId: string;
  orderNumber: string;
  currency: string;
  psp: ProcessorName | null;
  pspAccountRef: string | null;
  pspRef: string | null;
  cardFormToken: string | null;
  cardToken: string | null;
  sendCount: number;
  isProcessorUnreachable: boolean;
  cancelReason: CancelReason | null;
  createdBy: string;
  ageSeconds: number;
  secondsSinceCancelRequest: number | null;
  secondsSinceCompletion: number | null;
}

const SELECT_PAYMENTS = `
  SELECT payments.id, order_id, number AS order_number, exchange_id, method, payments.status,
    amount_cents, currency, payments.psp, payments.psp_account_ref, psp_ref, reader_id,
    card_brand, card_last4, (SELECT code FROM vouchers WHERE id = voucher_id) AS voucher_code,
    card_form_token, card_token, send_count, is_processor_unreachable, cancel_reason,
    failure_code, failure_message, late_charge_at IS NOT NULL AS is_late_charge,
    payments.created_by, payments.created_at,
    extract(epoch FROM now() - payments.created_at)::int AS age_seconds,
    extract(epoch FROM now() - cancel_requested_at)::int AS seconds_since_cancel_request,
    extract(epoch FROM now() - completed_at)::int AS seconds_since_completion
  FROM payments
  JOIN orders ON orders.id = order_id
  JOIN events ON events.id = event_id
  JOIN organizations ON organizations.id = org_id`;

export function getPayment(db: Database, paymentId: string) {
  return queryRow<PaymentRow>(db, `${SELECT_PAYMENTS} WHERE payments.id = $1`, [
    paymentId,
  ]);
}

export function listOrderPayments(db: Database, orderId: string) {
  return queryRows<PaymentRow>(
    db,
    `${SELECT_PAYMENTS} WHERE order_id = $1 ORDER BY payments.created_at`,
    [orderId],
  );
}

export function findPaymentByCardForm(db: Database, cardFormToken: string) {
  return queryOptionalRow<PaymentRow>(
    db,
    `${SELECT_PAYMENTS} WHERE card_form_token = $1`,
    [cardFormToken],
  );
}

export function findPendingPaymentOnReader(
  db: Database,
  pspAccountRef: string,
  readerId: string,
) {
  return queryOptionalRow<{id: string}>(
    db,
    `SELECT id FROM payments
     WHERE psp_account_ref = $1 AND reader_id = $2 AND status = 'pending'`,
    [pspAccountRef, readerId],
  );
}

/** Identifies a sale (`exchangeId` null) or one of the order's exchanges. */
export interface PayableKey {
  orderId: string;
  exchangeId: string | null;
}

export interface PayableState {
  status: PayableStatus;
  amountDueCents: number;
  expiresAt: Date | null;
  isExpired: boolean;
  /** The order's pending payment, which may belong to another of its payables. */
  pendingPaymentId: string | null;
  pendingPaymentExchangeId: string | null;
}

export function findPayableState(
  db: Database,
  {orderId, exchangeId}: PayableKey,
) {
  // clock_timestamp, not now: this transaction may be older than the cancellation it waited for.
  return queryOptionalRow<PayableState>(
    db,
    `SELECT
       CASE WHEN payable.status IN ('pending', 'failed') THEN payable.status ELSE 'paid' END AS status,
       expires_at,
       coalesce(expires_at <= clock_timestamp(), false) AS is_expired,
       total_cents - (
         SELECT coalesce(sum(amount_cents), 0) FROM payments
         WHERE order_id = $1 AND exchange_id IS NOT DISTINCT FROM $2 AND status = 'succeeded'
       ) AS amount_due_cents,
       pending.id AS pending_payment_id,
       pending.exchange_id AS pending_payment_exchange_id
     FROM (
       SELECT status, expires_at, total_cents FROM orders WHERE id = $1 AND $2::uuid IS NULL
       UNION ALL
       SELECT status, expires_at, difference_cents FROM exchanges WHERE order_id = $1 AND id = $2
     ) AS payable
     LEFT JOIN payments AS pending ON pending.order_id = $1 AND pending.status = 'pending'`,
    [orderId, exchangeId],
  );
}
