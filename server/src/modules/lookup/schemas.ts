import {Type, type Static} from 'typebox';
import {IntegerCursor} from '../../http/pagination.ts';
import {Id, Nullable, Text, Timestamp} from '../../http/schemaTypes.ts';
import {
  OrderChannelSchema,
  OrderStatusSchema,
  TicketStatusSchema,
} from '../orders/schemas.ts';

const MAX_QUERY_LENGTH = 254;

export const OrderSearchSchema = Type.Object({
  query: Type.Optional(Text(0, MAX_QUERY_LENGTH)),
  status: Type.Optional(OrderStatusSchema),
  channel: Type.Optional(OrderChannelSchema),
  cursor: Type.Optional(IntegerCursor),
});
export type OrderSearch = Static<typeof OrderSearchSchema>;

export const TicketSearchSchema = Type.Object({
  query: Text(1, MAX_QUERY_LENGTH),
  cursor: Type.Optional(Type.String({pattern: '^[0-9]{1,15}-[0-9]{1,9}$'})),
});

export const OrderListItemSchema = Type.Object(
  {
    id: Id,
    number: Type.String(),
    status: OrderStatusSchema,
    channel: OrderChannelSchema,
    customerEmail: Nullable(Type.String()),
    firstHolderName: Nullable(Type.String()),
    ticketCount: Type.Integer(),
    totalCents: Nullable(
      Type.Integer({description: 'Null without the sell permission.'}),
    ),
    createdAt: Timestamp,
  },
  {title: 'OrderListItem'},
);
export type OrderListItem = Static<typeof OrderListItemSchema>;

export const TicketListItemSchema = Type.Object(
  {
    id: Id,
    orderId: Id,
    orderNumber: Type.String(),
    customerEmail: Nullable(Type.String()),
    ticketTypeName: Type.String(),
    holderName: Nullable(Type.String()),
    status: TicketStatusSchema,
    checkedInAt: Nullable(Timestamp),
  },
  {title: 'TicketListItem'},
);
export type TicketListItem = Static<typeof TicketListItemSchema>;
