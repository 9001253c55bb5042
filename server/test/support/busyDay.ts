import {createBoxOffice, expectSuccess} from './boxOffice.ts';
import {createImporter, ONLINE_SALES} from './imports.ts';

/**
 * An event with a 2.00 service fee and 10% added tax, and one of everything:
 *
 * | Sale of two tickets, 10% off | 103.40 by reader                  |
 * | Sale of one ticket           | 20.00 by voucher, 37.20 by reader |
 * | Exchange to VIP              | 33.00 by reader                   |
 * | Exchange to Child            | 33.00 back to a voucher           |
 * | Refund of an amount          | 10.00 back to the card            |
 * | Unpaid order                 | 5.00 by voucher                   |
 * | Imported sales               | 125.50                            |
 */
export async function createBusyDay(server) {
  const office = await createBoxOffice(server, {
    event: {serviceFeeCents: 200, taxMode: 'additive', taxRate: 0.1},
  });
  const {client} = office;
  const postRequest = (url, body) => expectSuccess(client.post(url, body));

  async function payByVoucher(orderId, amountCents) {
    const {code} = await office.addVoucher(amountCents);
    await office.payOrder(orderId, {method: 'voucher', voucherCode: code});
  }

  async function exchangeTicket(ticket, ticketType, request) {
    return postRequest(`/tickets/${ticket.id}/exchanges`, {
      ticketTypeId: await office.addTicketType(ticketType),
      ...request,
    });
  }

  await office.addPromoCode({code: 'TEN', kind: 'percent', value: 10});
  const promoOrder = await office.sellTickets({quantity: 2, promoCode: 'TEN'});

  const {id: mixedOrderId} = await office.createOrder();
  await payByVoucher(mixedOrderId, 2000);
  await office.payOrder(mixedOrderId);
  const mixedOrder = await office.getOrder(mixedOrderId);

  const upgrade = await exchangeTicket(
    promoOrder.tickets[0],
    {name: 'VIP', priceCents: 8000},
    {expectedDifferenceCents: 3300},
  );
  await office.payOrder(promoOrder.id, {exchangeId: upgrade.id});
  await exchangeTicket(
    mixedOrder.tickets[0],
    {name: 'Child', priceCents: 2000},
    {expectedDifferenceCents: -3300, destination: 'voucher'},
  );
  await postRequest(`/orders/${promoOrder.id}/refunds`, {
    destination: 'card',
    amountCents: 1000,
    reason: 'Panel cancelled',
  });

  await payByVoucher((await office.createOrder()).id, 500);
  await createImporter(server, office).importFile(ONLINE_SALES);

  return {...office, promoOrder};
}

export function getReport({client, eventId}, query = '') {
  return expectSuccess(client.get(`/events/${eventId}/sales-report?${query}`));
}
