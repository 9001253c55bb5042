import type {ProcessorCredentials} from '../../src/processors/credentials.ts';
import type {ProcessorName} from '../../src/processors/paymentProcessor.ts';
import {FakeBehavior} from './fakeBehavior.ts';
import {FakeGateway} from './fakeGateway.ts';
import {deriveCredentials} from './fakeIdentifiers.ts';
import {
  getRefundedCents,
  isOnReader,
  type FakeCharge,
  type FakePayment,
  type FakeRefund,
} from './fakeRecords.ts';

/** Controls and inspects one isolated merchant account, at any processor. */
export class FakeMerchant extends FakeBehavior {
  readonly credentials: ProcessorCredentials;
  readonly gateway: FakeGateway;

  constructor(
    readonly psp: ProcessorName,
    readonly name: string,
    defaults: FakeBehavior,
  ) {
    super(defaults);
    this.credentials = deriveCredentials(psp, name);
    this.gateway = new FakeGateway(psp, name, this);
  }

  get readers(): {id: string; label: string}[] {
    return this.gateway.listReaders().map(({id, label}) => ({
      id,
      label,
    }));
  }

  /** Lists the payments that a reader is prompting for or authorizing. */
  listWaitingPayments(): FakePayment[] {
    return this.gateway
      .listReaders()
      .flatMap(({latestPayment}) =>
        latestPayment && isOnReader(latestPayment) ? [latestPayment] : [],
      );
  }

  /** Charges the card. After a cancellation, this is a late success. */
  approvePayment(paymentId: string): void {
    this.#getPayment(paymentId).state = 'approved';
  }

  declinePayment(paymentId: string): void {
    this.#getPayment(paymentId).state = 'declined';
  }

  /** Presents a card: cancels are refused until the payment is approved or declined. */
  beginAuthorization(paymentId: string): void {
    this.#getPayment(paymentId).state = 'authorizing';
  }

  /** Failing a succeeded refund imitates a bank that returns it days later. */
  resolveRefund(pspRef: string, status: 'succeeded' | 'failed'): void {
    const refund = this.gateway.refunds.get(pspRef);
    if (!refund) {
      throw new Error(`Merchant ${this.name} has no refund ${pspRef}.`);
    }
    refund.status = status;
  }

  /**
   * Records a succeeded charge and returns its `pspRef`. To restore a charge
   * after a restart, pass its `pspRef` and what is still refundable.
   */
  registerCharge(charge: {
    paymentId: string;
    amountCents: number;
    currency?: string;
    pspRef?: string;
  }): string {
    return this.gateway.createPayment({
      ...charge,
      currency: charge.currency ?? 'USD',
      state: 'approved',
    }).pspRef;
  }

  /** Lists every payment that took money, including those since refunded. */
  listCharges(): FakeCharge[] {
    return [...this.gateway.payments.values()]
      .filter(payment => payment.state === 'approved')
      .map(payment => ({
        pspRef: payment.pspRef,
        paymentId: payment.paymentId,
        amountCents: payment.amountCents,
        currency: payment.currency,
        refundedCents: getRefundedCents(payment),
      }));
  }

  listRefunds(): FakeRefund[] {
    return [...this.gateway.refunds.values()];
  }

  #getPayment(paymentId: string): FakePayment {
    const payment = this.gateway.latestPaymentByPaymentId.get(paymentId);
    if (!payment) {
      throw new Error(`Merchant ${this.name} has no payment ${paymentId}.`);
    }
    return payment;
  }
}
