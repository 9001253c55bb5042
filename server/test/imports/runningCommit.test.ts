import {describe, expect, test} from 'vitest';
import {commitImport} from '../../src/modules/imports/jobs.ts';
import {createBoxOffice} from '../support/boxOffice.ts';
import {createImporter, ONLINE_SALES} from '../support/imports.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

async function createOffice(options?) {
  const office = await createBoxOffice(server, options);
  return {...office, ...createImporter(server, office)};
}

describe('while the commit runs', () => {
  /** Starts the commit job and blocks it after it has inserted its orders. */
  async function startBlockedCommit(office) {
    const {id: importId} = await office.previewFile(ONLINE_SALES);
    await office.postCommit(importId);
    const blocker = await server.pool.connect();
    await blocker.query('BEGIN');
    // The job's progress update waits for this lock.
    await blocker.query('SELECT FROM imports WHERE id = $1 FOR UPDATE', [
      importId,
    ]);
    const job = commitImport(server.context, {
      importId,
      operatorEmail: 'a@example.com',
    });
    await expect
      .poll(() => listConnections("wait_event_type = 'Lock'"), {
        timeout: 30_000,
      })
      .toHaveLength(1);

    async function finishJob() {
      await blocker.query('ROLLBACK');
      blocker.release();
      await job;
    }
    return {importId, finishJob};
  }

  const listConnections = condition =>
    server.query(
      `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND ${condition}`,
    );

  test('the counter still sells the same ticket type', async () => {
    const office = await createOffice({ticketType: {stock: 10}});
    const {finishJob} = await startBlockedCommit(office);

    await office.sellTickets();
    await finishJob();

    expect(await office.getSoldCount()).toBe(4);
  });

  test('a lost database connection adds nothing', async () => {
    const office = await createOffice();
    const {importId, finishJob} = await startBlockedCommit(office);
    const [{pid}] = await listConnections(
      "pid IN (SELECT pid FROM pg_locks WHERE locktype = 'advisory')",
    );

    await server.query('SELECT pg_terminate_backend($1, 30000)', [pid]);
    await finishJob();

    expect(await office.getImport(importId)).toMatchObject({
      status: 'previewed',
      failureCode: 'interrupted',
    });
    expect(await office.listOrders()).toEqual([]);
  });
});
