-- An event's ticket counts are the sums of its rows here. Writers only append,
-- so check-ins never wait for a shared counter; a job merges the rows.
CREATE TABLE ticket_count_changes (
  event_id uuid NOT NULL,
  -- Valid and checked-in tickets.
  ticket_count int NOT NULL,
  checked_in_count int NOT NULL
);
CREATE INDEX ON ticket_count_changes (event_id);

CREATE FUNCTION count_inserted_tickets() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ticket_count_changes
  SELECT event_id,
    count(*) FILTER (WHERE status IN ('valid', 'checked_in')),
    count(*) FILTER (WHERE status = 'checked_in')
  FROM inserted_tickets
  GROUP BY event_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER count_inserted AFTER INSERT ON tickets
  REFERENCING NEW TABLE AS inserted_tickets
  FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_tickets();

CREATE FUNCTION count_ticket_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ticket_count_changes VALUES (
    NEW.event_id,
    (NEW.status IN ('valid', 'checked_in'))::int - (OLD.status IN ('valid', 'checked_in'))::int,
    (NEW.status = 'checked_in')::int - (OLD.status = 'checked_in')::int
  );
  RETURN NULL;
END
$$;

CREATE TRIGGER count_status_change AFTER UPDATE OF status ON tickets
  FOR EACH ROW EXECUTE FUNCTION count_ticket_status_change();
