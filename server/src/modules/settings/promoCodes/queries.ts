import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../../db/query.ts';
import type {PromoCodeChanges, PromoCodeSettings} from './schemas.ts';

export type PromoCodeFields = Omit<PromoCodeChanges, 'expiresAt'> & {
  expiresAt?: Date | null;
};

type ChangedRow = {promoCodeId: string; name: string};

export function listPromoCodes(db: Database, eventId: string) {
  return queryRows<PromoCodeSettings>(
    db,
    `SELECT id, code, kind, value, uses_left, expires_at,
       use_count,
       coalesce(expires_at <= now(), false) AS is_expired,
       archived_at IS NOT NULL AS is_archived
     FROM promo_codes
     WHERE event_id = $1
     ORDER BY is_archived, code, id`,
    [eventId],
  );
}

export function insertPromoCode(
  db: Transaction,
  eventId: string,
  {code, kind, value, expiresAt, usesLeft}: PromoCodeFields,
) {
  return queryRow<ChangedRow>(
    db,
    `INSERT INTO promo_codes (event_id, code, kind, value, expires_at, uses_left)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id AS promo_code_id, code AS name`,
    [eventId, code, kind, value, expiresAt, usesLeft],
  );
}

/** Keeps the columns whose field is absent. Null clears `expiresAt` or `usesLeft`. */
export function updatePromoCode(
  db: Transaction,
  eventId: string,
  id: string,
  {code, kind, value, expiresAt, usesLeft}: PromoCodeFields,
) {
  return queryOptionalRow<ChangedRow>(
    db,
    `UPDATE promo_codes SET code = coalesce($3, code),
       kind = coalesce($4, kind),
       value = coalesce($5, value),
       expires_at = CASE WHEN $6 THEN $7 ELSE expires_at END,
       uses_left = CASE WHEN $8 THEN $9 ELSE uses_left END
     WHERE event_id = $1 AND id = $2
     RETURNING id AS promo_code_id, code AS name`,
    [
      eventId,
      id,
      code,
      kind,
      value,
      expiresAt !== undefined,
      expiresAt,
      usesLeft !== undefined,
      usesLeft,
    ],
  );
}

export function updatePromoCodeArchived(
  db: Transaction,
  eventId: string,
  id: string,
  isArchived: boolean,
) {
  return queryOptionalRow<ChangedRow>(
    db,
    `UPDATE promo_codes SET archived_at = CASE WHEN $3 THEN coalesce(archived_at, now()) END
     WHERE event_id = $1 AND id = $2
     RETURNING id AS promo_code_id, code AS name`,
    [eventId, id, isArchived],
  );
}

export function deletePromoCode(db: Transaction, eventId: string, id: string) {
  return queryOptionalRow<ChangedRow>(
    db,
    `DELETE FROM promo_codes WHERE event_id = $1 AND id = $2
     RETURNING id AS promo_code_id, code AS name`,
    [eventId, id],
  );
}
