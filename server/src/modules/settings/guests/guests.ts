import type pg from 'pg';
import {requireFound} from '../../../http/problem.ts';
import type {Actor} from '../../auth/actor.ts';
import {changeSettings} from '../changeSettings.ts';
import {replaceTicketTypeLinks} from '../ticketTypes/linkQueries.ts';
import {assertTicketTypesInEvent} from '../ticketTypes/ticketTypes.ts';
import {deleteGuest, insertGuest, updateGuest} from './queries.ts';
import type {GuestInput} from './schemas.ts';

/** Creates the guest when `guestId` is absent. */
export function saveGuest(
  pool: pg.Pool,
  actor: Actor,
  {eventId, guestId}: {eventId: string; guestId?: string},
  input: GuestInput,
) {
  const change = guestId ? 'guest_updated' : 'guest_created';
  return changeSettings(pool, actor, change, async transaction => {
    await assertTicketTypesInEvent(transaction, eventId, input.ticketTypeIds);
    const row = guestId
      ? await updateGuest(transaction, eventId, guestId, input)
      : await insertGuest(transaction, eventId, input);
    const guest = requireFound(row, 'guestId');
    await replaceTicketTypeLinks(
      transaction,
      'guest',
      guest.guestId,
      input.ticketTypeIds,
    );
    return {eventId, ...guest, ...input};
  });
}

export function removeGuest(
  pool: pg.Pool,
  actor: Actor,
  {eventId, guestId}: {eventId: string; guestId: string},
) {
  return changeSettings(pool, actor, 'guest_deleted', async transaction => {
    const row = await deleteGuest(transaction, eventId, guestId);
    return {eventId, ...requireFound(row, 'guestId')};
  });
}
