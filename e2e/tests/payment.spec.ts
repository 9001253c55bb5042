import {expect, test} from '../support/fixtures.ts';
import {
  applyVoucher,
  enterCard,
  observeSales,
  openCart,
  payBy,
} from '../support/sale.ts';

const READER_PROMPT = 'Tap, insert or swipe';
const WAITING_READER = {settings: {readerOutcome: 'wait'}};
const TWO_READERS = {
  ...WAITING_READER,
  readerLabels: ['North Door', 'South Door'],
};

for (const psp of ['stripe', 'square', 'paypal']) {
  test.describe(psp, () => {
    const definition = {events: [{psp}], voucherAmountsCents: [3000]};

    test('sells by reader', async ({app, server}) => {
      const scenario = await server.createScenario(definition);
      await openCart(app, scenario);

      await payBy(app, 'Reader / tap');

      await expect(app.getText('Paid $50.00')).toBeVisible();
      expect(await observeSales(scenario).listChargedAmounts()).toEqual([5000]);
    });

    test('sells by manual card entry', async ({app, server}) => {
      const scenario = await server.createScenario(definition);
      await openCart(app, scenario);

      await payBy(app, 'Enter card');
      await enterCard(app);

      await expect(app.getText('Paid $50.00')).toBeVisible();
      expect(await observeSales(scenario).listChargedAmounts()).toEqual([5000]);
    });

    test('charges a card for what the voucher leaves', async ({
      app,
      server,
    }) => {
      const scenario = await server.createScenario(definition);
      await openCart(app, scenario);

      await payBy(app, 'Voucher');
      await applyVoucher(app, scenario.voucherCodes[0].toLowerCase());
      await app.getButton('Reader / tap').click();

      await expect(app.getText('Paid $50.00')).toBeVisible();
      expect(await observeSales(scenario).listChargedAmounts()).toEqual([2000]);
    });
  });
}

test('reaches the reader prompt in three taps', async ({app, server}) => {
  await app.openEvent(await server.createScenario(WAITING_READER));

  await app.addTicket('Day Pass');
  await app.getButton(/^Checkout/).click();
  await app.getButton('Pay $50.00').click();

  await expect(app.getText(READER_PROMPT)).toBeVisible();
  await expect(app.getText('North Door reader')).toBeVisible();
});

test('asks for a reader once and remembers it', async ({app, server}) => {
  const scenario = await server.createScenario(TWO_READERS);
  await openCart(app, scenario);
  await payBy(app);
  await app.getButton('South Door').click();
  await observeSales(scenario).answerReader('approve');
  await app.getButton('New sale').click();

  await app.addTicket('Day Pass');
  await app.getButton(/^Checkout/).click();
  await payBy(app);

  await expect(app.getText(READER_PROMPT)).toBeVisible();
  await expect(app.getText('South Door')).toBeVisible();
});

test('uses the reader chosen in the account sheet', async ({app, server}) => {
  await app.openEvent(await server.createScenario(TWO_READERS));
  await app.getButton('Account').click();
  await app.getButton('Card reader, Not chosen yet').click();
  await app.getButton('South Door, Online').click();
  await expect(app.getButton('Card reader, South Door')).toBeVisible();
  await expect(app.getText('Choose a reader')).toBeHidden();
  await app.getButton('Close').click();

  await app.addTicket('Day Pass');
  await app.getButton(/^Checkout/).click();
  await payBy(app);

  await expect(app.getText(READER_PROMPT)).toBeVisible();
  await expect(app.getText('South Door')).toBeVisible();
});

test('moves a waiting payment to another reader', async ({app, server}) => {
  const scenario = await server.createScenario(TWO_READERS);
  await openCart(app, scenario);
  await payBy(app);
  await app.getButton('South Door').click();

  await app.getButton('Change reader').click();
  await app.getButton('North Door').click();

  const northDoor = scenario.events[0].readers.find(
    ({label}) => label === 'North Door',
  );
  await expect
    .poll(observeSales(scenario).waitForReaderPayment)
    .toMatchObject({readerId: northDoor.id});
});

test('pays the same order after a decline', async ({app, server}) => {
  const scenario = await server.createScenario({
    settings: {readerOutcome: 'decline'},
  });
  const sales = observeSales(scenario);
  await openCart(app, scenario);
  await payBy(app);
  await expect(app.getText('Card declined')).toBeVisible();

  await sales.configureProcessor({readerOutcome: 'approve'});
  await app.getButton('Try again · $50.00').click();

  await expect(app.getText('Paid $50.00')).toBeVisible();
  expect(await sales.listOrders()).toMatchObject([
    {billing: {payments: [{status: 'failed'}, {status: 'succeeded'}]}},
  ]);
});

