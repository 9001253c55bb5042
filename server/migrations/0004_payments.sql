CREATE TABLE vouchers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  code text NOT NULL UNIQUE CHECK (code ~ '^[A-HJ-NP-Z2-9]{8}$'),
  -- The sum of its voucher_entries, maintained by apply_voucher_entry.
  balance_cents int NOT NULL DEFAULT 0 CHECK (balance_cents >= 0),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'depleted', 'void')),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON vouchers (org_id, created_at, id);

CREATE TABLE voucher_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  voucher_id uuid NOT NULL REFERENCES vouchers,
  kind text NOT NULL CHECK (kind IN ('issue', 'redemption', 'release', 'void')),
  amount_cents int NOT NULL CHECK ((amount_cents > 0) = (kind IN ('issue', 'release'))),
  order_id uuid REFERENCES orders,
  created_by text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON voucher_entries (voucher_id);

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON voucher_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

CREATE FUNCTION apply_voucher_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE vouchers
  SET balance_cents = balance_cents + NEW.amount_cents,
    status = CASE
      WHEN status = 'void' OR NEW.kind = 'void' THEN 'void'
      WHEN balance_cents + NEW.amount_cents = 0 THEN 'depleted'
      ELSE 'active'
    END
  WHERE id = NEW.voucher_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER apply_entry AFTER INSERT ON voucher_entries
  FOR EACH ROW EXECUTE FUNCTION apply_voucher_entry();

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  -- Null when the payment is for the sale itself.
  exchange_id uuid,
  -- 'external' records the price of an imported online order.
  method text NOT NULL CHECK (method IN ('card_present', 'manual_card', 'voucher', 'external')),
  amount_cents int NOT NULL CHECK (amount_cents > 0),
  status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
  -- Copied from the event for card payments, so refunds use the account that was charged.
  psp text,
  psp_account_ref uuid REFERENCES processor_accounts,
  -- Null until the processor has answered.
  psp_ref text,
  reader_id text,
  voucher_id uuid REFERENCES vouchers,
  card_brand text,
  card_last4 text CHECK (card_last4 ~ '^[0-9]{4}$'),
  -- Manual entry: the secret in the card form's URL, and the processor's
  -- single-use token. Both are cleared when the payment leaves 'pending'.
  card_form_token text,
  card_token text,
  -- Number of times the charge request was handed to the processor adapter.
  send_count int NOT NULL DEFAULT 0,
  polled_at timestamptz,
  -- True while the latest call to the processor has no definite answer.
  is_processor_unreachable boolean NOT NULL DEFAULT false,
  cancel_requested_at timestamptz,
  -- The failure_code to record once the requested cancellation completes.
  cancel_reason text CHECK (cancel_reason IN ('cancelled', 'timed_out')),
  failure_code text CHECK ((failure_code IS NOT NULL) = (status = 'failed')),
  failure_message text,
  -- Set when the processor charged a failed payment. The charge is refunded.
  late_charge_at timestamptz CHECK (late_charge_at IS NULL OR status = 'failed'),
  created_by text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  -- Null while pending.
  completed_at timestamptz,
  CHECK ((psp_account_ref IS NOT NULL) = (method IN ('card_present', 'manual_card'))),
  CHECK ((reader_id IS NOT NULL) = (method = 'card_present')),
  CHECK ((voucher_id IS NOT NULL) = (method = 'voucher'))
);
CREATE INDEX ON payments (order_id);
CREATE INDEX ON payments (psp_account_ref) WHERE psp_account_ref IS NOT NULL;
CREATE UNIQUE INDEX pending_payment_per_order ON payments (order_id) WHERE status = 'pending';
CREATE UNIQUE INDEX pending_payment_per_reader ON payments (psp_account_ref, reader_id)
  WHERE status = 'pending';
CREATE UNIQUE INDEX ON payments (card_form_token) WHERE card_form_token IS NOT NULL;
