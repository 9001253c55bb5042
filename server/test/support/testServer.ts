import {randomBytes, randomUUID} from 'node:crypto';
import {runTaskListOnce} from 'graphile-worker';
import {createTransport} from 'nodemailer';
import {afterAll, beforeAll, beforeEach, inject} from 'vitest';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/database/localDatabase.ts';
import {createDevProcessor} from '../../dev/processors/createDevProcessor.ts';
import {startFakeProcessors} from '../../dev/processors/startFakeProcessors.ts';
import {buildApp} from '../../src/app.ts';
import {createPool} from '../../src/db/pool.ts';
import {queryRowsUnprepared} from '../../src/db/query.ts';
import {createTaskList} from '../../src/jobs/tasks.ts';
import {createWorkerLogger} from '../../src/jobs/workerLogger.ts';
import {createLogger} from '../../src/logger.ts';
import {createProcessorRegistry} from '../../src/processors/processorRegistry.ts';

function createRecordingMailer(sentEmails) {
  const transport = {
    name: 'recording',
    version: '1',
    send(mail, callback) {
      sentEmails.push(mail.data);
      callback(null, {});
    },
  };
  return createTransport(transport, {from: 'tickets@example.com'});
}

async function startTestServer() {
  const databaseUrl = getDatabaseUrl(
    `foyer_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(databaseUrl, inject('templateUrl'));

  const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
  const pool = createPool(databaseUrl, 10, logger);
  const fakes = await startFakeProcessors();
  fakes.defaults.configure({readerDelayMs: 0});
  const credentialsKey = randomBytes(32);
  const sentEmails = [];
  const context = {
    pool,
    logger,
    mailer: createRecordingMailer(sentEmails),
    processors: createProcessorRegistry(
      credentials => createDevProcessor(credentials, fakes.endpoints),
      credentialsKey,
    ),
    settings: {credentialsKey, processorPollIntervalMs: 0},
  };
  const app = await buildApp(context);

  /** Sends a new Idempotency-Key unless `idempotencyKey` is given. */
  function createClient(token?: string) {
    async function sendRequest(method, url, payload?, {idempotencyKey} = {}) {
      const response = await app.inject({
        method,
        url,
        payload,
        headers: {
          'idempotency-key': idempotencyKey ?? randomUUID(),
          ...(token && {authorization: `Bearer ${token}`}),
        },
      });
      const {statusCode: status, headers} = response;
      const isJson = headers['content-type']?.includes('json');
      return {status, headers, body: isJson ? response.json() : response.body};
    }
    return {
      token,
      sendRequest,
      get: url => sendRequest('GET', url),
      post: (url, payload?, options?) =>
        sendRequest('POST', url, payload, options),
      patch: (url, payload) => sendRequest('PATCH', url, payload),
      put: (url, payload) => sendRequest('PUT', url, payload),
      delete: url => sendRequest('DELETE', url),
    };
  }

  /** Runs the jobs that are due, after making those named in `earlyJobNames` due. */
  async function runJobs(...earlyJobNames: string[]) {
    await pool.query(
      `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
       FROM graphile_worker.jobs WHERE task_identifier = ANY($1)`,
      [earlyJobNames],
    );
    const client = await pool.connect();
    try {
      await runTaskListOnce(
        {logger: createWorkerLogger(logger), noHandleSignals: true},
        createTaskList(context),
        client,
      );
    } finally {
      client.release();
    }
  }

  async function close() {
    await app.close();
    await fakes.close();
    await pool.end();
    await dropDatabase(databaseUrl);
  }

  return {
    app,
    context,
    pool,
    databaseUrl,
    fakes,
    sentEmails,
    createClient,
    runJobs,
    query: (text, values = []) => queryRowsUnprepared(pool, text, values),
    close,
  };
}

/**
 * Gives a test file the real application on its own database, with the real
 * processor adapters pointed at loopback fakes. Jobs run only in `runJobs`.
 */
export function useTestServer() {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  beforeEach(async () => {
    server.sentEmails.length = 0;
    await server.pool.query(
      'SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs',
    );
  });
  afterAll(() => server.close());
  return server;
}
