import type pg from 'pg';
import {runTransaction} from '../../../db/query.ts';
import {ProblemError} from '../../../http/problem.ts';
import type {SignedInUser} from '../../auth/actor.ts';
import {hashSecret} from '../../auth/secretHashing.ts';
import {verifyCredentials} from '../../auth/signIn.ts';
import {auditSettingsChange} from '../changeSettings.ts';
import {
  deleteOtherAuthSessions,
  getPasswordStatus,
  listOrganizationIds,
  updatePasswordHash,
} from './queries.ts';
import type {PasswordChange} from './schemas.ts';

async function assertIdentity(
  pool: pg.Pool,
  email: string,
  {currentPassword: password, signInCode}: PasswordChange,
): Promise<void> {
  const hasCredential = password !== undefined || signInCode !== undefined;
  if (
    !hasCredential ||
    !(await verifyCredentials(pool, {email, password, signInCode}))
  ) {
    const field = signInCode === undefined ? 'currentPassword' : 'signInCode';
    throw new ProblemError(
      'verification_failed',
      `${field} is missing or incorrect.`,
      {field},
    );
  }
}

/** Sets the password and signs the user out on every other device. */
export async function changePassword(
  pool: pg.Pool,
  user: SignedInUser,
  request: PasswordChange,
): Promise<void> {
  const {userId, email} = user;
  const {isSet} = await getPasswordStatus(pool, userId);
  if (isSet) {
    await assertIdentity(pool, email, request);
  }
  const passwordHash = await hashSecret(request.newPassword);
  await runTransaction(pool, async transaction => {
    await updatePasswordHash(transaction, userId, passwordHash);
    await deleteOtherAuthSessions(transaction, user);
    for (const {orgId} of await listOrganizationIds(transaction, userId)) {
      await auditSettingsChange(
        transaction,
        {orgId, email},
        'password_updated',
        {userId, name: email},
      );
    }
  });
}
