import type {Database} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {hasPermission, type Role} from '../auth/permissions.ts';
import {sumAmounts} from '../pricing/arithmetic.ts';
import {
  assertRefundable,
  getAvailableTicket,
  getOrderBalance,
  selectInvalidatedTickets,
  splitAmount,
  type OrderBalance,
} from './balance.ts';
import {getRefundPolicy, listOrderRefunds} from './readQueries.ts';
import type {OrderRefunds, RefundQuote, RefundQuoteRequest} from './schemas.ts';

interface RefundScope {
  amountCents: number;
  ticketIds: string[];
}

function isApprovalNeeded(refundNeedsApproval: boolean, role: Role): boolean {
  return refundNeedsApproval && !hasPermission(role, 'approve_refund');
}

function getTicketScope(
  balance: OrderBalance,
  ticketIds: string[],
): RefundScope {
  const allocatedCents = sumAmounts(
    ticketIds.map(id => getAvailableTicket(balance, id).allocatedTotalCents),
  );
  return {
    amountCents: Math.min(allocatedCents, balance.refundableCents),
    ticketIds,
  };
}

/** Everything that no other refund has claimed. */
function getFullScope(balance: OrderBalance): RefundScope {
  const ticketIds = balance.tickets
    .filter(({hold}) => hold !== 'refund')
    .map(({id}) => getAvailableTicket(balance, id).id);
  if (ticketIds.length === 0 && balance.refundableCents === 0) {
    throw new ProblemError(
      'nothing_to_refund',
      'Every ticket and the whole amount are refunded or in an open refund.',
    );
  }
  return {amountCents: balance.refundableCents, ticketIds};
}

function getScope(
  balance: OrderBalance,
  {ticketIds, amountCents}: RefundQuoteRequest,
): RefundScope {
  if (ticketIds && amountCents) {
    throw new ProblemError(
      'invalid_request',
      'Send ticketIds or amountCents, not both.',
      {field: 'amountCents'},
    );
  }
  if (amountCents) {
    return {amountCents, ticketIds: []};
  }
  return ticketIds ? getTicketScope(balance, ticketIds) : getFullScope(balance);
}

/** Calculates what `request` would refund, or throws the reason why it cannot. */
export async function quoteRefund(
  db: Database,
  role: Role,
  orderId: string,
  request: RefundQuoteRequest,
): Promise<RefundQuote> {
  const {isPaid, refundNeedsApproval} = await getRefundPolicy(db, orderId);
  if (!isPaid) {
    throw new ProblemError('order_not_paid', 'The order has not been paid.');
  }
  const balance = await getOrderBalance(db, orderId);
  const {amountCents, ticketIds} = getScope(balance, request);
  assertRefundable(balance, amountCents);
  return {
    amountCents,
    shares: splitAmount(amountCents, request.destination, balance.cards),
    tickets: selectInvalidatedTickets(
      balance.tickets.filter(({hold}) => hold === null),
      ticketIds,
      amountCents > 0 && amountCents === balance.retainedCents,
    ),
    needsApproval: isApprovalNeeded(refundNeedsApproval, role),
  };
}

export async function getOrderRefunds(
  db: Database,
  role: Role,
  orderId: string,
): Promise<OrderRefunds> {
  const {refundNeedsApproval} = await getRefundPolicy(db, orderId);
  const {refundableCents, cards, tickets} = await getOrderBalance(db, orderId);
  return {
    refundableCents,
    cards,
    needsApproval: isApprovalNeeded(refundNeedsApproval, role),
    ticketHolds: tickets.flatMap(({id, hold}) =>
      hold ? [{ticketId: id, kind: hold}] : [],
    ),
    refunds: await listOrderRefunds(db, orderId),
  };
}
