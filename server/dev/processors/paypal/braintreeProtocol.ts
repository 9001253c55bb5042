import type {
  BraintreeOperations,
  OperationName,
} from '../../../src/processors/paypal/braintreeOperations.ts';
import type {FakeGateway} from '../fakeGateway.ts';
import {
  INVALID_PAIRING_CODE,
  respondWith,
  type FakeProtocol,
  type FakeResponse,
} from '../fakeProtocol.ts';
import type {FakePayment} from '../fakeRecords.ts';
import {
  CONTEXT_ID_PREFIX,
  renderContext,
  renderError,
  renderReader,
  renderRefund,
  renderTransaction,
} from './braintreeObjects.ts';

/** A resolver returns an error response, or a function that renders its result. */
type Resolvers = {
  [Name in OperationName]: (
    gateway: FakeGateway,
    variables: BraintreeOperations[Name]['variables'],
  ) => FakeResponse | (() => BraintreeOperations[Name]['result']);
};

const MONEY_MOVING_OPERATIONS: OperationName[] = [
  'RequestReaderCharge',
  'ChargeCard',
  'RefundTransaction',
  'ReverseTransaction',
];

function renderValidationError(legacyCode: string, message: string) {
  return renderError('VALIDATION', message, legacyCode);
}

const NOT_FOUND = renderError('NOT_FOUND', 'No object has this ID.');
const ERRORS = {
  reader_offline: renderValidationError('96703', 'Reader is offline.'),
  reader_not_found: renderValidationError('96704', 'Reader not found.'),
  reader_busy: renderValidationError('96706', 'Reader is in use.'),
  pairing_code: renderValidationError('96712', 'The pairing code is unknown.'),
  not_cancellable: renderValidationError('96716', 'Too late to cancel.'),
  unknown_token: renderValidationError('91565', 'Unknown payment method.'),
  not_refundable: renderError('VALIDATION', 'Transaction is not refundable.'),
  not_settled: renderValidationError('91506', 'Transaction is not settled.'),
  amount_too_large: renderValidationError('91521', 'Refund is too large.'),
  key_reused: renderValidationError('915232', 'Key used with other input.'),
  key_in_flight: renderValidationError('915233', 'Request is in flight.'),
};

function parseCents(amount: string): number {
  return Number(amount.replace('.', ''));
}

function createPayment(
  gateway: FakeGateway,
  transaction: {amount: string; orderId: string},
): FakePayment {
  return gateway.createPayment({
    paymentId: transaction.orderId,
    amountCents: parseCents(transaction.amount),
    currency: 'USD',
  });
}

function findContextPayment(gateway: FakeGateway, id: string) {
  return id.startsWith(CONTEXT_ID_PREFIX)
    ? gateway.payments.get(id.slice(CONTEXT_ID_PREFIX.length))
    : undefined;
}

function resolveTransaction(gateway: FakeGateway, id: string) {
  const payment = gateway.payments.get(id);
  return payment ? () => renderTransaction(payment) : NOT_FOUND;
}

const RESOLVERS: Resolvers = {
  ListReaders: gateway => () => ({
    edges: gateway.listReaders().map(reader => ({node: renderReader(reader)})),
    pageInfo: {hasNextPage: false, endCursor: null},
  }),

  PairReader(gateway, {input}) {
    if (input.userCode === INVALID_PAIRING_CODE) {
      return ERRORS.pairing_code;
    }
    const reader = gateway.addReader(input.reader.name);
    return () => ({reader: renderReader(reader)});
  },

  CreateClientToken: () => () => ({clientToken: 'fake-client-token'}),

  RequestReaderCharge(gateway, {input}) {
    const reader = gateway.readers.get(input.readerId);
    if (!reader) {
      return ERRORS.reader_not_found;
    }
    const payment = createPayment(gateway, input.transaction);
    const result = gateway.promptReader(reader, payment);
    return result === 'prompted'
      ? () => ({id: CONTEXT_ID_PREFIX + payment.pspRef})
      : ERRORS[result];
  },

  RequestReaderCancel(gateway, {input}) {
    const payment = findContextPayment(gateway, input.inStoreContextId);
    return payment && gateway.cancelPayment(payment)
      ? () => ({id: input.inStoreContextId})
      : ERRORS.not_cancellable;
  },

  ChargeCard(gateway, {input}) {
    const payment = createPayment(gateway, input.transaction);
    return gateway.chargeCardToken(payment, input.paymentMethodId)
      ? () => ({transaction: renderTransaction(payment)})
      : ERRORS.unknown_token;
  },

  GetPayment(gateway, {id}) {
    const payment = findContextPayment(gateway, id);
    return payment
      ? () => renderContext(payment)
      : resolveTransaction(gateway, id);
  },

  RefundTransaction(gateway, {input}) {
    const payment = gateway.payments.get(input.transactionId);
    if (!payment) {
      return NOT_FOUND;
    }
    const {amount, orderId} = input.refund;
    const refund = gateway.createRefund(payment, parseCents(amount), orderId);
    return typeof refund === 'string'
      ? ERRORS[refund]
      : () => ({refund: renderRefund(refund)});
  },

  ReverseTransaction(gateway, {input}) {
    const payment = gateway.payments.get(input.transactionId);
    if (!payment) {
      return NOT_FOUND;
    }
    const refund = gateway.createRefund(payment, payment.amountCents, null);
    if (refund === 'not_settled') {
      gateway.voidPayment(payment);
      return () => ({reversal: renderTransaction(payment)});
    }
    return typeof refund === 'string'
      ? ERRORS[refund]
      : () => ({reversal: renderRefund(refund)});
  },

  GetRefund(gateway, {id}) {
    const refund = gateway.readRefund(id);
    return refund
      ? () => renderRefund(refund)
      : resolveTransaction(gateway, id);
  },
};

function executeOperation<Name extends OperationName>(
  gateway: FakeGateway,
  operationName: Name,
  variables: BraintreeOperations[Name]['variables'],
) {
  const result = RESOLVERS[operationName](gateway, variables);
  return typeof result === 'function'
    ? () => respondWith({data: {result: result()}})
    : result;
}

/** Dispatches on `operationName`; the GraphQL document is not interpreted. */
export const braintreeProtocol: FakeProtocol = {
  isMoneyMoving: request =>
    MONEY_MOVING_OPERATIONS.includes(JSON.parse(request.body).operationName),

  /** A repeated key returns the same object in its current status. */
  handleRequest(gateway, {headers, body}) {
    const {operationName, variables} = JSON.parse(body);
    const execute = () => executeOperation(gateway, operationName, variables);
    const key = variables.input?.apiRequestKey ?? headers['idempotency-key'];
    if (key) {
      const parameters = JSON.stringify(variables);
      return (
        gateway.idempotencyStore.executeOnce(key, parameters, execute) ??
        ERRORS.key_reused
      );
    }
    const result = execute();
    return typeof result === 'function' ? result() : result;
  },

  errorResponses: {
    unauthorized: renderError('AUTHENTICATION', 'Credentials are invalid.'),
    outage: renderError('SERVICE_AVAILABILITY', 'Service is unavailable.'),
    rate_limit: renderError('RESOURCE_LIMIT', 'Too many requests.'),
    idempotency_conflict: ERRORS.key_in_flight,
  },
};
