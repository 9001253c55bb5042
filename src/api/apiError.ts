import type {Problem, ProblemCode} from './generatedApi';

/** No usable response arrived, so the outcome of a write is unknown. */
export interface ConnectionError {
  code: 'no_response';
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
  return (error as ApiError | undefined)?.code === 'no_response';
}

/** These say nothing about whether an earlier request with the same key took effect. */
const INCONCLUSIVE_CODES: ProblemCode[] = [
  'internal_error',
  'service_unavailable',
  'unauthenticated',
];

/** The problem with which the server declined a write. Null means that its outcome is unknown. */
export function getRefusal(error: unknown): Problem | null {
  const problem = getProblem(error);
  return problem && !INCONCLUSIVE_CODES.includes(problem.code) ? problem : null;
}

export function isOutcomeUnknown(error: unknown): boolean {
  return error !== undefined && getRefusal(error) === null;
}
