import {queryRows, type Database} from '../../db/query.ts';
import {listPermissions} from './permissions.ts';
import type {Membership} from './schemas.ts';

/** Suspended organizations are left out. */
export async function listMemberships(
  db: Database,
  userId: string,
): Promise<Membership[]> {
  const rows = await queryRows<Omit<Membership, 'permissions'>>(
    db,
    `SELECT id AS organization_id, name AS organization_name, currency, role
     FROM memberships JOIN organizations ON organizations.id = org_id
     WHERE user_id = $1 AND status = 'active'
     ORDER BY name`,
    [userId],
  );
  return rows.map(row => ({...row, permissions: listPermissions(row.role)}));
}
