import type {Transaction} from '../../../db/query.ts';
import {ProblemError} from '../../../http/problem.ts';
import {replaceTicketTypeLinks, type LinkOwner} from './linkQueries.ts';
import {countTicketTypes} from './queries.ts';

/** Sets the ticket types of a guest or a session. Refuses those of another event. */
export async function linkTicketTypes(
  transaction: Transaction,
  eventId: string,
  owner: LinkOwner,
  ownerId: string,
  ticketTypeIds: string[],
): Promise<void> {
  const {count} = await countTicketTypes(transaction, eventId, ticketTypeIds);
  if (count !== ticketTypeIds.length) {
    throw new ProblemError(
      'not_found',
      'ticketTypeIds contains an id that is not in this event.',
      {field: 'ticketTypeIds'},
    );
  }
  await replaceTicketTypeLinks(transaction, owner, ownerId, ticketTypeIds);
}
