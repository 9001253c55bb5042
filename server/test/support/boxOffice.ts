import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {
  insertEvent,
  insertMembership,
  insertOrganization,
  insertProcessorAccount,
  insertPromoCode,
  insertTicketType,
  insertUser,
} from '../../dev/database/insertRows.ts';
import {runTransaction} from '../../src/db/query.ts';
import {createAuthSession} from '../../src/modules/auth/authSessions.ts';
import {issueVoucher} from '../../src/modules/vouchers/vouchers.ts';

/** Returns the body of a 2xx response, and fails the test on any other. */
export async function expectSuccess(responsePromise) {
  const {status, body} = await responsePromise;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/**
 * Creates an organization with a fake merchant, one event, one ticket type and a
 * signed-in Full Admin (`client`), and returns the steps that tests share.
 */
export async function createBoxOffice(
  server,
  {psp = 'stripe', event = {}, ticketType = {}, readerLabels} = {},
) {
  const {pool, context, fakes} = server;
  const merchant = fakes.createMerchant({psp, readerLabels});
  const orgId = await insertOrganization(pool, 'Test Events');
  const processorAccountId = await insertProcessorAccount(
    pool,
    orgId,
    {name: 'Main account', credentials: merchant.credentials},
    context.settings.credentialsKey,
  );
  const eventId = await insertEvent(pool, processorAccountId, event);
  const ticketTypeId = await insertTicketType(pool, eventId, ticketType);

  async function signInAs(role) {
    const email = `${role}-${randomUUID()}@example.com`;
    const userId = await insertUser(pool, email);
    await insertMembership(pool, userId, orgId, role);
    const token = await createAuthSession(pool, userId);
    return {...server.createClient(token), email, userId};
  }
  const client = await signInAs('full_admin');

  /** `cart` is an order request; it defaults to `quantity` of the first ticket type. */
  async function buildOrderRequest({quantity = 1, holders, ...cart} = {}) {
    const {lines = [{ticketTypeId, quantity, holders}], promoCode} = cart;
    const quote = await expectSuccess(
      client.post(`/events/${eventId}/quotes`, {
        lines: lines.map(({holders, ...line}) => line),
        promoCode,
      }),
    );
    return {expectedTotalCents: quote.totalCents, ...cart, lines};
  }

  async function postOrder(cart?, options?) {
    const request = await buildOrderRequest(cart);
    return client.post(`/events/${eventId}/orders`, request, options);
  }

  function postPayment(orderId, request = {}, options?) {
    const body = request.method
      ? request
      : {method: 'card_present', readerId: merchant.readers[0].id, ...request};
    return client.post(`/orders/${orderId}/payment-intents`, body, options);
  }

  const getPayment = id => expectSuccess(client.get(`/payment-intents/${id}`));
  const getOrder = id => expectSuccess(client.get(`/orders/${id}`));
  const createOrder = (cart?) => expectSuccess(postOrder(cart));

  /** Starts a payment (by reader unless `request.method` is given) and polls it once. */
  async function payOrder(orderId, request?) {
    const payment = await expectSuccess(postPayment(orderId, request));
    return getPayment(payment.id);
  }

  /** Returns the paid order. */
  async function sellTickets(cart?) {
    const {id} = await createOrder(cart);
    await payOrder(id);
    const order = await getOrder(id);
    expect(order.status).toBe('paid');
    return order;
  }

  /** Moves the end of the order's reservation into the past and runs the expiry job. */
  async function expireOrder(orderId) {
    await pool.query(
      `UPDATE orders SET expires_at = now() - interval '1 second'
       WHERE id = $1 AND status = 'pending'`,
      [orderId],
    );
    await server.runJobs('expire_order');
  }

  async function getSoldCount(id = ticketTypeId) {
    const [{sold}] = await server.query(
      'SELECT sold FROM ticket_types WHERE id = $1',
      [id],
    );
    return sold;
  }

  async function listAuditActions(orderId) {
    const entries = await server.query(
      'SELECT action FROM audit_entries WHERE order_id = $1 ORDER BY id',
      [orderId],
    );
    return entries.map(entry => entry.action);
  }

  return {
    orgId,
    eventId,
    ticketTypeId,
    processorAccountId,
    merchant,
    client,
    signInAs,
    addEvent: fields => insertEvent(pool, processorAccountId, fields),
    addTicketType: fields => insertTicketType(pool, eventId, fields),
    addPromoCode: fields => insertPromoCode(pool, eventId, fields),
    addVoucher: amountCents =>
      runTransaction(pool, transaction =>
        issueVoucher(transaction, orgId, {
          amountCents,
          orderId: null,
          createdBy: client.email,
        }),
      ),
    getVoucher: code =>
      expectSuccess(
        client.get(`/organizations/${orgId}/vouchers?code=${code}`),
      ),
    scanTicket: (qrToken, scanId = randomUUID()) =>
      expectSuccess(
        client.post(`/events/${eventId}/check-ins`, {qrToken, scanId}),
      ),
    buildOrderRequest,
    postOrder,
    createOrder,
    postPayment,
    payOrder,
    sellTickets,
    getOrder,
    getPayment,
    expireOrder,
    getSoldCount,
    listAuditActions,
  };
}
