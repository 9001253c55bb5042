import {Type, type Static} from 'typebox';
import {
  Cents,
  Email,
  Enum,
  Id,
  Input,
  Nullable,
  Text,
  Timestamp,
} from '../../http/schemaTypes.ts';
import {AUDIT_ACTIONS} from '../audit/auditEntries.ts';
import {PaymentSchema} from '../payments/schemas.ts';
import {
  MAX_LINE_COUNT,
  MAX_LINE_QUANTITY,
  QuoteLineSchema,
  QuoteRequestSchema,
  QuoteSchema,
} from '../pricing/schemas.ts';

export const OrderStatusSchema = Enum(
  ['pending', 'paid', 'partially_refunded', 'refunded', 'failed'],
  'OrderStatus',
);
export type OrderStatus = Static<typeof OrderStatusSchema>;

export const OrderChannelSchema = Enum(
  ['box_office', 'online'],
  'OrderChannel',
);

export const TicketStatusSchema = Enum(
  ['valid', 'checked_in', 'refunded', 'exchanged'],
  'TicketStatus',
);
export type TicketStatus = Static<typeof TicketStatusSchema>;

export const HolderSchema = Input(
  {name: Type.Optional(Text(1, 80)), email: Type.Optional(Email)},
  'Holder',
);

const OrderLineRequestSchema = Input(
  {
    ...QuoteLineSchema.properties,
    holders: Type.Optional(
      Type.Array(HolderSchema, {maxItems: MAX_LINE_QUANTITY}),
    ),
  },
  'OrderLineRequest',
);
export type OrderLineRequest = Static<typeof OrderLineRequestSchema>;

export const OrderRequestSchema = Input(
  {
    ...QuoteRequestSchema.properties,
    lines: Type.Array(OrderLineRequestSchema, {
      minItems: 1,
      maxItems: MAX_LINE_COUNT,
    }),
    customerEmail: Type.Optional(Email),
    expectedTotalCents: Cents,
  },
  'OrderRequest',
);
export type OrderRequest = Static<typeof OrderRequestSchema>;

/** `priceCents`, `allocatedTotalCents` and `qrToken` are null without the sell permission. */
export const TicketSchema = Type.Object(
  {
    id: Id,
    ticketTypeId: Id,
    ticketTypeName: Type.String(),
    status: TicketStatusSchema,
    holderName: Nullable(Type.String()),
    holderEmail: Nullable(Type.String()),
    hasWaiver: Type.Boolean(),
    checkedInAt: Nullable(Timestamp),
    checkedInBy: Nullable(Type.String()),
    priceCents: Nullable(Type.Integer()),
    allocatedTotalCents: Nullable(Type.Integer()),
    qrToken: Nullable(Type.String()),
  },
  {title: 'Ticket'},
);
export type Ticket = Static<typeof TicketSchema>;

const OrderLineSchema = Type.Object(
  {ticketTypeId: Id, ticketTypeName: Type.String(), quantity: Type.Integer()},
  {title: 'OrderLine'},
);

const OrderBillingSchema = Type.Object(
  {
    totals: QuoteSchema,
    amountDueCents: Type.Integer({description: '0 unless pending.'}),
    payments: Type.Array(PaymentSchema),
  },
  {title: 'OrderBilling', description: 'Null without the sell permission.'},
);

export const OrderSchema = Type.Object(
  {
    id: Id,
    eventId: Id,
    number: Type.String(),
    status: OrderStatusSchema,
    channel: OrderChannelSchema,
    customerEmail: Nullable(Type.String()),
    createdBy: Type.String(),
    createdAt: Timestamp,
    expiresAt: Nullable(Timestamp),
    lines: Type.Array(OrderLineSchema, {
      description: 'What was ordered at the box office, before any exchange.',
    }),
    tickets: Type.Array(TicketSchema, {description: 'Empty until paid.'}),
    billing: Nullable(OrderBillingSchema),
  },
  {title: 'Order'},
);
export type Order = Static<typeof OrderSchema>;

export const AuditActionSchema = Enum(AUDIT_ACTIONS, 'AuditAction');

export const HistoryEntrySchema = Type.Object(
  {
    id: Type.Integer(),
    action: AuditActionSchema,
    operatorEmail: Type.String(),
    createdAt: Timestamp,
    amountCents: Nullable(Type.Integer()),
    ticketId: Nullable(Id),
    ticketCount: Nullable(Type.Integer()),
    note: Nullable(Type.String()),
  },
  {title: 'HistoryEntry'},
);
export type HistoryEntry = Static<typeof HistoryEntrySchema>;
