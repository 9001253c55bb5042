import type {Transporter} from 'nodemailer';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {ProcessorRegistry} from './processors/processorRegistry.ts';

export interface Settings {
  /** 32 bytes that encrypt processor credentials at rest. */
  credentialsKey: Buffer;
  /** Minimum time between two status requests to a processor for one payment. */
  processorPollIntervalMs: number;
}

/** What routes, operations and jobs receive from the entry point. */
export interface Context {
  pool: pg.Pool;
  processors: ProcessorRegistry;
  /** Its defaults supply the sender address. */
  mailer: Transporter;
  logger: Logger;
  settings: Settings;
}
