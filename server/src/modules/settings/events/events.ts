import {tzOffset} from '@date-fns/tz';
import type pg from 'pg';
import {ProblemError, requireFound} from '../../../http/problem.ts';
import type {Actor} from '../../auth/actor.ts';
import {changeSettings} from '../changeSettings.ts';
import {
  insertEvent,
  listDatabaseTimezones,
  lockEvent,
  moveToTimezone,
  updateEvent,
  updateEventArchived,
} from './queries.ts';
import type {EventChanges, EventInput} from './schemas.ts';

function isNodeTimezone(timezone: string): boolean {
  return !Number.isNaN(tzOffset(timezone, new Date()));
}

export async function listTimezones(pool: pg.Pool): Promise<string[]> {
  return (await listDatabaseTimezones(pool)).map(({name}) => name);
}

/** Reports group by day in PostgreSQL and responses are localized in Node, so both must know it. */
async function assertTimezone(pool: pg.Pool, timezone: string): Promise<void> {
  if (
    !(await listTimezones(pool)).includes(timezone) ||
    !isNodeTimezone(timezone)
  ) {
    throw new ProblemError(
      'invalid_request',
      'timezone must be an IANA time zone name, such as America/Chicago.',
      {field: 'timezone'},
    );
  }
}

export async function createEvent(
  pool: pg.Pool,
  actor: Actor,
  input: EventInput,
) {
  await assertTimezone(pool, input.timezone);
  return changeSettings(pool, actor, 'event_created', async transaction => {
    const event = await insertEvent(transaction, actor.orgId, input);
    return {eventId: requireFound(event, 'processorAccountId').id, ...input};
  });
}

export async function editEvent(
  pool: pg.Pool,
  actor: Actor,
  eventId: string,
  changes: EventChanges,
) {
  if (changes.timezone) {
    await assertTimezone(pool, changes.timezone);
  }
  await changeSettings(pool, actor, 'event_updated', async transaction => {
    const {timezone} = await lockEvent(transaction, eventId);
    if (changes.timezone && changes.timezone !== timezone) {
      await moveToTimezone(transaction, eventId, timezone, changes.timezone);
    }
    const event = await updateEvent(transaction, eventId, changes);
    return {...requireFound(event, 'processorAccountId'), ...changes};
  });
}

export async function setEventArchived(
  pool: pg.Pool,
  actor: Actor,
  eventId: string,
  isArchived: boolean,
) {
  const change = isArchived ? 'event_archived' : 'event_restored';
  await changeSettings(pool, actor, change, transaction =>
    updateEventArchived(transaction, eventId, isArchived),
  );
}
