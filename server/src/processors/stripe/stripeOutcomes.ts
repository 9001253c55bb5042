import type Stripe from 'stripe';
import {createFailedOutcome, createSucceededOutcome} from '../outcomes.ts';
import type {
  PaymentFailureCode,
  PaymentOutcome,
  Reader,
  RefundOutcome,
} from '../paymentProcessor.ts';
import type {Rejection} from '../rejection.ts';

const FAILURE_CODES: Record<string, PaymentFailureCode> = {
  card_declined: 'declined',
  connection_error: 'reader_offline',
  customer_canceled: 'cancelled',
  terminal_reader_busy: 'reader_busy',
  terminal_reader_hardware_fault: 'reader_offline',
  terminal_reader_offline: 'reader_offline',
};

export interface StripeFailure {
  code: PaymentFailureCode;
  message: string | null;
}

export function mapReader(reader: Stripe.Terminal.Reader): Reader {
  const status = (['online', 'offline'] as const).find(
    knownStatus => knownStatus === reader.status,
  );
  return {id: reader.id, label: reader.label, status: status ?? 'unknown'};
}

export function mapRejection(
  rejection: Rejection,
  {isReaderPayment}: {isReaderPayment: boolean},
): StripeFailure {
  if (rejection.isDecline) {
    return {code: 'declined', message: rejection.message};
  }
  if (isReaderPayment && rejection.code === 'resource_missing') {
    return {code: 'reader_not_found', message: null};
  }
  const code = FAILURE_CODES[rejection.code];
  return code
    ? {code, message: null}
    : {code: 'processor_rejected', message: rejection.message};
}

export function mapActionFailure(
  action: Stripe.Terminal.Reader.Action,
): StripeFailure {
  return {
    code: FAILURE_CODES[action.failure_code ?? ''] ?? 'processor_rejected',
    message: action.failure_message,
  };
}

/**
 * Only a `canceled` intent is a failure, since any other can still be charged.
 * `failure` explains a cancellation that no declined charge explains.
 */
export function mapIntent(
  intent: Stripe.PaymentIntent,
  failure: StripeFailure = {code: 'cancelled', message: null},
): PaymentOutcome {
  const charge =
    typeof intent.latest_charge === 'object' ? intent.latest_charge : null;
  if (intent.status === 'succeeded') {
    const details = charge?.payment_method_details;
    return createSucceededOutcome(
      intent.id,
      details?.card_present ?? details?.card ?? {},
    );
  }
  if (intent.status !== 'canceled') {
    return {status: 'pending', pspRef: intent.id};
  }
  return charge?.status === 'failed'
    ? createFailedOutcome(intent.id, 'declined', charge.failure_message)
    : createFailedOutcome(intent.id, failure.code, failure.message);
}

export function mapRefund(refund: Stripe.Refund): RefundOutcome {
  if (refund.status === 'failed' || refund.status === 'canceled') {
    const reason = refund.failure_reason ?? refund.status;
    return {
      status: 'failed',
      pspRef: refund.id,
      failureMessage: `Stripe could not complete the refund (${reason.replaceAll('_', ' ')}).`,
    };
  }
  return {
    status: refund.status === 'succeeded' ? 'succeeded' : 'pending',
    pspRef: refund.id,
  };
}
