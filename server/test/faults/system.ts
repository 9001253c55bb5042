import {randomBytes} from 'node:crypto';
import {open, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {SimpleFaker} from '@faker-js/faker';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/database/localDatabase.ts';
import {startFakeProcessors} from '../../dev/processors/startFakeProcessors.ts';
import {migrateDatabase} from '../../src/db/migrate.ts';
import {createPool} from '../../src/db/pool.ts';
import {createLogger} from '../../src/logger.ts';
import {Instance} from './instance.ts';
import {Network} from './network.ts';
import {startSmtpServer} from './smtpServer.ts';

/** A response with status 500, or a job worker that gave up. */
const DEFECT_LOG_LINE = /"msg":"(internal_error|Runner stopping)/;

/** Two instances, not yet started, with their own database, processors and SMTP server. */
export async function createSystem(seed: number) {
  const databaseName = `foyer_faults_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const logger = createLogger('silent');
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl, logger);

  const pool = createPool(databaseUrl, 2, logger);
  const fakes = await startFakeProcessors();
  const smtp = await startSmtpServer();
  const credentialsKey = randomBytes(32);
  const logPath = join(tmpdir(), `${databaseName}.log`);
  const logFile = await open(logPath, 'a');
  const instanceOptions = {
    databaseUrl,
    credentialsKey,
    smtpUrl: smtp.url,
    endpoints: fakes.endpoints,
  };
  const instances = [1, 2].map(() => new Instance(instanceOptions, logFile.fd));

  return {
    databaseName,
    logPath,
    pool,
    fakes,
    smtp,
    instances,
    settings: {credentialsKey},
    random: new SimpleFaker({seed}),
    network: new Network(instances, new SimpleFaker({seed})),
    stopInstances: signal =>
      Promise.all(instances.map(instance => instance.stop(signal))),
    async listLoggedDefects() {
      const log = await readFile(logPath, 'utf8');
      return log.split('\n').filter(line => DEFECT_LOG_LINE.test(line));
    },
    async deleteData() {
      await logFile.close();
      await Promise.all([dropDatabase(databaseUrl), rm(logPath)]);
    },
  };
}
