import type {
  CheckIn,
  Order,
  PaymentIntent,
  Quote,
  Reader,
  Ticket,
} from '../../src/api/generatedApi';
import {event, user, weekendPass} from './fixtures';

// One Weekend Pass, in each state from the quote to the door.

const AMOUNT_CENTS = weekendPass.priceCents;
const EXPIRES_AT = '2027-07-10T09:56:00-07:00';

export const quote: Quote = {
  subtotalCents: AMOUNT_CENTS,
  discountCents: 0,
  serviceFeeCents: 0,
  processingFeeCents: 0,
  feesCents: 0,
  taxCents: 0,
  totalCents: AMOUNT_CENTS,
  taxMode: 'none',
  taxRatePpm: 0,
  promo: null,
};

export const reader: Reader = {
  id: 'reader-1',
  label: 'North Door reader',
  status: 'online',
  isSelected: true,
};

export const pendingPayment: PaymentIntent = {
  id: 'payment-1',
  orderId: 'order-1',
  exchangeId: null,
  method: 'card_present',
  status: 'pending',
  amountCents: AMOUNT_CENTS,
  readerId: reader.id,
  cardBrand: null,
  cardLast4: null,
  voucherCode: null,
  failureCode: null,
  failureMessage: null,
  isLateCharge: false,
  createdAt: event.currentTime,
  cardFormUrl: null,
  isCancelRequested: false,
  isProcessorUnreachable: false,
  payable: {
    status: 'pending',
    amountDueCents: AMOUNT_CENTS,
    expiresAt: EXPIRES_AT,
  },
};

export const declinedPayment: PaymentIntent = {
  ...pendingPayment,
  status: 'failed',
  failureCode: 'declined',
  failureMessage: 'Your card has insufficient funds.',
};

export const succeededPayment: PaymentIntent = {
  ...pendingPayment,
  status: 'succeeded',
  cardBrand: 'Visa',
  cardLast4: '4242',
  payable: {status: 'paid', amountDueCents: 0, expiresAt: null},
};

export const ticket: Ticket = {
  id: 'ticket-1',
  ticketTypeId: weekendPass.id,
  ticketTypeName: weekendPass.name,
  status: 'valid',
  holderName: 'Priya Raman',
  holderEmail: null,
  hasWaiver: false,
  checkedInAt: null,
  checkedInBy: null,
  priceCents: AMOUNT_CENTS,
  allocatedTotalCents: AMOUNT_CENTS,
  qrToken: '0123456789ABCDEF0123456789ABCDEF',
};

export function createOrder(
  status: Order['status'],
  payments: PaymentIntent[] = [],
): Order {
  const isPending = status === 'pending';
  return {
    id: pendingPayment.orderId,
    eventId: event.id,
    number: '7K4M-2QX9',
    status,
    channel: 'box_office',
    customerEmail: null,
    createdBy: user.email,
    createdAt: event.currentTime,
    expiresAt: isPending ? EXPIRES_AT : null,
    lines: [
      {
        ticketTypeId: weekendPass.id,
        ticketTypeName: weekendPass.name,
        quantity: 1,
      },
    ],
    tickets: status === 'paid' ? [ticket] : [],
    billing: {
      totals: quote,
      amountDueCents: isPending ? AMOUNT_CENTS : 0,
      payments,
    },
  };
}

export function createCheckIn(result: CheckIn['result']): CheckIn {
  return {
    result,
    checkedInAt: event.currentTime,
    checkedInBy: user.email,
    ticket:
      result === 'not_found'
        ? null
        : {
            id: ticket.id,
            orderId: pendingPayment.orderId,
            eventName: event.name,
            ticketTypeName: ticket.ticketTypeName,
            holderName: ticket.holderName,
          },
  };
}
