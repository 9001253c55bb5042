import type {Context} from '../../context.ts';
import {runIdempotently, type IdempotencyKey} from '../../http/idempotency.ts';
import {ProblemError} from '../../http/problem.ts';
import type {CardForm} from '../../processors/paymentProcessor.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import type {Actor} from '../auth/actor.ts';
import {lockOrder} from '../orders/queries.ts';
import {
  getPaymentProcessor,
  sendFirstCharge,
  synchronizePayment,
} from './processorCalls.ts';
import {storeCardToken} from './queries.ts';
import {findPaymentByCardForm, getPayment} from './readQueries.ts';

/** The page exists only while its payment awaits a card. */
export async function getCardForm(
  context: Context,
  cardFormToken: string,
): Promise<CardForm> {
  const payment = await findPaymentByCardForm(context.pool, cardFormToken);
  if (!payment) {
    throw new ProblemError('not_found', 'cardFormToken is unknown or used.');
  }
  const processor = await getPaymentProcessor(context, payment);
  const {amountCents, currency} = payment;
  return processor.createCardForm({amountCents, currency});
}

/** Charges the payment's stored amount to the token from the card form. */
export async function confirmPayment(
  context: Context,
  actor: Actor,
  idempotencyKey: IdempotencyKey,
  paymentId: string,
  cardToken: string,
): Promise<void> {
  const {pool} = context;
  let isFirstRequest = false;
  await runIdempotently(pool, idempotencyKey, paymentId, async transaction => {
    const {orderId, amountCents} = await getPayment(transaction, paymentId);
    await lockOrder(transaction, orderId);
    if (!(await storeCardToken(transaction, paymentId, cardToken))) {
      throw new ProblemError(
        'payment_not_confirmable',
        `Payment ${paymentId} does not await a card token.`,
      );
    }
    await insertAuditEntry(transaction, {
      orgId: actor.orgId,
      action: 'payment_confirmation',
      operatorEmail: actor.email,
      orderId,
      payload: {paymentId, amountCents},
    });
    isFirstRequest = true;
  });

  if (isFirstRequest) {
    await sendFirstCharge(context, paymentId);
  } else {
    await synchronizePayment(context, paymentId);
  }
}
