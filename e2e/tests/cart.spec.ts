import {defineConvention} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';
import {observeSales, openCart, payBy} from '../support/sale.ts';

const HOLDER_NAME = 'Weekend Pass, holder name';

test('adds the service fee and additive tax to the total', async ({
  app,
  server,
  page,
}) => {
  const event = {serviceFeeCents: 200, taxMode: 'additive', taxRate: 0.1};
  await openCart(app, await server.createScenario({events: [event]}));

  await expect(page.getByLabel('Total, $57.20')).toBeVisible();
  await expect(app.getButton('Pay $57.20')).toBeEnabled();
});

test('shows inclusive tax without raising the total', async ({
  app,
  server,
  page,
}) => {
  const event = {
    taxMode: 'inclusive',
    taxRate: 0.1,
    ticketTypes: [{priceCents: 5500}],
  };
  await openCart(app, await server.createScenario({events: [event]}));

  await expect(page.getByLabel('Tax included (10%), $5.00')).toBeVisible();
  await expect(app.getField('Total, $55.00')).toBeVisible();
});

test('has no promo field when the event accepts no promos', async ({
  app,
  server,
}) => {
  await openCart(
    app,
    await server.createScenario({events: [{acceptPromos: false}]}),
  );

  await expect(app.getButton('Pay $50.00')).toBeEnabled();
  await expect(app.getField('Promo code')).toHaveCount(0);
});

test('blocks Pay with a field error while a holder name is empty', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario({events: [defineConvention()]});
  await openCart(app, scenario, ['Weekend Pass']);

  await payBy(app);

  await expect(app.getText('Enter the holder’s name')).toBeVisible();
  await expect(app.getField(HOLDER_NAME)).toBeFocused();
  expect(await observeSales(scenario).listOrders()).toEqual([]);
});

test('scrolls to the first invalid field', async ({app, server}) => {
  const scenario = await server.createScenario({events: [defineConvention()]});
  await openCart(app, scenario, Array(12).fill('Weekend Pass'));
  await app.getField('Customer e-mail (optional)').fill('ana@example.com');

  await payBy(app);

  await expect(app.getField('Weekend Pass, holder 1 name')).toBeInViewport();
});

test('moves to the next holder on Enter', async ({app, server}) => {
  const scenario = await server.createScenario({events: [defineConvention()]});
  await openCart(app, scenario, ['Weekend Pass', 'Weekend Pass']);

  await app.getField('Weekend Pass, holder 1 name').press('Enter');

  await expect(app.getField('Weekend Pass, holder 2 name')).toBeFocused();
});

test('puts the holder’s name and e-mail on the ticket', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario({events: [defineConvention()]});
  await openCart(app, scenario, ['Weekend Pass']);
  await app.getField(HOLDER_NAME).fill(' Priya Raman ');
  await app.getButton('Add an e-mail for holder of Weekend Pass').click();
  await app
    .getField('Weekend Pass, holder e-mail (optional)')
    .fill('Priya@Example.com ');

  await payBy(app);

  await expect(app.getText('Priya Raman')).toBeVisible();
  const [order] = await observeSales(scenario).listOrders();
  expect(order.tickets).toMatchObject([
    {holderName: 'Priya Raman', holderEmail: 'priya@example.com'},
  ]);
});

test('applies a promo code typed in lower case', async ({app, server}) => {
  const scenario = await server.createScenario({events: [defineConvention()]});
  await openCart(app, scenario, ['Saturday Pass']);

  await app.getField('Promo code').fill(' fan10');

  await expect(app.getField('Promo FAN10, −$6.00')).toBeVisible();
  await expect(app.getButton('Pay $61.60')).toBeEnabled();
});

for (const [code, message] of [
  ['NOPE', 'There is no such promo code.'],
  ['OLD', 'This promo code has expired.'],
  ['GONE', 'This promo code has been used up.'],
]) {
  test(`says "${message}" and keeps the full price`, async ({app, server}) => {
    const promo = {kind: 'percent', value: 10};
    const promoCodes = [
      {...promo, code: 'OLD', expiresAt: '2020-01-01T00:00:00Z'},
      {...promo, code: 'GONE', usesLeft: 0},
    ];
    await openCart(app, await server.createScenario({events: [{promoCodes}]}));

    await app.getField('Promo code').fill(code);

    await expect(app.getText(message)).toBeVisible();
    await expect(app.getField('Total, $50.00')).toBeVisible();
  });
}

test('issues tickets for a zero total without the processor', async ({
  app,
  server,
}) => {
  const promoCodes = [{code: 'CREW', kind: 'percent', value: 100}];
  const scenario = await server.createScenario({events: [{promoCodes}]});
  await openCart(app, scenario);
  await app.getField('Promo code').fill('CREW');

  await app.getButton('Issue free tickets').click();

  await expect(app.getText('Tickets issued')).toBeVisible();
  const [order] = await observeSales(scenario).listOrders();
  expect(order).toMatchObject({status: 'paid', billing: {payments: []}});
});

test('reduces the line when another counter sold the stock first', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario({
    events: [{ticketTypes: [{priceCents: 5000, stock: 2}]}],
  });
  await openCart(app, scenario, ['Day Pass', 'Day Pass']);
  await expect(app.getButton('Pay $100.00')).toBeEnabled();
  await observeSales(scenario).server.sellTickets(scenario);

  await payBy(app);

  await expect(app.page.getByRole('heading', {name: 'Cart'})).toBeVisible();
  await expect(
    app.getText('Only 1 left. The cart was updated.').last(),
  ).toBeVisible();
  await expect(app.getButton('Pay $50.00')).toBeEnabled();
  expect(await observeSales(scenario).listChargedAmounts()).toEqual([5000]);
});

test('sells from the cart panel of a tablet', async ({app, server, page}) => {
  await page.setViewportSize({width: 1180, height: 820});
  await openCart(app, await server.createScenario());

  await payBy(app);
  await app.getButton('New sale').click();

  await expect(app.getText('The cart is empty')).toBeVisible();
});
