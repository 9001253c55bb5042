import type {Transaction} from '../../db/query.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import {applyStockChanges} from '../catalog/stock.ts';
import {releasePromoUse} from '../pricing/promoCodes.ts';
import {listOrderItems, markOrderFailed, type LockedOrder} from './queries.ts';

/** Fails a pending order and returns its promo use and stock. */
export async function failOrder(
  transaction: Transaction,
  order: LockedOrder,
): Promise<void> {
  const items = await listOrderItems(transaction, order.id);
  await markOrderFailed(transaction, order.id);
  await insertAuditEntry(transaction, {
    orgId: order.orgId,
    action: order.cancelledBy ? 'order_cancellation' : 'order_expiry',
    operatorEmail: order.cancelledBy ?? order.createdBy,
    orderId: order.id,
    payload: {ticketCount: items.length},
  });
  if (order.promoCodeId) {
    await releasePromoUse(transaction, order.promoCodeId);
  }
  await applyStockChanges(
    transaction,
    items.map(({ticketTypeId}) => ({ticketTypeId, quantity: -1})),
  );
}
