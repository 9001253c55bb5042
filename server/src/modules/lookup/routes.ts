import type {Routes} from '../../http/api.ts';
import {EventParams, Page} from '../../http/schemaTypes.ts';
import {hasPermission} from '../auth/permissions.ts';
import {searchOrders, searchTickets} from './queries.ts';
import {
  OrderListItemSchema,
  OrderSearchSchema,
  TicketListItemSchema,
  TicketSearchSchema,
} from './schemas.ts';

const SEARCH_DESCRIPTION =
  'Each word of query must start an order number, e-mail, holder name or the last four ' +
  'card digits. Case, accents, punctuation and word order are ignored.';

export const lookupRoutes: Routes = async (app, {context: {pool}}) => {
  app.get(
    '/events/:eventId/orders',
    {
      config: {access: 'check_in'},
      schema: {
        operationId: 'searchOrders',
        summary: 'Search orders, or list the newest',
        description: SEARCH_DESCRIPTION,
        tags: ['lookup'],
        params: EventParams,
        querystring: OrderSearchSchema,
        response: {200: Page(OrderListItemSchema)},
      },
    },
    async ({actor, params, query}) => {
      const page = await searchOrders(pool, params.eventId, query);
      if (hasPermission(actor.role, 'sell')) {
        return page;
      }
      const items = page.items.map(order => ({...order, totalCents: null}));
      return {...page, items};
    },
  );

  app.get(
    '/events/:eventId/tickets',
    {
      config: {access: 'check_in'},
      schema: {
        operationId: 'searchTickets',
        summary: 'Search tickets',
        description: SEARCH_DESCRIPTION,
        tags: ['lookup'],
        params: EventParams,
        querystring: TicketSearchSchema,
        response: {200: Page(TicketListItemSchema)},
      },
    },
    ({params, query}) => searchTickets(pool, params.eventId, query),
  );
};
