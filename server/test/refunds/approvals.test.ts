import {expect, test} from 'vitest';
import {PAGE_SIZE} from '../../src/http/pagination.ts';
import {useAfterSaleServer} from '../support/afterSale.ts';

const {createSale} = useAfterSaleServer();

const OPTIONS = {event: {refundNeedsApproval: true}};

async function createRequestedRefund(request?) {
  const sale = await createSale(OPTIONS);
  const operator = await sale.office.signInAs('box_office');
  const refund = await sale.office.refundOrder(
    sale.order.id,
    request,
    operator,
  );
  return {...sale, operator, refund};
}

test.each([
  ['box_office', 'requested'],
  ['supervisor', 'processed'],
  ['operations', 'processed'],
  ['full_admin', 'processed'],
])("a %s user's refund is %s", async (role, expectedStatus) => {
  const {office, order} = await createSale(OPTIONS);
  const user = await office.signInAs(role);

  const quote = await office.quoteRefund(order.id, {}, user);
  const refund = await office.refundOrder(order.id, {}, user);

  expect(quote.needsApproval).toBe(expectedStatus === 'requested');
  expect(refund.status).toBe(expectedStatus);
});

test('an event without the approval setting processes every refund', async () => {
  const {office, order} = await createSale();

  const operator = await office.signInAs('box_office');

  expect((await office.refundOrder(order.id, {}, operator)).status).toBe(
    'processed',
  );
});

test('a requested refund moves no money and leaves the ticket valid', async () => {
  const {office, order} = await createRequestedRefund();

  await office.reconcileRefunds();

  expect(office.listRefundedAmounts()).toEqual([0]);
  expect(await office.listTicketStatuses(order.id)).toEqual(['valid']);
});

test('a requested refund reserves its amount and its tickets', async () => {
  const {office, order, ticket} = await createRequestedRefund();

  expect(await office.getOrderRefunds(order.id)).toMatchObject({
    refundableCents: 0,
    cards: [],
    ticketHolds: [{ticketId: ticket.id, kind: 'refund'}],
  });
});

test('a ticket that awaits approval cannot enter another refund', async () => {
  const {office, order, ticket} = await createRequestedRefund();

  const {body} = await office.postRefund(order.id, {ticketIds: [ticket.id]});

  expect(body.code).toBe('refund_pending');
});

test('approval processes the refund', async () => {
  const {office, order, refund} = await createRequestedRefund();

  const {body} = await office.postDecision(refund.id, 'approve');

  expect(body).toMatchObject({
    status: 'processed',
    approvedBy: office.client.email,
  });
  expect(office.listRefundedAmounts()).toEqual([5000]);
  expect((await office.listAuditActions(order.id)).slice(-3)).toEqual([
    'refund_request',
    'refund_approval',
    'refund',
  ]);
});

test('denial records the note and frees the amount and the ticket', async () => {
  const {office, order, refund} = await createRequestedRefund();

  await office.postDecision(refund.id, 'deny', {note: 'No receipt'});

  expect(await office.getOrderRefunds(order.id)).toMatchObject({
    refundableCents: 5000,
    ticketHolds: [],
    refunds: [{status: 'denied', denialNote: 'No receipt'}],
  });
  expect((await office.getOrder(order.id)).status).toBe('paid');
});

test('a denied refund cannot be approved', async () => {
  const {office, refund} = await createRequestedRefund();
  await office.postDecision(refund.id, 'deny', {note: 'No receipt'});

  const {body} = await office.postDecision(refund.id, 'approve');

  expect(body.code).toBe('refund_already_decided');
});

test('two amounts that complete the total refund the tickets on the last approval', async () => {
  const {office, order, refund} = await createRequestedRefund({
    amountCents: 2000,
  });
  await office.refundOrder(order.id, {amountCents: 3000});
  expect(await office.listTicketStatuses(order.id)).toEqual(['valid']);

  await office.postDecision(refund.id, 'approve');

  expect(await office.listTicketStatuses(order.id)).toEqual(['refunded']);
});

test('the approver sees that the ticket was used after the request', async () => {
  const {office, order, ticket, operator} = await createRequestedRefund();

  const {checkedInAt} = await office.scanTicket(ticket.qrToken);

  expect(await office.listApprovals()).toMatchObject([
    {
      orderNumber: order.number,
      requestedBy: operator.email,
      reason: 'Plans changed',
      tickets: [{ticketTypeName: 'Day Pass', checkedInAt}],
    },
  ]);
});

test('the count falls with each decision', async () => {
  const {office, refund} = await createRequestedRefund();
  const url = `/events/${office.eventId}/approval-count`;
  expect((await office.client.get(url)).body.refundCount).toBe(1);

  await office.postDecision(refund.id, 'approve');

  expect((await office.client.get(url)).body.refundCount).toBe(0);
});

test('the list is paged, oldest first', async () => {
  const {office, order, operator} = await createRequestedRefund({
    amountCents: 1,
  });
  for (let amountCents = 2; amountCents <= PAGE_SIZE + 1; amountCents++) {
    await office.refundOrder(order.id, {amountCents}, operator);
  }
  const url = `/events/${office.eventId}/refunds?status=requested`;

  const {nextCursor} = (await office.client.get(url)).body;
  const {body} = await office.client.get(`${url}&cursor=${nextCursor}`);

  expect(body).toMatchObject({
    items: [{amountCents: PAGE_SIZE + 1}],
    nextCursor: null,
  });
});
