import type pg from 'pg';
import {queryRow, runTransaction, type Transaction} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {consumeAttempt, type RateLimit} from '../../http/rateLimit.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import type {Actor} from '../auth/actor.ts';
import {addOrderSearchTerms, lockOrder} from '../orders/queries.ts';
import type {TicketStatus} from '../orders/schemas.ts';

const EMAILS_PER_ORDER_LIMIT: RateLimit = {
  name: 'order_email',
  maxAttempts: 50,
  windowSeconds: 60 * 60,
};

interface EmailRequest {
  kind: 'receipt' | 'waiver' | 'voucher';
  orderId: string;
  email: string | null;
  ticketId?: string;
}

/** Limits and audits an e-mail that an operator asks for, and returns its recipient. */
export async function recordEmailRequest(
  transaction: Transaction,
  actor: Actor,
  {kind, orderId, email, ticketId}: EmailRequest,
): Promise<string> {
  if (!email) {
    throw new ProblemError(
      'email_required',
      'email is required, because no address is stored.',
      {field: 'email'},
    );
  }
  await addOrderSearchTerms(transaction, orderId, email);
  await consumeAttempt(transaction, EMAILS_PER_ORDER_LIMIT, orderId);
  await insertAuditEntry(transaction, {
    orgId: actor.orgId,
    action: 'email_request',
    operatorEmail: actor.email,
    orderId,
    payload: {kind, email, ticketId, note: `Sent the ${kind} to ${email}`},
  });
  return email;
}

/** Queues the receipt for `typedEmail` or the customer, and returns the recipient. */
export function requestReceiptEmail(
  pool: pg.Pool,
  actor: Actor,
  orderId: string,
  typedEmail?: string,
): Promise<string> {
  return runTransaction(pool, async transaction => {
    const {status, customerEmail} = await lockOrder(transaction, orderId);
    if (status === 'pending' || status === 'failed') {
      throw new ProblemError('order_not_paid', `The order is ${status}.`);
    }
    const email = await recordEmailRequest(transaction, actor, {
      kind: 'receipt',
      orderId,
      email: typedEmail ?? customerEmail,
    });
    await enqueueJob(transaction, 'send_receipt', {orderId, email});
    return email;
  });
}

/** Queues the waiver link for `typedEmail`, the holder or the customer, and returns the recipient. */
export function requestWaiverEmail(
  pool: pg.Pool,
  actor: Actor,
  ticketId: string,
  typedEmail?: string,
): Promise<string> {
  return runTransaction(pool, async transaction => {
    const ticket = await queryRow<{
      orderId: string;
      status: TicketStatus;
      hasWaiver: boolean;
      storedEmail: string | null;
    }>(
      transaction,
      `SELECT order_id, tickets.status, waiver_url IS NOT NULL AS has_waiver,
         coalesce(holder_email, customer_email) AS stored_email
       FROM tickets
       JOIN ticket_types ON ticket_types.id = ticket_type_id
       JOIN orders ON orders.id = order_id
       WHERE tickets.id = $1`,
      [ticketId],
    );
    if (!ticket.hasWaiver) {
      throw new ProblemError(
        'waiver_not_required',
        'The ticket type has no waiver.',
      );
    }
    if (ticket.status === 'refunded' || ticket.status === 'exchanged') {
      throw new ProblemError(
        'ticket_not_valid',
        `The ticket is ${ticket.status}.`,
      );
    }
    const email = await recordEmailRequest(transaction, actor, {
      kind: 'waiver',
      orderId: ticket.orderId,
      email: typedEmail ?? ticket.storedEmail,
      ticketId,
    });
    await enqueueJob(transaction, 'send_waiver', {ticketId, email});
    return email;
  });
}
