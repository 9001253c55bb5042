import {Type} from 'typebox';
import {ProblemError} from '../../src/http/problem.ts';
import {Email} from '../../src/http/schemaTypes.ts';
import type {DevRoutes} from './devPlugin.ts';

export const inboxRoutes: DevRoutes = async (app, {inbox}) => {
  app.get(
    '/emails',
    {schema: {querystring: Type.Object({to: Type.Optional(Email)})}},
    async ({query}) => ({items: inbox.listMessages(query.to)}),
  );

  app.get(
    '/emails/:id',
    {schema: {params: Type.Object({id: Type.String()})}},
    async ({params}) => {
      const message = inbox.listMessages().find(({id}) => id === params.id);
      if (!message) {
        throw new ProblemError(
          'not_found',
          `No e-mail has the id ${params.id}.`,
        );
      }
      return message;
    },
  );
};
