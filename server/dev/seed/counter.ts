import {randomUUID} from 'node:crypto';
import type {IdempotencyKey} from '../../src/http/idempotency.ts';
import type {Actor} from '../../src/modules/auth/actor.ts';
import {checkInTicket} from '../../src/modules/checkIns/checkIns.ts';
import {createOrder} from '../../src/modules/orders/createOrder.ts';
import {getOrder} from '../../src/modules/orders/getOrder.ts';
import type {Order} from '../../src/modules/orders/schemas.ts';
import {createPayment} from '../../src/modules/payments/createPayment.ts';
import {confirmPayment} from '../../src/modules/payments/manualEntry.ts';
import {synchronizePayment} from '../../src/modules/payments/processorCalls.ts';
import type {PaymentIntentRequest} from '../../src/modules/payments/schemas.ts';
import {priceCart} from '../../src/modules/pricing/priceCart.ts';
import type {DevContext} from '../devContext.ts';
import {createFakeCardToken} from '../processors/fakeCardToken.ts';
import type {FakeMerchant} from '../processors/fakeMerchant.ts';
import {getTicketTypeId, type CreatedEvent} from '../scenarios/createEvent.ts';
import type {Customer} from './customers.ts';

/** An operator at one event. The seed's activity goes through the real operations. */
export interface Counter {
  context: DevContext;
  actor: Actor;
  event: CreatedEvent;
  merchant: FakeMerchant;
}

export interface Sale {
  /** Keyed by ticket type name. */
  quantities: Record<string, number>;
  promoCode?: string;
  /** Pays first; a card pays the remainder. */
  voucherCode?: string;
  isManualEntry?: boolean;
  isAnonymous?: boolean;
}

export function createIdempotencyKey({actor}: Counter): IdempotencyKey {
  return {
    userId: actor.userId,
    key: randomUUID(),
    requestHash: Buffer.alloc(0),
  };
}

function startPayment(
  counter: Counter,
  orderId: string,
  request: PaymentIntentRequest,
) {
  const key = createIdempotencyKey(counter);
  return createPayment(counter.context, counter.actor, key, orderId, request);
}

export async function payByReader(
  counter: Counter,
  orderId: string,
  {card}: Customer,
  exchangeId?: string,
): Promise<void> {
  const {context, merchant} = counter;
  merchant.configureNext({readerOutcome: 'wait'});
  const paymentId = await startPayment(counter, orderId, {
    method: 'card_present',
    readerId: merchant.readers[0]?.id,
    exchangeId,
  });
  for (const payment of merchant.listWaitingPayments()) {
    payment.card = card;
  }
  merchant.approvePayment(paymentId);
  await synchronizePayment(context, paymentId);
}

async function payByManualEntry(
  counter: Counter,
  orderId: string,
  {card}: Customer,
) {
  const paymentId = await startPayment(counter, orderId, {
    method: 'manual_card',
  });
  await confirmPayment(
    counter.context,
    counter.actor,
    createIdempotencyKey(counter),
    paymentId,
    createFakeCardToken('approve', card),
  );
}

async function placeOrder(counter: Counter, customer: Customer, sale: Sale) {
  const {context, actor, event} = counter;
  const {quantities, promoCode, isAnonymous} = sale;
  const cart = await priceCart(context.pool, event.id, {
    promoCode,
    lines: Object.entries(quantities).map(([name, quantity]) => ({
      ticketTypeId: getTicketTypeId(event, name),
      quantity,
    })),
  });
  return createOrder(context, actor, createIdempotencyKey(counter), event.id, {
    promoCode,
    customerEmail: isAnonymous ? undefined : customer.email,
    expectedTotalCents: cart.quote.totalCents,
    lines: cart.lines.map(({ticketType, quantity}) => ({
      ticketTypeId: ticketType.id,
      quantity,
      holders: Array.from(
        {length: ticketType.requiresHolder ? quantity : 0},
        (_, index) => ({name: customer.getHolderName(index)}),
      ),
    })),
  });
}

/** Returns the paid order. */
export async function sellTickets(
  counter: Counter,
  customer: Customer,
  sale: Sale,
): Promise<Order> {
  const {voucherCode, isManualEntry} = sale;
  const orderId = await placeOrder(counter, customer, sale);
  if (voucherCode) {
    await startPayment(counter, orderId, {method: 'voucher', voucherCode});
  }
  await (isManualEntry ? payByManualEntry : payByReader)(
    counter,
    orderId,
    customer,
  );
  return getOrder(counter.context.pool, counter.actor.role, orderId);
}

export async function checkInOrder({context, actor}: Counter, order: Order) {
  for (const ticket of order.tickets.filter(({status}) => status === 'valid')) {
    await checkInTicket(context.pool, actor, order.eventId, {
      scanId: randomUUID(),
      ticketId: ticket.id,
    });
  }
}
