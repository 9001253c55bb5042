import {CONSOLE_VIEWPORT} from '../../support/ConsoleDriver.ts';
import {expect, test} from '../../support/fixtures.ts';

test.use({viewport: CONSOLE_VIEWPORT});

const NEW_PASSWORD = 'a much longer password';

test('signs in after a wrong password and stays on the requested page', async ({
  admin,
  server,
}) => {
  const {organizationId, logins} = await server.createScenario();
  await admin.launch(undefined, `/organizations/${organizationId}/staff`);

  await admin.signIn({...logins.full_admin, password: 'incorrect'});
  await expect(admin.getText('Sign-in failed')).toBeVisible();
  await admin.signIn(logins.full_admin);

  await expect(admin.getHeading('Staff')).toBeVisible();
});

test('signs in with an e-mailed code', async ({admin, server}) => {
  const {email} = (await server.createScenario()).logins.full_admin;
  await admin.launch();
  await admin.getText('E-mail code').click();
  await admin.getField('E-mail').fill(email);
  await admin.getButton('Send code').click();

  const {subject} = await server.waitForEmail(email);
  await admin.getField('6-digit code').fill(subject.slice(0, 6));
  await admin.getButton('Sign in').click();

  await expect(admin.getHeading('Events')).toBeVisible();
});

test('lets a member of two organizations choose one', async ({
  admin,
  page,
  server,
}) => {
  const login = (await server.createScenario()).logins.full_admin;
  await server.createScenario({
    organizationName: 'Harbor Arts',
    members: [{email: login.email, role: 'operations'}],
    events: [{name: 'Harbor Lights'}],
  });
  await admin.launch(login);

  await page.getByRole('link', {name: 'Harbor Arts'}).click();

  await expect(admin.getRow('Harbor Lights')).toBeVisible();
});

test('keeps the page when another event is chosen', async ({admin, server}) => {
  const scenario = await server.createScenario({
    events: [{name: 'Expo'}, {name: 'Gala', ticketTypes: [{name: 'Dinner'}]}],
  });
  await admin.openEventPage(scenario, 'ticket-types');

  await admin.chooseMenuItem('Event: Expo', 'Gala');

  await expect(admin.getRow('Dinner')).toBeVisible();
});

test('shows Operations the reports and no settings', async ({
  admin,
  page,
  server,
}) => {
  const scenario = await server.createScenario({roles: ['operations']});

  await admin.openEventPage(scenario, 'settings');

  await expect(admin.getHeading('Not permitted')).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Reports',
    'Orders',
    'Export',
    'Events',
    'Vouchers',
    'Audit log',
  ]);
});

test('points Box Office staff to the app', async ({admin, server}) => {
  const {logins} = await server.createScenario({roles: ['box_office']});

  await admin.launch(logins.box_office);

  await expect(admin.getHeading('No console access')).toBeVisible();
});

test('returns to sign-in and says why when the session is revoked', async ({
  admin,
  server,
}) => {
  const {logins} = await server.createScenario();
  await admin.launch(logins.full_admin);
  await expect(admin.getHeading('Events')).toBeVisible();

  await server.withLogin(logins.full_admin).send('POST', '/auth/sign-out');
  await admin.page.reload();

  await expect(admin.getText('Your session has ended')).toBeVisible();
  await expect(admin.getButton('Sign in')).toBeVisible();
});

test('signs in with a changed password', async ({admin, server}) => {
  const login = (await server.createScenario()).logins.full_admin;
  await admin.launch(login);

  await admin.chooseMenuItem('Account', 'Change password');
  await admin.submitDialog(
    {
      'Current password': login.password,
      'New password': NEW_PASSWORD,
      'Repeat new password': NEW_PASSWORD,
    },
    'Save password',
  );
  await admin.chooseMenuItem('Account', 'Sign out');
  await admin.signIn({...login, password: NEW_PASSWORD});

  await expect(admin.getHeading('Events')).toBeVisible();
});

test('offers Retry when a page cannot load', async ({admin, page, server}) => {
  await page.route('**/settings/staff', route => route.abort());
  const scenario = await server.createScenario();
  await admin.openOrganizationPage(scenario, 'staff');
  await expect(admin.getText('Can’t reach the server')).toBeVisible();

  await page.unrouteAll();
  await admin.getButton('Retry').click();

  await expect(admin.getRow(scenario.logins.full_admin.email)).toBeVisible();
});

test('renders the API reference from its own server only', async ({
  admin,
  page,
  server,
}) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto(`${server.url}/docs`);

  await expect(admin.getText('/auth/sign-in-codes')).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});
