import {
  queryOptionalRow,
  queryRow,
  type Transaction,
} from '../../../db/query.ts';

export interface SessionFields {
  title?: string;
  startsAt?: Date;
  endsAt?: Date;
}

type ChangedRow = {sessionId: string; name: string};

export function insertSession(
  db: Transaction,
  eventId: string,
  {title, startsAt, endsAt}: SessionFields,
) {
  return queryRow<ChangedRow>(
    db,
    `INSERT INTO sessions (event_id, title, starts_at, ends_at) VALUES ($1, $2, $3, $4)
     RETURNING id AS session_id, title AS name`,
    [eventId, title, startsAt, endsAt],
  );
}

/** Keeps the columns whose field is absent. */
export function updateSession(
  db: Transaction,
  eventId: string,
  id: string,
  {title, startsAt, endsAt}: SessionFields,
) {
  return queryOptionalRow<ChangedRow>(
    db,
    `UPDATE sessions SET title = coalesce($3, title),
       starts_at = coalesce($4, starts_at),
       ends_at = coalesce($5, ends_at)
     WHERE event_id = $1 AND id = $2
     RETURNING id AS session_id, title AS name`,
    [eventId, id, title, startsAt, endsAt],
  );
}

export function deleteSession(db: Transaction, eventId: string, id: string) {
  return queryOptionalRow<ChangedRow>(
    db,
    `DELETE FROM sessions WHERE event_id = $1 AND id = $2
     RETURNING id AS session_id, title AS name`,
    [eventId, id],
  );
}
