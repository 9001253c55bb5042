import {executeStatement, queryRow, type Database} from '../../src/db/query.ts';
import type {Role} from '../../src/modules/auth/permissions.ts';
import {hashSecret} from '../../src/modules/auth/secretHashing.ts';
import type {Promo, TaxMode} from '../../src/modules/pricing/pricing.ts';
import {encryptCredentials} from '../../src/processors/credentialEncryption.ts';
import type {ProcessorCredentials} from '../../src/processors/credentials.ts';

// Row builders for the seed, tests and benchmarks. Each returns the new row's id.

async function insertRow(db: Database, text: string, values: unknown[]) {
  const {id} = await queryRow<{id: string}>(db, `${text} RETURNING id`, values);
  return id;
}

export function insertOrganization(db: Database, name: string) {
  return insertRow(db, 'INSERT INTO organizations (name) VALUES ($1)', [name]);
}

export async function insertUser(
  db: Database,
  email: string,
  password?: string,
) {
  return insertRow(
    db,
    'INSERT INTO users (email, password_hash) VALUES ($1, $2)',
    [email, password && (await hashSecret(password))],
  );
}

export async function insertMembership(
  db: Database,
  userId: string,
  orgId: string,
  role: Role,
): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO memberships (user_id, org_id, role) VALUES ($1, $2, $3)',
    [userId, orgId, role],
  );
}

export function insertProcessorAccount(
  db: Database,
  orgId: string,
  account: {name: string; credentials: ProcessorCredentials},
  credentialsKey: Buffer,
) {
  const {name, credentials} = account;
  return insertRow(
    db,
    `INSERT INTO processor_accounts (org_id, psp, name, encrypted_credentials)
     VALUES ($1, $2, $3, $4)`,
    [
      orgId,
      credentials.psp,
      name,
      encryptCredentials(credentials, credentialsKey),
    ],
  );
}

export interface EventFields {
  name?: string;
  timezone?: string;
  serviceFeeCents?: number;
  /** Fractions: 0.1 is 10%. */
  processingFeePct?: number;
  taxRate?: number;
  taxMode?: TaxMode;
  acceptPromos?: boolean;
  refundNeedsApproval?: boolean;
  autoCheckin?: boolean;
}

/** A fee is switched on when it is above zero. */
export function insertEvent(
  db: Database,
  processorAccountId: string,
  event: EventFields = {},
) {
  return insertRow(
    db,
    `INSERT INTO events (
       org_id, psp, psp_account_ref, name, timezone, charge_service_fee, service_fee_cents,
       charge_processing_fee, processing_fee_pct, tax_mode, tax_rate, accept_promos,
       refund_needs_approval, auto_checkin
     )
     SELECT org_id, psp, id, $2, $3, $4 > 0, $4, $5::numeric > 0, $5, $6, $7, $8, $9, $10
     FROM processor_accounts WHERE id = $1`,
    [
      processorAccountId,
      event.name ?? 'Spring Expo',
      event.timezone ?? 'America/Los_Angeles',
      event.serviceFeeCents ?? 0,
      event.processingFeePct ?? 0,
      event.taxMode ?? 'none',
      event.taxRate ?? 0,
      event.acceptPromos ?? true,
      event.refundNeedsApproval ?? false,
      event.autoCheckin ?? false,
    ],
  );
}

export interface TicketTypeFields {
  name?: string;
  category?: string;
  priceCents?: number;
  /** Unlimited when absent. */
  stock?: number | null;
  requiresHolder?: boolean;
  waiverUrl?: string;
}

export function insertTicketType(
  db: Database,
  eventId: string,
  ticketType: TicketTypeFields = {},
) {
  return insertRow(
    db,
    `INSERT INTO ticket_types (
       event_id, name, category, price_cents, stock, requires_holder, waiver_url
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      eventId,
      ticketType.name ?? 'Day Pass',
      ticketType.category ?? 'Admission',
      ticketType.priceCents ?? 5000,
      ticketType.stock,
      ticketType.requiresHolder ?? false,
      ticketType.waiverUrl,
    ],
  );
}

export interface PromoCodeFields extends Promo {
  code: string;
  usesLeft?: number;
  expiresAt?: Date;
}

export function insertPromoCode(
  db: Database,
  eventId: string,
  {code, kind, value, usesLeft, expiresAt}: PromoCodeFields,
) {
  return insertRow(
    db,
    `INSERT INTO promo_codes (event_id, code, kind, value, uses_left, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [eventId, code, kind, value, usesLeft, expiresAt],
  );
}

export interface GuestFields {
  name: string;
  photoUrl?: string;
}

export async function insertGuest(
  db: Database,
  eventId: string,
  {name, photoUrl}: GuestFields,
  ticketTypeIds: string[] = [],
) {
  const guestId = await insertRow(
    db,
    'INSERT INTO guests (event_id, name, photo_url) VALUES ($1, $2, $3)',
    [eventId, name, photoUrl],
  );
  await executeStatement(
    db,
    'INSERT INTO guest_ticket_types SELECT $1, unnest($2::uuid[])',
    [guestId, ticketTypeIds],
  );
  return guestId;
}

export interface SessionFields {
  title: string;
  startsAt: Date;
  endsAt: Date;
}

export async function insertSession(
  db: Database,
  eventId: string,
  {title, startsAt, endsAt}: SessionFields,
  ticketTypeIds: string[] = [],
) {
  const sessionId = await insertRow(
    db,
    'INSERT INTO sessions (event_id, title, starts_at, ends_at) VALUES ($1, $2, $3, $4)',
    [eventId, title, startsAt, endsAt],
  );
  await executeStatement(
    db,
    'INSERT INTO session_ticket_types SELECT $1, unnest($2::uuid[])',
    [sessionId, ticketTypeIds],
  );
  return sessionId;
}
