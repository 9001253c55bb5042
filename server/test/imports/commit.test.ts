import {describe, expect, test} from 'vitest';
import {commitImport} from '../../src/modules/imports/jobs.ts';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {buildCsv, createImporter, ONLINE_SALES} from '../support/imports.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

async function createOffice(options?) {
  const office = await createBoxOffice(server, options);
  return {...office, ...createImporter(server, office)};
}

async function importOrder(options?, file = ONLINE_SALES) {
  const office = await createOffice(options);
  await office.importFile(file);
  const [{id}] = await office.listOrders('W-1');
  return {office, order: await office.getOrder(id)};
}

describe('imported orders', () => {
  test('are paid online orders with their tickets in file order', async () => {
    const {order} = await importOrder();

    expect(order).toMatchObject({
      status: 'paid',
      channel: 'online',
      customerEmail: 'zoe@example.com',
      tickets: [
        {holderName: 'Zoë Müller', qrToken: 'B001', allocatedTotalCents: 4550},
        {holderName: 'Ana Ruiz', qrToken: 'B002', allocatedTotalCents: 4000},
      ],
    });
  });

  test('record their price as one external payment', async () => {
    const {order} = await importOrder();

    expect(order.billing.payments).toMatchObject([
      {method: 'external', status: 'succeeded', amountCents: 8550},
    ]);
  });

  test('have no payment when they are free', async () => {
    const {order} = await importOrder({}, buildCsv('W-1,Day Pass,,,0,B1'));

    expect(order.billing.payments).toEqual([]);
  });

  test('are not repriced by box-office policy', async () => {
    const {order} = await importOrder({
      event: {serviceFeeCents: 200, taxMode: 'additive', taxRate: 0.1},
    });

    expect(order.billing.totals).toMatchObject({
      feesCents: 0,
      taxCents: 0,
      totalCents: 8550,
    });
  });

  test('count against stock', async () => {
    const {office} = await importOrder();

    expect(await office.getSoldCount()).toBe(3);
  });

  test('are admitted by their barcode', async () => {
    const {office} = await importOrder();

    expect((await office.scanTicket('B002')).result).toBe('valid');
  });

  test("are found by a holder's name without accents", async () => {
    const {office} = await importOrder();

    expect(await office.listOrders('muller')).toMatchObject([{number: 'W-1'}]);
  });

  test('show the import in their history', async () => {
    const {office, order} = await importOrder();

    expect(await office.listAuditActions(order.id)).toEqual(['import']);
  });

  test('have no card to refund to', async () => {
    const {office, order} = await importOrder();

    const {body} = await office.client.get(`/orders/${order.id}/refunds`);

    expect(body).toMatchObject({refundableCents: 8550, cards: []});
  });

  test('stay whole when their rows are far apart in a large file', async () => {
    const rows = Array.from(
      {length: 4500},
      (_, index) => `W-${index % 1500},Day Pass,,,1,B${index}`,
    );
    const office = await createOffice();

    await office.importFile(buildCsv(...rows));

    expect(
      await server.query(
        'SELECT total_cents, count(*) FROM orders WHERE event_id = $1 GROUP BY 1',
        [office.eventId],
      ),
    ).toEqual([{totalCents: 300, count: 1500}]);
  });
});

