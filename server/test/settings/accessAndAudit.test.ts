import {describe, expect, test} from 'vitest';
import {expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';
import {
  createSettingsOffice,
  GUEST,
  PROMO_CODE,
  SESSION,
  TICKET_TYPE,
} from './settingsFixtures.ts';

const server = useTestServer();

/** An office with one item of each kind, and every change keyed by its audit name. */
async function createChanges() {
  const office = await createSettingsOffice(server);
  const {eventPath, organizationPath, eventInput} = office;
  const {credentials} = office.merchant;
  const accounts = `${organizationPath}/processor-accounts`;
  const {id: accountId} = await expectSuccess(
    office.client.post(accounts, {name: 'Spare', credentials}),
  );
  const account = `${accounts}/${accountId}`;
  const ticketType = `${eventPath}/ticket-types/${office.ticketTypeId}`;
  const guest = await office.createItem('guests', GUEST);
  const session = await office.createItem('sessions', SESSION);
  const promoCode = await office.createItem('promo-codes', PROMO_CODE);
  const member = `${organizationPath}/staff/${(await office.signInAs('box_office')).userId}`;

  const itemChanges = {
    ticket_type_updated: ['PATCH', ticketType, {name: 'Renamed'}],
    ticket_type_archived: [
      'PUT',
      `${ticketType}/archive-state`,
      {isArchived: true},
    ],
    ticket_type_deleted: ['DELETE', ticketType],
    guest_updated: ['PATCH', guest, GUEST],
    guest_deleted: ['DELETE', guest],
    session_updated: ['PATCH', session, SESSION],
    session_deleted: ['DELETE', session],
    promo_code_updated: ['PATCH', promoCode, PROMO_CODE],
    promo_code_archived: [
      'PUT',
      `${promoCode}/archive-state`,
      {isArchived: true},
    ],
    promo_code_deleted: ['DELETE', promoCode],
    staff_member_updated: ['PUT', member, {role: 'supervisor'}],
    staff_member_removed: ['DELETE', member],
    processor_account_updated: ['PUT', account, {name: 'Renamed'}],
    reader_paired: [
      'POST',
      `${account}/readers`,
      {label: 'Lobby', pairingCode: 'abc'},
    ],
    processor_account_deleted: ['DELETE', account],
  };
  const changes = {
    ...itemChanges,
    event_created: ['POST', `${organizationPath}/events`, eventInput],
    event_updated: ['PATCH', eventPath, {autoCheckin: true}],
    event_archived: ['PUT', `${eventPath}/archive-state`, {isArchived: true}],
    ticket_type_created: ['POST', `${eventPath}/ticket-types`, TICKET_TYPE],
    guest_created: ['POST', `${eventPath}/guests`, GUEST],
    session_created: ['POST', `${eventPath}/sessions`, SESSION],
    promo_code_created: ['POST', `${eventPath}/promo-codes`, PROMO_CODE],
    staff_member_invited: [
      'POST',
      `${organizationPath}/staff`,
      {email: 'new@example.com', role: 'box_office'},
    ],
    processor_account_created: ['POST', accounts, {name: 'New', credentials}],
  };
  return {office, changes, itemChanges, account};
}

async function collectStatuses(client, requests) {
  const statuses = new Set();
  for (const request of requests) {
    statuses.add((await client.sendRequest(...request)).status);
  }
  return [...statuses];
}

describe('settings access', () => {
  test.each(['ticket_taker', 'box_office', 'supervisor', 'operations'])(
    '%s can change nothing',
    async role => {
      const {office, changes} = await createChanges();

      expect(
        await collectStatuses(
          await office.signInAs(role),
          Object.values(changes),
        ),
      ).toEqual([403]);
    },
  );

  test('operations can list events, but not staff or processor accounts', async () => {
    const {signInAs, organizationPath} = await createSettingsOffice(server);
    const client = await signInAs('operations');

    const responses = await Promise.all(
      ['events', 'staff', 'processor-accounts'].map(path =>
        client.get(`${organizationPath}/${path}`),
      ),
    );

    expect(responses.map(({status}) => status)).toEqual([200, 403, 403]);
  });

  test("another organization's Full Admin finds nothing", async () => {
    const {changes} = await createChanges();
    const {client} = await createSettingsOffice(server);

    expect(await collectStatuses(client, Object.values(changes))).toEqual([
      404,
    ]);
  });

  test("an item is not found below another organization's path", async () => {
    const {office, itemChanges, account} = await createChanges();
    const other = await createSettingsOffice(server);
    const requests = [
      ...Object.values(itemChanges),
      ['GET', `${account}/connection`],
    ].map(([method, path, body]) => [
      method,
      path
        .replace(office.eventId, other.eventId)
        .replace(office.orgId, other.orgId),
      body,
    ]);

    expect(await collectStatuses(other.client, requests)).toEqual([404]);
  });
});

describe('settings audit', () => {
  test("each change writes one entry with the operator's e-mail", async () => {
    const {office, changes} = await createChanges();
    const setupEntryCount = (await office.listAuditEntries()).length;

    for (const request of Object.values(changes)) {
      await expectSuccess(office.client.sendRequest(...request));
    }

    expect(
      (await office.listAuditEntries()).slice(setupEntryCount),
    ).toMatchObject(
      Object.keys(changes).map(change => ({
        operatorEmail: office.client.email,
        payload: {change, name: expect.any(String)},
      })),
    );
  });

  test('a change is rolled back when its entry cannot be written', async () => {
    const {client, eventPath, eventId, listItems} =
      await createSettingsOffice(server);
    await server.query(
      `ALTER TABLE audit_entries ADD CHECK (payload->>'name' <> 'Unauditable')`,
    );

    const response = await client.post(`${eventPath}/guests`, {
      ...GUEST,
      name: 'Unauditable',
    });

    expect(response.status).toBe(500);
    expect(await listItems(`/events/${eventId}/guests`)).toEqual([]);
  });
});
