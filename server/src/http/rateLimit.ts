import {executeStatement, queryRow, type Database} from '../db/query.ts';
import {ProblemError} from './problem.ts';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

/**
 * Counts one attempt by `subject`, and throws once the limit is exceeded.
 * Subjects are accounts, not IP addresses: a whole venue shares one address.
 */
export async function consumeAttempt(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const {attemptCount, retryAfterSeconds} = await queryRow<{
    attemptCount: number;
    retryAfterSeconds: number;
  }>(
    db,
    `INSERT INTO rate_limits AS stored (name, subject, attempt_count, expires_at)
     VALUES ($1, $2, 1, now() + make_interval(secs => $3))
     ON CONFLICT (name, subject) DO UPDATE SET
       attempt_count = CASE WHEN stored.expires_at > now() THEN stored.attempt_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
     RETURNING attempt_count,
       ceil(extract(epoch FROM expires_at - now()))::int AS retry_after_seconds`,
    [limit.name, subject, limit.windowSeconds],
  );
  if (attemptCount > limit.maxAttempts) {
    throw new ProblemError(
      'too_many_attempts',
      `${limit.name} allows ${limit.maxAttempts} attempts in ${limit.windowSeconds} seconds.`,
      {retryAfterSeconds},
    );
  }
}

/** Subtracts a successful attempt from the count, for limits that count failures only. */
export async function releaseAttempt(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE rate_limits SET attempt_count = attempt_count - 1
     WHERE name = $1 AND subject = $2 AND attempt_count > 0`,
    [limit.name, subject],
  );
}
