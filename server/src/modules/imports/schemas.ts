import {Type, type Static} from 'typebox';
import {IntegerCursor} from '../../http/pagination.ts';
import {
  Enum,
  Id,
  Input,
  Nullable,
  Text,
  Timestamp,
} from '../../http/schemaTypes.ts';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_ROW_COUNT = 200_000;
export const MAX_COLUMN_COUNT = 500;
export const MAX_CELL_LENGTH = 256;
export const MAX_UNMATCHED_NAME_COUNT = 100;

export const ImportParams = Type.Object({importId: Id});

export const UploadQuerySchema = Type.Object({fileName: Text(1, 255)});

const ColumnIndex = Nullable(
  Type.Integer({minimum: 0, maximum: MAX_COLUMN_COUNT - 1}),
);

const ImportColumnsSchema = Input(
  {
    orderNumber: ColumnIndex,
    ticketType: ColumnIndex,
    holderName: ColumnIndex,
    holderLastName: ColumnIndex,
    email: ColumnIndex,
    price: ColumnIndex,
    barcode: ColumnIndex,
  },
  'ImportColumns',
);
export type ImportColumns = Static<typeof ImportColumnsSchema>;
export type ImportField = keyof ImportColumns;

export const ImportMappingSchema = Input(
  {
    columns: ImportColumnsSchema,
    decimalSeparator: Enum(['auto', 'point', 'comma'], 'DecimalSeparator'),
    ticketTypeAliases: Type.Array(
      Input({name: Text(1, MAX_CELL_LENGTH), ticketTypeId: Id}),
      {
        maxItems: 1000,
        description: "Names in the file that differ from the event's.",
      },
    ),
  },
  'ImportMapping',
);
export type ImportMapping = Static<typeof ImportMappingSchema>;
export type DecimalSeparator = ImportMapping['decimalSeparator'];

const FileLayoutSchema = Type.Object(
  {
    delimiter: Type.String(),
    headerRowNumber: Type.Integer(),
    columns: Type.Array(
      Type.Object({header: Type.String(), samples: Type.Array(Type.String())}),
    ),
  },
  {title: 'FileLayout'},
);
export type FileLayout = Static<typeof FileLayoutSchema>;

const ImportSummarySchema = Type.Object(
  {
    orderCount: Type.Integer(),
    ticketCount: Type.Integer(),
    totalCents: Type.Integer(),
    alreadyImportedCount: Type.Integer(),
    errorCount: Type.Integer(),
    unmatchedNames: Type.Array(
      Type.Object({name: Type.String(), rowCount: Type.Integer()}),
    ),
  },
  {
    title: 'ImportSummary',
    description: 'Orders, tickets and total count only what the import adds.',
  },
);
export type ImportSummary = Static<typeof ImportSummarySchema> & {
  stockChanges: {ticketTypeId: string; quantity: number}[];
};

export const ImportListItemSchema = Type.Object(
  {
    id: Id,
    fileName: Type.String(),
    status: Enum(
      ['uploaded', 'validating', 'previewed', 'committing', 'committed'],
      'ImportStatus',
    ),
    rowCount: Type.Integer(),
    summary: Nullable(ImportSummarySchema),
    createdBy: Type.String(),
    createdAt: Timestamp,
  },
  {title: 'ImportListItem'},
);
export type ImportListItem = Static<typeof ImportListItemSchema>;
export type ImportStatus = ImportListItem['status'];

const ImportFailureCodeSchema = Enum(
  ['insufficient_stock', 'event_changed', 'interrupted'],
  'ImportFailureCode',
);
export type ImportFailureCode = Static<typeof ImportFailureCodeSchema>;

export const ImportSchema = Type.Object(
  {
    ...ImportListItemSchema.properties,
    layout: FileLayoutSchema,
    mapping: ImportMappingSchema,
    processedRowCount: Type.Integer(),
    failureCode: Nullable(ImportFailureCodeSchema),
    ticketTypes: Type.Array(
      Type.Object({
        id: Id,
        name: Type.String(),
        quantity: Type.Integer(),
        remainingCount: Nullable(Type.Integer({description: 'Current stock.'})),
      }),
    ),
  },
  {title: 'Import'},
);
export type Import = Static<typeof ImportSchema>;

export const ImportRowSchema = Type.Object(
  {
    rowNumber: Type.Integer(),
    orderNumber: Type.String(),
    ticketTypeName: Type.String(),
    holderName: Nullable(Type.String()),
    email: Nullable(Type.String()),
    priceCents: Nullable(Type.Integer()),
    barcode: Type.String(),
    isAlreadyImported: Type.Boolean(),
    error: Nullable(Type.String()),
  },
  {title: 'ImportRow'},
);
export type ImportRow = Static<typeof ImportRowSchema>;

export const ImportRowQuerySchema = Type.Object({
  errorsOnly: Type.Optional(Type.Boolean()),
  cursor: Type.Optional(IntegerCursor),
});
