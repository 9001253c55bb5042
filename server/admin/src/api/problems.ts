import type {Schemas} from './client.ts';

type Problem = Schemas['Problem'];

export function isProblem(error: unknown): error is Problem {
  return typeof error === 'object' && error !== null && 'detail' in error;
}

const MESSAGES: Partial<Record<Problem['code'], string>> = {
  already_exists: 'This is already taken.',
  connection_failed:
    'The processor didn’t accept these credentials, or didn’t answer. Your current ones are unchanged.',
  ends_before_start:
    'Someone changed this session’s times, and it would end before it starts. Reload the page to see them.',
  event_archived: 'This event is archived. Restore it under Settings first.',
  import_locked:
    'This file is being imported, or already was. Reload the page.',
  import_not_valid: 'The preview has changed. Reload the page and check it.',
  insufficient_stock:
    'Tickets were sold since the preview, and the stock no longer covers this file.',
  voucher_depleted: 'This voucher has no balance left.',
  voucher_not_found: 'No voucher has this code.',
  voucher_void: 'This voucher is already void.',
  in_use: 'This appears in past orders or payments, so it can’t be deleted.',
  last_full_admin:
    'An organization needs a Full Admin. Give someone else that role first.',
  nonexistent_time:
    'The clocks skip this time in the event’s time zone. Choose another.',
  stock_below_sold: 'More tickets than this are already sold.',
  verification_failed: 'This isn’t right. Check it and try again.',
  internal_error: 'Something went wrong on the server. Try again.',
  invalid_request: 'This value isn’t accepted. Check it and try again.',
  not_found: 'This no longer exists, or you no longer have access to it.',
  not_permitted: 'Your role doesn’t allow this.',
  organization_suspended: 'This organization is suspended.',
  processor_unavailable: 'The payment processor didn’t answer. Try again.',
  request_too_large: 'This is too large to send.',
  service_unavailable: 'The server is busy. Try again in a moment.',
  sign_in_failed: 'Sign-in failed. Check your details and try again.',
  too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
  unauthenticated: 'You were signed out before this finished. Try again.',
};

/** The text that users see for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (!isProblem(error)) {
    return 'Can’t reach the server. Check your connection and try again.';
  }
  return MESSAGES[error.code] ?? error.detail;
}
