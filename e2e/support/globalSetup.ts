import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {build, preview} from 'vite';
import {createApiProxy} from '../../dev/preview/vite.config.mts';
import {
  dropDatabase,
  getDatabaseUrl,
} from '../../server/dev/database/localDatabase.ts';

export const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server', import.meta.url),
);
const PREVIEW_CONFIG_FILE = fileURLToPath(
  new URL('../../dev/preview/vite.config.mts', import.meta.url),
);

/** Runs the server's dev entry point on an ephemeral port and a new database. */
export async function startServer() {
  const databaseUrl = getDatabaseUrl(
    `foyer_e2e_${randomBytes(6).toString('hex')}`,
  );
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', '--no-seed'],
    {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: '0',
        DATABASE_URL: databaseUrl,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');

  async function stop() {
    child.kill();
    await exit;
    await dropDatabase(databaseUrl);
  }

  const url = await new Promise<string | undefined>(resolve => {
    createInterface({input: child.stdout})
      .on('line', line => {
        const match = /^Foyer API +(\S+)/.exec(line);
        if (match) {
          resolve(match[1]);
        }
      })
      .on('close', () => resolve(undefined));
  });
  if (!url) {
    await stop();
    throw new Error(
      `The server exited with code ${child.exitCode} before it was ready.`,
    );
  }
  return {url, databaseUrl, stop};
}

export default async function startServices() {
  const outDir = await mkdtemp(join(tmpdir(), 'foyer-preview-'));
  const viteConfig = {
    configFile: PREVIEW_CONFIG_FILE,
    build: {outDir, emptyOutDir: true},
    logLevel: 'error',
  } as const;
  await build(viteConfig);

  const server = await startServer();
  const previewServer = await preview({
    ...viteConfig,
    preview: {host: '127.0.0.1', port: 0, proxy: createApiProxy(server.url)},
  });
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_PREVIEW_URL = previewServer.resolvedUrls!.local[0];

  return async function stopServices() {
    await previewServer.close();
    await server.stop();
    await rm(outDir, {recursive: true});
  };
}
