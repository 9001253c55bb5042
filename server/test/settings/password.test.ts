import {describe, expect, test} from 'vitest';
import {expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';
import {createSettingsOffice} from './settingsFixtures.ts';

const server = useTestServer();

const FIRST_PASSWORD = 'first long password';
const NEW_PASSWORD = 'second long password';

async function createUserWithPassword() {
  const office = await createSettingsOffice(server);
  const {client} = office;
  await expectSuccess(
    client.put('/auth/password', {newPassword: FIRST_PASSWORD}),
  );
  return {
    ...office,
    signIn: password =>
      server
        .createClient()
        .post('/auth/sign-in', {email: client.email, password}),
    changePassword: proof =>
      client.put('/auth/password', {newPassword: NEW_PASSWORD, ...proof}),
  };
}

describe('PUT /auth/password', () => {
  test('lets a user without a password set one', async () => {
    const {signIn} = await createUserWithPassword();

    expect(await signIn(FIRST_PASSWORD)).toMatchObject({status: 200});
  });

  test('replaces the password', async () => {
    const {signIn, changePassword} = await createUserWithPassword();

    await expectSuccess(changePassword({currentPassword: FIRST_PASSWORD}));

    expect(await signIn(FIRST_PASSWORD)).toMatchObject({status: 401});
    expect(await signIn(NEW_PASSWORD)).toMatchObject({status: 200});
  });

  test('accepts an e-mailed code in place of a forgotten password', async () => {
    const {client, changePassword} = await createUserWithPassword();
    await client.post('/auth/sign-in-codes', {email: client.email});
    await server.runJobs();
    const [signInCode] = server.sentEmails[0].subject.match(/\d{6}/);

    expect(await changePassword({signInCode})).toMatchObject({status: 204});
  });

  test.each([
    ['no proof', {}, 'currentPassword'],
    ['a wrong password', {currentPassword: 'wrong'}, 'currentPassword'],
    ['a wrong code', {signInCode: '000000'}, 'signInCode'],
  ])('refuses %s', async (_name, proof, field) => {
    const {changePassword} = await createUserWithPassword();

    expect(await changePassword(proof)).toMatchObject({
      status: 422,
      body: {code: 'verification_failed', field},
    });
  });

  test('refuses a short password', async () => {
    const {client} = await createSettingsOffice(server);

    expect(
      await client.put('/auth/password', {newPassword: 'eleven char'}),
    ).toMatchObject({status: 400, body: {field: 'newPassword'}});
  });

  test('revokes every session but the current one', async () => {
    const {client, signIn, changePassword} = await createUserWithPassword();
    const {token} = await expectSuccess(signIn(FIRST_PASSWORD));

    await expectSuccess(changePassword({currentPassword: FIRST_PASSWORD}));

    expect(await server.createClient(token).get('/auth/user')).toMatchObject({
      status: 401,
    });
    expect(await client.get('/auth/user')).toMatchObject({status: 200});
  });

  test('is audited without the password', async () => {
    const {client, listAuditEntries} = await createUserWithPassword();

    expect(await listAuditEntries()).toEqual([
      {
        operatorEmail: client.email,
        payload: {
          change: 'password_updated',
          userId: client.userId,
          name: client.email,
        },
      },
    ]);
  });
});
