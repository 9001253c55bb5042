import pg from 'pg';
import {beforeAll, describe, expect, test} from 'vitest';
import {DEMO_LOGINS} from '../../dev/logins.ts';
import {getDemoTime} from '../../dev/seed/demoDay.ts';
import {POLL_OPTIONS, useDevServer} from './devServerFixtures.ts';

const dev = useDevServer({shouldSeed: true});

async function queryDatabase(text) {
  const client = new pg.Client(dev.databaseUrl);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

async function signIn({email, password}) {
  const {token} = await dev.post('/auth/sign-in', {email, password});
  return dev.createClient(token);
}

test.each(DEMO_LOGINS)('$email signs in as $description', async login => {
  const {items} = await (await signIn(login)).get('/memberships');

  const expectedCount = login.isInBothOrganizations ? 2 : login.role ? 1 : 0;
  expect(items.map(({role}) => role)).toEqual(
    Array(expectedCount).fill(login.role),
  );
});

describe('the first event', () => {
  let client;
  let eventPath;
  const listItems = async name =>
    (await client.get(`${eventPath}/${name}`)).items;

  beforeAll(async () => {
    client = await signIn(DEMO_LOGINS.find(({role}) => role === 'full_admin'));
    const [{id}] = await queryDatabase(
      'SELECT id FROM events ORDER BY created_at LIMIT 1',
    );
    eventPath = `/events/${id}`;
  });

  test('sells its first tier with no holder and no reader choice, as a valid ticket', async () => {
    const [{id: ticketTypeId}] = await listItems('ticket-types');
    const lines = [{ticketTypeId, quantity: 1}];
    const {totalCents} = await client.post(`${eventPath}/quotes`, {lines});
    const order = await client.post(`${eventPath}/orders`, {
      lines,
      expectedTotalCents: totalCents,
    });

    const payment = await client.post(`/orders/${order.id}/payment-intents`, {
      method: 'card_present',
    });

    await expect
      .poll(() => client.get(`/payment-intents/${payment.id}`), POLL_OPTIONS)
      .toMatchObject({status: 'succeeded'});
    expect((await client.get(`/orders/${order.id}`)).tickets).toMatchObject([
      {status: 'valid'},
    ]);
  });

  test('has sold-out, low and unlimited tiers', async () => {
    const remainingCounts = (await listItems('ticket-types')).map(
      tier => tier.remainingCount,
    );

    expect(remainingCounts).toEqual(expect.arrayContaining([0, 2, null]));
  });

  test('has one session on now', async () => {
    const now = new Date();

    const currentSessions = (await listItems('sessions')).filter(
      ({startsAt, endsAt}) =>
        new Date(startsAt) <= now && now < new Date(endsAt),
    );

    expect(currentSessions).toHaveLength(1);
  });

  test('has two refunds that await approval', async () => {
    expect(await listItems('refunds')).toMatchObject([
      {status: 'requested'},
      {status: 'requested'},
    ]);
  });

  test("serves a guest's portrait as PNG", async () => {
    const [{photoUrl}] = await listItems('guests');

    const bytes = Buffer.from(await (await dev.fetch(photoUrl)).arrayBuffer());

    expect(bytes.toString('ascii', 1, 4)).toBe('PNG');
  });
});

test.each([
  [
    'sold counts equal the live tickets',
    `SELECT name FROM ticket_types WHERE sold <> (
       SELECT count(*) FROM tickets
       WHERE ticket_type_id = ticket_types.id AND status IN ('valid', 'checked_in'))`,
  ],
  [
    'every order is paid in full',
    `SELECT number FROM orders WHERE total_cents IS DISTINCT FROM (
       SELECT sum(amount_cents) FROM payments
       WHERE order_id = orders.id AND exchange_id IS NULL AND status = 'succeeded')`,
  ],
  [
    "a sale's audit entry has the time of the sale",
    `SELECT number FROM orders WHERE NOT EXISTS (
       SELECT FROM audit_entries
       WHERE order_id = orders.id AND action = 'sale' AND created_at = paid_at)`,
  ],
  [
    'check-ins lie between the sale and now',
    `SELECT number FROM tickets JOIN orders ON orders.id = order_id
     WHERE checked_in_at NOT BETWEEN paid_at AND now()`,
  ],
  [
    'every trigger is enabled',
    `SELECT tgname FROM pg_trigger WHERE tgenabled = 'D'`,
  ],
])('%s', async (_name, violationsQuery) => {
  expect(await queryDatabase(violationsQuery)).toEqual([]);
});

test('orders are spread over at least three hours', async () => {
  const [{span}] = await queryDatabase(
    'SELECT max(paid_at) - min(paid_at) AS span FROM orders',
  );

  expect(span.hours).toBeGreaterThanOrEqual(3);
});

test('a restart does not seed again', async () => {
  await dev.restart();

  expect(await queryDatabase('SELECT FROM organizations')).toHaveLength(2);
});

test.each(['2027-01-10', '2027-07-10'])(
  'the demo runs after noon at every hour of %s',
  date => {
    const demoHours = Array.from({length: 24}, (_, hour) =>
      getDemoTime(new Date(Date.parse(date) + hour * 3_600_000)).getHours(),
    );

    expect(Math.min(...demoHours)).toBeGreaterThanOrEqual(12);
  },
);
