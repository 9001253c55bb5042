import type {Context} from '../context.ts';
import {executeStatement, type Database} from '../db/query.ts';

/** Longer than any job: processor and SMTP calls time out well before it. */
const JOB_LOCK_TIMEOUT_SECONDS = 120;

/** Longer than a device plausibly keeps an unfinished checkout. */
const IDEMPOTENCY_KEY_RETENTION_DAYS = 30;

/** Without this, the jobs of a killed instance stay locked for four hours. */
async function unlockAbandonedJobs(db: Database): Promise<void> {
  await executeStatement(
    db,
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - make_interval(secs => $1)`,
    [JOB_LOCK_TIMEOUT_SECONDS],
  );
}

async function mergeTicketCountChanges(db: Database): Promise<void> {
  await executeStatement(
    db,
    `WITH merged AS (
       DELETE FROM ticket_count_changes
       WHERE event_id IN (
         SELECT event_id FROM ticket_count_changes GROUP BY event_id HAVING count(*) > 1
       )
       RETURNING *
     )
     INSERT INTO ticket_count_changes
     SELECT event_id, sum(ticket_count), sum(checked_in_count) FROM merged GROUP BY event_id`,
  );
}

async function deleteExpiredRows(db: Database): Promise<void> {
  await executeStatement(
    db,
    `WITH
       sessions AS (DELETE FROM auth_sessions WHERE expires_at < now()),
       codes AS (DELETE FROM sign_in_codes WHERE expires_at < now()),
       limits AS (DELETE FROM rate_limits WHERE expires_at < now())
     DELETE FROM idempotency_keys WHERE created_at < now() - make_interval(days => $1)`,
    [IDEMPOTENCY_KEY_RETENTION_DAYS],
  );
}

export async function runMaintenance({pool}: Context): Promise<void> {
  await unlockAbandonedJobs(pool);
  await mergeTicketCountChanges(pool);
  await deleteExpiredRows(pool);
}
