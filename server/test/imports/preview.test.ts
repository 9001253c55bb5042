import {beforeEach, describe, expect, test} from 'vitest';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {buildCsv, createImporter, ONLINE_SALES} from '../support/imports.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
let office;
let importer;

beforeEach(async () => {
  office = await createBoxOffice(server);
  importer = createImporter(server, office);
});

async function listErrors(...lines: string[]) {
  const {rows} = await importer.previewFile(buildCsv(...lines));
  return rows.map(row => row.error);
}

test('counts the orders, tickets and total', async () => {
  const {summary} = await importer.previewFile(ONLINE_SALES);

  expect(summary).toMatchObject({
    orderCount: 2,
    ticketCount: 3,
    totalCents: 12550,
    errorCount: 0,
  });
});

test('creates no order', async () => {
  await importer.previewFile(ONLINE_SALES);

  expect(await importer.listOrders()).toEqual([]);
});

test('requires a barcode column', async () => {
  const {id, mapping} = await importer.uploadFile(ONLINE_SALES);

  const {body} = await office.client.post(`/imports/${id}/preview`, {
    ...mapping,
    columns: {...mapping.columns, barcode: null},
  });

  expect(body).toMatchObject({status: 400, field: 'columns.barcode'});
});

test('joins first and last names', async () => {
  const {rows} = await importer.previewFile(
    'Order,Tier,First name,Surname,Price,Barcode\n1,Day Pass,Ana,Ruiz,5,B1',
  );

  expect(rows[0].holderName).toBe('Ana Ruiz');
});

test.each(['"=""007"""', "'007"])('reads barcode %s as 007', async cell => {
  const {rows} = await importer.previewFile(
    buildCsv(`W-1,Day Pass,,,5,${cell}`),
  );

  expect(rows[0].barcode).toBe('007');
});

describe('ticket types', () => {
  const file = buildCsv('W-1,Early bird,,,5,B1', 'W-2,Early bird,,,5,B2');

  test('lists the names that match none', async () => {
    const {summary} = await importer.previewFile(file);

    expect(summary.unmatchedNames).toEqual([{name: 'Early bird', rowCount: 2}]);
  });

  test('applies an alias', async () => {
    const {ticketTypes} = await importer.previewFile(file, {
      ticketTypeAliases: [
        {name: 'EARLY BIRD', ticketTypeId: office.ticketTypeId},
      ],
    });

    expect(ticketTypes).toMatchObject([{name: 'Day Pass', quantity: 2}]);
  });

  test("ignores an alias to another event's ticket type", async () => {
    const {ticketTypeId} = await createBoxOffice(server);

    const {summary} = await importer.previewFile(file, {
      ticketTypeAliases: [{name: 'Early bird', ticketTypeId}],
    });

    expect(summary.errorCount).toBe(2);
  });

  test('does not choose between two of the same name', async () => {
    await office.addTicketType({name: 'day pass'});

    expect(await listErrors('W-1,Day Pass,,,5,B1')).toEqual([
      expect.stringContaining('not matched'),
    ]);
  });

  test('requires a holder where the ticket type does', async () => {
    await office.addTicketType({name: 'VIP', requiresHolder: true});

    expect(await listErrors('W-1,VIP,,,5,B1')).toEqual([
      'Holder name is missing.',
    ]);
  });
});

describe('errors by row', () => {
  test.each([
    [',Day Pass,,,5,B1', 'Order number is missing.'],
    ['W-1,Day Pass,,,5,', 'Barcode is missing.'],
    ['W-1,Day Pass,,,,B1', 'Price is missing.'],
    ['W-1,Day Pass,,ana@,5,B1', '“ana@” is not an e-mail address.'],
    [`W-1,Day Pass,${'a'.repeat(81)},,5,B1`, 'longer than 80'],
    ['W-1,Day Pass,"Ana\nRuiz",,5,B1', 'line break'],
    ['W-1,Day Pass,,,5,50,B1', 'more cells than the header'],
    ['W-1,Day Pass,,,"1,234",B1', 'two ways'],
    ['W-1,Day Pass,,,5,1.23457E+12', 'reformatted as a number'],
    ['W-1,Day Pass,,,5,"1,23457E+12"', 'reformatted as a number'],
    ['W-1,Day Pass,,,5,4.006.381.333', 'reformatted as a number'],
    ['9.87E+11,Day Pass,,,5,B1', 'Order number “9.87E+11” was reformatted'],
  ])('explains %j', async (line, error) => {
    expect(await listErrors(line)).toEqual([expect.stringContaining(error)]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const file = `Title\n\n${buildCsv('W-1,Day Pass,,,5,B1', '', 'W-2,Day Pass,,,5,')}`;
    const {id} = await importer.previewFile(file);

    const {items} = await expectSuccess(
      office.client.get(`/imports/${id}/rows?errorsOnly=true`),
    );

    expect(items.map(row => row.rowNumber)).toEqual([6]);
  });

  test('names the first row of a repeated barcode', async () => {
    expect(
      await listErrors('W-1,Day Pass,,,5,B1', 'W-2,Day Pass,,,5,B1'),
    ).toEqual([null, 'The barcode is also in row 2.']);
  });

  test('detects barcodes that were rounded to 15 digits', async () => {
    const lines = [1, 2, 3, 4, 5].map(
      digit => `W-1,Day Pass,,,5,12345678901234${digit}000`,
    );

    expect((await listErrors(...lines))[0]).toContain('rounded');
  });

  test("refuses a box-office order's number", async () => {
    const {number} = await office.sellTickets();

    expect(await listErrors(`${number},Day Pass,,,5,B1`)).toEqual([
      'A box-office order already has this order number.',
    ]);
  });

  test("refuses another order's barcode", async () => {
    await importer.importFile(ONLINE_SALES);

    expect(await listErrors('W-9,Day Pass,,,5,B001')).toEqual([
      'The barcode already belongs to order W-1.',
    ]);
  });

  test('refuses a new barcode in an imported order', async () => {
    await importer.importFile(ONLINE_SALES);

    expect(await listErrors('W-1,Day Pass,,,5,B999')).toEqual([
      expect.stringContaining('already imported without this barcode'),
    ]);
  });

  test('refuses an order total above the largest charge', async () => {
    const errors = await listErrors(
      'W-1,Day Pass,,,900000,B1',
      'W-1,Day Pass,,,900000,B2',
    );

    expect(errors[0]).toBe('The order’s total is too large.');
  });
});
