import {randomUUID} from 'node:crypto';
import type {Square} from 'square';
import type {SquareCredentials} from '../credentials.ts';
import {createIdempotencyKey} from '../idempotencyKey.ts';
import {createFailedOutcome} from '../outcomes.ts';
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
import {Rejection, requireField} from '../rejection.ts';
import {SquareApi} from './squareApi.ts';
import {createSquareCardForm} from './squareCardForm.ts';
import {
  getReaderStatus,
  mapCheckout,
  mapPayment,
  mapRefund,
} from './squareOutcomes.ts';

const CHECKOUT_PREFIX = 'checkout:';

/**
 * Square reports no error for a busy or offline terminal: the checkout stays
 * `PENDING`. One that no terminal has started within this time is cancelled.
 */
export const CHECKOUT_START_TIMEOUT_MS = 15_000;

function createMoney(amount: {
  amountCents: number;
  currency: string;
}): Square.Money {
  return {
    amount: BigInt(amount.amountCents),
    currency: amount.currency as Square.Currency,
  };
}

function parseCheckoutId(pspRef: string): string | null {
  return pspRef.startsWith(CHECKOUT_PREFIX)
    ? pspRef.slice(CHECKOUT_PREFIX.length)
    : null;
}

function hasStartTimedOut({status, createdAt}: Square.TerminalCheckout) {
  const ageMs = Date.now() - Date.parse(createdAt ?? '');
  return status === 'PENDING' && ageMs > CHECKOUT_START_TIMEOUT_MS;
}

/**
 * Square Terminal API. `pspRef` is a Square payment id, or `checkout:<id>` for a
 * reader payment that has not succeeded.
 */
export class SquareProcessor implements PaymentProcessor {
  readonly minimumChargeCents = 1;
  readonly #credentials: SquareCredentials;
  readonly #api: SquareApi;

  constructor(credentials: SquareCredentials, endpoints: ProcessorEndpoints) {
    this.#credentials = credentials;
    this.#api = new SquareApi(credentials, endpoints);
  }

