import type {Routes} from '../../../http/api.ts';
import {EventParams} from '../../../http/schemaTypes.ts';
import {CREATED_RESPONSE, EMPTY_RESPONSE} from '../schemas.ts';
import {
  SessionChangesSchema,
  SessionInputSchema,
  SessionParams,
} from './schemas.ts';
import {createSession, editSession, removeSession} from './sessions.ts';

export const sessionSettingsRoutes: Routes = async (app, {context: {pool}}) => {
  app.post(
    '/events/:eventId/settings/sessions',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'createSession',
        summary: 'Create a session',
        tags: ['console'],
        params: EventParams,
        body: SessionInputSchema,
        response: CREATED_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      const {sessionId} = await createSession(
        pool,
        actor,
        params.eventId,
        body,
      );
      return reply.status(201).send({id: sessionId});
    },
  );

  app.patch(
    '/events/:eventId/settings/sessions/:sessionId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'updateSession',
        summary: 'Change a session or its ticket types',
        tags: ['console'],
        params: SessionParams,
        body: SessionChangesSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      await editSession(pool, actor, params, body);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/events/:eventId/settings/sessions/:sessionId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'deleteSession',
        summary: 'Delete a session',
        tags: ['console'],
        params: SessionParams,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params}, reply) => {
      await removeSession(pool, actor, params);
      return reply.status(204).send(null);
    },
  );
};
