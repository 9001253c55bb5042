import type {Square, serialization} from 'square';
import type {FakeResponse} from '../fakeProtocol.ts';
import type {FakePayment, FakeReader, FakeRefund} from '../fakeRecords.ts';

/** A fake checkout's id is this prefix and its payment's id. */
export const CHECKOUT_ID_PREFIX = 'co';

export const DECLINE_ERROR: serialization.Error_.Raw = {
  category: 'PAYMENT_METHOD_ERROR',
  code: 'INSUFFICIENT_FUNDS',
  detail: "Authorization error: 'INSUFFICIENT_FUNDS'",
};

const REFUND_STATUSES = {
  pending: 'PENDING',
  succeeded: 'COMPLETED',
  failed: 'FAILED',
};

export function renderError(
  statusCode: number,
  code: Square.ErrorCode,
  category: Square.ErrorCategory = 'INVALID_REQUEST_ERROR',
): FakeResponse {
  return {statusCode, body: {errors: [{category, code}]}};
}

function renderMoney(amount: {
  amountCents: number;
  currency: string;
}): serialization.Money.Raw {
  return {
    amount: amount.amountCents,
    currency: amount.currency as Square.Currency,
  };
}

export function renderDeviceCode(
  reader: FakeReader,
): serialization.DeviceCode.Raw {
  return {
    id: `code${reader.id}`,
    name: reader.label,
    device_id: reader.id,
    product_type: 'TERMINAL_API',
    status: 'PAIRED',
  };
}

export function renderDevice(reader: FakeReader): serialization.Device.Raw {
  return {
    id: `device:${reader.id}`,
    attributes: {
      type: 'TERMINAL',
      manufacturer: 'Square',
      manufacturers_id: reader.id,
    },
    status: {category: reader.isOnline ? 'AVAILABLE' : 'OFFLINE'},
  };
}

/** A real terminal asks for another card after a decline; this buyer gives up. */
const CHECKOUT_STATUSES = {
  created: 'PENDING',
  waiting: 'IN_PROGRESS',
  authorizing: 'IN_PROGRESS',
  approved: 'COMPLETED',
  declined: 'CANCELED',
};

export function renderCheckout(
  payment: FakePayment,
): serialization.TerminalCheckout.Raw {
  const {state, isCancelled} = payment;
  const status = isCancelled ? 'CANCELED' : CHECKOUT_STATUSES[state];
  const cancelReason = isCancelled ? 'SELLER_CANCELED' : 'BUYER_CANCELED';
  const hasPayment = state === 'approved' || state === 'declined';
  return {
    id: CHECKOUT_ID_PREFIX + payment.pspRef,
    amount_money: renderMoney(payment),
    reference_id: payment.paymentId,
    device_options: {device_id: payment.readerId ?? ''},
    status,
    cancel_reason: status === 'CANCELED' ? cancelReason : undefined,
    payment_ids: hasPayment ? [payment.pspRef] : undefined,
    created_at: payment.createdAt.toISOString(),
  };
}

export function renderPayment(payment: FakePayment): serialization.Payment.Raw {
  const isApproved = payment.state === 'approved';
  return {
    id: payment.pspRef,
    amount_money: renderMoney(payment),
    reference_id: payment.paymentId,
    status: isApproved ? 'COMPLETED' : 'FAILED',
    card_details: {
      card: {
        card_brand: payment.card.brand === 'visa' ? 'VISA' : 'MASTERCARD',
        last_4: payment.card.last4,
      },
      errors: isApproved ? undefined : [DECLINE_ERROR],
    },
  };
}

export function renderRefund(
  refund: FakeRefund,
): serialization.PaymentRefund.Raw {
  return {
    id: refund.pspRef,
    payment_id: refund.paymentPspRef,
    amount_money: renderMoney(refund),
    status: REFUND_STATUSES[refund.status],
  };
}
