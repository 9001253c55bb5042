import type {Context} from '../../context.ts';
import {runIdempotently, type IdempotencyKey} from '../../http/idempotency.ts';
import {ProblemError} from '../../http/problem.ts';
import type {Actor} from '../auth/actor.ts';
import {
  assertRefundable,
  assertWithinLimit,
  getAvailableTicket,
  getOrderBalance,
  splitAmount,
} from './balance.ts';
import {getOrderAmounts} from './balanceQueries.ts';
import {cancelRefundParts, insertRefundParts} from './partQueries.ts';
import {sendRefund} from './processorCalls.ts';
import {markRefundApproved, markRefundDenied} from './queries.ts';
import {auditRefund, lockRefund, type LockedRefund} from './refundProgress.ts';
import type {
  Refund,
  RefundRetryRequest,
  RefundShare,
  RefundStatus,
} from './schemas.ts';
import {deriveDestination, startRefund} from './startRefund.ts';

export interface Decision {
  actor: Actor;
  idempotencyKey: IdempotencyKey;
  refundId: string;
}

/** Of two approvers, the second waits for the lock and finds the refund decided. */
async function decideRefund(
  context: Context,
  {idempotencyKey, refundId}: Decision,
  expectedStatuses: RefundStatus[],
  applyDecision: (locked: LockedRefund) => Promise<void>,
): Promise<void> {
  const {pool} = context;
  await runIdempotently(pool, idempotencyKey, refundId, async transaction => {
    const locked = await lockRefund(transaction, refundId);
    const {status, needsDecision} = locked.refund;
    if (!needsDecision || !expectedStatuses.includes(status)) {
      throw new ProblemError(
        'refund_already_decided',
        `The refund is ${status} and does not await this decision.`,
      );
    }
    await applyDecision(locked);
  });
  await sendRefund(context, refundId);
}

export function approveRefund(
  context: Context,
  decision: Decision,
): Promise<void> {
  const {actor, refundId} = decision;
  return decideRefund(context, decision, ['requested'], async locked => {
    const {transaction, order, refund} = locked;
    const {amountCents, destination} = refund;
    // The refundable amount already has this refund deducted.
    const {refundableCents} = await getOrderAmounts(transaction, order.id);
    assertWithinLimit(amountCents, refundableCents + amountCents);

    await markRefundApproved(transaction, refundId, actor.email, destination);
    await auditRefund(locked, 'refund_approval', actor.email, {note: null});
    await startRefund(transaction, order, refundId);
  });
}

/** Denies a requested refund, or dismisses a failed one. */
export function denyRefund(
  context: Context,
  decision: Decision,
  note: string,
): Promise<void> {
  const {actor, refundId} = decision;
  const statuses: RefundStatus[] = ['requested', 'failed'];
  return decideRefund(context, decision, statuses, async locked => {
    await markRefundDenied(locked.transaction, refundId, actor.email, note);
    await cancelRefundParts(locked.transaction, refundId, 'queued');
    await auditRefund(locked, 'refund_denial', actor.email, {note});
  });
}

/** The failure freed the amount and the tickets, so they are checked again. */
async function getCardsForRetry({
  transaction,
  order,
  refund,
}: LockedRefund): Promise<RefundShare[]> {
  if (refund.kind === 'late_charge') {
    // Its payment is outside the order's balance, and nothing else refunds it.
    return refund.parts;
  }
  const balance = await getOrderBalance(transaction, order.id);
  assertRefundable(balance, refund.failedCents);
  if (!refund.acceptedAt) {
    refund.tickets.forEach(({id}) => getAvailableTicket(balance, id));
  }
  return balance.cards;
}

/** A refund by amount names no ticket, so only the approver can tell whether it replaced this one. */
function assertLaterRefundsConfirmed(
  {laterRefundsCents}: Refund,
  confirmedCents: number,
): void {
  if (laterRefundsCents > confirmedCents) {
    throw new ProblemError(
      'later_refunds_unconfirmed',
      `confirmedLaterRefundsCents is ${confirmedCents}, but later refunds total ${laterRefundsCents}.`,
      {field: 'confirmedLaterRefundsCents'},
    );
  }
}

/** Replaces the failed parts with new ones, to the card again or to a voucher. */
export function retryRefund(
  context: Context,
  decision: Decision,
  {destination, confirmedLaterRefundsCents = 0}: RefundRetryRequest,
): Promise<void> {
  const {actor, refundId} = decision;
  return decideRefund(context, decision, ['failed'], async locked => {
    const {transaction, order, refund} = locked;
    const cards = await getCardsForRetry(locked);
    assertLaterRefundsConfirmed(refund, confirmedLaterRefundsCents);
    const shares = splitAmount(refund.failedCents, destination, cards);
    const paidParts = refund.parts.filter(({status}) => status === 'succeeded');

    await cancelRefundParts(transaction, refundId, 'failed');
    await insertRefundParts(transaction, refundId, shares);
    await markRefundApproved(
      transaction,
      refundId,
      actor.email,
      deriveDestination([...paidParts, ...shares]),
    );
    await auditRefund(locked, 'refund_retry', actor.email, {
      amountCents: refund.failedCents,
      destination,
      note: null,
    });
    await startRefund(transaction, order, refundId, {isRetry: true});
  });
}
