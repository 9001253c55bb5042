import {Type, type Static} from 'typebox';
import {Enum} from './schemaTypes.ts';

/** Every error code of the API, with its HTTP status. */
export const PROBLEM_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  sign_in_failed: 401,
  not_permitted: 403,
  organization_suspended: 403,
  not_found: 404,
  voucher_not_found: 404,
  event_archived: 409,
  exchange_pending: 409,
  import_locked: 409,
  import_not_valid: 409,
  insufficient_stock: 409,
  later_refunds_unconfirmed: 409,
  nothing_to_refund: 409,
  ticket_type_unavailable: 409,
  total_changed: 409,
  order_already_paid: 409,
  order_expired: 409,
  order_not_paid: 409,
  payment_in_progress: 409,
  payment_not_confirmable: 409,
  reader_busy: 409,
  refund_already_decided: 409,
  refund_limit_exceeded: 409,
  refund_pending: 409,
  ticket_not_checked_in: 409,
  ticket_not_valid: 409,
  voucher_depleted: 409,
  voucher_void: 409,
  import_too_large: 413,
  already_exists: 409,
  in_use: 409,
  last_full_admin: 409,
  stock_below_sold: 409,
  request_too_large: 413,
  unsupported_media_type: 415,
  amount_below_minimum: 422,
  amount_too_large: 422,
  email_required: 422,
  holder_required: 422,
  idempotency_key_reused: 422,
  import_file_invalid: 422,
  promo_expired: 422,
  promo_not_accepted: 422,
  promo_unknown: 422,
  promo_used_up: 422,
  reader_required: 422,
  waiver_not_required: 422,
  connection_failed: 422,
  ends_before_start: 422,
  nonexistent_time: 422,
  pairing_failed: 422,
  verification_failed: 422,
  too_many_attempts: 429,
  internal_error: 500,
  processor_unavailable: 502,
  service_unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;

export const ProblemSchema = Type.Object(
  {
    title: Type.String(),
    status: Type.Integer(),
    code: Enum(Object.keys(PROBLEM_STATUSES) as ProblemCode[], 'ProblemCode'),
    detail: Type.String(),
    field: Type.Optional(
      Type.String({
        description: 'Path of the input, such as lines.0.quantity.',
      }),
    ),
    ticketTypeId: Type.Optional(Type.String()),
    remainingCount: Type.Optional(Type.Integer()),
    totalCents: Type.Optional(Type.Integer()),
    limitCents: Type.Optional(Type.Integer()),
    paymentId: Type.Optional(Type.String()),
    retryAfterSeconds: Type.Optional(Type.Integer()),
  },
  {title: 'Problem', description: 'RFC 9457 problem details.'},
);

export type ProblemExtensions = Omit<
  Static<typeof ProblemSchema>,
  'title' | 'status' | 'code' | 'detail'
>;

/** An expected refusal, sent to the client as problem details. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly extensions: ProblemExtensions;

  constructor(
    code: ProblemCode,
    detail: string,
    extensions: ProblemExtensions = {},
  ) {
    super(detail);
    this.name = 'ProblemError';
    this.code = code;
    this.extensions = extensions;
  }
}

/** Returns `value`, or throws not_found for the id in `field` when the query returned none. */
export function requireFound<Value>(
  value: Value | null | undefined,
  field: string,
): Value {
  if (value === undefined || value === null) {
    throw new ProblemError('not_found', `${field} was not found.`, {field});
  }
  return value;
}