describe('importing again', () => {
  test('adds nothing', async () => {
    const {office} = await importOrder({ticketType: {stock: 3}});

    const {summary} = await office.importFile(ONLINE_SALES);

    expect(summary).toMatchObject({ticketCount: 0, alreadyImportedCount: 3});
    expect(await office.getSoldCount()).toBe(3);
  });

  test("adds only a later file's new orders", async () => {
    const {office} = await importOrder();

    await office.importFile(`${ONLINE_SALES}\nW-3,Day Pass,,,5,B004`);

    expect(await office.listOrders()).toHaveLength(3);
  });

  test('adds each order once when two uploads commit together', async () => {
    const office = await createOffice();
    const previews = [
      await office.previewFile(ONLINE_SALES),
      await office.previewFile(ONLINE_SALES),
    ];
    await Promise.all(previews.map(({id}) => office.postCommit(id)));

    await Promise.all(
      previews.map(({id: importId}) =>
        commitImport(server.context, {
          importId,
          operatorEmail: 'a@example.com',
        }),
      ),
    );

    expect(await office.getSoldCount()).toBe(3);
  });

  test('adds each order once when the job runs twice', async () => {
    const office = await createOffice();
    const {id: importId} = await office.previewFile(ONLINE_SALES);
    await office.postCommit(importId);
    const runJob = () =>
      commitImport(server.context, {importId, operatorEmail: 'a@example.com'});

    await Promise.all([runJob(), runJob()]);

    expect((await office.getImport(importId)).summary.ticketCount).toBe(3);
    expect(await office.getSoldCount()).toBe(3);
  });

  test('answers a repeated commit request with the result', async () => {
    const office = await createOffice();
    const {id} = await office.importFile(ONLINE_SALES);

    expect((await expectSuccess(office.postCommit(id))).status).toBe(
      'committed',
    );
  });
});

describe('all or nothing', () => {
  test('refuses a file with one bad row', async () => {
    const office = await createOffice();
    const {id} = await office.previewFile(
      `${ONLINE_SALES}\nW-3,Day Pass,,,x,B4`,
    );

    expect((await office.postCommit(id)).body.code).toBe('import_not_valid');
  });

  test('refuses a file without a preview', async () => {
    const office = await createOffice();
    const {id} = await office.uploadFile(ONLINE_SALES);

    expect((await office.postCommit(id)).body.code).toBe('import_not_valid');
  });

  test('shows a stock shortfall in the preview', async () => {
    const office = await createOffice({ticketType: {stock: 2}});

    const {ticketTypes} = await office.previewFile(ONLINE_SALES);

    expect(ticketTypes).toMatchObject([{quantity: 3, remainingCount: 2}]);
  });

  test('refuses a stock shortfall', async () => {
    const office = await createOffice({ticketType: {stock: 2}});
    const {id} = await office.previewFile(ONLINE_SALES);

    expect((await office.postCommit(id)).body.code).toBe('insufficient_stock');
  });

  test('adds nothing when stock is sold after the commit request', async () => {
    const office = await createOffice({ticketType: {stock: 3}});
    const {id} = await office.previewFile(ONLINE_SALES);
    await office.postCommit(id);
    await office.sellTickets();

    await server.runJobs();

    expect((await office.getImport(id)).failureCode).toBe('insufficient_stock');
    expect(await office.listOrders()).toMatchObject([{channel: 'box_office'}]);
  });

  test('adds nothing when a barcode is taken after the preview', async () => {
    const office = await createOffice();
    const {id} = await office.previewFile(ONLINE_SALES);
    await office.importFile(buildCsv('X-1,Day Pass,,,5,B003'));

    expect(await office.commitImport(id)).toMatchObject({
      status: 'previewed',
      failureCode: 'event_changed',
      summary: {errorCount: 1},
    });
    expect(await office.getSoldCount()).toBe(1);
  });
});

describe('a committed import', () => {
  test('keeps no copy of the file', async () => {
    const office = await createOffice();
    const {id} = await office.importFile(ONLINE_SALES);

    expect(
      await server.query(
        `SELECT FROM import_chunks WHERE import_id = $1
         UNION ALL SELECT FROM import_rows WHERE import_id = $1`,
        [id],
      ),
    ).toEqual([]);
  });

  test('cannot be discarded', async () => {
    const office = await createOffice();
    const {id} = await office.importFile(ONLINE_SALES);

    const {body} = await office.client.delete(`/imports/${id}`);

    expect(body.code).toBe('import_locked');
  });
});
