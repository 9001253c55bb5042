import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {cp, mkdtemp, rm, symlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Everything that production needs. dev/ and test/ are absent. */
const PRODUCTION_PATHS = [
  'admin',
  'migrations',
  'src',
  'package.json',
  'tsconfig.json',
  'tsconfig.build.json',
];

/** Builds a copy of the server in a temporary directory. */
export async function buildInstallation() {
  const directory = await mkdtemp(join(tmpdir(), 'foyer-installation-'));
  for (const path of PRODUCTION_PATHS) {
    await cp(join(SERVER_DIRECTORY, path), join(directory, path), {
      recursive: true,
    });
  }
  await symlink(
    join(SERVER_DIRECTORY, 'node_modules'),
    join(directory, 'node_modules'),
  );

  function createOptions(variables) {
    const {PATH, HOME, PGPASSWORD} = process.env;
    return {cwd: directory, env: {PATH, HOME, PGPASSWORD, ...variables}};
  }

  function runScript(script, variables = {}, scriptArguments = []) {
    return new Promise(resolve => {
      execFile(
        'npm',
        ['run', '--silent', script, '--', ...scriptArguments],
        createOptions(variables),
        (error, stdout, stderr) =>
          resolve({exitCode: error?.code ?? 0, stdout, stderr}),
      );
    });
  }

  /** Runs Node directly, since npm does not pass on a stop signal. */
  async function startServer(variables) {
    const child = spawn(process.execPath, ['dist/main.js'], {
      ...createOptions(variables),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    const url = await new Promise((resolve, reject) => {
      createInterface({input: child.stdout})
        .on('line', line => {
          const match = /listening at (http:[^"]+)/.exec(line);
          if (match) {
            resolve(match[1]);
          }
        })
        .on('close', () =>
          reject(new Error('The server exited before it was listening.')),
        );
    });
    return {
      url,
      async stop() {
        child.kill('SIGTERM');
        const [exitCode] = await exit;
        return exitCode;
      },
    };
  }

  const build = await runScript('build');
  if (build.exitCode !== 0) {
    throw new Error(`The build failed:\n${build.stdout}${build.stderr}`);
  }
  return {
    directory,
    runScript,
    startServer,
    remove: () => rm(directory, {recursive: true}),
  };
}
