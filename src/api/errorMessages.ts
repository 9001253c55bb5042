import {getProblem, isConnectionError} from './apiError';
import type {Problem, ProblemCode} from './generatedApi';

export const OFFLINE_MESSAGE =
  'Offline. Sales, refunds, exchanges and check-in are paused.';
const CONNECTION_MESSAGE =
  'Can’t reach the server. Check the connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Try again.';

export function formatStockShortage(remainingCount: number): string {
  return remainingCount > 0 ? `Only ${remainingCount} left` : 'Sold out';
}

function formatRetryDelay({retryAfterSeconds = 60}: Problem): string {
  return `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
}

const MESSAGES: Record<ProblemCode, string | ((problem: Problem) => string)> = {
  invalid_request:
    'Some of the details aren’t valid. Check them and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  sign_in_failed: 'Sign-in failed. Check your details and try again.',
  not_permitted: 'Not permitted. Your role doesn’t allow this.',
  organization_suspended: 'Not permitted. This company is suspended.',
  not_found: 'This is no longer available.',
  voucher_not_found: 'No voucher has this code. Check it and try again.',
  event_archived: 'This event has been archived.',
  insufficient_stock: ({remainingCount = 0}) =>
    formatStockShortage(remainingCount),
  ticket_type_unavailable: 'This ticket type is no longer on sale.',
  total_changed:
    'The total has changed. Check the new amount before continuing.',
  order_already_paid: 'This order is already paid.',
  order_expired: 'This order has expired and its tickets were released.',
  order_not_paid: 'This order hasn’t been paid.',
  payment_in_progress: 'A payment for this order is still in progress.',
  payment_not_confirmable: 'This payment has ended. Start a new one.',
  reader_busy: 'This reader is taking another payment. Wait or choose another.',
  exchange_pending:
    'An exchange on this order isn’t paid yet. Finish or cancel it first.',
  later_refunds_unconfirmed:
    'This order has just had another refund. Check it before you pay this one.',
  nothing_to_refund: 'Nothing is left to refund on this order.',
  refund_already_decided:
    'Another approver got there first. Your decision wasn’t applied.',
  refund_limit_exceeded: 'This is more than the order can still refund.',
  refund_pending: 'This ticket is in a refund that isn’t finished yet.',
  ticket_not_checked_in: 'This ticket isn’t checked in.',
  ticket_not_valid: 'This ticket was refunded or exchanged.',
  voucher_depleted: 'This voucher has no balance left.',
  voucher_void: 'This voucher is void.',
  request_too_large: 'This order is too large. Split it into smaller ones.',
  already_exists: UNEXPECTED_MESSAGE,
  connection_failed: UNEXPECTED_MESSAGE,
  in_use: UNEXPECTED_MESSAGE,
  last_full_admin: UNEXPECTED_MESSAGE,
  ends_before_start: UNEXPECTED_MESSAGE,
  nonexistent_time: UNEXPECTED_MESSAGE,
  pairing_failed: UNEXPECTED_MESSAGE,
  stock_below_sold: UNEXPECTED_MESSAGE,
  verification_failed: UNEXPECTED_MESSAGE,
  unsupported_media_type: UNEXPECTED_MESSAGE,
  import_file_invalid: UNEXPECTED_MESSAGE,
  import_locked: UNEXPECTED_MESSAGE,
  import_not_valid: UNEXPECTED_MESSAGE,
  import_too_large: UNEXPECTED_MESSAGE,
  amount_below_minimum: 'This amount is too small to pay by card.',
  amount_too_large: 'This amount is too large. Split it into smaller orders.',
  email_required: 'Enter an e-mail address to send this to.',
  holder_required: 'Enter a holder’s name for each ticket that needs one.',
  idempotency_key_reused:
    'This request changed after it was sent. Start it again.',
  promo_expired: 'This promo code has expired.',
  promo_not_accepted: 'This event doesn’t accept promo codes.',
  promo_unknown: 'There is no such promo code.',
  promo_used_up: 'This promo code has been used up.',
  reader_required: 'Choose a card reader.',
  waiver_not_required: 'This ticket doesn’t need a waiver.',
  too_many_attempts: formatRetryDelay,
  internal_error: 'The server ran into a problem. Try again.',
  processor_unavailable:
    'The payment processor isn’t responding. Try again shortly.',
  service_unavailable: 'The server is busy. Try again in a moment.',
};

/** The user's text for the `error` of a query or mutation. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) {
    return CONNECTION_MESSAGE;
  }
  const problem = getProblem(error);
  // A newer server can send a code that this build does not know.
  if (!problem || !(problem.code in MESSAGES)) {
    return UNEXPECTED_MESSAGE;
  }
  const message = MESSAGES[problem.code];
  return typeof message === 'string' ? message : message(problem);
}
