import {defineConvention} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

const TABS = ['Sell', 'Guests', 'Schedule'];
const CATALOG_PATH = '/events/*/{ticket-types,guests,sessions}';

async function saveEachTab({app, saveScreenshot}, state: string) {
  for (const tab of TABS) {
    await app.openTab(tab);
    await saveScreenshot(`${tab.toLowerCase()}-${state}`);
  }
}

test('catalog', async ({app, server, saveScreenshot}) => {
  await app.openEvent(
    await server.createScenario({events: [defineConvention()]}),
  );
  await app.addTicket('Weekend Pass');
  await app.addTicket('Weekend Pass');
  await app.addTicket('Photo Op: Mara Quill');
  await saveScreenshot('sell');

  await app.openTab('Guests');
  await expect(app.getButton('Ines Okoro')).toBeVisible();
  await expect(app.getText(/^IO$/)).toBeHidden();
  await saveScreenshot('guests');
  await app.getButton('Mara Quill, 3 ticket types').click();
  await saveScreenshot('guest-tickets');
  await app.getButton('Close').click();
  await app.getField('Search guests').fill('wren');
  await app.getButton('Wren Castell').click();
  await saveScreenshot('guest-tickets-empty');
  await app.getButton('Close').click();
  await app.getField('Search guests').fill('zed');
  await saveScreenshot('guests-no-match');
  await app.getButton('Clear search').click();

  await app.openTab('Schedule');
  await expect(app.getButton('Opening Ceremony')).toBeVisible();
  await saveScreenshot('schedule');
  await app.getButton('Opening Ceremony').click();
  await saveScreenshot('session-tickets');
  await app.getButton('Close').click();

  await app.openTab('Sell');
  await app.getField('Search tickets').fill('backstage');
  await app.setConnected(false);
  await saveScreenshot('sell-offline-no-match');
  await app.getButton('Clear search').click();
  await saveEachTab({app, saveScreenshot}, 'offline');
  await app.openTab('Lookup');
  await saveScreenshot('lookup-offline');
  await app.getButton('Approvals').click();
  await saveScreenshot('approvals-offline');
});

test('catalog loading', async ({app, server, saveScreenshot}) => {
  await app.stallRequests(CATALOG_PATH);
  await app.openEvent(
    await server.createScenario({events: [defineConvention()]}),
  );
  await saveEachTab({app, saveScreenshot}, 'loading');
});

test('catalog error', async ({app, server, saveScreenshot}) => {
  await app.failRequests(CATALOG_PATH);
  await app.openEvent(
    await server.createScenario({events: [defineConvention()]}),
  );
  await saveEachTab({app, saveScreenshot}, 'error');
});

test('catalog empty', async ({app, page, server, saveScreenshot}) => {
  await page.route(`**/api${CATALOG_PATH}`, route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await app.openEvent(await server.createScenario());
  await saveEachTab({app, saveScreenshot}, 'empty');
});

test('catalog with long names and large amounts', async ({
  app,
  server,
  saveScreenshot,
}) => {
  const name =
    'Platinum Founders’ Circle Weekend Pass with Backstage Tour and Cast Dinner';
  const [session] = defineConvention().sessions;
  const event = {
    name: 'The International Retro Games and Pinball Collectors’ Expo',
    ticketTypes: [
      {
        name,
        priceCents: 4_999_999,
        stock: 100_000,
        waiverUrl: 'https://example.com/waiver',
      },
      {
        name: 'Supercalifragilisticexpialidocious-Sondervorstellung',
        category: 'After-hours experiences',
        priceCents: 0,
        stock: 3,
      },
    ],
    guests: [
      {
        name: 'Maximiliana Featherstonehaugh-Cholmondeley III',
        ticketTypeNames: [name],
      },
      {name: 'Bo'},
    ],
    sessions: [
      {
        ...session,
        title: `A conversation about the ${name}`,
        ticketTypeNames: [name],
      },
    ],
  };
  await app.openEvent(await server.createScenario({events: [event]}));
  await app.addTicket(name);
  await app.getButton(`Add one ${name}`).first().click({clickCount: 19});
  await saveEachTab({app, saveScreenshot}, 'long-names');
});

test('schedule across two months', async ({app, server, saveScreenshot}) => {
  const sessions = ['07-30', '07-31', '08-01', '08-02'].map((day, index) => ({
    title: `Main Stage, Day ${index + 1}`,
    startsAt: `2099-${day}T18:00:00Z`,
    endsAt: `2099-${day}T20:00:00Z`,
  }));
  await app.openEvent(await server.createScenario({events: [{sessions}]}));
  await app.openTab('Schedule');
  await expect(app.getButton('Main Stage, Day 1')).toBeVisible();
  await saveScreenshot('schedule-two-months');
});

test('corrected cart', async ({app, page, server, saveScreenshot}) => {
  const scenario = await server.createScenario({events: [defineConvention()]});
  await app.openEvent(scenario);
  await app.addTicket('Photo Op: Mara Quill');
  await app.addTicket('Photo Op: Mara Quill');
  const ticketTypeId = scenario.events[0].ticketTypeIds['Photo Op: Mara Quill'];
  await server
    .withLogin(scenario.logins.full_admin)
    .sellTickets(scenario, {lines: [{ticketTypeId, quantity: 5}]});
  // The cart is saved after a delay, and a reload before that restores one ticket.
  await page.waitForFunction(() =>
    localStorage.getItem('foyer.rootState')?.includes('"quantity":2'),
  );
  await page.reload();
  await expect(app.getText('The cart was updated')).toBeVisible();
  await saveScreenshot('sell-cart-corrected');
});
