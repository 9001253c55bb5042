import {expect, onTestFinished, test, vi} from 'vitest';
import {Instance, terminateConnections} from '../faults/instance.ts';
import {startSmtpServer} from '../faults/smtpServer.ts';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

const WAIT_OPTIONS = {timeout: 30_000};

async function startInstance(smtpUrl) {
  const {databaseUrl, fakes, context} = server;
  const instance = new Instance(
    {databaseUrl, smtpUrl, endpoints: fakes.endpoints, ...context.settings},
    'ignore',
  );
  onTestFinished(() => instance.stop('SIGKILL'));
  await instance.start();
  return instance;
}

/** Stalls the statement that removes a finished job, until the returned function is called. */
async function stallJobCompletion() {
  await server.pool.query(`
    CREATE FUNCTION stall() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN PERFORM pg_sleep(60); RETURN OLD; END
    $$;
    CREATE TRIGGER stall BEFORE DELETE ON graphile_worker._private_jobs
      FOR EACH ROW EXECUTE FUNCTION stall()`);
  return () =>
    server.pool.query(`
      CREATE OR REPLACE FUNCTION stall() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN RETURN OLD; END
      $$`);
}

function listStalledStatements() {
  return server.query(
    `SELECT query FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event = 'PgSleep'`,
  );
}

test(
  'a server that loses its connections while completing a job runs the next job',
  {timeout: 120_000},
  async () => {
    const office = await createBoxOffice(server);
    const smtp = await startSmtpServer();
    const endStall = await stallJobCompletion();
    const instance = await startInstance(smtp.url);
    await office.sell({customerEmail: 'first@example.com'});
    await vi.waitUntil(
      async () => (await listStalledStatements()).length > 0,
      WAIT_OPTIONS,
    );
    await endStall();

    await terminateConnections(server.pool);
    await office.sell({customerEmail: 'second@example.com'});

    await expect
      .poll(() => smtp.emails.map(email => email.recipient), WAIT_OPTIONS)
      .toContain('second@example.com');
    expect((await fetch(`${instance.url}/ready`)).status).toBe(200);
  },
);
