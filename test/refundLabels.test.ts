import {
  orderRefunds,
  paidOrder,
  refundQuote,
  requestedRefund,
} from '../dev/fake-api/afterSaleFixtures';
import {
  describeDestination,
  describeReducedRefund,
  describeRefundSubject,
} from '../src/features/refunds/refundLabels';
import {listEarlierRefunds} from '../src/features/refunds/refundPhase';
import {formatMoney} from '../src/utils/money';

const formatDollars = (cents: number) => formatMoney(cents, 'USD');

describe('listEarlierRefunds', () => {
  function listWithRefund(overrides: object) {
    const refund = {...requestedRefund, needsDecision: false, ...overrides};
    return listEarlierRefunds({...orderRefunds, refunds: [refund]});
  }

  it.each([
    ['requested', {needsDecision: true}],
    ['with the processor', {status: 'approved'}],
    ['processed', {status: 'processed'}],
    [
      'failed and can be retried',
      {status: 'failed', failedCents: 12000, needsDecision: true},
    ],
    ['partly paid and dismissed', {status: 'failed', failedCents: 2000}],
  ])('includes a refund that is %s', (_description, overrides) => {
    expect(listWithRefund(overrides)).toHaveLength(1);
  });

  it.each([
    ['denied', {status: 'denied'}],
    ['failed and dismissed', {status: 'failed', failedCents: 12000}],
    ['an exchange credit', {status: 'processed', kind: 'exchange_credit'}],
  ])('omits a refund that is %s', (_description, overrides) => {
    expect(listWithRefund(overrides)).toEqual([]);
  });
});

describe('describeReducedRefund', () => {
  it('gives no warning when the tickets are refunded in full', () => {
    expect(
      describeReducedRefund(paidOrder.tickets, refundQuote, formatDollars),
    ).toBeUndefined();
  });

  it('names the limit when it is below the tickets’ share', () => {
    const quote = {...refundQuote, amountCents: 9000};

    expect(describeReducedRefund(paidOrder.tickets, quote, formatDollars)).toBe(
      'Only $90.00 is left to refund.',
    );
  });
});

it('names no destination for a refund of free tickets', () => {
  const refund = {...requestedRefund, amountCents: 0, parts: []};

  expect(describeDestination(refund)).toBe('No payment');
});

it('totals the tickets of a refund that has many types', () => {
  const tickets = [...'ABCDEFGG'].map(ticketTypeName => ({ticketTypeName}));

  expect(describeRefundSubject({...requestedRefund, tickets})).toBe(
    '8 tickets of 7 types',
  );
});
