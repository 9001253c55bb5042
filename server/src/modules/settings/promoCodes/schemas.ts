import {Type, type Static} from 'typebox';
import {
  Id,
  Input,
  MAX_AMOUNT_CENTS,
  Nullable,
  Timestamp,
} from '../../../http/schemaTypes.ts';
import {PromoKindSchema} from '../../pricing/schemas.ts';
import {Changes, LocalDateTime, OptionalCount} from '../schemas.ts';

export const PromoCodeParams = Type.Object({eventId: Id, promoCodeId: Id});

const promoCodeFields = {
  code: Type.String({
    pattern: '^[A-Z0-9][A-Z0-9 -]*$',
    maxLength: 40,
    transform: ['trim', 'toUpperCase'],
  }),
  kind: PromoKindSchema,
  value: Type.Integer({
    minimum: 1,
    maximum: MAX_AMOUNT_CENTS,
    description: 'Whole percent or cents, according to kind.',
  }),
};

export const PromoCodeInputSchema = Input(
  {
    ...promoCodeFields,
    usesLeft: Type.Optional(OptionalCount),
    expiresAt: Nullable(LocalDateTime),
  },
  'PromoCodeInput',
);
export type PromoCodeInput = Static<typeof PromoCodeInputSchema>;

export const PromoCodeChangesSchema = Changes(
  PromoCodeInputSchema,
  'PromoCodeChanges',
);
export type PromoCodeChanges = Static<typeof PromoCodeChangesSchema>;

export const PromoCodeSettingsSchema = Type.Object(
  {
    id: Id,
    ...promoCodeFields,
    usesLeft: OptionalCount,
    expiresAt: Nullable(Timestamp),
    useCount: Type.Integer({description: 'Paid and pending orders.'}),
    isExpired: Type.Boolean(),
    isArchived: Type.Boolean(),
  },
  {title: 'PromoCodeSettings'},
);
export type PromoCodeSettings = Static<typeof PromoCodeSettingsSchema>;
