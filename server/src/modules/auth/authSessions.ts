import {randomBytes} from 'node:crypto';
import {executeStatement, type Database} from '../../db/query.ts';
import {hashToken} from '../../utils/codes.ts';

/** Covers a multi-day event without a sign-in at the door. */
const SESSION_LIFETIME_DAYS = 14;

/** Returns the bearer token. Only its hash is stored. */
export async function createAuthSession(
  db: Database,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executeStatement(
    db,
    `INSERT INTO auth_sessions (user_id, token_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [userId, hashToken(token), SESSION_LIFETIME_DAYS],
  );
  return token;
}

export async function deleteAuthSession(
  db: Database,
  authSessionId: string,
): Promise<void> {
  await executeStatement(db, 'DELETE FROM auth_sessions WHERE id = $1', [
    authSessionId,
  ]);
}
