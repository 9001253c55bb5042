import {run, type Runner} from 'graphile-worker';
import type {Context} from '../context.ts';
import {createTaskList} from './tasks.ts';
import {createWorkerLogger} from './workerLogger.ts';

/** Jobs mostly wait for a processor or SMTP and hold no connection meanwhile. */
const JOB_CONCURRENCY = 10;

/**
 * Every sale enqueues two jobs that are not yet due, and each would trigger a
 * query for work. With a local queue, the worker waits between empty queries.
 */
const LOCAL_QUEUE = {
  size: JOB_CONCURRENCY,
  ttl: 10_000,
  refetchDelay: {durationMs: 100},
};

export function startWorker(context: Context): Promise<Runner> {
  return run({
    pgPool: context.pool,
    taskList: createTaskList(context),
    crontab: '* * * * * run_maintenance ?max=1',
    concurrency: JOB_CONCURRENCY,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    preset: {worker: {localQueue: LOCAL_QUEUE}},
  });
}
