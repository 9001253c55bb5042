import {chooseOption, createSale, openOrder} from '../support/afterSale.ts';
import {test} from '../support/fixtures.ts';

const REQUEST_SETUPS = {
  loading: (app, path) => app.stallRequests(path),
  error: (app, path) => app.failRequests(path),
};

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
}
