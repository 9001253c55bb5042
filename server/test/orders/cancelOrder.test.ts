import {describe, expect, test} from 'vitest';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

function cancelOrder({client}, orderId) {
  return expectSuccess(client.post(`/orders/${orderId}/cancel`));
}

async function startPayment(readerOutcome) {
  const office = await createBoxOffice(server, {ticketType: {stock: 1}});
  office.merchant.configureNext({readerOutcome});
  const order = await office.createOrder();
  return {office, order, payment: await office.payOrder(order.id)};
}

describe('POST /orders/{id}/cancel', () => {
  test('returns the stock once, however often it is sent', async () => {
    const office = await createBoxOffice(server);
    await office.sellTickets({quantity: 3});
    const {id} = await office.createOrder({quantity: 2});

    await Promise.all([cancelOrder(office, id), cancelOrder(office, id)]);
    await office.expireOrder(id);

    expect(await office.getSoldCount()).toBe(3);
  });

  test('clears the reader before it fails the order', async () => {
    const {office, order} = await startPayment('wait');

    expect((await cancelOrder(office, order.id)).status).toBe('failed');
    expect(office.merchant.listWaitingPayments()).toEqual([]);
  });

  test('returns a paid order when the card was charged first', async () => {
    const {office, order, payment} = await startPayment('wait');
    office.merchant.approvePayment(payment.id);

    expect((await cancelOrder(office, order.id)).status).toBe('paid');
  });

  test('leaves the order pending while the card is being authorized', async () => {
    const {office, order} = await startPayment('authorize');

    expect((await cancelOrder(office, order.id)).status).toBe('pending');
  });

  test('fails the order once that authorization is declined', async () => {
    const {office, order, payment} = await startPayment('authorize');
    await cancelOrder(office, order.id);

    office.merchant.declinePayment(payment.id);
    await server.runJobs('reconcile_payment');

    expect((await office.getOrder(order.id)).status).toBe('failed');
  });

  test('frees the last ticket for an edited cart after a decline', async () => {
    const {office, order} = await startPayment('decline');

    await cancelOrder(office, order.id);
    const secondOrder = await office.sellTickets({
      customerEmail: 'ana@example.com',
    });

    expect(secondOrder.tickets).toHaveLength(1);
  });

  test('leaves a paid order unchanged', async () => {
    const office = await createBoxOffice(server);
    const order = await office.sellTickets();

    expect(await cancelOrder(office, order.id)).toEqual(order);
  });

  test('writes an audit entry', async () => {
    const office = await createBoxOffice(server);
    const {id} = await office.createOrder();

    await cancelOrder(office, id);

    expect(await office.listAuditActions(id)).toContain('order_cancellation');
  });
});

describe('expiry', () => {
  test('is scheduled for 15 minutes after the order', async () => {
    const office = await createBoxOffice(server);
    await office.createOrder();

    expect(
      await server.query(
        `SELECT extract(epoch FROM run_at - created_at)::int AS delay_seconds
         FROM graphile_worker.jobs WHERE task_identifier = 'expire_order'`,
      ),
    ).toEqual([{delaySeconds: 900}]);
  });

  test('fails an unpaid order and returns its stock', async () => {
    const {office, order} = await startPayment('wait');

    await office.expireOrder(order.id);

    expect((await office.getOrder(order.id)).status).toBe('failed');
    expect(await office.getSoldCount()).toBe(0);
  });

  test('completes an order whose card was charged unnoticed', async () => {
    const {office, order, payment} = await startPayment('wait');
    office.merchant.approvePayment(payment.id);

    await office.expireOrder(order.id);

    expect((await office.getOrder(order.id)).status).toBe('paid');
  });

  test('keeps the order pending while the processor is unreachable', async () => {
    const {office, order} = await startPayment('wait');
    office.merchant.configure({fault: 'outage'});

    await office.expireOrder(order.id);

    expect((await office.getOrder(order.id)).status).toBe('pending');
  });

  test('returns the promo use', async () => {
    const office = await createBoxOffice(server);
    const promo = {code: 'ONCE', kind: 'fixed', value: 100, usesLeft: 1};
    const promoId = await office.addPromoCode(promo);
    const {id} = await office.createOrder({promoCode: 'ONCE'});

    await office.expireOrder(id);

    expect(
      await server.query('SELECT uses_left FROM promo_codes WHERE id = $1', [
        promoId,
      ]),
    ).toEqual([{usesLeft: 1}]);
  });

  test('makes the order refuse payments', async () => {
    const office = await createBoxOffice(server);
    const {id} = await office.createOrder();

    await office.expireOrder(id);

    expect((await office.postPayment(id)).body.code).toBe('order_expired');
  });
});
