import type pg from 'pg';
import type {Logger} from 'pino';
import {loadDatabaseConfig} from '../config.ts';
import {createPool} from '../db/pool.ts';
import {createLogger} from '../logger.ts';
import {readEnvironment} from '../readEnvironment.ts';
import {exitOnStartupError} from '../startupError.ts';

interface CommandContext {
  databaseUrl: string;
  pool: pg.Pool;
  logger: Logger;
}

export async function runDatabaseCommand(
  command: (context: CommandContext) => Promise<void>,
): Promise<void> {
  try {
    const config = loadDatabaseConfig(readEnvironment());
    const logger = createLogger(config.LOG_LEVEL);
    const pool = createPool(config.DATABASE_URL, 1, logger);
    await command({databaseUrl: config.DATABASE_URL, pool, logger});
    await pool.end();
  } catch (error) {
    exitOnStartupError(error);
  }
}
