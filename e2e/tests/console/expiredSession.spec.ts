import {CONSOLE_VIEWPORT, ConsoleDriver} from '../../support/ConsoleDriver.ts';
import {expect, test} from '../../support/fixtures.ts';

test.use({viewport: CONSOLE_VIEWPORT});

/** Opens the Guests page. `login` and `otherLogin` are both its Full Admins. */
async function openGuests(admin, server) {
  const otherLogin = await server.post('/dev/logins');
  const scenario = await server.createScenario({
    events: [{name: 'Spring Expo', guests: [{name: 'Ivo Brandt'}]}],
    members: [{email: otherLogin.email, role: 'full_admin'}],
  });
  await admin.openEventPage(scenario, 'guests');
  await expect(admin.getRow('Ivo Brandt')).toBeVisible();
  return {login: scenario.logins.full_admin, otherLogin};
}

/** Types a new guest, and saves it with an expired token. */
async function expireWithGuestDraft(admin, server) {
  const logins = await openGuests(admin, server);
  await admin.getButton('New guest').click();
  await admin.getField('Name').fill('Mara Quill');
  await admin.expireSessionAtNextSave(logins.login);
  await admin.getDialogButton('Save').click();
  await expect(admin.getText('Your session has ended')).toBeVisible();
  return logins;
}

/** Renames the event, saves it with an expired token and returns the login. */
async function expireWithEventDraft(admin, server) {
  const scenario = await server.createScenario();
  await admin.openEventPage(scenario, 'settings');
  await admin.getField('Name').fill('Autumn Expo');
  await admin.expireSessionAtNextSave(scenario.logins.full_admin);
  await admin.getButton('Save changes').click();
  return scenario.logins.full_admin;
}

test('saves a dialog’s text after the same user signs in again', async ({
  admin,
  server,
}) => {
  const {login} = await expireWithGuestDraft(admin, server);

  await admin.signIn({...login, email: login.email.toUpperCase()});
  await admin.submitDialog({});

  await expect(admin.getRow('Mara Quill')).toBeVisible();
});

test('saves a page’s text after the same user signs in again', async ({
  admin,
  server,
}) => {
  await admin.signIn(await expireWithEventDraft(admin, server));

  await admin.getButton('Save changes').click();

  await expect(admin.getButton('Event: Autumn Expo')).toBeVisible();
});

test('navigates freely after a restored page’s text is discarded', async ({
  admin,
  server,
}) => {
  await admin.signIn(await expireWithEventDraft(admin, server));
  await admin.getNavigationLink('Staff').click();
  await admin.getDialogButton('Discard').click();
  await expect(admin.getHeading('Staff')).toBeVisible();

  await admin.getNavigationLink('Vouchers').click();

  await expect(admin.getHeading('Vouchers')).toBeVisible();
});

test('keeps the text when the user returns an hour later', async ({
  admin,
  page,
  server,
}) => {
  await page.clock.install();
  const {login} = await expireWithGuestDraft(admin, server);

  await page.clock.fastForward('01:00:00');
  await admin.signIn(login);
  await admin.submitDialog({});

  await expect(admin.getRow('Mara Quill')).toBeVisible();
});

test('keeps the text when the user signs in from another tab', async ({
  admin,
  context,
  server,
}) => {
  const {login} = await expireWithGuestDraft(admin, server);

  const otherTab = new ConsoleDriver(await context.newPage());
  await otherTab.launch();
  await otherTab.signIn(login);

  await expect(admin.getField('Name')).toHaveValue('Mara Quill');
});

test('shows nothing of the page until someone signs in', async ({
  admin,
  page,
  server,
}) => {
  await expireWithGuestDraft(admin, server);

  await expect(admin.getText(/Ivo Brandt|Spring Expo/)).toHaveCount(0);
  await expect(admin.getField('Name')).toBeHidden();
  await expect(page).toHaveTitle('Sign in · Foyer');
});

test('closes a confirmation that names the page’s data', async ({
  admin,
  page,
  server,
}) => {
  await page.clock.install();
  const {login} = await openGuests(admin, server);
  await admin.chooseRowAction('Ivo Brandt', 'Delete');
  await expect(admin.getHeading('Delete Ivo Brandt?')).toBeVisible();

  await server.withLogin(login).send('POST', '/auth/sign-out');
  // Returning to the tab refetches stale queries.
  await page.clock.fastForward('01:00');
  await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));

  await expect(admin.getText('Your session has ended')).toBeVisible();
  await expect(admin.getText('Ivo Brandt')).toHaveCount(0);
});

test('discards the text when another user signs in', async ({
  admin,
  server,
}) => {
  const {otherLogin} = await expireWithGuestDraft(admin, server);

  await admin.signIn(otherLogin);

  await expect(admin.getRow('Ivo Brandt')).toBeVisible();
  await expect(admin.getField('Name')).toHaveCount(0);
});

test('shows no cached data to another user', async ({admin, page, server}) => {
  const {otherLogin} = await expireWithGuestDraft(admin, server);
  await page.route('**/memberships', route => route.abort());

  await admin.signIn(otherLogin);

  await expect(admin.getButton('Retry')).toBeVisible();
  await expect(page.getByText('Ivo Brandt')).toHaveCount(0);
});
