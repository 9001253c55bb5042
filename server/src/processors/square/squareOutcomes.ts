import type {Square} from 'square';
import {createAmountMismatchError} from '../amounts.ts';
import {createFailedOutcome, createSucceededOutcome} from '../outcomes.ts';
import type {
  PaymentOutcome,
  Reader,
  RefundOutcome,
} from '../paymentProcessor.ts';
import {requireField} from '../rejection.ts';

const DECLINE_MESSAGE = 'The bank declined the card.';

/** Square's `detail` is debugging text, so common codes get their own wording. */
const ERROR_MESSAGES: Record<string, string> = {
  ADDRESS_VERIFICATION_FAILURE: 'The postal code does not match the card.',
  CARD_DECLINED_VERIFICATION_REQUIRED:
    'The bank requires verification. Use the reader.',
  CARD_EXPIRED: 'The card has expired.',
  CARD_NOT_SUPPORTED: 'This type of card is not supported.',
  CVV_FAILURE: 'The security code is incorrect.',
  INSUFFICIENT_FUNDS: 'The card has insufficient funds.',
  INVALID_EXPIRATION: 'The expiry date is incorrect.',
  PAYMENT_NOT_REFUNDABLE: 'Square cannot refund this payment.',
  REFUND_AMOUNT_INVALID: 'The amount is more than Square can refund.',
  REFUND_DECLINED: 'The bank declined the refund.',
  TRANSACTION_LIMIT: 'The amount is over the card’s limit.',
};

export function getErrorMessage(error?: {
  category: string;
  code: string;
}): string {
  if (!error) {
    return DECLINE_MESSAGE;
  }
  return (
    ERROR_MESSAGES[error.code] ??
    (error.category === 'PAYMENT_METHOD_ERROR'
      ? DECLINE_MESSAGE
      : `Square refused the request (${error.code}).`)
  );
}

/** A device code's `deviceId` is the serial number, not the Devices API's id. */
export function getReaderStatus(
  devices: Square.Device[],
  deviceId: string,
): Reader['status'] {
  const category = devices.find(
    device => device.attributes.manufacturersId === deviceId,
  )?.status?.category;
  if (!category) {
    return 'unknown';
  }
  return category === 'OFFLINE' ? 'offline' : 'online';
}

export function mapPayment(
  payment: Square.Payment,
  expectedAmountCents: number,
): PaymentOutcome {
  const pspRef = requireField(payment.id, 'payment.id');
  switch (payment.status) {
    case 'COMPLETED':
      if (payment.amountMoney?.amount !== BigInt(expectedAmountCents)) {
        throw createAmountMismatchError(pspRef);
      }
      return createSucceededOutcome(pspRef, {
        brand: payment.cardDetails?.card?.cardBrand,
        last4: payment.cardDetails?.card?.last4,
      });
    case 'FAILED':
      return createFailedOutcome(
        pspRef,
        'declined',
        getErrorMessage(payment.cardDetails?.errors?.[0]),
      );
    case 'CANCELED':
      return createFailedOutcome(pspRef, 'cancelled');
    default:
      return {status: 'pending', pspRef};
  }
}

/** The checkout's payments decide: even a `CANCELED` checkout can have charged. */
export function mapCheckout(
  pspRef: string,
  checkout: Square.TerminalCheckout,
  paymentOutcomes: PaymentOutcome[],
): PaymentOutcome {
  const success = paymentOutcomes.find(({status}) => status === 'succeeded');
  if (success) {
    return success;
  }
  const failures = paymentOutcomes.filter(
    outcome => outcome.status === 'failed',
  );
  const hasPendingPayment = failures.length < paymentOutcomes.length;
  if (checkout.status !== 'CANCELED' || hasPendingPayment) {
    return {status: 'pending', pspRef};
  }
  const lastFailure = failures.at(-1);
  if (lastFailure) {
    return {...lastFailure, pspRef};
  }
  return createFailedOutcome(
    pspRef,
    checkout.cancelReason === 'TIMED_OUT' ? 'timed_out' : 'cancelled',
  );
}

export function mapRefund(refund?: Square.PaymentRefund): RefundOutcome {
  const {id: pspRef, status} = requireField(refund, 'refund');
  if (status === 'REJECTED' || status === 'FAILED') {
    const failureMessage = 'Square could not complete the refund.';
    return {status: 'failed', pspRef, failureMessage};
  }
  return {status: status === 'COMPLETED' ? 'succeeded' : 'pending', pspRef};
}
