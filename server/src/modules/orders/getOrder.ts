import type {Database} from '../../db/query.ts';
import type {AuditAction} from '../audit/auditEntries.ts';
import {hasPermission, type Role} from '../auth/permissions.ts';
import {listOrderPayments} from '../payments/readQueries.ts';
import type {Payment} from '../payments/schemas.ts';
import {sumAmounts} from '../pricing/arithmetic.ts';
import {
  getOrderRow,
  listHistoryEntries,
  listOrderTickets,
  type OrderRow,
} from './readQueries.ts';
import type {HistoryEntry, Order} from './schemas.ts';

/** The history shown without the sell permission: what happened to the tickets. */
const TICKET_ACTIONS: AuditAction[] = [
  'sale',
  'import',
  'checkin',
  'checkin_undo',
  'refund',
  'exchange',
];

function calculateAmountDue(order: OrderRow, payments: Payment[]): number {
  if (order.status !== 'pending') {
    return 0;
  }
  const paidAmounts = payments
    .filter(payment => payment.status === 'succeeded')
    .map(payment => payment.amountCents);
  return order.totals.totalCents - sumAmounts(paidAmounts);
}

async function readOrder(
  db: Database,
  role: Role,
  orderId: string,
): Promise<Order> {
  const order = await getOrderRow(db, orderId);
  const tickets =
    order.status === 'pending' ? [] : await listOrderTickets(db, orderId);

  if (!hasPermission(role, 'sell')) {
    const hidden = {priceCents: null, allocatedTotalCents: null, qrToken: null};
    return {
      ...order,
      tickets: tickets.map(ticket => ({...ticket, ...hidden})),
      billing: null,
    };
  }

  const payments = await listOrderPayments(db, orderId);
  const amountDueCents = calculateAmountDue(order, payments);
  return {
    ...order,
    tickets,
    billing: {totals: order.totals, amountDueCents, payments},
  };
}

/** Without the sell permission, the order has no amounts, payments or QR tokens. */
export async function getOrder(
  db: Database,
  role: Role,
  orderId: string,
): Promise<Order> {
  const order = await readOrder(db, role, orderId);
  const wasPaidDuringRead =
    order.status === 'pending' && order.billing?.amountDueCents === 0;
  return wasPaidDuringRead ? readOrder(db, role, orderId) : order;
}

export async function getOrderHistory(
  db: Database,
  role: Role,
  orderId: string,
): Promise<HistoryEntry[]> {
  const entries = await listHistoryEntries(db, orderId);
  if (hasPermission(role, 'sell')) {
    return entries;
  }
  // Exchange credits and late charges are refunds that concern no ticket.
  return entries
    .filter(entry => TICKET_ACTIONS.includes(entry.action))
    .filter(({refundKind}) => refundKind === null || refundKind === 'refund')
    .map(entry => ({...entry, amountCents: null, note: null}));
}
