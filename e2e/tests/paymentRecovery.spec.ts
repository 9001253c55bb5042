import {expect, test} from '../support/fixtures.ts';
import {enterCard, observeSales, openCart, payBy} from '../support/sale.ts';

const READER_PROMPT = 'Tap, insert or swipe';

async function startWaitingPayment(app, server) {
  const scenario = await server.createScenario({
    settings: {readerOutcome: 'wait'},
  });
  await openCart(app, scenario);
  await payBy(app);
  await expect(app.getText(READER_PROMPT)).toBeVisible();
  return {scenario, sales: observeSales(scenario)};
}

async function expectOneSale(app, sales) {
  await expect(app.getText('Paid $50.00')).toBeVisible();
  expect(await sales.listOrders()).toMatchObject([{status: 'paid'}]);
  expect(await sales.listChargedAmounts()).toEqual([5000]);
}

test('creates one order when its response is lost', async ({app, server}) => {
  const scenario = await server.createScenario();
  await openCart(app, scenario);
  await app.dropNextResponse('/events/*/orders');

  await payBy(app);

  await expectOneSale(app, observeSales(scenario));
});

test('charges once when the payment response is lost', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario();
  await openCart(app, scenario);
  await app.dropNextResponse('/orders/*/payment-intents');

  await payBy(app);

  await expectOneSale(app, observeSales(scenario));
});

test('charges a typed card once when the response is lost', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario();
  await openCart(app, scenario);
  await app.dropNextResponse('/payment-intents/*/confirm');

  await payBy(app, 'Enter card');
  await enterCard(app);

  await expectOneSale(app, observeSales(scenario));
});

test('charges once when Pay is tapped twice', async ({app, server}) => {
  const scenario = await server.createScenario();
  await openCart(app, scenario);

  await app.getButton('Pay $50.00').dblclick();

  await expectOneSale(app, observeSales(scenario));
});

test('resumes the waiting payment after a restart', async ({
  app,
  server,
  page,
}) => {
  const {sales} = await startWaitingPayment(app, server);

  await page.reload();
  await expect(app.getText(READER_PROMPT)).toBeVisible();
  await sales.answerReader('approve');

  await expectOneSale(app, sales);
});

test('finds the order after a restart that lost its id', async ({
  app,
  server,
  page,
}) => {
  const scenario = await server.createScenario();
  const sales = observeSales(scenario);
  await openCart(app, scenario);
  await page.route('**/api/events/*/orders', route => route.fetch(), {
    times: 1,
  });
  await payBy(app);
  await expect.poll(sales.listOrders).toHaveLength(1);

  await page.reload();
  await app.getButton('Reader / tap').click();

  await expectOneSale(app, sales);
});

test('shows the receipt after a 401 during the payment and a new sign-in', async ({
  app,
  server,
}) => {
  const {scenario, sales} = await startWaitingPayment(app, server);
  const login = scenario.logins.full_admin;
  await sales.server.post('/auth/sign-out');
  await expect(app.getField('E-mail')).toBeVisible();
  await sales.answerReader('approve');

  await app.signIn(login);

  await expect(app.getText('Paid $50.00')).toBeVisible();
  expect(await sales.listChargedAmounts()).toEqual([5000]);
});

test('offers no second charge while offline, then shows the receipt', async ({
  app,
  server,
}) => {
  const {sales} = await startWaitingPayment(app, server);

  await app.setConnected(false);
  await sales.answerReader('approve');
  await expect(app.getText('Waiting for the result')).toBeVisible();
  await expect(app.getButton(/Try again|Pay another way/)).toHaveCount(0);
  await app.setConnected(true);

  await expectOneSale(app, sales);
});

test('shows the receipt when the charge wins against a cancellation', async ({
  app,
  server,
}) => {
  const {sales} = await startWaitingPayment(app, server);
  const paymentId = await sales.answerReader('authorize');

  await app.getButton('Cancel payment').click();
  await expect(app.getText('Cancelling')).toBeVisible();
  await sales.approvePayment(paymentId);

  await expectOneSale(app, sales);
});

test('sets an order aside while the processor is unreachable', async ({
  app,
  server,
}) => {
  const {sales} = await startWaitingPayment(app, server);
  await sales.configureProcessor({fault: 'outage'});

  await app.getButton('Set aside').click();
  await app.getButton('Set order aside').click();

  await expect(app.getButton('Day Pass, ')).toBeVisible();
  await expect(app.getButton(/^Checkout/)).toHaveCount(0);
  expect(await sales.listOrders()).toMatchObject([{status: 'pending'}]);
});
