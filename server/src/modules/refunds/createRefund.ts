import {randomUUID} from 'node:crypto';
import type {Context} from '../../context.ts';
import {runIdempotently, type IdempotencyKey} from '../../http/idempotency.ts';
import {ProblemError} from '../../http/problem.ts';
import type {Actor} from '../auth/actor.ts';
import {lockOrder} from '../orders/queries.ts';
import {sendRefund} from './processorCalls.ts';
import {quoteRefund} from './quoteRefund.ts';
import {getRefund} from './readQueries.ts';
import {auditRefund} from './refundProgress.ts';
import type {RefundRequest} from './schemas.ts';
import {insertRefundWithParts, startRefund} from './startRefund.ts';

function assertExpectedAmount(
  amountCents: number,
  {expectedAmountCents = amountCents}: RefundRequest,
): void {
  if (amountCents !== expectedAmountCents) {
    throw new ProblemError(
      'total_changed',
      `expectedAmountCents is ${expectedAmountCents}, but the refund is ${amountCents}.`,
      {field: 'expectedAmountCents', totalCents: amountCents},
    );
  }
}

/** Reserves the amount and the tickets, pays unless approval is needed, and returns the id. */
export async function createRefund(
  context: Context,
  actor: Actor,
  idempotencyKey: IdempotencyKey,
  orderId: string,
  request: RefundRequest,
): Promise<string> {
  const newId = randomUUID();
  const refundId = await runIdempotently(
    context.pool,
    idempotencyKey,
    newId,
    async transaction => {
      const order = await lockOrder(transaction, orderId);
      const {amountCents, shares, tickets, needsApproval} = await quoteRefund(
        transaction,
        actor.role,
        orderId,
        request,
      );
      assertExpectedAmount(amountCents, request);

      await insertRefundWithParts(
        transaction,
        {
          id: newId,
          orderId,
          kind: 'refund',
          exchangeId: null,
          ticketIds: tickets.map(({id}) => id),
          reason: request.reason,
          status: needsApproval ? 'requested' : 'approved',
          requestedBy: actor.email,
        },
        shares,
      );
      await auditRefund(
        {transaction, order, refund: await getRefund(transaction, newId)},
        'refund_request',
        actor.email,
        {request},
      );
      if (!needsApproval) {
        await startRefund(transaction, order, newId);
      }
    },
  );
  await sendRefund(context, refundId);
  return refundId;
}
