import {describe, expect, test} from 'vitest';
import {expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';
import {createSettingsOffice} from './settingsFixtures.ts';

const server = useTestServer();

const SECRET_FIELDS = {
  stripe: 'secretKey',
  square: 'accessToken',
  paypal: 'privateKey',
};

async function addAccount(psp = 'stripe') {
  const office = await createSettingsOffice(server);
  const merchant = server.fakes.createMerchant({
    psp,
    readerLabels: ['Window 1'],
  });
  const listPath = `${office.organizationPath}/processor-accounts`;
  const {credentials} = merchant;
  const {id} = await expectSuccess(
    office.client.post(listPath, {name: 'Second', credentials}),
  );
  const path = `${listPath}/${id}`;
  return {
    ...office,
    merchant,
    credentials,
    unknownCredentials: {...credentials, [SECRET_FIELDS[psp]]: 'sk_unknown'},
    listPath,
    path,
    testConnection: () =>
      expectSuccess(office.client.get(`${path}/connection`)),
  };
}

describe.each(Object.keys(SECRET_FIELDS))('a %s account', psp => {
  test('passes the connection test and lists its readers', async () => {
    const {testConnection} = await addAccount(psp);

    expect(await testConnection()).toMatchObject({
      status: 'connected',
      isSandbox: true,
      readers: [{label: 'Window 1'}],
    });
  });

  test('reports credentials that the processor rejects', async () => {
    const {client, listPath, unknownCredentials} = await addAccount(psp);
    const {id} = await expectSuccess(
      client.post(listPath, {name: 'Typo', credentials: unknownCredentials}),
    );

    expect(await client.get(`${listPath}/${id}/connection`)).toMatchObject({
      body: {status: 'rejected', readers: []},
    });
  });

  test('pairs a reader', async () => {
    const {client, path, testConnection} = await addAccount(psp);

    const pairing = await expectSuccess(
      client.post(`${path}/readers`, {
        label: 'Window 2',
        pairingCode: 'abc-def',
      }),
    );

    expect(pairing.deviceCode).toEqual(
      psp === 'square' ? expect.any(String) : null,
    );
    expect((await testConnection()).readers).toContainEqual(
      expect.objectContaining({label: 'Window 2'}),
    );
  });

  test('exposes its secret in no response, table or audit entry', async () => {
    const account = await addAccount(psp);
    const {client, path, credentials} = account;
    await expectSuccess(client.put(path, {name: 'Renamed', credentials}));

    const output = JSON.stringify([
      await account.listItems(account.listPath),
      await account.testConnection(),
      await account.listAuditEntries(),
      await server.query('SELECT * FROM processor_accounts'),
    ]);

    expect(output).not.toContain(credentials[SECRET_FIELDS[psp]]);
  });
});

describe('processor account changes', () => {
  test('an outage fails the connection test without rejecting the credentials', async () => {
    const {merchant, testConnection} = await addAccount();
    merchant.configure({fault: 'outage'});

    expect(await testConnection()).toMatchObject({status: 'failed'});
  });

  test('renaming keeps the credentials', async () => {
    const {client, path, testConnection} = await addAccount();

    await expectSuccess(client.put(path, {name: 'Renamed'}));

    expect(await testConnection()).toMatchObject({status: 'connected'});
  });

  test('working credentials replace the stored ones at once', async () => {
    const {client, path, testConnection} = await addAccount();
    await testConnection();
    const {credentials} = server.fakes.createMerchant({
      psp: 'stripe',
      readerLabels: ['Lobby'],
    });

    await expectSuccess(client.put(path, {name: 'Second', credentials}));

    expect(await testConnection()).toMatchObject({readers: [{label: 'Lobby'}]});
  });

  test('rejected credentials do not replace working ones', async () => {
    const {client, path, unknownCredentials, testConnection} =
      await addAccount();

    const response = await client.put(path, {
      name: 'Second',
      credentials: unknownCredentials,
    });

    expect(response.body.code).toBe('connection_failed');
    expect(await testConnection()).toMatchObject({status: 'connected'});
  });

  test("another processor's credentials are refused", async () => {
    const {client, path} = await addAccount();
    const {credentials} = server.fakes.createMerchant({psp: 'paypal'});

    expect(await client.put(path, {name: 'Second', credentials})).toMatchObject(
      {status: 400, body: {field: 'credentials.psp'}},
    );
  });

  test('a wrong pairing code is reported on its field', async () => {
    const {client, path} = await addAccount();

    expect(
      await client.post(`${path}/readers`, {
        label: 'Window 2',
        pairingCode: 'invalid',
      }),
    ).toMatchObject({
      status: 422,
      body: {code: 'pairing_failed', field: 'pairingCode'},
    });
  });

  test('an unused account can be deleted', async () => {
    const {client, path, listPath, listItems} = await addAccount();

    await expectSuccess(client.delete(path));

    expect(await listItems(listPath)).toMatchObject([{name: 'Main account'}]);
  });

  test("an event's account cannot be deleted", async () => {
    const {client, listPath, processorAccountId} = await addAccount();

    expect(
      await client.delete(`${listPath}/${processorAccountId}`),
    ).toMatchObject({status: 409, body: {code: 'in_use'}});
  });
});
