import {queryRows} from '../../src/db/query.ts';
import {EventParams} from '../../src/http/schemaTypes.ts';
import type {DevRoutes} from './devPlugin.ts';

const TICKET_COUNT = 6;

/** The preview has no camera, so its Device menu offers these tickets to scan. */
export const ticketRoutes: DevRoutes = async (app, {context: {pool}}) => {
  app.get(
    '/events/:eventId/tickets',
    {schema: {params: EventParams}},
    async ({params}) => ({
      items: await queryRows(
        pool,
        `SELECT qr_token, number AS order_number, name AS ticket_type_name
       FROM tickets
       JOIN orders ON orders.id = order_id
       JOIN ticket_types ON ticket_types.id = ticket_type_id
       WHERE orders.event_id = $1
       ORDER BY paid_at DESC, position
       LIMIT $2`,
        [params.eventId, TICKET_COUNT],
      ),
    }),
  );
};
