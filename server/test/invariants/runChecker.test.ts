import {randomUUID} from 'node:crypto';
import {beforeAll, expect, test} from 'vitest';
import {listOperationDefects} from '../faults/operations.ts';
import {findRunViolations} from '../faults/runInvariants.ts';
import {addAfterSaleSteps} from '../support/afterSale.ts';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
let records;
let order;

function toEmailRecord({to, subject, text, attachments = []}) {
  const contentIds = attachments.map(({cid}) => cid);
  return {recipient: to, content: [subject, text, ...contentIds].join('\n')};
}

// A sale with a promo code, whose ticket is admitted, exchanged and partly refunded.
beforeAll(async () => {
  const office = addAfterSaleSteps(server, await createBoxOffice(server));
  await office.addPromoCode({code: 'P', kind: 'fixed', value: 1, usesLeft: 5});
  const {id, tickets} = await office.sellTickets({
    promoCode: 'P',
    customerEmail: 'ana@example.com',
    holders: [{name: 'Ana'}],
  });
  await office.scanTicket(tickets[0].qrToken, 'scan-1');
  const ticketTypeId = await office.addTicketType({
    waiverUrl: 'https://example.com/waiver',
  });
  await office.postExchange(tickets[0].id, {ticketTypeId});
  await office.refundOrder(id, {amountCents: 100, destination: 'voucher'});
  await server.runJobs();

  order = await office.getOrder(id);
  records = {
    promoUseCount: 5,
    charges: office.merchant.listCharges(),
    emails: server.sentEmails.map(toEmailRecord),
    outcomes: [{id, status: 'paid'}],
    admissions: [{scanId: 'scan-1', ticketId: tickets[0].id}],
  };
});

/** Checks the run with `changedRecords`, after a `statement` that is rolled back. */
async function listViolatedInvariants(changedRecords, statement = '') {
  const client = await server.pool.connect();
  try {
    await client.query(`BEGIN; ${statement}`);
    const violations = await findRunViolations(client, {
      ...records,
      ...changedRecords,
    });
    return violations.map(violation => violation.invariant).join('\n');
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
}

test('a consistent run has no violation', async () => {
  expect(await listViolatedInvariants({})).toBe('');
});

test('an unrefunded charge without a payment is a violation', async () => {
  const [charge] = records.charges;
  const charges = [charge, {...charge, paymentId: randomUUID()}];

  expect(await listViolatedInvariants({charges})).toContain('refunded in full');
});

test('an order that a device showed as failed and that is paid is a violation', async () => {
  const outcomes = [{id: order.id, status: 'failed'}];

  expect(await listViolatedInvariants({outcomes})).toContain('is final');
});

test('admitting a ticket and also its replacement is a violation', async () => {
  const admissions = order.tickets.map(({id}) => ({scanId: id, ticketId: id}));

  expect(await listViolatedInvariants({admissions})).toContain('admit once');
});

test('an admission that no device showed is a violation', async () => {
  expect(await listViolatedInvariants({admissions: []})).toContain('audit log');
});

test('an admission without an audit entry is a violation', async () => {
  const admissions = [
    ...records.admissions,
    {scanId: 'scan-2', ticketId: randomUUID()},
  ];

  expect(await listViolatedInvariants({admissions})).toContain('audit log');
});

test.each(['Your ticket', 'Waiver for', 'Your $1.00 voucher'])(
  'a missing e-mail "%s" is a violation',
  async subject => {
    const emails = records.emails.filter(
      ({content}) => !content.startsWith(subject),
    );

    expect(await listViolatedInvariants({emails})).toContain('due e-mail');
  },
);

test.each([
  ['UPDATE promo_codes SET uses_left = 5', "a promo code's uses"],
  [`SELECT graphile_worker.add_job('send_receipt')`, 'no job is left'],
  [
    `INSERT INTO order_items
     SELECT order_id, 2, ticket_type_id, 0, 0, holder_name FROM order_items`,
    'a repeated request',
  ],
  [`UPDATE orders SET status = 'failed', paid_at = NULL`, 'every request'],
  [`UPDATE payments SET status = 'failed', failure_code = ''`, 'every request'],
])('%s violates "%s"', async (statement, expectedInvariant) => {
  expect(await listViolatedInvariants({}, statement)).toContain(
    expectedInvariant,
  );
});

test('a kind of operation that was always refused is a defect', () => {
  const operations = [{name: 'refund', outcome: 'refund_limit_exceeded'}];

  expect(listOperationDefects(operations)).toContainEqual({
    name: 'refund',
    outcome: 'never succeeded',
  });
});

test('an operation refused as malformed is a defect', () => {
  const operation = {name: 'scan', outcome: 'invalid_request'};

  expect(listOperationDefects([operation])).toContain(operation);
});
