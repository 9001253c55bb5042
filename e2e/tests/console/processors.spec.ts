import {CONSOLE_VIEWPORT} from '../../support/ConsoleDriver.ts';
import {expect, test} from '../../support/fixtures.ts';
import {addProcessorAccount} from '../../support/processorAccounts.ts';

test.use({viewport: CONSOLE_VIEWPORT});

async function addAccount(admin, server, psp, changes = {}) {
  const scenario = await server.createScenario({events: [{psp}]});
  const {credentials} = await server.get(
    `/dev/merchants/${scenario.events[0].merchantName}`,
  );
  await admin.openOrganizationPage(scenario, 'processors');
  return addProcessorAccount(admin, 'Second account', {
    ...credentials,
    ...changes,
  });
}

for (const psp of ['stripe', 'paypal']) {
  test(`connects ${psp} and pairs a reader with its code`, async ({
    admin,
    server,
  }) => {
    const card = await addAccount(admin, server, psp);
    await expect(card).toContainText('Connected');

    await card.getByRole('button', {name: 'Pair reader'}).click();
    await admin.submitDialog(
      {'Reader name': 'Window 9', 'Pairing code': 'sepia-cerulean-aqua'},
      'Pair',
    );

    await expect(card.getByRole('list')).toContainText('Window 9');
  });
}

test('connects square and shows a code to type on the terminal', async ({
  admin,
  server,
}) => {
  const card = await addAccount(admin, server, 'square');
  await expect(card).toContainText('Connected');

  await card.getByRole('button', {name: 'Pair reader'}).click();
  await admin.getField('Reader name').fill('Window 9');
  await admin.getButton('Get code').click();

  await expect(admin.getText(/^[A-Z0-9]{6}$/)).toBeVisible();
});

test('reports credentials that the processor rejects', async ({
  admin,
  server,
}) => {
  const card = await addAccount(admin, server, 'stripe', {
    secretKey: 'sk_test_unknown',
  });

  await expect(card).toContainText('Credentials rejected');
});

test('explains a publishable key in the secret key’s field', async ({
  admin,
  server,
}) => {
  await admin.openOrganizationPage(await server.createScenario(), 'processors');
  await admin.getButton('Add account').click();

  await admin.getField('Secret or restricted key').fill('pk_test_123');
  await admin.getDialogButton('Save').click();

  await expect(
    admin.getText('This value starts with sk_ or rk_.'),
  ).toBeVisible();
});
