import {defineConvention} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

test.describe('at a convention', () => {
  test.beforeEach(async ({app, server}) => {
    await app.openEvent(
      await server.createScenario({events: [defineConvention()]}),
    );
  });

  test('keeps a ticket added from Guests in the checkout bar on Schedule', async ({
    app,
  }) => {
    await app.openTab('Guests');
    await app.getButton('Mara Quill, 3 ticket types').click();
    await app.addTicket('Photo Op: Mara Quill');
    await app.getButton('Close').click();

    await app.openTab('Schedule');

    await expect(app.getButton('Checkout, 1 ticket, $65.00')).toBeVisible();
  });

  test('lists the ticket types that admit to a session', async ({
    app,
    page,
  }) => {
    await app.openTab('Schedule');

    await app.getButton('Starfall Cast Reunion').click();

    await expect(
      page.getByRole('dialog').getByRole('button', {name: '$'}),
    ).toHaveText([/Weekend Pass/, /Saturday Pass/, /VIP All Access/]);
  });

  test('filters by category and search text together', async ({app}) => {
    await app.page.getByRole('radio', {name: 'Photo ops'}).click();
    await app.getField('Search tickets').fill(' QUILL ');

    await expect(app.getButton('$')).toHaveText([/Photo Op: Mara Quill/]);
  });

  test('restores the list from an empty search result', async ({app}) => {
    await app.getField('Search tickets').fill('backstage');

    await app.getButton('Clear search').click();

    await expect(app.getButton('Weekend Pass')).toBeVisible();
  });

  test('adjusts the quantity with the stepper', async ({app}) => {
    await app.addTicket('Saturday Pass');

    await app.getButton('Add one Saturday Pass').click({clickCount: 2});
    await app.getButton('Remove one Saturday Pass').click();

    await expect(app.getButton('Checkout, 2 tickets, $120.00')).toBeVisible();
  });

  test('disables a sold-out ticket type', async ({app}) => {
    await expect(
      app.getButton('VIP All Access, $395.00, Sold out'),
    ).toBeDisabled();
  });

  test('shows the offline banner until the server answers again', async ({
    app,
    page,
  }) => {
    await page.route('**/api/**', route => route.abort());
    await app.openTab('Guests');
    await expect(app.getButton('Retry connection')).toBeVisible();

    await page.unrouteAll();

    await expect(app.getButton('Theo Vance, 2 ticket types')).toBeVisible();
    await expect(app.getButton('Retry connection')).toBeHidden();
  });
});

test.describe('on a wide tablet', () => {
  test.use({viewport: {width: 1180, height: 820}});

  test('shows added tickets in a cart panel instead of the checkout bar', async ({
    app,
    server,
  }) => {
    await app.openEvent(
      await server.createScenario({
        events: [{ticketTypes: [{requiresHolder: true}]}],
      }),
    );

    await app.addTicket('Day Pass');
    await app.addTicket('Day Pass');

    await expect(app.getButton('Pay $100.00')).toBeVisible();
    await expect(app.getButton('Checkout')).toBeHidden();
  });
});

test('shows initials when a guest’s photo fails to load', async ({
  app,
  server,
}) => {
  const guests = [{name: 'Mara Quill', photoUrl: '/missing.png'}];
  await app.openEvent(await server.createScenario({events: [{guests}]}));

  await app.openTab('Guests');

  await expect(app.getText('MQ')).toBeVisible();
});

test.describe('with a month of sessions', () => {
  const DAY_MS = 86_400_000;

  test.beforeEach(async ({app, server}) => {
    const sessions = Array.from({length: 30}, (_, index) => {
      const startMs = Date.now() + (index - 15) * DAY_MS - 60_000;
      return {
        title: `Panel ${index}`,
        startsAt: new Date(startMs).toISOString(),
        endsAt: new Date(startMs + 3_600_000).toISOString(),
      };
    });
    await app.openEvent(await server.createScenario({events: [{sessions}]}));
    await app.openTab('Schedule');
  });

  test('opens the schedule at the running session', async ({app}) => {
    await expect(app.getButton(/^Panel 15,.*on now/)).toBeInViewport();
  });

  test('keeps the current day’s chip in view', async ({page}) => {
    await expect(
      page
        .getByRole('radiogroup', {name: 'Day'})
        .getByRole('radio', {checked: true}),
    ).toBeInViewport();
  });

  test('scrolls to the day of a chip', async ({app, page}) => {
    await page
      .getByRole('radiogroup', {name: 'Day'})
      .getByRole('radio')
      .nth(2)
      .click();

    await expect(app.getButton('Panel 2,')).toBeInViewport();
  });
});

test('shows session times in the event’s time zone', async ({app, server}) => {
  const sessions = [
    {
      title: 'Late Show',
      startsAt: '2027-07-11T06:30:00Z',
      endsAt: '2027-07-11T07:30:00Z',
    },
  ];
  await app.openEvent(
    await server.createScenario({
      events: [{timezone: 'America/Los_Angeles', sessions}],
    }),
  );

  await app.openTab('Schedule');

  await expect(app.getText('Saturday · Jul 10')).toBeVisible();
  await expect(app.getButton('Late Show, 11:30 PM to 12:30 AM')).toBeVisible();
});
