import {CONSOLE_VIEWPORT} from '../../support/ConsoleDriver.ts';
import {expect, test} from '../../support/fixtures.ts';

test.use({viewport: CONSOLE_VIEWPORT});

test('adds a ticket type with amounts as people type them', async ({
  admin,
  server,
}) => {
  await admin.openEventPage(await server.createScenario(), 'ticket-types');

  await admin.getButton('New ticket type').click();
  await admin.submitDialog({Name: 'Patron', Price: '$1,200', Stock: '2,500'});

  await expect(admin.getRow('Patron')).toContainText('$1,200.00');
  await expect(admin.getRow('Patron')).toContainText('0 of 2,500');
});

test('refuses stock below tickets that were sold while the dialog was open', async ({
  admin,
  server,
}) => {
  const scenario = await server.createScenario();
  await admin.openEventPage(scenario, 'ticket-types');
  await admin.chooseRowAction('Day Pass', 'Edit');
  await server.withLogin(scenario.logins.full_admin).sellTickets(scenario);

  await admin.getField('Stock').fill('0');
  await admin.getDialogButton('Save').click();

  await expect(admin.getField('Stock')).toHaveAccessibleDescription(
    /already sold/,
  );
});

test('offers Archive and not Delete for a sold ticket type', async ({
  admin,
  page,
  server,
}) => {
  const scenario = await server.createScenario();
  await server.withLogin(scenario.logins.full_admin).sellTickets(scenario);
  await admin.openEventPage(scenario, 'ticket-types');

  await admin.getButton('Actions for Day Pass').click();
  await expect(page.getByRole('menuitem')).toHaveText(['Edit', 'Archive']);
  await page.getByRole('menuitem', {name: 'Archive'}).click();

  await expect(admin.getRow('Day Pass')).toContainText('Archived');
});

test('deletes an unsold ticket type after a confirmation', async ({
  admin,
  server,
}) => {
  await admin.openEventPage(await server.createScenario(), 'ticket-types');

  await admin.chooseRowAction('Day Pass', 'Delete');
  await admin.getDialogButton('Delete').click();

  await expect(admin.getHeading('No ticket types yet')).toBeVisible();
});

test('keeps what was typed when a save fails', async ({
  admin,
  page,
  server,
}) => {
  await admin.openEventPage(await server.createScenario(), 'guests');
  await admin.getButton('New guest').click();
  await admin.getField('Name').fill('Mara Quill');
  await page.route('**/settings/guests', route => route.abort(), {times: 1});

  await admin.getDialogButton('Save').click();
  await expect(admin.getText('Can’t reach the server')).toBeVisible();
  await admin.submitDialog({});

  await expect(admin.getRow('Mara Quill')).toBeVisible();
});

test('asks before discarding a dialog’s changes', async ({
  admin,
  page,
  server,
}) => {
  await admin.openEventPage(await server.createScenario(), 'guests');
  await admin.getButton('New guest').click();
  await admin.getField('Name').fill('Mara Quill');

  await page.keyboard.press('Escape');
  await admin.getButton('Keep editing').click();

  await expect(admin.getField('Name')).toHaveValue('Mara Quill');
});

test('adds a guest with a ticket type', async ({admin, server}) => {
  await admin.openEventPage(await server.createScenario(), 'guests');

  await admin.getButton('New guest').click();
  await admin.chooseOption('Ticket types', 'Day Pass');
  await admin.submitDialog({Name: 'Mara Quill'});

  await expect(admin.getRow('Mara Quill')).toContainText('Day Pass');
});

test('reads a session’s times in the event’s zone, not the browser’s', async ({
  admin,
  server,
}) => {
  const scenario = await server.createScenario({
    events: [{timezone: 'America/Chicago'}],
  });
  await admin.openEventPage(scenario, 'schedule');

  await admin.getButton('New session').click();
  await admin.submitDialog({
    Title: 'Opening',
    Starts: '2027-07-10T18:30',
    Ends: '2027-07-10T19:30',
  });

  await expect(admin.getRow('Opening')).toContainText(/6:30\sPM/);
  const {items} = await server
    .withLogin(scenario.logins.full_admin)
    .get(`/events/${scenario.events[0].id}/sessions`);
  expect(items).toMatchObject([{startsAt: '2027-07-10T18:30:00-05:00'}]);
});

test('adds a promo code for a fixed amount', async ({admin, server}) => {
  await admin.openEventPage(await server.createScenario(), 'promo-codes');

  await admin.getButton('New promo code').click();
  await admin.chooseOption('Discount', 'Fixed amount');
  await admin.submitDialog({
    Code: 'take5',
    'Amount off the order': '5',
    'Uses left': '20',
  });

  await expect(admin.getRow('TAKE5')).toContainText('$5.00 off');
});
