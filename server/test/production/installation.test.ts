import {randomBytes} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/database/localDatabase.ts';
import {startInbox} from '../../dev/inbox/startInbox.ts';
import logins from '../../dev/logins.json' with {type: 'json'};
import {buildInstallation} from './installation.ts';

const BUILD_TIMEOUT_MS = 400_000;

const createDatabaseUrl = () =>
  getDatabaseUrl(`foyer_test_${randomBytes(6).toString('hex')}`);

let installation, inbox, variables, server;

beforeAll(async () => {
  installation = await buildInstallation();
  inbox = await startInbox();
  variables = {
    DATABASE_URL: createDatabaseUrl(),
    CREDENTIALS_KEY: randomBytes(32).toString('base64'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'tickets@example.com',
    PORT: '0',
  };
  await createDatabase(variables.DATABASE_URL);
  await runDatabaseScript('migrate');
  server = await installation.startServer(variables);
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await server.stop();
  await inbox.close();
  await dropDatabase(variables.DATABASE_URL);
  await installation.remove();
});

function runDatabaseScript(script, ...scriptArguments) {
  return installation.runScript(
    script,
    {DATABASE_URL: variables.DATABASE_URL},
    scriptArguments,
  );
}

function createOrganization(name, email, ...otherArguments) {
  return runDatabaseScript(
    'create-organization',
    '--name',
    name,
    '--email',
    email,
    ...otherArguments,
  );
}

function expectRefusal({exitCode, stderr}, message) {
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(message);
  expect(stderr).not.toMatch(/^\s+at /m);
}

describe('build', () => {
  test('contains no test login', async () => {
    const directory = join(installation.directory, 'dist');
    const paths = (await readdir(directory, {recursive: true})).filter(path =>
      /\.(js|html)$/.test(path),
    );
    const contents = await Promise.all(
      paths.map(path => readFile(join(directory, path), 'utf8')),
    );
    const output = contents.join('');

    expect(paths).toContain('main.js');
    expect(
      logins.filter(
        ({email, password}) =>
          output.includes(email) || output.includes(password),
      ),
    ).toEqual([]);
  });
});

describe('migrate', () => {
  test('succeeds on a database that is up to date', async () => {
    expect(await runDatabaseScript('migrate')).toEqual({
      exitCode: 0,
      stdout: 'The database is up to date.\n',
      stderr: '',
    });
  });

  test('names DATABASE_URL when the database does not exist', async () => {
    expectRefusal(
      await installation.runScript('migrate', {
        DATABASE_URL: createDatabaseUrl(),
      }),
      /DATABASE_URL: database .* does not exist/,
    );
  });
});

describe('start', () => {
  test('names every missing variable', async () => {
    expectRefusal(
      await installation.runScript('start'),
      /DATABASE_URL.*\nCREDENTIALS_KEY.*\nSMTP_URL.*\nMAIL_FROM/,
    );
  });

  test('asks for migrate on an empty database', async () => {
    const DATABASE_URL = createDatabaseUrl();
    await createDatabase(DATABASE_URL);
    onTestFinished(() => dropDatabase(DATABASE_URL));

    expectRefusal(
      await installation.runScript('start', {...variables, DATABASE_URL}),
      /unapplied migrations .* "npm run migrate"/,
    );
  });

  test('names PORT when it is in use', async () => {
    const PORT = new URL(server.url).port;

    expectRefusal(
      await installation.runScript('start', {...variables, PORT}),
      /is in use.*PORT/,
    );
  });

  test('exits with code 0 on SIGTERM', async () => {
    const secondServer = await installation.startServer(variables);
    await fetch(`${secondServer.url}/ready`);

    expect(await secondServer.stop()).toBe(0);
  });

  test('serves the console at any of its paths, with a content security policy', async () => {
    const response = await fetch(`${server.url}/admin/organizations/1/staff`);

    expect(await response.text()).toContain('<div id="root">');
    expect(response.headers.get('content-security-policy')).toMatch(
      /^default-src 'self';.*frame-ancestors 'none'/,
    );
  });

  test("serves the console's script as immutable", async () => {
    const html = await (await fetch(`${server.url}/admin`)).text();
    const response = await fetch(
      server.url + html.match(/src="([^"]+\.js)"/)[1],
    );

    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test.each(['/dev', '/dev/emails', '/admin/assets/missing.js'])(
    'does not serve %s',
    async path => {
      expect((await fetch(server.url + path)).status).toBe(404);
    },
  );
});

describe('create-organization', () => {
  test('prints a password that signs the Full Admin in', async () => {
    const {stdout} = await createOrganization(
      'Nova Live',
      ' Dana@Example.com',
      '--currency',
      'eur',
    );
    const [, password] = stdout.match(/^Password: (.+)$/m);

    const signIn = await fetch(`${server.url}/auth/sign-in`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({email: 'dana@example.com', password}),
    });
    const {token} = await signIn.json();
    const memberships = await fetch(`${server.url}/memberships`, {
      headers: {authorization: `Bearer ${token}`},
    });

    expect(await memberships.json()).toMatchObject({
      items: [
        {organizationName: 'Nova Live', currency: 'EUR', role: 'full_admin'},
      ],
    });
  });

  test("keeps an existing user's password", async () => {
    await createOrganization('First', 'lee@example.com');

    const {stdout} = await createOrganization('Second', 'lee@example.com');

    expect(stdout).toContain('password is unchanged');
  });

  test('refuses a name that exists', async () => {
    await createOrganization('Harbor', 'kim@example.com');

    expectRefusal(
      await createOrganization('harbor', 'kim@example.com'),
      /already exists/,
    );
  });

  test.each([
    [/^--name/, [' ', 'kim@example.com']],
    [/^--email/, ['Gala', 'kim']],
    [/^--currency/, ['Gala', 'kim@example.com', '--currency', 'JPY']],
    [/^Unknown option '--role'/, ['Gala', 'kim@example.com', '--role']],
  ])('refuses invalid arguments with %s', async (message, scriptArguments) => {
    expectRefusal(await createOrganization(...scriptArguments), message);
  });
});
