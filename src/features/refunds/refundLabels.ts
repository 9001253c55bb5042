import type {Refund, RefundShare, RefundTicket} from '../../api/generatedApi';
import {formatEventTimestamp} from '../../utils/eventTime';
import {formatCount} from '../../utils/text';
import {describeCard} from '../checkout/paymentLabels';
import {listTicketQuantities} from '../orders/tickets';

/** "Visa •••• 4242" or "Voucher". */
export function describeShare(share: RefundShare): string {
  return share.destination === 'voucher' ? 'Voucher' : describeCard(share);
}

/** "To card", "To voucher" or "To card and voucher". */
export function describeDestination({parts, destination}: Refund): string {
  const destinations = new Set(parts.map(part => part.destination));
  return `To ${[...destinations].sort().join(' and ') || destination}`;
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
  if (deniedBy) {
    return `${status === 'failed' ? 'Dismissed' : 'Denied'} by ${deniedBy}`;
  }
  return status === 'failed' || !approvedBy
    ? 'Replaced by another refund'
    : `Approved by ${approvedBy}`;
}
