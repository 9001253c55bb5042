import closeWithGrace from 'close-with-grace';
import {isDatabaseUnavailable} from './db/availability.ts';

/** Longer than any request or processor call. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/**
 * graphile-worker does not await the statement that marks a job done or failed,
 * so a lost connection rejects it unhandled. The job then stays locked until
 * `unlockAbandonedJobs` runs. Any other rejection becomes an uncaught error.
 */
function handleRejection(reason: unknown): void {
  if (!(reason instanceof Error && isDatabaseUnavailable(reason))) {
    throw reason;
  }
}

/** On a signal or an uncaught error, awaits `close` and exits. */
export function registerShutdown(
  close: closeWithGrace.CloseWithGraceAsyncCallback,
): void {
  process.on('unhandledRejection', handleRejection);
  closeWithGrace(
    {delay: SHUTDOWN_TIMEOUT_MS, skip: ['unhandledRejection']},
    close,
  );
}
