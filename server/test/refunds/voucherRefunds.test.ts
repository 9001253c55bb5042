import {expect, test} from 'vitest';
import {useAfterSaleServer} from '../support/afterSale.ts';
import {expectSuccess} from '../support/boxOffice.ts';

const {createOffice, createSale, listRecipients} = useAfterSaleServer();

test('a partial refund issues a voucher that a lookup finds', async () => {
  const {office, order} = await createSale({}, {quantity: 2});

  const {voucherCode} = await office.refundOrder(order.id, {
    destination: 'voucher',
    amountCents: 3000,
  });

  expect((await office.getVoucher(voucherCode)).balanceCents).toBe(3000);
  expect((await office.getOrder(order.id)).status).toBe('partially_refunded');
  expect(office.listRefundedAmounts()).toEqual([0]);
});

test('the voucher is e-mailed to the customer', async () => {
  const email = 'ana@example.com';
  const {office, order} = await createSale({}, {customerEmail: email});

  const refund = await office.refundOrder(order.id, {destination: 'voucher'});

  expect(await listRecipients(refund.voucherCode)).toEqual([email]);
});

test('the voucher can be e-mailed to a typed address', async () => {
  const {office, order} = await createSale();
  const {id, voucherCode} = await office.refundOrder(order.id, {
    destination: 'voucher',
  });

  await expectSuccess(
    office.client.post(`/refunds/${id}/voucher-emails`, {
      email: ' Leo@Example.com ',
    }),
  );

  expect(await listRecipients(voucherCode)).toEqual(['leo@example.com']);
});

test('a card refund of a mixed order returns the voucher share as a voucher', async () => {
  const office = await createOffice();
  const order = await office.sellWithVoucher(3000);
  const shares = [
    {destination: 'card', amountCents: 2000, cardLast4: '4242'},
    {destination: 'voucher', amountCents: 3000},
  ];

  const quote = await office.quoteRefund(order.id);
  const refund = await office.refundOrder(order.id);

  expect(quote.shares).toMatchObject(shares);
  expect(refund).toMatchObject({status: 'processed', parts: shares});
  expect(office.listRefundedAmounts()).toEqual([2000]);
});

test('an online order refunds only to a voucher', async () => {
  const office = await createOffice();
  const order = await office.addOnlineOrder(4500);

  const refund = await office.refundOrder(order.id, {destination: 'card'});

  expect(refund.destination).toBe('voucher');
  expect((await office.getVoucher(refund.voucherCode)).balanceCents).toBe(4500);
});

test('a refund without a voucher has none to e-mail', async () => {
  const {office, order} = await createSale();
  const {id} = await office.refundOrder(order.id);

  const {body} = await office.client.post(`/refunds/${id}/voucher-emails`, {
    email: 'leo@example.com',
  });

  expect(body.code).toBe('voucher_not_found');
});
