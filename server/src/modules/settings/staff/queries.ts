import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../../db/query.ts';
import type {Role} from '../../auth/permissions.ts';
import type {StaffMember} from './schemas.ts';

export function listStaff(db: Database, orgId: string) {
  return queryRows<StaffMember>(
    db,
    `SELECT user_id, email, role FROM memberships JOIN users ON users.id = user_id
     WHERE org_id = $1 ORDER BY email`,
    [orgId],
  );
}

export function findStaffMember(db: Database, orgId: string, userId: string) {
  return queryOptionalRow<StaffMember>(
    db,
    `SELECT user_id, email, role FROM memberships JOIN users ON users.id = user_id
     WHERE org_id = $1 AND user_id = $2`,
    [orgId, userId],
  );
}

/** Creates a user without a password, unless `email` already has an account. */
export async function ensureUser(db: Transaction, email: string) {
  const insertedCount = await executeStatement(
    db,
    'INSERT INTO users (email) VALUES ($1) ON CONFLICT DO NOTHING',
    [email],
  );
  const {userId} = await queryRow<{userId: string}>(
    db,
    'SELECT id AS user_id FROM users WHERE email = $1',
    [email],
  );
  return {userId, isNew: insertedCount === 1};
}

/** Returns false when the user is already a member. */
export async function insertMembership(
  db: Transaction,
  orgId: string,
  userId: string,
  role: Role,
): Promise<boolean> {
  const insertedCount = await executeStatement(
    db,
    'INSERT INTO memberships (org_id, user_id, role) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [orgId, userId, role],
  );
  return insertedCount === 1;
}

export async function updateRole(
  db: Transaction,
  orgId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE memberships SET role = $3 WHERE org_id = $1 AND user_id = $2',
    [orgId, userId, role],
  );
}

export async function deleteMembership(
  db: Transaction,
  orgId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM memberships WHERE org_id = $1 AND user_id = $2',
    [orgId, userId],
  );
}

/** Serializes role changes and removals within one organization. */
export async function lockOrganization(
  db: Transaction,
  orgId: string,
): Promise<void> {
  await executeStatement(
    db,
    'SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE',
    [orgId],
  );
}

export async function hasFullAdmin(
  db: Transaction,
  orgId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    `SELECT FROM memberships WHERE org_id = $1 AND role = 'full_admin' LIMIT 1`,
    [orgId],
  );
  return rowCount === 1;
}
