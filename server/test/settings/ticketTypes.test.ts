import {describe, expect, test} from 'vitest';
import {expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';
import {createSettingsOffice, TICKET_TYPE} from './settingsFixtures.ts';

const server = useTestServer();

async function createOffice() {
  const office = await createSettingsOffice(server);
  const listPath = `${office.eventPath}/ticket-types`;
  return {
    ...office,
    listPath,
    itemPath: `${listPath}/${office.ticketTypeId}`,
    listOnSale: () =>
      office.listItems(`/events/${office.eventId}/ticket-types`),
  };
}

describe('ticket type settings', () => {
  test('puts a new ticket type on sale', async () => {
    const office = await createOffice();

    await office.createItem('ticket-types', TICKET_TYPE);

    expect(await office.listOnSale()).toMatchObject([
      {name: 'Day Pass'},
      {name: 'Weekend Pass', priceCents: 12000, remainingCount: 100},
    ]);
  });

  test('stores null stock as unlimited', async () => {
    const {client, itemPath, listOnSale} = await createOffice();

    await expectSuccess(client.patch(itemPath, {stock: null}));

    expect(await listOnSale()).toMatchObject([{remainingCount: null}]);
  });

  test('keeps the fields that a change omits', async () => {
    const office = await createOffice();
    const input = {...TICKET_TYPE, waiverUrl: 'https://example.com/waiver'};
    const path = await office.createItem('ticket-types', input);

    await expectSuccess(office.client.patch(path, {priceCents: 9000}));

    expect((await office.listItems(office.listPath))[1]).toMatchObject({
      ...input,
      priceCents: 9000,
    });
  });

  test('refuses stock below the sold and reserved count', async () => {
    const {client, itemPath, sellTickets, createOrder} = await createOffice();
    await sellTickets({quantity: 2});
    await createOrder();

    expect(await client.patch(itemPath, {stock: 2})).toMatchObject({
      status: 409,
      body: {code: 'stock_below_sold', field: 'stock'},
    });
  });

  test('accepts stock equal to the sold count', async () => {
    const {client, itemPath, sellTickets, listOnSale} = await createOffice();
    await sellTickets({quantity: 2});

    await expectSuccess(client.patch(itemPath, {stock: 2}));

    expect(await listOnSale()).toMatchObject([{remainingCount: 0}]);
  });

  test('leaves a sold order at its price', async () => {
    const {client, itemPath, sellTickets, getOrder} = await createOffice();
    const order = await sellTickets();

    await expectSuccess(client.patch(itemPath, {priceCents: 12000}));

    expect(await getOrder(order.id)).toMatchObject({
      billing: {totals: {totalCents: 5000}},
    });
  });

  test('refuses a name that differs from another only in case and spaces', async () => {
    const {client, listPath} = await createOffice();

    expect(
      await client.post(listPath, {...TICKET_TYPE, name: ' day PASS '}),
    ).toMatchObject({
      status: 409,
      body: {code: 'already_exists', field: 'name'},
    });
  });

  test.each([
    'http://example.com/waiver',
    'javascript:alert(1)',
    'example.com',
    'https://',
    'https://user@example.com/',
  ])('refuses the waiver URL %s', async waiverUrl => {
    const {client, listPath} = await createOffice();

    expect(
      await client.post(listPath, {...TICKET_TYPE, waiverUrl}),
    ).toMatchObject({status: 400, body: {field: 'waiverUrl'}});
  });

  test('deletes a ticket type that was never ordered', async () => {
    const {client, itemPath, listPath, listItems} = await createOffice();

    await expectSuccess(client.delete(itemPath));

    expect(await listItems(listPath)).toEqual([]);
  });

  test('refuses to delete a ticket type that was sold', async () => {
    const {client, itemPath, sellTickets} = await createOffice();
    await sellTickets();

    expect(await client.delete(itemPath)).toMatchObject({
      status: 409,
      body: {code: 'in_use'},
    });
  });

  test('takes an archived ticket type off sale and keeps its tickets valid', async () => {
    const {client, itemPath, sellTickets, scanTicket, listOnSale} =
      await createOffice();
    const {tickets} = await sellTickets();

    await expectSuccess(
      client.put(`${itemPath}/archive-state`, {isArchived: true}),
    );

    expect(await listOnSale()).toEqual([]);
    expect(await scanTicket(tickets[0].qrToken)).toMatchObject({
      result: 'valid',
    });
  });
});
