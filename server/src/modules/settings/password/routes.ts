import type {Routes} from '../../../http/api.ts';
import {EMPTY_RESPONSE} from '../schemas.ts';
import {changePassword} from './changePassword.ts';
import {getPasswordStatus} from './queries.ts';
import {PasswordChangeSchema, PasswordStatusSchema} from './schemas.ts';

export const passwordRoutes: Routes = async (app, {context: {pool}}) => {
  app.get(
    '/auth/password',
    {
      config: {access: 'signed_in'},
      schema: {
        operationId: 'getPasswordStatus',
        summary: 'Tell whether the user has a password',
        tags: ['console'],
        response: {200: PasswordStatusSchema},
      },
    },
    ({user}) => getPasswordStatus(pool, user.userId),
  );

  app.put(
    '/auth/password',
    {
      config: {access: 'signed_in'},
      schema: {
        operationId: 'changePassword',
        summary: 'Set the password and revoke all other sessions',
        tags: ['console'],
        body: PasswordChangeSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({user, body}, reply) => {
      await changePassword(pool, user, body);
      return reply.status(204).send(null);
    },
  );
};
