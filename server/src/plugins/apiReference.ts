import swaggerUi from '@fastify/swagger-ui';
import type {FastifyInstance} from 'fastify';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the OpenAPI document at /docs/json and its reference at /docs, from local files only. */
export async function registerApiReference(
  app: FastifyInstance,
): Promise<void> {
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    staticCSP: CONTENT_SECURITY_POLICY,
    theme: {title: 'Foyer API'},
    uiConfig: {layout: 'BaseLayout', deepLinking: true},
  });
}
