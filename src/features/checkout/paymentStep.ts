import {getErrorMessage} from '../../api/errorMessages';
import type {
  CounterMethod,
  PaymentFailureCode,
  PaymentIntent,
  Problem,
} from '../../api/generatedApi';
import type {PaymentSnapshot, PaymentState} from './paymentState';

export type Activity = 'loading' | 'starting' | 'charging' | 'cancelling';

export type FailureReason =
  PaymentFailureCode | 'amount_below_minimum' | 'refused';

export interface FailedStep {
  name: 'failed';
  reason: FailureReason;
  /** The processor's or the server's explanation. */
  detail: string | null;
  /** The method that Try again uses. */
  method: CounterMethod;
}

export type PaymentStep =
  | {name: 'working'; activity: Activity}
  | {name: 'reader'; readerId: string | null}
  | {name: 'card_form'; paymentId: string; url: string}
  /** The card may or may not have been charged. */
  | {name: 'unknown'; unreachable: 'server' | 'processor'}
  | {name: 'methods' | 'voucher' | 'readers' | 'expired'}
  | FailedStep;

const SERVER_UNREACHABLE: PaymentStep = {
  name: 'unknown',
  unreachable: 'server',
};
const PROCESSOR_UNREACHABLE: PaymentStep = {
  name: 'unknown',
  unreachable: 'processor',
};

function createWorkingStep(activity: Activity): PaymentStep {
  return {name: 'working', activity};
}

export function isCancelling(state: PaymentState): boolean {
  return (
    state.isLeaving ||
    state.command?.type === 'cancel' ||
    state.snapshot?.pendingPayment?.isCancelRequested === true
  );
}

/** False only when no charge can exist: there is no order yet, or its last attempt has ended. */
export function mayBeCharged(state: PaymentState): boolean {
  const {target, snapshot, hasUnansweredCommand} = state;
  return (
    target !== null &&
    (!snapshot || snapshot.pendingPayment !== null || hasUnansweredCommand)
  );
}

/** The step while a request of the operator awaits its answer. */
function getCommandStep(state: PaymentState): PaymentStep {
  const {command, error, snapshot} = state;
  if (error) {
    return SERVER_UNREACHABLE;
  }
  if (snapshot?.pendingPayment?.isProcessorUnreachable) {
    return PROCESSOR_UNREACHABLE;
  }
  if (isCancelling(state)) {
    return createWorkingStep('cancelling');
  }
  if (command?.type !== 'start') {
    return createWorkingStep('charging');
  }
  return command.request.method === 'voucher'
    ? {name: 'voucher'}
    : createWorkingStep('starting');
}

function getPendingStep(payment: PaymentIntent, error: unknown): PaymentStep {
  // No card was sent yet, so a failed poll need not discard the typed one.
  if (payment.cardFormUrl && !payment.isCancelRequested) {
    return {name: 'card_form', paymentId: payment.id, url: payment.cardFormUrl};
  }
  if (error) {
    return SERVER_UNREACHABLE;
  }
  if (payment.isProcessorUnreachable) {
    return PROCESSOR_UNREACHABLE;
  }
  if (payment.isCancelRequested) {
    return createWorkingStep('cancelling');
  }
  return payment.method === 'card_present'
    ? {name: 'reader', readerId: payment.readerId}
    : createWorkingStep('charging');
}

function getRefusalStep(refusal: Problem, method: CounterMethod): PaymentStep {
  switch (refusal.code) {
    case 'reader_required':
      return {name: 'readers'};
    case 'order_expired':
      return {name: 'expired'};
    case 'reader_busy':
    case 'processor_unavailable':
    case 'amount_below_minimum':
      return {name: 'failed', reason: refusal.code, detail: null, method};
    default: {
      const detail = getErrorMessage(refusal);
      return {name: 'failed', reason: 'refused', detail, method};
    }
  }
}

/** The step between attempts, when the server has confirmed that no payment is pending. */
function getIdleStep(
  {form, refusal, method}: PaymentState,
  {payable, payments}: PaymentSnapshot,
): PaymentStep {
  if (payable.status === 'failed') {
    return {name: 'expired'};
  }
  if (form) {
    return {name: form};
  }
  // The payment that was in progress has ended since, and explains more than the refusal.
  if (refusal && refusal.code !== 'payment_in_progress') {
    return getRefusalStep(refusal, method ?? 'card_present');
  }
  const payment = payments[payments.length - 1];
  if (payment?.status !== 'failed' || !payment.failureCode) {
    return {name: 'methods'};
  }
  return {
    name: 'failed',
    reason: payment.failureCode,
    detail: payment.failureMessage,
    method: payment.method === 'manual_card' ? 'manual_card' : 'card_present',
  };
}

/** Decides what the Payment screen shows. Only an idle step offers a new attempt. */
export function getPaymentStep(state: PaymentState): PaymentStep {
  const {snapshot, command, error, isLeaving} = state;
  if (snapshot?.payable.status === 'paid') {
    return createWorkingStep('loading');
  }
  if (command || isLeaving) {
    return getCommandStep(state);
  }
  if (!snapshot) {
    return error ? SERVER_UNREACHABLE : createWorkingStep('loading');
  }
  return snapshot.pendingPayment
    ? getPendingStep(snapshot.pendingPayment, error)
    : getIdleStep(state, snapshot);
}

/** What vouchers have paid toward a target that is still pending. */
export function getVoucherPaidCents(snapshot: PaymentSnapshot | null): number {
  return (snapshot?.payments ?? [])
    .filter(
      ({method, status}) => method === 'voucher' && status === 'succeeded',
    )
    .reduce((sum, payment) => sum + payment.amountCents, 0);
}

/** Leaving cancels the cart's order or an exchange. An order opened from Lookup stays pending. */
export function isCancelledOnLeave({isCartOrder, target}: PaymentState) {
  return isCartOrder || target?.exchangeId !== undefined;
}

/** True when leaving would cancel a payment that is in progress or return a voucher's amount. */
export function needsLeaveConfirmation(state: PaymentState): boolean {
  const {snapshot, command, isLeaving} = state;
  if (isLeaving) {
    return false;
  }
  return (
    !snapshot ||
    command !== null ||
    snapshot.pendingPayment !== null ||
    (isCancelledOnLeave(state) && getVoucherPaidCents(snapshot) > 0)
  );
}
