import type {Context} from '../../context.ts';
import type {Database} from '../../db/query.ts';
import {getPayableState} from './payable.ts';
import {synchronizePayment} from './processorCalls.ts';
import {claimPoll} from './queries.ts';
import {getPayment} from './readQueries.ts';
import type {PaymentIntent} from './schemas.ts';

/** Asks the processor about a pending payment, at most once per poll interval. */
export async function pollPayment(
  context: Context,
  paymentId: string,
): Promise<void> {
  const {pool, settings} = context;
  if (await claimPoll(pool, paymentId, settings.processorPollIntervalMs)) {
    await synchronizePayment(context, paymentId);
  }
}

/** `origin` is the API's address as the client reached it. */
export async function getPaymentIntent(
  db: Database,
  paymentId: string,
  origin: string,
): Promise<PaymentIntent> {
  let payment = await getPayment(db, paymentId);
  const payable = await getPayableState(db, payment);
  if (payment.status === 'pending' && payable.status !== 'pending') {
    // The payment's outcome was committed between the two reads.
    payment = await getPayment(db, paymentId);
  }
  const {cardFormToken, cancelReason} = payment;
  return {
    ...payment,
    cardFormUrl: cardFormToken && `${origin}/card-forms/${cardFormToken}`,
    isCancelRequested: cancelReason !== null,
    payable,
  };
}
