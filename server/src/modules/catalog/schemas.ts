import {Type, type Static} from 'typebox';
import {Enum, Id, Nullable, Timestamp} from '../../http/schemaTypes.ts';
import {PROCESSOR_NAMES} from '../../processors/paymentProcessor.ts';

export const ProcessorNameSchema = Enum(PROCESSOR_NAMES, 'ProcessorName');

export const EventListItemSchema = Type.Object(
  {id: Id, name: Type.String(), ticketTypeCount: Type.Integer()},
  {title: 'EventListItem'},
);
export type EventListItem = Static<typeof EventListItemSchema>;

export const EventSchema = Type.Object(
  {
    id: Id,
    name: Type.String(),
    timezone: Type.String(),
    currentTime: Timestamp,
    currency: Type.String(),
    psp: ProcessorNameSchema,
    acceptPromos: Type.Boolean(),
    refundNeedsApproval: Type.Boolean(),
    autoCheckin: Type.Boolean(),
    isArchived: Type.Boolean(),
  },
  {title: 'Event'},
);

export const TicketTypeSchema = Type.Object(
  {
    id: Id,
    name: Type.String(),
    category: Type.String(),
    priceCents: Type.Integer(),
    remainingCount: Nullable(Type.Integer({description: 'Null: unlimited.'})),
    requiresHolder: Type.Boolean(),
    hasWaiver: Type.Boolean(),
  },
  {title: 'TicketType'},
);
export type TicketType = Static<typeof TicketTypeSchema>;

export const GuestSchema = Type.Object(
  {
    id: Id,
    name: Type.String(),
    photoUrl: Nullable(
      Type.String({description: "Absolute, or a path on the API's origin."}),
    ),
    ticketTypeIds: Type.Array(Id),
  },
  {title: 'Guest'},
);
export type Guest = Static<typeof GuestSchema>;

export const SessionSchema = Type.Object(
  {
    id: Id,
    title: Type.String(),
    startsAt: Timestamp,
    endsAt: Timestamp,
    ticketTypeIds: Type.Array(Id),
  },
  {title: 'Session'},
);
export type Session = Static<typeof SessionSchema>;

/** The query string that `applyEventTimezone` reads, and its OpenAPI description. */
export const TimezoneQuerySchema = Type.Object({eventId: Type.Optional(Id)});
export const TIMEZONE_DESCRIPTION =
  'Dates and times are in the time zone of eventId, or else UTC.';
