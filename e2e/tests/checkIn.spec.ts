import {expect, test} from '../support/fixtures.ts';
import {observeSales, openCart, payBy} from '../support/sale.ts';

const SEARCH_FIELD = 'Name, e-mail or order number';

/** Sells one ticket and opens Check-in as a Ticket Taker. */
async function openCheckInWithSale(app, server) {
  const scenario = await server.createScenario({
    roles: ['box_office', 'ticket_taker'],
  });
  const boxOffice = server.withLogin(scenario.logins.box_office);
  const [event] = scenario.events;
  const order = await boxOffice.sellTickets(scenario, {
    lines: [
      {
        ticketTypeId: event.ticketTypeIds['Day Pass'],
        quantity: 1,
        holders: [{name: 'Zoë Brandt'}],
      },
    ],
  });
  await app.openEvent(scenario, 'ticket_taker');
  return {boxOffice, event, order, ticket: order.tickets[0]};
}

function getHeading(app, name: string | RegExp) {
  return app.page.getByRole('heading', {name});
}

test('sells two tickets by reader and admits one of them only once', async ({
  app,
  server,
  page,
}) => {
  const scenario = await server.createScenario();
  await openCart(app, scenario, ['Day Pass', 'Day Pass']);
  await payBy(app);
  await expect(page.getByRole('img', {name: 'QR code'})).toHaveCount(2);
  const [{tickets}] = await observeSales(scenario).listOrders();
  await app.getButton('New sale').click();
  await app.openTab('Check-in');

  await app.scanCode(tickets[0].qrToken);
  await expect(app.getText('Welcome in')).toBeVisible();
  await expect(app.getText('Welcome in')).toBeHidden();
  await app.scanCode(tickets[0].qrToken);

  await expect(getHeading(app, /^Already checked in/)).toBeVisible();
  await app.getButton('Scan next').click();
  await expect(app.getField('1 of 2 checked in')).toBeVisible();
});

test('shows amber with the event’s time for a repeat scan', async ({
  app,
  server,
}) => {
  const {boxOffice, event, ticket} = await openCheckInWithSale(app, server);
  const {checkedInAt} = await boxOffice.post(`/events/${event.id}/check-ins`, {
    scanId: 'first-scan',
    ticketId: ticket.id,
  });

  await app.scanCode(ticket.qrToken);

  const heading = getHeading(
    app,
    `Already checked in at ${checkedInAt.slice(11, 16)}`,
  );
  await expect(heading.locator('../../..')).toHaveCSS(
    'background-color',
    'rgb(245, 179, 1)',
  );
});

test('admits a valid ticket after refusing a code that is no ticket', async ({
  app,
  server,
}) => {
  const {ticket} = await openCheckInWithSale(app, server);

  await app.scanCode('hello');
  await expect(getHeading(app, 'Invalid ticket')).toBeVisible();
  await app.getButton('Scan next').click();
  await app.scanCode(ticket.qrToken);

  await expect(app.getText('Welcome in')).toBeVisible();
});

test('scans the newest ticket from the preview’s Device menu', async ({
  app,
  server,
  page,
}) => {
  const {event, order} = await openCheckInWithSale(app, server);
  await page.waitForFunction(
    id => localStorage.getItem('foyer.rootState')?.includes(id),
    event.id,
  );
  await page.goto(process.env.E2E_PREVIEW_URL!);
  await expect(app.getText('Point at a ticket’s QR code')).toBeVisible();
  await page.getByText('Device').click();

  await app.getButton(`Scan ${order.number}`).click();

  await expect(app.getText('Welcome in')).toBeVisible();
});

test('checks in a ticket found by its holder’s name', async ({app, server}) => {
  const {boxOffice, order} = await openCheckInWithSale(app, server);

  await app.getField(SEARCH_FIELD).fill('brandt zoe');
  await app.getButton('Check in Zoë Brandt').click();

  await expect(app.getText('Welcome in')).toBeVisible();
  expect(await boxOffice.get(`/orders/${order.id}`)).toMatchObject({
    tickets: [{status: 'checked_in'}],
  });
});

test('shows when a ticket found by search was checked in', async ({
  app,
  server,
}) => {
  const {boxOffice, event, ticket} = await openCheckInWithSale(app, server);
  await boxOffice.post(`/events/${event.id}/check-ins`, {
    scanId: 'first-scan',
    ticketId: ticket.id,
  });

  await app.getField(SEARCH_FIELD).fill('brandt');

  await expect(app.getText(/^In at .*\d:\d\d\s[AP]M$/)).toBeVisible();
});

test('takes a code that a hardware scanner types', async ({
  app,
  server,
  page,
}) => {
  const {ticket} = await openCheckInWithSale(app, server);
  await expect(page.getByTestId('hardware-scanner')).toBeFocused();

  await page.keyboard.type(`${ticket.qrToken}\n`);

  await expect(app.getText('Welcome in')).toBeVisible();
});

test('takes a hardware scanner’s code while the search field has the focus', async ({
  app,
  server,
  page,
}) => {
  const {ticket} = await openCheckInWithSale(app, server);
  await app.getField(SEARCH_FIELD).click();

  await page.keyboard.type(`${ticket.qrToken}\n`);

  await expect(app.getText('Welcome in')).toBeVisible();
});

test('admits a ticket on retry when the first answer was lost', async ({
  app,
  server,
  page,
}) => {
  const {ticket} = await openCheckInWithSale(app, server);
  await page.route(
    '**/api/events/*/check-ins',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await app.scanCode(ticket.qrToken);

  await app.getButton('Try again').click();

  await expect(app.getText('Welcome in')).toBeVisible();
});
