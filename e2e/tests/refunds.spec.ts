import type {AppDriver} from '../support/AppDriver.ts';
import {
  chooseOption,
  createMixedOrder,
  createSale,
  enterRefundAmount,
  openOrder,
  openRefundForm,
  type Sale,
} from '../support/afterSale.ts';
import {expect, test} from '../support/fixtures.ts';

const TWO_TICKETS = [{name: 'Day Pass', quantity: 2}];

test('a partial refund to a voucher leaves the order partly refunded, and Lookup finds the voucher', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, {lines: TWO_TICKETS});
  await openRefundForm(app, sale);

  await enterRefundAmount(app, '30');
  await chooseOption(app, 'Voucher, ');
  await app.getButton('Refund $30.00').click();

  const code = await app.getText(/^[A-HJ-NP-Z2-9]{8}$/).innerText();
  await app.getButton('Done').click();
  await expect(app.getText('Partly refunded')).toBeVisible();
  expect(await sale.getOrder()).toMatchObject({status: 'partially_refunded'});

  await app.getButton('Back').click();
  await expect(app.getButton(sale.order.number)).toContainText(
    'Partly refunded',
  );
  await chooseOption(app, 'Vouchers');
  await app.getField('Voucher code').fill(code);
  await expect(app.getText(/^\$30\.00$/)).toBeVisible();
  await expect(app.getText('Active')).toBeVisible();
});

for (const psp of ['stripe', 'square', 'paypal'] as const) {
  test(`a full refund returns the total to the card on ${psp}`, async ({
    app,
    server,
  }) => {
    const sale = await createSale(server, {events: [{psp}]});
    await openRefundForm(app, sale);

    await app.getButton('Refund $50.00').click();

    await expect(app.getText('Refund complete')).toBeVisible();
    expect(await sale.listProcessorRefunds()).toMatchObject([
      {amountCents: 5000},
    ]);
    expect(await sale.getOrder()).toMatchObject({status: 'refunded'});
  });
}

test('a ticket refund invalidates only the chosen ticket', async ({
  app,
  page,
  server,
}) => {
  const sale = await createSale(server, {lines: TWO_TICKETS});
  await openRefundForm(app, sale);

  await chooseOption(app, 'Tickets');
  await page.getByRole('checkbox').last().click();
  await app.getButton('Refund $50.00').click();

  await expect(app.getText('Refund complete')).toBeVisible();
  expect(await sale.getOrder()).toMatchObject({
    tickets: [{status: 'valid'}, {status: 'refunded'}],
  });
});

test('the form warns that a ticket was used', async ({app, server}) => {
  const sale = await createSale(server, {events: [{autoCheckin: true}]});

  await openRefundForm(app, sale);

  await expect(app.getText(/^Checked in at /)).toBeVisible();
});

test('an amount above the limit names the limit', async ({app, server}) => {
  const sale = await createSale(server);
  await sale.createRefund({amountCents: 2000});
  await openRefundForm(app, sale);

  await enterRefundAmount(app, '30,50');

  await expect(app.getText('The most you can refund is $30.00')).toBeVisible();
});

test('a card refund of an order paid partly by voucher shows the split first', async ({
  app,
  page,
  server,
}) => {
  const sale = await createSale(server, {voucherAmountsCents: [3000]});
  const order = await createMixedOrder(sale);

  await openRefundForm(app, {...sale, order});

  await expect(page.getByLabel(/•••• \d{4}, \$20\.00$/)).toBeVisible();
  await expect(page.getByLabel('Voucher, $30.00')).toBeVisible();
});

test('a voucher can be e-mailed when the order has no address', async ({
  app,
  server,
}) => {
  const sale = await createSale(server);
  const email = `${sale.order.id}@example.com`;
  await openRefundForm(app, sale);
  await chooseOption(app, 'Voucher, ');
  await app.getButton('Refund $50.00').click();

  await app.getButton('E-mail the code').click();
  await app.getField('Recipient’s e-mail').fill(email);
  await app.getButton(/^Send$/).click();

  await expect(app.getText(`Sent to ${email}`)).toBeVisible();
  const [{voucherCode}] = await sale.listRefunds();
  expect((await server.waitForEmail(email)).text).toContain(voucherCode);
});

