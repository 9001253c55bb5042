export const PROCESSOR_NAMES = ['stripe', 'square', 'paypal'] as const;
export type ProcessorName = (typeof PROCESSOR_NAMES)[number];

export const PAYMENT_FAILURE_CODES = [
  'declined',
  'cancelled',
  'timed_out',
  'reader_busy',
  'reader_offline',
  'reader_not_found',
  'processor_unavailable',
  'processor_rejected',
] as const;
export type PaymentFailureCode = (typeof PAYMENT_FAILURE_CODES)[number];

export interface Reader {
  id: string;
  label: string;
  status: 'online' | 'offline' | 'unknown';
}

export interface ChargeRequest {
  /** Id of the committed `payments` row. Idempotency keys derive from it. */
  paymentId: string;
  orderNumber: string;
  amountCents: number;
  /** Uppercase ISO 4217 code. */
  currency: string;
}

export interface PaymentReference {
  paymentId: string;
  /** The `pspRef` of the payment's latest outcome. */
  pspRef: string;
  /** Null for manual card entry. */
  readerId: string | null;
  amountCents: number;
  currency: string;
}

export type PaymentOutcome =
  | {status: 'pending'; pspRef: string}
  | {
      status: 'succeeded';
      /** Identifies the charge in `refundPayment`. */
      pspRef: string;
      cardBrand: string | null;
      cardLast4: string | null;
    }
  | {
      status: 'failed';
      /** Null when the processor created nothing. */
      pspRef: string | null;
      failureCode: PaymentFailureCode;
      /** The processor's explanation, suitable for the operator. */
      failureMessage: string | null;
    };

export interface RefundRequest {
  /** Id of a committed row. The idempotency key derives from it. */
  refundId: string;
  /** The `pspRef` of the succeeded payment. */
  paymentPspRef: string;
  amountCents: number;
  currency: string;
  /** True when this is the payment's only refund and covers its whole amount. */
  isFullRefund: boolean;
}

export type RefundOutcome =
  | {status: 'pending' | 'succeeded'; pspRef: string}
  /** Nothing was created: resend later with a new `refundId`. */
  | {status: 'awaiting_settlement'}
  | {status: 'failed'; pspRef: string | null; failureMessage: string};

export type ReaderPairing =
  | {status: 'paired'; reader: Reader}
  /** Staff type `deviceCode` on the terminal to finish pairing. */
  | {status: 'awaiting_device'; deviceCode: string}
  | {status: 'failed'; failureMessage: string};

export interface CardFormRequest {
  amountCents: number;
  currency: string;
}

export interface CardForm {
  html: string;
  contentSecurityPolicy: string;
}

/**
 * One merchant account at one processor.
 *
 * A definite answer is returned as an outcome; anything else throws
 * `ProcessorError`. Repeating a charge or refund request with the same id
 * never moves money twice, so callers recover an unknown outcome by resending.
 */
export interface PaymentProcessor {
  readonly minimumChargeCents: number;
  listReaders(): Promise<Reader[]>;
  pairReader(request: {
    label: string;
    pairingCode: string | null;
  }): Promise<ReaderPairing>;
  createCardForm(request: CardFormRequest): Promise<CardForm>;
  startReaderPayment(
    request: ChargeRequest & {readerId: string},
  ): Promise<PaymentOutcome>;
  chargeCardToken(
    request: ChargeRequest & {cardToken: string},
  ): Promise<PaymentOutcome>;
  getPaymentStatus(payment: PaymentReference): Promise<PaymentOutcome>;
  /** Requests cancellation and returns the status read afterwards. */
  cancelPayment(payment: PaymentReference): Promise<PaymentOutcome>;
  refundPayment(request: RefundRequest): Promise<RefundOutcome>;
  getRefundStatus(pspRef: string): Promise<RefundOutcome>;
}

/** The processor gave no definite answer: outage, timeout or bad credentials. */
export class ProcessorError extends Error {
  /** False only when the call certainly moved no money and prompted no reader. */
  readonly mayHaveTakenEffect: boolean;
  readonly isAuthenticationFailure: boolean;

  constructor(
    message: string,
    options: {mayHaveTakenEffect: boolean; isAuthenticationFailure?: boolean},
  ) {
    super(message);
    this.name = 'ProcessorError';
    this.mayHaveTakenEffect = options.mayHaveTakenEffect;
    this.isAuthenticationFailure = options.isAuthenticationFailure ?? false;
  }
}
