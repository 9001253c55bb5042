import type {Routes} from '../../http/api.ts';
import {EventParams, NoContent, TicketParams} from '../../http/schemaTypes.ts';
import {checkInTicket, undoCheckIn} from './checkIns.ts';
import {getCheckInCounts} from './queries.ts';
import {
  CheckInCountsSchema,
  CheckInRequestSchema,
  CheckInSchema,
} from './schemas.ts';

export const checkInRoutes: Routes = async (app, {context: {pool}}) => {
  app.post(
    '/events/:eventId/check-ins',
    {
      config: {access: 'check_in'},
      schema: {
        operationId: 'checkInTicket',
        summary: 'Check in a ticket by QR token or id',
        tags: ['check-in'],
        params: EventParams,
        body: CheckInRequestSchema,
        response: {200: CheckInSchema},
      },
    },
    ({actor, params, body}) => checkInTicket(pool, actor, params.eventId, body),
  );

  app.get(
    '/events/:eventId/check-in-counts',
    {
      config: {access: 'check_in'},
      schema: {
        operationId: 'getCheckInCounts',
        summary: 'Count checked-in tickets',
        tags: ['check-in'],
        params: EventParams,
        response: {200: CheckInCountsSchema},
      },
    },
    ({params}) => getCheckInCounts(pool, params.eventId),
  );

  app.delete(
    '/tickets/:ticketId/check-in',
    {
      config: {access: 'undo_check_in'},
      schema: {
        operationId: 'undoCheckIn',
        summary: 'Make a checked-in ticket valid again',
        tags: ['check-in'],
        params: TicketParams,
        response: {204: NoContent},
      },
    },
    async ({actor, params}, reply) => {
      await undoCheckIn(pool, actor, params.ticketId);
      return reply.status(204).send(null);
    },
  );
};
