import {queryRow, queryRowsUnprepared, type Database} from '../../db/query.ts';
import {createPage, PAGE_SIZE} from '../../http/pagination.ts';
import type {
  IssuedVoucher,
  VoucherBalance,
  VoucherListQuery,
} from './ledgerSchemas.ts';

const SELECT_VOUCHERS = `SELECT id, right(code, 4) AS code_last4, status, balance_cents, created_at,
    (
      SELECT sum(amount_cents) FROM voucher_entries WHERE voucher_id = vouchers.id AND kind = 'issue'
    ) AS issued_cents
  FROM vouchers`;

export function getIssuedVoucher(db: Database, voucherId: string) {
  return queryRow<IssuedVoucher>(db, `${SELECT_VOUCHERS} WHERE id = $1`, [
    voucherId,
  ]);
}

/** Newest first. */
export async function listIssuedVouchers(
  db: Database,
  orgId: string,
  {status, cursor}: VoucherListQuery,
) {
  const rows = await queryRowsUnprepared<IssuedVoucher>(
    db,
    `${SELECT_VOUCHERS}
     WHERE org_id = $1
       AND ($2::text IS NULL OR status = $2)
       AND ($3::uuid IS NULL
         OR (created_at, id) < ((SELECT created_at FROM vouchers WHERE id = $3), $3))
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [orgId, status, cursor, PAGE_SIZE + 1],
  );
  return createPage(rows, row => row.id);
}

export function sumVoucherBalances(db: Database, orgId: string) {
  return queryRow<VoucherBalance>(
    db,
    `SELECT count(*) AS voucher_count, coalesce(sum(balance_cents), 0) AS balance_cents
     FROM vouchers WHERE org_id = $1 AND status = 'active'`,
    [orgId],
  );
}
