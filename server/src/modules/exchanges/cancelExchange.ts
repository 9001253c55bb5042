import type {Context} from '../../context.ts';
import {runIdempotently, type IdempotencyKey} from '../../http/idempotency.ts';
import type {Actor} from '../auth/actor.ts';
import {lockOrder} from '../orders/queries.ts';
import {closeExpiredPayable} from '../payments/cancellation.ts';
import {markExchangeCancelled} from './queries.ts';
import {getExchangeRow} from './readQueries.ts';

/** The job at the end of an exchange's reservation. */
export function expireExchange(
  context: Context,
  key: {orderId: string; exchangeId: string},
): Promise<void> {
  return closeExpiredPayable(context, key, null);
}

/**
 * Afterwards the exchange is failed; or completed, if its payment succeeded
 * first; or still pending, until the processor gives that payment's final state.
 */
export async function cancelExchange(
  context: Context,
  actor: Actor,
  idempotencyKey: IdempotencyKey,
  exchangeId: string,
): Promise<void> {
  const {pool} = context;
  const {orderId} = await getExchangeRow(pool, exchangeId);
  await runIdempotently(pool, idempotencyKey, exchangeId, async transaction => {
    await lockOrder(transaction, orderId);
    await markExchangeCancelled(transaction, exchangeId, actor.email);
  });
  await closeExpiredPayable(context, {orderId, exchangeId}, actor);
}
