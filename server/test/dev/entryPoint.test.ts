import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {expect, onTestFinished, test} from 'vitest';
import {useDatabaseUrl} from './devServerFixtures.ts';

const databaseUrl = useDatabaseUrl();

function spawnEntryPoint(environment = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', '--no-seed'],
    {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: '0',
        ...environment,
      },
    },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function waitForExit(child) {
  const [errorOutput, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return {exitCode, errorLines: errorOutput.split('\n').filter(Boolean)};
}

/** Holds a loopback port with a server that drops every connection. */
async function occupyPort() {
  const server = createServer(socket => socket.destroy()).listen(
    0,
    '127.0.0.1',
  );
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return server.address().port;
}

test('exits cleanly on SIGTERM', async () => {
  const child = spawnEntryPoint();
  await once(createInterface(child.stdout), 'line');

  child.kill('SIGTERM');

  expect(await waitForExit(child)).toEqual({exitCode: 0, errorLines: []});
});

test('says in one line what to set when PostgreSQL is unreachable', async () => {
  const child = spawnEntryPoint({
    DATABASE_URL: `postgres://127.0.0.1:${await occupyPort()}/foyer`,
  });

  expect(await waitForExit(child)).toEqual({
    exitCode: 1,
    errorLines: [expect.stringContaining('DATABASE_URL')],
  });
});

test('says in one line that its port is taken', async () => {
  const port = String(await occupyPort());

  expect(await waitForExit(spawnEntryPoint({PORT: port}))).toEqual({
    exitCode: 1,
    errorLines: [expect.stringContaining(port)],
  });
});
