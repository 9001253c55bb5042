import {beforeEach, describe, expect, test} from 'vitest';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
let office;
let voucher;

beforeEach(async () => {
  office = await createBoxOffice(server);
  voucher = await office.addVoucher(3000);
});

const getOrganizationData = path =>
  expectSuccess(office.client.get(`/organizations/${office.orgId}/${path}`));

const postVoid = (client = office.client, options?) =>
  client.post(`/vouchers/${voucher.id}/void`, {reason: 'Stolen'}, options);

test('sums the balances of active vouchers', async () => {
  await office.addVoucher(1250);
  await office.addVoucher(250);
  await postVoid();

  expect(await getOrganizationData('voucher-balance')).toEqual({
    voucherCount: 2,
    balanceCents: 1500,
  });
});

describe('the list', () => {
  test('does not reveal whole codes', async () => {
    const page = await getOrganizationData('issued-vouchers');

    expect(page.items[0].codeLast4).toBe(voucher.code.slice(4));
    expect(JSON.stringify(page)).not.toContain(voucher.code);
  });

  test('filters by status', async () => {
    await office.addVoucher(500);
    await postVoid();

    const {items} = await getOrganizationData('issued-vouchers?status=void');

    expect(items).toMatchObject([{id: voucher.id, issuedCents: 3000}]);
  });

  test('continues after the cursor', async () => {
    await Promise.all(Array.from({length: 30}, () => office.addVoucher(100)));
    const {nextCursor} = await getOrganizationData('issued-vouchers');

    expect(
      await getOrganizationData(`issued-vouchers?cursor=${nextCursor}`),
    ).toMatchObject({items: [{id: voucher.id}], nextCursor: null});
  });
});

describe('voiding', () => {
  test('writes off the balance with a ledger entry', async () => {
    await postVoid();

    const {body} = await office.client.get(`/vouchers/${voucher.id}`);

    expect(body).toMatchObject({
      status: 'void',
      balanceCents: 0,
      entries: [{kind: 'void', amountCents: -3000}, {kind: 'issue'}],
    });
  });

  test('is audited with its reason', async () => {
    await postVoid();

    expect((await getOrganizationData('audit-entries')).items).toMatchObject([
      {action: 'voucher_void', payload: {amountCents: 3000, note: 'Stolen'}},
    ]);
  });

  test('stops the voucher from paying', async () => {
    await postVoid();
    const order = await office.createOrder();

    const {body} = await office.postPayment(order.id, {
      method: 'voucher',
      voucherCode: voucher.code,
    });

    expect(body.code).toBe('voucher_void');
  });

  test('replays a repeated request', async () => {
    await postVoid(office.client, {idempotencyKey: 'key-1'});

    const {status} = await postVoid(office.client, {idempotencyKey: 'key-1'});

    expect(status).toBe(204);
  });

  test('refuses a voucher that is already void', async () => {
    await postVoid();

    expect((await postVoid()).body.code).toBe('voucher_void');
  });

  test('is refused to Operations', async () => {
    const client = await office.signInAs('operations');

    expect((await postVoid(client)).status).toBe(403);
  });

  test("does not find another organization's voucher", async () => {
    const {client} = await createBoxOffice(server);

    expect((await postVoid(client)).status).toBe(404);
  });
});
