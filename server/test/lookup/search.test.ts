import {beforeAll, describe, expect, test} from 'vitest';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

function sendSearch({client, eventId}, resource, parameters) {
  const query = new URLSearchParams(parameters);
  return expectSuccess(client.get(`/events/${eventId}/${resource}?${query}`));
}

async function listAllPages(office, resource, parameters) {
  const items = [];
  let page = await sendSearch(office, resource, parameters);
  items.push(...page.items);
  while (page.nextCursor) {
    const cursor = page.nextCursor;
    page = await sendSearch(office, resource, {...parameters, cursor});
    items.push(...page.items);
  }
  return items;
}

let office;
let familyOrder;
let anonymousOrder;

beforeAll(async () => {
  office = await createBoxOffice(server);
  familyOrder = await office.sellTickets({
    quantity: 2,
    holders: [{name: 'José Núñez'}, {name: 'Mary-Jane O’Brien'}],
  });
  anonymousOrder = await office.sellTickets({customerEmail: 'ana@example.com'});
});

describe('order search', () => {
  async function findNumbers(query, searchedOffice = office) {
    const {items} = await sendSearch(searchedOffice, 'orders', {query});
    return items.map(order => order.number);
  }

  test.each(['jose nunez', 'NÚÑEZ josé', 'nun', "o'brien", 'brien jane'])(
    'finds a holder by "%s"',
    async query => {
      expect(await findNumbers(query)).toEqual([familyOrder.number]);
    },
  );

  test.each([' ANA@Example.com ', 'ana@', 'ana'])(
    'finds a buyer by "%s"',
    async query => {
      expect(await findNumbers(query)).toEqual([anonymousOrder.number]);
    },
  );

  test.each(['-', '', ' '])(
    'finds an order number typed with the separator "%s"',
    async separator => {
      const query = familyOrder.number.replace('-', separator).toLowerCase();

      expect(await findNumbers(query)).toEqual([familyOrder.number]);
    },
  );

  test('finds orders by the last four card digits', async () => {
    const {cardLast4} = familyOrder.billing.payments[0];

    expect(await findNumbers(cardLast4)).toContain(familyOrder.number);
  });

  test('lists the newest orders for an empty query', async () => {
    expect(await findNumbers('')).toEqual([
      anonymousOrder.number,
      familyOrder.number,
    ]);
  });

  test.each(['%', '_', '\\', "'", '!x & (y | z):*', '＆（', '•••• 0000'])(
    'treats "%s" as text',
    async query => {
      expect(await findNumbers(query)).toEqual([]);
    },
  );

  test('finds nothing of another event', async () => {
    const eventId = await office.addEvent();

    expect(await findNumbers('nunez', {...office, eventId})).toEqual([]);
  });

  test('pages through every order once', async () => {
    const busyOffice = await createBoxOffice(server);
    const orders = await Promise.all(
      Array.from({length: 35}, () => busyOffice.createOrder()),
    );

    const items = await listAllPages(busyOffice, 'orders', {});

    expect(items.map(({id}) => id).sort()).toEqual(
      orders.map(({id}) => id).sort(),
    );
  });
});

describe('ticket search', () => {
  async function findTicketIds(query) {
    const {items} = await sendSearch(office, 'tickets', {query});
    return items.map(ticket => ticket.id);
  }

  test("finds a holder's ticket without the order's other tickets", async () => {
    expect(await findTicketIds('nunez')).toEqual([familyOrder.tickets[0].id]);
  });

  test('finds all tickets of an order number', async () => {
    expect(await findTicketIds(familyOrder.number)).toEqual(
      familyOrder.tickets.map(({id}) => id),
    );
  });

  test("finds a ticket without a holder by its buyer's e-mail", async () => {
    expect(await findTicketIds(' ANA@Example.com ')).toEqual([
      anonymousOrder.tickets[0].id,
    ]);
  });

  test('pages through every ticket once', async () => {
    const busyOffice = await createBoxOffice(server);
    const cart = {quantity: 20, customerEmail: 'group@example.com'};
    const older = await busyOffice.sellTickets(cart);
    const newer = await busyOffice.sellTickets(cart);

    const items = await listAllPages(busyOffice, 'tickets', {query: 'group'});

    expect(items.map(({id}) => id)).toEqual(
      [...newer.tickets, ...older.tickets].map(({id}) => id),
    );
  });
});

describe('orders in different search blocks', () => {
  let blockOffice;
  const newestFirst = [];

  beforeAll(async () => {
    blockOffice = await createBoxOffice(server);
    for (let index = 0; index < 35; index++) {
      await server.query(
        `SELECT setval(pg_get_serial_sequence('orders', 'sequence_number'), max(sequence_number) + 10000)
         FROM orders`,
      );
      newestFirst.unshift(
        await blockOffice.sellTickets({holders: [{name: 'Li Wei'}]}),
      );
    }
  });

  test('are paged newest first', async () => {
    const items = await listAllPages(blockOffice, 'orders', {query: 'wei'});

    expect(items.map(({id}) => id)).toEqual(newestFirst.map(({id}) => id));
  });

  test('have their tickets paged newest first', async () => {
    const items = await listAllPages(blockOffice, 'tickets', {query: 'wei'});

    expect(items.map(({orderId}) => orderId)).toEqual(
      newestFirst.map(({id}) => id),
    );
  });
});
