import {afterEach, expect} from 'vitest';
import {createBoxOffice, expectSuccess} from './boxOffice.ts';
import {findViolations} from './invariants.ts';
import {useTestServer} from './testServer.ts';

/** Adds the steps of refunds and exchanges to a box office. */
export function addAfterSaleSteps(server, office) {
  const {client, eventId} = office;

  const postRefund = (orderId, request = {}, sender = client, options?) =>
    sender.post(
      `/orders/${orderId}/refunds`,
      {destination: 'card', reason: 'Plans changed', ...request},
      options,
    );

  const postExchangeQuote = (ticketId, request) =>
    client.post(`/tickets/${ticketId}/exchange-quotes`, request);

  /** Sends the quoted difference, unless `request` has its own. */
  async function postExchange(ticketId, request, options?) {
    const {ticketTypeId, destination} = request;
    const quote = await postExchangeQuote(ticketId, {
      ticketTypeId,
      destination,
    });
    return client.post(
      `/tickets/${ticketId}/exchanges`,
      {expectedDifferenceCents: quote.body.differenceCents ?? 0, ...request},
      options,
    );
  }

  /** Starts an exchange to a new ticket type with the given price. */
  async function exchangeToPrice(ticketId, priceCents, request = {}) {
    const ticketTypeId = await office.addTicketType({name: 'VIP', priceCents});
    const exchange = await expectSuccess(
      postExchange(ticketId, {ticketTypeId, ...request}),
    );
    return {...exchange, ticketTypeId};
  }

  async function expireExchange(exchangeId) {
    await server.query(
      `UPDATE exchanges SET expires_at = now() - interval '1 second'
       WHERE id = $1 AND status = 'pending'`,
      [exchangeId],
    );
    await server.runJobs('expire_exchange');
  }

  /** Runs the job that follows approved refunds, as if its delays had passed. */
  async function reconcileRefunds() {
    await server.query(
      'UPDATE refund_parts SET resend_at = now() WHERE resend_at > now()',
    );
    await server.runJobs('reconcile_refund');
  }

  /** The processor fails a refund that it had reported as succeeded, and the job runs. */
  async function failSucceededRefund(
    pspRef = office.merchant.listRefunds().at(-1).pspRef,
  ) {
    office.merchant.resolveRefund(pspRef, 'failed');
    await reconcileRefunds();
  }

  /** Returns a paid order for which a voucher paid `voucherCents` and a card the rest. */
  async function sellWithVoucher(voucherCents, cart?) {
    const {code} = await office.addVoucher(voucherCents);
    const {id} = await office.createOrder(cart);
    const {payable} = await office.payOrder(id, {
      method: 'voucher',
      voucherCode: code,
    });
    if (payable.status === 'pending') {
      await office.payOrder(id);
    }
    return office.getOrder(id);
  }

  /** Inserts an order with one ticket, as an import does. */
  async function addOnlineOrder(priceCents) {
    const [{orderId}] = await server.query(
      `WITH new_order AS (
         INSERT INTO orders (
           event_id, number, subtotal_cents, total_cents, status, channel, created_by, paid_at,
           search_vector
         )
         VALUES ($1, gen_random_uuid(), $3, $3, 'paid', 'online', 'import@example.com', now(), '')
         RETURNING id
       ),
       payment AS (
         INSERT INTO payments (order_id, method, amount_cents, status, created_by)
         SELECT id, 'external', $3, 'succeeded', 'import@example.com' FROM new_order
       ),
       stock AS (UPDATE ticket_types SET sold = sold + 1 WHERE id = $2)
       INSERT INTO tickets (
         order_id, event_id, position, ticket_type_id, price_cents, allocated_total_cents, qr_token
       )
       SELECT id, $1, 1, $2, $3, $3, id FROM new_order
       RETURNING order_id`,
      [eventId, office.ticketTypeId, priceCents],
    );
    return office.getOrder(orderId);
  }

  async function listTicketStatuses(orderId) {
    const {tickets} = await office.getOrder(orderId);
    return tickets.map(ticket => ticket.status);
  }

  async function listApprovals() {
    const page = await expectSuccess(client.get(`/events/${eventId}/refunds`));
    return page.items;
  }

  return {
    ...office,
    postRefund,
    refundOrder: (orderId, request?, sender?) =>
      expectSuccess(postRefund(orderId, request, sender)),
    quoteRefund: (orderId, request = {}, sender = client) =>
      expectSuccess(
        sender.post(`/orders/${orderId}/refund-quotes`, {
          destination: 'card',
          ...request,
        }),
      ),
    postDecision: (refundId, decision, body?) =>
      client.post(`/refunds/${refundId}/${decision}`, body),
    getRefund: id => expectSuccess(client.get(`/refunds/${id}`)),
    getOrderRefunds: id => expectSuccess(client.get(`/orders/${id}/refunds`)),
    getExchange: id => expectSuccess(client.get(`/exchanges/${id}`)),
    getSummary: () => expectSuccess(client.get(`/events/${eventId}/summary`)),
    listRefundedAmounts: () =>
      office.merchant.listCharges().map(charge => charge.refundedCents),
    postExchangeQuote,
    postExchange,
    exchangeToPrice,
    expireExchange,
    reconcileRefunds,
    failSucceededRefund,
    sellWithVoucher,
    addOnlineOrder,
    listTicketStatuses,
    listApprovals,
  };
}

/** A test server whose invariants are checked after each test. */
export function useAfterSaleServer() {
  const server = useTestServer();
  const merchants = [];

  const listViolations = (options?) =>
    findViolations(
      server.pool,
      merchants.flatMap(merchant => merchant.listCharges()),
      options,
    );

  afterEach(async () => {
    expect(await listViolations()).toEqual([]);
  });

  async function createOffice(options?) {
    const office = await createBoxOffice(server, options);
    merchants.push(office.merchant);
    return addAfterSaleSteps(server, office);
  }

  /** Returns a new box office and its first paid order. */
  async function createSale(options?, cart?) {
    const office = await createOffice(options);
    const order = await office.sellTickets(cart);
    return {office, order, ticket: order.tickets[0]};
  }

  /** Runs the jobs, and returns the recipients of the e-mails that contain `text`. */
  async function listRecipients(text) {
    await server.runJobs();
    return server.sentEmails
      .filter(email => email.text.includes(text))
      .map(email => email.to);
  }

  /** Returns the delay with which each job of that name was queued, in whole hours. */
  async function listJobDelayHours(jobName) {
    const jobs = await server.query(
      `SELECT round(extract(epoch FROM run_at - created_at) / 3600)::int AS hour_count
       FROM graphile_worker.jobs WHERE task_identifier = $1`,
      [jobName],
    );
    return jobs.map(job => job.hourCount);
  }

  return {
    server,
    createOffice,
    createSale,
    listViolations,
    listRecipients,
    listJobDelayHours,
  };
}
