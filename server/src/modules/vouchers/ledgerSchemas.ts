import {Type, type Static} from 'typebox';
import {Id, Input, Text, Timestamp} from '../../http/schemaTypes.ts';
import {TimezoneQuerySchema} from '../catalog/schemas.ts';
import {VoucherSchema, VoucherStatusSchema} from './schemas.ts';

export const VoucherParams = Type.Object({voucherId: Id});

export const VoucherListQuerySchema = Type.Object({
  ...TimezoneQuerySchema.properties,
  status: Type.Optional(VoucherStatusSchema),
  cursor: Type.Optional(Id),
});
export type VoucherListQuery = Static<typeof VoucherListQuerySchema>;

export const IssuedVoucherSchema = Type.Object(
  {
    id: Id,
    codeLast4: Type.String({description: 'A whole code can be spent.'}),
    status: VoucherStatusSchema,
    issuedCents: Type.Integer(),
    balanceCents: Type.Integer(),
    createdAt: Timestamp,
  },
  {title: 'IssuedVoucher'},
);
export type IssuedVoucher = Static<typeof IssuedVoucherSchema>;

export const VoucherLedgerSchema = Type.Object(
  {
    ...IssuedVoucherSchema.properties,
    entries: VoucherSchema.properties.entries,
  },
  {title: 'VoucherLedger'},
);

export const VoucherBalanceSchema = Type.Object(
  {voucherCount: Type.Integer(), balanceCents: Type.Integer()},
  {title: 'VoucherBalance', description: 'Of all active vouchers.'},
);
export type VoucherBalance = Static<typeof VoucherBalanceSchema>;

export const VoidRequestSchema = Input({reason: Text(1, 500)}, 'VoidRequest');
