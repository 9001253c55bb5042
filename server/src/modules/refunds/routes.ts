import type {Routes} from '../../http/api.ts';
import {getIdempotencyKey, IdempotencyHeaders} from '../../http/idempotency.ts';
import {OrderParams} from '../../http/schemaTypes.ts';
import {EmailRequestSchema, QueuedEmailSchema} from '../emails/schemas.ts';
import {createRefund} from './createRefund.ts';
import {getOrderRefunds, quoteRefund} from './quoteRefund.ts';
import {getRefund} from './readQueries.ts';
import {
  OrderRefundsSchema,
  RefundParams,
  RefundQuoteRequestSchema,
  RefundQuoteSchema,
  RefundRequestSchema,
  RefundSchema,
} from './schemas.ts';
import {requestVoucherEmail} from './voucherEmail.ts';

export const refundRoutes: Routes = async (app, {context}) => {
  const {pool} = context;

  app.get(
    '/orders/:orderId/refunds',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'getOrderRefunds',
        summary: "Get an order's refunds and what it can still refund",
        tags: ['refunds'],
        params: OrderParams,
        response: {200: OrderRefundsSchema},
      },
    },
    ({actor, params}) => getOrderRefunds(pool, actor.role, params.orderId),
  );

  app.post(
    '/orders/:orderId/refund-quotes',
    {
      config: {access: 'request_refund'},
      schema: {
        operationId: 'getRefundQuote',
        summary: 'Preview a refund, changing nothing',
        tags: ['refunds'],
        params: OrderParams,
        body: RefundQuoteRequestSchema,
        response: {200: RefundQuoteSchema},
      },
    },
    ({actor, params, body}) =>
      quoteRefund(pool, actor.role, params.orderId, body),
  );

  app.post(
    '/orders/:orderId/refunds',
    {
      config: {access: 'request_refund'},
      schema: {
        operationId: 'createRefund',
        summary: 'Refund tickets, an amount or, with neither, everything',
        description:
          'The refund comes back requested, if it needs approval; approved, while the ' +
          'processor has no final answer; processed; or failed.',
        tags: ['refunds'],
        params: OrderParams,
        headers: IdempotencyHeaders,
        body: RefundRequestSchema,
        response: {201: RefundSchema},
      },
    },
    async (request, reply) => {
      const {actor, params, body} = request;
      const key = getIdempotencyKey(request);
      const id = await createRefund(context, actor, key, params.orderId, body);
      return reply.status(201).send(await getRefund(pool, id));
    },
  );

  app.get(
    '/refunds/:refundId',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'getRefund',
        summary: 'Get a refund',
        tags: ['refunds'],
        params: RefundParams,
        response: {200: RefundSchema},
      },
    },
    ({params}) => getRefund(pool, params.refundId),
  );

  app.post(
    '/refunds/:refundId/voucher-emails',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'sendVoucherEmail',
        summary: "E-mail a refund's voucher to the customer or a given address",
        tags: ['refunds'],
        params: RefundParams,
        body: EmailRequestSchema,
        response: {200: QueuedEmailSchema},
      },
    },
    async ({actor, params: {refundId}, body}) => ({
      email: await requestVoucherEmail(pool, actor, refundId, body.email),
    }),
  );
};
