import {defineConvention} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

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
