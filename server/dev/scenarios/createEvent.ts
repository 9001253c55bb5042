import type {Database} from '../../src/db/query.ts';
import {ProblemError} from '../../src/http/problem.ts';
import {
  insertEvent,
  insertGuest,
  insertPromoCode,
  insertSession,
  insertTicketType,
} from '../database/insertRows.ts';
import type {EventDefinition} from './schemas.ts';

export interface CreatedEvent {
  id: string;
  /** Keyed by name. */
  ticketTypeIds: Record<string, string>;
}

export function getTicketTypeId(event: CreatedEvent, name: string): string {
  const id = event.ticketTypeIds[name];
  if (!id) {
    throw new ProblemError(
      'invalid_request',
      `The event has no ticket type named "${name}".`,
    );
  }
  return id;
}

/** Without `ticketTypes`, the event gets one unlimited Day Pass. */
export async function createEvent(
  db: Database,
  processorAccountId: string,
  definition: EventDefinition,
): Promise<CreatedEvent> {
  const {ticketTypes = [{}], guests, sessions, promoCodes} = definition;
  const id = await insertEvent(db, processorAccountId, definition);
  const event: CreatedEvent = {id, ticketTypeIds: {}};
  const resolveIds = (names: string[] = []) =>
    names.map(name => getTicketTypeId(event, name));

  for (const {name = 'Day Pass', ...fields} of ticketTypes) {
    event.ticketTypeIds[name] = await insertTicketType(db, id, {
      name,
      ...fields,
    });
  }
  for (const guest of guests ?? []) {
    await insertGuest(db, id, guest, resolveIds(guest.ticketTypeNames));
  }
  for (const {title, startsAt, endsAt, ticketTypeNames} of sessions ?? []) {
    await insertSession(
      db,
      id,
      {title, startsAt: new Date(startsAt), endsAt: new Date(endsAt)},
      resolveIds(ticketTypeNames),
    );
  }
  for (const {expiresAt, ...promoCode} of promoCodes ?? []) {
    await insertPromoCode(db, id, {
      ...promoCode,
      expiresAt: expiresAt ? new Date(expiresAt) : undefined,
    });
  }
  return event;
}
