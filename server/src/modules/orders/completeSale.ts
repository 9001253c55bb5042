import {randomUUID} from 'node:crypto';
import type {Transaction} from '../../db/query.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {generateToken} from '../../utils/codes.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import {issueTickets, listOrderItems, type LockedOrder} from './queries.ts';

/** Marks a fully paid order as paid, issues its tickets and queues its e-mails. */
export async function completeSale(
  transaction: Transaction,
  order: LockedOrder,
  operatorEmail: string,
): Promise<void> {
  const {id: orderId, orgId, customerEmail, autoCheckin} = order;
  const items = await listOrderItems(transaction, orderId);
  const tickets = items.map(item => ({
    ...item,
    id: randomUUID(),
    qrToken: generateToken(),
  }));
  const checkedInBy = autoCheckin ? operatorEmail : null;
  await issueTickets(transaction, orderId, tickets, checkedInBy);

  const auditFields = {orgId, operatorEmail, orderId};
  await insertAuditEntry(transaction, {
    ...auditFields,
    action: 'sale',
    payload: {
      number: order.number,
      customerEmail,
      items,
      amountCents: order.totalCents,
      ticketCount: tickets.length,
    },
  });

  for (const {id: ticketId, hasWaiver, holderEmail} of tickets) {
    if (autoCheckin) {
      await insertAuditEntry(transaction, {
        ...auditFields,
        action: 'checkin',
        payload: {ticketId, isAutomatic: true},
      });
    }
    const email = holderEmail ?? customerEmail;
    if (hasWaiver && email) {
      await enqueueJob(transaction, 'send_waiver', {ticketId, email});
    }
  }
  if (customerEmail) {
    await enqueueJob(transaction, 'send_receipt', {
      orderId,
      email: customerEmail,
    });
  }
}
