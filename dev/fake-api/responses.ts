import type {Problem, ProblemCode} from '../../src/api/generatedApi';

/** `timeout` never answers; `disconnect` closes the socket. */
export type FakeResponse =
  {status: number; body: unknown} | 'timeout' | 'disconnect';

export function createResponse(body: unknown): FakeResponse {
  return {status: 200, body};
}

export function createListResponse(items: unknown[]): FakeResponse {
  return createResponse({items, nextCursor: null});
}

export function createProblemResponse(
  status: number,
  code: ProblemCode,
  extensions: Partial<Problem> = {},
): FakeResponse {
  const problem: Problem = {
    title: code,
    status,
    code,
    detail: code,
    ...extensions,
  };
  return {status, body: problem};
}

export const UNAUTHENTICATED = createProblemResponse(401, 'unauthenticated');
export const NOT_PERMITTED = createProblemResponse(403, 'not_permitted');
export const SERVICE_UNAVAILABLE = createProblemResponse(
  503,
  'service_unavailable',
);

export function createStockResponse(
  ticketTypeId: string,
  remainingCount: number,
): FakeResponse {
  return createProblemResponse(409, 'insufficient_stock', {
    ticketTypeId,
    remainingCount,
  });
}
