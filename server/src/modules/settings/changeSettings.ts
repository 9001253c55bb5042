import type pg from 'pg';
import {runTransaction, type Transaction} from '../../db/query.ts';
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
