CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  timezone text NOT NULL,
  psp text NOT NULL,
  psp_account_ref uuid NOT NULL,
  charge_service_fee boolean NOT NULL DEFAULT false,
  service_fee_cents int NOT NULL DEFAULT 0 CHECK (service_fee_cents >= 0),
  charge_processing_fee boolean NOT NULL DEFAULT false,
  -- Rates are fractions: 0.088750 is 8.875%.
  processing_fee_pct numeric(7, 6) NOT NULL DEFAULT 0 CHECK (processing_fee_pct BETWEEN 0 AND 1),
  tax_mode text NOT NULL DEFAULT 'none' CHECK (tax_mode IN ('none', 'inclusive', 'additive')),
  tax_rate numeric(7, 6) NOT NULL DEFAULT 0 CHECK (tax_rate BETWEEN 0 AND 1),
  accept_promos boolean NOT NULL DEFAULT false,
  refund_needs_approval boolean NOT NULL DEFAULT false,
  auto_checkin boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  -- Null while the event is active.
  archived_at timestamptz,
  FOREIGN KEY (org_id, psp_account_ref, psp) REFERENCES processor_accounts (org_id, id, psp)
);
CREATE INDEX ON events (org_id);

CREATE TABLE ticket_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  name text NOT NULL,
  category text NOT NULL,
  price_cents int NOT NULL CHECK (price_cents >= 0),
  -- Null means unlimited.
  stock int,
  -- Valid and checked-in tickets, plus units reserved by pending orders and exchanges.
  sold int NOT NULL DEFAULT 0,
  requires_holder boolean NOT NULL DEFAULT false,
  waiver_url text,
  active boolean NOT NULL DEFAULT true,
  -- Lists show ticket types in creation order.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CONSTRAINT sold_within_stock CHECK (sold >= 0 AND (stock IS NULL OR sold <= stock))
) WITH (fillfactor = 50);
CREATE INDEX ON ticket_types (event_id);

CREATE TABLE guests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  name text NOT NULL,
  photo_url text
);
CREATE INDEX ON guests (event_id);

CREATE TABLE guest_ticket_types (
  guest_id uuid NOT NULL REFERENCES guests ON DELETE CASCADE,
  ticket_type_id uuid NOT NULL REFERENCES ticket_types ON DELETE CASCADE,
  PRIMARY KEY (guest_id, ticket_type_id)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  title text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  CONSTRAINT ends_after_start CHECK (ends_at > starts_at)
);
CREATE INDEX ON sessions (event_id, starts_at);

CREATE TABLE session_ticket_types (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  ticket_type_id uuid NOT NULL REFERENCES ticket_types ON DELETE CASCADE,
  PRIMARY KEY (session_id, ticket_type_id)
);

CREATE TABLE promo_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  code text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('percent', 'fixed')),
  -- Whole percent or cents, according to kind.
  value int NOT NULL CHECK (value > 0 AND (kind = 'fixed' OR value <= 100)),
  -- Null means unlimited.
  uses_left int CHECK (uses_left >= 0),
  -- Orders with this code that have not failed.
  use_count int NOT NULL DEFAULT 0 CHECK (use_count >= 0),
  expires_at timestamptz,
  -- Null while the code can be used.
  archived_at timestamptz,
  -- The form in which typed codes are compared: uppercase, no spaces or hyphens.
  normalized_code text GENERATED ALWAYS AS (upper(translate(code, ' -', ''))) STORED
);
CREATE UNIQUE INDEX promo_code_per_event ON promo_codes (event_id, normalized_code)
  WHERE archived_at IS NULL;
