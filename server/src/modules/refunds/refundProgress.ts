import type {Transaction} from '../../db/query.ts';
import {
  insertAuditEntry,
  type AuditAction,
  type AuditPayload,
} from '../audit/auditEntries.ts';
import {applyStockChanges} from '../catalog/stock.ts';
import {lockOrder, type LockedOrder} from '../orders/queries.ts';
import {selectInvalidatedTickets} from './balance.ts';
import {getOrderAmounts, listLiveTickets} from './balanceQueries.ts';
import {
  dismissSupersededRefunds,
  markTicketsRefunded,
  storeRefundStatus,
  updateOrderStatus,
} from './queries.ts';
import {getRefund, type RefundRow} from './readQueries.ts';
import type {RefundPart, RefundStatus} from './schemas.ts';

export interface LockedRefund {
  transaction: Transaction;
  order: LockedOrder;
  refund: RefundRow;
}

/** A refund has no lock of its own: it changes under its order's. */
export async function lockRefund(
  transaction: Transaction,
  refundId: string,
): Promise<LockedRefund> {
  const {orderId} = await getRefund(transaction, refundId);
  const order = await lockOrder(transaction, orderId);
  return {transaction, order, refund: await getRefund(transaction, refundId)};
}

export function auditRefund(
  {transaction, order, refund}: LockedRefund,
  action: AuditAction,
  operatorEmail: string,
  details: AuditPayload = {},
): Promise<void> {
  const {id, kind, amountCents, destination, reason, tickets} = refund;
  return insertAuditEntry(transaction, {
    orgId: order.orgId,
    action,
    operatorEmail,
    orderId: order.id,
    payload: {
      refundId: id,
      kind,
      amountCents,
      destination,
      ticketIds: tickets.map(ticket => ticket.id),
      ticketCount: tickets.length || undefined,
      note: reason,
      ...details,
    },
  });
}

function deriveStatus(parts: RefundPart[]): RefundStatus {
  if (parts.some(({status}) => status === 'queued' || status === 'pending')) {
    return 'approved';
  }
  return parts.some(({status}) => status === 'failed') ? 'failed' : 'processed';
}

/** True once a part is pending or succeeded. A refund of free tickets has no parts. */
function hasAcceptedPart(parts: RefundPart[]): boolean {
  return (
    parts.length === 0 ||
    parts.some(({status}) => status === 'pending' || status === 'succeeded')
  );
}

/** Marks an accepted refund's tickets refunded and returns them to stock, once. */
async function invalidateTickets(
  {transaction, order, refund}: LockedRefund,
  retainedCents: number,
): Promise<void> {
  const isFullyRefunded = refund.amountCents > 0 && retainedCents === 0;
  const tickets = selectInvalidatedTickets(
    await listLiveTickets(transaction, order.id),
    refund.tickets.map(({id}) => id),
    isFullyRefunded,
  );
  const ticketIds = tickets.map(({id}) => id);
  await markTicketsRefunded(transaction, refund.id, ticketIds);
  await dismissSupersededRefunds(transaction, refund.id, isFullyRefunded);
  await applyStockChanges(
    transaction,
    tickets.map(({ticketTypeId}) => ({ticketTypeId, quantity: -1})),
  );
}

/** Updates the status of a started refund, its tickets and its order from the refund's parts. */
export async function applyRefundProgress(
  transaction: Transaction,
  order: LockedOrder,
  refundId: string,
  {isRetry = false} = {},
): Promise<void> {
  const refund = await getRefund(transaction, refundId);
  const status = deriveStatus(refund.parts);
  const wasAccepted = refund.acceptedAt !== null;
  const isNewlyAccepted = !wasAccepted && hasAcceptedPart(refund.parts);
  await storeRefundStatus(transaction, refundId, status, isNewlyAccepted);

  if (refund.kind !== 'late_charge') {
    const {retainedCents} = await getOrderAmounts(transaction, order.id);
    // A retry can return the order's last cents after the first acceptance.
    const mayInvalidateTickets = isNewlyAccepted || (wasAccepted && isRetry);
    if (refund.kind === 'refund' && mayInvalidateTickets) {
      await invalidateTickets({transaction, order, refund}, retainedCents);
    }
    await updateOrderStatus(transaction, order.id, retainedCents);
  }

  if (status === 'processed' || isNewlyAccepted) {
    await auditRefund(
      {transaction, order, refund: await getRefund(transaction, refundId)},
      status === 'processed' ? 'refund' : 'refund_pending',
      refund.requestedBy,
      {approvedBy: refund.approvedBy, parts: refund.parts},
    );
  }
}
