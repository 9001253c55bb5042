import {Type, type Static} from 'typebox';
import {Enum, Id, Input, Nullable, Text} from '../../http/schemaTypes.ts';
import {TAX_MODES} from './pricing.ts';

export const MAX_LINE_COUNT = 50;
export const MAX_LINE_QUANTITY = 20;

export const TaxModeSchema = Enum(TAX_MODES, 'TaxMode');
export const PromoKindSchema = Enum(['percent', 'fixed'], 'PromoKind');

export const QuoteLineSchema = Input(
  {
    ticketTypeId: Id,
    quantity: Type.Integer({minimum: 1, maximum: MAX_LINE_QUANTITY}),
  },
  'QuoteLine',
);
export type QuoteLine = Static<typeof QuoteLineSchema>;

export const QuoteRequestSchema = Input(
  {
    lines: Type.Array(QuoteLineSchema, {minItems: 1, maxItems: MAX_LINE_COUNT}),
    promoCode: Type.Optional(Text(1, 40)),
  },
  'QuoteRequest',
);

export const QuoteSchema = Type.Object(
  {
    subtotalCents: Type.Integer(),
    discountCents: Type.Integer(),
    serviceFeeCents: Type.Integer(),
    processingFeeCents: Type.Integer(),
    feesCents: Type.Integer(),
    taxCents: Type.Integer(),
    totalCents: Type.Integer(),
    taxMode: TaxModeSchema,
    taxRatePpm: Type.Integer({description: '8.875% is 88750.'}),
    promo: Nullable(
      Type.Object(
        {code: Type.String(), kind: PromoKindSchema, value: Type.Integer()},
        {title: 'AppliedPromo'},
      ),
    ),
  },
  {title: 'Quote'},
);
export type Quote = Static<typeof QuoteSchema>;
