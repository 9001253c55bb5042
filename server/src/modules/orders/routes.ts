import type {Routes} from '../../http/api.ts';
import {getIdempotencyKey, IdempotencyHeaders} from '../../http/idempotency.ts';
import {createSinglePage} from '../../http/pagination.ts';
import {EventParams, OrderParams, Page} from '../../http/schemaTypes.ts';
import {cancelOrder} from './cancelOrder.ts';
import {createOrder} from './createOrder.ts';
import {getOrder, getOrderHistory} from './getOrder.ts';
import {
  HistoryEntrySchema,
  OrderRequestSchema,
  OrderSchema,
} from './schemas.ts';

export const orderRoutes: Routes = async (app, {context}) => {
  const {pool} = context;

  app.post(
    '/events/:eventId/orders',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'createOrder',
        summary: 'Create an order and reserve its tickets for 15 minutes',
        tags: ['orders'],
        params: EventParams,
        headers: IdempotencyHeaders,
        body: OrderRequestSchema,
        response: {201: OrderSchema},
      },
    },
    async (request, reply) => {
      const {actor, params, body} = request;
      const key = getIdempotencyKey(request);
      const id = await createOrder(context, actor, key, params.eventId, body);
      return reply.status(201).send(await getOrder(pool, actor.role, id));
    },
  );

  app.get(
    '/orders/:orderId',
    {
      config: {access: 'check_in'},
      schema: {
        operationId: 'getOrder',
        summary: 'Get an order with its tickets and payments',
        tags: ['orders'],
        params: OrderParams,
        response: {200: OrderSchema},
      },
    },
    ({actor, params}) => getOrder(pool, actor.role, params.orderId),
  );

  app.get(
    '/orders/:orderId/history',
    {
      config: {access: 'check_in'},
      schema: {
        operationId: 'listOrderHistory',
        summary: "List an order's changes, newest first",
        tags: ['orders'],
        params: OrderParams,
        response: {200: Page(HistoryEntrySchema)},
      },
    },
    async ({actor, params}) =>
      createSinglePage(await getOrderHistory(pool, actor.role, params.orderId)),
  );

  app.post(
    '/orders/:orderId/cancel',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'cancelOrder',
        summary: 'Cancel a pending order',
        description:
          'The order comes back failed; paid, if its payment succeeded first; or pending, ' +
          'while the processor has not confirmed. Repeat the request to wait for that.',
        tags: ['orders'],
        params: OrderParams,
        headers: IdempotencyHeaders,
        response: {200: OrderSchema},
      },
    },
    async request => {
      const {actor, params} = request;
      const key = getIdempotencyKey(request);
      await cancelOrder(context, actor, key, params.orderId);
      return getOrder(pool, actor.role, params.orderId);
    },
  );
};
