import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import * as fixtures from './fixtures';
import {
  createListResponse,
  createProblemResponse,
  createResponse,
  type FakeResponse,
} from './responses';
import {quote, reader} from './saleFixtures';

export const FAKE_TOKEN = 'fake-session-token';

/** A method and a path in which `*` matches one segment, such as "GET /orders/*". */
type Route = string;

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: unknown;
}

const DEFAULT_RESPONSES: Record<Route, FakeResponse> = {
  'GET /health': createResponse({status: 'ok'}),
  'POST /auth/sign-in-codes': createResponse(null),
  'POST /auth/sign-in': createResponse({token: FAKE_TOKEN}),
  'POST /auth/sign-out': createResponse(null),
  'GET /auth/user': createResponse(fixtures.user),
  'GET /memberships': createListResponse([fixtures.membership]),
  'GET /organizations/*/events': createListResponse(fixtures.events),
  'GET /events/*': createResponse(fixtures.event),
  'GET /events/*/ticket-types': createListResponse(fixtures.ticketTypes),
  'GET /events/*/guests': createListResponse([fixtures.guest]),
  'GET /events/*/sessions': createListResponse([fixtures.session]),
  'GET /events/*/readers': createListResponse([reader]),
  'POST /events/*/quotes': createResponse(quote),
  'GET /events/*/check-in-counts': createResponse({
    checkedInCount: 3412,
    ticketCount: 8950,
  }),
  'GET /events/*/refunds': createListResponse([]),
  'GET /events/*/approval-count': createResponse({refundCount: 0}),
};

function matchesRoute(route: Route, {method, path}: RecordedRequest): boolean {
  return new RegExp(`^${route.replaceAll('*', '[^/]+')}$`).test(
    `${method} ${path}`,
  );
}

/** Serves fixed data on a loopback port, and any other response on request. It has no business logic. */
export async function startFakeApi() {
  const requests: RecordedRequest[] = [];
  const responses = new Map(Object.entries(DEFAULT_RESPONSES));
  const singleUseResponses: [Route, FakeResponse][] = [];

  function takeResponse(request: RecordedRequest): FakeResponse {
    const isMatch = ([route]: [Route, FakeResponse]) =>
      matchesRoute(route, request);
    const index = singleUseResponses.findIndex(isMatch);
    const entry =
      index >= 0
        ? singleUseResponses.splice(index, 1)[0]
        : [...responses].findLast(isMatch);
    return entry?.[1] ?? createProblemResponse(500, 'internal_error');
  }

  const server = createServer(async (incoming, outgoing) => {
    const url = new URL(incoming.url ?? '/', 'http://localhost');
    const request = {
      method: incoming.method ?? 'GET',
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body: JSON.parse((await text(incoming)) || 'null'),
    };
    requests.push(request);

    const response = takeResponse(request);
    if (response === 'disconnect') {
      outgoing.destroy();
    } else if (response !== 'timeout') {
      outgoing.writeHead(response.status, {'content-type': 'application/json'});
      outgoing.end(JSON.stringify(response.body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setResponse(route: Route, response: FakeResponse): void {
      responses.set(route, response);
    },
    /** Answers one request, ahead of `setResponse`. Repeated calls form a queue. */
    setNextResponse(route: Route, response: FakeResponse): void {
      singleUseResponses.push([route, response]);
    },
    listRequests(route: Route): RecordedRequest[] {
      return requests.filter(request => matchesRoute(route, request));
    },
    async close(): Promise<void> {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;
