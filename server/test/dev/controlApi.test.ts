import {describe, expect, test} from 'vitest';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {POLL_OPTIONS, useDevServer} from './devServerFixtures.ts';

const dev = useDevServer({shouldSeed: false});

/** Starts a reader payment of 5000 cents that waits for a card. */
async function startSale(psp = 'stripe') {
  const {events, logins} = await dev.post('/dev/scenarios', {
    settings: {readerOutcome: 'wait'},
    events: [{psp}],
  });
  const [event] = events;
  const client = dev.createClient(logins.full_admin.token);
  const order = await client.post(`/events/${event.id}/orders`, {
    lines: [{ticketTypeId: event.ticketTypeIds['Day Pass'], quantity: 1}],
    expectedTotalCents: 5000,
  });
  const payment = await client.post(`/orders/${order.id}/payment-intents`, {
    method: 'card_present',
    readerId: event.readers[0].id,
  });
  const merchantPath = `/dev/merchants/${event.merchantName}`;
  const waitForStatus = status =>
    expect
      .poll(() => client.get(`/payment-intents/${payment.id}`), POLL_OPTIONS)
      .toMatchObject({status});

  return {
    client,
    order,
    merchantPath,
    waitForStatus,
    async approvePayment() {
      await expect
        .poll(() => dev.get(merchantPath), POLL_OPTIONS)
        .toHaveProperty('waitingPayments.0');
      await dev.post(`${merchantPath}/payments/${payment.id}/approve`);
      await waitForStatus('succeeded');
    },
    refundAmount: amountCents =>
      client.post(`/orders/${order.id}/refunds`, {
        destination: 'card',
        reason: 'Test',
        amountCents,
      }),
  };
}

describe('scenarios', () => {
  test("a scenario's login signs in with its role", async () => {
    const {logins} = await dev.post('/dev/scenarios', {roles: ['supervisor']});
    const {email, password} = logins.supervisor;

    const {token} = await dev.post('/auth/sign-in', {email, password});

    const {items} = await dev.createClient(token).get('/memberships');
    expect(items).toMatchObject([{role: 'supervisor'}]);
  });

  test('an existing login joins a second organization', async () => {
    const {email, token} = (await dev.post('/dev/scenarios')).logins.full_admin;

    await dev.post('/dev/scenarios', {
      members: [{email, role: 'ticket_taker'}],
    });

    expect(
      (await dev.createClient(token).get('/memberships')).items,
    ).toHaveLength(2);
  });

  test('an unknown ticket type name is refused by name', async () => {
    const guests = [{name: 'Mara', ticketTypeNames: ['Photo Op']}];

    const response = await dev.sendRequest('POST', '/dev/scenarios', {
      events: [{guests}],
    });

    expect(response).toMatchObject({
      status: 400,
      body: {detail: expect.stringContaining('Photo Op')},
    });
  });
});

test("an approved payment appears among the merchant's charges", async () => {
  const {approvePayment, merchantPath} = await startSale();

  await approvePayment();

  expect((await dev.get(merchantPath)).charges).toMatchObject([
    {amountCents: 5000},
  ]);
});

test('expiring an order fails it', async () => {
  const {client, order} = await startSale();

  await dev.post(`/dev/orders/${order.id}/expire`);

  expect(await client.get(`/orders/${order.id}`)).toMatchObject({
    status: 'failed',
  });
});

test("the inbox returns a recipient's e-mail", async () => {
  const {email} = await dev.post('/dev/logins');

  await dev.post('/auth/sign-in-codes', {email});

  await expect
    .poll(() => dev.get(`/dev/emails?to=${email}`), POLL_OPTIONS)
    .toMatchObject({
      items: [{subject: expect.stringContaining('sign-in code')}],
    });
});

test('the dev page shows the chosen next outcome', async () => {
  await dev.post('/dev/next-settings', {readerOutcome: 'decline'});

  expect((await dev.get('/dev/page-state')).settings.readerOutcome).toBe(
    'decline',
  );
});

describe.each(PROCESSOR_NAMES)('after a restart, %s', psp => {
  test('refunds the rest of a partly refunded charge', async () => {
    const {approvePayment, refundAmount, merchantPath} = await startSale(psp);
    await approvePayment();
    await refundAmount(2000);

    await dev.restart();
    await refundAmount(3000);

    await expect
      .poll(() => dev.get(merchantPath), POLL_OPTIONS)
      .toMatchObject({charges: [{amountCents: 5000, refundedCents: 5000}]});
  });

  test('fails a payment that was waiting for a card', async () => {
    const {waitForStatus} = await startSale(psp);

    await dev.restart();

    await waitForStatus('failed');
  });
});
