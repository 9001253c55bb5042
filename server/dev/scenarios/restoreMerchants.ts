import {queryRows, type Database} from '../../src/db/query.ts';
import {
  PROCESSOR_NAMES,
  type ProcessorName,
} from '../../src/processors/paymentProcessor.ts';
import type {DevContext} from '../devContext.ts';
import type {FakeGateway} from '../processors/fakeGateway.ts';
import type {FakeRefund} from '../processors/fakeRecords.ts';
import {CONTEXT_ID_PREFIX} from '../processors/paypal/braintreeObjects.ts';
import {CHECKOUT_ID_PREFIX} from '../processors/square/squareObjects.ts';
import {DEMO_READER_LABELS, getMerchant} from './merchants.ts';

/** Until a reader payment succeeds, `psp_ref` names its Square checkout or Braintree context. */
const READER_REQUEST_PREFIX = new RegExp(
  `^(checkout:${CHECKOUT_ID_PREFIX}|${CONTEXT_ID_PREFIX})`,
);

interface StoredPayment {
  orgId: string;
  psp: ProcessorName;
  paymentId: string;
  pspRef: string;
  readerId: string | null;
  amountCents: number;
  currency: string;
  isCharged: boolean;
  refunds: Pick<FakeRefund, 'pspRef' | 'refundId' | 'amountCents' | 'status'>[];
}

function listStoredPayments(db: Database) {
  return queryRows<StoredPayment>(
    db,
    `SELECT org_id, payments.psp, payments.id AS payment_id, psp_ref, reader_id, amount_cents,
       currency, payments.status = 'succeeded' OR late_charge_at IS NOT NULL AS is_charged,
       ARRAY(
         SELECT json_build_object(
           'pspRef', psp_ref, 'refundId', request_id, 'amountCents', amount_cents, 'status', status
         )
         FROM refund_parts
         WHERE payment_id = payments.id AND status IN ('pending', 'succeeded')
       ) AS refunds
     FROM payments
     JOIN processor_accounts ON processor_accounts.id = psp_account_ref
     JOIN organizations ON organizations.id = org_id
     WHERE psp_ref IS NOT NULL`,
  );
}

/** A payment that was still waiting for a card comes back cancelled, which frees its reader. */
function restorePayment(gateway: FakeGateway, stored: StoredPayment): void {
  const {paymentId, readerId, amountCents, currency, isCharged} = stored;
  const payment = gateway.createPayment({
    paymentId,
    readerId,
    amountCents,
    currency,
    pspRef: stored.pspRef.replace(READER_REQUEST_PREFIX, ''),
    state: isCharged ? 'approved' : 'waiting',
    isCancelled: !isCharged,
  });
  for (const fields of stored.refunds) {
    const refund = {
      ...fields,
      paymentId,
      currency,
      paymentPspRef: payment.pspRef,
      statusAfterRead: null,
    };
    payment.refunds.push(refund);
    gateway.refunds.set(refund.pspRef, refund);
  }
}

/** The fakes keep their state in memory, so a restart rebuilds it from the database. */
export async function restoreMerchants({pool, fakes}: DevContext) {
  const organizations = await queryRows<{id: string}>(
    pool,
    'SELECT id FROM organizations',
  );
  for (const {id} of organizations) {
    for (const psp of PROCESSOR_NAMES) {
      getMerchant(fakes, id, psp, DEMO_READER_LABELS);
    }
  }
  for (const payment of await listStoredPayments(pool)) {
    restorePayment(
      getMerchant(fakes, payment.orgId, payment.psp).gateway,
      payment,
    );
  }
}
