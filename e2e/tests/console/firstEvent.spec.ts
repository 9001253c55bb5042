import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {enterRefundAmount} from '../../support/afterSale.ts';
import {AppDriver} from '../../support/AppDriver.ts';
import {CONSOLE_VIEWPORT, ConsoleDriver} from '../../support/ConsoleDriver.ts';
import {expect, test} from '../../support/fixtures.ts';
import {SERVER_DIRECTORY, startServer} from '../../support/globalSetup.ts';
import {addProcessorAccount} from '../../support/processorAccounts.ts';
import {payBy, showCart} from '../../support/sale.ts';
import {ServerClient} from '../../support/ServerClient.ts';

// One installation, from an empty database to its reports. Each test continues
// where the previous one ended.
test.describe.configure({mode: 'serial', timeout: 180_000});

const ADMIN_EMAIL = 'dana@example.com';
const OPERATOR_EMAIL = 'omar@example.com';
const ONLINE_TICKETS = [
  'Order number,Ticket type,Holder,E-mail,Price,Barcode',
  'WEB-1001,Day Pass,Zoë Brandt,zoe@example.com,45.00,ONLINE-0001',
  'WEB-1002,Day Pass,Lee Park,lee@example.com,45.00,ONLINE-0002',
].join('\r\n');

let installation, server, admin, app, organizationId;

test.beforeAll(async ({browser}) => {
  installation = await startServer();
  server = new ServerClient(undefined, installation.url);
  admin = new ConsoleDriver(
    await browser.newPage({viewport: CONSOLE_VIEWPORT}),
    installation.url,
  );
  app = new AppDriver(await browser.newPage());
  // The preview proxies /api to the server that the other tests share.
  await app.page.route('**/api/**', async route => {
    const url = route
      .request()
      .url()
      .replace(/^.*?\/api/, installation.url);
    await route.fulfill({response: await route.fetch({url})});
  });
});

test.afterAll(async () => {
  await app.page.unrouteAll({behavior: 'ignoreErrors'});
  await Promise.all([app.page.close(), admin.page.close()]);
  await installation.stop();
});

test('create-organization gives a Full Admin who can sign in', async () => {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [
      '--import=tsx',
      'src/commands/createOrganization.ts',
      '--name=Nova Live',
      `--email=${ADMIN_EMAIL}`,
    ],
    {
      cwd: SERVER_DIRECTORY,
      env: {...process.env, DATABASE_URL: installation.databaseUrl},
    },
  );
  [, organizationId] = stdout.match(/\((.+)\)/);
  const [, password] = stdout.match(/^Password: (.+)$/m);

  await admin.launch();
  await admin.signIn({email: ADMIN_EMAIL, password});

  await expect(admin.getHeading('No events yet')).toBeVisible();
});

test('the Full Admin connects a processor and pairs a reader', async () => {
  // Loading the dev page's state creates the organization's fake merchants.
  await server.get('/dev/page-state');
  const {credentials} = await server.get(
    `/dev/merchants/stripe-${organizationId}`,
  );
  await admin.getNavigationLink('Processors').click();

  const card = await addProcessorAccount(admin, 'Box office', credentials);
  await admin.getButton('Pair reader').click();
  await admin.submitDialog(
    {'Reader name': 'Window 1', 'Pairing code': 'sepia-cerulean-aqua'},
    'Pair',
  );

  await expect(card.getByRole('listitem')).toHaveText([/Window 1/]);
});

test('the Full Admin sets up an event', async () => {
  await admin.getNavigationLink('Events').click();
  await admin.page.getByRole('link', {name: 'New event'}).click();
  await admin.getField('Name').fill('Spring Expo');
  await admin.chooseOption('Time zone', 'America/Chicago');
  await admin.page.getByRole('switch', {name: 'Service fee'}).check();
  await admin.getText(/^Added$/).click();
  await admin.fillFields({'Fee per ticket': '2', 'Tax rate': '10'});
  await admin.getButton('Create event').click();

  await admin.getButton('New ticket type').click();
  await admin.submitDialog({Name: 'Day Pass', Price: '50', Stock: '100'});

  await expect(admin.getRow('Day Pass')).toContainText('On sale');
});

test('an invited operator opens the event in the app', async () => {
  await admin.getNavigationLink('Staff').click();
  await admin.getButton('Invite staff').click();
  await admin.submitDialog({'E-mail': OPERATOR_EMAIL}, 'Send invitation');
  const getLatestSubject = async () =>
    (await server.waitForEmail(OPERATOR_EMAIL)).subject;
  expect(await getLatestSubject()).toContain('Nova Live');

  await app.launch();
  await app.getField('E-mail').fill(OPERATOR_EMAIL);
  await app.getButton('Send code').click();
  await expect.poll(getLatestSubject).toMatch(/^\d{6}/);
  await app
    .getField('6-digit code')
    .fill((await getLatestSubject()).slice(0, 6));
  await app.getButton('Spring Expo, ').click();

  await expect(app.getButton('Day Pass, ')).toBeVisible();
});

test('the Full Admin imports online tickets', async () => {
  await admin.getNavigationLink('Import').click();

  await admin.page.locator('input[type=file]').setInputFiles({
    name: 'online.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(ONLINE_TICKETS),
  });
  await admin.getButton('Show preview').click();
  await admin.getButton('Import 2 tickets').click();

  await expect(admin.getHeading('2 tickets imported')).toBeVisible();
});

test('the operator sells a ticket', async () => {
  await app.addTicket('Day Pass');
  await showCart(app);

  await payBy(app);

  await expect(app.getText('Paid $57.20')).toBeVisible();
});

test('the operator refunds part of the sale', async () => {
  await app.getButton('New sale').click();
  await app.openTab('Lookup');
  await app.getButton(/^Order .*\$57\.20/).click();
  await app.getButton(/^Refund$/).click();

  await app.getField('Reason').fill('Arrived late');
  await enterRefundAmount(app, '20');
  await app.getButton('Refund $20.00').click();

  await expect(app.getText('Refund complete')).toBeVisible();
});

test('the operator scans an imported barcode', async () => {
  await app.getButton('Done').click();
  await app.getButton('Back').click();
  await app.openTab('Check-in');

  await app.scanCode('ONLINE-0001');

  await expect(app.getText('Welcome in')).toBeVisible();
});

test('the report shows the counter’s net and the online sales', async () => {
  await admin.getNavigationLink('Reports').click();

  const getTile = name => admin.page.getByRole('group', {name});
  await expect(getTile('Net at the counter')).toContainText('$37.20');
  await expect(getTile('Imported online sales')).toContainText('$90.00');
});

test('the export has the report’s totals', async () => {
  await admin.getNavigationLink('Export').click();
  const download = admin.page.waitForEvent('download');

  await admin.getButton('Download Orders').click();

  const text = await readFile(await (await download).path(), 'utf8');
  const [header, ...rows] = text
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  const totals = rows.map(row =>
    ['Channel', 'Net'].map(name => row[header.indexOf(name)]),
  );
  expect(totals).toEqual([
    ['online', '45.00'],
    ['online', '45.00'],
    ['box_office', '37.20'],
  ]);
});
