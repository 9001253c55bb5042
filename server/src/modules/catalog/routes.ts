import type {Routes} from '../../http/api.ts';
import {createSinglePage} from '../../http/pagination.ts';
import {EventParams, OrganizationParams, Page} from '../../http/schemaTypes.ts';
import {
  getEvent,
  listActiveEvents,
  listGuests,
  listSessions,
  listTicketTypes,
} from './queries.ts';
import {
  EventListItemSchema,
  EventSchema,
  GuestSchema,
  SessionSchema,
  TicketTypeSchema,
} from './schemas.ts';

export const catalogRoutes: Routes = async (app, {context: {pool}}) => {
  app.get(
    '/organizations/:organizationId/events',
    {
      config: {access: 'check_in'},
      schema: {
        operationId: 'listEvents',
        summary: 'List active events',
        tags: ['catalog'],
        params: OrganizationParams,
        response: {200: Page(EventListItemSchema)},
      },
    },
    async ({params}) =>
      createSinglePage(await listActiveEvents(pool, params.organizationId)),
  );

  app.get(
    '/events/:eventId',
    {
      config: {access: 'check_in'},
      schema: {
        operationId: 'getEvent',
        summary: 'Get an event and its current time',
        tags: ['catalog'],
        params: EventParams,
        response: {200: EventSchema},
      },
    },
    async ({params}) => ({
      ...(await getEvent(pool, params.eventId)),
      currentTime: new Date(),
    }),
  );

  app.get(
    '/events/:eventId/ticket-types',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'listTicketTypes',
        summary: 'List the ticket types on sale',
        tags: ['catalog'],
        params: EventParams,
        response: {200: Page(TicketTypeSchema)},
      },
    },
    async ({params}) =>
      createSinglePage(await listTicketTypes(pool, params.eventId)),
  );

  app.get(
    '/events/:eventId/guests',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'listGuests',
        summary: 'List guests with the ticket types that include them',
        tags: ['catalog'],
        params: EventParams,
        response: {200: Page(GuestSchema)},
      },
    },
    async ({params}) =>
      createSinglePage(await listGuests(pool, params.eventId)),
  );

  app.get(
    '/events/:eventId/sessions',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'listSessions',
        summary: 'List sessions with the ticket types that grant entry',
        tags: ['catalog'],
        params: EventParams,
        response: {200: Page(SessionSchema)},
      },
    },
    async ({params}) =>
      createSinglePage(await listSessions(pool, params.eventId)),
  );
};
