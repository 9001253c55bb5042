import {readdir} from 'node:fs/promises';
import {parse} from 'node:path';
import type pg from 'pg';
import {StartupError} from '../startupError.ts';
import {MIGRATIONS_DIRECTORY} from './migrate.ts';
import {queryRow, queryRows} from './query.ts';

export async function assertDatabaseReachable(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to the database in DATABASE_URL: ${message || code}.`,
    );
  }
}

async function listAppliedMigrations(pool: pg.Pool): Promise<string[]> {
  const {hasTable} = await queryRow<{hasTable: boolean}>(
    pool,
    `SELECT to_regclass('public.migrations') IS NOT NULL AS has_table`,
  );
  if (!hasTable) {
    return [];
  }
  const rows = await queryRows<{name: string}>(
    pool,
    'SELECT name FROM public.migrations',
  );
  return rows.map(row => row.name);
}

/** Accepts a database that is ahead of this build, as it is during a rolling upgrade. */
export async function assertDatabaseMigrated(pool: pg.Pool): Promise<void> {
  await assertDatabaseReachable(pool);
  const appliedNames = await listAppliedMigrations(pool);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => parse(fileName).name)
    .filter(name => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new StartupError(
      `The database has unapplied migrations (${pendingNames.join(', ')}). Run "npm run migrate" first.`,
    );
  }
}
