import {Type, type Static} from 'typebox';
import {
  Enum,
  Id,
  Input,
  Nullable,
  Text,
  Timestamp,
} from '../../http/schemaTypes.ts';
import {PAYMENT_FAILURE_CODES} from '../../processors/paymentProcessor.ts';
import {ReaderId} from '../readers/schemas.ts';

export const PaymentParams = Type.Object({paymentId: Id});

export const PaymentMethodSchema = Enum(
  ['card_present', 'manual_card', 'voucher', 'external'],
  'PaymentMethod',
);

export const PaymentIntentRequestSchema = Input(
  {
    method: Enum(['card_present', 'manual_card', 'voucher'], 'CounterMethod'),
    readerId: Type.Optional(ReaderId),
    voucherCode: Type.Optional(Text(1, 40)),
    exchangeId: Type.Optional(Id),
  },
  'PaymentIntentRequest',
);
export type PaymentIntentRequest = Static<typeof PaymentIntentRequestSchema>;

export const ConfirmationRequestSchema = Input(
  {
    cardToken: Type.String({
      maxLength: 500,
      pattern: '^[\\w:.-]*[A-Za-z][\\w:.-]*$',
      description:
        "The processor's single-use token. The pattern refuses card numbers.",
    }),
  },
  'ConfirmationRequest',
);

export const PaymentSchema = Type.Object(
  {
    id: Id,
    exchangeId: Nullable(Id),
    method: PaymentMethodSchema,
    status: Enum(['pending', 'succeeded', 'failed'], 'PaymentStatus'),
    amountCents: Type.Integer(),
    readerId: Nullable(Type.String()),
    cardBrand: Nullable(Type.String()),
    cardLast4: Nullable(Type.String()),
    voucherCode: Nullable(Type.String()),
    failureCode: Nullable(Enum(PAYMENT_FAILURE_CODES, 'PaymentFailureCode')),
    failureMessage: Nullable(Type.String()),
    isLateCharge: Type.Boolean({
      description: 'Charged after it had failed, and refunded automatically.',
    }),
    createdAt: Timestamp,
  },
  {title: 'Payment'},
);
export type Payment = Static<typeof PaymentSchema>;

export const PayableStatusSchema = Enum(
  ['pending', 'paid', 'failed'],
  'PayableStatus',
);
export type PayableStatus = Static<typeof PayableStatusSchema>;

export const PaymentIntentSchema = Type.Object(
  {
    ...PaymentSchema.properties,
    orderId: Id,
    cardFormUrl: Nullable(
      Type.String({description: 'Set while manual entry awaits its card.'}),
    ),
    isCancelRequested: Type.Boolean(),
    isProcessorUnreachable: Type.Boolean({
      description: 'Pending with an unknown outcome. Keep polling.',
    }),
    payable: Type.Object(
      {
        status: PayableStatusSchema,
        amountDueCents: Type.Integer(),
        expiresAt: Nullable(Timestamp),
      },
      {title: 'Payable', description: 'The sale or exchange being paid.'},
    ),
  },
  {title: 'PaymentIntent'},
);
export type PaymentIntent = Static<typeof PaymentIntentSchema>;
