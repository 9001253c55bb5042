import {queryOptionalRow, type Database} from '../../db/query.ts';
import type {SignedInUser} from './actor.ts';
import type {Role} from './permissions.ts';

/** For each path parameter, the query for the organization and time zone of id $2. */
const OWNER_QUERIES = {
  organizationId: `SELECT id AS org_id, 'UTC' AS timezone FROM organizations WHERE id = $2`,
  eventId: 'SELECT org_id, timezone FROM events WHERE id = $2',
  importId: `SELECT org_id, timezone FROM imports
    JOIN events ON events.id = imports.event_id WHERE imports.id = $2`,
  voucherId: `SELECT org_id, 'UTC' AS timezone FROM vouchers WHERE id = $2`,
  orderId: `SELECT org_id, timezone FROM orders
    JOIN events ON events.id = orders.event_id WHERE orders.id = $2`,
  ticketId: `SELECT org_id, timezone FROM tickets
    JOIN events ON events.id = tickets.event_id WHERE tickets.id = $2`,
  paymentId: `SELECT org_id, timezone FROM payments
    JOIN orders ON orders.id = payments.order_id
    JOIN events ON events.id = orders.event_id WHERE payments.id = $2`,
  refundId: `SELECT org_id, timezone FROM refunds
    JOIN events ON events.id = refunds.event_id WHERE refunds.id = $2`,
  exchangeId: `SELECT org_id, timezone FROM exchanges
    JOIN events ON events.id = exchanges.event_id WHERE exchanges.id = $2`,
};

export type ResourceParameter = keyof typeof OWNER_QUERIES;

export function isResourceParameter(name: string): name is ResourceParameter {
  return name in OWNER_QUERIES;
}

export interface AccessRow extends SignedInUser {
  /** Null when the resource does not exist or the user is no member of its organization. */
  role: Role | null;
  orgId: string;
  timezone: string;
  isSuspended: boolean;
}

const ACCESS_QUERIES = Object.fromEntries(
  Object.entries(OWNER_QUERIES).map(([parameter, ownerQuery]) => [
    parameter,
    `SELECT users.id AS user_id, users.email, auth_sessions.id AS auth_session_id,
       memberships.role, owner.org_id, owner.timezone,
       organizations.status = 'suspended' AS is_suspended
     FROM auth_sessions
     JOIN users ON users.id = auth_sessions.user_id
     LEFT JOIN (${ownerQuery}) AS owner ON true
     LEFT JOIN memberships
       ON memberships.user_id = users.id AND memberships.org_id = owner.org_id
     LEFT JOIN organizations ON organizations.id = owner.org_id
     WHERE token_hash = $1 AND auth_sessions.expires_at > now()`,
  ]),
) as Record<ResourceParameter, string>;

/** Resolves the session and the user's role for one resource in one round trip. */
export function findAccess(
  db: Database,
  tokenHash: Buffer,
  parameter: ResourceParameter,
  resourceId: string | null,
) {
  return queryOptionalRow<AccessRow>(db, ACCESS_QUERIES[parameter], [
    tokenHash,
    resourceId,
  ]);
}

export function findSignedInUser(db: Database, tokenHash: Buffer) {
  return queryOptionalRow<SignedInUser>(
    db,
    `SELECT users.id AS user_id, users.email, auth_sessions.id AS auth_session_id
     FROM auth_sessions JOIN users ON users.id = auth_sessions.user_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash],
  );
}
