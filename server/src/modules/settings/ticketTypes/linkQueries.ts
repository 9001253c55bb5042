import {executeStatement, type Transaction} from '../../../db/query.ts';

export type LinkOwner = 'guest' | 'session';

/**
 * Links to archived ticket types are not listed to clients, so they stay and
 * return with a restored ticket type.
 */
export async function replaceTicketTypeLinks(
  db: Transaction,
  owner: LinkOwner,
  ownerId: string,
  ticketTypeIds: string[],
): Promise<void> {
  await executeStatement(
    db,
    `DELETE FROM ${owner}_ticket_types USING ticket_types
     WHERE ${owner}_id = $1 AND ticket_types.id = ticket_type_id AND active`,
    [ownerId],
  );
  await executeStatement(
    db,
    `INSERT INTO ${owner}_ticket_types (${owner}_id, ticket_type_id)
     SELECT $1, unnest($2::uuid[])
     ON CONFLICT DO NOTHING`,
    [ownerId, ticketTypeIds],
  );
}
