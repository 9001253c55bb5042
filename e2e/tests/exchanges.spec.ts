import type {AppDriver} from '../support/AppDriver.ts';
import {
  chooseOption,
  createSale,
  openOrder,
  type Sale,
} from '../support/afterSale.ts';
import {expect, test} from '../support/fixtures.ts';

const ticketTypes = [
  {name: 'Day Pass', priceCents: 4000},
  {name: 'Weekend Pass', priceCents: 6000},
  {name: 'Evening Pass', priceCents: 2500},
  {name: 'Workshop', priceCents: 4000, requiresHolder: true},
];

async function reviewExchange(app: AppDriver, sale: Sale, typeName: string) {
  await openOrder(app, sale);
  await app.getButton(/^Exchange$/).click();
  await app.getButton('Day Pass, $40.00').click();
  await app.getButton(`${typeName}, `).click();
}

function startExchange({seller, order, event}: Sale) {
  return seller.post(`/tickets/${order.tickets[0].id}/exchanges`, {
    ticketTypeId: event.ticketTypeIds['Weekend Pass'],
    expectedDifferenceCents: 2000,
  });
}

test('an exchange to a dearer tier collects the difference with tax and marks the old ticket exchanged', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, {
    events: [
      {ticketTypes, serviceFeeCents: 200, taxMode: 'additive', taxRate: 0.1},
    ],
  });
  await reviewExchange(app, sale, 'Weekend Pass');

  await app.getButton('Collect $22.00').click();
  await app.getButton('Reader / tap').click();
  await app.getButton('Done').click();

  await expect(app.getText(/^Exchanged$/)).toBeVisible();
  expect(await sale.getOrder()).toMatchObject({
    tickets: [
      {ticketTypeName: 'Day Pass', status: 'exchanged'},
      {ticketTypeName: 'Weekend Pass', status: 'valid'},
    ],
  });
  expect((await server.get(sale.merchantPath)).charges).toMatchObject([
    {amountCents: 4620},
    {amountCents: 2200},
  ]);
});

test('an exchange to a cheaper tier credits the card', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, {events: [{ticketTypes}]});
  await reviewExchange(app, sale, 'Evening Pass');

  await app.getButton('Exchange and credit $15.00').click();

  await expect(app.getButton('Done')).toBeVisible();
  expect(await sale.listProcessorRefunds()).toMatchObject([
    {amountCents: 1500},
  ]);
});

test('a credit to a voucher shows its code', async ({app, server}) => {
  const sale = await createSale(server, {events: [{ticketTypes}]});
  await reviewExchange(app, sale, 'Evening Pass');

  await chooseOption(app, 'Voucher, ');
  await app.getButton('Exchange and credit $15.00').click();

  const code = await app.getText(/^[A-HJ-NP-Z2-9]{8}$/).innerText();
  expect(await sale.listRefunds()).toMatchObject([
    {voucherCode: code, amountCents: 1500},
  ]);
});

test('a tier that requires a holder asks for the name', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, {events: [{ticketTypes}]});
  await reviewExchange(app, sale, 'Workshop');

  await app.getButton('Exchange ticket').click();
  await expect(app.getText('Enter the holder’s name')).toBeVisible();
  await app.getField('Holder name').fill(' Leo Brandt ');
  await app.getButton('Exchange ticket').click();

  await expect(app.getButton('Done')).toBeVisible();
  expect((await sale.getOrder()).tickets[1]).toMatchObject({
    holderName: 'Leo Brandt',
  });
});

test('Back returns to the previous step', async ({app, server}) => {
  const sale = await createSale(server, {events: [{ticketTypes}]});
  await reviewExchange(app, sale, 'Weekend Pass');

  await app.getButton('Back').click();

  await expect(app.getText('Step 2 of 3')).toBeVisible();
});

test('an exchange whose response was lost credits once', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, {events: [{ticketTypes}]});
  await app.dropNextResponse('/tickets/*/exchanges');
  await reviewExchange(app, sale, 'Evening Pass');
  await app.getButton('Exchange and credit $15.00').click();

  await app.getButton('Try again').click();

  await expect(app.getButton('Done')).toBeVisible();
  expect(await sale.listProcessorRefunds()).toHaveLength(1);
});

test('an unpaid exchange can be resumed from the order', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, {events: [{ticketTypes}]});
  await startExchange(sale);
  await openOrder(app, sale);

  await app.getButton('Collect $20.00').click();
  await app.getButton('Reader / tap').click();
  await app.getButton('Done').click();

  await expect(app.getText(/^Collected · /)).toBeVisible();
});

test('an unpaid exchange can be cancelled from the order', async ({
  app,
  page,
  server,
}) => {
  const sale = await createSale(server, {events: [{ticketTypes}]});
  await startExchange(sale);
  await openOrder(app, sale);

  await app.getButton('Cancel exchange').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Cancel exchange'})
    .click();

  await expect(app.getText(/^Not completed · /)).toBeVisible();
  await expect(app.getButton(/^Exchange$/)).toBeVisible();
});
