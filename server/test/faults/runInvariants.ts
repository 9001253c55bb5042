import {queryRowsUnprepared} from '../../src/db/query.ts';
import {findViolations, type Violation} from '../support/invariants.ts';

// These need what was recorded outside the database. Each query selects the rows
// that violate its invariant, and $1 is the record named in `input`.

const ADMISSIONS = `jsonb_to_recordset($1) AS admission ("scanId" text, "ticketId" uuid)`;

/** The changes that a row's state implies, beyond those that `findViolations` checks. */
const IMPLIED_AUDIT_ENTRIES = `
  SELECT id AS order_id, 'order_creation' AS action, NULL::uuid AS subject_id FROM orders
  UNION ALL
  SELECT id, CASE WHEN cancelled_by IS NULL THEN 'order_expiry' ELSE 'order_cancellation' END, NULL
  FROM orders WHERE status = 'failed'
  UNION ALL
  SELECT order_id, CASE status WHEN 'failed' THEN 'payment_failure' ELSE 'payment_success' END, id
  FROM payments WHERE psp IS NOT NULL
  UNION ALL
  SELECT order_id, 'payment_confirmation', id FROM payments
  WHERE method = 'manual_card' AND send_count > 0
  UNION ALL
  SELECT order_id, 'payment_cancellation', id FROM payments WHERE cancel_reason = 'cancelled'
  UNION ALL
  SELECT order_id, 'checkin', id FROM tickets
  WHERE checked_in_at IS NOT NULL
    AND NOT EXISTS (SELECT FROM exchanges WHERE new_ticket_id = tickets.id)
  UNION ALL
  SELECT order_id, 'refund_retry', refund_id FROM refund_parts JOIN refunds ON refunds.id = refund_id
  WHERE refund_parts.status = 'cancelled' AND refunds.status <> 'denied'
  UNION ALL
  SELECT order_id, 'refund_approval', id FROM refunds
  WHERE approved_by IS NOT NULL
    AND NOT EXISTS (SELECT FROM refund_parts WHERE refund_id = refunds.id AND status = 'cancelled')
  UNION ALL SELECT order_id, 'late_charge', id FROM payments WHERE late_charge_at IS NOT NULL
  UNION ALL SELECT order_id, 'refund_request', id FROM refunds WHERE kind = 'refund'
  UNION ALL SELECT order_id, 'refund_denial', id FROM refunds WHERE status = 'denied'
  UNION ALL SELECT order_id, 'refund_failure', id FROM refunds WHERE status = 'failed'
  UNION ALL SELECT order_id, 'exchange_request', id FROM exchanges
  UNION ALL
  SELECT order_id,
    CASE WHEN cancelled_by IS NULL THEN 'exchange_expiry' ELSE 'exchange_cancellation' END, id
  FROM exchanges WHERE status = 'failed'`;

