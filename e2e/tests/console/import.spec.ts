import {CONSOLE_VIEWPORT} from '../../support/ConsoleDriver.ts';
import {expect, test} from '../../support/fixtures.ts';

test.use({viewport: CONSOLE_VIEWPORT});

const HEADER = 'Order number,Ticket type,Holder,E-mail,Price,Barcode';

/** As Excel saves it in much of Europe. */
const ONLINE_SALES = [
  '\uFEFFAttendee report;;;;;',
  'ORDER #;Tier;Attendee;Email;Price;Barcode',
  'WEB-1;day pass;Zoë Müller;zoe@example.com;45,50;TKT001',
  ';;;;;',
  'WEB-2;day pass;Ana Ruiz;ana@example.com;40,00;TKT002',
].join('\r\n');

async function openImport(admin, server, definition = {}) {
  await admin.openEventPage(await server.createScenario(definition), 'imports');
}

async function previewFile(admin, content: string) {
  await admin.uploadFile(content);
  await admin.getButton('Show preview').click();
}

test('imports online tickets and lists their orders', async ({
  admin,
  server,
}) => {
  await openImport(admin, server);

  await admin.importFile(ONLINE_SALES);
  await admin.page.getByRole('link', {name: 'View online orders'}).click();

  await expect(admin.getRows('Orders')).toHaveText([
    /WEB-2.*Ana Ruiz.*\$40\.00/,
    /WEB-1.*Zoë Müller.*\$45\.50/,
  ]);
});

test('a file that was imported before has nothing to add', async ({
  admin,
  server,
}) => {
  await openImport(admin, server);
  await admin.importFile(ONLINE_SALES);
  await admin.getNavigationLink('Import').click();

  await previewFile(admin, ONLINE_SALES);

  await expect(admin.getFigure('Already imported')).toContainText('2');
  await expect(admin.getButton('Import')).toBeDisabled();
});

test('the preview shows an error beside its row', async ({admin, server}) => {
  await openImport(admin, server);

  await previewFile(
    admin,
    `${HEADER}\nW-1,Day Pass,,,5,B1\nW-2,Day Pass,,,5,4.00638E+12`,
  );

  await expect(admin.getRows('Rows')).toHaveText([
    /^3.*reformatted as a number/,
  ]);
  await expect(admin.getButton('Import')).toBeDisabled();
});

test('the preview shows a stock shortfall', async ({admin, server}) => {
  await openImport(admin, server, {
    events: [{ticketTypes: [{name: 'Day Pass', stock: 1}]}],
  });

  await previewFile(admin, ONLINE_SALES);

  await expect(admin.page.getByRole('alert')).toContainText(
    'Day Pass: the file has 2 new tickets, and the stock has 1 left.',
  );
});

test('a column that was not recognized can be chosen', async ({
  admin,
  server,
}) => {
  await openImport(admin, server);
  await admin.uploadFile('Order,Tier,Price,Strichcode\nW-1,Day Pass,5,B1');
  await admin.getButton('Show preview').click();
  await expect(admin.getText('Choose a column.')).toBeVisible();

  await admin.chooseOption('Barcode', 'Strichcode');
  await admin.getButton('Show preview').click();

  await expect(admin.getButton('Import 1 ticket')).toBeEnabled();
});

test('a shop’s own ticket name can be matched to a ticket type', async ({
  admin,
  server,
}) => {
  await openImport(admin, server);
  await previewFile(admin, `${HEADER}\nW-1,Early bird,,,5,B1`);

  await admin.chooseOption(
    'Ticket type for Early bird',
    'Day Pass (Admission)',
  );
  await admin.getButton('Check again').click();

  await expect(admin.getRows('Rows')).toHaveText([/Day Pass.*New/]);
});

test('an ambiguous price is read once its decimal separator is chosen', async ({
  admin,
  server,
}) => {
  await openImport(admin, server);
  await previewFile(admin, `${HEADER}\nW-1,Day Pass,,,1.250,B1`);
  await expect(admin.getRows('Rows')).toContainText('can be read in two ways');

  await admin.getButton('Change columns').click();
  await admin.chooseOption('Decimal separator', 'Comma, as in 1.234,50');
  await admin.getButton('Show preview').click();

  await expect(admin.getFigure('Paid online')).toContainText('$1,250.00');
});

test('a file in another encoding is refused with the fix', async ({
  admin,
  server,
}) => {
  await openImport(admin, server);

  await admin.uploadFile(Buffer.from(ONLINE_SALES.slice(1), 'latin1'));

  await expect(admin.page.getByRole('alert')).toContainText('“CSV UTF-8”');
});
