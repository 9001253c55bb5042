import {Type, type Static} from 'typebox';
import {Id, Timestamp} from '../../http/schemaTypes.ts';

const HourlySalesSchema = Type.Object(
  {startsAt: Timestamp, salesCents: Type.Integer()},
  {title: 'HourlySales'},
);
export type HourlySales = Static<typeof HourlySalesSchema>;

const TicketTypeSalesSchema = Type.Object(
  {ticketTypeId: Id, name: Type.String(), ticketCount: Type.Integer()},
  {title: 'TicketTypeSales'},
);
export type TicketTypeSales = Static<typeof TicketTypeSalesSchema>;

export const SummarySchema = Type.Object(
  {
    generatedAt: Timestamp,
    netCents: Type.Integer(),
    salesCents: Type.Integer(),
    transactionCount: Type.Integer(),
    ticketCount: Type.Integer(),
    refundsCents: Type.Integer(),
    refundCount: Type.Integer(),
    exchangeCollectionsCents: Type.Integer(),
    exchangeCreditsCents: Type.Integer(),
    salesByHour: Type.Array(HourlySalesSchema, {
      description: 'Every hour from the first sale to the current one.',
    }),
    topTicketTypes: Type.Array(TicketTypeSalesSchema),
  },
  {title: 'Summary'},
);
export type Summary = Static<typeof SummarySchema>;
