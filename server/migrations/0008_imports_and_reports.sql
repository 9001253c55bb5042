CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  event_id uuid NOT NULL REFERENCES events,
  file_name text NOT NULL,
  status text NOT NULL DEFAULT 'uploading' CHECK (
    status IN ('uploading', 'uploaded', 'validating', 'previewed', 'committing', 'committed')
  ),
  -- FileLayout and ImportMapping. Null while uploading.
  layout jsonb,
  mapping jsonb,
  row_count int NOT NULL DEFAULT 0,
  -- Progress of the running validation or commit.
  processed_row_count int NOT NULL DEFAULT 0,
  -- ImportSummary. Null until a validation has finished.
  summary jsonb,
  -- Why the latest validation or commit was rolled back.
  failure_code text CHECK (failure_code IN ('insufficient_stock', 'event_changed', 'interrupted')),
  created_by text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON imports (event_id, sequence_number);

-- The uploaded file, kept until the import is committed or discarded.
CREATE TABLE import_chunks (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  position int NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (import_id, position)
);

-- The file's rows under the current mapping. No foreign key: it would be checked once per row.
CREATE TABLE import_rows (
  import_id uuid NOT NULL,
  -- As a spreadsheet numbers it, counting title, header and empty rows.
  row_number int NOT NULL,
  order_number text COLLATE "C" NOT NULL,
  ticket_type_name text NOT NULL,
  -- Null when the name matches no ticket type.
  ticket_type_id uuid,
  holder_name text,
  email text,
  -- Null when the cell is not an amount.
  price_cents int,
  barcode text NOT NULL,
  -- True when an earlier import created this ticket.
  is_already_imported boolean NOT NULL DEFAULT false,
  error text,
  PRIMARY KEY (import_id, row_number)
);
CREATE INDEX ON import_rows (import_id, order_number);
CREATE INDEX ON import_rows (import_id, row_number) WHERE error IS NOT NULL;

-- A single-use permission to download one export without a bearer header.
CREATE TABLE export_links (
  token_hash bytea PRIMARY KEY,
  auth_session_id uuid NOT NULL REFERENCES auth_sessions ON DELETE CASCADE,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  -- ExportRequest.
  request jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);

-- One index for each filter of the console's lists.
CREATE INDEX ON audit_entries (org_id, action, created_at, id);
CREATE INDEX ON audit_entries (org_id, operator_email, created_at, id);
CREATE INDEX ON orders (event_id, channel, sequence_number);
-- Paid orders are the majority, so the unfiltered index finds them quickly.
CREATE INDEX ON orders (event_id, status, sequence_number) WHERE status <> 'paid';
CREATE INDEX ON vouchers (org_id, status, created_at, id) INCLUDE (balance_cents);
