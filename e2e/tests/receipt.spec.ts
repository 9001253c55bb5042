import {expect, test} from '../support/fixtures.ts';
import {observeSales, openCart, payBy} from '../support/sale.ts';

test('checks tickets in with the sale when auto check-in is on', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario({events: [{autoCheckin: true}]});
  const sales = observeSales(scenario);
  await openCart(app, scenario);

  await payBy(app);

  await expect(app.getText('Checked in')).toBeVisible();
  const [order] = await sales.listOrders();
  const {items} = await sales.server.get(`/orders/${order.id}/history`);
  expect(items.map(entry => entry.action)).toEqual(
    expect.arrayContaining(['sale', 'payment_intent', 'checkin']),
  );
});

test('e-mails the receipt to a typed address', async ({app, server}) => {
  const scenario = await server.createScenario();
  const address = `${scenario.organizationId}@example.com`;
  await openCart(app, scenario);
  await payBy(app);

  await app.getButton('E-mail receipt').click();
  await app.getField('Recipient’s e-mail').fill(address);
  await app.getButton('Send').click();

  await expect(app.getText(`Receipt on its way to ${address}`)).toBeVisible();
  const [order] = await observeSales(scenario).listOrders();
  expect((await server.waitForEmail(address)).text).toContain(order.number);
});

test('does not bring the paid cart back after a restart', async ({
  app,
  server,
  page,
}) => {
  await openCart(app, await server.createScenario());
  await payBy(app);
  await expect(app.getText('Paid $50.00')).toBeVisible();

  await page.reload();

  await expect(app.getButton('Day Pass, ')).toBeVisible();
  await expect(app.getButton(/^Checkout/)).toHaveCount(0);
});