test('pays another way after cancelling the reader', async ({app, server}) => {
  const scenario = await server.createScenario(WAITING_READER);
  await openCart(app, scenario);
  await payBy(app);

  await app.getButton('Cancel payment').click();
  await app.getButton('Pay another way').click();
  await app.getButton('Enter card').click();
  await enterCard(app);

  await expect(app.getText('Paid $50.00')).toBeVisible();
  expect(await observeSales(scenario).listChargedAmounts()).toEqual([5000]);
});

test('opens a new card form after a typed card is declined', async ({
  app,
  server,
}) => {
  await openCart(app, await server.createScenario());
  await payBy(app, 'Enter card');
  await enterCard(app, 'Visa declines');

  await app.getButton('Try again').click();
  await enterCard(app, 'Mastercard approves');

  await expect(app.getText(/Mastercard ••••/)).toBeVisible();
});

test('keeps the voucher form open for an unknown code', async ({
  app,
  server,
}) => {
  await openCart(app, await server.createScenario());
  await payBy(app, 'Voucher');

  await applyVoucher(app, 'ZZZZ2222');

  await expect(app.getText('No voucher has this code')).toBeVisible();
  await expect(app.getField('Voucher code')).toHaveValue('ZZZZ2222');
});

test('returns the voucher’s amount when the sale is abandoned', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario({voucherAmountsCents: [3000]});
  const [code] = scenario.voucherCodes;
  await openCart(app, scenario);
  await payBy(app, 'Voucher');
  await applyVoucher(app, code);
  await expect(app.getText('Still to pay')).toBeVisible();

  await app.getButton('Back').click();
  await app.getButton('Cancel and go back').click();

  await expect(app.getButton('Pay $50.00')).toBeEnabled();
  const voucherPath = `/organizations/${scenario.organizationId}/vouchers?code=${code}`;
  expect(await observeSales(scenario).server.get(voucherPath)).toMatchObject({
    balanceCents: 3000,
  });
});

for (const [readerOutcome, title] of [
  ['reader_offline', 'Reader is offline'],
  ['reader_busy', 'Reader is busy'],
]) {
  test(`offers another reader after ${readerOutcome}`, async ({
    app,
    server,
  }) => {
    await openCart(
      app,
      await server.createScenario({settings: {readerOutcome}}),
    );

    await payBy(app);

    await expect(app.getText(title)).toBeVisible();
    await expect(app.getButton('Choose another reader')).toBeEnabled();
  });
}

test('reports a processor outage and retries after it', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario({settings: {fault: 'outage'}});
  await openCart(app, scenario);
  await payBy(app);
  await expect(app.getText('Processor is down')).toBeVisible();

  await observeSales(scenario).configureProcessor({fault: null});
  await app.getButton('Try again').click();

  await expect(app.getText('Paid $50.00')).toBeVisible();
});

test('refuses an amount below the card minimum', async ({app, server}) => {
  await openCart(
    app,
    await server.createScenario({events: [{ticketTypes: [{priceCents: 25}]}]}),
  );

  await payBy(app);

  await expect(app.getText('Too small for a card')).toBeVisible();
  await expect(app.getButton('Try again')).toHaveCount(0);
});

test('returns to the cart after the reservation expired', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario(WAITING_READER);
  await openCart(app, scenario);
  await payBy(app);
  await expect(app.getText(READER_PROMPT)).toBeVisible();
  const [order] = await observeSales(scenario).listOrders();

  await server.post(`/dev/orders/${order.id}/expire`);
  await app.getButton('Back to cart').click();

  await expect(app.getButton('Pay $50.00')).toBeEnabled();
});

test('sells the last ticket after a decline and an edit of the cart', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario({
    settings: {readerOutcome: 'decline'},
    events: [
      {
        ticketTypes: [{priceCents: 5000, stock: 1}],
        promoCodes: [{code: 'LAST', kind: 'fixed', value: 500, usesLeft: 1}],
      },
    ],
  });
  const sales = observeSales(scenario);
  await openCart(app, scenario);
  await app.getField('Promo code').fill('LAST');
  await app.getButton('Pay $45.00').click();
  await expect(app.getText('Card declined')).toBeVisible();
  await sales.configureProcessor({readerOutcome: 'approve'});

  await app.getButton('Back').click();
  await app.getField('Customer e-mail (optional)').fill('ana@example.com');
  await app.getButton('Pay $45.00').click();

  await expect(app.getText('Paid $45.00')).toBeVisible();
  expect(await sales.listOrders()).toMatchObject([
    {status: 'paid', customerEmail: 'ana@example.com'},
    {status: 'failed'},
  ]);
});
