import {createSale, openLookup} from '../support/afterSale.ts';
import {defineConvention} from '../support/convention.ts';
import {test} from '../support/fixtures.ts';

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
