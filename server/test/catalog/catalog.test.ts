import {describe, expect, test} from 'vitest';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

async function listItems({client}, url) {
  return (await client.get(url)).body.items;
}

function deactivateTicketType(id) {
  return server.query('UPDATE ticket_types SET active = false WHERE id = $1', [
    id,
  ]);
}

describe('GET /organizations/{id}/events', () => {
  test("counts each event's ticket types", async () => {
    const office = await createBoxOffice(server);
    await office.addEvent({name: 'Winter Gala'});

    expect(
      await listItems(office, `/organizations/${office.orgId}/events`),
    ).toMatchObject([
      {name: 'Spring Expo', ticketTypeCount: 1},
      {name: 'Winter Gala', ticketTypeCount: 0},
    ]);
  });

  test('leaves out an archived event', async () => {
    const office = await createBoxOffice(server);
    await server.query('UPDATE events SET archived_at = now() WHERE id = $1', [
      office.eventId,
    ]);

    expect(
      await listItems(office, `/organizations/${office.orgId}/events`),
    ).toEqual([]);
  });
});

describe('GET /events/{id}/ticket-types', () => {
  const listTicketTypes = office =>
    listItems(office, `/events/${office.eventId}/ticket-types`);

  test('subtracts reserved tickets from the stock', async () => {
    const office = await createBoxOffice(server, {ticketType: {stock: 10}});
    await office.createOrder({quantity: 3});

    expect(await listTicketTypes(office)).toMatchObject([{remainingCount: 7}]);
  });

  test('gives null for unlimited stock', async () => {
    const office = await createBoxOffice(server);

    expect(await listTicketTypes(office)).toMatchObject([
      {remainingCount: null},
    ]);
  });

  test('leaves out an inactive ticket type', async () => {
    const office = await createBoxOffice(server);
    await deactivateTicketType(office.ticketTypeId);

    expect(await listTicketTypes(office)).toEqual([]);
  });
});

describe('GET /events/{id}/guests', () => {
  test('links a guest to ticket types on sale only', async () => {
    const office = await createBoxOffice(server);
    await deactivateTicketType(await office.addTicketType({name: 'Retired'}));
    await server.query(
      `WITH guest AS (INSERT INTO guests (event_id, name) VALUES ($1, 'Mara Quill') RETURNING id)
       INSERT INTO guest_ticket_types
       SELECT guest.id, ticket_types.id FROM guest, ticket_types WHERE event_id = $1`,
      [office.eventId],
    );

    expect(
      await listItems(office, `/events/${office.eventId}/guests`),
    ).toMatchObject([
      {name: 'Mara Quill', ticketTypeIds: [office.ticketTypeId]},
    ]);
  });
});

describe('GET /events/{id}/sessions', () => {
  test("gives times with the event's UTC offset", async () => {
    const office = await createBoxOffice(server);
    await server.query(
      `INSERT INTO sessions (event_id, title, starts_at, ends_at)
       VALUES ($1, 'Late Show', '2027-07-11T06:30Z', '2027-07-11T07:30Z')`,
      [office.eventId],
    );

    expect(
      await listItems(office, `/events/${office.eventId}/sessions`),
    ).toMatchObject([{startsAt: '2027-07-10T23:30:00-07:00'}]);
  });
});
