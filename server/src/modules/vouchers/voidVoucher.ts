import type pg from 'pg';
import {runIdempotently, type IdempotencyKey} from '../../http/idempotency.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import type {Actor} from '../auth/actor.ts';
import {insertVoucherEntry} from './queries.ts';
import {lockSpendableVoucher} from './vouchers.ts';

/** Writes off the remaining balance. The voucher can never be spent again. */
export async function voidVoucher(
  pool: pg.Pool,
  actor: Actor,
  key: IdempotencyKey,
  voucherId: string,
  reason: string,
): Promise<void> {
  await runIdempotently(pool, key, voucherId, async transaction => {
    const {balanceCents} = await lockSpendableVoucher(transaction, voucherId);
    await insertVoucherEntry(transaction, {
      voucherId,
      kind: 'void',
      amountCents: -balanceCents,
      orderId: null,
      createdBy: actor.email,
    });
    await insertAuditEntry(transaction, {
      orgId: actor.orgId,
      action: 'voucher_void',
      operatorEmail: actor.email,
      orderId: null,
      payload: {voucherId, amountCents: balanceCents, note: reason},
    });
  });
}
