import type pg from 'pg';
import {requireFound} from '../../../http/problem.ts';
import type {Actor} from '../../auth/actor.ts';
import {changeSettings} from '../changeSettings.ts';
import {linkTicketTypes} from '../ticketTypes/links.ts';
import {deleteGuest, insertGuest, updateGuest} from './queries.ts';
import type {GuestChanges, GuestInput} from './schemas.ts';

interface GuestKey {
  eventId: string;
  guestId: string;
}

export function createGuest(
  pool: pg.Pool,
  actor: Actor,
  eventId: string,
  input: GuestInput,
) {
  return changeSettings(pool, actor, 'guest_created', async transaction => {
    const guest = await insertGuest(transaction, eventId, input);
    await linkTicketTypes(
      transaction,
      eventId,
      'guest',
      guest.guestId,
      input.ticketTypeIds,
    );
    return {eventId, ...guest, ...input};
  });
}

export function editGuest(
  pool: pg.Pool,
  actor: Actor,
  {eventId, guestId}: GuestKey,
  changes: GuestChanges,
) {
  return changeSettings(pool, actor, 'guest_updated', async transaction => {
    const row = await updateGuest(transaction, eventId, guestId, changes);
    const guest = requireFound(row, 'guestId');
    if (changes.ticketTypeIds) {
      await linkTicketTypes(
        transaction,
        eventId,
        'guest',
        guestId,
        changes.ticketTypeIds,
      );
    }
    return {eventId, ...guest, ...changes};
  });
}

export function removeGuest(
  pool: pg.Pool,
  actor: Actor,
  {eventId, guestId}: GuestKey,
) {
  return changeSettings(pool, actor, 'guest_deleted', async transaction => {
    const row = await deleteGuest(transaction, eventId, guestId);
    return {eventId, ...requireFound(row, 'guestId')};
  });
}
