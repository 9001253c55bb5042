import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {insertUser} from '../../dev/database/insertRows.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
const PASSWORD = 'correct horse battery';

async function createUser() {
  const email = `${randomUUID()}@example.com`;
  await insertUser(server.pool, email, PASSWORD);
  return email;
}

function signIn(body) {
  return server.createClient().post('/auth/sign-in', body);
}

function requestCode(email) {
  return server.createClient().post('/auth/sign-in-codes', {email});
}

async function receiveCode(email) {
  await requestCode(email);
  await server.runJobs();
  return server.sentEmails.at(-1).text.match(/\b\d{6}\b/)[0];
}

async function repeatRequest(count, sendRequest) {
  for (let index = 0; index < count; index++) {
    await sendRequest();
  }
}

async function createSignedInClient() {
  const email = await createUser();
  const {body} = await signIn({email, password: PASSWORD});
  return {...server.createClient(body.token), email};
}

describe('sign-in by password', () => {
  test("returns a token for the user's requests", async () => {
    const client = await createSignedInClient();

    expect((await client.get('/auth/user')).body.email).toBe(client.email);
  });

  test('ignores case and surrounding spaces in the e-mail', async () => {
    const email = ` ${(await createUser()).toUpperCase()} `;

    expect((await signIn({email, password: PASSWORD})).status).toBe(200);
  });

  test('answers a wrong password and an unknown e-mail alike', async () => {
    const password = 'wrong password';
    const known = await signIn({email: await createUser(), password});
    const unknown = await signIn({email: 'nobody@example.com', password});

    expect(known.body.code).toBe('sign_in_failed');
    expect(unknown.body).toEqual(known.body);
  });

  test('stores the password as an argon2id hash', async () => {
    const [{passwordHash}] = await server.query(
      'SELECT password_hash FROM users WHERE email = $1',
      [await createUser()],
    );

    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('does not count successful sign-ins toward the limit', async () => {
    const request = {email: await createUser(), password: PASSWORD};
    await repeatRequest(10, () => signIn(request));

    expect((await signIn(request)).status).toBe(200);
  });
});

describe('after ten wrong passwords', () => {
  async function lockAccount() {
    const client = await createSignedInClient();
    await repeatRequest(10, () => signIn({email: client.email, password: 'x'}));
    return client;
  }

  test('the right password is refused', async () => {
    const {email} = await lockAccount();

    expect((await signIn({email, password: PASSWORD})).status).toBe(429);
  });

  test('a signed-in device keeps working', async () => {
    const client = await lockAccount();

    expect((await client.get('/memberships')).status).toBe(200);
  });

  test('sign-in by code still works', async () => {
    const {email} = await lockAccount();
    const signInCode = await receiveCode(email);

    expect((await signIn({email, signInCode})).status).toBe(200);
  });

  test('another account at the same address is unaffected', async () => {
    await lockAccount();
    const email = await createUser();

    expect((await signIn({email, password: PASSWORD})).status).toBe(200);
  });
});

describe('sign-in by code', () => {
  test('accepts the code with a space in it', async () => {
    const email = await createUser();
    const code = await receiveCode(email);
    const signInCode = `${code.slice(0, 3)} ${code.slice(3)}`;

    expect((await signIn({email, signInCode})).status).toBe(200);
  });

  test('accepts a code once, also from parallel requests', async () => {
    const email = await createUser();
    const request = {email, signInCode: await receiveCode(email)};

    const responses = await Promise.all([signIn(request), signIn(request)]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 401]);
  });

  test('refuses an expired code', async () => {
    const email = await createUser();
    const signInCode = await receiveCode(email);
    await server.query('UPDATE sign_in_codes SET expires_at = now()');

    expect((await signIn({email, signInCode})).status).toBe(401);
  });

  test('refuses the right code after five wrong ones', async () => {
    const email = await createUser();
    const signInCode = await receiveCode(email);
    await repeatRequest(5, () => signIn({email, signInCode: '0'}));

    expect((await signIn({email, signInCode})).status).toBe(401);
  });

  test('accepts a request for an unknown e-mail and sends nothing', async () => {
    const {status} = await requestCode('nobody@example.com');
    await server.runJobs();

    expect(status).toBe(204);
    expect(server.sentEmails).toEqual([]);
  });

  test('refuses the sixth code request in a row', async () => {
    const email = await createUser();
    await repeatRequest(5, () => requestCode(email));

    expect((await requestCode(email)).body.code).toBe('too_many_attempts');
  });
});

describe('a session', () => {
  test('is revoked by sign-out', async () => {
    const client = await createSignedInClient();

    await client.post('/auth/sign-out');

    expect((await client.get('/memberships')).status).toBe(401);
  });

  test('is refused once expired', async () => {
    const client = await createSignedInClient();

    await server.query('UPDATE auth_sessions SET expires_at = now()');

    expect((await client.get('/memberships')).status).toBe(401);
  });
});
