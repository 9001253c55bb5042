import {Type} from 'typebox';
import {executeStatement} from '../../src/db/query.ts';
import {Enum, OrderParams} from '../../src/http/schemaTypes.ts';
import {JOB_NAMES, runJob} from '../../src/jobs/tasks.ts';
import type {DevRoutes} from './devPlugin.ts';

const JobParams = Type.Object({name: Enum(JOB_NAMES)});

export const jobRoutes: DevRoutes = async (app, {context}) => {
  // Responds after the handler has finished. The body is the job's payload.
  app.post(
    '/jobs/:name/run',
    {schema: {params: JobParams, body: Type.Object({})}},
    async ({params, body}) => {
      await runJob(context, params.name, body);
      return {};
    },
  );

  // Makes the queued jobs of that name due, in all organizations. The worker runs them.
  app.post(
    '/jobs/:name/reschedule',
    {schema: {params: JobParams}},
    async ({params}) => {
      await executeStatement(
        context.pool,
        `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
         FROM graphile_worker.jobs WHERE task_identifier = $1`,
        [params.name],
      );
      return {};
    },
  );

  app.post(
    '/orders/:orderId/expire',
    {schema: {params: OrderParams}},
    async ({params: {orderId}}) => {
      await executeStatement(
        context.pool,
        `UPDATE orders SET expires_at = now() WHERE id = $1 AND status = 'pending'`,
        [orderId],
      );
      await runJob(context, 'expire_order', {orderId});
      return {};
    },
  );
};
