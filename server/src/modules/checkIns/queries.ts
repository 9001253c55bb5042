import {
  queryOptionalRow,
  queryRow,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import type {Actor} from '../auth/actor.ts';
import type {CheckIn, CheckInCounts, CheckInRequest} from './schemas.ts';

/** Builds a `CheckIn` from a relation named `scan`. */
const SELECT_CHECK_IN = `
  SELECT result, checked_in_at, checked_in_by, (
    SELECT json_build_object(
      'id', tickets.id, 'orderId', order_id, 'holderName', holder_name,
      'eventName', events.name, 'ticketTypeName', ticket_types.name
    )
    FROM tickets
    JOIN ticket_types ON ticket_types.id = ticket_type_id
    JOIN events ON events.id = tickets.event_id
    WHERE tickets.id = scan.ticket_id
  ) AS ticket
  FROM scan`;

/**
 * Locks the ticket, records the scan, admits the ticket and writes the audit
 * entry in one statement. Returns undefined, changing nothing, for a known `scanId`.
 *
 * `ticket` searches the whole organization and prefers this event's match, because
 * an imported barcode can exist in several events. `(SELECT)` is a single empty row,
 * so a scan is recorded even when `ticket` has none.
 */
export function insertScan(
  db: Database,
  actor: Actor,
  eventId: string,
  {scanId, qrToken, ticketId}: CheckInRequest,
) {
  return queryOptionalRow<CheckIn>(
    db,
    `WITH ticket AS (
       SELECT tickets.id, order_id, checked_in_at, checked_in_by,
         CASE
           WHEN event_id <> $1 THEN 'wrong_event'
           WHEN status = 'checked_in' THEN 'already_checked_in'
           ELSE status
         END AS result
       FROM tickets JOIN events ON events.id = event_id
       WHERE (qr_token = $3 OR tickets.id = $4) AND org_id = $5
       ORDER BY event_id = $1 DESC
       LIMIT 1
       FOR NO KEY UPDATE OF tickets
     ),
     scan AS (
       INSERT INTO scans (event_id, scan_id, ticket_id, result, checked_in_at, checked_in_by)
       SELECT $1, $2, ticket.id, coalesce(result, 'not_found'),
         CASE result WHEN 'valid' THEN now() WHEN 'already_checked_in' THEN checked_in_at END,
         CASE result WHEN 'valid' THEN $6 WHEN 'already_checked_in' THEN checked_in_by END
       FROM (SELECT) AS request LEFT JOIN ticket ON true
       ON CONFLICT DO NOTHING
       RETURNING *
     ),
     admitted AS (
       UPDATE tickets SET status = 'checked_in', checked_in_at = now(), checked_in_by = $6
       FROM scan
       WHERE tickets.id = scan.ticket_id AND scan.result = 'valid'
       RETURNING tickets.id, order_id
     ),
     audit_entry AS (
       INSERT INTO audit_entries (org_id, action, operator_email, order_id, payload)
       SELECT $5, 'checkin', $6, order_id,
         jsonb_build_object('ticketId', id, 'scanId', $2::text, 'isScanned', $3 IS NOT NULL)
       FROM admitted
     )
     ${SELECT_CHECK_IN}`,
    [eventId, scanId, qrToken, ticketId, actor.orgId, actor.email],
  );
}

export function getScan(db: Database, eventId: string, scanId: string) {
  return queryRow<CheckIn>(
    db,
    `WITH scan AS (SELECT * FROM scans WHERE event_id = $1 AND scan_id = $2)
     ${SELECT_CHECK_IN}`,
    [eventId, scanId],
  );
}

/** Returns undefined when the ticket is not checked in. */
export function clearCheckIn(transaction: Transaction, ticketId: string) {
  return queryOptionalRow<{orderId: string}>(
    transaction,
    `UPDATE tickets SET status = 'valid', checked_in_at = NULL, checked_in_by = NULL
     WHERE id = $1 AND status = 'checked_in'
     RETURNING order_id`,
    [ticketId],
  );
}

export function getCheckInCounts(db: Database, eventId: string) {
  return queryRow<CheckInCounts>(
    db,
    `SELECT coalesce(sum(ticket_count), 0) AS ticket_count,
       coalesce(sum(checked_in_count), 0) AS checked_in_count
     FROM ticket_count_changes
     WHERE event_id = $1`,
    [eventId],
  );
}
