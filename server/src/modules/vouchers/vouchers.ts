import type pg from 'pg';
import type {Transaction} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {
  consumeAttempt,
  releaseAttempt,
  type RateLimit,
} from '../../http/rateLimit.ts';
import {generateCode, normalizeCode} from '../../utils/codes.ts';
import type {Actor} from '../auth/actor.ts';
import {
  findVoucher,
  insertVoucher,
  insertVoucherEntry,
  lockVoucher,
  type NewVoucherEntry,
  type VoucherRow,
} from './queries.ts';

const VOUCHER_CODE_LENGTH = 8;

const FAILED_LOOKUP_LIMIT: RateLimit = {
  name: 'voucher_lookup_failure',
  maxAttempts: 20,
  windowSeconds: 5 * 60,
};

/** Takes the pool, not a transaction: a failed lookup must stay counted. */
export async function getVoucherByCode(
  pool: pg.Pool,
  {userId, orgId}: Actor,
  typedCode: string,
): Promise<VoucherRow> {
  await consumeAttempt(pool, FAILED_LOOKUP_LIMIT, userId);
  const voucher = await findVoucher(pool, orgId, normalizeCode(typedCode));
  if (!voucher) {
    throw new ProblemError(
      'voucher_not_found',
      'No voucher of this organization has the code.',
    );
  }
  await releaseAttempt(pool, FAILED_LOOKUP_LIMIT, userId);
  return voucher;
}

export async function lockSpendableVoucher(
  transaction: Transaction,
  voucherId: string,
): Promise<VoucherRow> {
  const voucher = await lockVoucher(transaction, voucherId);
  if (voucher.status !== 'active') {
    throw new ProblemError(
      `voucher_${voucher.status}`,
      `The voucher's status is ${voucher.status}.`,
      {field: 'voucherCode'},
    );
  }
  return voucher;
}

/** Creates a voucher whose balance is `entry.amountCents`. */
export async function issueVoucher(
  transaction: Transaction,
  orgId: string,
  entry: Omit<NewVoucherEntry, 'voucherId' | 'kind'>,
): Promise<{id: string; code: string}> {
  const code = generateCode(VOUCHER_CODE_LENGTH);
  const id = await insertVoucher(transaction, orgId, code);
  if (!id) {
    return issueVoucher(transaction, orgId, entry);
  }
  await insertVoucherEntry(transaction, {
    ...entry,
    voucherId: id,
    kind: 'issue',
  });
  return {id, code};
}
