import {Type, type Static} from 'typebox';
import {Cents, Id, Input, Nullable, Text} from '../../../http/schemaTypes.ts';
import {Changes, HttpsUrl, OptionalCount} from '../schemas.ts';

export const TicketTypeParams = Type.Object({eventId: Id, ticketTypeId: Id});

const ticketTypeFields = {
  name: Text(1, 100),
  category: Text(1, 40),
  priceCents: Cents,
  stock: OptionalCount,
  requiresHolder: Type.Boolean(),
  waiverUrl: Nullable(HttpsUrl),
};

export const TicketTypeInputSchema = Input(ticketTypeFields, 'TicketTypeInput');
export type TicketTypeInput = Static<typeof TicketTypeInputSchema>;

export const TicketTypeChangesSchema = Changes(
  TicketTypeInputSchema,
  'TicketTypeChanges',
);
export type TicketTypeChanges = Static<typeof TicketTypeChangesSchema>;

export const TicketTypeSettingsSchema = Type.Object(
  {
    id: Id,
    ...ticketTypeFields,
    soldCount: Type.Integer({description: 'Includes pending orders.'}),
    isArchived: Type.Boolean(),
  },
  {title: 'TicketTypeSettings'},
);
export type TicketTypeSettings = Static<typeof TicketTypeSettingsSchema>;
