import {parse} from 'csv-parse/sync';
import {beforeAll, describe, expect, test} from 'vitest';
import {writeCsv} from '../../src/modules/exports/writeCsv.ts';
import {addAfterSaleSteps} from '../support/afterSale.ts';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {createBusyDay, getReport} from '../support/busyDay.ts';
import {buildCsv, createImporter} from '../support/imports.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

const DATASETS = ['orders', 'tickets', 'payments', 'refunds', 'audit_entries'];

async function createLink(office, request = {}, client = office.client) {
  const {url} = await expectSuccess(
    client.post(`/events/${office.eventId}/exports`, {
      dataset: 'orders',
      ...request,
    }),
  );
  return url;
}

const openLink = url => server.createClient().get(url);

async function downloadCsv(office, request) {
  return expectSuccess(openLink(await createLink(office, request)));
}

async function listRows(office, dataset, request = {}) {
  const file = await downloadCsv(office, {dataset, ...request});
  return parse(file, {bom: true, columns: true});
}

function sumCents(rows, column) {
  return rows.reduce((sum, row) => sum + Math.round(row[column] * 100), 0);
}

async function importRows(...rows: string[]) {
  const office = await createBoxOffice(server);
  await createImporter(server, office).importFile(buildCsv(...rows));
  return office;
}

test('a refund that failed after success counts in no export, report or summary', async () => {
  const office = addAfterSaleSteps(server, await createBoxOffice(server));
  const order = await office.sellTickets();
  await office.refundOrder(order.id);

  await office.failSucceededRefund();

  const expectedTotals = {refundsCents: 0, netCents: 5000};
  expect(await office.getSummary()).toMatchObject(expectedTotals);
  expect((await getReport(office)).totals).toMatchObject(expectedTotals);
  expect(await listRows(office, 'orders')).toMatchObject([{Net: '50.00'}]);
  expect(await listRows(office, 'refunds')).toMatchObject([
    {Status: 'failed', Returned: '0.00'},
  ]);
});

describe('a day with every kind of transaction', () => {
  let office;
  let totals;

  beforeAll(async () => {
    office = await createBusyDay(server);
    ({totals} = await getReport(office));
  });

  async function listCounterRows(dataset) {
    const rows = await listRows(office, dataset);
    return rows.filter(row => row.Channel === 'box_office');
  }

  test("gives the report's net as the sum of the orders", async () => {
    const rows = await listCounterRows('orders');

    expect(sumCents(rows, 'Net')).toBe(totals.netCents);
  });

  test("gives the report's sales as the sum of the sold tickets", async () => {
    const rows = await listCounterRows('tickets');
    const soldRows = rows.filter(row => row['Issued by'] === 'sale');

    expect(sumCents(soldRows, 'Share of total')).toBe(totals.salesCents);
  });

  test("gives the report's collections as the sum of the payments", async () => {
    const rows = await listCounterRows('payments');

    expect(sumCents(rows, 'Collected')).toBe(
      totals.salesCents + totals.exchangeCollectionsCents,
    );
  });

  test("gives the report's refunds and credits as the sum of the refunds", async () => {
    const rows = await listRows(office, 'refunds');

    expect(sumCents(rows, 'Returned')).toBe(
      totals.refundsCents + totals.exchangeCreditsCents,
    );
  });

  test.each(DATASETS)(
    'has no QR token or voucher code in %s',
    async dataset => {
      const secrets = await server.query(
        'SELECT qr_token AS text FROM tickets UNION SELECT code FROM vouchers',
      );

      const file = await downloadCsv(office, {dataset});

      expect(secrets.filter(({text}) => file.includes(text))).toEqual([]);
    },
  );

  test.each(DATASETS)('has no %s outside the period', async dataset => {
    expect(await listRows(office, dataset, {to: '2000-01-01'})).toEqual([]);
    expect(await listRows(office, dataset, {from: '2999-01-01'})).toEqual([]);
  });

  test.each(DATASETS)("has no other organization's %s", async dataset => {
    expect(await listRows(await createBoxOffice(server), dataset)).toEqual([]);
  });
});

