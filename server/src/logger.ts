import {pino, type DestinationStream, type Logger} from 'pino';
import type {FastifyRequest} from 'fastify';

/** Logs carry no query strings, path values, bodies, credentials or row contents. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: {
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
        err: (error: Error & {code?: string}) => ({
          type: error.name,
          code: error.code,
          message: error.message,
          stack: error.stack,
        }),
      },
    },
    destination,
  );
}
