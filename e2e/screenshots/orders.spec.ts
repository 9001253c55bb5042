import {
  checkInFirstTicket,
  chooseOption,
  createLateCharge,
  createSale,
  openLookup,
  openOrder,
} from '../support/afterSale.ts';
import {defineFamilySale} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

test('lookup and order', async ({app, page, server, saveScreenshot}) => {
  const sale = await createSale(server, {
    ...defineFamilySale(),
    voucherAmountsCents: [3000],
  });
  await checkInFirstTicket(sale);
  const unpaidOrder = await sale.createUnpaidOrder();
  await sale.seller.post(`/orders/${unpaidOrder.id}/payment-intents`, {
    method: 'voucher',
    voucherCode: sale.scenario.voucherCodes[0],
  });
  const failedOrder = await sale.createUnpaidOrder();
  await sale.seller.post(`/orders/${failedOrder.id}/cancel`);

  await openLookup(app, sale);
  await expect(app.getText('Recent orders')).toBeVisible();
  await saveScreenshot('lookup');
  await app.getField('Search orders').fill('zed');
  await expect(app.getText('No orders match')).toBeVisible();
  await saveScreenshot('lookup-no-match');
  await app.getButton('Clear search').click();

  await chooseOption(app, 'Vouchers');
  await saveScreenshot('voucher-empty');
  await app.getField('Voucher code').fill('K7MP4QX9');
  await expect(app.getText('No such voucher')).toBeVisible();
  await saveScreenshot('voucher-not-found');
  await app.getField('Voucher code').fill(sale.scenario.voucherCodes[0]);
  await expect(app.getText('Issued')).toBeVisible();
  await saveScreenshot('voucher');
  await chooseOption(app, 'Orders');

  await app.getButton(unpaidOrder.number).click();
  await expect(app.getText('History')).toBeVisible();
  await saveScreenshot('order-unpaid');
  await app.getButton('Cancel order').click();
  await saveScreenshot('order-cancel');
  await app.getButton('Keep it').click();
  await app.getButton('Back').click();

  await app.getButton(sale.order.number).click();
  await expect(app.getButton(/^Refund$/)).toBeVisible();
  await saveScreenshot('order');
  await app.getButton('show QR code').first().click();
  await saveScreenshot('order-ticket');
  await app.getButton('Close').click();
  await app.getButton('Resend waiver').click();
  await saveScreenshot('order-waiver');
  await app.getButton(/^Cancel$/).click();
  await app.setConnected(false);
  await saveScreenshot('order-offline');
  await app
    .getButton(/^Show \d+ more/)
    .or(page.getByText('Sold 3 tickets'))
    .last()
    .scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 2000);
  await saveScreenshot('order-history');
});

test('order as a Ticket Taker', async ({app, server, saveScreenshot}) => {
  const sale = await createSale(
    server,
    defineFamilySale({}, ['full_admin', 'ticket_taker']),
  );
  await checkInFirstTicket(sale);
  await openOrder(app, sale, 'ticket_taker');
  await saveScreenshot('order-ticket-taker');
  await app.getButton('Back').click();
  await saveScreenshot('lookup-ticket-taker');
});

test('order with a late charge', async ({app, server, saveScreenshot}) => {
  const sale = await createSale(server);
  await openOrder(app, {...sale, order: await createLateCharge(server, sale)});
  await expect(app.getText('Late charge returned')).toBeVisible();
  await saveScreenshot('order-late-charge');
});
