import {Type} from 'typebox';
import {Enum} from '../../http/schemaTypes.ts';

export const ReaderId = Type.String({pattern: '^[\\w:=+-]{1,200}$'});

export const ReaderStatusSchema = Enum(
  ['online', 'offline', 'unknown'],
  'ReaderStatus',
);

export const ReaderSchema = Type.Object(
  {
    id: Type.String(),
    label: Type.String(),
    status: ReaderStatusSchema,
    isSelected: Type.Boolean(),
  },
  {title: 'Reader'},
);
