import {expect, test} from '../support/fixtures.ts';

test('signs in with an e-mailed code', async ({app, server}) => {
  const {email} = (await server.createScenario()).logins.full_admin;
  await app.launch();
  await app.getField('E-mail').fill(email);
  await app.getButton('Send code').click();

  const {subject} = await server.waitForEmail(email);
  await app.getField('6-digit code').fill(subject.slice(0, 6));

  await expect(app.getText('Choose event')).toBeVisible();
});

test('shows "Sign-in failed" for a wrong password and allows a retry', async ({
  app,
  server,
}) => {
  const login = (await server.createScenario()).logins.full_admin;
  await app.launch();

  await app.signIn({...login, password: 'incorrect'});
  await expect(app.getText('Sign-in failed')).toBeVisible();
  await app.getField('Password').fill(login.password);
  await app.getButton('Try again').click();

  await expect(app.getText('Choose event')).toBeVisible();
});

test('shows a Ticket Taker only the Check-in and Lookup tabs', async ({
  app,
  page,
  server,
}) => {
  const scenario = await server.createScenario({roles: ['ticket_taker']});
  await app.launch();

  await app.signIn(scenario.logins.ticket_taker);
  await app.chooseEvent(scenario);

  await expect(page.getByRole('tab')).toHaveText([/Check-in/, /Lookup/]);
});

test('offers only sign-out to a user without a membership', async ({
  app,
  server,
}) => {
  await app.launch(await server.post('/dev/logins'));
  await expect(app.getText('No box-office access')).toBeVisible();

  await app.getButton('Sign out').click();

  await expect(app.getButton('Send code')).toBeVisible();
});

test('returns to sign-in when the session is revoked', async ({
  app,
  server,
}) => {
  const scenario = await server.createScenario();
  await app.openEvent(scenario);
  await expect(app.getText('Day Pass')).toBeVisible();

  await server.withLogin(scenario.logins.full_admin).post('/auth/sign-out');
  await app.openTab('Guests');

  await expect(app.getText('Your session has ended')).toBeVisible();
});

test('shows the next user none of the previous user’s data', async ({
  app,
  server,
}) => {
  await app.openEvent(
    await server.createScenario({organizationName: 'First Company'}),
  );
  const next = await server.createScenario({
    organizationName: 'Second Company',
  });
  await app.getButton('Account').click();
  await app.getButton('Sign out').click();

  await app.signIn(next.logins.full_admin);

  await expect(app.getText('Second Company')).toBeVisible();
  await expect(app.getText('First Company')).toBeHidden();
});
