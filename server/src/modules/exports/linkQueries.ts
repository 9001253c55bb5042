import {
  executeStatement,
  queryOptionalRow,
  type Database,
} from '../../db/query.ts';
import type {Role} from '../auth/permissions.ts';
import type {ExportRequest} from './schemas.ts';

/** The console opens a link as soon as it receives it. */
const LINK_LIFETIME_SECONDS = 60;

export async function insertExportLink(
  db: Database,
  tokenHash: Buffer,
  authSessionId: string,
  eventId: string,
  request: ExportRequest,
): Promise<void> {
  await executeStatement(
    db,
    `WITH expired AS (DELETE FROM export_links WHERE expires_at < now())
     INSERT INTO export_links (token_hash, auth_session_id, event_id, request, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(secs => $5))`,
    [tokenHash, authSessionId, eventId, request, LINK_LIFETIME_SECONDS],
  );
}

export interface ExportLink {
  request: ExportRequest;
  eventId: string;
  eventName: string;
  orgId: string;
  timezone: string;
  /** The requester's current role. */
  role: Role;
}

/** Returns undefined when the link is used or expired, or its requester has lost access. */
export function consumeExportLink(db: Database, tokenHash: Buffer) {
  return queryOptionalRow<ExportLink>(
    db,
    `WITH link AS (DELETE FROM export_links WHERE token_hash = $1 RETURNING *)
     SELECT request, event_id, events.name AS event_name, events.org_id, timezone, role
     FROM link
     JOIN events ON events.id = event_id
     JOIN organizations ON organizations.id = events.org_id
     JOIN auth_sessions ON auth_sessions.id = auth_session_id
     JOIN memberships USING (user_id, org_id)
     WHERE link.expires_at > now() AND organizations.status = 'active'`,
    [tokenHash],
  );
}
