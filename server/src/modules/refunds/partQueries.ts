import {
  executeStatement,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import type {ProcessorName} from '../../processors/paymentProcessor.ts';
import type {RefundShare} from './schemas.ts';

export type NewRefundPart = Pick<RefundShare, 'paymentId' | 'amountCents'>;

export async function insertRefundParts(
  transaction: Transaction,
  refundId: string,
  parts: NewRefundPart[],
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO refund_parts (refund_id, event_id, payment_id, amount_cents)
     SELECT id, event_id, part.*
     FROM refunds, unnest($2::uuid[], $3::int[]) AS part
     WHERE id = $1`,
    [
      refundId,
      parts.map(part => part.paymentId),
      parts.map(part => part.amountCents),
    ],
  );
}

export async function cancelRefundParts(
  transaction: Transaction,
  refundId: string,
  status: 'queued' | 'failed',
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE refund_parts SET status = 'cancelled' WHERE refund_id = $1 AND status = $2`,
    [refundId, status],
  );
}

export interface CardPart {
  id: number;
  refundId: string;
  requestId: string;
  /** Null until the processor has created its refund. */
  pspRef: string | null;
  pspAccountRef: string;
  paymentPspRef: string;
  amountCents: number;
  currency: string;
  isFullRefund: boolean;
}

const CARD_PART_COLUMNS = `part.id, refund_id, request_id, part.psp_ref, payments.psp_account_ref,
  payments.psp_ref AS payment_psp_ref, part.amount_cents, currency,
  part.amount_cents = payments.amount_cents AS is_full_refund`;

/**
 * Returns the parts of an approved refund that are due for a request to the processor.
 * A part that is still to be created there goes to one caller per `delaySeconds`.
 */
export function claimOpenCardParts(
  db: Database,
  refundId: string,
  delaySeconds: number,
) {
  return queryRows<CardPart>(
    db,
    `UPDATE refund_parts AS part
     SET resend_at = CASE WHEN part.psp_ref IS NULL THEN now() + make_interval(secs => $2) END
     FROM refunds, payments, events JOIN organizations ON organizations.id = org_id
     WHERE refunds.id = refund_id AND payments.id = payment_id AND events.id = part.event_id
       AND refund_id = $1 AND refunds.status = 'approved' AND part.status IN ('queued', 'pending')
       AND (part.psp_ref IS NOT NULL OR resend_at IS NULL OR resend_at <= now())
     RETURNING ${CARD_PART_COLUMNS}`,
    [refundId, delaySeconds],
  );
}

export interface SucceededCardPart extends CardPart {
  psp: ProcessorName;
  secondsSinceSuccess: number;
}

export function listSucceededCardParts(db: Database, refundId: string) {
  return queryRows<SucceededCardPart>(
    db,
    `SELECT ${CARD_PART_COLUMNS}, payments.psp,
       extract(epoch FROM now() - succeeded_at)::int AS seconds_since_success
     FROM refund_parts AS part
     JOIN payments ON payments.id = payment_id
     JOIN events ON events.id = part.event_id
     JOIN organizations ON organizations.id = org_id
     WHERE refund_id = $1 AND part.status = 'succeeded' AND part.psp_ref IS NOT NULL`,
    [refundId],
  );
}

export interface PartResult {
  status: 'pending' | 'succeeded' | 'failed';
  pspRef?: string | null;
  failureMessage?: string;
}

/**
 * Returns false, changing nothing, when the part is already final. A succeeded part
 * changes only when the processor has failed the refund with the part's `psp_ref`.
 */
export async function storePartResult(
  transaction: Transaction,
  partId: number,
  {status, pspRef, failureMessage}: PartResult,
): Promise<boolean> {
  const updatedCount = await executeStatement(
    transaction,
    `UPDATE refund_parts
     SET status = $2, psp_ref = coalesce($3, psp_ref), failure_message = $4,
       succeeded_at = CASE WHEN $2 = 'succeeded' THEN now() END
     WHERE id = $1 AND (
       status IN ('queued', 'pending') OR (status = 'succeeded' AND $2 = 'failed' AND psp_ref = $3)
     )`,
    [partId, status, pspRef, failureMessage],
  );
  return updatedCount === 1;
}

/** Gives the part a new `request_id`. Returns false when another caller was first. */
export async function postponePart(
  transaction: Transaction,
  {id, requestId}: CardPart,
  delaySeconds: number,
): Promise<boolean> {
  const updatedCount = await executeStatement(
    transaction,
    `UPDATE refund_parts
     SET status = 'pending', request_id = gen_random_uuid(),
       resend_at = now() + make_interval(secs => $3)
     WHERE id = $1 AND request_id = $2 AND status IN ('queued', 'pending') AND psp_ref IS NULL`,
    [id, requestId, delaySeconds],
  );
  return updatedCount === 1;
}
