import {Type, type Static} from 'typebox';
import {Cents, Id, Input, Text} from '../../../http/schemaTypes.ts';
import {ProcessorNameSchema} from '../../catalog/schemas.ts';
import {PPM} from '../../pricing/pricing.ts';
import {TaxModeSchema} from '../../pricing/schemas.ts';
import {Changes} from '../schemas.ts';

const Rate = Type.Integer({
  minimum: 0,
  maximum: PPM,
  description: 'Parts per million: 8.875% is 88750.',
});

const eventFields = {
  name: Text(1, 100),
  timezone: Text(1, 60),
  processorAccountId: Id,
  chargeServiceFee: Type.Boolean(),
  serviceFeeCents: Cents,
  chargeProcessingFee: Type.Boolean(),
  processingFeePpm: Rate,
  taxMode: TaxModeSchema,
  taxRatePpm: Rate,
  acceptPromos: Type.Boolean(),
  refundNeedsApproval: Type.Boolean(),
  autoCheckin: Type.Boolean(),
};

export const EventInputSchema = Input(eventFields, 'EventInput');
export type EventInput = Static<typeof EventInputSchema>;

export const EventChangesSchema = Changes(EventInputSchema, 'EventChanges');
export type EventChanges = Static<typeof EventChangesSchema>;

export const EventSettingsSchema = Type.Object(
  {
    id: Id,
    ...eventFields,
    psp: ProcessorNameSchema,
    isArchived: Type.Boolean(),
    ticketTypeCount: Type.Integer(),
    soldCount: Type.Integer(),
  },
  {title: 'EventSettings'},
);
export type EventSettings = Static<typeof EventSettingsSchema>;

export const ExamplePriceQuerySchema = Input({
  priceCents: Cents,
  serviceFeeCents: Cents,
  processingFeePpm: Rate,
  taxMode: TaxModeSchema,
  taxRatePpm: Rate,
});
