import type pg from 'pg';
import type {Transaction} from '../../../db/query.ts';
import {ProblemError, requireFound} from '../../../http/problem.ts';
import {consumeAttempt, type RateLimit} from '../../../http/rateLimit.ts';
import {enqueueJob} from '../../../jobs/enqueueJob.ts';
import type {Actor} from '../../auth/actor.ts';
import type {Role} from '../../auth/permissions.ts';
import {changeSettings} from '../changeSettings.ts';
import {
  deleteMembership,
  ensureUser,
  findStaffMember,
  hasFullAdmin,
  insertMembership,
  lockOrganization,
  updateRole,
} from './queries.ts';
import type {Invitation} from './schemas.ts';

/** Enough to staff a large event in one sitting, and too few for bulk mail. */
const INVITATION_LIMIT: RateLimit = {
  name: 'invitation',
  maxAttempts: 300,
  windowSeconds: 60 * 60,
};

async function enqueueInvitation(
  transaction: Transaction,
  {orgId, email: invitedBy}: Actor,
  email: string,
): Promise<void> {
  await consumeAttempt(transaction, INVITATION_LIMIT, orgId);
  await enqueueJob(transaction, 'send_invitation', {orgId, email, invitedBy});
}

async function lockStaffMember(
  transaction: Transaction,
  orgId: string,
  userId: string,
) {
  await lockOrganization(transaction, orgId);
  return requireFound(
    await findStaffMember(transaction, orgId, userId),
    'userId',
  );
}

/** Call after the change and under the organization's lock, so that throwing undoes it. */
async function assertFullAdminRemains(
  transaction: Transaction,
  orgId: string,
): Promise<void> {
  if (!(await hasFullAdmin(transaction, orgId))) {
    throw new ProblemError(
      'last_full_admin',
      'The organization must keep at least one full_admin.',
      {field: 'role'},
    );
  }
}

export function inviteStaffMember(
  pool: pg.Pool,
  actor: Actor,
  {email, role}: Invitation,
) {
  return changeSettings(
    pool,
    actor,
    'staff_member_invited',
    async transaction => {
      const {userId} = await ensureUser(transaction, email);
      if (!(await insertMembership(transaction, actor.orgId, userId, role))) {
        throw new ProblemError(
          'already_exists',
          'email already belongs to a member of the organization.',
          {field: 'email'},
        );
      }
      await enqueueInvitation(transaction, actor, email);
      return {userId, name: email, role};
    },
  );
}

export function resendInvitation(pool: pg.Pool, actor: Actor, userId: string) {
  return changeSettings(
    pool,
    actor,
    'staff_member_invited',
    async transaction => {
      const {email, role} = await lockStaffMember(
        transaction,
        actor.orgId,
        userId,
      );
      await enqueueInvitation(transaction, actor, email);
      return {userId, name: email, role};
    },
  );
}

export function changeRole(
  pool: pg.Pool,
  actor: Actor,
  userId: string,
  role: Role,
) {
  return changeSettings(
    pool,
    actor,
    'staff_member_updated',
    async transaction => {
      const member = await lockStaffMember(transaction, actor.orgId, userId);
      await updateRole(transaction, actor.orgId, userId, role);
      await assertFullAdminRemains(transaction, actor.orgId);
      return {userId, name: member.email, role, previousRole: member.role};
    },
  );
}

export function removeStaffMember(pool: pg.Pool, actor: Actor, userId: string) {
  return changeSettings(
    pool,
    actor,
    'staff_member_removed',
    async transaction => {
      const {email, role} = await lockStaffMember(
        transaction,
        actor.orgId,
        userId,
      );
      await deleteMembership(transaction, actor.orgId, userId);
      await assertFullAdminRemains(transaction, actor.orgId);
      return {userId, name: email, role};
    },
  );
}
