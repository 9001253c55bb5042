import type {Routes} from '../../http/api.ts';
import {EventParams} from '../../http/schemaTypes.ts';
import {priceCart} from './priceCart.ts';
import {QuoteRequestSchema, QuoteSchema} from './schemas.ts';

export const pricingRoutes: Routes = async (app, {context: {pool}}) => {
  app.post(
    '/events/:eventId/quotes',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'getQuote',
        summary: 'Price a cart without reserving anything',
        tags: ['orders'],
        params: EventParams,
        body: QuoteRequestSchema,
        response: {200: QuoteSchema},
      },
    },
    async ({params, body}) => {
      const {quote} = await priceCart(pool, params.eventId, body);
      return quote;
    },
  );
};
