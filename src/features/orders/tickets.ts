import type {Order, OrderRefunds, Ticket} from '../../api/generatedApi';
import {formatEventTimestamp} from '../../utils/eventTime';
import {formatCount} from '../../utils/text';

const MAX_LISTED_TYPE_COUNT = 6;

const HOLD_LABELS = {
  refund: 'Refund in progress',
  exchange: 'Exchange in progress',
};

/** False once the ticket has been refunded or exchanged. */
export function isActiveTicket({status}: Ticket): boolean {
  return status === 'valid' || status === 'checked_in';
}

/** Names the open refund or exchange that holds `ticket`, if there is one. */
export function describeTicketHold(
  ticket: Ticket,
  orderRefunds: OrderRefunds | undefined,
): string | undefined {
  const hold = orderRefunds?.ticketHolds.find(
    ({ticketId}) => ticketId === ticket.id,
  );
  return hold && HOLD_LABELS[hold.kind];
}

export function formatCheckInTime(checkedInAt: string): string {
  return `In at ${formatEventTimestamp(checkedInAt)}`;
}

/** "Priya Raman · In at 9:40 AM", or "Not used". */
export function describeTicketUse({holderName, checkedInAt}: Ticket): string {
  const use = checkedInAt ? formatCheckInTime(checkedInAt) : 'Not used';
  return holderName ? `${holderName} · ${use}` : use;
}

/** "2 × Weekend Pass", once per ticket type; or one total, when there are many types. */
export function listTicketQuantities(
  tickets: readonly {ticketTypeName: string}[],
): string[] {
  const quantities = new Map<string, number>();
  for (const {ticketTypeName} of tickets) {
    quantities.set(ticketTypeName, (quantities.get(ticketTypeName) ?? 0) + 1);
  }
  if (quantities.size > MAX_LISTED_TYPE_COUNT) {
    return [
      `${formatCount(tickets.length, 'ticket')} of ${quantities.size} types`,
    ];
  }
  return [...quantities].map(([name, quantity]) => `${quantity} × ${name}`);
}

/** The tickets that a new refund or exchange can take. */
export function listAvailableTickets(
  {tickets}: Order,
  orderRefunds: OrderRefunds,
): Ticket[] {
  return tickets.filter(
    ticket =>
      isActiveTicket(ticket) && !describeTicketHold(ticket, orderRefunds),
  );
}

/** A free ticket is refundable although the refundable amount is zero. */
export function hasRefundableItems(
  order: Order,
  orderRefunds: OrderRefunds,
): boolean {
  return (
    orderRefunds.refundableCents > 0 ||
    listAvailableTickets(order, orderRefunds).length > 0
  );
}
