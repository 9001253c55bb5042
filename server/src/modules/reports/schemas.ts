import {Type, type Static} from 'typebox';
import {IntegerCursor} from '../../http/pagination.ts';
import {Id, Nullable, Text, Timestamp} from '../../http/schemaTypes.ts';
import {TimezoneQuerySchema} from '../catalog/schemas.ts';
import {AuditActionSchema} from '../orders/schemas.ts';
import {PaymentMethodSchema} from '../payments/schemas.ts';
import {PERIOD_PROPERTIES} from './period.ts';

export const ReportQuerySchema = Type.Object(PERIOD_PROPERTIES);

/** The same figures, under the same names, as the app's summary. */
const MovementTotalsSchema = Type.Object(
  {
    transactionCount: Type.Integer(),
    salesCents: Type.Integer(),
    exchangeCollectionsCents: Type.Integer(),
    refundsCents: Type.Integer(),
    exchangeCreditsCents: Type.Integer(),
    netCents: Type.Integer(),
  },
  {title: 'MovementTotals'},
);
export type MovementTotals = Static<typeof MovementTotalsSchema>;

const SalesBreakdownSchema = Type.Object(
  {
    subtotalCents: Type.Integer(),
    discountCents: Type.Integer(),
    serviceFeeCents: Type.Integer(),
    processingFeeCents: Type.Integer(),
    addedTaxCents: Type.Integer(),
    includedTaxCents: Type.Integer({description: 'Part of subtotalCents.'}),
    exchangeFeesCents: Type.Integer({description: 'Collected less credited.'}),
    exchangeTaxCents: Type.Integer({description: 'Collected less credited.'}),
  },
  {title: 'SalesBreakdown'},
);
export type SalesBreakdown = Static<typeof SalesBreakdownSchema>;

const TicketTypeTotalsSchema = Type.Object(
  {
    ticketTypeId: Id,
    name: Type.String(),
    ticketCount: Type.Integer(),
    salesCents: Type.Integer(),
    importedTicketCount: Type.Integer(),
    importedCents: Type.Integer(),
  },
  {
    title: 'TicketTypeTotals',
    description: 'As sold, before any refund or exchange.',
  },
);
export type TicketTypeTotals = Static<typeof TicketTypeTotalsSchema>;

const MethodTotalsSchema = Type.Object(
  {
    method: PaymentMethodSchema,
    collectedCents: Type.Integer(),
    returnedCents: Type.Integer(),
    netCents: Type.Integer(),
  },
  {title: 'MethodTotals'},
);
export type MethodTotals = Static<typeof MethodTotalsSchema>;

const HourTotalsSchema = Type.Object({
  hour: Type.Integer({description: "0 to 23, in the event's time zone."}),
  netCents: Type.Integer(),
});
export type HourTotals = Static<typeof HourTotalsSchema>;

export const SalesReportSchema = Type.Object(
  {
    totals: MovementTotalsSchema,
    breakdown: SalesBreakdownSchema,
    days: Type.Array(
      Type.Object({
        date: Type.String({format: 'date'}),
        ...MovementTotalsSchema.properties,
      }),
      {description: 'Oldest first, without days on which nothing moved.'},
    ),
    hours: Type.Array(HourTotalsSchema, {
      description:
        'Only when days has one item. Earliest first, without hours in which nothing moved.',
    }),
    operators: Type.Array(
      Type.Object({email: Type.String(), ...MovementTotalsSchema.properties}),
    ),
    methods: Type.Array(MethodTotalsSchema),
    ticketTypes: Type.Array(TicketTypeTotalsSchema),
  },
  {
    title: 'SalesReport',
    description: 'Imported sales appear only in their own ticketTypes fields.',
  },
);
export type SalesReport = Static<typeof SalesReportSchema>;

export const AuditQuerySchema = Type.Object({
  ...TimezoneQuerySchema.properties,
  ...PERIOD_PROPERTIES,
  action: Type.Optional(AuditActionSchema),
  operatorEmail: Type.Optional(Text(1, 254)),
  orderNumber: Type.Optional(Text(1, 254)),
  cursor: Type.Optional(IntegerCursor),
});
export type AuditQuery = Static<typeof AuditQuerySchema>;

export const AuditLogEntrySchema = Type.Object(
  {
    id: Type.Integer(),
    action: AuditActionSchema,
    operatorEmail: Type.String(),
    createdAt: Timestamp,
    order: Nullable(Type.Object({id: Id, number: Type.String(), eventId: Id})),
    payload: Type.Object({}, {additionalProperties: true}),
  },
  {title: 'AuditLogEntry'},
);
export type AuditLogEntry = Static<typeof AuditLogEntrySchema>;
