import type {Context} from '../../context.ts';
import type {Transaction} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {generateToken} from '../../utils/codes.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import type {Actor} from '../auth/actor.ts';
import {findSelectedReaderId} from '../readers/queries.ts';
import {insertVoucherEntry} from '../vouchers/queries.ts';
import {lockSpendableVoucher} from '../vouchers/vouchers.ts';
import {applyPaidAmount, type Payable} from './payable.ts';
import {
  insertCardPayment,
  insertVoucherPayment,
  type NewPayment,
} from './queries.ts';
import {findPendingPaymentOnReader} from './readQueries.ts';
import {scheduleReconciliation} from './reconcilePayment.ts';
import type {PaymentIntentRequest} from './schemas.ts';

export interface PaymentAttempt {
  paymentId: string;
  actor: Actor;
  payable: Payable;
  request: PaymentIntentRequest;
}

function buildNewPayment(
  {paymentId, actor, payable}: PaymentAttempt,
  amountCents: number,
): NewPayment {
  const {orderId, exchangeId} = payable;
  return {
    id: paymentId,
    orderId,
    exchangeId,
    amountCents,
    createdBy: actor.email,
  };
}

function auditAttempt(
  transaction: Transaction,
  {paymentId, actor, payable, request}: PaymentAttempt,
  details: {amountCents: number; voucherId?: string},
): Promise<void> {
  // A voucher's code is enough to spend it, so the log has its id instead.
  const {voucherCode, ...loggedRequest} = request;
  return insertAuditEntry(transaction, {
    orgId: actor.orgId,
    action: 'payment_intent',
    operatorEmail: actor.email,
    orderId: payable.orderId,
    payload: {...loggedRequest, ...details, paymentId},
  });
}

/** Pays up to the voucher's balance. Any remainder stays due. */
export async function payByVoucher(
  transaction: Transaction,
  attempt: PaymentAttempt,
  voucherId: string,
): Promise<void> {
  const {actor, payable} = attempt;
  const {balanceCents} = await lockSpendableVoucher(transaction, voucherId);
  const amountCents = Math.min(balanceCents, payable.amountDueCents);
  await insertVoucherEntry(transaction, {
    voucherId,
    kind: 'redemption',
    amountCents: -amountCents,
    orderId: payable.orderId,
    createdBy: actor.email,
  });
  await insertVoucherPayment(transaction, {
    ...buildNewPayment(attempt, amountCents),
    voucherId,
  });
  await auditAttempt(transaction, attempt, {amountCents, voucherId});
  await applyPaidAmount(transaction, payable, amountCents, actor.email);
}

async function resolveReaderId(
  transaction: Transaction,
  {actor, payable, request}: PaymentAttempt,
): Promise<string> {
  const readerId =
    request.readerId ??
    (await findSelectedReaderId(
      transaction,
      actor,
      payable.order.pspAccountRef,
    ));
  if (!readerId) {
    throw new ProblemError(
      'reader_required',
      'readerId is required until a reader is selected.',
      {field: 'readerId'},
    );
  }
  return readerId;
}

/** Inserts the pending payment. The processor is called after the commit. */
export async function beginCardPayment(
  {processors}: Context,
  transaction: Transaction,
  attempt: PaymentAttempt,
): Promise<void> {
  const {amountDueCents: amountCents, order} = attempt.payable;
  const {psp, pspAccountRef} = order;
  const {minimumChargeCents} = await processors.getProcessor(
    transaction,
    pspAccountRef,
  );
  if (amountCents < minimumChargeCents) {
    throw new ProblemError(
      'amount_below_minimum',
      `${amountCents} cents are due; the minimum card charge is ${minimumChargeCents}.`,
      {limitCents: minimumChargeCents},
    );
  }

  const readerId =
    attempt.request.method === 'card_present'
      ? await resolveReaderId(transaction, attempt)
      : null;
  const isInserted = await insertCardPayment(transaction, {
    ...buildNewPayment(attempt, amountCents),
    psp,
    pspAccountRef,
    readerId,
    cardFormToken: readerId ? null : generateToken(),
  });
  if (readerId && !isInserted) {
    const otherPayment = await findPendingPaymentOnReader(
      transaction,
      pspAccountRef,
      readerId,
    );
    throw new ProblemError(
      'reader_busy',
      `Reader ${readerId} has another pending payment.`,
      {paymentId: otherPayment?.id},
    );
  }
  await auditAttempt(transaction, attempt, {amountCents});
  await scheduleReconciliation(transaction, attempt.paymentId);
}
