import type {ProcessorName} from '../../src/processors/paymentProcessor.ts';
import type {FakeBehavior} from './fakeBehavior.ts';
import {DEFAULT_CARD, parseFakeCardToken} from './fakeCardToken.ts';
import {createFakeId, deriveReaderId} from './fakeIdentifiers.ts';
import {
  getRefundedCents,
  isOnReader,
  type FakePayment,
  type FakeReader,
  type FakeRefund,
} from './fakeRecords.ts';
import {IdempotencyStore} from './idempotencyStore.ts';

type NewPayment = Pick<FakePayment, 'paymentId' | 'amountCents' | 'currency'> &
  Partial<FakePayment>;

const REFUND_STATUSES = {
  succeed: {status: 'succeeded', statusAfterRead: null},
  not_settled: {status: 'succeeded', statusAfterRead: null},
  fail: {status: 'failed', statusAfterRead: null},
  pending: {status: 'pending', statusAfterRead: null},
  pending_then_succeed: {status: 'pending', statusAfterRead: 'succeeded'},
  pending_then_fail: {status: 'pending', statusAfterRead: 'failed'},
} as const;

/** One merchant's state and the rules that all three protocol fakes share. */
export class FakeGateway {
  readonly readers = new Map<string, FakeReader>();
  readonly payments = new Map<string, FakePayment>();
  readonly latestPaymentByPaymentId = new Map<string, FakePayment>();
  readonly refunds = new Map<string, FakeRefund>();
  readonly idempotencyStore = new IdempotencyStore();
  readonly #usedCardTokens = new Set<string>();

  constructor(
    readonly psp: ProcessorName,
    readonly merchantName: string,
    readonly behavior: FakeBehavior,
  ) {}

  listReaders(): FakeReader[] {
    return [...this.readers.values()];
  }

  addReader(label: string): FakeReader {
    const id = deriveReaderId(this.psp, this.merchantName, label);
    const reader = this.readers.get(id) ?? {
      id,
      label,
      isOnline: true,
      latestPayment: null,
    };
    this.readers.set(id, reader);
    return reader;
  }

  createPayment(fields: NewPayment): FakePayment {
    const payment: FakePayment = {
      readerId: null,
      state: 'created',
      isCancelled: false,
      isVoided: false,
      card: DEFAULT_CARD,
      refunds: [],
      createdAt: new Date(),
      ...fields,
      pspRef: fields.pspRef ?? createFakeId(this.psp, 'payment'),
    };
    this.payments.set(payment.pspRef, payment);
    this.latestPaymentByPaymentId.set(payment.paymentId, payment);
    return payment;
  }

  promptReader(
    reader: FakeReader,
    payment: FakePayment,
  ): 'prompted' | 'reader_offline' | 'reader_busy' {
    const outcome = this.behavior.consumeSetting('readerOutcome');
    payment.readerId = reader.id;
    reader.isOnline = outcome !== 'reader_offline';
    if (outcome === 'reader_offline' || outcome === 'reader_busy') {
      return outcome;
    }
    const current = reader.latestPayment;
    if (current && isOnReader(current)) {
      // Only Stripe lets a new payment replace one that is waiting for a card.
      if (this.psp !== 'stripe' || current.state === 'authorizing') {
        return 'reader_busy';
      }
      current.state = 'created';
    }
    reader.latestPayment = payment;
    payment.state = outcome === 'authorize' ? 'authorizing' : 'waiting';
    if (outcome === 'approve' || outcome === 'decline') {
      this.#scheduleDecision(
        payment,
        outcome === 'approve' ? 'approved' : 'declined',
      );
    }
    return 'prompted';
  }

  /** Returns false when `token` is unknown or already used. */
  chargeCardToken(payment: FakePayment, token: string): boolean {
    const parsedToken = parseFakeCardToken(token);
    if (!parsedToken || this.#usedCardTokens.has(token)) {
      return false;
    }
    this.#usedCardTokens.add(token);
    payment.card = parsedToken.card;
    payment.state = parsedToken.isApproved ? 'approved' : 'declined';
    return true;
  }

  /** Returns false when it is too late to cancel, or already done. */
  cancelPayment(payment: FakePayment): boolean {
    const isCancellable =
      !payment.isCancelled &&
      payment.state !== 'authorizing' &&
      payment.state !== 'approved';
    payment.isCancelled ||= isCancellable;
    return isCancellable;
  }

  createRefund(
    payment: FakePayment,
    amountCents: number,
    refundId: string | null,
  ): FakeRefund | 'not_refundable' | 'amount_too_large' | 'not_settled' {
    if (payment.state !== 'approved') {
      return 'not_refundable';
    }
    if (amountCents > payment.amountCents - getRefundedCents(payment)) {
      return 'amount_too_large';
    }
    const outcome = this.behavior.consumeSetting('refundOutcome');
    if (outcome === 'not_settled' && this.psp === 'paypal') {
      return 'not_settled';
    }
    return this.#addRefund(payment, {
      amountCents,
      refundId,
      ...REFUND_STATUSES[outcome],
    });
  }

  voidPayment(payment: FakePayment): void {
    payment.isVoided = true;
    this.#addRefund(payment, {
      amountCents: payment.amountCents,
      refundId: null,
      ...REFUND_STATUSES.succeed,
    });
  }

  readRefund(pspRef: string): FakeRefund | undefined {
    const refund = this.refunds.get(pspRef);
    if (refund?.status === 'pending' && refund.statusAfterRead) {
      refund.status = refund.statusAfterRead;
    }
    return refund;
  }

  #addRefund(
    payment: FakePayment,
    fields: Pick<
      FakeRefund,
      'amountCents' | 'refundId' | 'status' | 'statusAfterRead'
    >,
  ): FakeRefund {
    const refund: FakeRefund = {
      pspRef: createFakeId(this.psp, 'refund'),
      paymentPspRef: payment.pspRef,
      paymentId: payment.paymentId,
      currency: payment.currency,
      ...fields,
    };
    payment.refunds.push(refund);
    this.refunds.set(refund.pspRef, refund);
    return refund;
  }

  #scheduleDecision(payment: FakePayment, state: 'approved' | 'declined') {
    const decidePayment = () => {
      if (payment.state === 'waiting' && !payment.isCancelled) {
        payment.state = state;
      }
    };
    const delayMs = this.behavior.consumeSetting('readerDelayMs');
    if (delayMs === 0) {
      decidePayment();
    } else {
      setTimeout(decidePayment, delayMs).unref();
    }
  }
}
