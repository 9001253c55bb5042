import type pg from 'pg';
import {ProblemError, requireFound} from '../../../http/problem.ts';
import type {Actor} from '../../auth/actor.ts';
import {changeSettings} from '../changeSettings.ts';
import {parseLocalTime} from '../localTime.ts';
import {replaceTicketTypeLinks} from '../ticketTypes/linkQueries.ts';
import {assertTicketTypesInEvent} from '../ticketTypes/ticketTypes.ts';
import {
  deleteSession,
  insertSession,
  updateSession,
  type SessionFields,
} from './queries.ts';
import type {SessionInput} from './schemas.ts';

function parseSession(input: SessionInput, timezone: string): SessionFields {
  const startsAt = parseLocalTime(input.startsAt, timezone, 'startsAt');
  const endsAt = parseLocalTime(input.endsAt, timezone, 'endsAt');
  if (endsAt <= startsAt) {
    throw new ProblemError(
      'invalid_request',
      'endsAt must be after startsAt.',
      {field: 'endsAt'},
    );
  }
  return {title: input.title, startsAt, endsAt};
}

/** Creates the session when `sessionId` is absent. */
export function saveSession(
  pool: pg.Pool,
  actor: Actor,
  {eventId, sessionId}: {eventId: string; sessionId?: string},
  input: SessionInput,
) {
  const fields = parseSession(input, actor.timezone);
  const change = sessionId ? 'session_updated' : 'session_created';
  return changeSettings(pool, actor, change, async transaction => {
    await assertTicketTypesInEvent(transaction, eventId, input.ticketTypeIds);
    const row = sessionId
      ? await updateSession(transaction, eventId, sessionId, fields)
      : await insertSession(transaction, eventId, fields);
    const session = requireFound(row, 'sessionId');
    await replaceTicketTypeLinks(
      transaction,
      'session',
      session.sessionId,
      input.ticketTypeIds,
    );
    return {eventId, ...session, ...input};
  });
}

export function removeSession(
  pool: pg.Pool,
  actor: Actor,
  {eventId, sessionId}: {eventId: string; sessionId: string},
) {
  return changeSettings(pool, actor, 'session_deleted', async transaction => {
    const row = await deleteSession(transaction, eventId, sessionId);
    return {eventId, ...requireFound(row, 'sessionId')};
  });
}
