import type {FakeCharge} from '../../dev/processors/fakeRecords.ts';
import {queryRowsUnprepared, type Database} from '../../src/db/query.ts';

// Each query selects the rows that violate its invariant. They are written apart
// from the application's queries, so that one mistake cannot be in both.

const LIVE = `status IN ('valid', 'checked_in')`;

function selectMissingAudit(subjects: string, action: string, key: string) {
  return `SELECT id FROM ${subjects} AND NOT EXISTS (
    SELECT FROM audit_entries
    WHERE order_id = subject.order_id AND action = '${action}'
      AND payload->>'${key}' = subject.id::text
  )`;
}

/** These hold after every committed transaction. */
const DATABASE_INVARIANTS = {
  'sold equals live tickets plus reservations': `
    SELECT id, sold, count(ticket_type_id) AS expected_sold
    FROM ticket_types LEFT JOIN (
      SELECT ticket_type_id FROM tickets WHERE ${LIVE}
      UNION ALL
      SELECT ticket_type_id FROM order_items JOIN orders ON id = order_id WHERE status = 'pending'
      UNION ALL
      SELECT new_ticket_type_id FROM exchanges WHERE status = 'pending'
    ) AS units ON ticket_type_id = id
    GROUP BY id HAVING sold <> count(ticket_type_id)`,

  'a sale or exchange has received its amount when complete, and nothing when failed': `
    SELECT * FROM (
      SELECT payable.*, (
        SELECT coalesce(sum(amount_cents), 0) FROM payments
        WHERE order_id = payable.order_id AND exchange_id IS NOT DISTINCT FROM payable.exchange_id
          AND status = 'succeeded'
      ) AS paid_cents
      FROM (
        SELECT id AS order_id, NULL::uuid AS exchange_id, status, total_cents FROM orders
        UNION ALL
        SELECT order_id, id, status, greatest(difference_cents, 0) FROM exchanges
      ) AS payable
    ) AS amounts
    WHERE CASE status
      WHEN 'pending' THEN paid_cents >= total_cents
      WHEN 'failed' THEN paid_cents <> 0
      ELSE paid_cents <> total_cents
    END`,

  'a box-office order has one ticket per item once paid, and none before': `
    SELECT id FROM orders
    WHERE channel = 'box_office'
      AND (SELECT count(*) FROM tickets WHERE order_id = orders.id AND status <> 'exchanged')
        <> (SELECT count(*) FROM order_items WHERE order_id = orders.id AND paid_at IS NOT NULL)`,

  'allocations sum to the total plus exchange differences': `
    SELECT id FROM orders
    WHERE paid_at IS NOT NULL AND total_cents + (
      SELECT coalesce(sum(difference_cents), 0) FROM exchanges
      WHERE order_id = orders.id AND status = 'completed'
    ) <> (
      SELECT sum(allocated_total_cents) FROM tickets
      WHERE order_id = orders.id AND status <> 'exchanged'
    )`,

  'no order returns more than it received': `
    SELECT orders.id FROM orders
    JOIN refunds ON order_id = orders.id AND kind <> 'late_charge'
    JOIN refund_parts AS part ON refund_id = refunds.id
    WHERE part.status IN ('queued', 'pending', 'succeeded')
    GROUP BY orders.id
    HAVING paid_at IS NULL OR sum(part.amount_cents) > total_cents + (
      SELECT coalesce(sum(difference_cents), 0) FROM exchanges
      WHERE order_id = orders.id AND status = 'completed' AND difference_cents > 0
    )`,

  'no card gets back more than it paid': `
    SELECT payments.id FROM payments JOIN refund_parts AS part ON payment_id = payments.id
    WHERE part.status IN ('queued', 'pending', 'succeeded')
    GROUP BY payments.id
    HAVING sum(part.amount_cents) > payments.amount_cents OR psp_account_ref IS NULL
      OR (payments.status <> 'succeeded' AND late_charge_at IS NULL)`,

  "a refund's parts sum to its amount and agree with its status": `
    SELECT refunds.id FROM refunds
    LEFT JOIN refund_parts AS part ON refund_id = refunds.id AND part.status <> 'cancelled'
    GROUP BY refunds.id
    HAVING coalesce(sum(part.amount_cents), 0)
        <> CASE refunds.status WHEN 'denied' THEN 0 ELSE refunds.amount_cents END
      OR CASE refunds.status
        WHEN 'requested' THEN bool_or(part.status <> 'queued')
        WHEN 'approved' THEN count(*) FILTER (WHERE part.status IN ('queued', 'pending')) = 0
        WHEN 'processed' THEN bool_or(part.status <> 'succeeded')
        WHEN 'failed' THEN count(*) FILTER (WHERE part.status = 'failed') = 0
      END`,

  'a ticket is refunded exactly when an accepted refund has it': `
    SELECT id, status FROM tickets
    WHERE (status = 'refunded') <> EXISTS (
      SELECT FROM refunds
      WHERE order_id = tickets.order_id AND tickets.id = ANY(ticket_ids) AND accepted_at IS NOT NULL
    )`,

  'a ticket is in at most one open refund or exchange': `
    SELECT ticket_id FROM (
      SELECT unnest(ticket_ids) AS ticket_id FROM refunds
      WHERE status IN ('requested', 'approved') AND accepted_at IS NULL
      UNION ALL
      SELECT old_ticket_id FROM exchanges WHERE status = 'pending'
    ) AS holds
    GROUP BY ticket_id HAVING count(*) > 1`,

  "an exchange's old ticket is live while it is pending, and exchanged afterwards": `
    SELECT exchanges.id FROM exchanges JOIN tickets ON tickets.id = old_ticket_id
    WHERE CASE exchanges.status
      WHEN 'pending' THEN NOT tickets.${LIVE}
      WHEN 'completed' THEN tickets.status <> 'exchanged'
    END`,

  'a refunded order has no live ticket, and a paid order no refunded one': `
    SELECT orders.id FROM orders JOIN tickets ON order_id = orders.id
    WHERE (orders.status = 'refunded' AND tickets.${LIVE})
      OR (orders.status = 'paid' AND tickets.status = 'refunded')`,

  'a refunded order has returned all that it received': `
    SELECT id FROM orders
    WHERE status = 'refunded' AND total_cents + (
      SELECT coalesce(sum(difference_cents), 0) FROM exchanges
      WHERE order_id = orders.id AND status = 'completed' AND difference_cents > 0
    ) <> (
      SELECT coalesce(sum(part.amount_cents), 0)
      FROM refunds JOIN refund_parts AS part ON refund_id = refunds.id
      WHERE order_id = orders.id AND kind <> 'late_charge'
        AND part.status IN ('queued', 'pending', 'succeeded')
    )`,

  'every credit and late charge has one refund of its amount': `
    SELECT id FROM exchanges
    WHERE difference_cents < 0 AND NOT EXISTS (
      SELECT FROM refunds WHERE exchange_id = exchanges.id AND amount_cents = -difference_cents
    )
    UNION ALL
    SELECT id FROM payments
    WHERE late_charge_at IS NOT NULL AND amount_cents IS DISTINCT FROM (
      SELECT sum(amount_cents) FROM refunds
      WHERE id IN (SELECT refund_id FROM refund_parts WHERE payment_id = payments.id)
    )`,

  "a voucher's balance is the sum of its ledger": `
    SELECT id, balance_cents FROM vouchers
    WHERE balance_cents <> (
      SELECT coalesce(sum(amount_cents), 0) FROM voucher_entries WHERE voucher_id = vouchers.id
    )`,

  "a voucher's ledger agrees with its payments and refunds": `
    SELECT voucher_id FROM (
      SELECT voucher_id, amount_cents FROM voucher_entries
      WHERE kind <> 'void' AND order_id IS NOT NULL
      UNION ALL
      SELECT voucher_id, amount_cents FROM payments WHERE method = 'voucher' AND status = 'succeeded'
      UNION ALL
      SELECT voucher_id, -part.amount_cents
      FROM refunds JOIN refund_parts AS part ON refund_id = refunds.id
      WHERE payment_id IS NULL AND part.status = 'succeeded'
    ) AS amounts
    GROUP BY voucher_id HAVING sum(amount_cents) <> 0`,

  'money_movements equals payments in less refunds out': `
    SELECT order_id FROM (
      SELECT order_id, -amount_cents AS amount_cents FROM money_movements
      UNION ALL
      SELECT payments.order_id, amount_cents
      FROM payments
      JOIN orders ON orders.id = order_id
      LEFT JOIN exchanges ON exchanges.id = exchange_id
      WHERE payments.status = 'succeeded' AND method <> 'external'
        AND orders.status <> 'pending' AND exchanges.status IS DISTINCT FROM 'pending'
      UNION ALL
      SELECT order_id, -part.amount_cents
      FROM refunds JOIN refund_parts AS part ON refund_id = refunds.id
      WHERE part.status = 'succeeded' AND kind <> 'late_charge'
    ) AS amounts
    GROUP BY order_id HAVING sum(amount_cents) <> 0`,

  'no ticket is admitted twice without an undo': `
    SELECT payload->>'ticketId' AS ticket_id FROM audit_entries
    WHERE action IN ('checkin', 'checkin_undo')
    GROUP BY 1 HAVING sum(CASE action WHEN 'checkin' THEN 1 ELSE -1 END) > 1`,

  'every sale, payment, refund and exchange has its audit entry': [
    `SELECT id FROM orders WHERE paid_at IS NOT NULL AND channel = 'box_office' AND 1 <> (
       SELECT count(*) FROM audit_entries WHERE order_id = orders.id AND action = 'sale'
     )`,
    selectMissingAudit(
      `payments AS subject WHERE method <> 'external'`,
      'payment_intent',
      'paymentId',
    ),
    selectMissingAudit(
      `refunds AS subject WHERE status = 'processed'`,
      'refund',
      'refundId',
    ),
    selectMissingAudit(
      `exchanges AS subject WHERE status = 'completed'`,
      'exchange',
      'exchangeId',
    ),
  ].join(' UNION ALL '),
};

