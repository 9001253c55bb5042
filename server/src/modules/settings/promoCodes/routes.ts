import type {Routes} from '../../../http/api.ts';
import {createSinglePage} from '../../../http/pagination.ts';
import {EventParams, Page} from '../../../http/schemaTypes.ts';
import {
  ArchiveStateSchema,
  CREATED_RESPONSE,
  EMPTY_RESPONSE,
} from '../schemas.ts';
import {
  createPromoCode,
  editPromoCode,
  removePromoCode,
  setPromoCodeArchived,
} from './promoCodes.ts';
import {listPromoCodes} from './queries.ts';
import {
  PromoCodeChangesSchema,
  PromoCodeInputSchema,
  PromoCodeParams,
  PromoCodeSettingsSchema,
} from './schemas.ts';

export const promoCodeSettingsRoutes: Routes = async (
  app,
  {context: {pool}},
) => {
  app.get(
    '/events/:eventId/settings/promo-codes',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'listPromoCodes',
        summary: 'List active and archived promo codes',
        tags: ['console'],
        params: EventParams,
        response: {200: Page(PromoCodeSettingsSchema)},
      },
    },
    async ({params}) =>
      createSinglePage(await listPromoCodes(pool, params.eventId)),
  );

  app.post(
    '/events/:eventId/settings/promo-codes',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'createPromoCode',
        summary: 'Create a promo code',
        tags: ['console'],
        params: EventParams,
        body: PromoCodeInputSchema,
        response: CREATED_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      const {promoCodeId} = await createPromoCode(
        pool,
        actor,
        params.eventId,
        body,
      );
      return reply.status(201).send({id: promoCodeId});
    },
  );

  app.patch(
    '/events/:eventId/settings/promo-codes/:promoCodeId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'updatePromoCode',
        summary: 'Change a promo code; kind and value are sent together',
        tags: ['console'],
        params: PromoCodeParams,
        body: PromoCodeChangesSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      await editPromoCode(pool, actor, params, body);
      return reply.status(204).send(null);
    },
  );

  app.put(
    '/events/:eventId/settings/promo-codes/:promoCodeId/archive-state',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'setPromoCodeArchived',
        summary: 'Archive or restore a promo code',
        tags: ['console'],
        params: PromoCodeParams,
        body: ArchiveStateSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params, body}, reply) => {
      await setPromoCodeArchived(pool, actor, params, body.isArchived);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/events/:eventId/settings/promo-codes/:promoCodeId',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'deletePromoCode',
        summary: 'Delete a promo code that was never used',
        tags: ['console'],
        params: PromoCodeParams,
        response: EMPTY_RESPONSE,
      },
    },
    async ({actor, params}, reply) => {
      await removePromoCode(pool, actor, params);
      return reply.status(204).send(null);
    },
  );
};
