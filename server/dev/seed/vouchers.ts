import {runTransaction} from '../../src/db/query.ts';
import {
  insertVoucher,
  insertVoucherEntry,
} from '../../src/modules/vouchers/queries.ts';
import type {Counter} from './counter.ts';

/** One of the day's sales spends it. */
export const DEPLETED_VOUCHER_CODE = 'ALLSPENT';

const VOUCHERS = [
  {code: 'THANKS25', amountCents: 2500},
  {code: 'CREW4EVR', amountCents: 15000},
  {code: DEPLETED_VOUCHER_CODE, amountCents: 3000},
  {code: 'CANCELED', amountCents: 4000, isVoid: true},
];

/** Issues vouchers with codes that are easy to type. */
export function issueDemoVouchers({context, actor}: Counter): Promise<void> {
  return runTransaction(context.pool, async transaction => {
    for (const {code, amountCents, isVoid} of VOUCHERS) {
      const voucherId = await insertVoucher(transaction, actor.orgId, code);
      if (!voucherId) {
        throw new Error(`The voucher code ${code} already exists.`);
      }
      const entry = {voucherId, orderId: null, createdBy: actor.email};
      await insertVoucherEntry(transaction, {
        ...entry,
        kind: 'issue',
        amountCents,
      });
      if (isVoid) {
        await insertVoucherEntry(transaction, {
          ...entry,
          kind: 'void',
          amountCents: -amountCents,
        });
      }
    }
  });
}
