import {defineConvention} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

const EVENT_PAGES = [
  ['ticket-types', 'New ticket type'],
  ['guests', 'New guest'],
  ['schedule', 'New session'],
  ['promo-codes', 'New promo code'],
];

const ORGANIZATION_PAGES = [
  ['staff', 'Invite staff'],
  ['processors', 'Add account'],
];

function createConvention(server) {
  return server.createScenario({
    organizationName: 'Nova Live Events',
    roles: ['full_admin', 'operations', 'box_office', 'ticket_taker'],
    events: [defineConvention(), {name: 'Winter Gala', ticketTypes: []}],
  });
}

test('console sign-in', async ({admin, server, saveScreenshot}) => {
  const {logins} = await createConvention(server);
  await admin.launch();
  await admin.signIn({...logins.box_office, password: 'incorrect'});
  await expect(admin.getText('Sign-in failed')).toBeVisible();
  await saveScreenshot('console-sign-in-failed');
  await admin.signIn(logins.box_office);
  await expect(admin.getHeading('No console access')).toBeVisible();
  await saveScreenshot('console-no-access');

  await server.createScenario({
    organizationName: 'Lantern Hall',
    members: [{email: logins.full_admin.email, role: 'operations'}],
  });
  await admin.launch(logins.full_admin);
  await expect(admin.getHeading('Choose organization')).toBeVisible();
  await saveScreenshot('console-organizations');
});

test('console settings', async ({admin, page, server, saveScreenshot}) => {
  const scenario = await createConvention(server);
  async function savePage(name: string, dialogButton?: string) {
    await expect(page.getByRole('heading', {level: 1})).toBeVisible();
    await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
    await saveScreenshot(`console-${name}`);
    if (dialogButton) {
      await admin.getButton(dialogButton).click();
      await saveScreenshot(`console-${name}-dialog`);
    }
  }

  for (const [path, dialogButton] of [...EVENT_PAGES, ['settings']]) {
    await admin.openEventPage(scenario, path);
    await savePage(path, dialogButton);
  }
  for (const [path, dialogButton] of [
    ...ORGANIZATION_PAGES,
    ['events'],
    ['new-event'],
  ]) {
    await admin.openOrganizationPage(scenario, path);
    await savePage(path, dialogButton);
  }
});

test('console states', async ({admin, page, server, saveScreenshot}) => {
  const scenario = await server.createScenario({events: [{ticketTypes: []}]});
  await admin.openEventPage(scenario, 'ticket-types');
  await expect(admin.getHeading('No ticket types yet')).toBeVisible();
  await saveScreenshot('console-empty');

  await page.route('**/settings/ticket-types', route => route.abort());
  await page.reload();
  await expect(admin.getButton('Retry')).toBeVisible();
  await saveScreenshot('console-error');

  await page.route('**/settings/ticket-types', () => {});
  await page.reload();
  await expect(admin.getHeading('Ticket types')).toBeVisible();
  await saveScreenshot('console-loading');
});
