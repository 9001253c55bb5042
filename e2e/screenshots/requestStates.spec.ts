import {
  chooseOption,
  createSale,
  openLookup,
  openOrder,
} from '../support/afterSale.ts';
import {defineConvention, defineFamilySale} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

const REQUEST_SETUPS = {
  loading: (app, path) => app.stallRequests(path),
  error: (app, path) => app.failRequests(path),
};

const LIST_SETUPS = {empty: async () => {}, ...REQUEST_SETUPS};

for (const [state, setUpRequests] of Object.entries(LIST_SETUPS)) {
  test(`after-sale lists, ${state}`, async ({app, server, saveScreenshot}) => {
    await setUpRequests(app, '/events/*/{orders*,summary,refunds}');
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

for (const [state, setUpRequests] of Object.entries(REQUEST_SETUPS)) {
  test(`secondary requests, ${state}`, async ({
    app,
    server,
    saveScreenshot,
  }) => {
    await setUpRequests(app, '/events/*/{readers,tickets*}');
    await app.openEvent(await server.createScenario());
    await app.openTab('Check-in');
    await app.getField('Name, e-mail or order number').fill('raman');
    await saveScreenshot(`check-in-search-${state}`);
    await app.getButton('Account').click();
    await app.getButton('Card reader').click();
    await saveScreenshot(`readers-${state}`);
    await app.getButton('Close').click();

    await setUpRequests(app, '/organizations/*/{events,vouchers**}');
    await app.openTab('Lookup');
    await chooseOption(app, 'Vouchers');
    await app.getField('Voucher code').fill('K7MP4QX9');
    await saveScreenshot(`voucher-${state}`);
    await app.launch();
    await app.getButton('switch event').click();
    await saveScreenshot(`event-picker-${state}`);
  });

  test(`refund form, ${state}`, async ({app, server, saveScreenshot}) => {
    await openOrder(app, await createSale(server));
    await setUpRequests(app, '/orders/*/refund-quotes');
    await app.getButton(/^Refund$/).click();
    await saveScreenshot(`refund-${state}`);
  });

  test(`order, ${state}`, async ({app, server, saveScreenshot}) => {
    const sale = await createSale(server);
    await setUpRequests(app, '/orders/*');
    await openLookup(app, sale);
    await app.getButton(sale.order.number).click();
    await saveScreenshot(`order-${state}`);
  });

  test(`exchange, ${state}`, async ({app, server, saveScreenshot}) => {
    await openOrder(app, await createSale(server, defineFamilySale()));
    await setUpRequests(app, '/tickets/*/exchange-quotes');
    await app.getButton(/^Exchange$/).click();
    await app.getButton('Stunt Workshop, ').click();
    await app.getButton('Weekend Pass, ').click();
    await saveScreenshot(`exchange-${state}`);
  });

  test(`refund status, ${state}`, async ({app, server, saveScreenshot}) => {
    const sale = await createSale(server);
    await sale.createRefund();
    await openOrder(app, sale);
    await setUpRequests(app, '/refunds/*');
    await app.getButton('To card').click();
    await saveScreenshot(`refund-status-${state}`);
  });
}

test('render error', async ({app, server, saveScreenshot}) => {
  // The fixture otherwise fails a test whose page reports an error.
  app.page.removeAllListeners('pageerror');
  await app.page.route('**/api/events/*/summary', route =>
    route.fulfill({json: {}}),
  );
  await app.openEvent(await server.createScenario());
  await app.openTab('Summary');
  await expect(app.getButton('Continue')).toBeVisible();
  await saveScreenshot('render-error');
});
