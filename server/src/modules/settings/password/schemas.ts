import {Type, type Static} from 'typebox';
import {Input, Text} from '../../../http/schemaTypes.ts';

/** A user who has a password proves it with `currentPassword` or a new `signInCode`. */
export const PasswordChangeSchema = Input(
  {
    currentPassword: Type.Optional(Type.String({minLength: 1, maxLength: 200})),
    signInCode: Type.Optional(Text(1, 20)),
    newPassword: Type.String({minLength: 12, maxLength: 200}),
  },
  'PasswordChange',
);
export type PasswordChange = Static<typeof PasswordChangeSchema>;

export const PasswordStatusSchema = Type.Object(
  {isSet: Type.Boolean()},
  {title: 'PasswordStatus'},
);
