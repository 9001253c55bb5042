import {Type, type Static} from 'typebox';
import {Enum, Id, Input, Nullable, Text} from '../../../http/schemaTypes.ts';
import {ProcessorCredentials} from '../../../processors/credentials.ts';
import {ProcessorNameSchema} from '../../catalog/schemas.ts';
import {ReaderStatusSchema} from '../../readers/schemas.ts';

export const ProcessorAccountParams = Type.Object({
  organizationId: Id,
  accountId: Id,
});

const AccountName = Text(1, 60);

export const NewProcessorAccountSchema = Input(
  {name: AccountName, credentials: ProcessorCredentials},
  'NewProcessorAccount',
);
export type NewProcessorAccount = Static<typeof NewProcessorAccountSchema>;

export const ProcessorAccountChangeSchema = Input(
  {name: AccountName, credentials: Type.Optional(ProcessorCredentials)},
  'ProcessorAccountChange',
);
export type ProcessorAccountChange = Static<
  typeof ProcessorAccountChangeSchema
>;

export const ProcessorAccountSchema = Type.Object(
  {id: Id, name: Type.String(), psp: ProcessorNameSchema},
  {title: 'ProcessorAccount'},
);
export type ProcessorAccount = Static<typeof ProcessorAccountSchema>;

export const ConnectionSchema = Type.Object(
  {
    status: Enum(['connected', 'rejected', 'failed']),
    isSandbox: Type.Boolean(),
    readers: Type.Array(
      Type.Object({
        id: Type.String(),
        label: Type.String(),
        status: ReaderStatusSchema,
      }),
    ),
  },
  {title: 'ProcessorConnection'},
);
export type Connection = Static<typeof ConnectionSchema>;

export const PairingRequestSchema = Input(
  {label: Text(1, 60), pairingCode: Nullable(Text(1, 100))},
  'PairingRequest',
);
export type PairingRequest = Static<typeof PairingRequestSchema>;

export const PairingSchema = Type.Object(
  {
    deviceCode: Nullable(
      Type.String({
        description:
          'When present, typing it on the terminal completes the pairing.',
      }),
    ),
  },
  {title: 'Pairing'},
);
