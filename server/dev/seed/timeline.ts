import pg from 'pg';
import {queryRow, queryRows, runTransaction} from '../../src/db/query.ts';

/** The tables whose times record activity. */
const ACTIVITY_TABLES = [
  'orders',
  'tickets',
  'scans',
  'payments',
  'refunds',
  'refund_parts',
  'exchanges',
  'vouchers',
  'voucher_entries',
  'audit_entries',
];

export interface Step {
  /** When the step appears to have happened. */
  time: Date;
  run(): Promise<unknown>;
}

/** Adds `offsetsMs[n]` to each activity time from `startTimes[n]` until the next start. */
async function shiftActivityTimes(
  pool: pg.Pool,
  startTimes: string[],
  offsetsMs: number[],
) {
  const tables = await queryRows<{tableName: string; columnNames: string[]}>(
    pool,
    `SELECT table_name, array_agg(column_name::text) AS column_names
     FROM information_schema.columns
     WHERE table_schema = current_schema() AND table_name = ANY($1)
       AND data_type = 'timestamp with time zone'
     GROUP BY table_name`,
    [ACTIVITY_TABLES],
  );
  await runTransaction(pool, async transaction => {
    for (const {tableName, columnNames} of tables) {
      const table = pg.escapeIdentifier(tableName);
      const assignments = columnNames
        .map(pg.escapeIdentifier)
        .map(
          column =>
            `${column} = ${column} + interval '1 ms' * ($2::int[])[width_bucket(${column}, $1::timestamptz[])]`,
        );
      // The ledgers' triggers refuse updates.
      await transaction.query(`ALTER TABLE ${table} DISABLE TRIGGER USER`);
      await transaction.query(`UPDATE ${table} SET ${assignments.join(', ')}`, [
        startTimes,
        offsetsMs,
      ]);
      await transaction.query(`ALTER TABLE ${table} ENABLE TRIGGER USER`);
    }
  });
}

/**
 * Runs `steps` in the order of their times, then moves what each wrote back to
 * its time. The database must hold no other activity.
 */
export async function playTimeline(
  pool: pg.Pool,
  steps: Step[],
): Promise<void> {
  const startTimes: string[] = [];
  const offsetsMs: number[] = [];
  for (const step of steps.toSorted(
    (a, b) => a.time.getTime() - b.time.getTime(),
  )) {
    // The text keeps the microseconds that a Date drops.
    const {now, nowText} = await queryRow<{now: Date; nowText: string}>(
      pool,
      'SELECT now(), now()::text AS now_text',
    );
    startTimes.push(nowText);
    offsetsMs.push(step.time.getTime() - now.getTime());
    await step.run();
  }
  await shiftActivityTimes(pool, startTimes, offsetsMs);
}
