import {Type} from 'typebox';
import {executeStatement} from '../../db/query.ts';
import type {Routes} from '../../http/api.ts';
import {ProblemError} from '../../http/problem.ts';
import {Enum} from '../../http/schemaTypes.ts';

const HealthSchema = Type.Object({status: Enum(['ok'])}, {title: 'Health'});

export const healthRoutes: Routes = async (app, {context: {pool}}) => {
  app.get(
    '/health',
    {
      config: {access: 'public'},
      schema: {
        operationId: 'getHealth',
        summary: 'Check that the process is running',
        tags: ['health'],
        response: {200: HealthSchema},
      },
    },
    async () => ({status: 'ok' as const}),
  );

  app.get(
    '/ready',
    {
      config: {access: 'public'},
      schema: {
        operationId: 'getReadiness',
        summary: 'Check that the database answers',
        tags: ['health'],
        response: {200: HealthSchema},
      },
    },
    async request => {
      try {
        await executeStatement(pool, 'SELECT 1');
      } catch (error) {
        request.log.warn({err: error}, 'readiness query failed');
        throw new ProblemError(
          'service_unavailable',
          'The database is unreachable.',
        );
      }
      return {status: 'ok' as const};
    },
  );
};
