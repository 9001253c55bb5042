import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';
import {createSettingsOffice} from './settingsFixtures.ts';

const server = useTestServer();

async function createOffice() {
  const office = await createSettingsOffice(server);
  const staffPath = `${office.organizationPath}/staff`;
  return {
    ...office,
    staffPath,
    invite: (email, role = 'box_office') =>
      office.client.post(staffPath, {email, role}),
  };
}

const createEmail = () => `${randomUUID()}@example.com`;

describe('invitations', () => {
  test('add the member under the normalized address', async () => {
    const {invite, listItems, staffPath} = await createOffice();

    await expectSuccess(invite(' Dana.Kim@Example.com ', 'supervisor'));

    expect(await listItems(staffPath)).toContainEqual(
      expect.objectContaining({
        email: 'dana.kim@example.com',
        role: 'supervisor',
      }),
    );
  });

  test('send one e-mail', async () => {
    const {invite} = await createOffice();
    const email = createEmail();

    await expectSuccess(invite(email));
    await server.runJobs();

    expect(server.sentEmails).toMatchObject([{to: email}]);
  });

  test('can be sent again', async () => {
    const {client, staffPath, signInAs} = await createOffice();
    const {userId, email} = await signInAs('box_office');

    await expectSuccess(client.post(`${staffPath}/${userId}/invitations`));
    await server.runJobs();

    expect(server.sentEmails).toMatchObject([{to: email}]);
  });

  test('give an existing user a second organization', async () => {
    const {invite} = await createOffice();
    const otherOffice = await createOffice();

    await expectSuccess(invite(otherOffice.client.email));

    expect(await otherOffice.listItems('/memberships')).toHaveLength(2);
  });

  test('are refused for a current member', async () => {
    const {invite, client} = await createOffice();

    expect(await invite(client.email)).toMatchObject({
      status: 409,
      body: {code: 'already_exists', field: 'email'},
    });
  });

  test('are refused past the hourly limit', async () => {
    const {invite, orgId} = await createOffice();
    await expectSuccess(invite(createEmail()));
    await server.query(
      'UPDATE rate_limits SET attempt_count = 300 WHERE subject = $1',
      [orgId],
    );

    expect(await invite(createEmail())).toMatchObject({status: 429});
  });
});

describe('role changes and removal', () => {
  test('a changed role applies to the next request', async () => {
    const {client, staffPath, signInAs, eventId} = await createOffice();
    const operator = await signInAs('box_office');

    await expectSuccess(
      client.put(`${staffPath}/${operator.userId}`, {role: 'ticket_taker'}),
    );

    expect(await operator.get(`/events/${eventId}/ticket-types`)).toMatchObject(
      {status: 403},
    );
  });

  test('a removal applies to the next request', async () => {
    const {client, staffPath, signInAs, eventId} = await createOffice();
    const operator = await signInAs('box_office');

    await expectSuccess(client.delete(`${staffPath}/${operator.userId}`));

    expect(await operator.get(`/events/${eventId}`)).toMatchObject({
      status: 404,
    });
  });

  test('the last Full Admin cannot be removed', async () => {
    const {client, staffPath} = await createOffice();

    expect(await client.delete(`${staffPath}/${client.userId}`)).toMatchObject({
      status: 409,
      body: {code: 'last_full_admin'},
    });
  });

  test('the last Full Admin cannot take another role', async () => {
    const {client, staffPath} = await createOffice();

    expect(
      await client.put(`${staffPath}/${client.userId}`, {role: 'operations'}),
    ).toMatchObject({status: 409, body: {code: 'last_full_admin'}});
  });

  test('one Full Admin remains when all of them leave concurrently', async () => {
    const {client, staffPath, signInAs, orgId} = await createOffice();
    const admins = [
      client,
      ...(await Promise.all(
        Array.from({length: 7}, () => signInAs('full_admin')),
      )),
    ];

    await Promise.all(
      admins.map((admin, index) => {
        const path = `${staffPath}/${admin.userId}`;
        return index % 2
          ? admin.delete(path)
          : admin.put(path, {role: 'operations'});
      }),
    );

    expect(
      await server.query(
        `SELECT user_id FROM memberships WHERE org_id = $1 AND role = 'full_admin'`,
        [orgId],
      ),
    ).toHaveLength(1);
  });
});
