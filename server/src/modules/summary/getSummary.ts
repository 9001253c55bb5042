import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import type {Database} from '../../db/query.ts';
import {sumAmounts} from '../pricing/arithmetic.ts';
import {
  listHourlySales,
  listMovementTotals,
  listTopTicketTypes,
  type MovementTotal,
} from './queries.ts';
import type {Summary} from './schemas.ts';

/** Summarizes the day that contains `now` in the event's `timezone`. */
export async function getSummary(
  db: Database,
  eventId: string,
  timezone: string,
  now: Date,
): Promise<Summary> {
  const localNow = new TZDate(now, timezone);
  const day = {
    eventId,
    start: new Date(startOfDay(localNow)),
    end: new Date(startOfDay(addDays(localNow, 1))),
  };
  const totals = await listMovementTotals(db, day);
  const salesByHour = await listHourlySales(db, day, now);
  const topTicketTypes = await listTopTicketTypes(db, day);

  const findTotal = (kind: MovementTotal['kind']) =>
    totals.find(total => total.kind === kind);
  const getCents = (kind: MovementTotal['kind']) =>
    Math.abs(findTotal(kind)?.amountCents ?? 0);
  return {
    generatedAt: now,
    netCents: sumAmounts(totals.map(total => total.amountCents)),
    salesCents: getCents('sale'),
    transactionCount: findTotal('sale')?.movementCount ?? 0,
    ticketCount: topTicketTypes[0]?.totalTicketCount ?? 0,
    refundsCents: getCents('refund'),
    refundCount: findTotal('refund')?.refundCount ?? 0,
    exchangeCollectionsCents: getCents('exchange_collection'),
    exchangeCreditsCents: getCents('exchange_credit'),
    salesByHour,
    topTicketTypes,
  };
}
