import {describe, expect, test} from 'vitest';
import {createAuthSession} from '../../src/modules/auth/authSessions.ts';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

describe('the selected reader', () => {
  async function createOffice() {
    const readerLabels = ['North Door', 'South Door'];
    const office = await createBoxOffice(server, {readerLabels});
    const {eventId, merchant} = office;
    const [north, south] = merchant.readers;
    const selectReader = (client, readerId) =>
      client.put(`/events/${eventId}/selected-reader`, {readerId});
    async function getSelectedLabel(client) {
      const {body} = await client.get(`/events/${eventId}/readers`);
      return body.items.find(reader => reader.isSelected)?.label;
    }
    const signInAgain = async () =>
      server.createClient(
        await createAuthSession(server.pool, office.client.userId),
      );
    return {office, north, south, selectReader, getSelectedLabel, signInAgain};
  }

  test('takes a payment that names no reader', async () => {
    const {office, south, selectReader} = await createOffice();
    await selectReader(office.client, south.id);
    const {id} = await office.createOrder();

    const payment = await office.payOrder(id, {method: 'card_present'});

    expect(payment.readerId).toBe(south.id);
  });

  test('is required for such a payment', async () => {
    const {office} = await createOffice();
    const {id} = await office.createOrder();

    const {body} = await office.postPayment(id, {method: 'card_present'});

    expect(body.code).toBe('reader_required');
  });

  test("is remembered for the user's next sign-in", async () => {
    const setup = await createOffice();
    await setup.selectReader(setup.office.client, setup.south.id);

    const label = await setup.getSelectedLabel(await setup.signInAgain());

    expect(label).toBe('South Door');
  });

  test("is not changed by the same user's other device", async () => {
    const setup = await createOffice();
    await setup.selectReader(setup.office.client, setup.south.id);

    await setup.selectReader(await setup.signInAgain(), setup.north.id);

    expect(await setup.getSelectedLabel(setup.office.client)).toBe(
      'South Door',
    );
  });

  test("must be one of the account's readers", async () => {
    const {office, selectReader} = await createOffice();

    const {body} = await selectReader(office.client, 'tmr_unknown');

    expect(body).toMatchObject({status: 404, field: 'readerId'});
  });
});

describe("a reader with another order's payment", () => {
  async function occupyReader() {
    const office = await createBoxOffice(server);
    office.merchant.configureNext({readerOutcome: 'wait'});
    const firstPayment = await office.payOrder((await office.createOrder()).id);
    return {office, firstPayment, secondOrder: await office.createOrder()};
  }

  test('refuses a second payment and keeps the first', async () => {
    const {office, firstPayment, secondOrder} = await occupyReader();

    const {body} = await office.postPayment(secondOrder.id);

    expect(body.code).toBe('reader_busy');
    expect((await office.getPayment(firstPayment.id)).status).toBe('pending');
  });

  test('takes a second payment when the first has ended unnoticed', async () => {
    const {office, firstPayment, secondOrder} = await occupyReader();
    office.merchant.approvePayment(firstPayment.id);

    expect((await office.payOrder(secondOrder.id)).status).toBe('succeeded');
  });

  test('is freed after three minutes without a card', async () => {
    const {office, firstPayment} = await occupyReader();
    await server.query(
      `UPDATE payments SET created_at = now() - interval '3 minutes' WHERE id = $1`,
      [firstPayment.id],
    );

    await server.runJobs('reconcile_payment');

    const {failureCode} = await office.getPayment(firstPayment.id);
    expect(failureCode).toBe('timed_out');
  });
});

test.each(['reader_offline', 'reader_busy'])(
  "the processor's %s fails the payment with that code",
  async readerOutcome => {
    const office = await createBoxOffice(server);
    office.merchant.configureNext({readerOutcome});

    const payment = await office.payOrder((await office.createOrder()).id);

    expect(payment.failureCode).toBe(readerOutcome);
  },
);
