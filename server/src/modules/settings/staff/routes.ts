import type {Routes} from '../../../http/api.ts';
import {createSinglePage} from '../../../http/pagination.ts';
import {OrganizationParams, Page} from '../../../http/schemaTypes.ts';
import {EMPTY_RESPONSE} from '../schemas.ts';
import {listStaff} from './queries.ts';
import {
  InvitationSchema,
  RoleChangeSchema,
  StaffMemberParams,
  StaffMemberSchema,
} from './schemas.ts';
import {
  changeRole,
  inviteStaffMember,
  removeStaffMember,
  resendInvitation,
} from './staff.ts';

export const staffRoutes: Routes = async (app, {context: {pool}}) => {
  app.get(
    '/organizations/:organizationId/settings/staff',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'listStaff',
        summary: "List the organization's members",
        tags: ['console'],
        params: OrganizationParams,
        response: {200: Page(StaffMemberSchema)},
      },
    },
    async ({actor}) => createSinglePage(await listStaff(pool, actor.orgId)),
  );

  app.post(
    '/organizations/:organizationId/settings/staff',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'inviteStaffMember',
        summary: 'Add a member and e-mail an invitation',
        tags: ['console'],
        params: OrganizationParams,
        body: InvitationSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, body}, reply) => {
      await inviteStaffMember(pool, actor, body);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/organizations/:organizationId/settings/staff/:userId/invitations',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'resendInvitation',
        summary: "E-mail a member's invitation again",
        tags: ['console'],
        params: StaffMemberParams,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params}, reply) => {
      await resendInvitation(pool, actor, params.userId);
      return reply.status(204).send(null);
    },
  );

  app.put(
    '/organizations/:organizationId/settings/staff/:userId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'changeRole',
        summary: "Change a member's role",
        tags: ['console'],
        params: StaffMemberParams,
        body: RoleChangeSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      await changeRole(pool, actor, params.userId, body.role);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/organizations/:organizationId/settings/staff/:userId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'removeStaffMember',
        summary: 'Remove a member, effective on their next request',
        tags: ['console'],
        params: StaffMemberParams,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params}, reply) => {
      await removeStaffMember(pool, actor, params.userId);
      return reply.status(204).send(null);
    },
  );
};
