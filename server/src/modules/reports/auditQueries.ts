import {queryRowsUnprepared, type Database} from '../../db/query.ts';
import {createPage, PAGE_SIZE} from '../../http/pagination.ts';
import {buildPeriodCondition, listPeriodValues} from './period.ts';
import type {AuditLogEntry, AuditQuery} from './schemas.ts';

/**
 * Newest first. Planned per call, so that each filter uses its own index.
 * `orderNumber` also matches a box-office number typed without its hyphen.
 */
export async function listAuditEntries(
  db: Database,
  orgId: string,
  filter: AuditQuery,
  timezone: string,
) {
  const rows = await queryRowsUnprepared<AuditLogEntry>(
    db,
    `SELECT id, action, operator_email, created_at, payload,
       (
         SELECT json_build_object('id', id, 'number', number, 'eventId', event_id)
         FROM orders WHERE id = order_id
       ) AS "order"
     FROM audit_entries
     WHERE org_id = $1 AND ${buildPeriodCondition('created_at')}
       AND ($5::text IS NULL OR action = $5)
       AND ($6::text IS NULL OR operator_email = lower($6))
       AND ($7::text IS NULL OR order_id = ANY (ARRAY(
         SELECT id FROM orders
         WHERE event_id = ANY (ARRAY(SELECT id FROM events WHERE org_id = $1))
           AND number IN ($7, upper($7), regexp_replace(upper($7), '^(.{4}) ?(.{4})$', '\\1-\\2'))
       )))
       AND ($8::bigint IS NULL
         OR (created_at, id) < ((SELECT created_at FROM audit_entries WHERE id = $8), $8))
     ORDER BY created_at DESC, id DESC
     LIMIT $9`,
    [
      orgId,
      ...listPeriodValues(filter, timezone),
      filter.action,
      filter.operatorEmail,
      filter.orderNumber,
      filter.cursor,
      PAGE_SIZE + 1,
    ],
  );
  return createPage(rows, row => row.id);
}

/**
 * Everyone with an entry, including former staff. Equals SELECT DISTINCT operator_email,
 * but each recursion reads only the next operator's first index entry.
 */
export function listAuditOperators(db: Database, orgId: string) {
  return queryRowsUnprepared<{email: string}>(
    db,
    `WITH RECURSIVE operators AS (
       SELECT min(operator_email) AS email FROM audit_entries WHERE org_id = $1
       UNION ALL
       SELECT (
         SELECT min(operator_email) FROM audit_entries WHERE org_id = $1 AND operator_email > email
       )
       FROM operators WHERE email IS NOT NULL
     )
     SELECT email FROM operators WHERE email IS NOT NULL`,
    [orgId],
  );
}
