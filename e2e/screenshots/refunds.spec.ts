import {
  checkInFirstTicket,
  chooseOption,
  createMixedOrder,
  createSale,
  enterRefundAmount,
  openOrder,
  openRefundForm,
} from '../support/afterSale.ts';
import {defineFamilySale} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

test('refund split between card and voucher', async ({
  app,
  server,
  saveScreenshot,
}) => {
  const sale = await createSale(server, {voucherAmountsCents: [3000]});
  await openRefundForm(app, {...sale, order: await createMixedOrder(sale)});
  await expect(app.getButton('Refund $')).toBeEnabled();
  await saveScreenshot('refund-split');
});

test('refund and approval', async ({app, page, server, saveScreenshot}) => {
  const sale = await createSale(
    server,
    defineFamilySale({refundNeedsApproval: true}, ['box_office', 'supervisor']),
  );
  const supervisor = server.withLogin(sale.scenario.logins.supervisor);
  await checkInFirstTicket(sale);
  await openRefundForm(app, sale);
  await expect(app.getButton('Request $')).toBeEnabled();
  await saveScreenshot('refund-full');
  await enterRefundAmount(app, '999');
  await expect(app.getText('The most you can refund')).toBeVisible();
  await saveScreenshot('refund-amount-limit');
  await chooseOption(app, 'Tickets');
  await page.getByRole('checkbox').last().click();
  await expect(app.getButton('Request $')).toBeEnabled();
  await saveScreenshot('refund-tickets');
  await app.getButton('Request $').click();
  await expect(app.getText('Awaiting supervisor')).toBeVisible();
  await saveScreenshot('refund-awaiting');

  const [{id}] = await sale.listRefunds();
  await supervisor.post(`/refunds/${id}/deny`, {
    note: 'The workshop has started',
  });
  await expect(app.getText('Refund denied')).toBeVisible();
  await saveScreenshot('refund-denied');

  await sale.createRefund({
    ticketIds: [sale.order.tickets[0].id],
    destination: 'voucher',
  });
  await sale.createRefund({
    ticketIds: [sale.order.tickets[2].id],
    reason: 'Guest cancelled the workshop',
  });
  await app.launch(sale.scenario.logins.supervisor);
  await app.getButton('Approvals, 2 waiting').click();
  await expect(app.getText('2 waiting')).toBeVisible();
  await saveScreenshot('approvals');
  await app.getButton('Deny, ').first().click();
  await saveScreenshot('approvals-deny');
  await app.getButton(/^Cancel$/).click();
  await sale.setNextRefundOutcome('fail');
  await app.getButton('Approve, ').last().click();
  await expect(app.getButton('Retry card')).toBeVisible();
  await app.getButton('Approve, ').click();
  await expect(app.getText('Approved by')).toBeVisible();
  await saveScreenshot('approvals-decided-and-failed');
  await app.getButton('View refund').click();
  await expect(app.getText('Voucher code')).toBeVisible();
  await saveScreenshot('refund-voucher');
  await app.getButton('Done').click();
  await app.getButton(sale.order.number).first().click();
  await expect(app.getText(/^Refunds$/)).toBeVisible();
  await saveScreenshot('order-refunds');
});

test('large order', async ({app, server, saveScreenshot}) => {
  const sale = await createSale(server, {
    lines: [{name: 'Day Pass', quantity: 20}],
  });
  await sale.createRefund({amountCents: 96_000});
  await openOrder(app, sale);
  await saveScreenshot('order-large');
  await app.getButton(/^Refund$/).click();
  await app.getField('Reason').fill('One student is ill');
  await chooseOption(app, 'Tickets');
  await app.page.getByRole('checkbox').first().click();
  await expect(app.getButton('Refund $')).toBeEnabled();
  await saveScreenshot('refund-large');
  await app.getButton('Refund $').click();
  await expect(app.getText('Refund this order again?')).toBeVisible();
  await saveScreenshot('refund-repeat');
});

test('refund outcomes', async ({app, server, saveScreenshot}) => {
  const sale = await createSale(server, defineFamilySale());
  await sale.setNextRefundOutcome('fail');
  await app.dropNextResponse('/orders/*/refunds');
  await openRefundForm(app, sale);
  await app.getButton('Refund $').click();
  await expect(app.getText('Refund not confirmed')).toBeVisible();
  await saveScreenshot('refund-unconfirmed');
  await app.getButton('Try again').click();
  await expect(app.getText('Refund failed')).toBeVisible();
  await saveScreenshot('refund-failed');
  await sale.setNextRefundOutcome('pending');
  await app.getButton('Retry card').click();
  await expect(app.getText('Refund on its way')).toBeVisible();
  await saveScreenshot('refund-pending');
});

test('retry after a later refund', async ({app, server, saveScreenshot}) => {
  const sale = await createSale(server, {roles: ['box_office', 'supervisor']});
  await sale.setNextRefundOutcome('fail');
  await sale.createRefund({amountCents: 2000});
  await sale.createRefund({amountCents: 2000, destination: 'voucher'});
  await app.openEvent(sale.scenario, 'supervisor');
  await app.getButton('Approvals, 1 waiting').click();
  await expect(app.getText('in other refunds or requests since')).toBeVisible();
  await saveScreenshot('approvals-later-refund');
  await app.getButton('Retry card').click();
  await saveScreenshot('approvals-later-refund-confirm');
});
