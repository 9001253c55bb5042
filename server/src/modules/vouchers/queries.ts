import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import type {Voucher, VoucherEntry} from './schemas.ts';

export type VoucherRow = Omit<Voucher, 'entries'>;

export function findVoucher(db: Database, orgId: string, code: string) {
  return queryOptionalRow<VoucherRow>(
    db,
    `SELECT id, code, balance_cents, status, created_at FROM vouchers
     WHERE org_id = $1 AND code = $2`,
    [orgId, code],
  );
}

export function lockVoucher(transaction: Transaction, voucherId: string) {
  return queryRow<VoucherRow>(
    transaction,
    `SELECT id, code, balance_cents, status, created_at FROM vouchers
     WHERE id = $1 FOR NO KEY UPDATE`,
    [voucherId],
  );
}

/** Returns the id of a new voucher without balance, or undefined when `code` exists. */
export async function insertVoucher(
  transaction: Transaction,
  orgId: string,
  code: string,
): Promise<string | undefined> {
  const voucher = await queryOptionalRow<{id: string}>(
    transaction,
    `INSERT INTO vouchers (org_id, code) VALUES ($1, $2)
     ON CONFLICT (code) DO NOTHING RETURNING id`,
    [orgId, code],
  );
  return voucher?.id;
}

export interface NewVoucherEntry {
  voucherId: string;
  kind: VoucherEntry['kind'];
  /** The change in balance. */
  amountCents: number;
  orderId: string | null;
  createdBy: string;
}

/** The only way to change a voucher: a trigger applies the entry to its balance and status. */
export async function insertVoucherEntry(
  transaction: Transaction,
  {voucherId, kind, amountCents, orderId, createdBy}: NewVoucherEntry,
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO voucher_entries (voucher_id, kind, amount_cents, order_id, created_by)
     VALUES ($1, $2, $3, $4, $5)`,
    [voucherId, kind, amountCents, orderId, createdBy],
  );
}

export function listVoucherEntries(db: Database, voucherId: string) {
  return queryRows<VoucherEntry>(
    db,
    `SELECT id, kind, amount_cents, created_by, created_at,
       (SELECT number FROM orders WHERE id = order_id) AS order_number
     FROM voucher_entries
     WHERE voucher_id = $1
     ORDER BY id DESC`,
    [voucherId],
  );
}
