import {describe, expect, test} from 'vitest';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

describe('a paid order', () => {
  test('has one ticket per unit, each with its own 128-bit token', async () => {
    const office = await createBoxOffice(server);

    const {tickets} = await office.sellTickets({quantity: 2});

    const token = expect.stringMatching(/^[0-9A-F]{32}$/);
    expect([...new Set(tickets.map(t => t.qrToken))]).toEqual([token, token]);
  });

  test('has checked-in tickets and their audit entries under auto check-in', async () => {
    const office = await createBoxOffice(server, {event: {autoCheckin: true}});

    const order = await office.sellTickets();

    expect(order.tickets).toMatchObject([{status: 'checked_in'}]);
    expect(await office.listAuditActions(order.id)).toEqual(
      expect.arrayContaining(['payment_intent', 'sale', 'checkin']),
    );
  });

  test('has a history with the newest change first', async () => {
    const office = await createBoxOffice(server);
    const {id, tickets} = await office.sellTickets({quantity: 2});
    await office.scanTicket(tickets[0].qrToken);

    const {body} = await office.client.get(`/orders/${id}/history`);

    expect(body.items.slice(0, 2)).toMatchObject([
      {action: 'checkin', ticketId: tickets[0].id},
      {action: 'sale', ticketCount: 2, amountCents: 10000},
    ]);
  });
});

describe('a Ticket Taker', () => {
  async function getAsTicketTaker(buildUrl) {
    const office = await createBoxOffice(server);
    const order = await office.sellTickets();
    const client = await office.signInAs('ticket_taker');
    return (await client.get(buildUrl(order))).body;
  }

  test('sees no amounts, payments or QR tokens in an order', async () => {
    expect(await getAsTicketTaker(({id}) => `/orders/${id}`)).toMatchObject({
      billing: null,
      tickets: [{priceCents: null, allocatedTotalCents: null, qrToken: null}],
    });
  });

  test('sees no amounts or payments in its history', async () => {
    const {items} = await getAsTicketTaker(({id}) => `/orders/${id}/history`);

    expect(items).toMatchObject([{action: 'sale', amountCents: null}]);
  });

  test('sees no totals in search results', async () => {
    const {items} = await getAsTicketTaker(
      ({eventId}) => `/events/${eventId}/orders`,
    );

    expect(items).toMatchObject([{totalCents: null}]);
  });
});
