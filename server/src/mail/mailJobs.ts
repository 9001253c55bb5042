import type {Context} from '../context.ts';
import {enqueueJob, type JobPayloads} from '../jobs/enqueueJob.ts';
import {getOrderRow, listOrderTickets} from '../modules/orders/readQueries.ts';
import {listOrderPayments} from '../modules/payments/readQueries.ts';
import {renderInvitation} from './messages/invitation.ts';
import {renderReceipt} from './messages/receipt.ts';
import {renderVoucher} from './messages/voucher.ts';
import {renderWaiver} from './messages/waiver.ts';
import {
  findInvitation,
  findUnvoidedVoucher,
  findWaiver,
  getReceiptHeader,
  listAdjustments,
  listReceiptLines,
} from './queries.ts';

// Each job reads its data when it runs, so a message that an SMTP outage delayed
// is still current. A failed delivery throws, and the queue retries the job.

export async function sendReceipt(
  {pool, mailer}: Context,
  {orderId, email, ticketOffset = 0}: JobPayloads['send_receipt'],
): Promise<void> {
  const {totals} = await getOrderRow(pool, orderId);
  const receipt = {
    ...(await getReceiptHeader(pool, orderId)),
    totals,
    tickets: await listOrderTickets(pool, orderId),
    lines: await listReceiptLines(pool, orderId),
    payments: await listOrderPayments(pool, orderId),
    adjustments: await listAdjustments(pool, orderId),
  };
  const {content, nextTicketOffset} = await renderReceipt(
    receipt,
    ticketOffset,
  );
  await mailer.sendMail({to: email, ...content});
  if (nextTicketOffset !== undefined) {
    await enqueueJob(pool, 'send_receipt', {
      orderId,
      email,
      ticketOffset: nextTicketOffset,
    });
  }
}

export async function sendWaiver(
  {pool, mailer}: Context,
  {ticketId, email}: JobPayloads['send_waiver'],
): Promise<void> {
  const waiver = await findWaiver(pool, ticketId);
  if (waiver) {
    await mailer.sendMail({to: email, ...renderWaiver(waiver)});
  }
}

export async function sendVoucher(
  {pool, mailer}: Context,
  {voucherId, email}: JobPayloads['send_voucher'],
): Promise<void> {
  const voucher = await findUnvoidedVoucher(pool, voucherId);
  if (voucher) {
    await mailer.sendMail({to: email, ...renderVoucher(voucher)});
  }
}

export async function sendInvitation(
  {pool, mailer}: Context,
  payload: JobPayloads['send_invitation'],
): Promise<void> {
  const invitation = await findInvitation(pool, payload.orgId, payload.email);
  if (invitation) {
    await mailer.sendMail({
      to: payload.email,
      ...renderInvitation(invitation, payload),
    });
  }
}
