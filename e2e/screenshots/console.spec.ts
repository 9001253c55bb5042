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

test('console expired session', async ({admin, server, saveScreenshot}) => {
  const scenario = await createConvention(server);
  const login = scenario.logins.full_admin;
  await admin.openEventPage(scenario, 'guests');
  await admin.getButton('New guest').click();
  await admin.getField('Name').fill('Noor Haddad');
  await admin.expireSessionAtNextSave(login);
  await admin.getDialogButton('Save').click();
  await expect(admin.getText('Your session has ended')).toBeVisible();
  await saveScreenshot('console-session-expired');

  await admin.signIn(login);
  await expect(admin.getField('Name')).toBeVisible();
  await saveScreenshot('console-session-resumed');
});

test('console schedule conflict', async ({admin, server, saveScreenshot}) => {
  const scenario = await server.createScenario({
    events: [
      {
        timezone: 'UTC',
        sessions: [
          {
            title: 'Opening Ceremony',
            startsAt: '2027-07-10T18:00:00Z',
            endsAt: '2027-07-10T20:00:00Z',
          },
        ],
      },
    ],
  });
  const client = server.withLogin(scenario.logins.full_admin);
  const eventPath = `/events/${scenario.events[0].id}`;
  const {items} = await client.get(`${eventPath}/sessions`);
  await admin.openEventPage(scenario, 'schedule');
  await admin.chooseRowAction('Opening Ceremony', 'Edit');
  await client.send('PATCH', `${eventPath}/settings/sessions/${items[0].id}`, {
    startsAt: '2027-07-10T19:00',
  });
  await admin.getField('Ends').fill('2027-07-10T18:30');
  await admin.getDialogButton('Save').click();
  await expect(admin.getText('Someone changed')).toBeVisible();
  await saveScreenshot('console-schedule-conflict');
});

test('console promo codes turned off', async ({
  admin,
  server,
  saveScreenshot,
}) => {
  const scenario = await server.createScenario({
    events: [{acceptPromos: false}],
  });
  await admin.openEventPage(scenario, 'promo-codes');
  await expect(admin.getHeading('No promo codes yet')).toBeVisible();
  await saveScreenshot('console-promo-codes-off');
});
