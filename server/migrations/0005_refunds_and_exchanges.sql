CREATE TABLE exchanges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  old_ticket_id uuid NOT NULL REFERENCES tickets,
  new_ticket_type_id uuid NOT NULL REFERENCES ticket_types,
  -- Null until the exchange is completed.
  new_ticket_id uuid REFERENCES tickets,
  -- Positive when collected, negative when credited.
  difference_cents int NOT NULL,
  settlement text NOT NULL CHECK (
    settlement IN ('collected', 'credited_card', 'credited_voucher', 'none')
  ),
  status text NOT NULL CHECK (status IN ('pending', 'completed', 'failed')),
  expires_at timestamptz CHECK (status <> 'pending' OR expires_at IS NOT NULL),
  created_by text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  completed_at timestamptz
);
CREATE INDEX ON exchanges (order_id);

ALTER TABLE payments ADD FOREIGN KEY (exchange_id) REFERENCES exchanges;
