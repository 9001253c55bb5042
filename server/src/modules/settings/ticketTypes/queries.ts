import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../../db/query.ts';
import type {
  TicketTypeChanges,
  TicketTypeInput,
  TicketTypeSettings,
} from './schemas.ts';

type ChangedRow = {ticketTypeId: string; name: string};

export function listTicketTypeSettings(db: Database, eventId: string) {
  return queryRows<TicketTypeSettings>(
    db,
    `SELECT id, name, category, price_cents, stock, sold AS sold_count,
       requires_holder, waiver_url, NOT active AS is_archived
     FROM ticket_types WHERE event_id = $1
     ORDER BY is_archived, created_at, id`,
    [eventId],
  );
}

export function countTicketTypes(db: Database, eventId: string, ids: string[]) {
  return queryRow<{count: number}>(
    db,
    'SELECT count(*) FROM ticket_types WHERE event_id = $1 AND id = ANY($2)',
    [eventId, ids],
  );
}

export function listIdsByName(db: Database, eventId: string, name: string) {
  return queryRows<{id: string}>(
    db,
    'SELECT id FROM ticket_types WHERE event_id = $1 AND lower(name) = lower($2)',
    [eventId, name],
  );
}

function listTicketTypeValues(input: TicketTypeChanges) {
  const {name, category, priceCents, stock, requiresHolder, waiverUrl} = input;
  return [name, category, priceCents, stock, requiresHolder, waiverUrl];
}

export function insertTicketType(
  db: Transaction,
  eventId: string,
  input: TicketTypeInput,
) {
  return queryRow<ChangedRow>(
    db,
    `INSERT INTO ticket_types (
       event_id, name, category, price_cents, stock, requires_holder, waiver_url
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id AS ticket_type_id, name`,
    [eventId, ...listTicketTypeValues(input)],
  );
}

/** Keeps the columns that `changes` omits. Null clears `stock` or `waiverUrl`. */
export function updateTicketType(
  db: Transaction,
  eventId: string,
  id: string,
  changes: TicketTypeChanges,
) {
  return queryOptionalRow<ChangedRow>(
    db,
    `UPDATE ticket_types SET name = coalesce($3, name),
       category = coalesce($4, category),
       price_cents = coalesce($5, price_cents),
       stock = CASE WHEN $9 THEN $6 ELSE stock END,
       requires_holder = coalesce($7, requires_holder),
       waiver_url = CASE WHEN $10 THEN $8 ELSE waiver_url END
     WHERE event_id = $1 AND id = $2
     RETURNING id AS ticket_type_id, name`,
    [
      eventId,
      id,
      ...listTicketTypeValues(changes),
      changes.stock !== undefined,
      changes.waiverUrl !== undefined,
    ],
  );
}

export function updateTicketTypeArchived(
  db: Transaction,
  eventId: string,
  id: string,
  isArchived: boolean,
) {
  return queryOptionalRow<ChangedRow>(
    db,
    `UPDATE ticket_types SET active = NOT $3 WHERE event_id = $1 AND id = $2
     RETURNING id AS ticket_type_id, name`,
    [eventId, id, isArchived],
  );
}

export function deleteTicketType(db: Transaction, eventId: string, id: string) {
  return queryOptionalRow<ChangedRow>(
    db,
    `DELETE FROM ticket_types WHERE event_id = $1 AND id = $2
     RETURNING id AS ticket_type_id, name`,
    [eventId, id],
  );
}
