import {Type, type Static} from 'typebox';
import {
  Enum,
  Id,
  Input,
  MAX_AMOUNT_CENTS,
  Nullable,
  Timestamp,
} from '../../http/schemaTypes.ts';
import {HolderSchema} from '../orders/schemas.ts';
import {TaxModeSchema} from '../pricing/schemas.ts';
import {
  RefundDestinationSchema,
  RefundSchema,
  RefundShareSchema,
} from '../refunds/schemas.ts';

export const ExchangeParams = Type.Object({exchangeId: Id});

/** `destination` applies to a credit, and defaults to card. */
export const ExchangeQuoteRequestSchema = Input(
  {ticketTypeId: Id, destination: Type.Optional(RefundDestinationSchema)},
  'ExchangeQuoteRequest',
);
export type ExchangeQuoteRequest = Static<typeof ExchangeQuoteRequestSchema>;

export const ExchangeRequestSchema = Input(
  {
    ...ExchangeQuoteRequestSchema.properties,
    holder: Type.Optional(HolderSchema),
    expectedDifferenceCents: Type.Integer({
      minimum: -MAX_AMOUNT_CENTS,
      maximum: MAX_AMOUNT_CENTS,
    }),
  },
  'ExchangeRequest',
);
export type ExchangeRequest = Static<typeof ExchangeRequestSchema>;

const DifferenceCents = Type.Integer({
  description: 'Positive is collected; negative is credited.',
});

const SettlementSchema = Enum(
  ['collected', 'credited_card', 'credited_voucher', 'none'],
  'ExchangeSettlement',
);

export const ExchangeQuoteSchema = Type.Object(
  {
    oldPriceCents: Type.Integer(),
    newPriceCents: Type.Integer(),
    priceDifferenceCents: Type.Integer(),
    feesCents: Type.Integer(),
    taxCents: Type.Integer(),
    taxMode: TaxModeSchema,
    taxRatePpm: Type.Integer(),
    discountAdjustmentCents: Type.Integer({
      description: 'Withheld from a credit because the ticket was discounted.',
    }),
    limitAdjustmentCents: Type.Integer({
      description: 'Withheld from a credit that exceeds the refundable amount.',
    }),
    differenceCents: DifferenceCents,
    settlement: SettlementSchema,
    creditShares: Type.Array(RefundShareSchema),
    needsHolderName: Type.Boolean(),
  },
  {title: 'ExchangeQuote'},
);
export type ExchangeQuote = Static<typeof ExchangeQuoteSchema>;

export const ExchangeSchema = Type.Object(
  {
    id: Id,
    orderId: Id,
    status: Enum(['pending', 'completed', 'failed'], 'ExchangeStatus'),
    oldTicketId: Id,
    oldTicketTypeName: Type.String(),
    newTicketId: Nullable(Id),
    newTicketTypeName: Type.String(),
    differenceCents: DifferenceCents,
    amountDueCents: Type.Integer({description: '0 unless pending.'}),
    settlement: SettlementSchema,
    credit: Nullable(RefundSchema),
    createdBy: Type.String(),
    createdAt: Timestamp,
    expiresAt: Nullable(Timestamp),
  },
  {title: 'Exchange'},
);
export type Exchange = Static<typeof ExchangeSchema>;
