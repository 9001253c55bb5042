import type {Routes} from '../../http/api.ts';
import {EventParams} from '../../http/schemaTypes.ts';
import {getSummary} from './getSummary.ts';
import {SummarySchema} from './schemas.ts';

export const summaryRoutes: Routes = async (app, {context: {pool}}) => {
  app.get(
    '/events/:eventId/summary',
    {
      config: {access: 'view_reports'},
      schema: {
        operationId: 'getSummary',
        summary:
          "Summarize today's sales, refunds and exchanges at the counter",
        tags: ['summary'],
        params: EventParams,
        response: {200: SummarySchema},
      },
    },
    ({actor, params}) =>
      getSummary(pool, params.eventId, actor.timezone, new Date()),
  );
};
