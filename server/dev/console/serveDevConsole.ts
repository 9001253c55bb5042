import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import type {FastifyInstance} from 'fastify';
import type {Rolldown} from 'vite';
import {serveConsole} from '../../src/console/serveConsole.ts';

const CONSOLE_DIRECTORY = fileURLToPath(
  new URL('../../admin', import.meta.url),
);

/** Resolves after the first build. Vite prints build errors itself. */
async function watchConsole(outputDirectory: string) {
  const {build} = await import('vite');
  const watcher = (await build({
    root: CONSOLE_DIRECTORY,
    logLevel: 'warn',
    build: {outDir: outputDirectory, emptyOutDir: false, watch: {}},
  })) as Rolldown.RolldownWatcher;
  await new Promise<void>(resolve => {
    watcher.on('event', ({code}) => (code === 'END' ? resolve() : undefined));
  });
  return watcher;
}

/**
 * Serves the console with the production code and content security policy. It is
 * built on its first request and again after each change to its source.
 */
export async function serveDevConsole(app: FastifyInstance): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'foyer-console-'));
  let watcher: ReturnType<typeof watchConsole> | undefined;

  await app.register(async scope => {
    scope.addHook('onRequest', async () => {
      watcher ??= watchConsole(outputDirectory);
      await watcher;
    });
    scope.addHook('onClose', async () => {
      await (await watcher)?.close();
      await rm(outputDirectory, {recursive: true});
    });
    await serveConsole(scope, outputDirectory);
  });
}
