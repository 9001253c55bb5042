import type {Database} from '../../db/query.ts';
import {getRefund} from '../refunds/readQueries.ts';
import {
  getExchangeRow,
  listExchangeRows,
  type ExchangeRow,
} from './readQueries.ts';
import type {Exchange} from './schemas.ts';

async function attachCredit(db: Database, row: ExchangeRow): Promise<Exchange> {
  const credit = row.creditId ? await getRefund(db, row.creditId) : null;
  return {...row, credit};
}

export async function getExchange(
  db: Database,
  exchangeId: string,
): Promise<Exchange> {
  return attachCredit(db, await getExchangeRow(db, exchangeId));
}

export async function listOrderExchanges(
  db: Database,
  orderId: string,
): Promise<Exchange[]> {
  const rows = await listExchangeRows(db, orderId);
  return Promise.all(rows.map(row => attachCredit(db, row)));
}
