import {run, type Runner} from 'graphile-worker';
import type {Context} from '../context.ts';
import {createTaskList} from './tasks.ts';
import {createWorkerLogger} from './workerLogger.ts';

/** Jobs mostly wait for a processor or SMTP and hold no connection meanwhile. */
const JOB_CONCURRENCY = 10;

export function startWorker(context: Context): Promise<Runner> {
  return run({
    pgPool: context.pool,
    taskList: createTaskList(context),
    crontab: '* * * * * run_maintenance ?max=1',
    concurrency: JOB_CONCURRENCY,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
  });
}
