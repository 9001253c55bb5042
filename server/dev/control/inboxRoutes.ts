import {Type} from 'typebox';
import {Email} from '../../src/http/schemaTypes.ts';
import type {DevRoutes} from './devPlugin.ts';

export const inboxRoutes: DevRoutes = async (app, {inbox}) => {
  app.get(
    '/emails',
    {schema: {querystring: Type.Object({to: Type.Optional(Email)})}},
    async ({query}) => ({items: inbox.listMessages(query.to)}),
  );
};
