import type {
  Order,
  Payable,
  Payment,
  PaymentIntent,
  PaymentIntentRequest,
  Problem,
} from '../../api/generatedApi';

/** A sale, or one of its exchanges. */
export interface PaymentTarget {
  orderId: string;
  exchangeId?: string;
}

/** What the server last said about the target. */
export interface PaymentSnapshot {
  order: Order;
  payable: Payable;
  /** The target's payments, oldest first. */
  payments: Payment[];
  pendingPayment: PaymentIntent | null;
}

export type PaymentAction =
  | {type: 'start'; request: PaymentIntentRequest}
  | {type: 'confirm'; paymentId: string; cardToken: string}
  | {type: 'cancel'};

/** Sent with the same key until the server answers it. */
export type PaymentCommand = PaymentAction & {idempotencyKey: string};

/** Why no order was created for the cart. */
export type OrderRefusal = Problem | {code: 'started_by_another_user'};

/** `left`: nothing was paid. `set_aside`: the operator stopped waiting for the result. */
export type PaymentOutcome = 'paid' | 'left' | 'set_aside';

export interface PaymentState {
  /** Null until the cart's order has been created. */
  target: PaymentTarget | null;
  isCartOrder: boolean;
  snapshot: PaymentSnapshot | null;
  command: PaymentCommand | null;
  /** Stays set when leaving discards `command`, until the server has been read again. */
  hasUnansweredCommand: boolean;
  /** The method of the latest `start` command. */
  method: PaymentIntentRequest['method'] | null;
  /** The server's refusal of the latest command. */
  refusal: Problem | null;
  /** Set while requests fail, so `snapshot` may be out of date. */
  error: unknown;
  /** The form that the operator opened between attempts. */
  form: 'methods' | 'voucher' | null;
  isLeaving: boolean;
  outcome: PaymentOutcome | null;
  /** Outlives the Payment screen; the cart shows it until the next edit. */
  orderRefusal: OrderRefusal | null;
}
