import type {IncomingHttpHeaders} from 'node:http';
import type {FakeGateway} from './fakeGateway.ts';

export interface FakeRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface FakeResponse {
  statusCode: number;
  body: unknown;
}

export interface FakeProtocol {
  /** True for a request that prompts a reader, charges a card or refunds. */
  isMoneyMoving(request: FakeRequest): boolean;
  handleRequest(gateway: FakeGateway, request: FakeRequest): FakeResponse;
  errorResponses: Record<
    'unauthorized' | 'outage' | 'rate_limit' | 'idempotency_conflict',
    FakeResponse
  >;
}

export function respondWith(body: unknown): FakeResponse {
  return {statusCode: 200, body};
}

/** The pairing code that the fakes refuse; they accept any other. */
export const INVALID_PAIRING_CODE = 'invalid';
