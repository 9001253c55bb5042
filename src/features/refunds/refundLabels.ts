import type {
  Refund,
  RefundQuote,
  RefundShare,
  RefundTicket,
  Ticket,
} from '../../api/generatedApi';
import {formatEventTimestamp} from '../../utils/eventTime';
import {formatCount} from '../../utils/text';
import {describeCard} from '../checkout/paymentLabels';
import {listTicketQuantities} from '../orders/tickets';
import {getRefundBadge} from './refundPhase';

/** "Visa •••• 4242" or "Voucher". */
export function describeShare(share: RefundShare): string {
  return share.destination === 'voucher' ? 'Voucher' : describeCard(share);
}

/** "To card", "To voucher", "To card and voucher" or, for free tickets, "No payment". */
export function describeDestination(refund: Refund): string {
  if (refund.amountCents === 0) {
    return 'No payment';
  }
  // A denied refund has no parts.
  const destinations = new Set(refund.parts.map(part => part.destination));
  return `To ${[...destinations].sort().join(' and ') || refund.destination}`;
}

/** What the refund is for: "2 × Weekend Pass", "Exchange credit". */
export function describeRefundSubject({kind, tickets}: Refund): string {
  switch (kind) {
    case 'exchange_credit':
      return 'Exchange credit';
    case 'late_charge':
      return 'Late charge returned';
    case 'refund':
      return listTicketQuantities(tickets).join(', ') || 'Part of the order';
  }
}

export function describeRefundFailure({parts}: Refund): string {
  const failedPart = parts.find(part => part.status === 'failed');
  return failedPart?.failureMessage ?? 'The processor refused the refund.';
}

export function describeLaterRefunds(
  {laterRefundsCents}: Refund,
  formatMoney: (cents: number) => string,
): string {
  return `This order has had ${formatMoney(laterRefundsCents)} in other refunds or requests since.`;
}

/** The warning for a refund of checked-in tickets; undefined when none was used. */
export function describeUsedTickets(
  tickets: readonly RefundTicket[],
): string | undefined {
  const checkInTimes = tickets.flatMap(ticket => ticket.checkedInAt ?? []);
  const [firstTime] = checkInTimes;
  if (!firstTime) {
    return undefined;
  }
  if (checkInTimes.length > 1) {
    return `${formatCount(checkInTimes.length, 'ticket')} were already checked in`;
  }
  const time = formatEventTimestamp(firstTime);
  return tickets.length === 1
    ? `Checked in at ${time}`
    : `1 ticket was checked in at ${time}`;
}

/** Who took a refund off the approvers' list. */
export function describeDecision({
  status,
  approvedBy,
  deniedBy,
}: Refund): string {
  return deniedBy
    ? `${status === 'failed' ? 'Dismissed' : 'Denied'} by ${deniedBy}`
    : `Approved by ${approvedBy}`;
}

/** Names the newest of `refunds`, which are newest first; undefined when there is none. */
export function describeEarlierRefunds(
  refunds: readonly Refund[],
  formatMoney: (cents: number) => string,
): string | undefined {
  const [newest] = refunds;
  if (!newest) {
    return undefined;
  }
  const details = `${formatMoney(newest.amountCents)} at ${formatEventTimestamp(newest.createdAt)} by ${newest.requestedBy} · ${getRefundBadge(newest).label}`;
  return refunds.length === 1
    ? `This order already has a refund: ${details}`
    : `This order already has ${refunds.length} refunds. The latest: ${details}`;
}

/** The warning for a selection that the refundable amount no longer covers; otherwise undefined. */
export function describeReducedRefund(
  selectedTickets: readonly Ticket[],
  {amountCents, tickets}: RefundQuote,
  formatMoney: (cents: number) => string,
): string | undefined {
  const selectedCents = selectedTickets.reduce(
    (sum, ticket) => sum + (ticket.allocatedTotalCents ?? 0),
    0,
  );
  const otherCount = tickets.length - selectedTickets.length;
  const limit = `Only ${formatMoney(amountCents)} is left to refund`;
  if (otherCount > 0) {
    return `${limit}, so the order’s ${formatCount(otherCount, 'other ticket')} will stop working too.`;
  }
  return amountCents < selectedCents ? `${limit}.` : undefined;
}
