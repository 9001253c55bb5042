import type {Problem} from './generatedApi';

/** No usable response arrived, so the outcome of a write is unknown. */
export interface ConnectionError {
  code: 'connection_failed';
}

/** The `error` of every query and mutation. */
export type ApiError = Problem | ConnectionError;

/** Narrows a hook's or `unwrap()`'s error to the server's problem details. */
export function getProblem(error: unknown): Problem | undefined {
  const isProblem =
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'status' in error &&
    'detail' in error;
  return isProblem ? (error as Problem) : undefined;
}

export function isConnectionError(error: unknown): error is ConnectionError {
  return (error as ApiError | undefined)?.code === 'connection_failed';
}
