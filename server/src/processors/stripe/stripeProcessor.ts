import type Stripe from 'stripe';
import type {StripeCredentials} from '../credentials.ts';
import {createIdempotencyKey} from '../idempotencyKey.ts';
import {createFailedOutcome, MISSING_PAIRING_CODE} from '../outcomes.ts';
import {
  ProcessorError,
  type CardForm,
  type CardFormRequest,
  type ChargeRequest,
  type PaymentOutcome,
  type PaymentProcessor,
  type PaymentReference,
  type Reader,
  type ReaderPairing,
  type RefundOutcome,
  type RefundRequest,
} from '../paymentProcessor.ts';
import type {ProcessorEndpoints} from '../processorEndpoints.ts';
import {Rejection} from '../rejection.ts';
import {createStripeCardForm} from './stripeCardForm.ts';
import {
  createStripeClient,
  readResource,
  sendRequest,
  StripeConflictError,
} from './stripeClient.ts';
import {
  mapActionFailure,
  mapIntent,
  mapReader,
  mapRefund,
  mapRejection,
  type StripeFailure,
} from './stripeOutcomes.ts';

const EXPAND_CHARGE = {expand: ['latest_charge']};
const LIST_LIMIT = 1000;

/** Stripe Terminal, server-driven. A payment's `pspRef` is its PaymentIntent id. */
export class StripeProcessor implements PaymentProcessor {
  readonly minimumChargeCents = 50;
  readonly #credentials: StripeCredentials;
  readonly #stripe: Stripe;

  constructor(credentials: StripeCredentials, endpoints: ProcessorEndpoints) {
    this.#credentials = credentials;
    this.#stripe = createStripeClient(credentials.secretKey, endpoints);
  }

  async listReaders(): Promise<Reader[]> {
    const readers = await readResource(
      this.#stripe.terminal.readers
        .list({location: this.#credentials.locationId, limit: 100})
        .autoPagingToArray({limit: LIST_LIMIT}),
    );
    return readers.map(mapReader);
  }

  async pairReader(request: {
    label: string;
    pairingCode: string | null;
  }): Promise<ReaderPairing> {
    if (!request.pairingCode) {
      return MISSING_PAIRING_CODE;
    }
    const reader = await sendRequest(
      this.#stripe.terminal.readers.create({
        label: request.label,
        location: this.#credentials.locationId,
        registration_code: request.pairingCode,
      }),
      {hasEffect: false},
    );
    return reader instanceof Rejection
      ? {status: 'failed', failureMessage: reader.message}
      : {status: 'paired', reader: mapReader(reader)};
  }

