import {Readable} from 'node:stream';
import {beforeEach, describe, expect, test} from 'vitest';
import {createBoxOffice} from '../support/boxOffice.ts';
import {
  buildCsv,
  createImporter,
  HEADER,
  ONLINE_SALES,
} from '../support/imports.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
let office;
let importer;

beforeEach(async () => {
  office = await createBoxOffice(server);
  importer = createImporter(server, office);
});

describe('column guessing', () => {
  test("maps a shop's own headers", async () => {
    const {mapping} = await importer.uploadFile(
      'Order #,Date,First Name,Last Name,Email,Ticket Type,Price (USD),Barcode #\n' +
        '7,Today,Ana,Ruiz,ana@example.com,Day Pass,10,B1',
    );

    expect(mapping.columns).toEqual({
      orderNumber: 0,
      holderName: 2,
      holderLastName: 3,
      email: 4,
      ticketType: 5,
      price: 6,
      barcode: 7,
    });
  });

  test('does not take a column of cents for the price', async () => {
    const {mapping} = await importer.uploadFile(
      'Order,Tier,Price (cents),Barcode\n7,Day Pass,1000,B1',
    );

    expect(mapping.columns.price).toBeNull();
  });

  test('offers unknown headers with samples', async () => {
    const {layout} = await importer.uploadFile(
      'Verkauf Juli\nBestellung;Kategorie;Preis;Strichcode\n7;Day Pass;10,00;B1',
    );

    expect(layout.columns[2]).toEqual({header: 'Preis', samples: ['10,00']});
  });
});

describe('files as spreadsheets save them', () => {
  const withSemicolons = ONLINE_SALES.replaceAll(',', ';');

  test.each([
    ['a byte order mark', `\uFEFF${ONLINE_SALES}`],
    ['CRLF', ONLINE_SALES.replaceAll('\n', '\r\n')],
    ['tabs', ONLINE_SALES.replaceAll(',', '\t')],
    ['decimal commas', withSemicolons.replace(/(\d)\.(\d)/g, '$1,$2')],
    ['a sep= line', `sep=;\n${withSemicolons}`],
    ['a title', `Sales, July "final",,,,,\n\n${ONLINE_SALES}`],
    ['empty rows', ONLINE_SALES.replaceAll('\n', '\n\n,,,,,\n')],
    ['a repeated header', ONLINE_SALES.replace('W-2', `${HEADER}\nW-2`)],
    ['spaces around cells', ONLINE_SALES.replaceAll(',', ' , ')],
    ['quoted cells', ONLINE_SALES.replace(/[^,\n]+/g, '"$&"')],
    ['decomposed accents', ONLINE_SALES.normalize('NFD')],
    ['currency symbols', ONLINE_SALES.replaceAll(',4', ',$4')],
    [
      'another letter case',
      ONLINE_SALES.replace(/^.*|Day Pass|\w+@/g, text => text.toUpperCase()),
    ],
  ])('reads a file with %s like a clean one', async (_name, file) => {
    const listValues = async text =>
      (await importer.previewFile(text)).rows.map(({rowNumber, ...row}) => row);

    expect(await listValues(file)).toEqual(await listValues(ONLINE_SALES));
  });

  test('reads accents that are split between stored chunks', async () => {
    const name = 'é'.repeat(80);
    const rows = Array.from(
      {length: 2000},
      (_, index) => `W${index},Day Pass,${name},,10,B${index}`,
    );

    const {summary} = await importer.previewFile(buildCsv(...rows));

    expect(summary).toMatchObject({ticketCount: 2000, errorCount: 0});
  });
});

describe('refused files', () => {
  test.each([
    ['Windows-1252', Buffer.from(ONLINE_SALES, 'latin1'), 'not UTF-8'],
    ['UTF-16', Buffer.from(HEADER, 'utf16le'), 'not UTF-8'],
    ['a workbook', Buffer.from('PK\x03\x04\x14\x00'), 'workbook'],
    ['an empty file', '', 'empty'],
    ['a header alone', HEADER, 'no tickets'],
    ['no header', ONLINE_SALES.replace(HEADER, ''), 'No header'],
    ['an open quote', buildCsv('W-1,Day Pass,"Ana,,10,B1'), 'Row 2 has a quot'],
  ])('names the cause for %s', async (_name, file, cause) => {
    expect(await importer.postFile(file)).toMatchObject({
      status: 422,
      body: {
        code: 'import_file_invalid',
        detail: expect.stringContaining(cause),
      },
    });
  });

  test('accepts 200,000 rows', async () => {
    const file = `${HEADER}\n${'1,a,,,1,b\n'.repeat(200_000)}`;

    expect((await importer.uploadFile(file)).rowCount).toBe(200_000);
  });

  test('refuses 200,001 rows', async () => {
    const file = `${HEADER}\n${'1,a,,,1,b\n'.repeat(200_001)}`;

    expect((await importer.postFile(file)).body.code).toBe('import_too_large');
  });

  test('refuses a declared length above 50 MB without waiting for the body', async () => {
    const response = await importer.postFile(new Readable({read() {}}), {
      headers: {'content-length': String(50 * 1024 * 1024 + 1)},
    });

    expect(response.body.code).toBe('import_too_large');
  });

  test('refuses more than 50 MB of undeclared length', async () => {
    const megabytes = Array(51).fill(Buffer.alloc(1024 * 1024, 'a'));

    const response = await importer.postFile(Readable.from(megabytes));

    expect(response.body.code).toBe('import_too_large');
  });

  test('keeps nothing of a refused file', async () => {
    await importer.postFile(HEADER);

    expect(
      await server.query('SELECT FROM imports WHERE event_id = $1', [
        office.eventId,
      ]),
    ).toEqual([]);
  });

  test('refuses an Operations user', async () => {
    const {token} = await office.signInAs('operations');

    expect((await importer.postFile(ONLINE_SALES, {token})).status).toBe(403);
  });

  test('refuses an archived event', async () => {
    await server.query('UPDATE events SET archived_at = now() WHERE id = $1', [
      office.eventId,
    ]);

    const response = await importer.postFile(ONLINE_SALES);

    expect(response.body.code).toBe('event_archived');
  });
});

describe('unfinished imports', () => {
  test("hides another organization's import", async () => {
    const {id} = await importer.uploadFile(ONLINE_SALES);
    const {client} = await createBoxOffice(server);

    expect((await client.get(`/imports/${id}`)).status).toBe(404);
  });

  test('discards an import with its rows', async () => {
    const {id} = await importer.previewFile(ONLINE_SALES);

    await office.client.delete(`/imports/${id}`);

    expect(
      await server.query('SELECT FROM import_rows WHERE import_id = $1', [id]),
    ).toEqual([]);
  });

  test('deletes an import that is not committed in time', async () => {
    const {id} = await importer.uploadFile(ONLINE_SALES);

    await server.runJobs('expire_import');

    expect((await office.client.get(`/imports/${id}`)).status).toBe(404);
  });
});
