import type {FakeCard} from './fakeCardToken.ts';

export interface FakeReader {
  id: string;
  label: string;
  isOnline: boolean;
  latestPayment: FakePayment | null;
}

export interface FakePayment {
  /** The `pspRef` that the adapter returns once the payment has succeeded. */
  pspRef: string;
  /** Foyer's payment id, which the adapter sends as its reference. */
  paymentId: string;
  amountCents: number;
  currency: string;
  readerId: string | null;
  /** `created` has not reached a reader; `waiting` is prompting for a card. */
  state: 'created' | 'waiting' | 'authorizing' | 'approved' | 'declined';
  /** Approving a cancelled payment produces a late success. */
  isCancelled: boolean;
  /** Refunded by a void before settlement, which only Braintree does. */
  isVoided: boolean;
  card: FakeCard;
  refunds: FakeRefund[];
  createdAt: Date;
}

export interface FakeRefund {
  pspRef: string;
  /** The `refundId` of the adapter's request, where the protocol carries it. */
  refundId: string | null;
  paymentPspRef: string;
  paymentId: string;
  amountCents: number;
  currency: string;
  status: 'pending' | 'succeeded' | 'failed';
  statusAfterRead: 'succeeded' | 'failed' | null;
}

export interface FakeCharge {
  pspRef: string;
  paymentId: string;
  amountCents: number;
  currency: string;
  /** The sum of pending and succeeded refunds. */
  refundedCents: number;
}

export function getRefundedCents(payment: FakePayment): number {
  return payment.refunds
    .filter(refund => refund.status !== 'failed')
    .reduce((sum, refund) => sum + refund.amountCents, 0);
}

/** True while the payment occupies its reader. */
export function isOnReader(payment: FakePayment): boolean {
  return (
    !payment.isCancelled &&
    (payment.state === 'waiting' || payment.state === 'authorizing')
  );
}
