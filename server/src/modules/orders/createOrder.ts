import {randomUUID} from 'node:crypto';
import type {Context} from '../../context.ts';
import type {Transaction} from '../../db/query.ts';
import {runIdempotently, type IdempotencyKey} from '../../http/idempotency.ts';
import {ProblemError} from '../../http/problem.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {generateCode} from '../../utils/codes.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import type {Actor} from '../auth/actor.ts';
import {applyStockChanges} from '../catalog/stock.ts';
import {RESERVATION_SECONDS} from '../payments/payable.ts';
import {priceCart, type PricedCart} from '../pricing/priceCart.ts';
import {allocateTotal} from '../pricing/pricing.ts';
import {reservePromoUse} from '../pricing/promoCodes.ts';
import {completeSale} from './completeSale.ts';
import {
  insertPendingOrder,
  lockOrder,
  type NewOrder,
  type OrderItem,
} from './queries.ts';
import type {OrderLineRequest, OrderRequest} from './schemas.ts';

type Cart = PricedCart<OrderLineRequest>;

function assertHoldersComplete({lines}: Cart): void {
  lines.forEach(({quantity, holders = [], ticketType}, lineIndex) => {
    const holdersField = `lines.${lineIndex}.holders`;
    if (holders.length > quantity) {
      throw new ProblemError(
        'invalid_request',
        `${holdersField} has more entries than the quantity of ${quantity}.`,
        {field: holdersField},
      );
    }
    for (let index = 0; index < quantity; index++) {
      if (ticketType.requiresHolder && !holders[index]?.name) {
        const field = `${holdersField}.${index}.name`;
        throw new ProblemError('holder_required', `${field} is required.`, {
          field,
          ticketTypeId: ticketType.id,
        });
      }
    }
  });
}

function assertSellable({event, quote}: Cart, expectedTotalCents: number) {
  if (event.isArchived) {
    throw new ProblemError('event_archived', 'The event is archived.');
  }
  if (quote.totalCents !== expectedTotalCents) {
    throw new ProblemError(
      'total_changed',
      `expectedTotalCents is ${expectedTotalCents}, but the total is ${quote.totalCents}.`,
      {field: 'expectedTotalCents', totalCents: quote.totalCents},
    );
  }
}

function buildItems({event, lines, ticketPrices, quote}: Cart): OrderItem[] {
  const allocations = allocateTotal(ticketPrices, event.pricingPolicy, quote);
  return lines
    .flatMap(({quantity, holders, ticketType}) =>
      Array.from({length: quantity}, (_, index) => ({
        ticketTypeId: ticketType.id,
        priceCents: ticketType.priceCents,
        holderName: holders?.[index]?.name ?? null,
        holderEmail: holders?.[index]?.email ?? null,
      })),
    )
    .map((item, index) => ({
      ...item,
      allocatedTotalCents: allocations[index] ?? 0,
    }));
}

async function insertWithUniqueNumber(
  transaction: Transaction,
  order: Omit<NewOrder, 'number'>,
): Promise<void> {
  let isInserted = false;
  while (!isInserted) {
    const number = `${generateCode(4)}-${generateCode(4)}`;
    isInserted = await insertPendingOrder(transaction, {...order, number});
  }
}

/** Reserves stock and the promo use, and returns the order's id. A zero total is paid at once. */
export function createOrder(
  {pool}: Context,
  actor: Actor,
  idempotencyKey: IdempotencyKey,
  eventId: string,
  request: OrderRequest,
): Promise<string> {
  const orderId = randomUUID();
  return runIdempotently(pool, idempotencyKey, orderId, async transaction => {
    const cart = await priceCart(transaction, eventId, request);
    assertHoldersComplete(cart);
    assertSellable(cart, request.expectedTotalCents);

    const {event, promo, quote} = cart;
    await insertWithUniqueNumber(transaction, {
      id: orderId,
      eventId,
      customerEmail: request.customerEmail ?? null,
      totals: quote,
      pricingPolicy: event.pricingPolicy,
      promoCodeId: promo?.id ?? null,
      createdBy: actor.email,
      lifetimeSeconds: RESERVATION_SECONDS,
      items: buildItems(cart),
    });
    await insertAuditEntry(transaction, {
      orgId: actor.orgId,
      action: 'order_creation',
      operatorEmail: actor.email,
      orderId,
      payload: {
        ...request,
        amountCents: quote.totalCents,
        ticketCount: cart.ticketPrices.length,
      },
    });

    if (quote.totalCents === 0) {
      const order = await lockOrder(transaction, orderId);
      await completeSale(transaction, order, actor.email);
    } else {
      await enqueueJob(
        transaction,
        'expire_order',
        {orderId},
        {delaySeconds: RESERVATION_SECONDS},
      );
    }

    if (promo) {
      await reservePromoUse(transaction, promo.id);
    }
    await applyStockChanges(transaction, request.lines);
  });
}
