import type pg from 'pg';
import {runTransaction} from '../../db/query.ts';
import {assertValidPeriod, listPeriodValues, type Period} from './period.ts';
import {
  sumBreakdown,
  sumByHour,
  sumByMethod,
  sumByTicketType,
  sumMovements,
} from './salesQueries.ts';
import type {SalesReport} from './schemas.ts';

export function getSalesReport(
  pool: pg.Pool,
  eventId: string,
  period: Period,
  timezone: string,
): Promise<SalesReport> {
  assertValidPeriod(period);
  const values = [eventId, ...listPeriodValues(period, timezone)];

  return runTransaction(pool, async transaction => {
    // One snapshot, so that the sections add up while sales continue.
    await transaction.query(
      'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY; SET LOCAL jit = off',
    );
    const sums = await sumMovements(transaction, values);
    const totals = sums.find(({date, email}) => !date && !email);
    const [breakdown] = await sumBreakdown(transaction, values);
    if (!totals || !breakdown) {
      throw new Error(`An aggregate of event ${eventId} returned no row.`);
    }
    const days = sums.flatMap(({date, ...sum}) => (date ? {date, ...sum} : []));
    return {
      totals,
      breakdown,
      days,
      hours: days.length === 1 ? await sumByHour(transaction, values) : [],
      operators: sums.flatMap(({email, ...sum}) =>
        email ? {email, ...sum} : [],
      ),
      methods: await sumByMethod(transaction, values),
      ticketTypes: await sumByTicketType(transaction, values),
    };
  });
}
