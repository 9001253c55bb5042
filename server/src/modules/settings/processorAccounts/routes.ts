import type {Routes} from '../../../http/api.ts';
import {createSinglePage} from '../../../http/pagination.ts';
import {OrganizationParams, Page} from '../../../http/schemaTypes.ts';
import {CREATED_RESPONSE, EMPTY_RESPONSE} from '../schemas.ts';
import {
  createAccount,
  editAccount,
  pairReader,
  removeAccount,
  testConnection,
} from './accounts.ts';
import {listAccounts} from './queries.ts';
import {
  ConnectionSchema,
  NewProcessorAccountSchema,
  PairingRequestSchema,
  PairingSchema,
  ProcessorAccountChangeSchema,
  ProcessorAccountParams,
  ProcessorAccountSchema,
} from './schemas.ts';

export const processorAccountRoutes: Routes = async (app, {context}) => {
  app.get(
    '/organizations/:organizationId/settings/processor-accounts',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'listProcessorAccounts',
        summary: 'List processor accounts, without their credentials',
        tags: ['console'],
        params: OrganizationParams,
        response: {200: Page(ProcessorAccountSchema)},
      },
    },
    async ({actor}) =>
      createSinglePage(await listAccounts(context.pool, actor.orgId)),
  );

  app.post(
    '/organizations/:organizationId/settings/processor-accounts',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'createProcessorAccount',
        summary: 'Store a processor account',
        tags: ['console'],
        params: OrganizationParams,
        body: NewProcessorAccountSchema,
        response: CREATED_RESPONSE,
      },
    },
    async ({actor, body}, reply) => {
      const {accountId} = await createAccount(context, actor, body);
      return reply.status(201).send({id: accountId});
    },
  );

  app.put(
    '/organizations/:organizationId/settings/processor-accounts/:accountId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'updateProcessorAccount',
        summary:
          'Rename an account, or replace its credentials with working ones',
        tags: ['console'],
        params: ProcessorAccountParams,
        body: ProcessorAccountChangeSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      await editAccount(context, actor, params.accountId, body);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/organizations/:organizationId/settings/processor-accounts/:accountId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'deleteProcessorAccount',
        summary: 'Delete an account that no event or payment uses',
        tags: ['console'],
        params: ProcessorAccountParams,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params}, reply) => {
      await removeAccount(context, actor, params.accountId);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/organizations/:organizationId/settings/processor-accounts/:accountId/connection',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'testProcessorConnection',
        summary: "Test the connection and list the account's readers",
        tags: ['console'],
        params: ProcessorAccountParams,
        response: {200: ConnectionSchema},
      },
    },
    ({actor, params}) => testConnection(context, actor, params.accountId),
  );

  app.post(
    '/organizations/:organizationId/settings/processor-accounts/:accountId/readers',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'pairReader',
        summary: 'Pair a card reader',
        tags: ['console'],
        params: ProcessorAccountParams,
        body: PairingRequestSchema,
        response: {200: PairingSchema},
      },
    },
    ({actor, params, body}) =>
      pairReader(context, actor, params.accountId, body),
  );
};
