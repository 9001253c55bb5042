import type {Routes} from '../../../http/api.ts';
import {EventParams} from '../../../http/schemaTypes.ts';
import {CREATED_RESPONSE, EMPTY_RESPONSE} from '../schemas.ts';
import {createGuest, editGuest, removeGuest} from './guests.ts';
import {GuestChangesSchema, GuestInputSchema, GuestParams} from './schemas.ts';

export const guestSettingsRoutes: Routes = async (app, {context: {pool}}) => {
  app.post(
    '/events/:eventId/settings/guests',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'createGuest',
        summary: 'Create a guest',
        tags: ['console'],
        params: EventParams,
        body: GuestInputSchema,
        response: CREATED_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      const {guestId} = await createGuest(pool, actor, params.eventId, body);
      return reply.status(201).send({id: guestId});
    },
  );

  app.patch(
    '/events/:eventId/settings/guests/:guestId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'updateGuest',
        summary: 'Change a guest or its ticket types',
        tags: ['console'],
        params: GuestParams,
        body: GuestChangesSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      await editGuest(pool, actor, params, body);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/events/:eventId/settings/guests/:guestId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'deleteGuest',
        summary: 'Delete a guest',
        tags: ['console'],
        params: GuestParams,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params}, reply) => {
      await removeGuest(pool, actor, params);
      return reply.status(204).send(null);
    },
  );
};
