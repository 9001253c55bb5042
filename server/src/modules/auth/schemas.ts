import {Type, type Static} from 'typebox';
import {Email, Enum, Id, Input, Text} from '../../http/schemaTypes.ts';
import {PERMISSIONS, ROLES} from './permissions.ts';

export const RoleSchema = Enum(ROLES, 'Role');

export const SignInRequestSchema = Input(
  {
    email: Email,
    password: Type.Optional(Type.String({minLength: 1, maxLength: 200})),
    signInCode: Type.Optional(Text(1, 20)),
  },
  'SignInRequest',
);
export type SignInRequest = Static<typeof SignInRequestSchema>;

export const UserSchema = Type.Object(
  {id: Type.String(), email: Type.String()},
  {title: 'User'},
);

export const MembershipSchema = Type.Object(
  {
    organizationId: Id,
    organizationName: Type.String(),
    currency: Type.String(),
    role: RoleSchema,
    permissions: Type.Array(Enum(PERMISSIONS, 'Permission')),
  },
  {title: 'Membership'},
);
export type Membership = Static<typeof MembershipSchema>;
