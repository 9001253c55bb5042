import {randomBytes, randomUUID} from 'node:crypto';
import {afterAll, beforeAll} from 'vitest';
import {
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/database/localDatabase.ts';
import {startDevServer} from '../../dev/startDevServer.ts';
import {expectSuccess} from '../support/boxOffice.ts';

/** `expect.poll` options that outlast a loaded machine. */
export const POLL_OPTIONS = {timeout: 30_000, interval: 200};

/** Names a database that does not exist yet, and drops it after the file's tests. */
export function useDatabaseUrl() {
  const databaseUrl = getDatabaseUrl(
    `foyer_test_${randomBytes(6).toString('hex')}`,
  );
  afterAll(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Gives a test file the dev entry point's server, with its worker running. */
export function useDevServer({shouldSeed}) {
  const databaseUrl = useDatabaseUrl();
  const environment = {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    LOG_LEVEL: 'silent',
  };
  let server;
  async function startServer() {
    server = await startDevServer(environment, {shouldSeed});
  }
  beforeAll(startServer, 300_000);
  afterAll(() => server.close());

  /** `get` and `post` return the body of a 2xx response; `send` returns any response. */
  function createClient(token?) {
    async function sendRequest(method, path, payload?) {
      const response = await fetch(server.url + path, {
        method,
        body: JSON.stringify(payload),
        headers: {
          'idempotency-key': randomUUID(),
          ...(payload && {'content-type': 'application/json'}),
          ...(token && {authorization: `Bearer ${token}`}),
        },
      });
      const text = await response.text();
      return {status: response.status, body: text && JSON.parse(text)};
    }
    return {
      sendRequest,
      get: path => expectSuccess(sendRequest('GET', path)),
      post: (path, payload = {}) =>
        expectSuccess(sendRequest('POST', path, payload)),
    };
  }

  return {
    ...createClient(),
    databaseUrl,
    createClient,
    fetch: (path, options?) => fetch(server.url + path, options),
    async restart() {
      await server.close();
      await startServer();
    },
  };
}
