import {Type, type Static} from 'typebox';
import {Email, Id, Input} from '../../../http/schemaTypes.ts';
import {RoleSchema} from '../../auth/schemas.ts';

export const StaffMemberParams = Type.Object({
  organizationId: Id,
  userId: Type.String({maxLength: 100}),
});

export const InvitationSchema = Input(
  {email: Email, role: RoleSchema},
  'Invitation',
);
export type Invitation = Static<typeof InvitationSchema>;

export const RoleChangeSchema = Input({role: RoleSchema}, 'RoleChange');

export const StaffMemberSchema = Type.Object(
  {userId: Type.String(), email: Type.String(), role: RoleSchema},
  {title: 'StaffMember'},
);
export type StaffMember = Static<typeof StaffMemberSchema>;
