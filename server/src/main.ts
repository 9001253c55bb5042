import closeWithGrace from 'close-with-grace';
import {loadConfig} from './config.ts';
import {createProcessor} from './processors/createProcessor.ts';
import {createContext, startServer} from './server.ts';

/** Longer than any request or processor call. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

const config = loadConfig(process.env);
const context = createContext(config, createProcessor);
const server = await startServer(config, context);

closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({err, signal}) => {
  context.logger[err ? 'error' : 'info']({err, signal}, 'shutting down');
  await server.close();
});
