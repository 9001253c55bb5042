import {Type, type Static} from 'typebox';
import {IntegerCursor} from '../../http/pagination.ts';
import {
  Cents,
  Enum,
  Id,
  Input,
  MAX_AMOUNT_CENTS,
  Nullable,
  Text,
  Timestamp,
} from '../../http/schemaTypes.ts';
import {MAX_LINE_COUNT, MAX_LINE_QUANTITY} from '../pricing/schemas.ts';

export const RefundParams = Type.Object({refundId: Id});

export const RefundDestinationSchema = Enum(
  ['card', 'voucher'],
  'RefundDestination',
);
export type RefundDestination = Static<typeof RefundDestinationSchema>;

export const RefundStatusSchema = Enum(
  ['requested', 'approved', 'denied', 'processed', 'failed'],
  'RefundStatus',
);
export type RefundStatus = Static<typeof RefundStatusSchema>;

/** With neither `ticketIds` nor `amountCents`, the refund is full. */
export const RefundQuoteRequestSchema = Input(
  {
    destination: RefundDestinationSchema,
    ticketIds: Type.Optional(
      Type.Array(Id, {
        minItems: 1,
        maxItems: MAX_LINE_COUNT * MAX_LINE_QUANTITY,
        uniqueItems: true,
      }),
    ),
    amountCents: Type.Optional(
      Type.Integer({minimum: 1, maximum: MAX_AMOUNT_CENTS}),
    ),
  },
  'RefundQuoteRequest',
);
export type RefundQuoteRequest = Static<typeof RefundQuoteRequestSchema>;

export const RefundRequestSchema = Input(
  {
    ...RefundQuoteRequestSchema.properties,
    reason: Text(1, 500),
    expectedAmountCents: Type.Optional(Cents),
  },
  'RefundRequest',
);
export type RefundRequest = Static<typeof RefundRequestSchema>;

export const DenialRequestSchema = Input({note: Text(1, 500)}, 'DenialRequest');

export const RefundRetryRequestSchema = Input(
  {
    destination: RefundDestinationSchema,
    confirmedLaterRefundsCents: Type.Optional(Cents),
  },
  'RefundRetryRequest',
);
export type RefundRetryRequest = Static<typeof RefundRetryRequestSchema>;

export const RefundListQuerySchema = Type.Object({
  status: Type.Optional(RefundStatusSchema),
  cursor: Type.Optional(IntegerCursor),
});
export type RefundListQuery = Static<typeof RefundListQuerySchema>;

export const RefundTicketSchema = Type.Object(
  {
    id: Id,
    ticketTypeName: Type.String(),
    holderName: Nullable(Type.String()),
    checkedInAt: Nullable(Timestamp),
  },
  {title: 'RefundTicket'},
);
export type RefundTicket = Static<typeof RefundTicketSchema>;

export const RefundShareSchema = Type.Object(
  {
    destination: RefundDestinationSchema,
    amountCents: Type.Integer(),
    paymentId: Nullable(Id),
    cardBrand: Nullable(Type.String()),
    cardLast4: Nullable(Type.String()),
  },
  {
    title: 'RefundShare',
    description: 'An amount for one card payment, or for a voucher.',
  },
);
export type RefundShare = Static<typeof RefundShareSchema>;

const RefundPartSchema = Type.Object(
  {
    ...RefundShareSchema.properties,
    id: Type.Integer(),
    status: Enum(
      ['queued', 'pending', 'succeeded', 'failed', 'cancelled'],
      'RefundPartStatus',
    ),
    failureMessage: Nullable(Type.String()),
  },
  {title: 'RefundPart'},
);
export type RefundPart = Static<typeof RefundPartSchema>;

export const RefundQuoteSchema = Type.Object(
  {
    amountCents: Type.Integer(),
    shares: Type.Array(RefundShareSchema),
    tickets: Type.Array(RefundTicketSchema, {
      description: 'The tickets that the refund invalidates.',
    }),
    needsApproval: Type.Boolean(),
  },
  {title: 'RefundQuote'},
);
export type RefundQuote = Static<typeof RefundQuoteSchema>;

export const RefundSchema = Type.Object(
  {
    id: Id,
    orderId: Id,
    orderNumber: Type.String(),
    customerEmail: Nullable(Type.String()),
    kind: Enum(['refund', 'exchange_credit', 'late_charge'], 'RefundKind'),
    exchangeId: Nullable(Id),
    status: RefundStatusSchema,
    needsDecision: Type.Boolean({
      description: 'Requested or failed, and listed for approvers.',
    }),
    amountCents: Type.Integer(),
    failedCents: Type.Integer({description: 'What a retry would return.'}),
    laterRefundsCents: Type.Integer({
      description:
        "For a failed refund, the order's later refunds and retries that may have replaced it. A retry must confirm this total.",
    }),
    destination: RefundDestinationSchema,
    reason: Type.String(),
    tickets: Type.Array(RefundTicketSchema),
    parts: Type.Array(RefundPartSchema, {
      description: 'Without the parts that a retry replaced.',
    }),
    voucherCode: Nullable(Type.String()),
    requestedBy: Type.String(),
    approvedBy: Nullable(Type.String()),
    deniedBy: Nullable(Type.String()),
    denialNote: Nullable(Type.String()),
    createdAt: Timestamp,
    acceptedAt: Nullable(Timestamp),
  },
  {title: 'Refund'},
);
export type Refund = Static<typeof RefundSchema>;

const TicketHoldSchema = Type.Object(
  {ticketId: Id, kind: Enum(['refund', 'exchange'], 'TicketHoldKind')},
  {title: 'TicketHold'},
);
export type TicketHold = Static<typeof TicketHoldSchema>;

export const OrderRefundsSchema = Type.Object(
  {
    refundableCents: Type.Integer(),
    cards: Type.Array(RefundShareSchema, {
      description: 'What each card payment can still get back.',
    }),
    needsApproval: Type.Boolean(),
    ticketHolds: Type.Array(TicketHoldSchema, {
      description: 'Tickets in an open refund or exchange.',
    }),
    refunds: Type.Array(RefundSchema, {description: 'Oldest first.'}),
  },
  {title: 'OrderRefunds'},
);
export type OrderRefunds = Static<typeof OrderRefundsSchema>;

export const ApprovalCountSchema = Type.Object(
  {refundCount: Type.Integer()},
  {title: 'ApprovalCount'},
);
export type ApprovalCount = Static<typeof ApprovalCountSchema>;
