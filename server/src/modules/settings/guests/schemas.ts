import {Type, type Static} from 'typebox';
import {Id, Input, Nullable, Text} from '../../../http/schemaTypes.ts';
import {Changes, HttpsUrl, TicketTypeIds} from '../schemas.ts';

export const GuestParams = Type.Object({eventId: Id, guestId: Id});

export const GuestInputSchema = Input(
  {
    name: Text(1, 100),
    photoUrl: Type.Optional(Nullable(HttpsUrl)),
    ticketTypeIds: TicketTypeIds,
  },
  'GuestInput',
);
export type GuestInput = Static<typeof GuestInputSchema>;

export const GuestChangesSchema = Changes(GuestInputSchema, 'GuestChanges');
export type GuestChanges = Static<typeof GuestChangesSchema>;
