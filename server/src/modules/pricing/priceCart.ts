import type {Database} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {MAX_AMOUNT_CENTS} from '../../http/schemaTypes.ts';
import {getEvent, listTicketTypes, type EventRow} from '../catalog/queries.ts';
import type {TicketType} from '../catalog/schemas.ts';
import {calculateTotals} from './pricing.ts';
import {getUsablePromoCode, type PromoCode} from './promoCodes.ts';
import type {Quote, QuoteLine} from './schemas.ts';

export interface PricedCart<Line> {
  event: EventRow;
  lines: (Line & {ticketType: TicketType})[];
  /** One price per ticket, in line order. */
  ticketPrices: number[];
  promo: PromoCode | undefined;
  quote: Quote;
}

async function attachTicketTypes<Line extends QuoteLine>(
  db: Database,
  eventId: string,
  lines: Line[],
) {
  const ticketTypeIds = lines.map(line => line.ticketTypeId);
  const ticketTypes = await listTicketTypes(db, eventId, ticketTypeIds);
  return lines.map((line, index) => {
    const {ticketTypeId} = line;
    const field = `lines.${index}.ticketTypeId`;
    if (ticketTypeIds.indexOf(ticketTypeId) < index) {
      throw new ProblemError(
        'invalid_request',
        `${field} repeats an earlier line.`,
        {field},
      );
    }
    const ticketType = ticketTypes.find(({id}) => id === ticketTypeId);
    if (!ticketType) {
      throw new ProblemError(
        'ticket_type_unavailable',
        `${field} is not on sale in this event.`,
        {field, ticketTypeId},
      );
    }
    return {...line, ticketType};
  });
}

/** Prices a cart under the event's current policy. Stock is not checked or reserved. */
export async function priceCart<Line extends QuoteLine>(
  db: Database,
  eventId: string,
  cart: {lines: Line[]; promoCode?: string},
): Promise<PricedCart<Line>> {
  const event = await getEvent(db, eventId);
  const lines = await attachTicketTypes(db, eventId, cart.lines);
  const promo = cart.promoCode
    ? await getUsablePromoCode(db, event, cart.promoCode)
    : undefined;

  const ticketPrices = lines.flatMap(({quantity, ticketType}) =>
    Array<number>(quantity).fill(ticketType.priceCents),
  );
  const totals = calculateTotals(ticketPrices, event.pricingPolicy, promo);
  if (Math.max(totals.subtotalCents, totals.totalCents) > MAX_AMOUNT_CENTS) {
    throw new ProblemError(
      'amount_too_large',
      `The amount of lines exceeds ${MAX_AMOUNT_CENTS} cents.`,
      {field: 'lines', limitCents: MAX_AMOUNT_CENTS},
    );
  }

  const {taxMode, taxRatePpm} = event.pricingPolicy;
  const quote = {...totals, taxMode, taxRatePpm, promo: promo ?? null};
  return {event, lines, ticketPrices, promo, quote};
}
