import {setTimeout as sleep} from 'node:timers/promises';

// Draining only moves the clock. The instances' own jobs do all the recovery.

/** Longer than a reservation, a reader's timeout and the job lock timeout. */
const SHORT_STEP = `interval '20 minutes'`;

/** The longest delay before a failed payment or a succeeded refund is read again. */
const LONG_STEP = `interval '5 days'`;

/** Twice the steps that the one-hour polling and then the 35-day rechecks need. */
const CLOCK_STEPS = [
  ...Array(10).fill(SHORT_STEP),
  ...Array(16).fill(LONG_STEP),
];

const POLL_INTERVAL_MS = 250;

/** Jobs come last, so that none runs before the deadline that it checks. */
const buildClockStatements = step => [
  `UPDATE orders SET expires_at = expires_at - ${step} WHERE status = 'pending'`,
  `UPDATE exchanges SET expires_at = expires_at - ${step} WHERE status = 'pending'`,
  `UPDATE payments
   SET created_at = created_at - ${step}, completed_at = completed_at - ${step},
     cancel_requested_at = cancel_requested_at - ${step}
   WHERE status <> 'succeeded'`,
  `UPDATE refund_parts SET resend_at = resend_at - ${step} WHERE resend_at > now()`,
  `UPDATE refund_parts SET succeeded_at = succeeded_at - ${step} WHERE status = 'succeeded'`,
  `UPDATE graphile_worker._private_jobs
   SET run_at = run_at - ${step}, locked_at = locked_at - ${step}
   WHERE id IN (SELECT id FROM graphile_worker._private_jobs FOR UPDATE SKIP LOCKED)`,
  // The crontab follows the real clock, and would have added this job meanwhile.
  `SELECT graphile_worker.add_job('run_maintenance', max_attempts => 1)`,
];

async function hasJob(pool, condition) {
  const {rowCount} = await pool.query(
    `SELECT FROM graphile_worker.jobs WHERE ${condition} LIMIT 1`,
  );
  return rowCount > 0;
}

/** A job that is due, or that a worker took after the latest step. */
const IS_ACTIVE = `
  (locked_at IS NULL AND run_at <= now() AND attempts < max_attempts)
  OR locked_at > now() - ${SHORT_STEP}`;

/** Advances the clock until the queue is empty. The checker reports any job that remains. */
export async function drainJobs(pool) {
  for (const step of CLOCK_STEPS) {
    if (!(await hasJob(pool, `task_identifier <> 'run_maintenance'`))) {
      return;
    }
    for (const statement of buildClockStatements(step)) {
      await pool.query(statement);
    }
    while (await hasJob(pool, IS_ACTIVE)) {
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

/** Does what the approvers' list asks for when a processor has failed such a refund. */
export async function retryLateChargeRefunds(pool, supervisor) {
  const {rows} = await pool.query(
    `SELECT id FROM refunds WHERE kind = 'late_charge' AND needs_decision`,
  );
  for (const {id} of rows) {
    const {laterRefundsCents} = await supervisor.get(`/refunds/${id}`);
    await supervisor.post(`/refunds/${id}/retry`, {
      destination: 'card',
      confirmedLaterRefundsCents: laterRefundsCents,
    });
  }
}
