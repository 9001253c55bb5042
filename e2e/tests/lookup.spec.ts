import {
  chooseOption,
  createLateCharge,
  createSale,
  openLookup,
  openOrder,
} from '../support/afterSale.ts';
import {expect, test} from '../support/fixtures.ts';

const NAMED_SALE = {
  events: [
    {
      ticketTypes: [
        {
          name: 'Workshop',
          priceCents: 4500,
          requiresHolder: true,
          waiverUrl: 'https://example.com/waiver',
        },
        {name: 'Day Pass', priceCents: 5000},
      ],
    },
  ],
  lines: [{name: 'Workshop', holders: [{name: 'Zoë Raman'}]}],
  customerEmail: 'ana@example.com',
};

const SEARCH_TEXTS = {
  'order number': order => order.number.toLowerCase(),
  'e-mail': () => ' ANA@Example.com ',
  'last four card digits': order => order.billing.payments[0].cardLast4,
  'holder name': () => 'raman zoe',
};

for (const [key, getSearchText] of Object.entries(SEARCH_TEXTS)) {
  test(`finds an order by its ${key}`, async ({app, server}) => {
    const sale = await createSale(server, NAMED_SALE);
    await sale.createUnpaidOrder();
    await openLookup(app, sale);
    await expect(app.getButton(/^Order /)).toHaveCount(2);

    await app.getField('Search orders').fill(getSearchText(sale.order));

    await expect(app.getText('1 order found')).toBeVisible();
    await expect(app.getButton(/^Order /)).toContainText(sale.order.number);
  });
}

test('scrolling loads orders beyond the first page', async ({
  app,
  page,
  server,
}) => {
  const sale = await createSale(server);
  await Promise.all(Array.from({length: 55}, sale.createUnpaidOrder));
  await openLookup(app, sale);
  await app
    .getButton(/^Order /)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.getButton(sale.order.number).count()).toBe(1);
  }).toPass();
});

test('times are in the event’s zone, not the device’s', async ({
  app,
  server,
}) => {
  const timeZone = 'America/Los_Angeles';
  const sale = await createSale(server, {events: [{timezone: timeZone}]});
  const expectedTime = new Date(sale.order.createdAt)
    .toLocaleTimeString('en-US', {timeZone, timeStyle: 'short'})
    .replace(/\s/, ' ');

  await openLookup(app, sale);

  await expect(app.getButton(sale.order.number)).toContainText(expectedTime);
});

test('a voucher is found whatever its case and separators', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, {voucherAmountsCents: [2500]});
  const code = sale.scenario.voucherCodes[0].toLowerCase();
  await openLookup(app, sale);

  await chooseOption(app, 'Vouchers');
  await app
    .getField('Voucher code')
    .fill(` ${code.slice(0, 4)}-${code.slice(4)} `);

  await expect(app.getText(/^\$25\.00$/)).toBeVisible();
  await expect(app.getText('Issued')).toBeVisible();
});

test('a Ticket Taker sees no money, vouchers or QR codes, and can only check in', async ({
  app,
  page,
  server,
}) => {
  const sale = await createSale(server, {
    ...NAMED_SALE,
    roles: ['full_admin', 'ticket_taker'],
  });
  await sale.createRefund({amountCents: 1000});

  await openLookup(app, sale, 'ticket_taker');
  await expect(app.getButton(sale.order.number)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await app.getButton(sale.order.number).click();

  await expect(app.getText('Sold 1 ticket')).toBeVisible();
  await expect(page.getByText('$')).toHaveCount(0);
  await expect(page.getByRole('button')).toHaveCount(2);
  await expect(app.getButton('Check in Workshop')).toBeVisible();
});

test('Operations can refund but not exchange', async ({app, server}) => {
  await openOrder(app, await createSale(server, {roles: ['operations']}));

  await expect(app.getButton(/^Refund$/)).toBeVisible();
  await expect(app.getButton(/^Exchange$/)).toBeHidden();
});

test('a ticket opens its QR code', async ({app, page, server}) => {
  await openOrder(app, await createSale(server));

  await app.getButton('show QR code').click();

  await expect(page.getByLabel('QR code for Day Pass')).toBeVisible();
});

test('a ticket is checked in from its order', async ({app, server}) => {
  await openOrder(app, await createSale(server, NAMED_SALE));

  await app.getButton('Check in Workshop').click();

  await expect(app.getText('Zoë Raman checked in')).toBeVisible();
  await expect(app.getText(/^In at /)).toBeVisible();
});

test('a supervisor undoes a check-in', async ({app, server}) => {
  const sale = await createSale(server, {
    roles: ['supervisor'],
    events: [{autoCheckin: true}],
  });
  await openOrder(app, sale);

  await app.getButton('Undo check-in for Day Pass').click();
  await app.getButton(/^Undo check-in$/).click();

  await expect(app.getButton('Check in Day Pass')).toBeVisible();
});

test('a waiver is sent again to a corrected address', async ({app, server}) => {
  const sale = await createSale(server, NAMED_SALE);
  const email = `${sale.order.id}@example.com`;
  await openOrder(app, sale);

  await app.getButton('Resend waiver').click();
  await app.getField('Recipient’s e-mail').fill(email);
  await app.getButton(/^Send$/).click();

  await expect(app.getText(`Waiver sent to ${email}`)).toBeVisible();
  expect((await server.waitForEmail(email)).text).toContain(
    'https://example.com/waiver',
  );
});

test('an unpaid order can be resumed', async ({app, server}) => {
  const sale = await createSale(server);
  await openOrder(app, {...sale, order: await sale.createUnpaidOrder()});

  await app.getButton('Collect $50.00').click();
  await app.getButton('Reader / tap').click();
  await app.getButton('Done').click();

  await expect(app.getButton('Check in Day Pass')).toBeVisible();
});

test('an unpaid order can be cancelled', async ({app, page, server}) => {
  const sale = await createSale(server);
  await openOrder(app, {...sale, order: await sale.createUnpaidOrder()});

  await app.getButton('Cancel order').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Cancel order'})
    .click();

  await expect(app.getText(/^Order cancelled$/)).toBeVisible();
});

test('an order shows a late charge and its automatic refund', async ({
  app,
  server,
}) => {
  const sale = await createSale(server);
  const order = await createLateCharge(server, sale);

  await openOrder(app, {...sale, order});

  await expect(app.getText(/^Late charge$/)).toBeVisible();
  await expect(app.getButton('Late charge returned')).toContainText('Refunded');
});
