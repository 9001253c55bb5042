import {queryOptionalRow, type Database} from '../../db/query.ts';
import {requireFound} from '../../http/problem.ts';
import type {Actor} from '../auth/actor.ts';

/**
 * For organization-wide routes: sets `actor.timezone`, in which the response's
 * timestamps are sent, to that of `eventId`. Without `eventId` it stays UTC.
 */
export async function applyEventTimezone(
  db: Database,
  actor: Actor,
  eventId?: string,
): Promise<void> {
  if (!eventId) {
    return;
  }
  const event = await queryOptionalRow<{timezone: string}>(
    db,
    'SELECT timezone FROM events WHERE id = $1 AND org_id = $2',
    [eventId, actor.orgId],
  );
  actor.timezone = requireFound(event, 'eventId').timezone;
}
