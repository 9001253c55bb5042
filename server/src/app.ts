import helmet from '@fastify/helmet';
import Fastify, {type FastifyBaseLogger, type FastifyInstance} from 'fastify';
import type {Context} from './context.ts';
import {authRoutes} from './modules/auth/routes.ts';
import {catalogRoutes} from './modules/catalog/routes.ts';
import {checkInRoutes} from './modules/checkIns/routes.ts';
import {emailRoutes} from './modules/emails/routes.ts';
import {exchangeRoutes} from './modules/exchanges/routes.ts';
import {exportRoutes} from './modules/exports/routes.ts';
import {healthRoutes} from './modules/health/routes.ts';
import {importRoutes} from './modules/imports/routes.ts';
import {lookupRoutes} from './modules/lookup/routes.ts';
import {orderRoutes} from './modules/orders/routes.ts';
import {paymentRoutes} from './modules/payments/routes.ts';
import {pricingRoutes} from './modules/pricing/routes.ts';
import {readerRoutes} from './modules/readers/routes.ts';
import {eventSettingsRoutes} from './modules/settings/events/routes.ts';
import {guestSettingsRoutes} from './modules/settings/guests/routes.ts';
import {passwordRoutes} from './modules/settings/password/routes.ts';
import {processorAccountRoutes} from './modules/settings/processorAccounts/routes.ts';
import {promoCodeSettingsRoutes} from './modules/settings/promoCodes/routes.ts';
import {sessionSettingsRoutes} from './modules/settings/sessions/routes.ts';
import {staffRoutes} from './modules/settings/staff/routes.ts';
import {ticketTypeSettingsRoutes} from './modules/settings/ticketTypes/routes.ts';
import {approvalRoutes} from './modules/refunds/approvalRoutes.ts';
import {refundRoutes} from './modules/refunds/routes.ts';
import {summaryRoutes} from './modules/summary/routes.ts';
import {reportRoutes} from './modules/reports/routes.ts';
import {voucherLedgerRoutes} from './modules/vouchers/ledgerRoutes.ts';
import {voucherRoutes} from './modules/vouchers/routes.ts';
import {registerApiReference} from './plugins/apiReference.ts';
import {registerAuthorization} from './plugins/authorization.ts';
import {registerErrorHandling, sendProblem} from './plugins/errorHandling.ts';
import {registerOpenApi} from './plugins/openApi.ts';
import {registerOverloadProtection} from './plugins/overload.ts';
import {registerTimestamps} from './plugins/timestamps.ts';
import {registerValidation} from './plugins/validation.ts';

/** Fits the largest order: 1,000 tickets, each with a holder's name and e-mail. */
const BODY_LIMIT_BYTES = 512 * 1024;

/** For receiving a request: enough for the largest import on a slow connection. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

const API_ROUTES = [
  healthRoutes,
  authRoutes,
  catalogRoutes,
  pricingRoutes,
  orderRoutes,
  emailRoutes,
  readerRoutes,
  paymentRoutes,
  checkInRoutes,
  lookupRoutes,
  voucherRoutes,
  refundRoutes,
  approvalRoutes,
  exchangeRoutes,
  summaryRoutes,
  eventSettingsRoutes,
  guestSettingsRoutes,
  passwordRoutes,
  processorAccountRoutes,
  promoCodeSettingsRoutes,
  sessionSettingsRoutes,
  staffRoutes,
  ticketTypeSettingsRoutes,
  importRoutes,
  exportRoutes,
  reportRoutes,
  voucherLedgerRoutes,
];

export interface HttpOptions {
  /** Addresses or CIDR ranges whose X-Forwarded-* headers are trusted. */
  trustedProxies?: string;
}

/** Assembles the application. The entry point may add hooks, then listens. */
export async function buildApp(
  context: Context,
  {trustedProxies}: HttpOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
    frameworkErrors: sendProblem,
  });
  registerErrorHandling(app);
  registerValidation(app);
  registerTimestamps(app);
  await app.register(helmet);
  await registerOpenApi(app);
  await registerApiReference(app);

  await app.register(async api => {
    registerOverloadProtection(api, context.pool);
    registerAuthorization(api, context.pool);
    api.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    for (const routes of API_ROUTES) {
      await api.register(routes, {context});
    }
  });
  return app;
}
