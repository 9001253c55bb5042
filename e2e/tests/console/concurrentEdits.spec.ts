import {CONSOLE_VIEWPORT} from '../../support/ConsoleDriver.ts';
import {expect, test} from '../../support/fixtures.ts';

test.use({viewport: CONSOLE_VIEWPORT});

const EVENT = {
  timezone: 'America/Chicago',
  acceptPromos: true,
  ticketTypes: [{name: 'Day Pass'}, {name: 'VIP'}],
  guests: [
    {
      name: 'Mara Quill',
      photoUrl: '/dev/portraits/Mara.png',
      ticketTypeNames: ['Day Pass'],
    },
  ],
  sessions: [
    {
      title: 'Opening',
      startsAt: '2027-07-10T18:00:00-05:00',
      endsAt: '2027-07-10T20:00:00-05:00',
    },
  ],
  promoCodes: [{code: 'FAN10', kind: 'percent', value: 10, usesLeft: 5}],
};

const TICKET_TYPE = {
  name: 'Day Pass',
  pagePath: 'ticket-types',
  listPath: 'ticket-types',
  collection: 'ticket-types',
};
const GUEST = {
  name: 'Mara Quill',
  pagePath: 'guests',
  listPath: 'guests',
  collection: 'guests',
};
const SESSION = {
  name: 'Opening',
  pagePath: 'schedule',
  listPath: 'sessions',
  collection: 'sessions',
};
const PROMO_CODE = {
  name: 'FAN10',
  pagePath: 'promo-codes',
  listPath: 'settings/promo-codes',
  collection: 'promo-codes',
};

/** `saveElsewhere` changes the item through the API while its dialog is open. */
async function openEditDialog(
  admin,
  server,
  {name, pagePath, listPath, collection},
) {
  const scenario = await server.createScenario({events: [EVENT]});
  const client = server.withLogin(scenario.logins.full_admin);
  const eventPath = `/events/${scenario.events[0].id}`;
  const {items} = await client.get(`${eventPath}/${listPath}`);
  await admin.openEventPage(scenario, pagePath);
  await admin.chooseRowAction(name, 'Edit');
  return {
    scenario,
    client,
    saveElsewhere: changes =>
      client.send(
        'PATCH',
        `${eventPath}/settings/${collection}/${items[0].id}`,
        changes,
      ),
  };
}

test('keeps a ticket type’s price that another admin saved', async ({
  admin,
  server,
}) => {
  const {saveElsewhere} = await openEditDialog(admin, server, TICKET_TYPE);
  await saveElsewhere({priceCents: 6500});

  await admin.submitDialog({Stock: '300'});

  await expect(admin.getRow('Day Pass')).toContainText('0 of 300');
  await expect(admin.getRow('Day Pass')).toContainText('$65.00');
});

test('keeps a guest’s ticket types that another admin saved', async ({
  admin,
  server,
}) => {
  const {scenario, saveElsewhere} = await openEditDialog(admin, server, GUEST);
  await saveElsewhere({ticketTypeIds: [scenario.events[0].ticketTypeIds.VIP]});

  await admin.submitDialog({Name: 'Mara Vale'});

  await expect(admin.getRow('Mara Vale')).toContainText('VIP');
});

test('keeps a guest’s name that another admin saved', async ({
  admin,
  server,
}) => {
  const {saveElsewhere} = await openEditDialog(admin, server, GUEST);
  await saveElsewhere({name: 'Mara Vale'});

  await admin.chooseOption('Ticket types', 'VIP');
  await admin.submitDialog({});

  await expect(admin.getRow('Mara Vale')).toContainText('VIP');
});

test('keeps a session’s start that another admin saved', async ({
  admin,
  server,
}) => {
  const {saveElsewhere} = await openEditDialog(admin, server, SESSION);
  await saveElsewhere({startsAt: '2027-07-10T19:00'});

  await admin.submitDialog({Title: 'Keynote'});

  await expect(admin.getRow('Keynote')).toContainText(/7:00\sPM/);
});

test('refuses an end before the start that another admin saved', async ({
  admin,
  server,
}) => {
  const {saveElsewhere} = await openEditDialog(admin, server, SESSION);
  await saveElsewhere({startsAt: '2027-07-10T19:00'});

  await admin.getField('Ends').fill('2027-07-10T18:30');
  await admin.getDialogButton('Save').click();

  await expect(admin.getField('Ends')).toHaveAccessibleDescription(
    /Someone changed/,
  );
});

test('keeps a promo code’s discount that another admin saved', async ({
  admin,
  server,
}) => {
  const {saveElsewhere} = await openEditDialog(admin, server, PROMO_CODE);
  await saveElsewhere({kind: 'fixed', value: 500});

  await admin.submitDialog({Code: 'FANS'});

  await expect(admin.getRow('FANS')).toContainText('$5.00 off');
});

test('saves a percentage as one after another admin chose a fixed amount', async ({
  admin,
  server,
}) => {
  const {saveElsewhere} = await openEditDialog(admin, server, PROMO_CODE);
  await saveElsewhere({kind: 'fixed', value: 500});

  await admin.submitDialog({'Percent off': '20'});

  await expect(admin.getRow('FAN10')).toContainText('20% off');
});

test('does not restore a promo use that a sale consumed', async ({
  admin,
  server,
}) => {
  const {scenario, client} = await openEditDialog(admin, server, PROMO_CODE);
  await client.sellTickets(scenario, {promoCode: 'FAN10'});

  await admin.submitDialog({Code: 'FANS'});

  await expect(
    admin.getRow('FANS').getByRole('cell', {name: '4', exact: true}),
  ).toBeVisible();
});
