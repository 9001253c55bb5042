import {createHash} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import type pg from 'pg';
import {Type, type Static} from 'typebox';
import {
  executeStatement,
  queryRow,
  runTransaction,
  type Transaction,
} from '../db/query.ts';
import {ProblemError} from './problem.ts';

export const IdempotencyHeaders = Type.Object({
  'idempotency-key': Type.String({minLength: 1, maxLength: 100}),
});

export interface IdempotencyKey {
  userId: string;
  key: string;
  requestHash: Buffer;
}

export function getIdempotencyKey(
  request: Pick<FastifyRequest, 'user' | 'url' | 'body'> & {
    headers: Static<typeof IdempotencyHeaders>;
  },
): IdempotencyKey {
  return {
    userId: request.user.userId,
    key: request.headers['idempotency-key'],
    requestHash: createHash('sha256')
      .update(JSON.stringify([request.url, request.body]))
      .digest(),
  };
}

/**
 * Runs `operation` in a transaction, at most once per key, and returns the
 * `resourceId` of the request that ran it. The caller responds with that
 * resource's current state.
 *
 * A concurrent duplicate waits on the key's row until the first request ends.
 * A refused request rolls the key back, so it can be used again.
 */
export function runIdempotently(
  pool: pg.Pool,
  {userId, key, requestHash}: IdempotencyKey,
  resourceId: string,
  operation: (transaction: Transaction) => Promise<void>,
): Promise<string> {
  return runTransaction(pool, async transaction => {
    const insertedCount = await executeStatement(
      transaction,
      `INSERT INTO idempotency_keys (user_id, key, request_hash, resource_id)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
      [userId, key, requestHash, resourceId],
    );
    if (insertedCount === 1) {
      await operation(transaction);
      return resourceId;
    }

    const firstRequest = await queryRow<{
      requestHash: Buffer;
      resourceId: string;
    }>(
      transaction,
      'SELECT request_hash, resource_id FROM idempotency_keys WHERE user_id = $1 AND key = $2',
      [userId, key],
    );
    if (!firstRequest.requestHash.equals(requestHash)) {
      throw new ProblemError(
        'idempotency_key_reused',
        'Idempotency-Key was already used with a different path or body.',
      );
    }
    return firstRequest.resourceId;
  });
}
