import {formatDecimalAmount} from '../amounts.ts';
import type {PayPalCredentials} from '../credentials.ts';
import {createIdempotencyKey} from '../idempotencyKey.ts';
import {MISSING_PAIRING_CODE} from '../outcomes.ts';
import type {
  CardForm,
  CardFormRequest,
  ChargeRequest,
  PaymentOutcome,
  PaymentProcessor,
  PaymentReference,
  Reader,
  ReaderPairing,
  RefundOutcome,
  RefundRequest,
} from '../paymentProcessor.ts';
import type {ProcessorEndpoints} from '../processorEndpoints.ts';
import {Rejection} from '../rejection.ts';
import {BraintreeApi} from './braintreeApi.ts';
import {createBraintreeCardForm} from './braintreeCardForm.ts';
import {
  mapContext,
  mapErrorCode,
  mapReader,
  mapReversal,
  mapTransaction,
} from './braintreeOutcomes.ts';

/** The transaction is unsettled, or is settling. */
const NOT_SETTLED_CODES = ['91506', '91574'];

/**
 * PayPal, through Braintree In-Person. `pspRef` is a transaction id, or an
 * in-store context id for a reader payment that has not succeeded.
 */
export class PayPalProcessor implements PaymentProcessor {
  readonly minimumChargeCents = 1;
  readonly #credentials: PayPalCredentials;
  readonly #api: BraintreeApi;

  constructor(credentials: PayPalCredentials, endpoints: ProcessorEndpoints) {
    this.#credentials = credentials;
    this.#api = new BraintreeApi(credentials, endpoints);
  }

  listReaders(): Promise<Reader[]> {
    return this.#listReadersAfter(null);
  }

  async pairReader(request: {
    label: string;
    pairingCode: string | null;
  }): Promise<ReaderPairing> {
    if (!request.pairingCode) {
      return MISSING_PAIRING_CODE;
    }
    const input = {
      userCode: request.pairingCode,
      reader: {locationId: this.#credentials.locationId, name: request.label},
    };
    const result = await this.#api.sendRequest(
      'PairReader',
      {input},
      {hasEffect: false},
    );
    return result instanceof Rejection
      ? {status: 'failed', failureMessage: result.message}
      : {status: 'paired', reader: mapReader(result.reader)};
  }

  async createCardForm(request: CardFormRequest): Promise<CardForm> {
    const {environment, merchantAccountId} = this.#credentials;
    const {clientToken} = await this.#api.readResource('CreateClientToken', {
      input: {clientToken: {merchantAccountId}},
    });
    return createBraintreeCardForm({environment, clientToken}, request);
  }

  async startReaderPayment(
    request: ChargeRequest & {readerId: string},
  ): Promise<PaymentOutcome> {
    const input = {
      readerId: request.readerId,
      transaction: this.#createTransactionInput(request),
    };
    const result = await this.#api.sendRequest(
      'RequestReaderCharge',
      {input},
      {
        hasEffect: true,
        idempotencyKey: createIdempotencyKey(request.paymentId, 'reader'),
      },
    );
    return result instanceof Rejection
      ? mapErrorCode(null, result.code, result.message)
      : {status: 'pending', pspRef: result.id};
  }

  async chargeCardToken(
    request: ChargeRequest & {cardToken: string},
  ): Promise<PaymentOutcome> {
    const input = {
      apiRequestKey: createIdempotencyKey(request.paymentId, 'charge'),
      paymentMethodId: request.cardToken,
      transaction: this.#createTransactionInput(request),
    };
    const result = await this.#api.sendRequest(
      'ChargeCard',
      {input},
      {hasEffect: true},
    );
    return result instanceof Rejection
      ? mapErrorCode(null, result.code, result.message)
      : mapTransaction(result.transaction, request.amountCents);
  }

  async getPaymentStatus(payment: PaymentReference): Promise<PaymentOutcome> {
    const node = await this.#api.readResource('GetPayment', {
      id: payment.pspRef,
    });
    return node.__typename === 'Transaction'
      ? mapTransaction(node, payment.amountCents)
      : mapContext(node, payment.amountCents);
  }

  async cancelPayment(payment: PaymentReference): Promise<PaymentOutcome> {
    const outcome = await this.getPaymentStatus(payment);
    if (outcome.status !== 'pending' || !payment.readerId) {
      return outcome;
    }
    // A rejection means that a card was presented; the read below says the rest.
    await this.#api.sendRequest(
      'RequestReaderCancel',
      {input: {inStoreContextId: payment.pspRef}},
      {hasEffect: true},
    );
    return this.getPaymentStatus(payment);
  }

  async refundPayment(request: RefundRequest): Promise<RefundOutcome> {
    const result = await this.#sendRefund(request);
    if (!(result instanceof Rejection)) {
      return mapReversal('refund' in result ? result.refund : result.reversal);
    }
    return NOT_SETTLED_CODES.includes(result.code)
      ? {status: 'awaiting_settlement'}
      : {status: 'failed', pspRef: null, failureMessage: result.message};
  }

  async getRefundStatus(pspRef: string): Promise<RefundOutcome> {
    return mapReversal(await this.#api.readResource('GetRefund', {id: pspRef}));
  }

  async #listReadersAfter(cursor: string | null): Promise<Reader[]> {
    const {edges, pageInfo} = await this.#api.readResource('ListReaders', {
      locationId: this.#credentials.locationId,
      after: cursor,
    });
    const readers = (edges ?? []).map(edge => mapReader(edge.node));
    return pageInfo.hasNextPage
      ? [...readers, ...(await this.#listReadersAfter(pageInfo.endCursor))]
      : readers;
  }

  /** `orderId` is unique per payment, so the duplicate check never rejects another. */
  #createTransactionInput(request: ChargeRequest) {
    return {
      amount: formatDecimalAmount(request.amountCents),
      merchantAccountId: this.#credentials.merchantAccountId,
      orderId: request.paymentId,
      acceptPartialAuthorization: false,
    };
  }

  /** A reversal works before settlement too, but only for the whole amount. */
  #sendRefund(request: RefundRequest) {
    const input = {
      apiRequestKey: createIdempotencyKey(request.refundId, 'refund'),
      transactionId: request.paymentPspRef,
    };
    const options = {hasEffect: true};
    if (request.isFullRefund) {
      return this.#api.sendRequest('ReverseTransaction', {input}, options);
    }
    const refund = {
      amount: formatDecimalAmount(request.amountCents),
      orderId: request.refundId,
    };
    return this.#api.sendRequest(
      'RefundTransaction',
      {input: {...input, refund}},
      options,
    );
  }
}
