import type pg from 'pg';
import {runTransaction} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import type {Actor} from '../auth/actor.ts';
import {recordEmailRequest} from '../emails/requestEmails.ts';
import {getRefund} from './readQueries.ts';

/** Queues the refund's voucher for `typedEmail` or the customer, and returns the recipient. */
export function requestVoucherEmail(
  pool: pg.Pool,
  actor: Actor,
  refundId: string,
  typedEmail?: string,
): Promise<string> {
  return runTransaction(pool, async transaction => {
    const {orderId, voucherId, customerEmail} = await getRefund(
      transaction,
      refundId,
    );
    if (!voucherId) {
      throw new ProblemError(
        'voucher_not_found',
        'The refund has issued no voucher.',
      );
    }
    const email = await recordEmailRequest(transaction, actor, {
      kind: 'voucher',
      orderId,
      email: typedEmail ?? customerEmail,
    });
    await enqueueJob(transaction, 'send_voucher', {voucherId, email});
    return email;
  });
}
