import {formatDecimalAmount} from '../../../src/processors/amounts.ts';
import type {BraintreeError} from '../../../src/processors/paypal/braintreeApi.ts';
import type {
  BraintreeContext,
  BraintreeReader,
  BraintreeRefund,
  BraintreeTransaction,
} from '../../../src/processors/paypal/braintreeOperations.ts';
import {respondWith, type FakeResponse} from '../fakeProtocol.ts';
import type {FakePayment, FakeReader, FakeRefund} from '../fakeRecords.ts';

/** A fake in-store context's id is this prefix and its transaction's id. */
export const CONTEXT_ID_PREFIX = 'ctx';

const CONTEXT_STATUSES = {
  created: 'PENDING',
  waiting: 'PENDING',
  authorizing: 'PROCESSING',
  approved: 'COMPLETE',
  declined: 'FAILED',
} as const;

const REFUND_STATUSES = {
  pending: 'AUTHORIZING',
  succeeded: 'SUBMITTED_FOR_SETTLEMENT',
  failed: 'PROCESSOR_DECLINED',
} as const;

/** Braintree reports errors with HTTP status 200. */
export function renderError(
  errorClass: string,
  message: string,
  legacyCode?: string,
): FakeResponse {
  const error: BraintreeError = {message, extensions: {errorClass, legacyCode}};
  return respondWith({data: {result: null}, errors: [error]});
}

export function renderReader(reader: FakeReader): BraintreeReader {
  return {
    id: reader.id,
    name: reader.label,
    status: reader.isOnline ? 'ONLINE' : 'OFFLINE',
  };
}

export function renderTransaction(payment: FakePayment): BraintreeTransaction {
  const isApproved = payment.state === 'approved';
  const approvedStatus = payment.isVoided
    ? 'VOIDED'
    : 'SUBMITTED_FOR_SETTLEMENT';
  const card = {
    brandCode: payment.card.brand.toUpperCase(),
    last4: payment.card.last4,
  };
  return {
    __typename: 'Transaction',
    id: payment.pspRef,
    status: isApproved ? approvedStatus : 'PROCESSOR_DECLINED',
    amount: {value: formatDecimalAmount(payment.amountCents)},
    processorAuthorizationResponse: {
      message: isApproved ? 'Approved' : 'Insufficient Funds',
    },
    paymentMethodSnapshot: payment.readerId ? card : {creditCard: card},
  };
}

export function renderContext(payment: FakePayment): BraintreeContext {
  const {state, isCancelled} = payment;
  const hasTransaction = state === 'approved' || state === 'declined';
  return {
    __typename: 'RequestChargeInStoreContext',
    id: CONTEXT_ID_PREFIX + payment.pspRef,
    contextStatus: isCancelled ? 'CANCELLED' : CONTEXT_STATUSES[state],
    transaction: hasTransaction ? renderTransaction(payment) : null,
    errors: null,
  };
}

export function renderRefund(refund: FakeRefund): BraintreeRefund {
  return {
    __typename: 'Refund',
    id: refund.pspRef,
    status: REFUND_STATUSES[refund.status],
  };
}
