import type {FastifyInstance} from 'fastify';
import {createTransport} from 'nodemailer';
import {buildApp} from './app.ts';
import type {Config} from './config.ts';
import type {Context} from './context.ts';
import {createPool} from './db/pool.ts';
import {startWorker} from './jobs/worker.ts';
import {createLogger} from './logger.ts';
import {
  createProcessorRegistry,
  type ProcessorFactory,
} from './processors/processorRegistry.ts';
import {StartupError} from './startupError.ts';

/** Processors ask for at most about one status request a second per payment. */
const PROCESSOR_POLL_INTERVAL_MS = 700;

/** Keeps a mail job well within the job lock timeout. */
const SMTP_TIMEOUT_MS = 20_000;

export function createContext(
  config: Config,
  createProcessor: ProcessorFactory,
): Context {
  const logger = createLogger(config.LOG_LEVEL);
  const credentialsKey = Buffer.from(config.CREDENTIALS_KEY, 'base64');
  const smtpOptions = {
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  return {
    logger,
    pool: createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger),
    processors: createProcessorRegistry(createProcessor, credentialsKey),
    mailer: createTransport(smtpOptions, {from: config.MAIL_FROM}),
    settings: {
      credentialsKey,
      processorPollIntervalMs: PROCESSOR_POLL_INTERVAL_MS,
    },
  };
}

export interface RunningServer {
  url: string;
  /** Finishes running requests and jobs, then releases the context's connections. */
  close(): Promise<void>;
}

async function startListening(app: FastifyInstance, {HOST, PORT}: Config) {
  await app.ready();
  try {
    return await app.listen({host: HOST, port: PORT});
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop the process that holds it, or set PORT to another.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${message}.`,
    );
  }
}

/** Starts the API and the job worker. `extendApp` runs before the server listens. */
export async function startServer(
  config: Config,
  context: Context,
  extendApp?: (app: FastifyInstance) => Promise<void>,
): Promise<RunningServer> {
  const app = await buildApp(context, {trustedProxies: config.TRUSTED_PROXIES});
  await extendApp?.(app);
  const worker = await startWorker(context);
  const url = await startListening(app, config);
  return {
    url,
    async close() {
      await Promise.all([app.close(), worker.stop()]);
      context.mailer.close();
      await context.pool.end();
    },
  };
}
