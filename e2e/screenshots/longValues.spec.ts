import {
  checkInFirstTicket,
  chooseOption,
  createSale,
  openRefundForm,
} from '../support/afterSale.ts';
import {expect, test} from '../support/fixtures.ts';

const LONG_NAME =
  'Ultimate Collector’s Weekend Experience with Backstage Tour and Signed Print';
const LONG_HOLDER = 'Maximiliana Alexandrovna Featherstonehaugh-Cholmondeley';

test('long names and large amounts', async ({
  app,
  page,
  server,
  saveScreenshot,
}) => {
  const sale = await createSale(server, {
    roles: ['box_office', 'full_admin'],
    events: [
      {
        refundNeedsApproval: true,
        ticketTypes: [
          {name: LONG_NAME, priceCents: 12_345_678, requiresHolder: true},
          {name: `${LONG_NAME} (Sunday)`, priceCents: 23_456_789},
        ],
      },
    ],
    customerEmail:
      'maximiliana.featherstonehaugh@a-very-long-company-name.example.com',
    lines: [
      {
        name: LONG_NAME,
        quantity: 2,
        holders: [{name: LONG_HOLDER}, {name: LONG_HOLDER}],
      },
    ],
  });
  await checkInFirstTicket(sale);
  await sale.createRefund({
    amountCents: 1_234_567,
    reason: `${LONG_NAME} was cancelled on the day`,
  });
  await server
    .withLogin(sale.scenario.logins.full_admin)
    .post(`/orders/${sale.order.id}/refunds`, {
      destination: 'card',
      amountCents: 100,
      reason: 'Goodwill',
    });
  await openRefundForm(app, sale, 'full_admin');
  await chooseOption(app, 'Tickets');
  await page.getByRole('checkbox').first().click();
  await expect(app.getButton('Refund $')).toBeEnabled();
  await saveScreenshot('refund-long');
  await app.getField('Reason').clear();
  await app.getButton('Back').click();
  await saveScreenshot('order-long');
  await app.getButton(/^Exchange$/).click();
  await app.getButton(LONG_NAME).first().click();
  await app.getButton('(Sunday)').click();
  await expect(app.getButton('Collect $')).toBeEnabled();
  await saveScreenshot('exchange-long');
  await page.reload();
  await app.openTab('Lookup');
  await expect(app.getText('Recent orders')).toBeVisible();
  await saveScreenshot('lookup-long');
  await app.openTab('Summary');
  await expect(app.getText('Top tickets')).toBeVisible();
  await saveScreenshot('summary-long');
  await app.getButton('Approvals').click();
  await expect(app.getText('1 waiting')).toBeVisible();
  await saveScreenshot('approvals-long');
});
