import pg from 'pg';
import type {Logger} from 'pino';

/** Also bounds the wait for a free connection. */
const CONNECTION_TIMEOUT_MS = 5_000;

/** An instance whose host vanishes closes no connection, and would keep its row locks for hours. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// Counts and sums of cents stay far below 2^53, so bigint fits a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener would end the process. The pool emits
  // it for idle connections and the client for checked-out ones.
  const logConnectionError = (error: Error) =>
    logger.warn({reason: error.message}, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
