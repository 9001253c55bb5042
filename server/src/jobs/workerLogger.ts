import {Logger as WorkerLogger} from 'graphile-worker';
import type {Logger} from 'pino';

/** Forwards the job queue's warnings and errors; its per-job messages are debug output. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      logger.warn(message);
    } else {
      logger.debug(message);
    }
  });
}
