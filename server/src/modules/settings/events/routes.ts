import {Type} from 'typebox';
import type {Routes} from '../../../http/api.ts';
import {createSinglePage} from '../../../http/pagination.ts';
import {
  EventParams,
  OrganizationParams,
  Page,
} from '../../../http/schemaTypes.ts';
import {calculateTotals} from '../../pricing/pricing.ts';
import {QuoteSchema} from '../../pricing/schemas.ts';
import {
  ArchiveStateSchema,
  CREATED_RESPONSE,
  EMPTY_RESPONSE,
} from '../schemas.ts';
import {
  createEvent,
  editEvent,
  listTimezones,
  setEventArchived,
} from './events.ts';
import {listEventSettings} from './queries.ts';
import {
  EventChangesSchema,
  EventInputSchema,
  EventSettingsSchema,
  ExamplePriceQuerySchema,
} from './schemas.ts';

export const eventSettingsRoutes: Routes = async (app, {context: {pool}}) => {
  app.get(
    '/organizations/:organizationId/settings/events',
    {
      config: {access: 'view_reports'},
      schema: {
        operationId: 'listEventSettings',
        summary: 'List active and archived events with their policies',
        tags: ['console'],
        params: OrganizationParams,
        response: {200: Page(EventSettingsSchema)},
      },
    },
    async ({actor}) =>
      createSinglePage(await listEventSettings(pool, actor.orgId)),
  );

  app.post(
    '/organizations/:organizationId/settings/events',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'createEvent',
        summary: 'Create an event',
        tags: ['console'],
        params: OrganizationParams,
        body: EventInputSchema,
        response: CREATED_RESPONSE,
      },
    },
    async ({actor, body}, reply) => {
      const {eventId} = await createEvent(pool, actor, body);
      return reply.status(201).send({id: eventId});
    },
  );

  app.patch(
    '/events/:eventId/settings',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'updateEvent',
        summary: "Change an event's details and box-office policy",
        tags: ['console'],
        params: EventParams,
        body: EventChangesSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      await editEvent(pool, actor, params.eventId, body);
      return reply.status(204).send(null);
    },
  );

  app.put(
    '/events/:eventId/settings/archive-state',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'setEventArchived',
        summary: 'Archive or restore an event',
        tags: ['console'],
        params: EventParams,
        body: ArchiveStateSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      await setEventArchived(pool, actor, params.eventId, body.isArchived);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/organizations/:organizationId/settings/timezones',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'listTimezones',
        summary: 'List the time zone names for events',
        tags: ['console'],
        params: OrganizationParams,
        response: {200: Page(Type.String())},
      },
    },
    async () => createSinglePage(await listTimezones(pool)),
  );

  app.get(
    '/organizations/:organizationId/settings/example-price',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'getExamplePrice',
        summary: 'Price one ticket under a policy that is not saved yet',
        tags: ['console'],
        params: OrganizationParams,
        querystring: ExamplePriceQuerySchema,
        response: {200: QuoteSchema},
      },
    },
    async ({query: {priceCents, ...policy}}) => ({
      ...calculateTotals([priceCents], policy),
      taxMode: policy.taxMode,
      taxRatePpm: policy.taxRatePpm,
      promo: null,
    }),
  );
};
