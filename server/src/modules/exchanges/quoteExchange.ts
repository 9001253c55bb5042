import type {Database} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {getEvent, listTicketTypes} from '../catalog/queries.ts';
import type {TicketType} from '../catalog/schemas.ts';
import type {PricingPolicy} from '../pricing/pricing.ts';
import {
  assertRefundable,
  getAvailableTicket,
  getOrderBalance,
  splitAmount,
} from '../refunds/balance.ts';
import type {LiveTicket} from '../refunds/balanceQueries.ts';
import type {RefundShare} from '../refunds/schemas.ts';
import {deriveDestination} from '../refunds/startRefund.ts';
import {calculateDifference} from './difference.ts';
import {getTicketOrder} from './readQueries.ts';
import type {ExchangeQuote, ExchangeQuoteRequest} from './schemas.ts';

/** Box-office fees and tax never apply to an order that was sold online. */
const ONLINE_POLICY: PricingPolicy = {
  serviceFeeCents: 0,
  processingFeePpm: 0,
  taxMode: 'none',
  taxRatePpm: 0,
};

async function getNewTicketType(
  db: Database,
  eventId: string,
  oldTicket: LiveTicket,
  ticketTypeId: string,
): Promise<TicketType> {
  const field = 'ticketTypeId';
  if (ticketTypeId === oldTicket.ticketTypeId) {
    throw new ProblemError(
      'invalid_request',
      `${field} must differ from the ticket's current type.`,
      {field},
    );
  }
  const [ticketType] = await listTicketTypes(db, eventId, [ticketTypeId]);
  if (!ticketType) {
    throw new ProblemError(
      'ticket_type_unavailable',
      `${field} is not on sale in this event.`,
      {field, ticketTypeId},
    );
  }
  return ticketType;
}

function deriveSettlement(
  differenceCents: number,
  creditShares: RefundShare[],
): ExchangeQuote['settlement'] {
  if (differenceCents < 0) {
    return `credited_${deriveDestination(creditShares)}`;
  }
  return differenceCents > 0 ? 'collected' : 'none';
}

/** Prices the exchange under the event's current policy. Stock is not checked or reserved. */
export async function quoteExchange(
  db: Database,
  ticketId: string,
  {ticketTypeId, destination = 'card'}: ExchangeQuoteRequest,
): Promise<{quote: ExchangeQuote; oldTicket: LiveTicket}> {
  const order = await getTicketOrder(db, ticketId);
  const event = await getEvent(db, order.eventId);
  if (event.isArchived) {
    throw new ProblemError('event_archived', 'The event is archived.');
  }
  const balance = await getOrderBalance(db, order.id);
  const oldTicket = getAvailableTicket(balance, ticketId);
  const newType = await getNewTicketType(db, event.id, oldTicket, ticketTypeId);

  const difference = calculateDifference({
    policy: order.isOnline ? ONLINE_POLICY : event.pricingPolicy,
    oldPriceCents: oldTicket.priceCents,
    newPriceCents: newType.priceCents,
    allocatedTotalCents: oldTicket.allocatedTotalCents,
    isDiscounted: order.isDiscounted,
    refundableCents: balance.refundableCents,
  });
  const creditCents = Math.max(-difference.differenceCents, 0);
  assertRefundable(balance, creditCents);
  const creditShares = splitAmount(creditCents, destination, balance.cards);

  const quote = {
    ...difference,
    settlement: deriveSettlement(difference.differenceCents, creditShares),
    creditShares,
    needsHolderName: newType.requiresHolder && !oldTicket.holderName,
  };
  return {quote, oldTicket};
}
