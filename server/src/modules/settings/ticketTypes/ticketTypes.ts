import type pg from 'pg';
import {isConstraintViolation, type Transaction} from '../../../db/query.ts';
import {ProblemError, requireFound} from '../../../http/problem.ts';
import type {Actor} from '../../auth/actor.ts';
import {changeSettings} from '../changeSettings.ts';
import {lockEvent} from '../events/queries.ts';
import {rejectIfReferenced} from '../rejectIfReferenced.ts';
import {
  deleteTicketType,
  insertTicketType,
  listIdsByName,
  updateTicketType,
  updateTicketTypeArchived,
} from './queries.ts';
import type {TicketTypeChanges, TicketTypeInput} from './schemas.ts';

interface TicketTypeKey {
  eventId: string;
  ticketTypeId: string;
}

/** Imports and reports identify a ticket type by its name. */
async function assertNameAvailable(
  transaction: Transaction,
  eventId: string,
  name: string,
  ownId?: string,
): Promise<void> {
  await lockEvent(transaction, eventId);
  const rows = await listIdsByName(transaction, eventId, name);
  if (rows.some(({id}) => id !== ownId)) {
    throw new ProblemError(
      'already_exists',
      'name belongs to another ticket type of this event.',
      {field: 'name'},
    );
  }
}

function rejectIfBelowSold(error: unknown): never {
  if (isConstraintViolation(error, 'sold_within_stock')) {
    throw new ProblemError(
      'stock_below_sold',
      'stock must be at least the number of tickets sold.',
      {field: 'stock'},
    );
  }
  throw error;
}

export function createTicketType(
  pool: pg.Pool,
  actor: Actor,
  eventId: string,
  input: TicketTypeInput,
) {
  return changeSettings(
    pool,
    actor,
    'ticket_type_created',
    async transaction => {
      await assertNameAvailable(transaction, eventId, input.name);
      const row = await insertTicketType(transaction, eventId, input);
      return {eventId, ...row, ...input};
    },
  );
}

export function editTicketType(
  pool: pg.Pool,
  actor: Actor,
  {eventId, ticketTypeId}: TicketTypeKey,
  changes: TicketTypeChanges,
) {
  return changeSettings(
    pool,
    actor,
    'ticket_type_updated',
    async transaction => {
      if (changes.name) {
        await assertNameAvailable(
          transaction,
          eventId,
          changes.name,
          ticketTypeId,
        );
      }
      const row = await updateTicketType(
        transaction,
        eventId,
        ticketTypeId,
        changes,
      );
      return {eventId, ...requireFound(row, 'ticketTypeId'), ...changes};
    },
  ).catch(rejectIfBelowSold);
}

export function setTicketTypeArchived(
  pool: pg.Pool,
  actor: Actor,
  {eventId, ticketTypeId}: TicketTypeKey,
  isArchived: boolean,
) {
  const change = isArchived ? 'ticket_type_archived' : 'ticket_type_restored';
  return changeSettings(pool, actor, change, async transaction => {
    const row = await updateTicketTypeArchived(
      transaction,
      eventId,
      ticketTypeId,
      isArchived,
    );
    return {eventId, ...requireFound(row, 'ticketTypeId')};
  });
}

export function removeTicketType(
  pool: pg.Pool,
  actor: Actor,
  {eventId, ticketTypeId}: TicketTypeKey,
) {
  return changeSettings(
    pool,
    actor,
    'ticket_type_deleted',
    async transaction => {
      const row = await deleteTicketType(transaction, eventId, ticketTypeId);
      return {eventId, ...requireFound(row, 'ticketTypeId')};
    },
  ).catch(rejectIfReferenced);
}