test('a refund that the bank holds completes on screen by itself', async ({
  app,
  server,
}) => {
  const sale = await createSale(server);
  await sale.setNextRefundOutcome('pending');
  await openRefundForm(app, sale);
  await app.getButton('Refund $50.00').click();
  await expect(app.getText('Refund on its way')).toBeVisible();

  const [{pspRef}] = await sale.listProcessorRefunds();
  const [{id: refundId}] = await sale.listRefunds();
  await server.post(`${sale.merchantPath}/refunds/${pspRef}/succeed`);
  await server.post('/dev/jobs/reconcile_refund/run', {refundId});

  await expect(app.getText('Refund complete')).toBeVisible();
});

test('a refund that the bank returns later shows as failed on its order', async ({
  app,
  server,
}) => {
  const sale = await createSale(server);
  const {id: refundId} = await sale.createRefund();
  const [{pspRef}] = await sale.listProcessorRefunds();
  await server.post(`${sale.merchantPath}/refunds/${pspRef}/fail`);
  await server.post('/dev/jobs/reconcile_refund/run', {refundId});

  await openOrder(app, sale);

  await expect(app.getText('Refund failed')).toBeVisible();
  await expect(app.getText('Partly refunded')).toBeVisible();
});

test('a failed refund leaves the ticket valid and points to a supervisor', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, {roles: ['box_office']});
  await sale.setNextRefundOutcome('fail');
  await openRefundForm(app, sale);

  await app.getButton('Refund $50.00').click();

  await expect(app.getText('Refund failed')).toBeVisible();
  await expect(app.getText('A supervisor can retry it')).toBeVisible();
  expect(await sale.getOrder()).toMatchObject({tickets: [{status: 'valid'}]});
});

test('a refund whose response was lost is made once', async ({app, server}) => {
  const sale = await createSale(server);
  await app.dropNextResponse('/orders/*/refunds');
  await openRefundForm(app, sale);
  await enterRefundAmount(app, '$10');
  await app.getButton('Refund $10.00').click();

  await app.getButton('Try again').click();

  await expect(app.getText('Refund complete')).toBeVisible();
  expect(await sale.listProcessorRefunds()).toMatchObject([
    {amountCents: 1000},
  ]);
});

test.describe('after a restart that lost a refund’s response', () => {
  async function repeatRefund(app: AppDriver, sale: Sale) {
    await app.dropNextResponse('/orders/*/refunds');
    await openRefundForm(app, sale);
    await enterRefundAmount(app, '10');
    await app.getButton('Refund $10.00').click();
    await expect(app.getText('Refund not confirmed')).toBeVisible();

    await app.page.reload();
    await app.openTab('Lookup');
    await app.getButton(`Order ${sale.order.number}`).click();
    await app.getButton(/^Refund$/).click();
    await app.getField('Reason').fill('Second attempt');
    await enterRefundAmount(app, '10');
    await app.getButton('Refund $10.00').click();
  }

  test('a repeat stops at the earlier refund', async ({app, server}) => {
    const sale = await createSale(server);

    await repeatRefund(app, sale);

    await expect(app.getText('Refund this order again?')).toBeVisible();
    expect(await sale.listRefunds()).toHaveLength(1);
  });

  test('a confirmed repeat is a second refund', async ({app, server}) => {
    const sale = await createSale(server);
    await repeatRefund(app, sale);

    await app.getButton('Refund another $10.00').click();

    await expect(app.getText('Refund complete')).toBeVisible();
    expect(await sale.listRefunds()).toHaveLength(2);
  });
});

test('the form warns when a ticket refund also ends the other tickets', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, {lines: TWO_TICKETS});
  await sale.createRefund({amountCents: 6000});
  await openRefundForm(app, sale);

  await chooseOption(app, 'Tickets');
  await app.page.getByRole('checkbox').first().click();

  await expect(
    app.getText(
      'Only $40.00 is left to refund, so the order’s 1 other ticket will stop working too.',
    ),
  ).toBeVisible();
});

test('a refund whose voucher part was paid names only the failed amount', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, {voucherAmountsCents: [3000]});
  const order = await createMixedOrder(sale);
  await sale.setNextRefundOutcome('fail');
  await openRefundForm(app, {...sale, order});

  await app.getButton('Refund $50.00').click();

  await expect(app.getText('Part of the refund failed')).toBeVisible();
  await expect(app.getText('$50.00')).toHaveCount(0);
});

test('going back asks before discarding a typed reason', async ({
  app,
  server,
}) => {
  await openRefundForm(app, await createSale(server));

  await app.getButton('Back').click();
  await app.getButton(/^Discard$/).click();

  await expect(app.getText('History')).toBeVisible();
});
