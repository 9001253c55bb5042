import {
  chooseOption,
  createLateCharge,
  createMixedOrder,
  createSale,
  dropNextResponse,
  enterRefundAmount,
  openLookup,
  openOrder,
  openRefundForm,
} from '../support/afterSale.ts';
import {defineConvention} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

const LONG_NAME =
  'Ultimate Collector’s Weekend Experience with Backstage Tour and Signed Print';
const LONG_HOLDER = 'Maximiliana Alexandrovna Featherstonehaugh-Cholmondeley';

function defineFamilySale(eventOverrides = {}, roles = ['full_admin']) {
  return {
    roles,
    events: [defineConvention(eventOverrides)],
    customerEmail: 'priya@example.com',
    promoCode: 'FAN10',
    lines: [
      {
        name: 'Weekend Pass',
        quantity: 2,
        holders: [{name: 'Priya Raman'}, {name: 'Arjun Raman'}],
      },
      {name: 'Stunt Workshop'},
    ],
  };
}

function checkIn({seller, event, order}) {
  return seller.post(`/events/${event.id}/check-ins`, {
    scanId: crypto.randomUUID(),
    ticketId: order.tickets[0].id,
  });
}

test('lookup and order', async ({app, page, server, saveScreenshot}) => {
  const sale = await createSale(server, {
    ...defineFamilySale(),
    voucherAmountsCents: [3000],
  });
  await checkIn(sale);
  const unpaidOrder = await sale.createUnpaidOrder();
  await sale.seller.post(`/orders/${unpaidOrder.id}/payment-intents`, {
    method: 'voucher',
    voucherCode: sale.scenario.voucherCodes[0],
  });
  const failedOrder = await sale.createUnpaidOrder();
  await sale.seller.post(`/orders/${failedOrder.id}/cancel`);

  await openLookup(app, sale);
  await expect(app.getText('Recent orders')).toBeVisible();
  await saveScreenshot('lookup');
  await app.getField('Search orders').fill('zed');
  await expect(app.getText('No orders match')).toBeVisible();
  await saveScreenshot('lookup-no-match');
  await app.getButton('Clear search').click();

  await chooseOption(app, 'Vouchers');
  await saveScreenshot('voucher-empty');
  await app.getField('Voucher code').fill('K7MP4QX9');
  await expect(app.getText('No such voucher')).toBeVisible();
  await saveScreenshot('voucher-not-found');
  await app.getField('Voucher code').fill(sale.scenario.voucherCodes[0]);
  await expect(app.getText('Issued')).toBeVisible();
  await saveScreenshot('voucher');
  await chooseOption(app, 'Orders');

  await app.getButton(unpaidOrder.number).click();
  await expect(app.getText('History')).toBeVisible();
  await saveScreenshot('order-unpaid');
  await app.getButton('Cancel order').click();
  await saveScreenshot('order-cancel');
  await app.getButton('Keep it').click();
  await app.getButton('Back').click();

  await app.getButton(sale.order.number).click();
  await expect(app.getButton(/^Refund$/)).toBeVisible();
  await saveScreenshot('order');
  await app.getButton('show QR code').first().click();
  await saveScreenshot('order-ticket');
  await app.getButton('Close').click();
  await app.getButton('Resend waiver').click();
  await saveScreenshot('order-waiver');
  await app.getButton(/^Cancel$/).click();
  await app.setConnected(false);
  await saveScreenshot('order-offline');
  await app
    .getButton(/^Show \d+ more/)
    .or(page.getByText('Sold 3 tickets'))
    .last()
    .scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 2000);
  await saveScreenshot('order-history');
});

test('order as a Ticket Taker', async ({app, server, saveScreenshot}) => {
  const sale = await createSale(
    server,
    defineFamilySale({}, ['full_admin', 'ticket_taker']),
  );
  await checkIn(sale);
  await openOrder(app, sale, 'ticket_taker');
  await saveScreenshot('order-ticket-taker');
  await app.getButton('Back').click();
  await saveScreenshot('lookup-ticket-taker');
});

