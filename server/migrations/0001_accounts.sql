CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended')),
  currency text NOT NULL DEFAULT 'USD' CHECK (currency ~ '^[A-Z]{3}$')
);

CREATE TABLE users (
  id text PRIMARY KEY DEFAULT gen_random_uuid()::text,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  -- Null for a user who signs in by code only.
  password_hash text,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE memberships (
  user_id text NOT NULL REFERENCES users,
  org_id uuid NOT NULL REFERENCES organizations,
  role text NOT NULL CHECK (
    role IN ('box_office', 'supervisor', 'ticket_taker', 'operations', 'full_admin')
  ),
  PRIMARY KEY (user_id, org_id)
);
CREATE INDEX ON memberships (org_id);

CREATE TABLE auth_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id text NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (user_id);

CREATE TABLE sign_in_codes (
  user_id text PRIMARY KEY REFERENCES users,
  code_hash text NOT NULL,
  attempt_count int NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
  name text NOT NULL,
  subject text NOT NULL,
  attempt_count int NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (name, subject)
);

CREATE TABLE idempotency_keys (
  user_id text NOT NULL,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  -- Id of the row that the first request created or changed.
  resource_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

CREATE TABLE processor_accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  psp text NOT NULL CHECK (psp IN ('stripe', 'square', 'paypal')),
  name text NOT NULL,
  encrypted_credentials text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (org_id, id, psp)
);

-- One row per signed-in device. It outlives its auth session, so that the
-- user's next sign-in starts with the same reader.
CREATE TABLE reader_selections (
  user_id text NOT NULL REFERENCES users,
  psp_account_ref uuid NOT NULL REFERENCES processor_accounts ON DELETE CASCADE,
  auth_session_id uuid NOT NULL,
  reader_id text NOT NULL,
  selected_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, psp_account_ref, auth_session_id)
);
