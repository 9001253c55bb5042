import {describe, expect, test} from 'vitest';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

describe('POST /orders/{id}/receipt-emails', () => {
  function requestReceipt({client}, order, body = {}) {
    return client.post(`/orders/${order.id}/receipt-emails`, body);
  }

  test('sends the receipt to a typed address', async () => {
    const office = await createBoxOffice(server);

    await requestReceipt(office, await office.sellTickets(), {
      email: 'a@example.com',
    });
    await server.runJobs();

    expect(server.sentEmails).toMatchObject([{to: 'a@example.com'}]);
  });

  test('makes the order and its tickets findable by that address', async () => {
    const office = await createBoxOffice(server);
    await requestReceipt(office, await office.sellTickets(), {
      email: 'a@example.com',
    });

    const {body} = await office.client.get(
      `/events/${office.eventId}/tickets?query=a@example.com`,
    );

    expect(body.items).toHaveLength(1);
  });

  test('asks for an address when the order has none', async () => {
    const office = await createBoxOffice(server);

    const {body} = await requestReceipt(office, await office.sellTickets());

    expect(body).toMatchObject({code: 'email_required', field: 'email'});
  });

  test('refuses an unpaid order', async () => {
    const office = await createBoxOffice(server);
    const order = await office.createOrder({customerEmail: 'a@example.com'});

    expect((await requestReceipt(office, order)).body.code).toBe(
      'order_not_paid',
    );
  });
});

describe('POST /tickets/{id}/waiver-emails', () => {
  async function requestWaiver(ticketType, cart) {
    const office = await createBoxOffice(server, {ticketType});
    const {tickets} = await office.sellTickets(cart);
    const url = `/tickets/${tickets[0].id}/waiver-emails`;
    return (await office.client.post(url, {})).body;
  }

  test("prefers the holder's address", async () => {
    const body = await requestWaiver(
      {waiverUrl: 'https://example.com/waiver'},
      {
        holders: [{email: 'holder@example.com'}],
        customerEmail: 'b@example.com',
      },
    );

    expect(body).toEqual({email: 'holder@example.com'});
  });

  test('refuses a ticket type without a waiver', async () => {
    const body = await requestWaiver({}, {customerEmail: 'b@example.com'});

    expect(body.code).toBe('waiver_not_required');
  });
});
