import {randomInt} from 'node:crypto';
import type {Context} from '../../context.ts';
import {
  executeStatement,
  queryOptionalRow,
  type Database,
} from '../../db/query.ts';
import {consumeAttempt, type RateLimit} from '../../http/rateLimit.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {renderSignInCode} from '../../mail/messages/signInCode.ts';
import {hashSecret, verifySecret} from './secretHashing.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

/** Retries end after about a minute and a half: a later code is no longer awaited. */
const MAX_DELIVERY_ATTEMPTS = 5;

const CODE_REQUEST_LIMIT: RateLimit = {
  name: 'sign_in_code_request',
  maxAttempts: 5,
  windowSeconds: 15 * 60,
};

/** Does the same work whether or not `email` has an account. */
export async function requestSignInCode(
  db: Database,
  email: string,
): Promise<void> {
  await consumeAttempt(db, CODE_REQUEST_LIMIT, email);
  await enqueueJob(
    db,
    'send_sign_in_code',
    {email},
    {maxAttempts: MAX_DELIVERY_ATTEMPTS},
  );
}

/** The job generates the code, so that the queue never stores it in clear text. */
export async function sendSignInCode(
  {pool, mailer}: Context,
  {email}: {email: string},
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const storedCount = await executeStatement(
    pool,
    `INSERT INTO sign_in_codes (user_id, code_hash, expires_at)
     SELECT id, $2, now() + make_interval(mins => $3) FROM users WHERE email = $1
     ON CONFLICT (user_id) DO UPDATE SET
       code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, await hashSecret(code), CODE_LIFETIME_MINUTES],
  );
  if (storedCount === 1) {
    await mailer.sendMail({
      to: email,
      ...renderSignInCode(code, CODE_LIFETIME_MINUTES),
    });
  }
}

/** Consumes the code and returns its user's id, or undefined when `code` is not accepted. */
export async function redeemSignInCode(
  db: Database,
  email: string,
  code: string,
): Promise<string | undefined> {
  const stored = await queryOptionalRow<{userId: string; codeHash: string}>(
    db,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     FROM users
     WHERE users.id = user_id AND email = $1 AND expires_at > now() AND attempt_count < $2
     RETURNING user_id, code_hash`,
    [email, MAX_ATTEMPTS_PER_CODE],
  );
  const isMatch = await verifySecret(stored?.codeHash, code);
  if (!stored || !isMatch) {
    return undefined;
  }
  const deletedCount = await executeStatement(
    db,
    'DELETE FROM sign_in_codes WHERE user_id = $1 AND code_hash = $2',
    [stored.userId, stored.codeHash],
  );
  return deletedCount === 1 ? stored.userId : undefined;
}
