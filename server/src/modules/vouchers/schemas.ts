import {Type, type Static} from 'typebox';
import {Enum, Id, Nullable, Timestamp} from '../../http/schemaTypes.ts';

export const VoucherStatusSchema = Enum(
  ['active', 'depleted', 'void'],
  'VoucherStatus',
);

const VoucherEntrySchema = Type.Object(
  {
    id: Type.Integer(),
    kind: Enum(['issue', 'redemption', 'release', 'void'], 'VoucherEntryKind'),
    amountCents: Type.Integer({description: 'The change in balance.'}),
    orderNumber: Nullable(Type.String()),
    createdBy: Type.String(),
    createdAt: Timestamp,
  },
  {title: 'VoucherEntry'},
);
export type VoucherEntry = Static<typeof VoucherEntrySchema>;

export const VoucherSchema = Type.Object(
  {
    id: Id,
    code: Type.String(),
    balanceCents: Type.Integer(),
    status: VoucherStatusSchema,
    createdAt: Timestamp,
    entries: Type.Array(VoucherEntrySchema, {description: 'Newest first.'}),
  },
  {title: 'Voucher'},
);
export type Voucher = Static<typeof VoucherSchema>;
