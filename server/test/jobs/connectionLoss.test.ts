import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {Instance, terminateConnections} from '../faults/instance.ts';
import {startSmtpServer} from '../faults/smtpServer.ts';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

const WAIT_OPTIONS = {timeout: 60_000};

/** Makes `operation` on one of the job queue's tables sleep, until `waitForStall` has returned. */
async function stallStatement(operation, table) {
  const defineStall = body =>
    server.pool.query(`
      CREATE OR REPLACE FUNCTION stall() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN ${body} RETURN NULL; END
      $$`);
  await server.pool.query('DROP FUNCTION IF EXISTS stall CASCADE');
  await defineStall('PERFORM pg_sleep(60);');
  await server.pool.query(
    `CREATE TRIGGER stall AFTER ${operation} ON graphile_worker.${table}
     EXECUTE FUNCTION stall()`,
  );

  return async function waitForStall() {
    await vi.waitUntil(async () => {
      const {rowCount} = await server.pool.query(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event = 'PgSleep'`,
      );
      return rowCount > 0;
    }, WAIT_OPTIONS);
    await defineStall('');
  };
}

async function createInstance() {
  const {databaseUrl, fakes, context} = server;
  const smtp = await startSmtpServer();
  const instance = new Instance(
    {
      ...context.settings,
      databaseUrl,
      smtpUrl: smtp.url,
      endpoints: fakes.endpoints,
    },
    'ignore',
  );
  onTestFinished(() => instance.stop('SIGKILL'));
  return {instance, smtp, office: await createBoxOffice(server)};
}

async function expectNextReceipt(office, smtp) {
  await office.sellTickets({customerEmail: 'next@example.com'});
  await expect
    .poll(() => smtp.emails.map(email => email.recipient), WAIT_OPTIONS)
    .toContain('next@example.com');
}

describe(
  'a server runs the next job after losing its connections',
  {timeout: 180_000},
  () => {
    test('while it completes a job', async () => {
      const {instance, smtp, office} = await createInstance();
      await instance.start();
      const waitForStall = await stallStatement('DELETE', '_private_jobs');
      await office.sellTickets({customerEmail: 'first@example.com'});
      await waitForStall();

      await terminateConnections(server.pool);

      await expectNextReceipt(office, smtp);
    });

    test("during its worker's first query", async () => {
      const {instance, smtp, office} = await createInstance();
      const waitForStall = await stallStatement('INSERT', '_private_tasks');
      const startup = instance.start();
      await waitForStall();

      await terminateConnections(server.pool);
      await startup;

      await expectNextReceipt(office, smtp);
    });
  },
);
