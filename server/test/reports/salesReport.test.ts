import {beforeAll, describe, expect, test} from 'vitest';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {createBusyDay, getReport} from '../support/busyDay.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

describe('a day with every kind of transaction', () => {
  let office;
  let report;

  beforeAll(async () => {
    office = await createBusyDay(server);
    report = await getReport(office);
  });

  test('totals the counter without imported or unpaid orders', () => {
    expect(report.totals).toEqual({
      transactionCount: 2,
      salesCents: 16060,
      exchangeCollectionsCents: 3300,
      refundsCents: 1000,
      exchangeCreditsCents: 3300,
      netCents: 15060,
    });
  });

  test("agrees with the app's summary", async () => {
    const summary = await expectSuccess(
      office.client.get(`/events/${office.eventId}/summary`),
    );
    const today = summary.generatedAt.slice(0, 10);

    const {totals} = await getReport(office, `from=${today}&to=${today}`);

    expect(summary).toMatchObject(totals);
  });

  test('breaks sales down into prices, discounts, fees and tax', () => {
    expect(report.breakdown).toMatchObject({
      subtotalCents: 15000,
      discountCents: 1000,
      serviceFeeCents: 600,
      addedTaxCents: 1460,
      includedTaxCents: 0,
    });
  });

  test('splits the net by payment method', () => {
    expect(report.methods).toEqual([
      {
        method: 'card_present',
        collectedCents: 17360,
        returnedCents: 1000,
        netCents: 16360,
      },
      {
        method: 'voucher',
        collectedCents: 2000,
        returnedCents: 3300,
        netCents: -1300,
      },
    ]);
  });

  test('counts tickets as sold, with imported ones apart', () => {
    expect(report.ticketTypes).toMatchObject([
      {
        name: 'Day Pass',
        ticketCount: 3,
        salesCents: 16060,
        importedTicketCount: 3,
        importedCents: 12550,
      },
    ]);
  });
});

test('counts a sale on its day and hour in the time zone of the event', async () => {
  const office = await createBoxOffice(server);
  const {id} = await office.sellTickets();
  await server.query(
    `UPDATE orders SET paid_at = '2027-07-11T06:30Z' WHERE id = $1`,
    [id],
  );

  const {days, hours} = await getReport(
    office,
    'from=2027-07-10&to=2027-07-10',
  );

  expect(days).toMatchObject([{date: '2027-07-10', salesCents: 5000}]);
  expect(hours).toEqual([{hour: 23, netCents: 5000}]);
});

test('reports zeros for a period without sales', async () => {
  const office = await createBoxOffice(server);
  await office.sellTickets();

  expect(await getReport(office, 'to=2000-01-01')).toMatchObject({
    totals: {netCents: 0},
    days: [],
    methods: [],
    ticketTypes: [],
  });
});

test('charges a refund to the operator who requested it', async () => {
  const office = await createBoxOffice(server);
  const order = await office.sellTickets();
  const supervisor = await office.signInAs('supervisor');
  await supervisor.post(`/orders/${order.id}/refunds`, {
    destination: 'voucher',
    amountCents: 3000,
    reason: 'Late',
  });

  expect((await getReport(office)).operators).toMatchObject([
    {email: office.client.email, netCents: 5000},
    {email: supervisor.email, netCents: -3000},
  ]);
});

test('keeps inclusive tax apart from added tax', async () => {
  const office = await createBoxOffice(server, {
    event: {taxMode: 'inclusive', taxRate: 0.1},
    ticketType: {priceCents: 5500},
  });
  await office.sellTickets();

  expect((await getReport(office)).breakdown).toMatchObject({
    includedTaxCents: 500,
    addedTaxCents: 0,
  });
});

test.each([
  'from=2027-07-11&to=2027-07-10',
  'from=2027-02-30',
  'to=0000-01-01',
])('refuses the period %s', async query => {
  const {client, eventId} = await createBoxOffice(server);

  const {status} = await client.get(`/events/${eventId}/sales-report?${query}`);

  expect(status).toBe(400);
});

test.each([
  ['operations', 200],
  ['supervisor', 403],
])('answers role %s with %i', async (role, status) => {
  const office = await createBoxOffice(server);
  const client = await office.signInAs(role);

  const response = await client.get(`/events/${office.eventId}/sales-report`);

  expect(response.status).toBe(status);
});
