CREATE TABLE exchanges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  -- Copy of orders.event_id, here and below, for the indexes by event.
  event_id uuid NOT NULL,
  old_ticket_id uuid NOT NULL REFERENCES tickets,
  new_ticket_type_id uuid NOT NULL REFERENCES ticket_types,
  new_price_cents int NOT NULL CHECK (new_price_cents >= 0),
  holder_name text,
  holder_email text,
  new_ticket_id uuid REFERENCES tickets CHECK ((new_ticket_id IS NOT NULL) = (status = 'completed')),
  -- Positive when collected, negative when credited.
  difference_cents int NOT NULL,
  -- The fees and the tax within difference_cents, with its sign.
  fees_cents int NOT NULL DEFAULT 0,
  tax_cents int NOT NULL DEFAULT 0,
  settlement text NOT NULL CHECK (
    settlement IN ('collected', 'credited_card', 'credited_voucher', 'none')
  ),
  status text NOT NULL CHECK (status IN ('pending', 'completed', 'failed')),
  -- A pending exchange fails at this time. Cancellation moves it to the present.
  expires_at timestamptz CHECK (status <> 'pending' OR expires_at IS NOT NULL),
  cancelled_by text,
  created_by text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  completed_at timestamptz CHECK ((completed_at IS NOT NULL) = (status = 'completed'))
);
CREATE INDEX ON exchanges (order_id);
CREATE INDEX ON exchanges (new_ticket_type_id);
CREATE INDEX ON exchanges (event_id, completed_at);
CREATE UNIQUE INDEX exchange_per_ticket ON exchanges (old_ticket_id) WHERE status <> 'failed';

ALTER TABLE payments ADD FOREIGN KEY (exchange_id) REFERENCES exchanges;

-- All money that goes back to a customer, whatever the cause.
CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Sort key and pagination cursor: a larger value is a newer refund.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  event_id uuid NOT NULL,
  kind text NOT NULL DEFAULT 'refund' CHECK (kind IN ('refund', 'exchange_credit', 'late_charge')),
  exchange_id uuid UNIQUE REFERENCES exchanges
    CHECK ((exchange_id IS NOT NULL) = (kind = 'exchange_credit')),
  ticket_ids uuid[] NOT NULL DEFAULT '{}',
  -- Zero for free tickets.
  amount_cents int NOT NULL CHECK (amount_cents >= 0),
  destination text NOT NULL CHECK (destination IN ('card', 'voucher')),
  reason text NOT NULL,
  status text NOT NULL CHECK (
    status IN ('requested', 'approved', 'denied', 'processed', 'failed')
  ),
  requested_by text NOT NULL,
  -- Null when the refund needed no approval.
  approved_by text,
  -- Set on a denied refund, and on a failed one that is not to be retried.
  denied_by text,
  denial_note text,
  needs_decision boolean GENERATED ALWAYS AS (
    status IN ('requested', 'failed') AND denied_by IS NULL
  ) STORED,
  voucher_id uuid REFERENCES vouchers,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  -- When the first part was accepted, and the tickets became refunded.
  accepted_at timestamptz
);
CREATE INDEX ON refunds (order_id);
CREATE INDEX ON refunds (event_id, status, sequence_number);
CREATE INDEX ON refunds (event_id, sequence_number) WHERE needs_decision;

-- A refund's share for one card payment, or for its voucher.
CREATE TABLE refund_parts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  refund_id uuid NOT NULL REFERENCES refunds,
  event_id uuid NOT NULL,
  -- Null for the voucher's share.
  payment_id uuid REFERENCES payments,
  amount_cents int NOT NULL CHECK (amount_cents > 0),
  -- queued: awaits approval or the processor's answer. pending: accepted, not final.
  -- cancelled: denied, or replaced by a retry. A succeeded card part can still become failed.
  status text NOT NULL DEFAULT 'queued' CHECK (
    status IN ('queued', 'pending', 'succeeded', 'failed', 'cancelled')
  ),
  -- The processor's idempotency key derives from it.
  request_id uuid NOT NULL DEFAULT gen_random_uuid(),
  psp_ref text,
  -- While psp_ref is null: the earliest time for the next request.
  resend_at timestamptz,
  failure_message text,
  succeeded_at timestamptz CHECK ((succeeded_at IS NOT NULL) = (status = 'succeeded'))
);
CREATE INDEX ON refund_parts (refund_id);
CREATE INDEX ON refund_parts (payment_id);
CREATE INDEX ON refund_parts (event_id, succeeded_at);

-- The one definition of money taken and returned at the counter. Imported sales,
-- late charges and their refunds are left out. A period's net is the sum of
-- amount_cents, which is negative for refunds and exchange credits.
CREATE VIEW money_movements AS
  SELECT event_id, paid_at AS occurred_at, 'sale' AS kind, total_cents AS amount_cents,
    created_by AS operator_email, id AS order_id, NULL::uuid AS exchange_id,
    NULL::uuid AS refund_id, NULL::uuid AS refunded_payment_id
  FROM orders
  WHERE paid_at IS NOT NULL AND channel = 'box_office'
UNION ALL
  SELECT event_id, completed_at, 'exchange_collection', difference_cents,
    created_by, order_id, id, NULL, NULL
  FROM exchanges
  WHERE status = 'completed' AND difference_cents > 0
UNION ALL
  SELECT event_id, succeeded_at, kind, -amount_cents,
    requested_by, order_id, exchange_id, refund_id, payment_id
  FROM refund_parts, LATERAL (
    -- OFFSET 0 keeps this a lookup per part. As a join, it is planned as a scan of all refunds.
    SELECT kind, requested_by, order_id, exchange_id FROM refunds WHERE id = refund_id OFFSET 0
  ) AS refund
  WHERE status = 'succeeded' AND kind <> 'late_charge';
