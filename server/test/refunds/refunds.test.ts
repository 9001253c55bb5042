import {describe, expect, test} from 'vitest';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {useAfterSaleServer} from '../support/afterSale.ts';

const {createOffice, createSale} = useAfterSaleServer();

describe.each(PROCESSOR_NAMES)('a card refund at %s', psp => {
  test('in full returns the charge, the tickets and the stock', async () => {
    const {office, order} = await createSale({psp}, {quantity: 2});

    const refund = await office.refundOrder(order.id);

    expect(refund).toMatchObject({status: 'processed', amountCents: 10000});
    expect(office.listRefundedAmounts()).toEqual([10000]);
    expect(await office.getOrder(order.id)).toMatchObject({
      status: 'refunded',
      tickets: [{status: 'refunded'}, {status: 'refunded'}],
    });
    expect(await office.getSoldCount()).toBe(0);
  });

  test('of an amount leaves the tickets valid', async () => {
    const {office, order} = await createSale({psp});

    await office.refundOrder(order.id, {amountCents: 1250});

    expect(office.listRefundedAmounts()).toEqual([1250]);
    expect(await office.getOrder(order.id)).toMatchObject({
      status: 'partially_refunded',
      tickets: [{status: 'valid'}],
    });
  });
});

describe('selected tickets', () => {
  test('refund their share of the discount, fees and tax', async () => {
    const office = await createOffice({
      event: {serviceFeeCents: 200, taxMode: 'additive', taxRate: 0.1},
      ticketType: {priceCents: 12000},
    });
    await office.addPromoCode({code: 'TEN', kind: 'percent', value: 10});
    const photoTypeId = await office.addTicketType({priceCents: 6500});
    const order = await office.sellTickets({
      promoCode: 'TEN',
      lines: [
        {ticketTypeId: office.ticketTypeId, quantity: 2},
        {ticketTypeId: photoTypeId, quantity: 1},
      ],
    });

    await office.refundOrder(order.id, {ticketIds: [order.tickets[2].id]});

    expect(office.listRefundedAmounts()).toEqual([6655]);
    expect(await office.listTicketStatuses(order.id)).toEqual([
      'valid',
      'valid',
      'refunded',
    ]);
  });

  test('refund at most the refundable amount', async () => {
    const {office, order, ticket} = await createSale({}, {quantity: 2});
    await office.refundOrder(order.id, {amountCents: 6000});

    const refund = await office.refundOrder(order.id, {ticketIds: [ticket.id]});

    expect(refund.amountCents).toBe(4000);
    expect((await office.getOrder(order.id)).status).toBe('refunded');
  });

  test('can no longer be checked in', async () => {
    const {office, order, ticket} = await createSale();

    await office.refundOrder(order.id, {ticketIds: [ticket.id]});

    expect((await office.scanTicket(ticket.qrToken)).result).toBe('refunded');
  });

  test('cannot be refunded twice', async () => {
    const {office, order, ticket} = await createSale({}, {quantity: 2});
    await office.refundOrder(order.id, {ticketIds: [ticket.id]});

    const {body} = await office.postRefund(order.id, {ticketIds: [ticket.id]});

    expect(body.code).toBe('ticket_not_valid');
  });

  test('must belong to the order', async () => {
    const {office, ticket} = await createSale();
    const {id} = await office.sellTickets();

    const {body} = await office.postRefund(id, {ticketIds: [ticket.id]});

    expect(body.code).toBe('ticket_not_valid');
  });

  test("show their check-in time in the quote, in the event's zone", async () => {
    const {office, order, ticket} = await createSale({
      event: {timezone: 'Asia/Tokyo', autoCheckin: true},
    });

    const quote = await office.quoteRefund(order.id, {ticketIds: [ticket.id]});

    expect(quote.tickets[0].checkedInAt).toMatch(/\+09:00$/);
  });
});

