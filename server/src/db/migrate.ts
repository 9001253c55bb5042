import {fileURLToPath} from 'node:url';
import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import type {Logger} from 'pino';
import {createWorkerLogger} from '../jobs/workerLogger.ts';

/** src/db and dist/db are equally deep, so the build finds the same directory. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies the job queue's migrations and ours. Concurrent calls wait for each other. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  await runMigrations({
    connectionString: databaseUrl,
    logger: createWorkerLogger(logger),
  });
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    logger: {
      info: message => logger.debug(message),
      warn: message => logger.warn(message),
      // Not an error here: the runner also reports sequence-numbered file names this way.
      error: message => logger.debug(message),
    },
  });
}
