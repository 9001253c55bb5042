import {describe, expect, test} from 'vitest';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {useAfterSaleServer} from '../support/afterSale.ts';
import {expectSuccess} from '../support/boxOffice.ts';

const {server, createOffice, createSale, listRecipients} = useAfterSaleServer();

describe('a credit', () => {
  test.each(PROCESSOR_NAMES)(
    'of 6000 to 2000 returns 4000 at %s, and the old token is refused',
    async psp => {
      const {office, order, ticket} = await createSale({
        psp,
        ticketType: {priceCents: 6000},
      });

      const exchange = await office.exchangeToPrice(ticket.id, 2000);

      expect(exchange).toMatchObject({
        status: 'completed',
        settlement: 'credited_card',
        differenceCents: -4000,
        credit: {status: 'processed'},
      });
      expect(office.listRefundedAmounts()).toEqual([4000]);
      expect((await office.scanTicket(ticket.qrToken)).result).toBe(
        'exchanged',
      );
      expect((await office.getOrder(order.id)).status).toBe('paid');
    },
  );

  test('can go to a voucher', async () => {
    const {office, ticket} = await createSale();

    const {settlement, credit} = await office.exchangeToPrice(ticket.id, 2000, {
      destination: 'voucher',
    });

    expect(settlement).toBe('credited_voucher');
    expect((await office.getVoucher(credit.voucherCode)).balanceCents).toBe(
      3000,
    );
  });

  test('of 12000 at half price to 6000 is 3000', async () => {
    const office = await createOffice({ticketType: {priceCents: 12000}});
    await office.addPromoCode({code: 'HALF', kind: 'percent', value: 50});
    const {tickets} = await office.sellTickets({promoCode: 'HALF'});

    const exchange = await office.exchangeToPrice(tickets[0].id, 6000);

    expect(exchange.differenceCents).toBe(-3000);
  });

  test('is capped at the refundable amount', async () => {
    const {office, order, ticket} = await createSale();
    await office.refundOrder(order.id, {amountCents: 4000});

    const exchange = await office.exchangeToPrice(ticket.id, 2000);

    expect(exchange.differenceCents).toBe(-1000);
  });

  test('reduces what the new ticket refunds', async () => {
    const {office, order, ticket} = await createSale({}, {quantity: 2});
    const {newTicketId} = await office.exchangeToPrice(ticket.id, 2000);

    const refund = await office.refundOrder(order.id, {
      ticketIds: [newTicketId],
    });

    expect(refund.amountCents).toBe(2000);
  });

  test("is not a refund in a Ticket Taker's history", async () => {
    const {office, order, ticket} = await createSale();
    await office.exchangeToPrice(ticket.id, 2000);
    const ticketTaker = await office.signInAs('ticket_taker');

    const {body} = await ticketTaker.get(`/orders/${order.id}/history`);

    expect(body.items.map(entry => entry.action)).toEqual(['exchange', 'sale']);
  });

  test('needs no approval', async () => {
    const {office, ticket} = await createSale({
      event: {refundNeedsApproval: true},
    });
    const ticketTypeId = await office.addTicketType({priceCents: 2000});
    const operator = await office.signInAs('box_office');

    const {body} = await operator.post(`/tickets/${ticket.id}/exchanges`, {
      ticketTypeId,
      expectedDifferenceCents: -3000,
    });

    expect(body.credit.status).toBe('processed');
  });

  test('that the processor refuses goes to approvers, and the swap stands', async () => {
    const {office, ticket} = await createSale();
    office.merchant.configureNext({refundOutcome: 'fail'});

    const exchange = await office.exchangeToPrice(ticket.id, 2000);

    expect(exchange.status).toBe('completed');
    expect(await office.listApprovals()).toMatchObject([
      {kind: 'exchange_credit', failedCents: 3000},
    ]);
  });

  test('is paid once for a repeated Idempotency-Key', async () => {
    const {office, order, ticket} = await createSale();
    const ticketTypeId = await office.addTicketType({priceCents: 2000});
    const request = {ticketTypeId, expectedDifferenceCents: -3000};
    const options = {idempotencyKey: 'exchange-1'};

    await expectSuccess(office.postExchange(ticket.id, request, options));
    await expectSuccess(office.postExchange(ticket.id, request, options));

    const {body} = await office.client.get(`/orders/${order.id}/exchanges`);
    expect(body.items).toHaveLength(1);
    expect(office.listRefundedAmounts()).toEqual([3000]);
  });
});