const RUN_INVARIANTS = {
  'every request, failure and cancellation has its audit entry': {
    text: `
      SELECT * FROM (${IMPLIED_AUDIT_ENTRIES}) AS implied
      WHERE NOT EXISTS (
        SELECT FROM audit_entries
        WHERE order_id = implied.order_id AND action = implied.action
          AND strpos(payload::text, coalesce(subject_id::text, '')) > 0
      )`,
  },

  'a charge without a succeeded payment is refunded in full': {
    input: 'charges',
    text: `
      SELECT "paymentId"
      FROM jsonb_to_recordset($1) AS charge ("paymentId" uuid, "amountCents" int, "refundedCents" int)
      LEFT JOIN payments ON id = "paymentId"
      WHERE status IS DISTINCT FROM 'succeeded' AND "refundedCents" <> "amountCents"`,
  },

  "a promo code's uses are its paid orders": {
    input: 'promoUseCount',
    text: `
      SELECT id, uses_left FROM promo_codes
      WHERE uses_left + use_count <> $1::int OR use_count <> (
        SELECT count(*) FROM orders WHERE promo_code_id = promo_codes.id AND paid_at IS NOT NULL
      )`,
  },

  'no ticket type, promo code or voucher is overdrawn': {
    text: `
      SELECT id FROM ticket_types WHERE sold > stock
      UNION ALL SELECT id FROM promo_codes WHERE uses_left < 0
      UNION ALL SELECT id FROM vouchers WHERE balance_cents < 0`,
  },

  'the outcome that a device showed is final': {
    input: 'outcomes',
    text: `
      SELECT id, outcome.status
      FROM jsonb_to_recordset($1) AS outcome (id uuid, status text)
      LEFT JOIN (
        SELECT id, paid_at IS NOT NULL AS is_paid FROM orders
        UNION ALL
        SELECT id, status = 'completed' FROM exchanges
        UNION ALL
        SELECT id, status = 'processed' FROM refunds
      ) AS stored USING (id)
      WHERE is_paid IS DISTINCT FROM (outcome.status = 'paid')`,
  },

  'a ticket and its replacements admit once, at the sale or at a device': {
    input: 'admissions',
    text: `
      WITH RECURSIVE lineage (ticket_id, first_id) AS (
        SELECT id, id FROM tickets
        WHERE NOT EXISTS (SELECT FROM exchanges WHERE new_ticket_id = tickets.id)
        UNION ALL
        SELECT new_ticket_id, first_id FROM lineage
        JOIN exchanges ON old_ticket_id = ticket_id AND status = 'completed'
      )
      SELECT first_id FROM lineage JOIN (
        SELECT "ticketId" AS ticket_id FROM ${ADMISSIONS}
        UNION ALL
        SELECT (payload->>'ticketId')::uuid FROM audit_entries
        WHERE action = 'checkin' AND payload ? 'isAutomatic'
      ) AS admitted USING (ticket_id)
      GROUP BY first_id HAVING count(*) > 1`,
  },

  'the admissions that devices showed are those in the audit log': {
    input: 'admissions',
    text: `
      SELECT "scanId", id AS audit_entry_id
      FROM ${ADMISSIONS}
      FULL JOIN (
        SELECT id, payload FROM audit_entries WHERE action = 'checkin' AND payload ? 'scanId'
      ) AS entry ON payload->>'scanId' = "scanId"
      WHERE "scanId" IS NULL OR id IS NULL`,
  },

  // A receipt is recognized by a ticket's attachment, and a waiver by its subject.
  'every due e-mail has arrived': {
    input: 'emails',
    text: `
      WITH live_tickets AS (
        SELECT tickets.*, customer_email, waiver_url, name
        FROM tickets
        JOIN orders ON orders.id = order_id
        JOIN ticket_types ON ticket_types.id = ticket_type_id
        WHERE tickets.status IN ('valid', 'checked_in')
      )
      SELECT * FROM (
        SELECT 'receipt' AS kind, customer_email AS address, id::text AS expected_text
        FROM live_tickets
        UNION ALL
        SELECT 'waiver', coalesce(holder_email, customer_email),
          'Waiver for ' || name || coalesce(' (' || holder_name || ')', '')
        FROM live_tickets WHERE waiver_url IS NOT NULL
        UNION ALL
        SELECT 'voucher', customer_email, code
        FROM refunds JOIN orders ON orders.id = order_id JOIN vouchers ON vouchers.id = voucher_id
      ) AS due
      WHERE address IS NOT NULL AND NOT EXISTS (
        SELECT FROM jsonb_to_recordset($1) AS email (recipient text, content text)
        WHERE recipient = address AND strpos(content, expected_text) > 0
      )`,
  },

  // Devices give each cart new holder names, and each refund a new reason.
  'a repeated request creates nothing more': {
    text: `
      SELECT holder_name AS marker FROM order_items
      WHERE holder_name IS NOT NULL GROUP BY 1 HAVING count(*) > 1
      UNION ALL
      SELECT reason FROM refunds WHERE kind = 'refund' GROUP BY 1 HAVING count(*) > 1`,
  },

  'no job is left in the queue': {
    text: `
      SELECT task_identifier, attempts, locked_at, last_error FROM graphile_worker.jobs
      WHERE task_identifier <> 'run_maintenance'`,
  },
};

/**
 * Checks a drained database against `records`: the processors' `charges`, the
 * SMTP server's `emails`, the devices' `outcomes` and `admissions`, and the
 * initial `promoUseCount` of each promo code.
 */
export async function findRunViolations(db, records): Promise<Violation[]> {
  const violations = await findViolations(db, records.charges, {
    isDrained: true,
  });
  for (const [invariant, {input, text}] of Object.entries(RUN_INVARIANTS)) {
    const values = input ? [JSON.stringify(records[input])] : [];
    const rows = await queryRowsUnprepared(db, text, values);
    if (rows.length > 0) {
      violations.push({invariant, rows});
    }
  }
  return violations;
}
