import {tmpdir} from 'node:os';
import {describe, expect, onTestFinished, test} from 'vitest';
import {buildApp} from '../../src/app.ts';
import {createPool} from '../../src/db/pool.ts';
import {MAX_WAITING_COUNT} from '../../src/plugins/overload.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

const SERVICE_UNAVAILABLE = {
  statusCode: 503,
  headers: {'retry-after': '1'},
  body: expect.stringContaining('"code":"service_unavailable"'),
};

async function createApp(databaseUrl) {
  const pool = createPool(databaseUrl, 1, server.context.logger);
  const app = await buildApp({...server.context, pool});
  await app.ready();
  return {app, pool};
}

/** An app whose only connection is taken, with `waitingCount` statements queued for it. */
async function createOverloadedApp(waitingCount) {
  const {app, pool} = await createApp(server.databaseUrl);
  const client = await pool.connect();
  const statements = Promise.allSettled(
    Array.from({length: waitingCount}, () => pool.query('SELECT')),
  );
  let overloadEnd;
  function endOverload() {
    overloadEnd ??= Promise.resolve(client.release()).then(() => statements);
    return overloadEnd;
  }
  onTestFinished(() => endOverload().then(() => pool.end()));
  return {app, pool, endOverload};
}

describe('with a full queue for the database', () => {
  test('a request gets 503 without waiting', async () => {
    const {app, pool} = await createOverloadedApp(MAX_WAITING_COUNT);

    const response = await app.inject('/memberships');

    expect(response).toMatchObject(SERVICE_UNAVAILABLE);
    expect(pool.waitingCount).toBe(MAX_WAITING_COUNT);
  });

  test('the health check answers', async () => {
    const {app} = await createOverloadedApp(MAX_WAITING_COUNT);

    expect((await app.inject('/health')).statusCode).toBe(200);
  });

  test('requests are served again once it has emptied', async () => {
    const {app, endOverload} = await createOverloadedApp(MAX_WAITING_COUNT);

    await endOverload();

    expect((await app.inject('/ready')).statusCode).toBe(200);
  });
});

test('a request that gets no connection in time gets 503', async () => {
  const {app} = await createOverloadedApp(0);

  expect(await app.inject('/memberships')).toMatchObject(SERVICE_UNAVAILABLE);
});

test("a request gets 503 while a restarting database's socket is missing", async () => {
  const directory = encodeURIComponent(`${tmpdir()}/foyer-missing-directory`);
  const {app} = await createApp(`postgres://foyer@${directory}/foyer`);

  expect(await app.inject('/memberships')).toMatchObject(SERVICE_UNAVAILABLE);
});

test('the database ends a transaction that its instance has left open', async () => {
  const [setting] = await server.query(
    `SELECT current_setting('idle_in_transaction_session_timeout') AS timeout`,
  );

  expect(setting.timeout).toBe('30s');
});
