import {expect, test} from '../support/fixtures.ts';

/** Returns a login that belongs to two organizations. */
async function createTwoCompanyLogin(server) {
  const {logins} = await server.createScenario({
    organizationName: 'Nova Live',
    events: [{name: 'Comic Con'}],
  });
  await server.createScenario({
    organizationName: 'Harbor Arts',
    events: [{name: 'Harbor Lights'}],
    members: [{email: logins.full_admin.email, role: 'box_office'}],
  });
  return logins.full_admin;
}

test('lists both companies of a user with two memberships', async ({
  app,
  server,
}) => {
  const login = await createTwoCompanyLogin(server);
  await app.launch();

  await app.signIn(login);

  await expect(app.getButton('Nova Live, Full Admin')).toBeVisible();
  await expect(app.getButton('Harbor Arts, Box Office')).toBeVisible();
});

test('skips the company picker for a single membership', async ({
  app,
  server,
}) => {
  const {logins} = await server.createScenario();

  await app.launch(logins.full_admin);

  await expect(app.getText('Choose event')).toBeVisible();
  await expect(app.getButton('Back')).toBeHidden();
});

test('disables an event without ticket types', async ({app, server}) => {
  const {logins} = await server.createScenario({
    events: [{name: 'Winter Gala', ticketTypes: []}],
  });

  await app.launch(logins.full_admin);

  await expect(
    app.getButton('Winter Gala, No tickets configured'),
  ).toBeDisabled();
});

test('switches company from the header', async ({app, server}) => {
  await app.launch(await createTwoCompanyLogin(server));
  await app.getButton('Nova Live').click();
  await app.getButton('Comic Con').click();

  await app.getButton('switch event').click();
  await app.getButton('switch company').click();
  await app.getButton('Harbor Arts').click();
  await app.getButton('Harbor Lights').click();

  await expect(app.getButton('Sell, Harbor Lights')).toBeVisible();
});

test.describe('with a ticket in the cart', () => {
  test.beforeEach(async ({app, server}) => {
    await app.openEvent(
      await server.createScenario({
        events: [{name: 'Comic Con'}, {name: 'Games Expo'}],
      }),
    );
    await app.addTicket('Day Pass');
    await app.getButton('switch event').click();
  });

  test('clears the cart after a confirmed event change', async ({app}) => {
    await app.getButton('Games Expo').click();
    await app.getButton('Clear and switch').click();

    await expect(app.getButton('Sell, Games Expo')).toBeVisible();
    await expect(app.getButton('Checkout')).toBeHidden();
  });

  test('keeps the cart when the event change is cancelled', async ({app}) => {
    await app.getButton('Games Expo').click();
    await app.getButton('Keep cart').click();
    await app.getButton('Back').click();

    await expect(app.getButton('Checkout, 1 ticket')).toBeVisible();
  });

  test('keeps the cart when the current event is chosen again', async ({
    app,
  }) => {
    await app.getButton('Comic Con, 1 ticket type').click();

    await expect(app.getButton('Checkout, 1 ticket')).toBeVisible();
  });
});
