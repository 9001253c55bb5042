import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../../db/query.ts';
import type {EventChanges, EventInput, EventSettings} from './schemas.ts';

export function listEventSettings(db: Database, orgId: string) {
  return queryRows<EventSettings>(
    db,
    `SELECT id, name, timezone, psp, psp_account_ref AS processor_account_id,
       charge_service_fee, service_fee_cents, charge_processing_fee,
       (processing_fee_pct * 1e6)::int AS processing_fee_ppm,
       tax_mode, (tax_rate * 1e6)::int AS tax_rate_ppm,
       accept_promos, refund_needs_approval, auto_checkin,
       archived_at IS NOT NULL AS is_archived, ticket_type_count, sold_count
     FROM events, LATERAL (
       SELECT count(*) FILTER (WHERE active) AS ticket_type_count,
         coalesce(sum(sold), 0) AS sold_count
       FROM ticket_types WHERE event_id = events.id
     ) AS counts
     WHERE org_id = $1
     ORDER BY is_archived, created_at, id`,
    [orgId],
  );
}

function listEventValues(event: EventChanges) {
  return [
    event.processorAccountId,
    event.name,
    event.timezone,
    event.chargeServiceFee,
    event.serviceFeeCents,
    event.chargeProcessingFee,
    event.processingFeePpm,
    event.taxMode,
    event.taxRatePpm,
    event.acceptPromos,
    event.refundNeedsApproval,
    event.autoCheckin,
  ];
}

/** Returns undefined when the processor account is not the organization's. */
export function insertEvent(db: Transaction, orgId: string, event: EventInput) {
  return queryOptionalRow<{id: string}>(
    db,
    `INSERT INTO events (
       org_id, psp, psp_account_ref, name, timezone, charge_service_fee, service_fee_cents,
       charge_processing_fee, processing_fee_pct, tax_mode, tax_rate, accept_promos,
       refund_needs_approval, auto_checkin
     )
     SELECT org_id, psp, id, $3, $4, $5, $6, $7, $8 / 1e6, $9, $10 / 1e6, $11, $12, $13
     FROM processor_accounts WHERE org_id = $1 AND id = $2
     FOR KEY SHARE
     RETURNING id`,
    [orgId, ...listEventValues(event)],
  );
}

/**
 * Keeps the columns that `changes` omits. Returns undefined when the processor
 * account is not the organization's.
 */
export function updateEvent(
  db: Transaction,
  eventId: string,
  changes: EventChanges,
) {
  return queryOptionalRow<{eventId: string; name: string}>(
    db,
    `UPDATE events SET psp = account.psp, psp_account_ref = account.id,
       name = coalesce($3, events.name),
       timezone = coalesce($4, timezone),
       charge_service_fee = coalesce($5, charge_service_fee),
       service_fee_cents = coalesce($6, service_fee_cents),
       charge_processing_fee = coalesce($7, charge_processing_fee),
       processing_fee_pct = coalesce($8 / 1e6, processing_fee_pct),
       tax_mode = coalesce($9, tax_mode),
       tax_rate = coalesce($10 / 1e6, tax_rate),
       accept_promos = coalesce($11, accept_promos),
       refund_needs_approval = coalesce($12, refund_needs_approval),
       auto_checkin = coalesce($13, auto_checkin)
     FROM processor_accounts AS account
     WHERE events.id = $1 AND account.id = coalesce($2, psp_account_ref)
       AND account.org_id = events.org_id
     RETURNING events.id AS event_id, events.name`,
    [eventId, ...listEventValues(changes)],
  );
}

/** Serializes changes to one event's settings. It does not block sales. */
export function lockEvent(db: Transaction, eventId: string) {
  return queryRow<{timezone: string}>(
    db,
    'SELECT timezone FROM events WHERE id = $1 FOR NO KEY UPDATE',
    [eventId],
  );
}

/** Keeps the wall-clock times that were typed for sessions and promo codes. */
export async function moveToTimezone(
  db: Transaction,
  eventId: string,
  oldTimezone: string,
  newTimezone: string,
): Promise<void> {
  await executeStatement(
    db,
    `WITH moved_sessions AS (
       UPDATE sessions SET starts_at = starts_at AT TIME ZONE $2 AT TIME ZONE $3,
         ends_at = (starts_at AT TIME ZONE $2 AT TIME ZONE $3) + (ends_at - starts_at)
       WHERE event_id = $1
     )
     UPDATE promo_codes SET expires_at = expires_at AT TIME ZONE $2 AT TIME ZONE $3
     WHERE event_id = $1 AND expires_at IS NOT NULL`,
    [eventId, oldTimezone, newTimezone],
  );
}

export function updateEventArchived(
  db: Transaction,
  eventId: string,
  isArchived: boolean,
) {
  return queryRow<{eventId: string; name: string}>(
    db,
    `UPDATE events SET archived_at = CASE WHEN $2 THEN coalesce(archived_at, now()) END
     WHERE id = $1
     RETURNING id AS event_id, name`,
    [eventId, isArchived],
  );
}

/** Region/City names and UTC. PostgreSQL reads an abbreviation such as CET as a fixed offset. */
export function listDatabaseTimezones(db: Database) {
  return queryRows<{name: string}>(
    db,
    `SELECT name FROM pg_timezone_names WHERE name ~ '^([A-Z][a-z]+/|UTC$)' ORDER BY name`,
  );
}