describe('in a spreadsheet', () => {
  test('starts with a byte order mark and ends rows with CRLF', async () => {
    const file = await downloadCsv(await createBoxOffice(server), {});

    expect(file).toMatch(/^\uFEFFOrder number,.*,Net\r\n$/);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '007', '12E5', '3-14'])(
    'keeps %s as text',
    async text => {
      const office = await createBoxOffice(server);
      await office.sellTickets({holders: [{name: text}]});

      const [row] = await listRows(office, 'tickets');

      expect(row.Holder).toBe(`'${text}`);
    },
  );

  test('keeps accents, quotes and separators', async () => {
    const office = await importRows('W-1,Day Pass,"Zoë ""Z"", Jr.",,5,B1');

    const [row] = await listRows(office, 'tickets');

    expect(row.Holder).toBe('Zoë "Z", Jr.');
  });

  test('writes decimal commas with semicolons', async () => {
    const office = await importRows('W-1,Day Pass,,,45.5,B1');

    const file = await downloadCsv(office, {delimiter: 'semicolon'});

    const [row] = parse(file, {bom: true, columns: true, delimiter: ';'});
    expect(row.Total).toBe('45,50');
  });

  test("writes times in the event's time zone", async () => {
    const office = await importRows('W-1,Day Pass,,,5,B1');
    await server.query(
      `UPDATE orders SET paid_at = '2027-07-11T06:30Z' WHERE event_id = $1`,
      [office.eventId],
    );

    const [row] = await listRows(office, 'orders');

    expect(row['Paid at']).toBe('2027-07-10 23:30:00');
  });
});

describe('a large export', () => {
  let office;

  beforeAll(async () => {
    office = await importRows(
      ...Array.from(
        {length: 1800},
        (_, index) => `W-${index % 600},Day Pass,,,1,B${index}`,
      ),
    );
  });

  test.each([
    ['orders', 'Order number', 600],
    ['tickets', 'Ticket ID', 1800],
    ['payments', 'Payment ID', 600],
    ['audit_entries', 'Entry ID', 601],
  ])('has each of the %s once', async (dataset, idColumn, rowCount) => {
    const ids = (await listRows(office, dataset)).map(row => row[idColumn]);

    expect([ids.length, new Set(ids).size]).toEqual([rowCount, rowCount]);
  });

  test('holds no connection while the client is not reading', async () => {
    const batches = writeCsv(server.pool, {
      ...office,
      timezone: 'UTC',
      request: {dataset: 'tickets'},
    });

    await batches.next();
    await batches.next();

    expect(server.pool.idleCount).toBe(server.pool.totalCount);
  });
});

describe('a download link', () => {
  test('names the file after the event', async () => {
    const office = await createBoxOffice(server, {event: {name: 'Fête "27"'}});

    const {headers} = await openLink(await createLink(office));

    expect(headers['content-disposition']).toBe(
      'attachment; filename="fete-27-orders.csv"',
    );
  });

  test('works once', async () => {
    const url = await createLink(await createBoxOffice(server));
    await expectSuccess(openLink(url));

    expect((await openLink(url)).status).toBe(404);
  });

  test('expires', async () => {
    const url = await createLink(await createBoxOffice(server));
    await server.query('UPDATE export_links SET expires_at = now()');

    expect((await openLink(url)).status).toBe(404);
  });

  test('stops working when its requester loses the permission', async () => {
    const office = await createBoxOffice(server);
    const client = await office.signInAs('operations');
    const url = await createLink(office, {}, client);
    await server.query(
      `UPDATE memberships SET role = 'box_office' WHERE user_id = $1`,
      [client.userId],
    );

    expect((await openLink(url)).status).toBe(404);
  });

  test('is refused to a supervisor', async () => {
    const office = await createBoxOffice(server);
    const client = await office.signInAs('supervisor');

    const {status} = await client.post(`/events/${office.eventId}/exports`, {
      dataset: 'orders',
    });

    expect(status).toBe(403);
  });
});
