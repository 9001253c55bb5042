import type {Database} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {
  getOrderAmounts,
  listLiveTickets,
  listRefundableCards,
  type LiveTicket,
  type OrderAmounts,
} from './balanceQueries.ts';
import type {RefundDestination, RefundShare} from './schemas.ts';

/** What an order can still refund or exchange. Stable under the order's lock. */
export interface OrderBalance extends OrderAmounts {
  cards: RefundShare[];
  tickets: LiveTicket[];
}

export async function getOrderBalance(
  db: Database,
  orderId: string,
): Promise<OrderBalance> {
  const amounts = await getOrderAmounts(db, orderId);
  const cards = await listRefundableCards(db, orderId);
  const tickets = await listLiveTickets(db, orderId);

  // Open refunds that together return everything will invalidate every ticket.
  const isFullRefundOpen =
    amounts.refundableCents === 0 && amounts.retainedCents > 0;
  return {
    ...amounts,
    cards,
    tickets: isFullRefundOpen
      ? tickets.map(ticket => ({...ticket, hold: ticket.hold ?? 'refund'}))
      : tickets,
  };
}

/** Throws unless the ticket is live and in no open refund or exchange. */
export function getAvailableTicket(
  {tickets}: OrderBalance,
  ticketId: string,
): LiveTicket {
  const ticket = tickets.find(({id}) => id === ticketId);
  if (!ticket) {
    throw new ProblemError(
      'ticket_not_valid',
      `Ticket ${ticketId} is refunded, exchanged or not in this order.`,
    );
  }
  if (ticket.hold) {
    throw new ProblemError(
      `${ticket.hold}_pending`,
      `Ticket ${ticketId} is in an open ${ticket.hold}.`,
    );
  }
  return ticket;
}

export function assertWithinLimit(
  amountCents: number,
  limitCents: number,
): void {
  if (amountCents > limitCents) {
    throw new ProblemError(
      'refund_limit_exceeded',
      `amountCents is ${amountCents}, but only ${limitCents} cents are refundable.`,
      {field: 'amountCents', limitCents},
    );
  }
}

export function assertRefundable(
  {refundableCents, tickets}: OrderBalance,
  amountCents: number,
): void {
  assertWithinLimit(amountCents, refundableCents);
  // Returning everything would invalidate a ticket whose exchange is being paid.
  const isFullRefund = amountCents > 0 && amountCents === refundableCents;
  if (isFullRefund && tickets.some(({hold}) => hold === 'exchange')) {
    throw new ProblemError(
      'exchange_pending',
      'The order cannot be refunded in full while an exchange is pending.',
    );
  }
}

/** Fills `cards` in order, if the destination is card. The remainder goes to a voucher. */
export function splitAmount(
  amountCents: number,
  destination: RefundDestination,
  cards: RefundShare[],
): RefundShare[] {
  const shares: RefundShare[] = [];
  let remainingCents = amountCents;
  for (const card of destination === 'card' ? cards : []) {
    const cardCents = Math.min(card.amountCents, remainingCents);
    shares.push({...card, amountCents: cardCents});
    remainingCents -= cardCents;
  }
  shares.push({
    destination: 'voucher',
    amountCents: remainingCents,
    paymentId: null,
    cardBrand: null,
    cardLast4: null,
  });
  return shares.filter(share => share.amountCents > 0);
}

/**
 * The selected tickets, unless the order retains no money afterwards. Then all
 * of them, except free tickets that a selection left out.
 */
export function selectInvalidatedTickets(
  tickets: LiveTicket[],
  selectedIds: string[],
  isFullyRefunded: boolean,
): LiveTicket[] {
  return tickets.filter(
    ({id, allocatedTotalCents}) =>
      selectedIds.includes(id) ||
      (isFullyRefunded &&
        (selectedIds.length === 0 || allocatedTotalCents > 0)),
  );
}
