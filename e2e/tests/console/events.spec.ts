import {CONSOLE_VIEWPORT} from '../../support/ConsoleDriver.ts';
import {expect, test} from '../../support/fixtures.ts';

test.use({viewport: CONSOLE_VIEWPORT});

async function editPolicy(admin) {
  await admin.page.getByRole('switch', {name: 'Service fee'}).check();
  await admin.getText(/^Added$/).click();
  await admin.fillFields({'Fee per ticket': '2', 'Tax rate': '10'});
}

test('shows the example price of a policy before it is saved', async ({
  admin,
  page,
  server,
}) => {
  await admin.openEventPage(await server.createScenario(), 'settings');

  await editPolicy(admin);

  await expect(
    page.getByRole('region', {name: 'Example price'}).getByRole('status'),
  ).toContainText('$57.20');
});

test('prices the next sale with the saved policy', async ({admin, server}) => {
  const scenario = await server.createScenario();
  await admin.openEventPage(scenario, 'settings');

  await editPolicy(admin);
  await admin.getButton('Save changes').click();
  await expect(admin.getButton('Save changes')).toBeHidden();

  const order = await server
    .withLogin(scenario.logins.full_admin)
    .sellTickets(scenario);
  expect(order.billing.totals.totalCents).toBe(5720);
});

test('keeps what another admin saved while the form was open', async ({
  admin,
  server,
}) => {
  const scenario = await server.createScenario();
  await admin.openEventPage(scenario, 'settings');
  await admin.getField('Name').fill('Renamed Expo');
  await server
    .withLogin(scenario.logins.full_admin)
    .send('PATCH', `/events/${scenario.events[0].id}/settings`, {
      taxMode: 'additive',
      taxRatePpm: 88_750,
    });

  await admin.getButton('Save changes').click();

  await expect(admin.getField('Tax rate')).toHaveValue('8.875');
  await expect(admin.getField('Name')).toHaveValue('Renamed Expo');
});

test('explains a tax rate above 100%', async ({admin, server}) => {
  await admin.openEventPage(await server.createScenario(), 'settings');
  await editPolicy(admin);

  await admin.getField('Tax rate').fill('108');
  await admin.getButton('Save changes').click();

  await expect(admin.getField('Tax rate')).toHaveAccessibleDescription(
    /Enter 0 to 100/,
  );
});

test('asks before leaving unsaved settings', async ({admin, server}) => {
  await admin.openEventPage(await server.createScenario(), 'settings');
  await admin.getField('Name').fill('Renamed Expo');

  await admin.getNavigationLink('Staff').click();
  await admin.getDialogButton('Keep editing').click();
  await expect(admin.getField('Name')).toHaveValue('Renamed Expo');
  await admin.getNavigationLink('Staff').click();
  await admin.getDialogButton('Discard').click();

  await expect(admin.getHeading('Staff')).toBeVisible();
});

test('archives an event', async ({admin, server}) => {
  await admin.openEventPage(
    await server.createScenario({events: [{name: 'Expo'}]}),
    'settings',
  );

  await admin.getButton('Archive event').click();
  await admin.getDialogButton('Archive').click();
  await admin.getNavigationLink('Events').click();

  await expect(admin.getRow('Expo')).toContainText('Archived');
});