describe('the new ticket', () => {
  const HOLDER = {name: 'Leo Brandt', email: 'leo@example.com'};

  test('keeps the holder and the check-in, and has a new token', async () => {
    const {office, order, ticket} = await createSale(
      {event: {autoCheckin: true}},
      {holders: [HOLDER]},
    );

    const {settlement} = await office.exchangeToPrice(ticket.id, 5000);

    const [, newTicket] = (await office.getOrder(order.id)).tickets;
    expect(settlement).toBe('none');
    expect(newTicket).toMatchObject({
      holderName: HOLDER.name,
      holderEmail: HOLDER.email,
      status: 'checked_in',
      checkedInAt: ticket.checkedInAt,
    });
    expect(newTicket.qrToken).not.toBe(ticket.qrToken);
  });

  test('needs a holder if its type does', async () => {
    const {office, ticket} = await createSale();
    const ticketTypeId = await office.addTicketType({requiresHolder: true});

    const quote = await office.postExchangeQuote(ticket.id, {ticketTypeId});
    const {body} = await office.postExchange(ticket.id, {ticketTypeId});

    expect(quote.body.needsHolderName).toBe(true);
    expect(body).toMatchObject({code: 'holder_required', field: 'holder.name'});
  });

  test("is found by its new holder's name", async () => {
    const {office, ticket} = await createSale();

    const {newTicketId} = await office.exchangeToPrice(ticket.id, 5000, {
      holder: HOLDER,
    });

    const {body} = await office.client.get(
      `/events/${office.eventId}/tickets?query=brandt`,
    );
    expect(body.items).toMatchObject([{id: newTicketId}]);
  });

  test("sends its type's waiver to the holder", async () => {
    const {office, ticket} = await createSale({}, {holders: [HOLDER]});
    const waiverUrl = 'https://example.com/waiver';
    const ticketTypeId = await office.addTicketType({waiverUrl});

    await office.postExchange(ticket.id, {ticketTypeId});

    expect(await listRecipients(waiverUrl)).toEqual([HOLDER.email]);
  });

  test('is e-mailed to the customer', async () => {
    const {office, ticket} = await createSale(
      {},
      {customerEmail: HOLDER.email},
    );
    await server.runJobs();

    await office.exchangeToPrice(ticket.id, 5000);

    expect(await listRecipients('VIP')).toEqual([HOLDER.email]);
  });
});

describe('an exchange is refused', () => {
  async function getRefusal(office, ticket, ticketType = {}, request = {}) {
    const ticketTypeId = await office.addTicketType(ticketType);
    const {body} = await office.postExchange(ticket.id, {
      ticketTypeId,
      ...request,
    });
    return body;
  }

  test.each([
    ['its ticket', [{}]],
    [
      'amounts that add up to the total',
      [{amountCents: 1}, {amountCents: 4999}],
    ],
  ])('while a refund of %s awaits approval', async (_, requests) => {
    const {office, order, ticket} = await createSale({
      event: {refundNeedsApproval: true},
    });
    const operator = await office.signInAs('box_office');
    for (const request of requests) {
      await office.refundOrder(order.id, request, operator);
    }

    expect((await getRefusal(office, ticket)).code).toBe('refund_pending');
  });

  test('while another exchange of the ticket is pending', async () => {
    const {office, ticket} = await createSale();
    await office.exchangeToPrice(ticket.id, 9000);

    expect((await getRefusal(office, ticket)).code).toBe('exchange_pending');
  });

  test('for a refunded ticket', async () => {
    const {office, order, ticket} = await createSale();
    await office.refundOrder(order.id);

    expect((await getRefusal(office, ticket)).code).toBe('ticket_not_valid');
  });

  test('for a sold-out type, without paying the credit', async () => {
    const {office, ticket} = await createSale();

    const refusal = await getRefusal(office, ticket, {stock: 0, priceCents: 1});

    expect(refusal.code).toBe('insufficient_stock');
    expect(office.listRefundedAmounts()).toEqual([0]);
  });

  test('when the difference is not the confirmed one', async () => {
    const {office, ticket} = await createSale();

    const refusal = await getRefusal(
      office,
      ticket,
      {priceCents: 7000},
      {expectedDifferenceCents: 1000},
    );

    expect(refusal).toMatchObject({code: 'total_changed', totalCents: 2000});
  });

  test("for the ticket's own type", async () => {
    const {office, ticket} = await createSale();
    const {ticketTypeId} = ticket;

    const {status} = await office.postExchange(ticket.id, {ticketTypeId});

    expect(status).toBe(400);
  });

  test("for another event's type", async () => {
    const {office, ticket} = await createSale();
    const {ticketTypeId} = await createOffice();

    const {body} = await office.postExchange(ticket.id, {ticketTypeId});

    expect(body.code).toBe('ticket_type_unavailable');
  });

  test('in an archived event', async () => {
    const {office, ticket} = await createSale();
    await server.query('UPDATE events SET archived_at = now() WHERE id = $1', [
      office.eventId,
    ]);

    expect((await getRefusal(office, ticket)).code).toBe('event_archived');
  });
});
