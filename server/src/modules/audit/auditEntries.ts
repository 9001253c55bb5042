import {executeStatement, type Transaction} from '../../db/query.ts';

export const AUDIT_ACTIONS = [
  'order_creation',
  'order_cancellation',
  'order_expiry',
  'sale',
  'payment_intent',
  'payment_confirmation',
  'payment_cancellation',
  'payment_success',
  'payment_failure',
  'late_charge',
  'checkin',
  'checkin_undo',
  'refund_request',
  'refund_approval',
  'refund_denial',
  'refund_retry',
  'refund_pending',
  'refund',
  'refund_failure',
  'exchange_request',
  'exchange_cancellation',
  'exchange_expiry',
  'exchange',
  'email_request',
  'voucher_void',
  'settings_change',
  'import',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/**
 * The request and its result; never a secret or a card token. An order's
 * history shows the named keys.
 */
export interface AuditPayload {
  amountCents?: number;
  ticketId?: string;
  ticketCount?: number;
  note?: string | null;
  [key: string]: unknown;
}

export interface AuditEntry {
  orgId: string;
  action: AuditAction;
  /** For a change that a job completes: the operator who started it. */
  operatorEmail: string;
  orderId: string | null;
  payload: AuditPayload;
}

export async function insertAuditEntry(
  transaction: Transaction,
  {orgId, action, operatorEmail, orderId, payload}: AuditEntry,
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO audit_entries (org_id, action, operator_email, order_id, payload)
     VALUES ($1, $2, $3, $4, $5)`,
    [orgId, action, operatorEmail, orderId, payload],
  );
}
