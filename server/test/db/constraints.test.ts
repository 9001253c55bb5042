import {describe, expect, test} from 'vitest';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

describe('the database refuses', () => {
  test.each([
    `UPDATE audit_entries SET operator_email = 'other@example.com'`,
    'DELETE FROM audit_entries',
    'TRUNCATE audit_entries',
    'DELETE FROM voucher_entries',
  ])('%s', async statement => {
    await expect(server.query(statement)).rejects.toThrow('append-only');
  });

  test('more sold than in stock', async () => {
    const office = await createBoxOffice(server, {ticketType: {stock: 1}});

    await expect(
      server.query('UPDATE ticket_types SET sold = 2 WHERE id = $1', [
        office.ticketTypeId,
      ]),
    ).rejects.toThrow('sold_within_stock');
  });

  test('a ledger entry that overdraws its voucher', async () => {
    const office = await createBoxOffice(server);
    const {id} = await office.addVoucher(1000);

    await expect(
      server.query(
        `INSERT INTO voucher_entries (voucher_id, kind, amount_cents, created_by)
         VALUES ($1, 'redemption', -1001, 'a@example.com')`,
        [id],
      ),
    ).rejects.toThrow('balance_cents');
  });
});

test('processor credentials are stored encrypted', async () => {
  const {merchant} = await createBoxOffice(server);

  const rows = await server.query('SELECT * FROM processor_accounts');

  expect(merchant.credentials.secretKey).toBeTruthy();
  expect(JSON.stringify(rows)).not.toContain(merchant.credentials.secretKey);
});
