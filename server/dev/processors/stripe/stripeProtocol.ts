import type {FakeGateway} from '../fakeGateway.ts';
import {
  INVALID_PAIRING_CODE,
  respondWith,
  type FakeProtocol,
  type FakeRequest,
  type FakeResponse,
} from '../fakeProtocol.ts';
import type {FakePayment, FakeReader} from '../fakeRecords.ts';
import {
  DECLINE_MESSAGE,
  renderError,
  renderIntent,
  renderList,
  renderReader,
  renderRefund,
} from './stripeObjects.ts';

const NOT_FOUND = renderError(404, 'resource_missing', 'No such object.');
const READER_BUSY = renderError(400, 'terminal_reader_busy', 'Reader is busy.');
const UNEXPECTED_STATE = renderError(
  400,
  'payment_intent_unexpected_state',
  "The PaymentIntent's status does not allow this operation.",
);

function canCollect(payment: FakePayment): boolean {
  return !payment.isCancelled && payment.state !== 'approved';
}

function createIntent(gateway: FakeGateway, parameters: URLSearchParams) {
  const amountCents = Number(parameters.get('amount'));
  if (amountCents < 50) {
    return renderError(400, 'amount_too_small', 'The minimum is $0.50.');
  }
  const payment = gateway.createPayment({
    paymentId: parameters.get('metadata[payment_id]') ?? '',
    amountCents,
    currency: parameters.get('currency')?.toUpperCase() ?? '',
  });
  return respondWith(renderIntent(payment, parameters));
}

function confirmIntent(
  gateway: FakeGateway,
  payment: FakePayment,
  parameters: URLSearchParams,
) {
  if (!canCollect(payment)) {
    return UNEXPECTED_STATE;
  }
  const token = parameters.get('confirmation_token') ?? '';
  if (!gateway.chargeCardToken(payment, token)) {
    return renderError(400, 'resource_missing', 'No such ConfirmationToken.');
  }
  return payment.state === 'declined'
    ? renderError(402, 'card_declined', DECLINE_MESSAGE, 'card_error')
    : respondWith(renderIntent(payment, parameters));
}

function processIntent(
  gateway: FakeGateway,
  reader: FakeReader,
  parameters: URLSearchParams,
) {
  const payment = gateway.payments.get(parameters.get('payment_intent') ?? '');
  if (!payment || !canCollect(payment)) {
    return renderError(400, 'intent_invalid_state', 'Invalid intent status.');
  }
  switch (gateway.promptReader(reader, payment)) {
    case 'reader_busy':
      return READER_BUSY;
    case 'reader_offline':
      return renderError(400, 'terminal_reader_offline', 'Reader is offline.');
    case 'prompted':
      return respondWith(renderReader(reader));
  }
}

function cancelAction(reader: FakeReader) {
  const payment = reader.latestPayment;
  if (payment?.state === 'authorizing') {
    return READER_BUSY;
  }
  if (payment?.state === 'waiting') {
    payment.state = 'created';
  }
  reader.latestPayment = null;
  return respondWith(renderReader(reader));
}

function createRefund(
  gateway: FakeGateway,
  payment: FakePayment,
  parameters: URLSearchParams,
) {
  const refund = gateway.createRefund(
    payment,
    Number(parameters.get('amount')),
    parameters.get('metadata[refund_id]'),
  );
  if (refund === 'amount_too_large') {
    const message = 'Refund amount is greater than the unrefunded amount.';
    return renderError(400, 'amount_too_large', message);
  }
  return typeof refund === 'string'
    ? UNEXPECTED_STATE
    : respondWith(renderRefund(refund));
}

function routeRequest(
  gateway: FakeGateway,
  {method, url, body}: FakeRequest,
): FakeResponse {
  const parameters =
    method === 'GET' ? url.searchParams : new URLSearchParams(body);
  const id = /\/((?:pi|tmr|re)_\w+)/.exec(url.pathname)?.[1];
  const path = id ? url.pathname.replace(id, ':id') : url.pathname;
  const reader = gateway.readers.get(id ?? '');
  const payment = gateway.payments.get(
    id ?? parameters.get('payment_intent') ?? '',
  );

  switch (`${method} ${path}`) {
    case 'GET /v1/terminal/readers':
      return respondWith(
        renderList(url, gateway.listReaders().map(renderReader)),
      );
    case 'POST /v1/terminal/readers':
      return parameters.get('registration_code') === INVALID_PAIRING_CODE
        ? renderError(400, undefined, 'The registration code is invalid.')
        : respondWith(
            renderReader(gateway.addReader(parameters.get('label') ?? '')),
          );
    case 'GET /v1/terminal/readers/:id':
      return reader ? respondWith(renderReader(reader)) : NOT_FOUND;
    case 'POST /v1/terminal/readers/:id/process_payment_intent':
      return reader ? processIntent(gateway, reader, parameters) : NOT_FOUND;
    case 'POST /v1/terminal/readers/:id/cancel_action':
      return reader ? cancelAction(reader) : NOT_FOUND;
    case 'POST /v1/payment_intents':
      return createIntent(gateway, parameters);
    case 'GET /v1/payment_intents/:id':
      return payment
        ? respondWith(renderIntent(payment, parameters))
        : NOT_FOUND;
    case 'POST /v1/payment_intents/:id/confirm':
      return payment ? confirmIntent(gateway, payment, parameters) : NOT_FOUND;
    case 'POST /v1/payment_intents/:id/cancel':
      if (!payment) {
        return NOT_FOUND;
      }
      return gateway.cancelPayment(payment)
        ? respondWith(renderIntent(payment, parameters))
        : UNEXPECTED_STATE;
    case 'GET /v1/refunds':
      return payment
        ? respondWith(renderList(url, payment.refunds.map(renderRefund)))
        : NOT_FOUND;
    case 'POST /v1/refunds':
      return payment ? createRefund(gateway, payment, parameters) : NOT_FOUND;
    case 'GET /v1/refunds/:id': {
      const refund = gateway.readRefund(id ?? '');
      return refund ? respondWith(renderRefund(refund)) : NOT_FOUND;
    }
    default:
      return NOT_FOUND;
  }
}

export const stripeProtocol: FakeProtocol = {
  isMoneyMoving: ({method, url}) =>
    method === 'POST' &&
    /\/(process_payment_intent|confirm|refunds)$/.test(url.pathname),

  /** Stripe replays a key's first response unchanged, including an error. */
  handleRequest(gateway, request) {
    const key = request.headers['idempotency-key'];
    if (typeof key !== 'string') {
      return routeRequest(gateway, request);
    }
    const parameters = `${request.url.pathname}?${request.body}`;
    const result = gateway.idempotencyStore.executeOnce(key, parameters, () => {
      const response = routeRequest(gateway, request);
      return () => response;
    });
    const message = 'The key was used with different parameters.';
    return result ?? renderError(400, undefined, message, 'idempotency_error');
  },

  errorResponses: {
    unauthorized: renderError(401, undefined, 'Invalid API Key provided.'),
    outage: renderError(503, undefined, 'Service unavailable.', 'api_error'),
    rate_limit: renderError(429, 'rate_limit', 'Too many requests.'),
    idempotency_conflict: renderError(
      409,
      'idempotency_key_in_use',
      'Another request with this key is in progress.',
    ),
  },
};
