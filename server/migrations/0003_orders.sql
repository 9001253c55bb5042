CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Sort key and pagination cursor: a larger value is a newer order.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  number text NOT NULL,
  event_id uuid NOT NULL REFERENCES events,
  customer_email text,
  subtotal_cents int NOT NULL CHECK (subtotal_cents >= 0),
  discount_cents int NOT NULL DEFAULT 0 CHECK (discount_cents BETWEEN 0 AND subtotal_cents),
  service_fee_cents int NOT NULL DEFAULT 0 CHECK (service_fee_cents >= 0),
  processing_fee_cents int NOT NULL DEFAULT 0 CHECK (processing_fee_cents >= 0),
  fees_cents int GENERATED ALWAYS AS (service_fee_cents + processing_fee_cents) STORED,
  tax_cents int NOT NULL DEFAULT 0 CHECK (tax_cents >= 0),
  total_cents int NOT NULL CHECK (total_cents >= 0),
  -- The PricingPolicy at the time of sale. Null for an online order.
  pricing_policy jsonb,
  -- Deferred for the same reason as order_items.ticket_type_id.
  promo_code_id uuid REFERENCES promo_codes DEFERRABLE INITIALLY DEFERRED,
  status text NOT NULL CHECK (
    status IN ('pending', 'paid', 'partially_refunded', 'refunded', 'failed')
  ),
  channel text NOT NULL DEFAULT 'box_office' CHECK (channel IN ('box_office', 'online')),
  -- Operator's e-mail, as are all other *_by columns.
  created_by text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- A pending order fails at this time. Cancellation moves it to the present.
  expires_at timestamptz CHECK (status <> 'pending' OR expires_at IS NOT NULL),
  cancelled_by text,
  paid_at timestamptz CHECK ((paid_at IS NULL) = (status IN ('pending', 'failed'))),
  -- build_search_vector of the number, e-mails, holder names and card digits.
  search_vector tsvector NOT NULL,
  CONSTRAINT order_number_per_event UNIQUE (event_id, number)
);
CREATE INDEX ON orders (event_id, sequence_number);
CREATE INDEX ON orders (event_id, paid_at) WHERE paid_at IS NOT NULL;
CREATE INDEX ON orders (promo_code_id) WHERE promo_code_id IS NOT NULL;

-- What a box-office order reserves. Tickets are issued from these rows on payment.
CREATE TABLE order_items (
  order_id uuid NOT NULL REFERENCES orders,
  position int NOT NULL,
  -- Deferred: the check shares a lock on the ticket type. Sales that hold it skip
  -- the queue for the stock update, and all of them wake and retry at each commit.
  ticket_type_id uuid NOT NULL REFERENCES ticket_types DEFERRABLE INITIALLY DEFERRED,
  price_cents int NOT NULL CHECK (price_cents >= 0),
  allocated_total_cents int NOT NULL CHECK (allocated_total_cents >= 0),
  holder_name text,
  holder_email text,
  PRIMARY KEY (order_id, position)
);
CREATE INDEX ON order_items (ticket_type_id);

CREATE TABLE tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  -- Copy of orders.event_id, so that a scan reads one table.
  event_id uuid NOT NULL,
  position int NOT NULL,
  ticket_type_id uuid NOT NULL REFERENCES ticket_types,
  price_cents int NOT NULL CHECK (price_cents >= 0),
  -- This ticket's share of the order total, after discount, fees and tax.
  allocated_total_cents int NOT NULL CHECK (allocated_total_cents >= 0),
  holder_name text CHECK (char_length(holder_name) BETWEEN 1 AND 80),
  holder_email text,
  qr_token text NOT NULL,
  status text NOT NULL DEFAULT 'valid' CHECK (
    status IN ('valid', 'checked_in', 'refunded', 'exchanged')
  ),
  -- Null until check-in. A refund or an exchange keeps both values.
  checked_in_at timestamptz CHECK (status <> 'checked_in' OR checked_in_at IS NOT NULL),
  checked_in_by text,
  UNIQUE (order_id, position),
  -- Imported barcodes are unique only within their event.
  CONSTRAINT qr_token_per_event UNIQUE (qr_token, event_id)
) WITH (fillfactor = 85);
CREATE INDEX ON tickets (ticket_type_id);

-- The result of each scan, replayed when a device resends its scan_id.
CREATE TABLE scans (
  event_id uuid NOT NULL,
  scan_id text NOT NULL,
  -- Null when result is not_found.
  ticket_id uuid,
  result text NOT NULL CHECK (
    result IN ('valid', 'already_checked_in', 'refunded', 'exchanged', 'wrong_event', 'not_found')
  ),
  checked_in_at timestamptz,
  checked_in_by text,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (event_id, scan_id)
);

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- No foreign key: its check would lock one organizations row in every write.
  org_id uuid NOT NULL,
  action text NOT NULL CHECK (
    action IN (
      'order_creation', 'order_cancellation', 'order_expiry', 'sale',
      'payment_intent', 'payment_confirmation', 'payment_cancellation',
      'payment_success', 'payment_failure', 'late_charge',
      'checkin', 'checkin_undo',
      'refund_request', 'refund_approval', 'refund_denial', 'refund_retry',
      'refund_pending', 'refund', 'refund_failure',
      'exchange_request', 'exchange_cancellation', 'exchange_expiry', 'exchange',
      'email_request', 'voucher_void', 'settings_change', 'import'
    )
  ),
  operator_email text NOT NULL,
  payload jsonb NOT NULL,
  order_id uuid REFERENCES orders,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON audit_entries (org_id, created_at, id);
CREATE INDEX ON audit_entries (order_id);

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END
$$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
