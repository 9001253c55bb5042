import {describe, expect, test} from 'vitest';
import {getSummary} from '../../src/modules/summary/getSummary.ts';
import {useAfterSaleServer} from '../support/afterSale.ts';

const {server, createOffice, createSale} = useAfterSaleServer();

test('a day without sales is all zeros', async () => {
  const office = await createOffice();

  expect(await office.getSummary()).toMatchObject({
    netCents: 0,
    transactionCount: 0,
    ticketCount: 0,
    refundCount: 0,
    salesByHour: [],
    topTicketTypes: [],
  });
});

test('selling 10000 and refunding 3000 nets 7000', async () => {
  const {office, order} = await createSale({}, {quantity: 2});

  await office.refundOrder(order.id, {amountCents: 3000});

  expect(await office.getSummary()).toMatchObject({
    netCents: 7000,
    salesCents: 10000,
    transactionCount: 1,
    ticketCount: 2,
    refundsCents: 3000,
    refundCount: 1,
  });
});

test('exchanges change the net, but not transactions or refunds', async () => {
  const {office, order} = await createSale({}, {quantity: 2});

  await office.exchangeToPrice(order.tickets[0].id, 4500);
  const {id} = await office.exchangeToPrice(order.tickets[1].id, 7000);
  await office.payOrder(order.id, {exchangeId: id});

  expect(await office.getSummary()).toMatchObject({
    netCents: 11500,
    exchangeCollectionsCents: 2000,
    exchangeCreditsCents: 500,
    transactionCount: 1,
    refundsCents: 0,
  });
});

test('a refund that spans payments counts once', async () => {
  const office = await createOffice();

  await office.refundOrder((await office.sellWithVoucher(3000)).id);

  expect(await office.getSummary()).toMatchObject({
    refundsCents: 5000,
    refundCount: 1,
  });
});

test('unpaid orders, unpaid exchanges and pending refunds do not count', async () => {
  const {office, order, ticket} = await createSale();
  office.merchant.configure({refundOutcome: 'pending'});

  await office.createOrder();
  await office.exchangeToPrice(ticket.id, 7000);
  await office.refundOrder(order.id, {amountCents: 1000});

  expect(await office.getSummary()).toMatchObject({
    netCents: 5000,
    transactionCount: 1,
  });
});

test('an imported sale does not count, but its refund at the counter does', async () => {
  const office = await createOffice();

  await office.refundOrder((await office.addOnlineOrder(4000)).id);

  expect(await office.getSummary()).toMatchObject({
    netCents: -4000,
    transactionCount: 0,
  });
});

test('the top five ticket types are ranked, and all tickets are counted', async () => {
  const office = await createOffice();
  const lines = [];
  for (let quantity = 1; quantity <= 6; quantity++) {
    const ticketTypeId = await office.addTicketType({name: `Tier ${quantity}`});
    lines.push({ticketTypeId, quantity});
  }
  await office.sellTickets({lines});

  const {ticketCount, topTicketTypes} = await office.getSummary();

  expect(ticketCount).toBe(21);
  expect(topTicketTypes).toMatchObject(
    [6, 5, 4, 3, 2].map(count => ({name: `Tier ${count}`, ticketCount: count})),
  );
});

describe("the event's day", () => {
  /** Sells one ticket at each time, and returns a function that summarizes at a time. */
  async function sellAt(timezone, ...times) {
    const office = await createOffice({event: {timezone}});
    for (const time of times) {
      const {id} = await office.sellTickets();
      await server.query('UPDATE orders SET paid_at = $2 WHERE id = $1', [
        id,
        time,
      ]);
    }
    return time =>
      getSummary(server.pool, office.eventId, timezone, new Date(time));
  }

  test('has a sale at 06:30 UTC on the previous date in Los Angeles', async () => {
    const summarizeAt = await sellAt(
      'America/Los_Angeles',
      '2027-07-11T06:30Z',
    );

    expect((await summarizeAt('2027-07-10T23:59-07:00')).netCents).toBe(5000);
    expect((await summarizeAt('2027-07-11T00:00-07:00')).netCents).toBe(0);
  });

  test.each([
    [25, '2027-11-07T00:00-07:00', '2027-11-07T23:30-08:00'],
    [23, '2027-03-14T00:00-08:00', '2027-03-14T23:30-07:00'],
  ])('has %i hours when the clocks change', async (hourCount, first, last) => {
    const summarizeAt = await sellAt('America/Los_Angeles', first, last);

    const {netCents, salesByHour} = await summarizeAt(last);

    expect(netCents).toBe(10000);
    expect(salesByHour).toHaveLength(hourCount);
  });

  test('lists local hours from the first sale to now, empty ones too', async () => {
    const summarizeAt = await sellAt(
      'Asia/Kolkata',
      '2027-07-10T09:10+05:30',
      '2027-07-10T09:50+05:30',
    );

    const {salesByHour} = await summarizeAt('2027-07-10T10:05+05:30');

    expect(salesByHour).toEqual([
      {startsAt: new Date('2027-07-10T09:00+05:30'), salesCents: 10000},
      {startsAt: new Date('2027-07-10T10:00+05:30'), salesCents: 0},
    ]);
  });
});
