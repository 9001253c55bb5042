import {join} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** Mantine sets styles inline, and guest photos are on the organizer's own hosts. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: https:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the console's Vite build in `buildDirectory` at /admin. */
export async function serveConsole(
  app: FastifyInstance,
  buildDirectory: string,
): Promise<void> {
  await app.register(async scope => {
    // Asset names contain a hash of their content.
    await scope.register(fastifyStatic, {
      root: join(buildDirectory, 'assets'),
      prefix: '/admin/assets/',
      maxAge: '1y',
      immutable: true,
      suppressWarning: true,
    });

    scope.get('/', (_request, reply) => reply.redirect('/admin/'));
    scope.get('/admin', (_request, reply) => reply.redirect('/admin/'));
    // The console's router resolves every other path.
    scope.get('/admin/*', (_request, reply) =>
      reply
        .header('content-security-policy', CONTENT_SECURITY_POLICY)
        .header('cache-control', 'no-cache')
        .sendFile('index.html', buildDirectory, {cacheControl: false}),
    );
  });
}
