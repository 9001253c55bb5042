import type {
  ExchangeQuote,
  Order,
  OrderRefunds,
  Refund,
  RefundQuote,
  RefundShare,
  Summary,
} from '../../src/api/generatedApi';
import {event, user, weekendPass} from './fixtures';

export const paidOrder: Order = {
  id: 'order-1',
  eventId: event.id,
  number: '7K4M-2QX9',
  status: 'paid',
  channel: 'box_office',
  customerEmail: null,
  createdBy: user.email,
  createdAt: event.currentTime,
  expiresAt: null,
  lines: [],
  tickets: [
    {
      id: 'ticket-1',
      ticketTypeId: weekendPass.id,
      ticketTypeName: weekendPass.name,
      status: 'valid',
      holderName: 'Priya Raman',
      holderEmail: null,
      hasWaiver: true,
      checkedInAt: null,
      checkedInBy: null,
      priceCents: 12000,
      allocatedTotalCents: 12000,
      qrToken: 'A'.repeat(32),
    },
  ],
  billing: {
    totals: {
      subtotalCents: 12000,
      discountCents: 0,
      serviceFeeCents: 0,
      processingFeeCents: 0,
      feesCents: 0,
      taxCents: 0,
      totalCents: 12000,
      taxMode: 'none',
      taxRatePpm: 0,
      promo: null,
    },
    amountDueCents: 0,
    payments: [],
  },
};

const cardShare: RefundShare = {
  destination: 'card',
  amountCents: 12000,
  paymentId: 'payment-1',
  cardBrand: 'Visa',
  cardLast4: '4242',
};

export const orderRefunds: OrderRefunds = {
  refundableCents: 12000,
  cards: [cardShare],
  needsApproval: false,
  ticketHolds: [],
  refunds: [],
};

export const refundQuote: RefundQuote = {
  amountCents: 12000,
  shares: [cardShare],
  tickets: paidOrder.tickets,
  needsApproval: false,
};

export const requestedRefund: Refund = {
  id: 'refund-1',
  orderId: paidOrder.id,
  orderNumber: paidOrder.number,
  customerEmail: null,
  kind: 'refund',
  exchangeId: null,
  status: 'requested',
  needsDecision: true,
  amountCents: 12000,
  failedCents: 0,
  laterRefundsCents: 0,
  destination: 'card',
  reason: 'Bought the wrong day',
  tickets: paidOrder.tickets,
  parts: [{...cardShare, id: 1, status: 'queued', failureMessage: null}],
  voucherCode: null,
  requestedBy: 'sam@example.com',
  approvedBy: null,
  deniedBy: null,
  denialNote: null,
  createdAt: event.currentTime,
  acceptedAt: null,
};

export const summary: Summary = {
  generatedAt: event.currentTime,
  netCents: 7000,
  salesCents: 10000,
  transactionCount: 1,
  ticketCount: 2,
  refundsCents: 3000,
  refundCount: 1,
  exchangeCollectionsCents: 0,
  exchangeCreditsCents: 0,
  salesByHour: [{startsAt: '2027-07-10T09:00:00-07:00', salesCents: 10000}],
  topTicketTypes: [],
};

export const exchangeQuote: ExchangeQuote = {
  oldPriceCents: 12000,
  newPriceCents: 6500,
  priceDifferenceCents: -5500,
  feesCents: 0,
  taxCents: 0,
  taxMode: 'none',
  taxRatePpm: 0,
  discountAdjustmentCents: 0,
  limitAdjustmentCents: 0,
  differenceCents: -5500,
  settlement: 'credited_card',
  creditShares: [{...cardShare, amountCents: 5500}],
  needsHolderName: false,
};
