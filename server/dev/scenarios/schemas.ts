import {Type, type Static, type TProperties} from 'typebox';
import {
  Cents,
  Email,
  Enum,
  Input,
  Nullable,
} from '../../src/http/schemaTypes.ts';
import {ROLES} from '../../src/modules/auth/permissions.ts';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {
  FAULTS,
  READER_OUTCOMES,
  REFUND_OUTCOMES,
} from '../processors/fakeBehavior.ts';

const DateTime = Type.String({format: 'date-time'});

/** Names of ticket types of the same event. */
const TicketTypeNames = Type.Optional(Type.Array(Type.String()));

function PartialInput<Properties extends TProperties>(properties: Properties) {
  return Type.Partial(Type.Object(properties), {additionalProperties: false});
}

export const FakeSettingsSchema = PartialInput({
  readerOutcome: Enum(READER_OUTCOMES),
  readerDelayMs: Type.Integer({minimum: 0}),
  refundOutcome: Enum(REFUND_OUTCOMES),
  fault: Type.Union([Enum(FAULTS), Type.Null()]),
  responseDelayMs: Type.Integer({minimum: 0}),
});

const TicketTypeSchema = PartialInput({
  name: Type.String(),
  category: Type.String(),
  priceCents: Cents,
  stock: Nullable(Type.Integer({minimum: 0})),
  requiresHolder: Type.Boolean(),
  waiverUrl: Type.String(),
});

const GuestSchema = Input({
  name: Type.String(),
  photoUrl: Type.Optional(Type.String()),
  ticketTypeNames: TicketTypeNames,
});

const SessionSchema = Input({
  title: Type.String(),
  startsAt: DateTime,
  endsAt: DateTime,
  ticketTypeNames: TicketTypeNames,
});

const PromoCodeSchema = Input({
  code: Type.String(),
  kind: Enum(['percent', 'fixed']),
  value: Type.Integer({minimum: 1}),
  usesLeft: Type.Optional(Type.Integer({minimum: 0})),
  expiresAt: Type.Optional(DateTime),
});

const EventSchema = PartialInput({
  name: Type.String(),
  psp: Enum(PROCESSOR_NAMES),
  timezone: Type.String(),
  serviceFeeCents: Cents,
  processingFeePct: Type.Number({minimum: 0, maximum: 1}),
  taxMode: Enum(['none', 'inclusive', 'additive']),
  taxRate: Type.Number({minimum: 0, maximum: 1}),
  acceptPromos: Type.Boolean(),
  refundNeedsApproval: Type.Boolean(),
  autoCheckin: Type.Boolean(),
  ticketTypes: Type.Array(TicketTypeSchema),
  guests: Type.Array(GuestSchema),
  sessions: Type.Array(SessionSchema),
  promoCodes: Type.Array(PromoCodeSchema),
});
export type EventDefinition = Static<typeof EventSchema>;

export const ScenarioSchema = PartialInput({
  organizationName: Type.String(),
  currency: Type.String({pattern: '^[A-Z]{3}$'}),
  readerLabels: Type.Array(Type.String()),
  settings: FakeSettingsSchema,
  events: Type.Array(EventSchema),
  voucherAmountsCents: Type.Array(Type.Integer({minimum: 1})),
  /** One new login for each. */
  roles: Type.Array(Enum(ROLES), {uniqueItems: true}),
  /** Existing logins that also join this organization. */
  members: Type.Array(Input({email: Email, role: Enum(ROLES)})),
});
export type ScenarioDefinition = Static<typeof ScenarioSchema>;
