import {subMinutes} from 'date-fns/subMinutes';
import {createExchange} from '../../src/modules/exchanges/createExchange.ts';
import {quoteExchange} from '../../src/modules/exchanges/quoteExchange.ts';
import type {Order} from '../../src/modules/orders/schemas.ts';
import {createRefund} from '../../src/modules/refunds/createRefund.ts';
import type {RefundRequest} from '../../src/modules/refunds/schemas.ts';
import {getTicketTypeId} from '../scenarios/createEvent.ts';
import {CONVENTION_NAME} from './convention.ts';
import {
  checkInOrder,
  createIdempotencyKey,
  payByReader,
  sellTickets,
  type Counter,
  type Sale,
} from './counter.ts';
import {createCustomer, type Customer} from './customers.ts';
import type {GetCounter} from './demoOrganizations.ts';
import type {Step} from './timeline.ts';

/** Above the indexes of the day's other customers. */
const FIRST_CUSTOMER_INDEX = 200;

/** A sale, and what its customer came back for. */
interface ReturnVisit {
  sale: Sale;
  soldMinutesAgo: number;
  returnedMinutesAgo: number;
  isCheckedIn?: boolean;
  serve(order: Order, customer: Customer): Promise<unknown>;
}

function getFirstTicketId({id, tickets: [ticket]}: Order): string {
  if (!ticket) {
    throw new Error(`Order ${id} has no ticket.`);
  }
  return ticket.id;
}

function requestRefund(counter: Counter, order: Order, request: RefundRequest) {
  const key = createIdempotencyKey(counter);
  return createRefund(counter.context, counter.actor, key, order.id, request);
}

async function upgradeTicket(
  counter: Counter,
  order: Order,
  customer: Customer,
  ticketTypeName: string,
) {
  const {context, actor, event} = counter;
  const ticketId = getFirstTicketId(order);
  const ticketTypeId = getTicketTypeId(event, ticketTypeName);
  const {quote} = await quoteExchange(context.pool, ticketId, {ticketTypeId});
  const key = createIdempotencyKey(counter);
  const exchangeId = await createExchange(context, actor, key, ticketId, {
    ticketTypeId,
    holder: {name: customer.getHolderName(0)},
    expectedDifferenceCents: quote.differenceCents,
  });
  await payByReader(counter, order.id, customer, exchangeId);
}

/** The supervisor's refunds are processed at once; the operator's await approval. */
function listReturnVisits(
  operator: Counter,
  supervisor: Counter,
): ReturnVisit[] {
  return [
    {
      sale: {quantities: {'Day Pass': 2}},
      soldMinutesAgo: 190,
      returnedMinutesAgo: 165,
      serve: order =>
        requestRefund(supervisor, order, {
          destination: 'card',
          reason: 'Already bought online',
        }),
    },
    {
      sale: {quantities: {'Foam Armor Build': 2}},
      soldMinutesAgo: 170,
      returnedMinutesAgo: 95,
      serve: order =>
        requestRefund(supervisor, order, {
          destination: 'voucher',
          reason: 'Clashes with a photo op',
          ticketIds: [getFirstTicketId(order)],
        }),
    },
    {
      sale: {quantities: {'Day Pass': 1}},
      soldMinutesAgo: 150,
      returnedMinutesAgo: 50,
      isCheckedIn: true,
      serve: (order, customer) =>
        upgradeTicket(operator, order, customer, 'Three-Day Pass'),
    },
    {
      sale: {quantities: {'Three-Day Pass': 2}},
      soldMinutesAgo: 80,
      returnedMinutesAgo: 14,
      serve: order =>
        requestRefund(operator, order, {
          destination: 'card',
          reason: 'Friend’s flight was cancelled',
          ticketIds: [getFirstTicketId(order)],
        }),
    },
    {
      sale: {quantities: {'Photo Op: Theo Vance': 1}},
      soldMinutesAgo: 60,
      returnedMinutesAgo: 5,
      isCheckedIn: true,
      serve: order =>
        requestRefund(operator, order, {
          destination: 'voucher',
          reason: 'Photo came out blurred',
        }),
    },
  ];
}

export function planRefundsAndExchanges(
  getCounter: GetCounter,
  now: Date,
): Step[] {
  const operator = getCounter(CONVENTION_NAME, 'box_office');
  const supervisor = getCounter(CONVENTION_NAME, 'supervisor');
  return listReturnVisits(operator, supervisor).flatMap((visit, index) => {
    const customer = createCustomer(FIRST_CUSTOMER_INDEX + index);
    let order: Order;
    async function sellToCustomer() {
      order = await sellTickets(operator, customer, visit.sale);
      if (visit.isCheckedIn) {
        await checkInOrder(operator, order);
      }
    }
    return [
      {time: subMinutes(now, visit.soldMinutesAgo), run: sellToCustomer},
      {
        time: subMinutes(now, visit.returnedMinutesAgo),
        run: () => visit.serve(order, customer),
      },
    ];
  });
}
