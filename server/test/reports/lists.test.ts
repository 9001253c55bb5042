import {beforeAll, describe, expect, test} from 'vitest';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {createBusyDay} from '../support/busyDay.ts';
import {buildCsv, createImporter} from '../support/imports.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
let office;

beforeAll(async () => {
  office = await createBusyDay(server);
});

function getAuditPage({client, orgId}, query = '') {
  return expectSuccess(
    client.get(`/organizations/${orgId}/audit-entries?${query}`),
  );
}

describe('the audit log', () => {
  const listEntries = async query => (await getAuditPage(office, query)).items;

  test('filters by action', async () => {
    expect(await listEntries('action=sale')).toMatchObject([
      {payload: {amountCents: 5720}},
      {payload: {amountCents: 10340}},
    ]);
  });

  test('filters by operator', async () => {
    const ticketTaker = await office.signInAs('ticket_taker');
    await ticketTaker.post(`/events/${office.eventId}/check-ins`, {
      scanId: 'scan-1',
      qrToken: 'B003',
    });

    expect(
      await listEntries(`operatorEmail=${ticketTaker.email}`),
    ).toMatchObject([{action: 'checkin', order: {number: 'W-2'}}]);
  });

  test('filters by an order number typed in lowercase', async () => {
    expect(await listEntries('orderNumber=w-1')).toMatchObject([
      {action: 'import', order: {number: 'W-1'}},
    ]);
  });

  test('filters by an order number typed without its hyphen', async () => {
    const [{order}] = await listEntries('action=sale');

    expect(
      await listEntries(
        `action=sale&orderNumber=${order.number.replace('-', '')}`,
      ),
    ).toMatchObject([{order}]);
  });

  test('filters by date', async () => {
    expect(await listEntries('to=2000-01-01')).toEqual([]);
  });

  test("shows times in an event's time zone", async () => {
    const [entry] = await listEntries(`eventId=${office.eventId}`);

    expect(entry.createdAt).toMatch(/-0[78]:00$/);
  });

  test('pages through entries of the same instant, each once', async () => {
    const other = await createBoxOffice(server);
    const rows = Array.from({length: 40}, (_, i) => `W${i},Day Pass,,,1,B${i}`);
    await createImporter(server, other).importFile(buildCsv(...rows));

    const first = await getAuditPage(other);
    const second = await getAuditPage(other, `cursor=${first.nextCursor}`);

    const ids = [...first.items, ...second.items].map(entry => entry.id);
    expect(ids).toHaveLength(41);
    expect(new Set(ids).size).toBe(41);
  });

  test("lists only the organization's operators", async () => {
    const other = await createBoxOffice(server);
    await other.sellTickets();

    const {body} = await other.client.get(
      `/organizations/${other.orgId}/audit-operators`,
    );

    expect(body.items).toEqual([{email: other.client.email}]);
  });

  test('is refused to a supervisor', async () => {
    const supervisor = await office.signInAs('supervisor');

    const {status} = await supervisor.get(
      `/organizations/${office.orgId}/audit-entries`,
    );

    expect(status).toBe(403);
  });
});

describe('the order list', () => {
  async function listNumbers(query) {
    const {items} = await expectSuccess(
      office.client.get(`/events/${office.eventId}/orders?${query}`),
    );
    return items.map(order => order.number);
  }

  test('filters by channel', async () => {
    expect(await listNumbers('channel=online')).toEqual(['W-2', 'W-1']);
  });

  test('filters by status', async () => {
    expect(await listNumbers('status=partially_refunded')).toEqual([
      office.promoOrder.number,
    ]);
  });
});
