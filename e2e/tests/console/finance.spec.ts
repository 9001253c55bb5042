import {createSale} from '../../support/afterSale.ts';
import {CONSOLE_VIEWPORT} from '../../support/ConsoleDriver.ts';
import {expect, test} from '../../support/fixtures.ts';

test.use({viewport: CONSOLE_VIEWPORT});

const TAXED_EVENT = {serviceFeeCents: 200, taxMode: 'additive', taxRate: 0.1};

/** Two tickets for 114.40, of which 30.00 is refunded to a voucher. */
async function createRefundedSale(server) {
  const sale = await createSale(server, {
    roles: ['full_admin', 'operations'],
    events: [TAXED_EVENT],
    lines: [{name: 'Day Pass', quantity: 2}],
    customerEmail: 'ana@example.com',
  });
  const refund = await sale.createRefund({
    destination: 'voucher',
    amountCents: 3000,
  });
  return {...sale, refund};
}

test('the report shows the counter’s figures apart from imported sales', async ({
  admin,
  server,
}) => {
  const {scenario} = await createRefundedSale(server);
  await admin.openEventPage(scenario, 'imports');
  await admin.importFile('Order,Tier,Price,Barcode\nW-1,Day Pass,45.50,B1');

  await admin.getNavigationLink('Reports').click();

  await expect(admin.getFigure('Net at the counter')).toContainText('$84.40');
  await expect(admin.getFigure('Service fees')).toContainText('$4.00');
  await expect(admin.getFigure('Tax added')).toContainText('$10.40');
  await expect(admin.getFigure('Imported online sales')).toContainText(
    '$45.50',
  );
});

test('the export has the same totals as the report', async ({
  admin,
  server,
}) => {
  const {scenario} = await createRefundedSale(server);
  await admin.openEventPage(scenario, 'reports', 'operations');
  await expect(admin.getFigure('Sales')).toHaveText('Sales$114.40');
  await expect(admin.getFigure('Net')).toHaveText('Net$84.40');
  await admin.getNavigationLink('Export').click();

  const file = await admin.downloadExport('Orders');

  expect(file.trim().split('\r\n')).toEqual([
    expect.stringMatching(/Total,Exchange collections,Refunds,.*,Net$/),
    expect.stringMatching(/,114\.40,0\.00,30\.00,0\.00,84\.40$/),
  ]);
});

test('the report explains a period without sales', async ({admin, server}) => {
  const {scenario} = await createRefundedSale(server);
  await admin.openEventPage(scenario, 'reports');

  await admin.chooseOption('Period', 'Custom dates');
  await admin.page.getByLabel('To', {exact: true}).fill('2020-01-31');

  await expect(admin.getText('Choose another period.')).toBeVisible();
});

test('the report can be retried after a failed request', async ({
  admin,
  server,
}) => {
  const {scenario} = await createRefundedSale(server);
  await admin.page.route('**/sales-report*', route => route.abort());
  await admin.openEventPage(scenario, 'reports');
  await expect(admin.getText('Can’t reach the server')).toBeVisible();

  await admin.page.unrouteAll();
  await admin.getButton('Retry').click();

  await expect(admin.getFigure('Net at the counter')).toContainText('$84.40');
});

test('an order is found by e-mail and shows its refund', async ({
  admin,
  server,
}) => {
  const {scenario, seller, order} = await createRefundedSale(server);
  await seller.sellTickets(scenario);
  await admin.openEventPage(scenario, 'orders');

  await admin.page.getByRole('searchbox').fill('ANA@example');
  await expect(admin.getRows('Orders')).toHaveCount(1);
  await admin.page.getByRole('link', {name: order.number}).click();

  await expect(admin.getRows('Refunds')).toHaveText([/Voucher.*\$30\.00/]);
});

test('the audit log is filtered by action', async ({admin, server}) => {
  const {scenario, order} = await createRefundedSale(server);
  await admin.openOrganizationPage(scenario, 'audit-log');

  await admin.chooseOption('Action', 'Sale');

  await expect(admin.getRows('Audit log')).toHaveText([
    new RegExp(`Sale.*${order.number}.*\\$114\\.40`),
  ]);
});

test('the audit log shows older entries on request', async ({
  admin,
  server,
}) => {
  const scenario = await server.createScenario();
  const rows = Array.from({length: 35}, (_, i) => `W-${i},Day Pass,5,B${i}`);
  await admin.openEventPage(scenario, 'imports');
  await admin.importFile(['Order,Tier,Price,Barcode', ...rows].join('\n'));
  await admin.getNavigationLink('Audit log').click();

  await admin.getButton('Show more').click();

  await expect(admin.getRows('Audit log')).toHaveCount(36);
});

test('voiding a voucher lowers the outstanding balance', async ({
  admin,
  server,
}) => {
  const {scenario, refund} = await createRefundedSale(server);
  await admin.openOrganizationPage(scenario, 'vouchers');
  await expect(admin.getFigure('Outstanding balance')).toContainText('$30.00');

  await admin.page.getByLabel('Voucher code').fill(refund.voucherCode);
  await admin.getButton('Find').click();
  await admin.getButton('Void this voucher').click();
  await admin.page.getByLabel('Reason').fill('Reported stolen');
  await admin.getButton('Void voucher').click();

  await expect(admin.getFigure('Outstanding balance')).toContainText('$0.00');
});

test('Operations can read a voucher but not void it', async ({
  admin,
  server,
}) => {
  const {scenario} = await createRefundedSale(server);
  await admin.openOrganizationPage(scenario, 'vouchers', 'operations');

  await admin.getRows('Vouchers').click();

  await expect(admin.page.getByRole('dialog')).toContainText('$30.00');
  await expect(admin.getButton('Void this voucher')).toBeHidden();
});
