import type {TZDate} from '@date-fns/tz';
import {addSeconds} from 'date-fns/addSeconds';
import {subMinutes} from 'date-fns/subMinutes';
import {executeStatement, queryOptionalRow} from '../../src/db/query.ts';
import type {Order} from '../../src/modules/orders/schemas.ts';
import type {DevContext} from '../devContext.ts';
import {CONVENTION_NAME} from './convention.ts';
import {checkInOrder, sellTickets} from './counter.ts';
import {createCustomer} from './customers.ts';
import {getDemoTime, getTimeOfDay} from './demoDay.ts';
import {createDemoOrganizations, type GetCounter} from './demoOrganizations.ts';
import {planRefundsAndExchanges} from './refundsAndExchanges.ts';
import {SALES_BY_EVENT} from './salesPlan.ts';
import {playTimeline, type Step} from './timeline.ts';
import {issueDemoVouchers} from './vouchers.ts';

const DOORS_OPEN_TIME = '08:30';
const LATEST_CUSTOMER_INDEX = 300;
const CHECK_IN_DELAY_SECONDS = 150;

/** Its multiples, modulo 1, cover the range from 0 to 1 evenly and in no visible order. */
const GOLDEN_RATIO = 1.618034;

/** Returns a time between `start` and `end`, more often near `start`: the morning rush. */
function getSaleTime(saleIndex: number, start: Date, end: Date): Date {
  const fraction = (((saleIndex + 1) * GOLDEN_RATIO) % 1) ** 1.3;
  return new Date(
    start.getTime() + fraction * (end.getTime() - start.getTime()),
  );
}

function planSales(getCounter: GetCounter, start: Date, end: Date): Step[] {
  const sales = Object.entries(SALES_BY_EVENT).flatMap(([eventName, entries]) =>
    entries.flatMap(([count, sale]) =>
      Array.from({length: count}, () => ({eventName, sale})),
    ),
  );
  return sales.flatMap(({eventName, sale}, index) => {
    const time = getSaleTime(index, start, end);
    const counter = getCounter(
      eventName,
      index % 3 === 0 ? 'supervisor' : 'box_office',
    );
    let order: Order;
    const saleStep = {
      time,
      run: async () =>
        (order = await sellTickets(counter, createCustomer(index), sale)),
    };
    const checkInStep = {
      time: addSeconds(time, CHECK_IN_DELAY_SECONDS),
      run: () => checkInOrder(getCounter(eventName, 'ticket_taker'), order),
    };
    return index % 4 === 0 ? [saleStep] : [saleStep, checkInStep];
  });
}

/** The day's e-mails and payment checks are in the past, so none of them should run. */
async function discardJobs({pool}: DevContext): Promise<void> {
  await executeStatement(
    pool,
    'SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs',
  );
}

function planDay(
  context: DevContext,
  getCounter: GetCounter,
  now: TZDate,
): Step[] {
  const doorsOpenAt = getTimeOfDay(now, 0, DOORS_OPEN_TIME);
  const counter = getCounter(CONVENTION_NAME, 'box_office');
  return [
    {
      time: getTimeOfDay(now, -1, '16:00'),
      run: () => issueDemoVouchers(getCounter(CONVENTION_NAME, 'full_admin')),
    },
    ...planSales(getCounter, doorsOpenAt, subMinutes(now, 6)),
    ...planRefundsAndExchanges(getCounter, now),
    {time: subMinutes(now, 3), run: () => discardJobs(context)},
    {
      // The latest sale keeps its jobs, so the inbox starts with a receipt and a waiver.
      time: subMinutes(now, 2),
      run: () =>
        sellTickets(counter, createCustomer(LATEST_CUSTOMER_INDEX), {
          quantities: {'Three-Day Pass': 2, 'Stunt Workshop': 1},
          promoCode: 'FAN10',
        }),
    },
  ];
}

export async function seedEmptyDatabase(context: DevContext): Promise<void> {
  const {pool} = context;
  if (
    await queryOptionalRow(
      pool,
      'SELECT FROM users UNION ALL SELECT FROM organizations LIMIT 1',
    )
  ) {
    return;
  }
  console.log('Seeding the demo events…');
  const now = getDemoTime(new Date());
  const getCounter = await createDemoOrganizations(context, now);
  await playTimeline(pool, planDay(context, getCounter, now));
}