/** $1 is the processors' charges. A call without a recorded answer may or may not have applied. */
const CHARGES = `jsonb_to_recordset($1) AS charge (
  "paymentId" uuid, "amountCents" int, "refundedCents" int
)`;

const PROCESSOR_INVARIANTS = {
  'every recorded card payment is exactly one charge of its amount': `
    SELECT id FROM payments LEFT JOIN ${CHARGES} ON "paymentId" = id
    WHERE psp_account_ref IS NOT NULL AND (status = 'succeeded' OR late_charge_at IS NOT NULL)
    GROUP BY id
    HAVING count("paymentId") <> 1 OR sum("amountCents") <> amount_cents`,

  "a charge's refunded amount agrees with its refund parts": `
    SELECT "paymentId" FROM ${CHARGES}, LATERAL (
      SELECT coalesce(sum(part.amount_cents) FILTER (WHERE part.status = 'succeeded'), 0) AS min_cents,
        coalesce(sum(part.amount_cents), 0) AS max_cents
      FROM refund_parts AS part JOIN refunds ON refunds.id = refund_id
      WHERE payment_id = "paymentId" AND refunds.status <> 'requested'
        AND part.status IN ('queued', 'pending', 'succeeded')
    ) AS parts
    WHERE "refundedCents" NOT BETWEEN min_cents AND max_cents`,
};

