import {beforeAll, expect, test} from 'vitest';
import {addAfterSaleSteps} from '../support/afterSale.ts';
import {createBoxOffice} from '../support/boxOffice.ts';
import {findViolations} from '../support/invariants.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
let charges;

beforeAll(async () => {
  const office = addAfterSaleSteps(server, await createBoxOffice(server));
  const {id, tickets} = await office.sellWithVoucher(1000, {quantity: 3});
  await office.refundOrder(id, {ticketIds: [tickets[0].id]});
  await office.exchangeToPrice(tickets[1].id, 2000, {destination: 'voucher'});
  await office.exchangeToPrice(tickets[2].id, 9000);
  charges = office.merchant.listCharges();
});

async function listViolatedInvariants(db, givenCharges, options?) {
  const violations = await findViolations(db, givenCharges, options);
  return violations.map(violation => violation.invariant).join('\n');
}

test('consistent data has no violation', async () => {
  expect(await findViolations(server.pool, charges)).toEqual([]);
});

test.each([
  ['UPDATE ticket_types SET sold = sold + 1', 'sold equals'],
  ['UPDATE orders SET total_cents = 1', 'has received its amount'],
  ['DELETE FROM order_items', 'one ticket per item'],
  ['UPDATE tickets SET allocated_total_cents = 1', 'allocations sum'],
  ['UPDATE refund_parts SET amount_cents = 9000', 'no order returns more'],
  ['UPDATE refund_parts SET amount_cents = 14001', 'no card gets back more'],
  [`UPDATE refunds SET status = 'approved'`, 'agree with its status'],
  ['UPDATE refunds SET accepted_at = NULL', 'a ticket is refunded exactly'],
  [`UPDATE tickets SET status = 'valid'`, "an exchange's old ticket"],
  [`UPDATE orders SET status = 'refunded'`, 'has no live ticket'],
  ['UPDATE refunds SET amount_cents = 1', 'every credit and late charge'],
  ['UPDATE vouchers SET balance_cents = 1', 'the sum of its ledger'],
  ['UPDATE refunds SET voucher_id = NULL', 'ledger agrees'],
  [`UPDATE orders SET channel = 'online'`, 'money_movements'],
  [
    `INSERT INTO audit_entries (org_id, action, operator_email, payload)
     SELECT org_id, 'checkin', operator_email, '{"ticketId": "1"}' FROM audit_entries`,
    'admitted twice',
  ],
  ['UPDATE payments SET id = gen_random_uuid() WHERE psp IS NULL', 'audit'],
])('%s violates "%s"', async (statement, expectedInvariant) => {
  const client = await server.pool.connect();
  try {
    await client.query(`BEGIN; ${statement}`);

    expect(await listViolatedInvariants(client, charges)).toContain(
      expectedInvariant,
    );
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
});

test('a double charge is a violation', async () => {
  expect(
    await listViolatedInvariants(server.pool, [...charges, ...charges]),
  ).toContain('exactly one charge');
});

test('a double refund is a violation', async () => {
  const overRefunded = [{...charges[0], refundedCents: 10000}];

  expect(await listViolatedInvariants(server.pool, overRefunded)).toContain(
    "a charge's refunded amount",
  );
});

test('a pending exchange is a violation once the jobs have drained', async () => {
  expect(
    await listViolatedInvariants(server.pool, charges, {isDrained: true}),
  ).toContain('left open');
});
