import {Type, type Static} from 'typebox';
import {
  Enum,
  Id,
  Input,
  Nullable,
  Text,
  Timestamp,
} from '../../http/schemaTypes.ts';

export const CheckInRequestSchema = Input(
  {
    scanId: Type.String({
      minLength: 1,
      maxLength: 100,
      description: 'Unique per physical scan. A repeat gets the first result.',
    }),
    // The limit is the capacity of a QR code: any scanned text gets a result.
    qrToken: Type.Optional(Text(1, 7089)),
    ticketId: Type.Optional(Id),
  },
  'CheckInRequest',
);
export type CheckInRequest = Static<typeof CheckInRequestSchema>;

export const CheckInSchema = Type.Object(
  {
    result: Enum(
      [
        'valid',
        'already_checked_in',
        'refunded',
        'exchanged',
        'wrong_event',
        'not_found',
      ],
      'CheckInResult',
    ),
    checkedInAt: Nullable(Timestamp),
    checkedInBy: Nullable(Type.String()),
    ticket: Nullable(
      Type.Object(
        {
          id: Id,
          orderId: Id,
          eventName: Type.String(),
          ticketTypeName: Type.String(),
          holderName: Nullable(Type.String()),
        },
        {title: 'ScannedTicket'},
      ),
    ),
  },
  {title: 'CheckIn'},
);
export type CheckIn = Static<typeof CheckInSchema>;

export const CheckInCountsSchema = Type.Object(
  {
    ticketCount: Type.Integer({description: 'Valid and checked-in tickets.'}),
    checkedInCount: Type.Integer(),
  },
  {title: 'CheckInCounts'},
);
export type CheckInCounts = Static<typeof CheckInCountsSchema>;
