import {randomUUID} from 'node:crypto';
import type {Context} from '../../context.ts';
import type {Transaction} from '../../db/query.ts';
import {runIdempotently, type IdempotencyKey} from '../../http/idempotency.ts';
import {ProblemError} from '../../http/problem.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import type {Actor} from '../auth/actor.ts';
import {applyStockChanges} from '../catalog/stock.ts';
import {lockOrder, type LockedOrder} from '../orders/queries.ts';
import {RESERVATION_SECONDS} from '../payments/payable.ts';
import {sendRefund} from '../refunds/processorCalls.ts';
import type {RefundShare} from '../refunds/schemas.ts';
import {insertRefundWithParts, startRefund} from '../refunds/startRefund.ts';
import {buildExchangePayload, swapTickets} from './closeExchange.ts';
import {calculateSettledCharges} from './difference.ts';
import {insertPendingExchange} from './queries.ts';
import {quoteExchange} from './quoteExchange.ts';
import {
  getExchangeRow,
  getTicketOrder,
  type ExchangeRow,
} from './readQueries.ts';
import type {ExchangeQuote, ExchangeRequest} from './schemas.ts';

function assertMatchesQuote(
  {ticketTypeId, holder, expectedDifferenceCents}: ExchangeRequest,
  {needsHolderName, differenceCents}: ExchangeQuote,
): void {
  if (needsHolderName && !holder?.name) {
    throw new ProblemError('holder_required', 'holder.name is required.', {
      field: 'holder.name',
      ticketTypeId,
    });
  }
  if (differenceCents !== expectedDifferenceCents) {
    throw new ProblemError(
      'total_changed',
      `expectedDifferenceCents is ${expectedDifferenceCents}, but the difference is ${differenceCents}.`,
      {field: 'expectedDifferenceCents', totalCents: differenceCents},
    );
  }
}

/** Holds one unit of the new ticket type until the difference is paid. */
async function reserveExchange(
  transaction: Transaction,
  {id: exchangeId, orderId, newTicketTypeId}: ExchangeRow,
): Promise<void> {
  await enqueueJob(
    transaction,
    'expire_exchange',
    {orderId, exchangeId},
    {delaySeconds: RESERVATION_SECONDS},
  );
  await applyStockChanges(transaction, [
    {ticketTypeId: newTicketTypeId, quantity: 1},
  ]);
}

/** Swaps at once. A credit is a refund that needs no approval. */
async function settleExchange(
  transaction: Transaction,
  order: LockedOrder,
  exchange: ExchangeRow,
  creditShares: RefundShare[],
): Promise<void> {
  await swapTickets(transaction, order, exchange, exchange.createdBy);
  if (creditShares.length > 0) {
    const refundId = randomUUID();
    await insertRefundWithParts(
      transaction,
      {
        id: refundId,
        orderId: order.id,
        kind: 'exchange_credit',
        exchangeId: exchange.id,
        ticketIds: [],
        reason: `Credit for the exchange to ${exchange.newTicketTypeName}`,
        status: 'approved',
        requestedBy: exchange.createdBy,
      },
      creditShares,
    );
    await startRefund(transaction, order, refundId);
  }
  await applyStockChanges(transaction, [
    {ticketTypeId: exchange.newTicketTypeId, quantity: 1},
    {ticketTypeId: exchange.oldTicketTypeId, quantity: -1},
  ]);
}

/** Returns the exchange's id. One that collects stays pending until it is paid. */
export async function createExchange(
  context: Context,
  actor: Actor,
  idempotencyKey: IdempotencyKey,
  ticketId: string,
  request: ExchangeRequest,
): Promise<string> {
  const newId = randomUUID();

  async function insertExchange(transaction: Transaction) {
    const {id: orderId} = await getTicketOrder(transaction, ticketId);
    const order = await lockOrder(transaction, orderId);
    const {quote, oldTicket} = await quoteExchange(
      transaction,
      ticketId,
      request,
    );
    assertMatchesQuote(request, quote);

    await insertPendingExchange(transaction, {
      ...quote,
      ...calculateSettledCharges(quote),
      id: newId,
      oldTicketId: ticketId,
      newTicketTypeId: request.ticketTypeId,
      holderName: request.holder?.name ?? oldTicket.holderName,
      holderEmail: request.holder?.email ?? oldTicket.holderEmail,
      createdBy: actor.email,
      lifetimeSeconds: RESERVATION_SECONDS,
    });
    const exchange = await getExchangeRow(transaction, newId);
    await insertAuditEntry(transaction, {
      orgId: actor.orgId,
      action: 'exchange_request',
      operatorEmail: actor.email,
      orderId,
      payload: {...buildExchangePayload(exchange), request, quote},
    });

    const {settlement, creditShares} = quote;
    if (settlement === 'collected') {
      await reserveExchange(transaction, exchange);
    } else {
      await settleExchange(transaction, order, exchange, creditShares);
    }
  }

  const {pool} = context;
  const id = await runIdempotently(pool, idempotencyKey, newId, insertExchange);
  const {creditId} = await getExchangeRow(pool, id);
  if (creditId) {
    await sendRefund(context, creditId);
  }
  return id;
}
