import {createAmountMismatchError, formatDecimalAmount} from '../amounts.ts';
import {createFailedOutcome, createSucceededOutcome} from '../outcomes.ts';
import type {
  PaymentFailureCode,
  PaymentOutcome,
  Reader,
  RefundOutcome,
} from '../paymentProcessor.ts';
import type {
  BraintreeContext,
  BraintreeReader,
  BraintreeRefund,
  BraintreeStatus,
  BraintreeTransaction,
} from './braintreeOperations.ts';

export const READER_FAILURE_CODES: Record<string, PaymentFailureCode> = {
  96703: 'reader_offline',
  96704: 'reader_not_found',
  96706: 'reader_busy',
};

const ACCEPTED_STATUSES: BraintreeStatus[] = [
  'SUBMITTED_FOR_SETTLEMENT',
  'SETTLING',
  'SETTLEMENT_CONFIRMED',
  'SETTLED',
];

const STATUS_FAILURE_CODES: Partial<
  Record<BraintreeStatus, PaymentFailureCode>
> = {
  AUTHORIZATION_EXPIRED: 'timed_out',
  FAILED: 'processor_unavailable',
  GATEWAY_REJECTED: 'declined',
  PROCESSOR_DECLINED: 'declined',
  SETTLEMENT_DECLINED: 'declined',
  VOIDED: 'cancelled',
};

const READER_STATUSES = {ONLINE: 'online', OFFLINE: 'offline'} as const;

export function mapReader({id, name, status}: BraintreeReader): Reader {
  return {
    id,
    label: name ?? id,
    status: status ? READER_STATUSES[status] : 'unknown',
  };
}

export function mapErrorCode(
  pspRef: string | null,
  legacyCode: string | null,
  message: string | null,
): PaymentOutcome {
  const failureCode = READER_FAILURE_CODES[legacyCode ?? ''];
  return failureCode
    ? createFailedOutcome(pspRef, failureCode)
    : createFailedOutcome(pspRef, 'processor_rejected', message);
}

export function mapTransaction(
  transaction: BraintreeTransaction,
  expectedAmountCents: number,
): PaymentOutcome {
  const {id: pspRef, status, paymentMethodSnapshot: snapshot} = transaction;
  if (ACCEPTED_STATUSES.includes(status)) {
    // The schema allows "50" and "50.000" as well as "50.00".
    const expectedAmount = Number(formatDecimalAmount(expectedAmountCents));
    if (Number(transaction.amount.value) !== expectedAmount) {
      throw createAmountMismatchError(pspRef);
    }
    const card = snapshot?.creditCard ?? snapshot;
    return createSucceededOutcome(pspRef, {
      brand: card?.brandCode,
      last4: card?.last4,
    });
  }
  const failureCode = STATUS_FAILURE_CODES[status];
  if (!failureCode) {
    return {status: 'pending', pspRef};
  }
  // With any other status, the bank's own response can be "Approved".
  const message =
    status === 'PROCESSOR_DECLINED'
      ? transaction.processorAuthorizationResponse?.message
      : null;
  return createFailedOutcome(pspRef, failureCode, message);
}

/** The transaction decides: `COMPLETE` can be unpaid, and `CANCELLED` paid. */
export function mapContext(
  {id: pspRef, contextStatus, transaction, errors}: BraintreeContext,
  expectedAmountCents: number,
): PaymentOutcome {
  const outcome =
    transaction && mapTransaction(transaction, expectedAmountCents);
  if (outcome?.status === 'succeeded') {
    return outcome;
  }
  if (contextStatus === 'PENDING' || contextStatus === 'PROCESSING') {
    return {status: 'pending', pspRef};
  }
  if (outcome) {
    return {...outcome, pspRef};
  }
  if (contextStatus === 'CANCELLED') {
    return createFailedOutcome(pspRef, 'cancelled');
  }
  if (contextStatus === 'FAILED') {
    const error = errors?.[0];
    return error
      ? mapErrorCode(pspRef, error.errorCode, error.message)
      : createFailedOutcome(pspRef, 'timed_out');
  }
  return {status: 'pending', pspRef};
}

/** Reversing an unsettled transaction voids it instead of creating a refund. */
export function mapReversal(
  reversal: BraintreeRefund | BraintreeTransaction,
): RefundOutcome {
  const {id: pspRef, status} = reversal;
  if (reversal.__typename === 'Transaction') {
    return {status: status === 'VOIDED' ? 'succeeded' : 'pending', pspRef};
  }
  if (status in STATUS_FAILURE_CODES) {
    const failureMessage = 'PayPal could not complete the refund.';
    return {status: 'failed', pspRef, failureMessage};
  }
  return {
    status: ACCEPTED_STATUSES.includes(status) ? 'succeeded' : 'pending',
    pspRef,
  };
}
