import {randomUUID} from 'node:crypto';
import {CONSOLE_VIEWPORT} from '../../support/ConsoleDriver.ts';
import {expect, test} from '../../support/fixtures.ts';

test.use({viewport: CONSOLE_VIEWPORT});

const TWO_MEMBERS = {roles: ['full_admin', 'box_office']};

test('invites a member by e-mail', async ({admin, page, server}) => {
  const email = `${randomUUID()}@example.com`;
  await admin.openOrganizationPage(await server.createScenario(), 'staff');

  await admin.getButton('Invite staff').click();
  await page.getByRole('radio', {name: 'Ticket Taker'}).click();
  await admin.submitDialog({'E-mail': email}, 'Send invitation');

  await expect(admin.getRow(email)).toContainText('Ticket Taker');
  expect((await server.waitForEmail(email)).text).toContain('Ticket Taker');
});

test('changes a member’s role', async ({admin, page, server}) => {
  const scenario = await server.createScenario(TWO_MEMBERS);
  const {email} = scenario.logins.box_office;
  await admin.openOrganizationPage(scenario, 'staff');

  await admin.chooseRowAction(email, 'Change role');
  await page.getByRole('radio', {name: 'Operations'}).click();
  await admin.submitDialog({});

  await expect(admin.getRow(email)).toContainText('Operations');
});

test('removes a member', async ({admin, server}) => {
  const scenario = await server.createScenario(TWO_MEMBERS);
  const {email} = scenario.logins.box_office;
  await admin.openOrganizationPage(scenario, 'staff');

  await admin.chooseRowAction(email, 'Remove');
  await admin.getDialogButton('Remove').click();

  await expect(admin.getRow(email)).toBeHidden();
});

test('explains that the last Full Admin stays', async ({admin, server}) => {
  const scenario = await server.createScenario();
  await admin.openOrganizationPage(scenario, 'staff');

  await admin.chooseRowAction(scenario.logins.full_admin.email, 'Remove');
  await admin.getDialogButton('Remove').click();

  await expect(
    admin.getText('An organization needs a Full Admin'),
  ).toBeVisible();
});

test('leaves the console when a Full Admin removes themself', async ({
  admin,
  server,
}) => {
  const otherLogin = await server.post('/dev/logins');
  const scenario = await server.createScenario({
    members: [{email: otherLogin.email, role: 'full_admin'}],
  });
  await admin.launch(
    otherLogin,
    `/organizations/${scenario.organizationId}/staff`,
  );

  await admin.chooseRowAction(otherLogin.email, 'Remove');
  await admin.getDialogButton('Remove').click();

  await expect(admin.getHeading('No console access')).toBeVisible();
});
