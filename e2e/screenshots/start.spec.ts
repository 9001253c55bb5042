import {defineConvention} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

test('sign-in', async ({app, page, saveScreenshot}) => {
  await app.launch();
  await expect(app.getButton('Send code')).toBeVisible();
  await saveScreenshot('sign-in');

  await app.getButton('Send code').click();
  await saveScreenshot('sign-in-field-error');

  // Attempt limits are per address, and every project runs this test.
  await page.route('**/api/auth/sign-in-codes', route =>
    route.fulfill({status: 204}),
  );
  await app.failRequests('/auth/sign-in', 401, 'sign_in_failed');
  await app.getField('E-mail').fill('dana@example.com');
  await app.getButton('Send code').click();
  await app.getField('6-digit code').fill('4819');
  await saveScreenshot('sign-in-code');

  await app.signIn({email: 'dana@example.com', password: 'incorrect'});
  await expect(app.getText('Sign-in failed')).toBeVisible();
  await saveScreenshot('sign-in-failed');
});

test('no access', async ({app, server, saveScreenshot}) => {
  await app.launch(await server.post('/dev/logins'));
  await expect(app.getText('No box-office access')).toBeVisible();
  await saveScreenshot('no-access');
});

test('start-up states', async ({app, page, server, saveScreenshot}) => {
  const {logins} = await server.createScenario();
  await app.stallRequests('/memberships');
  await app.launch(logins.full_admin);
  await saveScreenshot('start-up-loading');

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await expect(app.getText('No connection')).toBeVisible();
  await saveScreenshot('start-up-offline');
});

test('pickers and account', async ({app, server, saveScreenshot}) => {
  const scenario = await server.createScenario({
    organizationName: 'Nova Live Events',
    events: [
      defineConvention(),
      {name: 'Harbor Lights Festival'},
      {name: 'The International Retro Games and Pinball Collectors’ Expo'},
      {name: 'Winter Gala', ticketTypes: []},
    ],
  });
  const login = scenario.logins.full_admin;
  await server.createScenario({
    organizationName: 'Harbor Arts Trust',
    events: [],
    members: [{email: login.email, role: 'supervisor'}],
  });
  await app.launch(login);
  await expect(app.getButton('Nova Live Events')).toBeVisible();
  await saveScreenshot('company-picker');

  await app.getButton('Harbor Arts Trust').click();
  await expect(app.getText('No active events')).toBeVisible();
  await saveScreenshot('event-picker-empty');

  await app.getButton('Back').click();
  await app.getButton('Nova Live Events').click();
  await expect(app.getButton('Winter Gala')).toBeVisible();
  await saveScreenshot('event-picker');

  await app.chooseEvent(scenario);
  await app.addTicket('Saturday Pass');
  await app.getButton('Account').click();
  await saveScreenshot('account');

  await app.getButton('Close').click();
  await app.getButton('switch event').click();
  await app.getButton('Harbor Lights Festival').click();
  await saveScreenshot('event-picker-confirmation');
});
