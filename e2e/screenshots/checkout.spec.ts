import {defineConvention} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';
import {
  applyVoucher,
  observeSales,
  openCart,
  payBy,
  showCart,
} from '../support/sale.ts';

const READER_LABELS = ['North Door reader', 'South Door reader', 'VIP desk'];

test('cart, reader and receipt', async ({app, server, saveScreenshot}) => {
  const scenario = await server.createScenario({
    events: [defineConvention({autoCheckin: true})],
    readerLabels: READER_LABELS,
    settings: {readerOutcome: 'wait'},
  });
  const sales = observeSales(scenario);
  await openCart(app, scenario, [
    'Weekend Pass',
    'Weekend Pass',
    'Photo Op: Mara Quill',
  ]);
  await app.getField('Weekend Pass, holder 1 name').fill('Priya Raman');
  await app.getField('Promo code').fill('FAN10');
  await app.getButton('Pay $308.55').click();
  await saveScreenshot('cart-field-error');
  await app.getField('Weekend Pass, holder 2 name').fill('Arjun Raman');
  await app.getField('Customer e-mail (optional)').fill('priya@example.com');
  await saveScreenshot('cart');

  await payBy(app);
  await expect(app.getButton('North Door')).toBeVisible();
  await saveScreenshot('payment-choose-reader');
  await app.getButton('North Door').click();
  await expect(app.getButton('Change reader')).toBeVisible();
  await saveScreenshot('payment-reader');
  await app.getButton('Change reader').click();
  await saveScreenshot('payment-reader-sheet');
  await app.getButton('Close').click();

  await sales.answerReader('decline');
  await expect(app.getText('Card declined')).toBeVisible();
  await saveScreenshot('payment-declined');
  await app.getButton('Try again').click();
  await sales.answerReader('approve');
  await expect(app.getText('Paid $308.55')).toBeVisible();
  await saveScreenshot('receipt');
  await app.getButton('E-mail receipt').click();
  await saveScreenshot('receipt-email');
});

test('cart states', async ({app, server, page, saveScreenshot}) => {
  const name =
    'Platinum Backstage Stunt Workshop with the Entire Cast of Starfall';
  const ticketType = {
    name,
    priceCents: 1249900,
    stock: 2,
    requiresHolder: true,
    waiverUrl: 'https://example.com/waiver',
  };
  const event = defineConvention({
    processingFeePct: 0.029,
    taxRate: 0.08875,
    ticketTypes: [ticketType],
    guests: [],
    sessions: [],
  });
  await app.openEvent(await server.createScenario({events: [event]}));
  await app.stallRequests('/events/*/quotes');
  await app.addTicket(name);
  await showCart(app);
  await saveScreenshot('cart-loading');

  await app.failRequests('/events/*/quotes');
  await app.getButton(`Add one ${name}`).last().click();
  await expect(app.getButton('Retry')).toBeVisible();
  await saveScreenshot('cart-error');

  await page.unrouteAll();
  await app.getButton(`Remove one ${name}`).last().click();
  await app.getField('Promo code').fill('FAN100');
  await expect(app.getText('no such promo code')).toBeVisible();
  await saveScreenshot('cart-long-name');
  await app.setConnected(false);
  await saveScreenshot('cart-offline');
  await app.setConnected(true);
  await app.getButton('Clear the cart').click();
  await saveScreenshot('cart-clear');
  await app.getButton('Keep cart').click();
  await app.getButton(`Remove one ${name}`).last().click();
  await saveScreenshot('cart-empty');
});

test('voucher and card form', async ({app, server, page, saveScreenshot}) => {
  const scenario = await server.createScenario({
    events: [defineConvention()],
    voucherAmountsCents: [3000],
  });
  await openCart(app, scenario, ['Stunt Workshop']);
  await payBy(app, 'Voucher');
  await applyVoucher(app, 'K7MP4QX9');
  await expect(app.getText('No voucher has this code')).toBeVisible();
  await saveScreenshot('payment-voucher');
  await applyVoucher(app, scenario.voucherCodes[0]);
  await expect(app.getText('Still to pay')).toBeVisible();
  await saveScreenshot('payment-methods');
  await app.getButton('Back').click();
  await saveScreenshot('payment-leave');
  await app.getButton('Continue payment').click();

  await app.getButton('Enter card').click();
  await expect(
    page.frameLocator('iframe').getByText('Visa approves'),
  ).toBeVisible();
  await saveScreenshot('payment-card-form');
  await app.getButton('Cancel payment').click();
  await expect(app.getText('Payment cancelled')).toBeVisible();
  await saveScreenshot('payment-cancelled');
  await app.getButton('Pay another way').click();
  await app.getButton('Reader / tap').click();
  await expect(app.getButton('New sale')).toBeVisible();
  await saveScreenshot('receipt-one-ticket');
});

test('payment failures', async ({app, server, saveScreenshot}) => {
  const scenario = await server.createScenario({
    settings: {readerOutcome: 'reader_offline'},
  });
  const sales = observeSales(scenario);
  await openCart(app, scenario);
  await payBy(app);
  await expect(app.getText('Reader is offline')).toBeVisible();
  await saveScreenshot('payment-reader-offline');

  await sales.configureProcessor({readerOutcome: 'wait', fault: 'outage'});
  await app.getButton('Try again').click();
  await expect(app.getText('Processor is down')).toBeVisible();
  await saveScreenshot('payment-processor-down');

  await sales.configureProcessor({fault: null});
  await app.getButton('Try again').click();
  await sales.waitForReaderPayment();
  await app.setConnected(false);
  await expect(app.getText('Waiting for the result')).toBeVisible();
  await saveScreenshot('payment-unknown');
  await app.getButton('Set aside').click();
  await saveScreenshot('payment-set-aside');
  await app.getButton('Keep waiting').click();
  await app.setConnected(true);

  const [order] = await sales.listOrders();
  await server.post(`/dev/orders/${order.id}/expire`);
  await expect(app.getText('Reservation ended')).toBeVisible();
  await saveScreenshot('payment-expired');

  await app.getButton('Back to cart').click();
  await app.stallRequests('/orders/*/payment-intents');
  await payBy(app);
  await saveScreenshot('payment-starting');
});
