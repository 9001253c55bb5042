import type {AppDriver} from '../support/AppDriver.ts';
import {
  createSale,
  openOrder,
  openRefundForm,
  type Sale,
} from '../support/afterSale.ts';
import {expect, test} from '../support/fixtures.ts';
import type {ServerClient} from '../support/ServerClient.ts';

const APPROVAL_SALE = {
  roles: ['box_office', 'supervisor', 'operations'],
  events: [{refundNeedsApproval: true}],
};

async function createSaleWithFailedRefund(server: ServerClient) {
  const sale = await createSale(server, {roles: ['box_office', 'supervisor']});
  await sale.setNextRefundOutcome('fail');
  await sale.createRefund({amountCents: 2000});
  return sale;
}

async function openApprovals(app: AppDriver, sale: Sale) {
  await app.openEvent(sale.scenario, 'supervisor');
  await app.getButton('Approvals, 1 waiting').click();
}

test('a Box Office refund stays requested until a supervisor approves it', async ({
  app,
  secondApp,
  server,
}) => {
  const sale = await createSale(server, APPROVAL_SALE);
  await openRefundForm(app, sale, 'box_office');

  await app.getButton('Request $50.00 refund').click();
  await expect(app.getText('Awaiting supervisor')).toBeVisible();
  expect(await sale.listRefunds()).toMatchObject([{status: 'requested'}]);

  await openApprovals(secondApp, sale);
  await secondApp.getButton('Approve, $50.00').click();
  await expect(app.getText('Refund complete')).toBeVisible();
  expect(await sale.listRefunds()).toMatchObject([{status: 'processed'}]);
});

test('the requester sees the note of a denial, and the order is unchanged', async ({
  app,
  secondApp,
  server,
}) => {
  const sale = await createSale(server, APPROVAL_SALE);
  await openRefundForm(app, sale, 'box_office');
  await app.getButton('Request $50.00 refund').click();
  await openApprovals(secondApp, sale);

  await secondApp.getButton('Deny, $50.00').click();
  await secondApp.getField('Note').fill('The show has started');
  await secondApp.getButton('Deny refund').click();

  await expect(app.getText('“The show has started”')).toBeVisible();
  expect(await sale.getOrder()).toEqual(sale.order);
});

test('the header counts a request that arrives while a tab is open', async ({
  app,
  server,
}) => {
  const sale = await createSale(server, APPROVAL_SALE);
  await app.openEvent(sale.scenario, 'supervisor');
  await expect(app.getButton(/^Approvals$/)).toBeVisible();

  await sale.createRefund();

  await expect(app.getButton('Approvals, 1 waiting')).toBeVisible();
});

test('the approver who loses a race is told who decided', async ({
  app,
  page,
  server,
}) => {
  const sale = await createSale(server, APPROVAL_SALE);
  const refund = await sale.createRefund();
  const {operations} = sale.scenario.logins;
  await page.route('**/api/refunds/*/approve', async route => {
    await server
      .withLogin(operations)
      .post(`/refunds/${refund.id}/deny`, {note: 'Too late'});
    await route.continue();
  });
  await openApprovals(app, sale);

  await app.getButton('Approve, $50.00').click();

  await expect(app.getText('Another approver got there first')).toBeVisible();
  await expect(app.getText(`Denied by ${operations.email}`)).toBeVisible();
  expect(await sale.listProcessorRefunds()).toEqual([]);
});

for (const [buttonName, destination] of [
  ['Retry card', 'card'],
  ['Issue voucher', 'voucher'],
]) {
  test(`an approver completes a failed refund with ${buttonName}`, async ({
    app,
    server,
  }) => {
    const sale = await createSale(server, {
      roles: ['box_office', 'supervisor'],
    });
    await sale.setNextRefundOutcome('fail');
    await sale.createRefund();
    await openApprovals(app, sale);

    await app.getButton(`${buttonName}, $50.00`).click();

    await expect(app.getText('Approved by')).toBeVisible();
    expect(await sale.listRefunds()).toMatchObject([
      {status: 'processed', destination},
    ]);
  });
}

test.describe('a failed refund with a later refund by amount', () => {
  let sale: Sale;

  test.beforeEach(async ({app, server}) => {
    sale = await createSaleWithFailedRefund(server);
    await sale.createRefund({amountCents: 2000, destination: 'voucher'});
    await openApprovals(app, sale);
    await app.getButton('Retry card, $20.00').click();
  });

  test('asks before a retry', async ({app}) => {
    await expect(app.getText('Pay $20.00 as well?')).toBeVisible();
    expect(await sale.listRefunds()).toMatchObject([
      {status: 'failed'},
      {status: 'processed'},
    ]);
  });

  test('is paid after the confirmation', async ({app}) => {
    await app.getButton('Pay $20.00').click();

    await expect(app.getText('Approved by')).toBeVisible();
    expect(await sale.listRefunds()).toMatchObject([
      {status: 'processed'},
      {status: 'processed'},
    ]);
  });
});

test('the status screen of a failed refund warns of a later refund', async ({
  app,
  server,
}) => {
  const sale = await createSaleWithFailedRefund(server);
  await sale.createRefund({amountCents: 1000});
  await openOrder(app, sale, 'supervisor');

  await app.getButton('Failed').click();

  await expect(
    app.getText('$10.00 in other refunds or requests since'),
  ).toBeVisible();
});

test('the Dismiss dialog omits the error of a refused retry', async ({
  app,
  server,
}) => {
  const sale = await createSaleWithFailedRefund(server);
  await openApprovals(app, sale);
  await app.failRequests('/refunds/*/retry', 409, 'later_refunds_unconfirmed');
  await app.getButton('Retry card').click();
  await expect(app.getText('just had another refund')).toBeVisible();

  await app.getButton('Dismiss').click();

  await expect(app.getField('Note')).toBeVisible();
  await expect(app.getText('just had another refund')).toBeHidden();
});
