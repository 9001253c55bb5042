import type {Routes} from '../../../http/api.ts';
import {createSinglePage} from '../../../http/pagination.ts';
import {EventParams, Page} from '../../../http/schemaTypes.ts';
import {
  ArchiveStateSchema,
  CREATED_RESPONSE,
  EMPTY_RESPONSE,
} from '../schemas.ts';
import {listTicketTypeSettings} from './queries.ts';
import {
  TicketTypeChangesSchema,
  TicketTypeInputSchema,
  TicketTypeParams,
  TicketTypeSettingsSchema,
} from './schemas.ts';
import {
  createTicketType,
  editTicketType,
  removeTicketType,
  setTicketTypeArchived,
} from './ticketTypes.ts';

export const ticketTypeSettingsRoutes: Routes = async (
  app,
  {context: {pool}},
) => {
  app.get(
    '/events/:eventId/settings/ticket-types',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'listTicketTypeSettings',
        summary: 'List active and archived ticket types with their stock',
        tags: ['console'],
        params: EventParams,
        response: {200: Page(TicketTypeSettingsSchema)},
      },
    },
    async ({params}) =>
      createSinglePage(await listTicketTypeSettings(pool, params.eventId)),
  );

  app.post(
    '/events/:eventId/settings/ticket-types',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'createTicketType',
        summary: 'Create a ticket type',
        tags: ['console'],
        params: EventParams,
        body: TicketTypeInputSchema,
        response: CREATED_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      const {ticketTypeId} = await createTicketType(
        pool,
        actor,
        params.eventId,
        body,
      );
      return reply.status(201).send({id: ticketTypeId});
    },
  );

  app.patch(
    '/events/:eventId/settings/ticket-types/:ticketTypeId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'updateTicketType',
        summary: 'Change a ticket type; tickets already sold keep their price',
        tags: ['console'],
        params: TicketTypeParams,
        body: TicketTypeChangesSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      await editTicketType(pool, actor, params, body);
      return reply.status(204).send(null);
    },
  );

  app.put(
    '/events/:eventId/settings/ticket-types/:ticketTypeId/archive-state',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'setTicketTypeArchived',
        summary: 'Archive or restore a ticket type',
        tags: ['console'],
        params: TicketTypeParams,
        body: ArchiveStateSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      await setTicketTypeArchived(pool, actor, params, body.isArchived);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/events/:eventId/settings/ticket-types/:ticketTypeId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'deleteTicketType',
        summary: 'Delete a ticket type that was never ordered',
        tags: ['console'],
        params: TicketTypeParams,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params}, reply) => {
      await removeTicketType(pool, actor, params);
      return reply.status(204).send(null);
    },
  );
};
