import pg from 'pg';
import {runTransaction, type Transaction} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {insertAuditEntry, type AuditPayload} from '../audit/auditEntries.ts';
import type {Actor} from '../auth/actor.ts';

type Edit = 'created' | 'updated' | 'deleted';
type Archival = 'archived' | 'restored';

export type SettingsChange =
  | `event_${'created' | 'updated' | Archival}`
  | `${'ticket_type' | 'promo_code'}_${Edit | Archival}`
  | `${'guest' | 'session' | 'processor_account'}_${Edit}`
  | `staff_member_${'invited' | 'updated' | 'removed'}`
  | 'organization_created'
  | 'password_updated'
  | 'reader_paired';

/**
 * Runs `operation` and writes its audit entry in one transaction. The object
 * that `operation` returns is the entry's payload, so it contains no secret.
 */
export function changeSettings<Payload extends AuditPayload>(
  pool: pg.Pool,
  actor: Pick<Actor, 'orgId' | 'email'>,
  change: SettingsChange,
  operation: (transaction: Transaction) => Promise<Payload>,
): Promise<Payload> {
  return runTransaction(pool, async transaction => {
    const payload = await operation(transaction);
    await auditSettingsChange(transaction, actor, change, payload);
    return payload;
  });
}

export function auditSettingsChange(
  transaction: Transaction,
  actor: Pick<Actor, 'orgId' | 'email'>,
  change: SettingsChange,
  payload: AuditPayload,
): Promise<void> {
  return insertAuditEntry(transaction, {
    orgId: actor.orgId,
    action: 'settings_change',
    operatorEmail: actor.email,
    orderId: null,
    payload: {change, ...payload},
  });
}

/** `row` comes from a query that is scoped to the route's organization or event. */
export function requireFound<Row>(row: Row | undefined, field: string): Row {
  if (row === undefined) {
    throw new ProblemError('not_found', `${field} was not found.`, {field});
  }
  return row;
}

const FOREIGN_KEY_VIOLATION = '23503';

/** For `.catch` on a DELETE: foreign keys decide what has been used and must stay. */
export function rejectIfReferenced(error: unknown): never {
  if (
    error instanceof pg.DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION
  ) {
    throw new ProblemError(
      'in_use',
      `The resource cannot be deleted, because ${error.table} refer to it.`,
    );
  }
  throw error;
}
