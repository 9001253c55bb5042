import {fileURLToPath} from 'node:url';
import {loadConfig} from './config.ts';
import {serveConsole} from './console/serveConsole.ts';
import {assertDatabaseMigrated} from './db/startupChecks.ts';
import {createProcessor} from './processors/createProcessor.ts';
import {loadSquareSdk} from './processors/square/squareApi.ts';
import {readEnvironment} from './readEnvironment.ts';
import {createContext, startServer} from './server.ts';
import {registerShutdown} from './shutdown.ts';
import {exitOnStartupError} from './startupError.ts';

/** The build writes the console beside this file. */
const CONSOLE_DIRECTORY = fileURLToPath(new URL('admin', import.meta.url));

async function runServer(): Promise<void> {
  const config = loadConfig(readEnvironment());
  const context = createContext(config, createProcessor);
  await assertDatabaseMigrated(context.pool);
  await loadSquareSdk();
  const server = await startServer(config, context, app =>
    serveConsole(app, CONSOLE_DIRECTORY),
  );

  registerShutdown(async ({err, signal}) => {
    context.logger[err ? 'error' : 'info']({err, signal}, 'shutting down');
    await server.close();
  });
}

await runServer().catch(exitOnStartupError);
