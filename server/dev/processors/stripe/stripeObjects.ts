import type Stripe from 'stripe';
import type {FakeResponse} from '../fakeProtocol.ts';
import type {FakePayment, FakeReader, FakeRefund} from '../fakeRecords.ts';

/** The fake returns only the fields that the adapter reads. */
type Subset<Value> = Value extends object
  ? {[Key in keyof Value]?: Subset<Value[Key]>}
  : Value;

export const DECLINE_MESSAGE = 'Your card has insufficient funds.';

export function renderError(
  statusCode: number,
  code: Stripe.Terminal.Reader.Action.ApiError.Code | undefined,
  message: string,
  type: Stripe.Terminal.Reader.Action.ApiError.Type = 'invalid_request_error',
): FakeResponse {
  return {statusCode, body: {error: {type, code, message}}};
}

export function renderList<Item>(url: URL, data: Item[]): Stripe.ApiList<Item> {
  return {object: 'list', url: url.pathname, has_more: false, data};
}

function renderCharge(payment: FakePayment): Subset<Stripe.Charge> | null {
  if (payment.state !== 'approved' && payment.state !== 'declined') {
    return null;
  }
  const isApproved = payment.state === 'approved';
  const type = payment.readerId ? 'card_present' : 'card';
  return {
    id: payment.pspRef.replace('pi_', 'ch_'),
    object: 'charge',
    status: isApproved ? 'succeeded' : 'failed',
    failure_message: isApproved ? null : DECLINE_MESSAGE,
    payment_method_details: {type, [type]: payment.card},
  };
}

function getIntentStatus(payment: FakePayment): Stripe.PaymentIntent.Status {
  if (payment.state === 'approved') {
    return 'succeeded';
  }
  return payment.isCancelled ? 'canceled' : 'requires_payment_method';
}

export function renderIntent(
  payment: FakePayment,
  parameters: URLSearchParams,
): Subset<Stripe.PaymentIntent> {
  const charge = renderCharge(payment);
  const isChargeExpanded = parameters.get('expand[0]') === 'latest_charge';
  return {
    id: payment.pspRef,
    object: 'payment_intent',
    amount: payment.amountCents,
    currency: payment.currency.toLowerCase(),
    status: getIntentStatus(payment),
    latest_charge: isChargeExpanded ? charge : (charge?.id ?? null),
    metadata: {payment_id: payment.paymentId},
  };
}

function renderAction(
  payment: FakePayment,
): Subset<Stripe.Terminal.Reader.Action> {
  const isDeclined = payment.state === 'declined';
  const isApproved = payment.state === 'approved';
  const undeclinedStatus = isApproved ? 'succeeded' : 'in_progress';
  return {
    type: 'process_payment_intent',
    status: isDeclined ? 'failed' : undeclinedStatus,
    failure_code: isDeclined ? 'card_declined' : null,
    failure_message: isDeclined ? DECLINE_MESSAGE : null,
    process_payment_intent: {payment_intent: payment.pspRef},
  };
}

export function renderReader(
  reader: FakeReader,
): Subset<Stripe.Terminal.Reader> {
  return {
    id: reader.id,
    object: 'terminal.reader',
    label: reader.label,
    status: reader.isOnline ? 'online' : 'offline',
    action: reader.latestPayment && renderAction(reader.latestPayment),
  };
}

export function renderRefund(refund: FakeRefund): Subset<Stripe.Refund> {
  return {
    id: refund.pspRef,
    object: 'refund',
    amount: refund.amountCents,
    payment_intent: refund.paymentPspRef,
    status: refund.status,
    failure_reason:
      refund.status === 'failed' ? 'expired_or_canceled_card' : undefined,
    metadata: {refund_id: refund.refundId ?? ''},
  };
}