test('order with a late charge', async ({app, server, saveScreenshot}) => {
  const sale = await createSale(server);
  await openOrder(app, {...sale, order: await createLateCharge(server, sale)});
  await expect(app.getText('Late charge returned')).toBeVisible();
  await saveScreenshot('order-late-charge');
});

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
  await checkIn(sale);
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
  await dropNextResponse(app, '/orders/*/refunds');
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

test('exchange', async ({app, server, saveScreenshot}) => {
  const sale = await createSale(server, defineFamilySale());
  await openOrder(app, sale);
  await app.getButton(/^Exchange$/).click();
  await expect(app.getText('Step 1')).toBeVisible();
  await saveScreenshot('exchange-ticket');
  await app.getButton('Stunt Workshop, ').click();
  await saveScreenshot('exchange-type');
  await app.getButton('Weekend Pass, ').click();
  await expect(app.getButton('Collect $')).toBeEnabled();
  await saveScreenshot('exchange-collect');
  await app.getButton('Back').click();
  await app.getField('Search ticket types').fill('kids');
  await app.getButton('Kids Day Pass, ').click();
  await chooseOption(app, 'Voucher, ');
  await saveScreenshot('exchange-credit');
  await app.getButton('Exchange and credit').click();
  await expect(app.getText('Voucher code')).toBeVisible();
  await saveScreenshot('exchange-credited');
  await app.getButton('Done').click();
  await expect(app.getText(/^Exchanges$/)).toBeVisible();
  await saveScreenshot('order-exchanged');
});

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
  await checkIn(sale);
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

test('summary', async ({app, page, server, saveScreenshot}) => {
  const hourlyCents = [
    152000, 421000, 812500, 680000, 498000, 571000, 389000, 452000, 318000,
    646565,
  ];
  const topTicketTypes = {
    'Saturday Pass': 298,
    'Weekend Pass': 171,
    'Autograph: Mara Quill': 112,
  };
  // A day of sales cannot be made in a test, so these figures replace the server's.
  await page.route('**/api/events/*/summary', async route => {
    const emptySummary = await (await route.fetch()).json();
    const json = {
      ...emptySummary,
      netCents: 4821640,
      salesCents: 4940065,
      transactionCount: 412,
      ticketCount: 731,
      refundsCents: 118425,
      refundCount: 14,
      salesByHour: hourlyCents.map((salesCents, index) => ({
        startsAt: `2027-07-10T${String(8 + index).padStart(2, '0')}:00:00-07:00`,
        salesCents,
      })),
      topTicketTypes: Object.entries(topTicketTypes).map(
        ([name, ticketCount]) => ({ticketTypeId: name, name, ticketCount}),
      ),
    };
    await route.fulfill({json});
  });
  await app.openEvent(
    await server.createScenario({events: [defineConvention()]}),
  );
  await app.openTab('Summary');
  await expect(app.getText('Top tickets')).toBeVisible();
  await saveScreenshot('summary');
  await app.setConnected(false);
  await saveScreenshot('summary-offline');
});

const LIST_PATH = '/events/*/{orders*,summary,refunds}';
const STATE_SETUPS = {
  empty: async () => {},
  loading: (app, path) => app.stallRequests(path),
  error: (app, path) => app.failRequests(path),
};

for (const [state, setUp] of Object.entries(STATE_SETUPS)) {
  test(`after-sale lists, ${state}`, async ({app, server, saveScreenshot}) => {
    await setUp(app, LIST_PATH);
    await app.openEvent(
      await server.createScenario({events: [defineConvention()]}),
    );
    for (const tab of ['Lookup', 'Summary']) {
      await app.openTab(tab);
      await saveScreenshot(`${tab.toLowerCase()}-${state}`);
    }
    await app.getButton('Approvals').click();
    await saveScreenshot(`approvals-${state}`);
  });
}

for (const state of ['loading', 'error']) {
  test(`order, ${state}`, async ({app, server, saveScreenshot}) => {
    const sale = await createSale(server);
    await STATE_SETUPS[state](app, '/orders/*');
    await openLookup(app, sale);
    await app.getButton(sale.order.number).click();
    await saveScreenshot(`order-${state}`);
  });
}
