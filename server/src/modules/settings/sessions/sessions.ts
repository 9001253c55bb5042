import type pg from 'pg';
import {isConstraintViolation} from '../../../db/query.ts';
import {ProblemError, requireFound} from '../../../http/problem.ts';
import type {Actor} from '../../auth/actor.ts';
import {changeSettings} from '../changeSettings.ts';
import {parseLocalTime} from '../localTime.ts';
import {linkTicketTypes} from '../ticketTypes/links.ts';
import {
  deleteSession,
  insertSession,
  updateSession,
  type SessionFields,
} from './queries.ts';
import type {SessionChanges, SessionInput} from './schemas.ts';

interface SessionKey {
  eventId: string;
  sessionId: string;
}

function parseSession(
  {title, startsAt, endsAt}: SessionChanges,
  timezone: string,
): SessionFields {
  return {
    title,
    startsAt: startsAt
      ? parseLocalTime(startsAt, timezone, 'startsAt')
      : undefined,
    endsAt: endsAt ? parseLocalTime(endsAt, timezone, 'endsAt') : undefined,
  };
}

/** The constraint also compares a changed time with the stored other one. */
function rejectIfEndsBeforeStart(error: unknown): never {
  if (isConstraintViolation(error, 'ends_after_start')) {
    throw new ProblemError(
      'ends_before_start',
      'endsAt must be after startsAt.',
      {field: 'endsAt'},
    );
  }
  throw error;
}

export function createSession(
  pool: pg.Pool,
  actor: Actor,
  eventId: string,
  input: SessionInput,
) {
  const fields = parseSession(input, actor.timezone);
  return changeSettings(pool, actor, 'session_created', async transaction => {
    const session = await insertSession(transaction, eventId, fields);
    await linkTicketTypes(
      transaction,
      eventId,
      'session',
      session.sessionId,
      input.ticketTypeIds,
    );
    return {eventId, ...session, ...input};
  }).catch(rejectIfEndsBeforeStart);
}

export function editSession(
  pool: pg.Pool,
  actor: Actor,
  {eventId, sessionId}: SessionKey,
  changes: SessionChanges,
) {
  const fields = parseSession(changes, actor.timezone);
  return changeSettings(pool, actor, 'session_updated', async transaction => {
    const row = await updateSession(transaction, eventId, sessionId, fields);
    const session = requireFound(row, 'sessionId');
    if (changes.ticketTypeIds) {
      await linkTicketTypes(
        transaction,
        eventId,
        'session',
        sessionId,
        changes.ticketTypeIds,
      );
    }
    return {eventId, ...session, ...changes};
  }).catch(rejectIfEndsBeforeStart);
}

export function removeSession(
  pool: pg.Pool,
  actor: Actor,
  {eventId, sessionId}: SessionKey,
) {
  return changeSettings(pool, actor, 'session_deleted', async transaction => {
    const row = await deleteSession(transaction, eventId, sessionId);
    return {eventId, ...requireFound(row, 'sessionId')};
  });
}
