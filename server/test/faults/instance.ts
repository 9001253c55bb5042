import {fork} from 'node:child_process';
import {once} from 'node:events';

const ENTRY_POINT = new URL('instanceMain.ts', import.meta.url);

/** Marks the instances' connections in pg_stat_activity. */
const APPLICATION_NAME = 'foyer_instance';

const MAX_START_ATTEMPT_COUNT = 3;

/** A supervised server process. `url` is undefined while it is down. */
export class Instance {
  url: string | undefined;
  /** The exits that no fault caused. */
  readonly unexpectedExits = [];
  #environment;
  #output;
  #child;
  #exit;
  #isExitExpected = false;

  /** `output` is the file descriptor for the process's log, or 'ignore'. */
  constructor({databaseUrl, credentialsKey, smtpUrl, endpoints}, output) {
    this.#output = output;
    this.#environment = {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'warn',
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: undefined,
      PGAPPNAME: APPLICATION_NAME,
      CREDENTIALS_KEY: credentialsKey.toString('base64'),
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'tickets@example.com',
      PROCESSOR_ENDPOINTS: JSON.stringify(endpoints),
    };
  }

  /** Repeats a startup that fails, as it may while connections are being terminated. */
  async start() {
    for (let count = 0; count < MAX_START_ATTEMPT_COUNT; count++) {
      await this.#spawnProcess();
      if (this.url) {
        this.#isExitExpected = false;
        return;
      }
    }
    throw new Error(
      `The instance exited in ${MAX_START_ATTEMPT_COUNT} startups.`,
    );
  }

  async #spawnProcess() {
    this.#isExitExpected = true;
    this.#child = fork(ENTRY_POINT, {
      execArgv: ['--import', 'tsx'],
      stdio: ['ignore', this.#output, this.#output, 'ipc'],
      env: this.#environment,
    });
    this.#exit = once(this.#child, 'exit').then(([exitCode, signal]) => {
      this.url = undefined;
      if (!this.#isExitExpected) {
        this.unexpectedExits.push({exitCode, signal});
      }
      return [];
    });
    [this.url] = await Promise.race([once(this.#child, 'message'), this.#exit]);
  }

  async stop(signal: NodeJS.Signals) {
    this.#isExitExpected = true;
    this.url = undefined;
    this.#child?.kill(signal);
    await this.#exit;
  }

  /** Resolves when the process has killed itself after its next call of `methodName`. */
  async crashAfterProcessorCall(methodName: string) {
    this.#isExitExpected = true;
    this.#child.send(methodName);
    await this.#exit;
  }
}

/** Terminates the instances' connections to the database of `pool`, and no others. */
export async function terminateConnections(pool) {
  await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [APPLICATION_NAME],
  );
}
