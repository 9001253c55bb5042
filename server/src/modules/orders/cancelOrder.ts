import type {Context} from '../../context.ts';
import {runIdempotently, type IdempotencyKey} from '../../http/idempotency.ts';
import type {Actor} from '../auth/actor.ts';
import {closeExpiredPayable} from '../payments/cancellation.ts';
import {markOrderCancelled} from './queries.ts';

/** The job at the end of an order's reservation. */
export function expireOrder(
  context: Context,
  {orderId}: {orderId: string},
): Promise<void> {
  return closeExpiredPayable(context, {orderId, exchangeId: null}, null);
}

/**
 * Afterwards the order is failed; or paid, if its payment succeeded first; or
 * still pending, until the processor gives that payment's final state.
 */
export async function cancelOrder(
  context: Context,
  actor: Actor,
  idempotencyKey: IdempotencyKey,
  orderId: string,
): Promise<void> {
  await runIdempotently(context.pool, idempotencyKey, orderId, transaction =>
    markOrderCancelled(transaction, orderId, actor.email),
  );
  await closeExpiredPayable(context, {orderId, exchangeId: null}, actor);
}