  async listReaders(): Promise<Reader[]> {
    const {locationId} = this.#credentials;
    const [codes, devices] = await Promise.all([
      this.#api.readAllPages(client =>
        client.devices.codes.list({locationId, status: 'PAIRED'}),
      ),
      this.#listDevices(),
    ]);
    // A terminal that was paired again has several device codes.
    const labelsByDeviceId = new Map(
      codes
        .toSorted((a, b) =>
          (a.createdAt ?? '').localeCompare(b.createdAt ?? ''),
        )
        .map(code => [requireField(code.deviceId, 'device_id'), code.name]),
    );
    return [...labelsByDeviceId].map(([id, label]) => ({
      id,
      label: label ?? id,
      status: getReaderStatus(devices, id),
    }));
  }

  async pairReader(request: {label: string}): Promise<ReaderPairing> {
    const result = await this.#api.sendRequest(
      client =>
        client.devices.codes.create({
          idempotencyKey: randomUUID(),
          deviceCode: {
            productType: 'TERMINAL_API',
            locationId: this.#credentials.locationId,
            name: request.label,
          },
        }),
      {hasEffect: false},
    );
    if (result instanceof Rejection) {
      return {status: 'failed', failureMessage: result.message};
    }
    const deviceCode = requireField(result.deviceCode?.code, 'code');
    return {status: 'awaiting_device', deviceCode};
  }

  async createCardForm(request: CardFormRequest): Promise<CardForm> {
    return createSquareCardForm(this.#credentials, request);
  }

  async startReaderPayment(
    request: ChargeRequest & {readerId: string},
  ): Promise<PaymentOutcome> {
    const result = await this.#api.sendRequest(
      client =>
        client.terminal.checkouts.create({
          idempotencyKey: createIdempotencyKey(request.paymentId, 'checkout'),
          checkout: {
            amountMoney: createMoney(request),
            referenceId: request.paymentId,
            note: `Order ${request.orderNumber}`,
            deviceOptions: {
              deviceId: request.readerId,
              skipReceiptScreen: true,
              tipSettings: {allowTipping: false},
            },
          },
        }),
      {hasEffect: true},
    );
    if (result instanceof Rejection) {
      return result.code === 'NOT_FOUND'
        ? createFailedOutcome(null, 'reader_not_found')
        : createFailedOutcome(null, 'processor_rejected', result.message);
    }
    const checkoutId = requireField(result.checkout?.id, 'checkout.id');
    return {status: 'pending', pspRef: CHECKOUT_PREFIX + checkoutId};
  }

  async chargeCardToken(
    request: ChargeRequest & {cardToken: string},
  ): Promise<PaymentOutcome> {
    const result = await this.#api.sendRequest(
      client =>
        client.payments.create({
          idempotencyKey: createIdempotencyKey(request.paymentId, 'charge'),
          sourceId: request.cardToken,
          amountMoney: createMoney(request),
          locationId: this.#credentials.locationId,
          referenceId: request.paymentId,
          note: `Order ${request.orderNumber}`,
          customerDetails: {customerInitiated: true, sellerKeyedIn: true},
        }),
      {hasEffect: true},
    );
    if (result instanceof Rejection) {
      const failureCode = result.isDecline ? 'declined' : 'processor_rejected';
      return createFailedOutcome(null, failureCode, result.message);
    }
    const payment = requireField(result.payment, 'payment');
    return mapPayment(payment, request.amountCents);
  }

  async getPaymentStatus(payment: PaymentReference): Promise<PaymentOutcome> {
    const checkoutId = parseCheckoutId(payment.pspRef);
    if (!checkoutId) {
      return this.#getPaymentOutcome(payment.pspRef, payment.amountCents);
    }
    const checkout = await this.#getCheckout(checkoutId);
    if (!hasStartTimedOut(checkout)) {
      return this.#getCheckoutOutcome(checkout, payment);
    }
    const readerStatus = getReaderStatus(
      await this.#listDevices(),
      checkout.deviceOptions.deviceId,
    );
    const outcome = await this.cancelPayment(payment);
    const failureCode =
      readerStatus === 'online' ? 'reader_busy' : 'reader_offline';
    return outcome.status === 'failed' ? {...outcome, failureCode} : outcome;
  }

  async cancelPayment(payment: PaymentReference): Promise<PaymentOutcome> {
    const checkoutId = parseCheckoutId(payment.pspRef);
    if (!checkoutId) {
      return this.getPaymentStatus(payment);
    }
    // A rejection means that the checkout has ended; the read below says how.
    await this.#api.sendRequest(
      client => client.terminal.checkouts.cancel({checkoutId}),
      {hasEffect: true},
    );
    const checkout = await this.#getCheckout(checkoutId);
    return this.#getCheckoutOutcome(checkout, payment);
  }

  async refundPayment(request: RefundRequest): Promise<RefundOutcome> {
    const result = await this.#api.sendRequest(
      client =>
        client.refunds.refundPayment({
          idempotencyKey: createIdempotencyKey(request.refundId, 'refund'),
          paymentId: request.paymentPspRef,
          amountMoney: createMoney(request),
        }),
      {hasEffect: true},
    );
    return result instanceof Rejection
      ? {status: 'failed', pspRef: null, failureMessage: result.message}
      : mapRefund(result.refund);
  }

  async getRefundStatus(pspRef: string): Promise<RefundOutcome> {
    const {refund} = await this.#api.readResource(client =>
      client.refunds.get({refundId: pspRef}),
    );
    return mapRefund(refund);
  }

  #listDevices() {
    const {locationId} = this.#credentials;
    return this.#api.readAllPages(client => client.devices.list({locationId}));
  }

  async #getCheckout(checkoutId: string) {
    const {checkout} = await this.#api.readResource(client =>
      client.terminal.checkouts.get({checkoutId}),
    );
    return requireField(checkout, 'checkout');
  }

  async #getCheckoutOutcome(
    checkout: Square.TerminalCheckout,
    {pspRef, amountCents}: PaymentReference,
  ) {
    const paymentOutcomes = await Promise.all(
      (checkout.paymentIds ?? []).map(id =>
        this.#getPaymentOutcome(id, amountCents),
      ),
    );
    return mapCheckout(pspRef, checkout, paymentOutcomes);
  }

  async #getPaymentOutcome(squarePaymentId: string, amountCents: number) {
    const {payment} = await this.#api.readResource(client =>
      client.payments.get({paymentId: squarePaymentId}),
    );
    return mapPayment(requireField(payment, 'payment'), amountCents);
  }
}
