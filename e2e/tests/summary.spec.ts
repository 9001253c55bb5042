import {createSale, openRefundForm} from '../support/afterSale.ts';
import {expect, test} from '../support/fixtures.ts';

/** A fixed-offset zone in which it is now about noon, so that no test spans midnight. */
function getMiddayTimezone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

test('the summary shows today’s net sales, transactions, refunds and top tickets', async ({
  app,
  page,
  server,
}) => {
  const sale = await createSale(server, {
    events: [{timezone: getMiddayTimezone()}],
    lines: [{name: 'Day Pass', quantity: 2}],
  });
  await sale.createRefund({amountCents: 3000});
  await app.openEvent(sale.scenario);

  await app.openTab('Summary');

  await expect(page.getByLabel('Net sales today, $70.00')).toBeVisible();
  await expect(page.getByLabel('Transactions, 1, 2 tickets')).toBeVisible();
  await expect(page.getByLabel('Refunds, $30.00, 1 refund')).toBeVisible();
  await expect(page.getByLabel('Day Pass, 2 tickets')).toBeVisible();
  await expect(page.getByLabel(/^Sales by hour: .*\$100\.00/)).toBeVisible();
});

test('the summary includes a refund made in the app', async ({
  app,
  page,
  server,
}) => {
  const sale = await createSale(server, {
    events: [{timezone: getMiddayTimezone()}],
  });
  await openRefundForm(app, sale);
  await app.getButton('Refund $50.00').click();
  await app.getButton('Done').click();
  await app.getButton('Back').click();

  await app.openTab('Summary');

  await expect(page.getByLabel('Net sales today, $0.00')).toBeVisible();
});
