import {defineConvention} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

const SEARCH_FIELD = 'Name, e-mail or order number';
const HOLDER_NAMES = [
  'Priya Raman',
  'Arjun Raman',
  'Leela Raman',
  'Maximiliana Raman-Featherstonehaugh de la Cruz',
];

test('check-in', async ({app, server, page, saveScreenshot}) => {
  const scenario = await server.createScenario({
    events: [defineConvention()],
    roles: ['supervisor', 'ticket_taker'],
  });
  const supervisor = server.withLogin(scenario.logins.supervisor);
  const [event] = scenario.events;
  const {id, tickets} = await supervisor.sellTickets(scenario, {
    lines: [
      {
        ticketTypeId: event.ticketTypeIds['Weekend Pass'],
        quantity: HOLDER_NAMES.length,
        holders: HOLDER_NAMES.map(name => ({name})),
      },
    ],
  });
  await supervisor.post(`/events/${event.id}/check-ins`, {
    scanId: 'first-scan',
    ticketId: tickets[1].id,
  });
  await supervisor.post(`/orders/${id}/refunds`, {
    destination: 'voucher',
    reason: 'Ill',
    ticketIds: [tickets[2].id],
  });
  // The README shows the repeat scan, so the generated address is replaced.
  await page.route('**/api/events/*/check-ins', async route => {
    const response = await route.fetch();
    const {email} = scenario.logins.supervisor;
    const body = (await response.text()).replace(email, 'sam@example.com');
    await route.fulfill({response, body});
  });
  await app.openEvent(scenario, 'ticket_taker');
  await expect(app.getField('1 of 3 checked in')).toBeVisible();
  await saveScreenshot('check-in');

  await app.scanCode(tickets[0].qrToken);
  await expect(app.getText('Welcome in')).toBeVisible();
  await saveScreenshot('check-in-valid');
  await expect(app.getText('Welcome in')).toBeHidden();
  for (const [name, code] of [
    ['repeat', tickets[1].qrToken],
    ['refunded', tickets[2].qrToken],
    ['invalid', 'hello'],
  ]) {
    await app.scanCode(code);
    await expect(app.getButton('Scan next')).toBeVisible();
    await saveScreenshot(`check-in-${name}`);
    await app.getButton('Scan next').click();
  }

  await app.failRequests('/events/*/check-ins');
  await app.scanCode(tickets[3].qrToken);
  await expect(app.getText('Ticket not checked')).toBeVisible();
  await saveScreenshot('check-in-unanswered');
  await app.getButton('Cancel').click();

  await app.getField(SEARCH_FIELD).fill('raman');
  await expect(app.getText('Arjun Raman')).toBeVisible();
  await saveScreenshot('check-in-search');
  await app.getField(SEARCH_FIELD).fill('nobody');
  await expect(app.getText('No tickets match')).toBeVisible();
  await saveScreenshot('check-in-no-match');
  await app.getButton('Clear search').click();

  await app.setConnected(false);
  await saveScreenshot('check-in-offline');
  await page.evaluate(() => (window.fakeDevice.cameraPermission = 'denied'));
  await app.setConnected(true);
  await expect(app.getText('Camera is off')).toBeVisible();
  await saveScreenshot('check-in-camera-denied');
});
