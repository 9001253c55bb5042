import {Type, type Static} from 'typebox';
import {Enum, Input, Text} from '../../http/schemaTypes.ts';
import {PERIOD_PROPERTIES} from '../reports/period.ts';

export const ExportRequestSchema = Input(
  {
    dataset: Enum(
      ['orders', 'tickets', 'payments', 'refunds', 'audit_entries'],
      'ExportDataset',
    ),
    delimiter: Type.Optional(Enum(['comma', 'semicolon'], 'ExportDelimiter')),
    ...PERIOD_PROPERTIES,
  },
  'ExportRequest',
);
export type ExportRequest = Static<typeof ExportRequestSchema>;

export const ExportLinkSchema = Type.Object(
  {url: Type.String({description: "A path on the API's origin."})},
  {title: 'ExportLink'},
);

export const DownloadQuerySchema = Type.Object({token: Text(1, 100)});
