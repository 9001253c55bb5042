import {describe, expect, test} from 'vitest';
import {expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';
import {createSettingsOffice, GUEST, SESSION} from './settingsFixtures.ts';

const server = useTestServer();

describe.each([
  ['guests', GUEST],
  ['sessions', SESSION],
])('%s', (collection, input) => {
  async function createLinkedItem() {
    const office = await createSettingsOffice(server);
    const itemPath = await office.createItem(collection, {
      ...input,
      ticketTypeIds: [office.ticketTypeId],
    });
    const listCatalog = () =>
      office.listItems(`/events/${office.eventId}/${collection}`);
    return {...office, itemPath, listCatalog};
  }

  test('an update replaces the ticket types', async () => {
    const {client, itemPath, addTicketType, listCatalog} =
      await createLinkedItem();
    const ticketTypeIds = [await addTicketType({name: 'VIP'})];

    await expectSuccess(client.patch(itemPath, {ticketTypeIds}));

    expect(await listCatalog()).toMatchObject([{ticketTypeIds}]);
  });

  test('an update without ticketTypeIds keeps the ticket types', async () => {
    const {client, itemPath, ticketTypeId, listCatalog} =
      await createLinkedItem();

    await expectSuccess(
      client.patch(itemPath, {...input, ticketTypeIds: undefined}),
    );

    expect(await listCatalog()).toMatchObject([
      {ticketTypeIds: [ticketTypeId]},
    ]);
  });

  test('a link to an archived ticket type survives an update', async () => {
    const {client, itemPath, eventPath, ticketTypeId, listCatalog} =
      await createLinkedItem();
    const archivePath = `${eventPath}/ticket-types/${ticketTypeId}/archive-state`;
    await expectSuccess(client.put(archivePath, {isArchived: true}));

    await expectSuccess(client.patch(itemPath, input));
    await expectSuccess(client.put(archivePath, {isArchived: false}));

    expect(await listCatalog()).toMatchObject([
      {ticketTypeIds: [ticketTypeId]},
    ]);
  });

  test("another event's ticket type is refused", async () => {
    const {client, itemPath} = await createLinkedItem();
    const {ticketTypeId} = await createSettingsOffice(server);

    expect(
      await client.patch(itemPath, {ticketTypeIds: [ticketTypeId]}),
    ).toMatchObject({status: 404, body: {field: 'ticketTypeIds'}});
  });

  test('a deleted item leaves the catalog', async () => {
    const {client, itemPath, listCatalog} = await createLinkedItem();

    await expectSuccess(client.delete(itemPath));

    expect(await listCatalog()).toEqual([]);
  });
});

describe('guest photos', () => {
  const photoUrl = 'https://example.com/mara.jpg';

  test.each([
    ['keeps the photo when photoUrl is absent', {}, photoUrl],
    ['removes the photo when photoUrl is null', {photoUrl: null}, null],
  ])('an update %s', async (_name, changes, expectedUrl) => {
    const office = await createSettingsOffice(server);
    const path = await office.createItem('guests', {...GUEST, photoUrl});

    await expectSuccess(office.client.patch(path, changes));

    expect(
      await office.listItems(`/events/${office.eventId}/guests`),
    ).toMatchObject([{photoUrl: expectedUrl}]);
  });

  test('an update of the photo keeps the name', async () => {
    const office = await createSettingsOffice(server);
    const path = await office.createItem('guests', GUEST);

    await expectSuccess(office.client.patch(path, {photoUrl}));

    expect(
      await office.listItems(`/events/${office.eventId}/guests`),
    ).toMatchObject([{name: GUEST.name, photoUrl}]);
  });

  test('a photo URL must use HTTPS', async () => {
    const {client, eventPath} = await createSettingsOffice(server);

    expect(
      await client.post(`${eventPath}/guests`, {
        ...GUEST,
        photoUrl: 'http://example.com/mara.jpg',
      }),
    ).toMatchObject({status: 400, body: {field: 'photoUrl'}});
  });
});

describe('session times', () => {
  test("are read in the event's time zone", async () => {
    const office = await createSettingsOffice(server);

    await office.createItem('sessions', SESSION);

    expect(
      await office.listItems(`/events/${office.eventId}/sessions`),
    ).toMatchObject([{startsAt: '2027-07-10T18:30:00-07:00'}]);
  });

  test('an update of the end keeps the title and the start', async () => {
    const office = await createSettingsOffice(server);
    const path = await office.createItem('sessions', SESSION);

    await expectSuccess(
      office.client.patch(path, {endsAt: '2027-07-10T21:00'}),
    );

    expect(
      await office.listItems(`/events/${office.eventId}/sessions`),
    ).toMatchObject([
      {
        title: SESSION.title,
        startsAt: '2027-07-10T18:30:00-07:00',
        endsAt: '2027-07-10T21:00:00-07:00',
      },
    ]);
  });

  test('refuse a start after the stored end', async () => {
    const {client, createItem} = await createSettingsOffice(server);
    const path = await createItem('sessions', SESSION);

    expect(
      await client.patch(path, {startsAt: '2027-07-10T20:00'}),
    ).toMatchObject({status: 422, body: {code: 'ends_before_start'}});
  });

  test.each([
    [
      'a time skipped by daylight saving',
      {startsAt: '2027-03-14T02:30'},
      'startsAt',
    ],
    [
      'a date that is not in the calendar',
      {startsAt: '2027-02-30T10:00'},
      'startsAt',
    ],
    ['an end at the start', {endsAt: SESSION.startsAt}, 'endsAt'],
  ])('refuse %s', async (_name, changes, field) => {
    const {client, eventPath} = await createSettingsOffice(server);

    expect(
      await client.post(`${eventPath}/sessions`, {...SESSION, ...changes}),
    ).toMatchObject({body: {field}});
  });
});
