import {
  executeStatement,
  queryOptionalRow,
  type Database,
} from '../../db/query.ts';
import type {SignedInUser} from '../auth/actor.ts';

/** This device's reader, or else the one that the user selected last. */
export async function findSelectedReaderId(
  db: Database,
  {userId, authSessionId}: SignedInUser,
  pspAccountRef: string,
): Promise<string | undefined> {
  const selection = await queryOptionalRow<{readerId: string}>(
    db,
    `SELECT reader_id FROM reader_selections
     WHERE user_id = $1 AND psp_account_ref = $2
     ORDER BY auth_session_id = $3 DESC, selected_at DESC
     LIMIT 1`,
    [userId, pspAccountRef, authSessionId],
  );
  return selection?.readerId;
}

export async function storeSelectedReaderId(
  db: Database,
  {userId, authSessionId}: SignedInUser,
  pspAccountRef: string,
  readerId: string,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO reader_selections (user_id, psp_account_ref, auth_session_id, reader_id)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, psp_account_ref, auth_session_id)
       DO UPDATE SET reader_id = excluded.reader_id, selected_at = now()`,
    [userId, pspAccountRef, authSessionId, readerId],
  );
}
