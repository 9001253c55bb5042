import type {FastifyInstance} from 'fastify';
import type pg from 'pg';
import {ProblemError} from '../http/problem.ts';

/** More than all of a large venue's devices send at once. */
export const MAX_WAITING_COUNT = 500;

/**
 * Refuses new requests while `MAX_WAITING_COUNT` others wait for a connection.
 * That queue grows whether the database or this process is the bottleneck and,
 * unlike event loop delay, not because of one slow module load.
 */
export function registerOverloadProtection(
  app: FastifyInstance,
  pool: pg.Pool,
): void {
  app.addHook('onRequest', async ({routeOptions}) => {
    if (
      pool.waitingCount >= MAX_WAITING_COUNT &&
      routeOptions.url !== '/health'
    ) {
      throw new ProblemError(
        'service_unavailable',
        `${pool.waitingCount} requests are waiting for the database.`,
        {retryAfterSeconds: 1},
      );
    }
  });
}
