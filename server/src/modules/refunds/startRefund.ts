import {randomUUID} from 'node:crypto';
import type {Transaction} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import type {LockedOrder} from '../orders/queries.ts';
import {sumAmounts} from '../pricing/arithmetic.ts';
import {insertVoucherEntry, lockVoucher} from '../vouchers/queries.ts';
import {issueVoucher} from '../vouchers/vouchers.ts';
import {
  insertRefundParts,
  storePartResult,
  type NewRefundPart,
} from './partQueries.ts';
import {scheduleRefundReconciliation} from './processorCalls.ts';
import {insertRefund, storeRefundVoucher, type NewRefund} from './queries.ts';
import {getRefund} from './readQueries.ts';
import {applyRefundProgress, type LockedRefund} from './refundProgress.ts';
import type {RefundDestination} from './schemas.ts';

export function deriveDestination(
  parts: Pick<NewRefundPart, 'paymentId'>[],
): RefundDestination {
  return parts.some(part => part.paymentId !== null) ? 'card' : 'voucher';
}

/** From here on, the parts count against the order's and each card's limit. */
export async function insertRefundWithParts(
  transaction: Transaction,
  refund: Omit<NewRefund, 'amountCents' | 'destination'>,
  parts: NewRefundPart[],
): Promise<void> {
  await insertRefund(transaction, {
    ...refund,
    amountCents: sumAmounts(parts.map(part => part.amountCents)),
    destination: deriveDestination(parts),
  });
  await insertRefundParts(transaction, refund.id, parts);
}

/** A refund has one voucher: a retry adds to the one that it already issued. */
async function creditVoucher(
  {transaction, order, refund}: LockedRefund,
  amountCents: number,
): Promise<string> {
  const {voucherId, requestedBy} = refund;
  const entry = {amountCents, orderId: order.id, createdBy: requestedBy};
  if (!voucherId) {
    const voucher = await issueVoucher(transaction, order.orgId, entry);
    await storeRefundVoucher(transaction, refund.id, voucher.id);
    return voucher.id;
  }
  const {status} = await lockVoucher(transaction, voucherId);
  if (status === 'void') {
    throw new ProblemError('voucher_void', "The refund's voucher is void.");
  }
  await insertVoucherEntry(transaction, {...entry, voucherId, kind: 'issue'});
  return voucherId;
}

/**
 * Pays an approved refund's voucher part and schedules its card parts. After the
 * commit, `sendRefund` sends them without waiting for the job.
 */
export async function startRefund(
  transaction: Transaction,
  order: LockedOrder,
  refundId: string,
  {isRetry = false} = {},
): Promise<void> {
  const refund = await getRefund(transaction, refundId);
  const queuedParts = refund.parts.filter(({status}) => status === 'queued');

  const voucherPart = queuedParts.find(part => part.destination === 'voucher');
  if (voucherPart) {
    const voucherId = await creditVoucher(
      {transaction, order, refund},
      voucherPart.amountCents,
    );
    await storePartResult(transaction, voucherPart.id, {status: 'succeeded'});
    const email = order.customerEmail;
    if (email) {
      await enqueueJob(transaction, 'send_voucher', {voucherId, email});
    }
  }
  if (queuedParts.some(part => part.destination === 'card')) {
    await scheduleRefundReconciliation(transaction, refundId);
  }
  await applyRefundProgress(transaction, order, refundId, {isRetry});
}

/** Returns a charge that succeeded after its payment had failed. The job sends it at once. */
export async function refundLateCharge(
  transaction: Transaction,
  payment: {
    id: string;
    orderId: string;
    amountCents: number;
    createdBy: string;
  },
): Promise<void> {
  const refundId = randomUUID();
  await insertRefundWithParts(
    transaction,
    {
      id: refundId,
      orderId: payment.orderId,
      kind: 'late_charge',
      exchangeId: null,
      ticketIds: [],
      reason: 'The card was charged after the payment had ended',
      status: 'approved',
      requestedBy: payment.createdBy,
    },
    [{paymentId: payment.id, amountCents: payment.amountCents}],
  );
  await enqueueJob(transaction, 'reconcile_refund', {refundId});
}
