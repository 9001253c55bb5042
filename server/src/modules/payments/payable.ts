import type {Database, Transaction} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {
  completePaidExchange,
  failExchange,
} from '../exchanges/closeExchange.ts';
import {completeSale} from '../orders/completeSale.ts';
import {failOrder} from '../orders/failOrder.ts';
import {lockOrder, type LockedOrder} from '../orders/queries.ts';
import {insertVoucherEntry} from '../vouchers/queries.ts';
import {markVoucherPaymentsFailed} from './queries.ts';
import {
  findPayableState,
  type PayableKey,
  type PayableState,
} from './readQueries.ts';

/** How long an unpaid sale or exchange holds its stock. */
export const RESERVATION_SECONDS = 15 * 60;

/** What payments pay for: a sale, or an exchange that collects a difference. */
export interface Payable extends PayableKey, PayableState {
  order: LockedOrder;
}

export async function getPayableState(
  db: Database,
  key: PayableKey,
): Promise<PayableState> {
  const state = await findPayableState(db, key);
  if (!state) {
    throw new ProblemError('not_found', 'exchangeId is not in this order.', {
      field: 'exchangeId',
    });
  }
  return state;
}

export async function lockPayable(
  transaction: Transaction,
  {orderId, exchangeId}: PayableKey,
): Promise<Payable> {
  const order = await lockOrder(transaction, orderId);
  const state = await getPayableState(transaction, {orderId, exchangeId});
  return {orderId, exchangeId, order, ...state};
}

/** Delivers what was bought, once `paidCents` covers the amount due. */
export async function applyPaidAmount(
  transaction: Transaction,
  payable: Payable,
  paidCents: number,
  operatorEmail: string,
): Promise<void> {
  if (paidCents < payable.amountDueCents) {
    return;
  }
  const {order, exchangeId} = payable;
  if (exchangeId) {
    await completePaidExchange(transaction, order, exchangeId, operatorEmail);
  } else {
    await completeSale(transaction, order, operatorEmail);
  }
}

/** Returns voucher amounts and reservations. The payable has no pending payment. */
export async function failPayable(
  transaction: Transaction,
  payable: Payable,
): Promise<void> {
  for (const payment of await markVoucherPaymentsFailed(transaction, payable)) {
    await insertVoucherEntry(transaction, {
      ...payment,
      kind: 'release',
      orderId: payable.orderId,
    });
  }
  if (payable.exchangeId) {
    await failExchange(transaction, payable.order, payable.exchangeId);
  } else {
    await failOrder(transaction, payable.order);
  }
}
