import type {Routes} from '../../http/api.ts';
import {OrderParams, TicketParams} from '../../http/schemaTypes.ts';
import {requestReceiptEmail, requestWaiverEmail} from './requestEmails.ts';
import {EmailRequestSchema, QueuedEmailSchema} from './schemas.ts';

export const emailRoutes: Routes = async (app, {context: {pool}}) => {
  app.post(
    '/orders/:orderId/receipt-emails',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'sendReceiptEmail',
        summary: 'E-mail the receipt to the customer or a given address',
        tags: ['orders'],
        params: OrderParams,
        body: EmailRequestSchema,
        response: {200: QueuedEmailSchema},
      },
    },
    async ({actor, params, body}) => ({
      email: await requestReceiptEmail(pool, actor, params.orderId, body.email),
    }),
  );

  app.post(
    '/tickets/:ticketId/waiver-emails',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'sendWaiverEmail',
        summary:
          'E-mail the waiver link to the holder, the customer or a given address',
        tags: ['orders'],
        params: TicketParams,
        body: EmailRequestSchema,
        response: {200: QueuedEmailSchema},
      },
    },
    async ({actor, params, body}) => ({
      email: await requestWaiverEmail(pool, actor, params.ticketId, body.email),
    }),
  );
};
