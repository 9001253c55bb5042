import {
  chooseOption,
  createSale,
  openOrder,
  openRefundForm,
} from '../support/afterSale.ts';
import {expect, test} from '../support/fixtures.ts';

const holders = Array.from({length: 20}, (_value, index) => ({
  name: index === 19 ? 'José Núñez' : `Student ${index + 1}`,
}));

const LARGE_SALE = {
  events: [
    {
      ticketTypes: [
        {name: 'Day Pass', priceCents: 5000},
        {name: 'Workshop', priceCents: 1000, requiresHolder: true},
      ],
    },
  ],
  lines: [
    {name: 'Day Pass', quantity: 20},
    {name: 'Workshop', quantity: 20, holders},
  ],
};

test('an order lists its tickets a page at a time', async ({app, server}) => {
  await openOrder(app, await createSale(server, LARGE_SALE));
  await expect(app.getButton(/^Check in /)).toHaveCount(10);

  await app.getButton('Show 25 of 30 more').click();

  await expect(app.getButton(/^Check in /)).toHaveCount(35);
});

test('an order’s search finds a holder beyond the first page', async ({
  app,
  server,
}) => {
  await openOrder(app, await createSale(server, LARGE_SALE));

  await app.getField('Search this order’s tickets').fill('nunez');

  await expect(app.getButton(/^Check in /)).toHaveAccessibleName(
    'Check in Workshop, José Núñez',
  );
});

test('a refund selects all matching tickets, shown or not', async ({
  app,
  server,
}) => {
  await openRefundForm(app, await createSale(server, LARGE_SALE));
  await chooseOption(app, 'Tickets');
  await app.getField('Search this order’s tickets').fill('workshop');

  await app.getButton('Select all 20').click();

  await expect(app.getButton('Refund $200.00')).toBeEnabled();
});