describe('amounts', () => {
  test('one above the limit is refused with the limit', async () => {
    const {office, order} = await createSale();
    await office.refundOrder(order.id, {amountCents: 2000});

    const {body} = await office.postRefund(order.id, {amountCents: 3001});

    expect(body).toMatchObject({
      code: 'refund_limit_exceeded',
      limitCents: 3000,
    });
  });

  test('the one that completes the total refunds the tickets', async () => {
    const {office, order} = await createSale();
    await office.refundOrder(order.id, {amountCents: 2000});

    await office.refundOrder(order.id, {amountCents: 3000});

    expect(await office.getOrder(order.id)).toMatchObject({
      status: 'refunded',
      tickets: [{status: 'refunded'}],
    });
  });

  test('a refund that differs from the confirmed amount is refused', async () => {
    const {office, order} = await createSale();
    await office.refundOrder(order.id, {amountCents: 2000});

    const {body} = await office.postRefund(order.id, {
      expectedAmountCents: 5000,
    });

    expect(body).toMatchObject({code: 'total_changed', totalCents: 3000});
  });

  test('an amount together with tickets is refused', async () => {
    const {office, order, ticket} = await createSale();

    const {status} = await office.postRefund(order.id, {
      amountCents: 100,
      ticketIds: [ticket.id],
    });

    expect(status).toBe(400);
  });

  test('a refunded order has nothing to refund', async () => {
    const {office, order} = await createSale();
    await office.refundOrder(order.id);

    const {body} = await office.postRefund(order.id);

    expect(body.code).toBe('nothing_to_refund');
  });

  test('an order that a voucher has paid in part is not refundable', async () => {
    const office = await createOffice();
    const {code} = await office.addVoucher(3000);
    const {id} = await office.createOrder();
    await office.payOrder(id, {method: 'voucher', voucherCode: code});

    const {body} = await office.postRefund(id, {amountCents: 3000});

    expect(body.code).toBe('order_not_paid');
  });
});

describe('free tickets', () => {
  test('are refunded without a processor call or a voucher', async () => {
    const office = await createOffice({ticketType: {priceCents: 0}});
    const {id} = await office.createOrder();

    const refund = await office.refundOrder(id, {destination: 'voucher'});

    expect(refund).toMatchObject({
      status: 'processed',
      amountCents: 0,
      parts: [],
      voucherCode: null,
    });
    expect((await office.getOrder(id)).status).toBe('refunded');
  });

  test('stay valid when only the paid ticket is selected', async () => {
    const office = await createOffice();
    const freeTypeId = await office.addTicketType({priceCents: 0});
    const order = await office.sellTickets({
      lines: [office.ticketTypeId, freeTypeId].map(ticketTypeId => ({
        ticketTypeId,
        quantity: 1,
      })),
    });

    await office.refundOrder(order.id, {ticketIds: [order.tickets[0].id]});

    expect(await office.getOrder(order.id)).toMatchObject({
      status: 'partially_refunded',
      tickets: [{status: 'refunded'}, {status: 'valid'}],
    });
  });
});

test('a repeated Idempotency-Key returns the first refund', async () => {
  const {office, order} = await createSale();
  const postRefund = () =>
    office.postRefund(order.id, {amountCents: 1000}, office.client, {
      idempotencyKey: 'refund-1',
    });

  const responses = await Promise.all([postRefund(), postRefund()]);

  expect(responses[1].body.id).toBe(responses[0].body.id);
  expect(office.listRefundedAmounts()).toEqual([1000]);
});

test("the order's history shows the amount, the tickets and the reason", async () => {
  const {office, order} = await createSale();
  await office.refundOrder(order.id, {reason: 'Wrong day'});

  const {body} = await office.client.get(`/orders/${order.id}/history`);

  expect(body.items[0]).toMatchObject({
    action: 'refund',
    operatorEmail: office.client.email,
    amountCents: 5000,
    ticketCount: 1,
    note: 'Wrong day',
  });
});