  async createCardForm(request: CardFormRequest): Promise<CardForm> {
    return createStripeCardForm(this.#credentials, request);
  }

  startReaderPayment(request: ChargeRequest & {readerId: string}) {
    return this.#startPayment(request, 'card_present', async intentId => {
      await this.#stripe.terminal.readers.processPaymentIntent(
        request.readerId,
        {
          payment_intent: intentId,
          process_config: {
            enable_customer_cancellation: true,
            skip_tipping: true,
          },
        },
        {idempotencyKey: createIdempotencyKey(request.paymentId, 'process')},
      );
      return {status: 'pending', pspRef: intentId};
    });
  }

  chargeCardToken(request: ChargeRequest & {cardToken: string}) {
    return this.#startPayment(request, 'card', async intentId => {
      const intent = await this.#stripe.paymentIntents.confirm(
        intentId,
        {
          confirmation_token: request.cardToken,
          error_on_requires_action: true,
          ...EXPAND_CHARGE,
        },
        {idempotencyKey: createIdempotencyKey(request.paymentId, 'confirm')},
      );
      return mapIntent(intent);
    });
  }

  async getPaymentStatus(payment: PaymentReference): Promise<PaymentOutcome> {
    const intent = await this.#getIntent(payment.pspRef);
    if (intent.status !== 'requires_payment_method') {
      return mapIntent(intent);
    }
    const action = await this.#findReaderAction(payment);
    if (action && action.status !== 'failed') {
      return {status: 'pending', pspRef: intent.id};
    }
    // Nothing is collecting a card for this intent any more.
    return this.#cancelIntent(
      intent.id,
      action
        ? mapActionFailure(action)
        : {code: 'processor_unavailable', message: null},
    );
  }

  async cancelPayment(payment: PaymentReference): Promise<PaymentOutcome> {
    // cancel_action takes no intent id: it stops whatever the reader is doing.
    const action = await this.#findReaderAction(payment);
    if (payment.readerId && action?.status === 'in_progress') {
      const result = await sendRequest(
        this.#stripe.terminal.readers.cancelAction(payment.readerId),
        {hasEffect: true},
      );
      const isAuthorizing =
        result instanceof Rejection && result.code === 'terminal_reader_busy';
      if (isAuthorizing) {
        return this.getPaymentStatus(payment);
      }
    }
    return this.#cancelIntent(payment.pspRef);
  }

  async refundPayment(request: RefundRequest): Promise<RefundOutcome> {
    // Idempotency keys expire after 24 hours; the metadata does not.
    const earlierRefunds = await sendRequest(
      this.#stripe.refunds
        .list({payment_intent: request.paymentPspRef, limit: 100})
        .autoPagingToArray({limit: LIST_LIMIT}),
      {hasEffect: false},
    );
    const refund =
      earlierRefunds instanceof Rejection
        ? earlierRefunds
        : (earlierRefunds.find(
            ({metadata}) => metadata?.refund_id === request.refundId,
          ) ?? (await this.#createRefund(request)));
    return refund instanceof Rejection
      ? {status: 'failed', pspRef: null, failureMessage: refund.message}
      : mapRefund(refund);
  }

  async getRefundStatus(pspRef: string): Promise<RefundOutcome> {
    return mapRefund(await readResource(this.#stripe.refunds.retrieve(pspRef)));
  }

  /** Creates an intent, which alone moves no money, and passes it to `collect`. */
  async #startPayment(
    request: ChargeRequest,
    methodType: 'card' | 'card_present',
    collect: (intentId: string) => Promise<PaymentOutcome>,
  ): Promise<PaymentOutcome> {
    const intent = await sendRequest(
      this.#stripe.paymentIntents.create(
        {
          amount: request.amountCents,
          currency: request.currency.toLowerCase(),
          allowed_payment_method_types: [methodType],
          capture_method: 'automatic',
          description: `Order ${request.orderNumber}`,
          metadata: {payment_id: request.paymentId},
        },
        {idempotencyKey: createIdempotencyKey(request.paymentId, 'create')},
      ),
      {hasEffect: false},
    );
    if (intent instanceof Rejection) {
      return createFailedOutcome(null, 'processor_rejected', intent.message);
    }

    const pending: PaymentOutcome = {status: 'pending', pspRef: intent.id};
    try {
      const result = await sendRequest(collect(intent.id), {hasEffect: true});
      if (!(result instanceof Rejection)) {
        return result;
      }
      // After terminal_reader_timeout the reader may still have the command.
      if (result.code === 'terminal_reader_timeout') {
        return pending;
      }
      const isReaderPayment = methodType === 'card_present';
      return await this.#cancelIntent(
        intent.id,
        mapRejection(result, {isReaderPayment}),
      );
    } catch (error) {
      // Stripe replays a 500 for its key, so only polling the intent resolves
      // one. A conflict is left to the request that is still running.
      const isResolvedByPolling =
        error instanceof ProcessorError &&
        !(error instanceof StripeConflictError);
      if (isResolvedByPolling) {
        return pending;
      }
      throw error;
    }
  }

  #getIntent(intentId: string) {
    return readResource(
      this.#stripe.paymentIntents.retrieve(intentId, EXPAND_CHARGE),
    );
  }

  /** Stripe refuses to cancel a charged intent; the outcome is then its status. */
  async #cancelIntent(intentId: string, failure?: StripeFailure) {
    const result = await sendRequest(
      this.#stripe.paymentIntents.cancel(intentId, EXPAND_CHARGE),
      {hasEffect: true},
    );
    const intent =
      result instanceof Rejection ? await this.#getIntent(intentId) : result;
    return mapIntent(intent, failure);
  }

  /** Returns the reader's latest action if it belongs to `payment`. */
  async #findReaderAction({readerId, pspRef}: PaymentReference) {
    if (!readerId) {
      return null;
    }
    const reader = await sendRequest(
      this.#stripe.terminal.readers.retrieve(readerId),
      {hasEffect: false},
    );
    if (reader instanceof Rejection || reader.deleted) {
      return null;
    }
    const intentId = reader.action?.process_payment_intent?.payment_intent;
    return intentId === pspRef ? reader.action : null;
  }

  #createRefund(request: RefundRequest) {
    return sendRequest(
      this.#stripe.refunds.create(
        {
          payment_intent: request.paymentPspRef,
          amount: request.amountCents,
          metadata: {refund_id: request.refundId},
        },
        {idempotencyKey: createIdempotencyKey(request.refundId, 'refund')},
      ),
      {hasEffect: true},
    );
  }
}
