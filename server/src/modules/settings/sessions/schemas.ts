import {Type, type Static} from 'typebox';
import {Id, Input, Text} from '../../../http/schemaTypes.ts';
import {Changes, LocalDateTime, TicketTypeIds} from '../schemas.ts';

export const SessionParams = Type.Object({eventId: Id, sessionId: Id});

export const SessionInputSchema = Input(
  {
    title: Text(1, 150),
    startsAt: LocalDateTime,
    endsAt: LocalDateTime,
    ticketTypeIds: TicketTypeIds,
  },
  'SessionInput',
);
export type SessionInput = Static<typeof SessionInputSchema>;

export const SessionChangesSchema = Changes(
  SessionInputSchema,
  'SessionChanges',
);
export type SessionChanges = Static<typeof SessionChangesSchema>;
