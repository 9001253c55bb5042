import type {FastifyRequest} from 'fastify';
import {Type} from 'typebox';
import type {Routes} from '../../http/api.ts';
import {getIdempotencyKey, IdempotencyHeaders} from '../../http/idempotency.ts';
import {OrderParams} from '../../http/schemaTypes.ts';
import {cancelPayment} from './cancellation.ts';
import {createPayment} from './createPayment.ts';
import {getPaymentIntent, pollPayment} from './getPaymentIntent.ts';
import {confirmPayment, getCardForm} from './manualEntry.ts';
import {
  ConfirmationRequestSchema,
  PaymentIntentRequestSchema,
  PaymentIntentSchema,
  PaymentParams,
} from './schemas.ts';

export const paymentRoutes: Routes = async (app, {context}) => {
  function buildResponse({protocol, host}: FastifyRequest, paymentId: string) {
    return getPaymentIntent(context.pool, paymentId, `${protocol}://${host}`);
  }

  app.post(
    '/orders/:orderId/payment-intents',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'createPaymentIntent',
        summary: 'Start an attempt to pay for a sale or an exchange',
        description:
          "The order's pending payment is cancelled first. If that one succeeded, the answer " +
          'is order_already_paid; if its outcome is still open, payment_in_progress.',
        tags: ['payments'],
        params: OrderParams,
        headers: IdempotencyHeaders,
        body: PaymentIntentRequestSchema,
        response: {201: PaymentIntentSchema},
      },
    },
    async (request, reply) => {
      const {actor, params, body} = request;
      const key = getIdempotencyKey(request);
      const id = await createPayment(context, actor, key, params.orderId, body);
      return reply.status(201).send(await buildResponse(request, id));
    },
  );

  app.get(
    '/payment-intents/:paymentId',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'getPaymentIntent',
        summary: "Get a payment's state, asking the processor while pending",
        tags: ['payments'],
        params: PaymentParams,
        response: {200: PaymentIntentSchema},
      },
    },
    async request => {
      await pollPayment(context, request.params.paymentId);
      return buildResponse(request, request.params.paymentId);
    },
  );

  app.post(
    '/payment-intents/:paymentId/confirm',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'confirmPaymentIntent',
        summary: 'Charge the token from the card form',
        tags: ['payments'],
        params: PaymentParams,
        headers: IdempotencyHeaders,
        body: ConfirmationRequestSchema,
        response: {200: PaymentIntentSchema},
      },
    },
    async request => {
      const {actor, params, body} = request;
      const {paymentId} = params;
      const key = getIdempotencyKey(request);
      await confirmPayment(context, actor, key, paymentId, body.cardToken);
      return buildResponse(request, paymentId);
    },
  );

  app.post(
    '/payment-intents/:paymentId/cancel',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'cancelPaymentIntent',
        summary: 'Cancel a pending payment',
        description:
          'The payment can come back succeeded, or still pending: poll until it is final.',
        tags: ['payments'],
        params: PaymentParams,
        headers: IdempotencyHeaders,
        response: {200: PaymentIntentSchema},
      },
    },
    async request => {
      const {actor, params} = request;
      const key = getIdempotencyKey(request);
      await cancelPayment(context, actor, key, params.paymentId);
      return buildResponse(request, params.paymentId);
    },
  );

  // A page for the app's WebView. The secret in its URL is its authorization.
  app.get(
    '/card-forms/:cardFormToken',
    {
      config: {access: 'public'},
      // The form brings its own policy, which also decides who may frame it.
      helmet: {contentSecurityPolicy: false, frameguard: false},
      schema: {params: Type.Object({cardFormToken: Type.String()})},
    },
    async ({params}, reply) => {
      const form = await getCardForm(context, params.cardFormToken);
      return reply
        .type('text/html; charset=utf-8')
        .header('content-security-policy', form.contentSecurityPolicy)
        .send(form.html);
    },
  );
};
