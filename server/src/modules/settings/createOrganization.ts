import {randomBytes} from 'node:crypto';
import type pg from 'pg';
import {queryOptionalRow, runTransaction} from '../../db/query.ts';
import {hashSecret} from '../auth/secretHashing.ts';
import {auditSettingsChange} from './changeSettings.ts';
import {updatePasswordHash} from './password/queries.ts';
import {ensureUser, insertMembership} from './staff/queries.ts';

export interface NewOrganization {
  name: string;
  currency: string;
  /** The first Full Admin. */
  email: string;
}

/**
 * Returns undefined when `name` is taken. `password` is generated for a new
 * user, and null for an existing one, who keeps their own.
 */
export function createOrganization(
  pool: pg.Pool,
  {name, currency, email}: NewOrganization,
) {
  return runTransaction(pool, async transaction => {
    const organization = await queryOptionalRow<{orgId: string}>(
      transaction,
      `INSERT INTO organizations (name, currency)
       SELECT $1, $2 WHERE NOT EXISTS (SELECT FROM organizations WHERE lower(name) = lower($1))
       RETURNING id AS org_id`,
      [name, currency],
    );
    if (!organization) {
      return undefined;
    }
    const {orgId} = organization;
    const {userId, isNew} = await ensureUser(transaction, email);
    const password = isNew ? randomBytes(15).toString('base64url') : null;
    if (password) {
      await updatePasswordHash(transaction, userId, await hashSecret(password));
    }
    await insertMembership(transaction, orgId, userId, 'full_admin');
    await auditSettingsChange(
      transaction,
      {orgId, email},
      'organization_created',
      {name, currency},
    );
    return {orgId, password};
  });
}
