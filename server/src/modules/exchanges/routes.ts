import type {Routes} from '../../http/api.ts';
import {getIdempotencyKey, IdempotencyHeaders} from '../../http/idempotency.ts';
import {createSinglePage} from '../../http/pagination.ts';
import {OrderParams, Page, TicketParams} from '../../http/schemaTypes.ts';
import {cancelExchange} from './cancelExchange.ts';
import {createExchange} from './createExchange.ts';
import {getExchange, listOrderExchanges} from './getExchange.ts';
import {quoteExchange} from './quoteExchange.ts';
import {
  ExchangeParams,
  ExchangeQuoteRequestSchema,
  ExchangeQuoteSchema,
  ExchangeRequestSchema,
  ExchangeSchema,
} from './schemas.ts';

export const exchangeRoutes: Routes = async (app, {context}) => {
  const {pool} = context;

  app.post(
    '/tickets/:ticketId/exchange-quotes',
    {
      config: {access: 'exchange'},
      schema: {
        operationId: 'getExchangeQuote',
        summary: 'Preview the exchange of a ticket, changing nothing',
        description:
          'differenceCents is the sum of priceDifferenceCents, feesCents, additive ' +
          'taxCents and the two adjustments.',
        tags: ['exchanges'],
        params: TicketParams,
        body: ExchangeQuoteRequestSchema,
        response: {200: ExchangeQuoteSchema},
      },
    },
    async ({params, body}) => {
      const {quote} = await quoteExchange(pool, params.ticketId, body);
      return quote;
    },
  );

  app.post(
    '/tickets/:ticketId/exchanges',
    {
      config: {access: 'exchange'},
      schema: {
        operationId: 'createExchange',
        summary: 'Exchange a ticket for another ticket type',
        description:
          'An exchange that collects is pending for 15 minutes: pay it with a payment ' +
          'intent that has its exchangeId. Any other is completed at once.',
        tags: ['exchanges'],
        params: TicketParams,
        headers: IdempotencyHeaders,
        body: ExchangeRequestSchema,
        response: {201: ExchangeSchema},
      },
    },
    async (request, reply) => {
      const {actor, params, body} = request;
      const {ticketId} = params;
      const key = getIdempotencyKey(request);
      const id = await createExchange(context, actor, key, ticketId, body);
      return reply.status(201).send(await getExchange(pool, id));
    },
  );

  app.get(
    '/orders/:orderId/exchanges',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'listOrderExchanges',
        summary: "List an order's exchanges, oldest first",
        tags: ['exchanges'],
        params: OrderParams,
        response: {200: Page(ExchangeSchema)},
      },
    },
    async ({params}) =>
      createSinglePage(await listOrderExchanges(pool, params.orderId)),
  );

  app.get(
    '/exchanges/:exchangeId',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'getExchange',
        summary: 'Get an exchange',
        tags: ['exchanges'],
        params: ExchangeParams,
        response: {200: ExchangeSchema},
      },
    },
    ({params}) => getExchange(pool, params.exchangeId),
  );

  app.post(
    '/exchanges/:exchangeId/cancel',
    {
      config: {access: 'exchange'},
      schema: {
        operationId: 'cancelExchange',
        summary: 'Cancel a pending exchange',
        description:
          'The exchange comes back failed; completed, if its payment succeeded first; or ' +
          'pending, while the processor has not confirmed. Repeat the request to wait for that.',
        tags: ['exchanges'],
        params: ExchangeParams,
        headers: IdempotencyHeaders,
        response: {200: ExchangeSchema},
      },
    },
    async request => {
      const {actor, params} = request;
      const key = getIdempotencyKey(request);
      await cancelExchange(context, actor, key, params.exchangeId);
      return getExchange(pool, params.exchangeId);
    },
  );
};
