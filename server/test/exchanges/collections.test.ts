import {describe, expect, test} from 'vitest';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {useAfterSaleServer} from '../support/afterSale.ts';

const {server, createOffice, createSale} = useAfterSaleServer();

/** Sells a ticket for 4000 and starts its exchange to one for 6000. */
async function createUpgrade(options = {}, cart?) {
  const sale = await createSale(
    {ticketType: {priceCents: 4000}, ...options},
    cart,
  );
  const exchange = await sale.office.exchangeToPrice(sale.ticket.id, 6000);
  const payExchange = (request?) =>
    sale.office.payOrder(sale.order.id, {exchangeId: exchange.id, ...request});
  return {...sale, exchange, payExchange};
}

describe.each(PROCESSOR_NAMES)('at %s', psp => {
  test('4000 to 6000 with a fee of 200 and 10% tax collects 2200', async () => {
    const {office, order, payExchange} = await createUpgrade({
      psp,
      event: {serviceFeeCents: 200, taxMode: 'additive', taxRate: 0.1},
    });

    await payExchange();

    expect(office.merchant.listCharges()[1].amountCents).toBe(2200);
    expect(await office.getOrder(order.id)).toMatchObject({
      status: 'paid',
      tickets: [
        {status: 'exchanged'},
        {status: 'valid', priceCents: 6000, allocatedTotalCents: 6820},
      ],
    });
  });

  test('a full refund after an upgrade refunds both charges', async () => {
    const {office, order, payExchange} = await createUpgrade({psp});
    await payExchange();

    const refund = await office.refundOrder(order.id);

    expect(refund.status).toBe('processed');
    expect(office.listRefundedAmounts()).toEqual([4000, 2000]);
  });
});

test('until it is paid, an exchange reserves the new unit and keeps the old ticket', async () => {
  const {office, order, exchange} = await createUpgrade();

  expect(exchange).toMatchObject({status: 'pending', amountDueCents: 2000});
  expect(await office.getSoldCount(exchange.ticketTypeId)).toBe(1);
  expect(await office.listTicketStatuses(order.id)).toEqual(['valid']);
});

test('payment returns the old unit to stock', async () => {
  const {office, payExchange} = await createUpgrade();

  await payExchange();

  expect(await office.getSoldCount()).toBe(0);
});

test('a declined card can be followed by another', async () => {
  const {office, exchange, payExchange} = await createUpgrade();
  office.merchant.configureNext({readerOutcome: 'decline'});
  expect((await payExchange()).payable.status).toBe('pending');

  await payExchange();

  expect((await office.getExchange(exchange.id)).status).toBe('completed');
});

test('a scan while the exchange is pending carries over to the new ticket', async () => {
  const {office, order, ticket, payExchange} = await createUpgrade();
  const {checkedInAt} = await office.scanTicket(ticket.qrToken);

  await payExchange();

  expect((await office.getOrder(order.id)).tickets[1]).toMatchObject({
    status: 'checked_in',
    checkedInAt,
  });
});

test('expiry returns the reserved unit and the voucher amount', async () => {
  const {office, order, exchange, payExchange} = await createUpgrade();
  const {code} = await office.addVoucher(500);
  await payExchange({method: 'voucher', voucherCode: code});

  await office.expireExchange(exchange.id);

  expect(await office.getSoldCount(exchange.ticketTypeId)).toBe(0);
  expect((await office.getVoucher(code)).balanceCents).toBe(500);
  expect((await office.listAuditActions(order.id)).at(-1)).toBe(
    'exchange_expiry',
  );
});

test('cancellation stops the reader and frees the ticket', async () => {
  const {office, order, exchange, payExchange} = await createUpgrade();
  office.merchant.configureNext({readerOutcome: 'wait'});
  await payExchange();

  const {body} = await office.client.post(`/exchanges/${exchange.id}/cancel`);

  expect(body.status).toBe('failed');
  expect(office.merchant.listWaitingPayments()).toEqual([]);
  expect((await office.getOrderRefunds(order.id)).ticketHolds).toEqual([]);
});

test('cancellation completes the exchange if the card was charged first', async () => {
  const {office, exchange, payExchange} = await createUpgrade();
  office.merchant.configureNext({readerOutcome: 'wait'});
  office.merchant.approvePayment((await payExchange()).id);

  const {body} = await office.client.post(`/exchanges/${exchange.id}/cancel`);

  expect(body.status).toBe('completed');
});

test('a charge after the exchange expired is refunded', async () => {
  const {office, order, exchange, payExchange} = await createUpgrade();
  office.merchant.configureNext({readerOutcome: 'wait'});
  const payment = await payExchange();
  await office.expireExchange(exchange.id);

  office.merchant.approvePayment(payment.id);
  await server.runJobs('reconcile_payment');

  expect(office.listRefundedAmounts()).toEqual([0, 2000]);
  expect(await office.listTicketStatuses(order.id)).toEqual(['valid']);
});

test("a voucher's share of a pending exchange is not refundable", async () => {
  const {office, order, payExchange} = await createUpgrade();
  const {code} = await office.addVoucher(500);

  await payExchange({method: 'voucher', voucherCode: code});

  expect((await office.getOrderRefunds(order.id)).refundableCents).toBe(4000);
});

test.each([
  ['in full', {}],
  ['by its whole amount', {amountCents: 4000}],
])(
  'an order with a pending exchange is not refunded %s',
  async (_, request) => {
    const {office, order} = await createUpgrade();

    const {body} = await office.postRefund(order.id, request);

    expect(body.code).toBe('exchange_pending');
  },
);

test("the order's other tickets stay refundable during an exchange", async () => {
  const {office, order} = await createUpgrade({}, {quantity: 2});

  const refund = await office.refundOrder(order.id, {
    ticketIds: [order.tickets[1].id],
  });

  expect(refund.status).toBe('processed');
});

test('an online ticket is upgraded without box-office fees or tax', async () => {
  const office = await createOffice({
    event: {processingFeePct: 0.03, taxMode: 'additive', taxRate: 0.1},
  });
  const {tickets} = await office.addOnlineOrder(4000);

  const exchange = await office.exchangeToPrice(tickets[0].id, 6000);

  expect(exchange.differenceCents).toBe(2000);
});
