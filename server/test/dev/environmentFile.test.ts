import {execFile} from 'node:child_process';
import {cp, mkdtemp, rm, symlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';

const MODULE_PATH = 'dev/database/localDatabase.ts';

/** A repository whose server has only the module that reads .env, and its imports. */
async function createRepository() {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'foyer-'));
  onTestFinished(() => rm(rootDirectory, {recursive: true}));
  const serverDirectory = join(rootDirectory, 'server');
  for (const path of [MODULE_PATH, 'src/startupError.ts', 'package.json']) {
    await cp(path, join(serverDirectory, path));
  }
  await symlink(resolve('node_modules'), join(serverDirectory, 'node_modules'));
  return {rootDirectory, serverDirectory};
}

test("development reads the root's .env and not production's server/.env", async () => {
  const {rootDirectory, serverDirectory} = await createRepository();
  await writeFile(join(rootDirectory, '.env'), 'DATABASE_URL=development');
  await writeFile(join(serverDirectory, '.env'), 'DATABASE_URL=production');

  const {stdout} = await promisify(execFile)(
    process.execPath,
    [
      '--import=tsx',
      '--eval',
      `import('./${MODULE_PATH}').then(({getDatabaseUrl}) => console.log(getDatabaseUrl()))`,
    ],
    {cwd: serverDirectory, env: {}},
  );

  expect(stdout.trim()).toBe('development');
});
