import {describe, expect, test} from 'vitest';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

function useVoucher(voucherCode) {
  return {method: 'voucher', voucherCode};
}

/** The order's total is 5000 cents. */
async function payByVoucher(balanceCents) {
  const office = await createBoxOffice(server);
  const {code} = await office.addVoucher(balanceCents);
  const {id: orderId} = await office.createOrder();
  const payment = await office.payOrder(orderId, useVoucher(code));
  return {office, code, orderId, payment};
}

describe('a voucher payment', () => {
  test('deducts the total from a larger balance', async () => {
    const {office, code, payment} = await payByVoucher(8000);

    expect(payment.payable.status).toBe('paid');
    expect((await office.getVoucher(code)).balanceCents).toBe(3000);
  });

  test('depletes the voucher at zero', async () => {
    const {office, code} = await payByVoucher(5000);

    expect((await office.getVoucher(code)).status).toBe('depleted');
  });

  test('leaves the remainder to a card', async () => {
    const {office, orderId} = await payByVoucher(3000);

    expect(await office.payOrder(orderId)).toMatchObject({
      amountCents: 2000,
      payable: {status: 'paid'},
    });
  });

  test('leaves the remainder to another voucher', async () => {
    const {office, orderId} = await payByVoucher(3000);
    const {code} = await office.addVoucher(9000);

    expect(await office.payOrder(orderId, useVoucher(code))).toMatchObject({
      amountCents: 2000,
      payable: {status: 'paid'},
    });
  });

  test('is returned when the card for the remainder is abandoned', async () => {
    const {office, code, orderId} = await payByVoucher(3000);
    office.merchant.configureNext({readerOutcome: 'wait'});
    await office.payOrder(orderId);

    await office.expireOrder(orderId);

    expect(await office.getVoucher(code)).toMatchObject({
      balanceCents: 3000,
      status: 'active',
    });
  });

  test('is refused when the voucher is depleted', async () => {
    const {office, code, orderId} = await payByVoucher(3000);

    const {body} = await office.postPayment(orderId, useVoucher(code));

    expect(body.code).toBe('voucher_depleted');
  });

  test("is refused with another organization's voucher", async () => {
    const {code} = await payByVoucher(9000);
    const office = await createBoxOffice(server);
    const {id} = await office.createOrder();

    const {body} = await office.postPayment(id, useVoucher(code));

    expect(body.code).toBe('voucher_not_found');
  });
});

describe('GET /organizations/{id}/vouchers', () => {
  test('ignores case, spaces and hyphens in the code', async () => {
    const {office, code} = await payByVoucher(8000);
    const typedCode = ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();

    expect((await office.getVoucher(typedCode)).code).toBe(code);
  });

  test("lists the voucher's history", async () => {
    const {office, code} = await payByVoucher(8000);

    expect((await office.getVoucher(code)).entries).toMatchObject([
      {kind: 'redemption', amountCents: -5000},
      {kind: 'issue', amountCents: 8000},
    ]);
  });

  test('refuses lookups after twenty failed ones', async () => {
    const {office, code} = await payByVoucher(8000);
    const url = `/organizations/${office.orgId}/vouchers?code=`;
    await Promise.all(
      Array.from({length: 20}, () => office.client.get(`${url}WRONG234`)),
    );

    expect((await office.client.get(url + code)).status).toBe(429);
  });
});
