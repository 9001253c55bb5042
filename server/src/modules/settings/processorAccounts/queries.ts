import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../../db/query.ts';
import type {ProcessorAccount} from './schemas.ts';

export function listAccounts(db: Database, orgId: string) {
  return queryRows<ProcessorAccount>(
    db,
    'SELECT id, name, psp FROM processor_accounts WHERE org_id = $1 ORDER BY created_at, name',
    [orgId],
  );
}

export function findAccount(db: Database, orgId: string, id: string) {
  return queryOptionalRow<ProcessorAccount & {encryptedCredentials: string}>(
    db,
    `SELECT id, name, psp, encrypted_credentials FROM processor_accounts
     WHERE org_id = $1 AND id = $2`,
    [orgId, id],
  );
}

export function insertAccount(
  db: Transaction,
  orgId: string,
  {name, psp}: Omit<ProcessorAccount, 'id'>,
  encryptedCredentials: string,
) {
  return queryRow<{accountId: string}>(
    db,
    `INSERT INTO processor_accounts (org_id, name, psp, encrypted_credentials)
     VALUES ($1, $2, $3, $4)
     RETURNING id AS account_id`,
    [orgId, name, psp, encryptedCredentials],
  );
}

export async function updateAccount(
  db: Transaction,
  id: string,
  name: string,
  encryptedCredentials: string | undefined,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE processor_accounts
     SET name = $2, encrypted_credentials = coalesce($3, encrypted_credentials)
     WHERE id = $1`,
    [id, name, encryptedCredentials],
  );
}

export function deleteAccount(db: Transaction, orgId: string, id: string) {
  return queryOptionalRow<{accountId: string; name: string}>(
    db,
    `DELETE FROM processor_accounts WHERE org_id = $1 AND id = $2
     RETURNING id AS account_id, name`,
    [orgId, id],
  );
}
