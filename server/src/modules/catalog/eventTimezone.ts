import {queryOptionalRow, type Database} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';

/** For organization-wide routes that take an `eventId` to localize their timestamps. */
export async function getEventTimezone(
  db: Database,
  orgId: string,
  eventId: string,
): Promise<string> {
  const event = await queryOptionalRow<{timezone: string}>(
    db,
    'SELECT timezone FROM events WHERE id = $1 AND org_id = $2',
    [eventId, orgId],
  );
  if (!event) {
    throw new ProblemError('not_found', 'eventId was not found.', {
      field: 'eventId',
    });
  }
  return event.timezone;
}
