import {
  queryOptionalRow,
  queryRow,
  type Transaction,
} from '../../../db/query.ts';
import type {GuestChanges, GuestInput} from './schemas.ts';

type ChangedRow = {guestId: string; name: string};

export function insertGuest(
  db: Transaction,
  eventId: string,
  {name, photoUrl}: GuestInput,
) {
  return queryRow<ChangedRow>(
    db,
    `INSERT INTO guests (event_id, name, photo_url) VALUES ($1, $2, $3)
     RETURNING id AS guest_id, name`,
    [eventId, name, photoUrl],
  );
}

/** Keeps the columns whose field is absent. Null clears `photoUrl`. */
export function updateGuest(
  db: Transaction,
  eventId: string,
  id: string,
  {name, photoUrl}: GuestChanges,
) {
  return queryOptionalRow<ChangedRow>(
    db,
    `UPDATE guests SET name = coalesce($3, name),
       photo_url = CASE WHEN $4 THEN $5 ELSE photo_url END
     WHERE event_id = $1 AND id = $2
     RETURNING id AS guest_id, name`,
    [eventId, id, name, photoUrl !== undefined, photoUrl],
  );
}

export function deleteGuest(db: Transaction, eventId: string, id: string) {
  return queryOptionalRow<ChangedRow>(
    db,
    'DELETE FROM guests WHERE event_id = $1 AND id = $2 RETURNING id AS guest_id, name',
    [eventId, id],
  );
}
