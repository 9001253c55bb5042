import {loadConfig} from '../src/config.ts';
import {migrateDatabase} from '../src/db/migrate.ts';
import {createContext, startServer, type RunningServer} from '../src/server.ts';
import {serveDevConsole} from './console/serveDevConsole.ts';
import {devRoutes} from './control/devRoutes.ts';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
} from './database/localDatabase.ts';
import {startInbox} from './inbox/startInbox.ts';
import {createDevProcessor} from './processors/createDevProcessor.ts';
import {startFakeProcessors} from './processors/startFakeProcessors.ts';
import {restoreMerchants} from './scenarios/restoreMerchants.ts';
import {seedEmptyDatabase} from './seed/seedDatabase.ts';

/** Fixed, so that stored credentials survive a restart. It protects only fake ones. */
const CREDENTIALS_KEY = Buffer.alloc(32, 'foyer-dev').toString('base64');

/** Starts the production server with a loopback inbox, fake processors and the /dev routes. */
export async function startDevServer(
  environment: NodeJS.ProcessEnv,
  {shouldSeed}: {shouldSeed: boolean},
): Promise<RunningServer> {
  const databaseUrl = environment.DATABASE_URL || getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const inbox = await startInbox();
  const fakes = await startFakeProcessors();
  const config = loadConfig({
    LOG_LEVEL: 'warn',
    ...environment,
    DATABASE_URL: databaseUrl,
    CREDENTIALS_KEY,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Foyer <tickets@foyer.test>',
  });
  const context = {
    ...createContext(config, credentials =>
      createDevProcessor(credentials, fakes.endpoints),
    ),
    fakes,
  };

  await migrateDatabase(databaseUrl, context.logger);
  await restoreMerchants(context);
  if (shouldSeed) {
    await seedEmptyDatabase(context);
  }

  const server = await startServer(config, context, async app => {
    await app.register(devRoutes, {prefix: '/dev', context, inbox});
    await serveDevConsole(app);
  });
  return {
    url: server.url,
    async close() {
      await server.close();
      await Promise.all([inbox.close(), fakes.close()]);
    },
  };
}
