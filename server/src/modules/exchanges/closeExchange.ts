import type {Transaction} from '../../db/query.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {generateToken} from '../../utils/codes.ts';
import {insertAuditEntry, type AuditPayload} from '../audit/auditEntries.ts';
import {applyStockChanges} from '../catalog/stock.ts';
import {addOrderSearchTerms, type LockedOrder} from '../orders/queries.ts';
import {markExchangeFailed, replaceTicket} from './queries.ts';
import {getExchangeRow, type ExchangeRow} from './readQueries.ts';

export function buildExchangePayload(exchange: ExchangeRow): AuditPayload {
  return {
    exchangeId: exchange.id,
    ticketId: exchange.oldTicketId,
    ticketTypeId: exchange.newTicketTypeId,
    amountCents: exchange.differenceCents,
    settlement: exchange.settlement,
    note: `${exchange.oldTicketTypeName} to ${exchange.newTicketTypeName}`,
  };
}

/** Replaces the ticket and queues its e-mails. The caller changes the stock. */
export async function swapTickets(
  transaction: Transaction,
  order: LockedOrder,
  exchange: ExchangeRow,
  operatorEmail: string,
): Promise<void> {
  const {id: orderId, orgId, customerEmail} = order;
  const {holderName, holderEmail} = exchange;
  const {newTicketId} = await replaceTicket(
    transaction,
    exchange.id,
    generateToken(),
  );
  await addOrderSearchTerms(
    transaction,
    orderId,
    [holderName, holderEmail].join(' '),
  );
  await insertAuditEntry(transaction, {
    orgId,
    action: 'exchange',
    operatorEmail,
    orderId,
    payload: {...buildExchangePayload(exchange), newTicketId},
  });

  const waiverEmail = holderEmail ?? customerEmail;
  if (exchange.hasWaiver && waiverEmail) {
    await enqueueJob(transaction, 'send_waiver', {
      ticketId: newTicketId,
      email: waiverEmail,
    });
  }
  // The QR code in the earlier receipt no longer admits.
  if (customerEmail) {
    await enqueueJob(transaction, 'send_receipt', {
      orderId,
      email: customerEmail,
    });
  }
}

/** Completes an exchange whose difference has been paid. It reserved the new unit earlier. */
export async function completePaidExchange(
  transaction: Transaction,
  order: LockedOrder,
  exchangeId: string,
  operatorEmail: string,
): Promise<void> {
  const exchange = await getExchangeRow(transaction, exchangeId);
  await swapTickets(transaction, order, exchange, operatorEmail);
  await applyStockChanges(transaction, [
    {ticketTypeId: exchange.oldTicketTypeId, quantity: -1},
  ]);
}

/** Fails a pending exchange and returns the unit that it reserved. */
export async function failExchange(
  transaction: Transaction,
  order: LockedOrder,
  exchangeId: string,
): Promise<void> {
  const exchange = await getExchangeRow(transaction, exchangeId);
  await markExchangeFailed(transaction, exchangeId);
  await insertAuditEntry(transaction, {
    orgId: order.orgId,
    action: exchange.cancelledBy ? 'exchange_cancellation' : 'exchange_expiry',
    operatorEmail: exchange.cancelledBy ?? exchange.createdBy,
    orderId: order.id,
    payload: buildExchangePayload(exchange),
  });
  await applyStockChanges(transaction, [
    {ticketTypeId: exchange.newTicketTypeId, quantity: -1},
  ]);
}
