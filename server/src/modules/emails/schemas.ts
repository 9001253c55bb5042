import {Type} from 'typebox';
import {Email, Input} from '../../http/schemaTypes.ts';

export const EmailRequestSchema = Input(
  {email: Type.Optional(Email)},
  'EmailRequest',
);

export const QueuedEmailSchema = Type.Object(
  {email: Type.String({description: 'The recipient.'})},
  {title: 'QueuedEmail'},
);