/** These hold once every reservation has expired and the jobs have drained. */
const DRAINED_INVARIANTS = {
  'every charge is a succeeded payment or a late charge': `
    SELECT "paymentId" FROM ${CHARGES} LEFT JOIN payments ON id = "paymentId"
    WHERE status IS DISTINCT FROM 'succeeded' AND late_charge_at IS NULL`,

  'no reservation, payment or approved refund is left open': `
    SELECT 'order' AS kind, id FROM orders WHERE status = 'pending'
    UNION ALL SELECT 'exchange', id FROM exchanges WHERE status = 'pending'
    UNION ALL SELECT 'payment', id FROM payments WHERE status = 'pending'
    UNION ALL SELECT 'refund', id FROM refunds WHERE status = 'approved'`,
};

export interface Violation {
  invariant: string;
  rows: unknown[];
}

/**
 * Checks the whole database against `charges`, the `listCharges()` of all its
 * merchants. No request or job may be running.
 */
export async function findViolations(
  db: Database,
  charges: FakeCharge[],
  {isDrained = false} = {},
): Promise<Violation[]> {
  const invariants = {
    ...DATABASE_INVARIANTS,
    ...PROCESSOR_INVARIANTS,
    ...(isDrained && DRAINED_INVARIANTS),
  };
  const violations: Violation[] = [];
  for (const [invariant, text] of Object.entries<string>(invariants)) {
    const values = text.includes('$1') ? [JSON.stringify(charges)] : [];
    const rows = await queryRowsUnprepared(db, text, values);
    if (rows.length > 0) {
      violations.push({invariant, rows});
    }
  }
  return violations;
}
