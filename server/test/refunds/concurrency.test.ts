import {expect, test} from 'vitest';
import {useAfterSaleServer} from '../support/afterSale.ts';

const {createOffice, createSale} = useAfterSaleServer();

/** Each race is run this many times, to see more than one interleaving. */
const REPEATS = {repeats: 4};

async function listStatuses(requests) {
  const responses = await Promise.all(requests);
  return responses.map(response => response.status).sort();
}

async function createRequestedRefund() {
  const {office, order} = await createSale({
    event: {refundNeedsApproval: true},
  });
  const operator = await office.signInAs('box_office');
  const {id} = await office.refundOrder(
    order.id,
    {amountCents: 2000},
    operator,
  );
  return {office, id, supervisor: await office.signInAs('supervisor')};
}

test('of two refunds of 6000 on 10000, one is accepted', REPEATS, async () => {
  const {office, order} = await createSale({}, {quantity: 2});

  const statuses = await listStatuses([
    office.postRefund(order.id, {amountCents: 6000}),
    office.postRefund(order.id, {amountCents: 6000}),
  ]);

  expect(statuses).toEqual([201, 409]);
  expect(office.listRefundedAmounts()).toEqual([6000]);
});

test('two approvals pay once', REPEATS, async () => {
  const {office, id, supervisor} = await createRequestedRefund();

  const statuses = await listStatuses([
    office.postDecision(id, 'approve'),
    supervisor.post(`/refunds/${id}/approve`),
  ]);

  expect(statuses).toEqual([200, 409]);
  expect(office.listRefundedAmounts()).toEqual([2000]);
});

test('an approval and a denial give one outcome', REPEATS, async () => {
  const {office, id, supervisor} = await createRequestedRefund();

  const statuses = await listStatuses([
    office.postDecision(id, 'approve'),
    supervisor.post(`/refunds/${id}/deny`, {note: 'No receipt'}),
  ]);

  const {status} = await office.getRefund(id);
  expect(statuses).toEqual([200, 409]);
  expect([status, ...office.listRefundedAmounts()]).toBeOneOf([
    ['processed', 2000],
    ['denied', 0],
  ]);
});

test('two retries of a failed refund pay once', REPEATS, async () => {
  const {office, order} = await createSale();
  office.merchant.configureNext({refundOutcome: 'fail'});
  const {id} = await office.refundOrder(order.id, {amountCents: 2000});

  const statuses = await listStatuses([
    office.postDecision(id, 'retry', {destination: 'card'}),
    office.postDecision(id, 'retry', {destination: 'voucher'}),
  ]);

  expect(statuses).toEqual([200, 409]);
  expect((await office.getOrderRefunds(order.id)).refundableCents).toBe(3000);
});

test("a refund's voucher pays for one of two orders", REPEATS, async () => {
  const {office, order} = await createSale();
  const {voucherCode} = await office.refundOrder(order.id, {
    destination: 'voucher',
  });
  const orders = [await office.createOrder(), await office.createOrder()];

  const statuses = await listStatuses(
    orders.map(({id}) =>
      office.postPayment(id, {method: 'voucher', voucherCode}),
    ),
  );

  expect(statuses).toEqual([201, 409]);
  expect((await office.getVoucher(voucherCode)).balanceCents).toBe(0);
});

test.for([2000, 8000])(
  'a ticket is refunded or exchanged to %i, never both',
  REPEATS,
  async priceCents => {
    const {office, order, ticket} = await createSale({}, {quantity: 2});
    const ticketTypeId = await office.addTicketType({priceCents});

    const statuses = await listStatuses([
      office.postRefund(order.id, {ticketIds: [ticket.id]}),
      office.client.post(`/tickets/${ticket.id}/exchanges`, {
        ticketTypeId,
        expectedDifferenceCents: priceCents - 5000,
      }),
    ]);

    expect(statuses).toEqual([201, 409]);
  },
);

test('a scan during a refund is recorded or refused', REPEATS, async () => {
  const {office, order, ticket} = await createSale();

  const [scan] = await Promise.all([
    office.scanTicket(ticket.qrToken),
    office.refundOrder(order.id, {destination: 'voucher'}),
  ]);

  expect(scan.result).toBeOneOf(['valid', 'refunded']);
  expect((await office.getOrder(order.id)).tickets).toMatchObject([
    {status: 'refunded', checkedInAt: scan.checkedInAt},
  ]);
});

test('a scan during an exchange admits once', REPEATS, async () => {
  const {office, order, ticket} = await createSale();
  const ticketTypeId = await office.addTicketType();

  const [oldScan] = await Promise.all([
    office.scanTicket(ticket.qrToken),
    office.client.post(`/tickets/${ticket.id}/exchanges`, {
      ticketTypeId,
      expectedDifferenceCents: 0,
    }),
  ]);

  const {tickets} = await office.getOrder(order.id);
  const newScan = await office.scanTicket(tickets[1].qrToken);
  expect([oldScan.result, newScan.result]).toBeOneOf([
    ['valid', 'already_checked_in'],
    ['exchanged', 'valid'],
  ]);
});

test('opposite exchanges do not deadlock', REPEATS, async () => {
  const office = await createOffice();
  const typeIds = [office.ticketTypeId, await office.addTicketType()];
  const orders = [];
  for (const ticketTypeId of typeIds) {
    orders.push(
      await office.sellTickets({lines: [{ticketTypeId, quantity: 1}]}),
    );
  }

  const statuses = await listStatuses([
    office.postExchange(orders[0].tickets[0].id, {ticketTypeId: typeIds[1]}),
    office.postExchange(orders[1].tickets[0].id, {ticketTypeId: typeIds[0]}),
  ]);

  expect(statuses).toEqual([201, 201]);
});
