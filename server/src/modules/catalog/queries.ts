import {queryRow, queryRows, type Database} from '../../db/query.ts';
import type {ProcessorName} from '../../processors/paymentProcessor.ts';
import type {PricingPolicy} from '../pricing/pricing.ts';
import type {EventListItem, Guest, Session, TicketType} from './schemas.ts';

export interface EventRow {
  id: string;
  orgId: string;
  name: string;
  timezone: string;
  currency: string;
  psp: ProcessorName;
  pspAccountRef: string;
  pricingPolicy: PricingPolicy;
  acceptPromos: boolean;
  refundNeedsApproval: boolean;
  autoCheckin: boolean;
  isArchived: boolean;
}

export function getEvent(db: Database, eventId: string) {
  return queryRow<EventRow>(
    db,
    `SELECT events.id, org_id, events.name, timezone, currency, psp, psp_account_ref,
       accept_promos, refund_needs_approval, auto_checkin,
       archived_at IS NOT NULL AS is_archived,
       json_build_object(
         'serviceFeeCents', CASE WHEN charge_service_fee THEN service_fee_cents ELSE 0 END,
         'processingFeePpm',
           CASE WHEN charge_processing_fee THEN (processing_fee_pct * 1e6)::int ELSE 0 END,
         'taxMode', tax_mode,
         'taxRatePpm', (tax_rate * 1e6)::int
       ) AS pricing_policy
     FROM events JOIN organizations ON organizations.id = org_id
     WHERE events.id = $1`,
    [eventId],
  );
}

export function listActiveEvents(db: Database, orgId: string) {
  return queryRows<EventListItem>(
    db,
    `SELECT id, name,
       (SELECT count(*) FROM ticket_types WHERE event_id = events.id AND active) AS ticket_type_count
     FROM events
     WHERE org_id = $1 AND archived_at IS NULL
     ORDER BY created_at, id`,
    [orgId],
  );
}

/** Lists the ticket types on sale: all of them, or those in `ticketTypeIds`. */
export function listTicketTypes(
  db: Database,
  eventId: string,
  ticketTypeIds: string[] | null = null,
) {
  return queryRows<TicketType>(
    db,
    `SELECT id, name, category, price_cents, stock - sold AS remaining_count,
       requires_holder, waiver_url IS NOT NULL AS has_waiver
     FROM ticket_types
     WHERE event_id = $1 AND active AND ($2::uuid[] IS NULL OR id = ANY($2))
     ORDER BY created_at, id`,
    [eventId, ticketTypeIds],
  );
}

export function listGuests(db: Database, eventId: string) {
  return queryRows<Guest>(
    db,
    `SELECT id, name, photo_url,
       ARRAY(
         SELECT ticket_type_id FROM guest_ticket_types
         JOIN ticket_types ON ticket_types.id = ticket_type_id
         WHERE guest_id = guests.id AND active
       ) AS ticket_type_ids
     FROM guests
     WHERE event_id = $1
     ORDER BY name, id`,
    [eventId],
  );
}

export function listSessions(db: Database, eventId: string) {
  return queryRows<Session>(
    db,
    `SELECT id, title, starts_at, ends_at,
       ARRAY(
         SELECT ticket_type_id FROM session_ticket_types
         JOIN ticket_types ON ticket_types.id = ticket_type_id
         WHERE session_id = sessions.id AND active
       ) AS ticket_type_ids
     FROM sessions
     WHERE event_id = $1
     ORDER BY starts_at, title, id`,
    [eventId],
  );
}
