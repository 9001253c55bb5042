import {EventEmitter, once} from 'node:events';
import {run, type Runner} from 'graphile-worker';
import pTimeout from 'p-timeout';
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

/** A job that is enqueued during the refetch delay waits for the next poll. */
const POLL_INTERVAL_MS = 250;

const FIRST_FETCH_TIMEOUT_MS = 10_000;

/**
 * Resolves once the worker has queried for jobs. graphile-worker caches a failure
 * of its first query and then never runs a job, so such a worker is replaced.
 */
export async function startWorker(context: Context): Promise<Runner> {
  const events = new EventEmitter();
  const firstFetch = once(events, 'localQueue:getJobs:complete');
  const runner = await run({
    events,
    pgPool: context.pool,
    taskList: createTaskList(context),
    crontab: '* * * * * run_maintenance ?max=1',
    concurrency: JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    preset: {worker: {localQueue: LOCAL_QUEUE}},
  });
  const hasFetched = await pTimeout(firstFetch, {
    milliseconds: FIRST_FETCH_TIMEOUT_MS,
    message: false,
  });
  if (hasFetched) {
    return runner;
  }
  await runner.stop();
  return startWorker(context);
}
