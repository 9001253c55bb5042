import {
  executeStatement,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../../db/query.ts';
import type {SignedInUser} from '../../auth/actor.ts';

export function getPasswordStatus(db: Database, userId: string) {
  return queryRow<{isSet: boolean}>(
    db,
    'SELECT password_hash IS NOT NULL AS is_set FROM users WHERE id = $1',
    [userId],
  );
}

export async function updatePasswordHash(
  db: Transaction,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE users SET password_hash = $2 WHERE id = $1',
    [userId, passwordHash],
  );
}

export async function deleteOtherAuthSessions(
  db: Transaction,
  {userId, authSessionId}: SignedInUser,
): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM auth_sessions WHERE user_id = $1 AND id <> $2',
    [userId, authSessionId],
  );
}

export function listOrganizationIds(db: Database, userId: string) {
  return queryRows<{orgId: string}>(
    db,
    'SELECT org_id FROM memberships WHERE user_id = $1',
    [userId],
  );
}
