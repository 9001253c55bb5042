import {describe, expect, test} from 'vitest';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

function countStatuses(responses, status) {
  return responses.filter(response => response.status === status).length;
}

describe('a new order', () => {
  test('is pending and has no tickets', async () => {
    const office = await createBoxOffice(server);

    expect(await office.createOrder({quantity: 2})).toMatchObject({
      status: 'pending',
      tickets: [],
      billing: {amountDueCents: 10000},
    });
  });

  test('has an audit entry with the operator and the request', async () => {
    const office = await createBoxOffice(server);
    const {id} = await office.createOrder({customerEmail: 'ana@example.com'});

    expect(
      await server.query('SELECT * FROM audit_entries WHERE order_id = $1', [
        id,
      ]),
    ).toMatchObject([
      {
        action: 'order_creation',
        operatorEmail: office.client.email,
        payload: {customerEmail: 'ana@example.com'},
      },
    ]);
  });

  test('is paid without the processor when its total is zero', async () => {
    const office = await createBoxOffice(server, {
      ticketType: {priceCents: 2500},
    });
    await office.addPromoCode({code: 'FREE', kind: 'percent', value: 100});

    expect(await office.createOrder({promoCode: 'FREE'})).toMatchObject({
      status: 'paid',
      tickets: [{status: 'valid'}],
      billing: {payments: []},
    });
  });

  test('keeps its prices when the event is repriced', async () => {
    const office = await createBoxOffice(server);
    const {id} = await office.createOrder();
    await server.query(
      'UPDATE ticket_types SET price_cents = 9000 WHERE id = $1',
      [office.ticketTypeId],
    );

    await office.payOrder(id);

    expect((await office.getOrder(id)).tickets).toMatchObject([
      {priceCents: 5000, allocatedTotalCents: 5000},
    ]);
  });

  test('is refused with the new total when expectedTotalCents differs', async () => {
    const office = await createBoxOffice(server);

    const {body} = await office.postOrder({expectedTotalCents: 4000});

    expect(body).toMatchObject({code: 'total_changed', totalCents: 5000});
  });

  test('is refused in an archived event', async () => {
    const office = await createBoxOffice(server);
    await server.query('UPDATE events SET archived_at = now() WHERE id = $1', [
      office.eventId,
    ]);

    expect((await office.postOrder()).body.code).toBe('event_archived');
  });
});

describe('stock', () => {
  test('that falls short is refused with the remaining count', async () => {
    const office = await createBoxOffice(server, {ticketType: {stock: 3}});
    await office.sellTickets({quantity: 2});

    expect((await office.postOrder({quantity: 2})).body).toMatchObject({
      status: 409,
      code: 'insufficient_stock',
      ticketTypeId: office.ticketTypeId,
      remainingCount: 1,
    });
  });

  test('of no line is reserved when one line falls short', async () => {
    const office = await createBoxOffice(server);
    const soldOutId = await office.addTicketType({stock: 0});

    await office.postOrder({
      lines: [
        {ticketTypeId: office.ticketTypeId, quantity: 1},
        {ticketTypeId: soldOutId, quantity: 1},
      ],
    });

    expect(await office.getSoldCount()).toBe(0);
  });

  test('of one goes to one of twenty parallel orders', async () => {
    const office = await createBoxOffice(server, {ticketType: {stock: 1}});

    const responses = await Promise.all(
      Array.from({length: 20}, () => office.postOrder()),
    );

    expect(countStatuses(responses, 201)).toBe(1);
    expect(countStatuses(responses, 409)).toBe(19);
  });

  test('is reserved without deadlock by carts in opposite line order', async () => {
    const office = await createBoxOffice(server);
    const lines = [office.ticketTypeId, await office.addTicketType()].map(
      ticketTypeId => ({ticketTypeId, quantity: 1}),
    );

    const responses = await Promise.all(
      Array.from({length: 20}, (_, index) =>
        office.postOrder({lines: index % 2 ? lines : lines.toReversed()}),
      ),
    );

    expect(countStatuses(responses, 201)).toBe(20);
  });
});

test("a promo's last use goes to one of ten parallel orders", async () => {
  const office = await createBoxOffice(server);
  await office.addPromoCode({code: 'A', kind: 'fixed', value: 1, usesLeft: 1});
  const request = await office.buildOrderRequest({promoCode: 'A'});

  const responses = await Promise.all(
    Array.from({length: 10}, () =>
      office.client.post(`/events/${office.eventId}/orders`, request),
    ),
  );

  expect(countStatuses(responses, 201)).toBe(1);
});

describe('holders', () => {
  const ticketType = {requiresHolder: true};

  test('are required for each ticket of a type that asks for them', async () => {
    const office = await createBoxOffice(server, {ticketType});

    const {body} = await office.postOrder({
      quantity: 2,
      holders: [{name: 'Ana'}],
    });

    expect(body).toMatchObject({
      code: 'holder_required',
      field: 'lines.0.holders.1.name',
    });
  });

  test.each([
    ['a blank name', {name: '   '}, 'name'],
    ['a name of 81 characters', {name: 'a'.repeat(81)}, 'name'],
    ['a name with a NUL character', {name: 'A\u0000na'}, 'name'],
    ['a malformed e-mail', {name: 'Ana', email: 'ana@'}, 'email'],
  ])('with %s are refused', async (_, holder, property) => {
    const office = await createBoxOffice(server, {ticketType});

    expect((await office.postOrder({holders: [holder]})).body).toMatchObject({
      status: 400,
      field: `lines.0.holders.0.${property}`,
    });
  });

  test('are stored trimmed, with a lowercase e-mail', async () => {
    const office = await createBoxOffice(server, {ticketType});

    const {tickets} = await office.sellTickets({
      holders: [{name: ' Ana Ruiz ', email: ' ANA@Example.com '}],
    });

    expect(tickets).toMatchObject([
      {holderName: 'Ana Ruiz', holderEmail: 'ana@example.com'},
    ]);
  });
});

describe('an Idempotency-Key', () => {
  const options = {idempotencyKey: 'key-1'};

  test('gives one order to parallel repeats', async () => {
    const office = await createBoxOffice(server);

    const responses = await Promise.all(
      Array.from({length: 5}, () => office.postOrder({}, options)),
    );

    expect(new Set(responses.map(({body}) => body.id)).size).toBe(1);
    expect(await office.getSoldCount()).toBe(1);
  });

  test('replays the order that took the last ticket', async () => {
    const office = await createBoxOffice(server, {ticketType: {stock: 1}});
    const first = await office.postOrder({}, options);

    expect((await office.postOrder({}, options)).body).toEqual(first.body);
  });

  test('is refused with a different body', async () => {
    const office = await createBoxOffice(server);
    await office.postOrder({quantity: 1}, options);

    const {body} = await office.postOrder({quantity: 2}, options);

    expect(body.code).toBe('idempotency_key_reused');
  });

  test('is scoped to its user', async () => {
    const office = await createBoxOffice(server);
    const colleague = await office.signInAs('box_office');
    await office.postOrder({}, options);

    await colleague.post(
      `/events/${office.eventId}/orders`,
      await office.buildOrderRequest(),
      options,
    );

    expect(await office.getSoldCount()).toBe(2);
  });

  test('is required', async () => {
    const office = await createBoxOffice(server);

    const {body} = await office.postOrder({}, {idempotencyKey: ''});

    expect(body).toMatchObject({status: 400, field: 'idempotency-key'});
  });
});
