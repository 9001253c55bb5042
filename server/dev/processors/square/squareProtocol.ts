import type {serialization} from 'square';
import type {FakeGateway} from '../fakeGateway.ts';
import {
  respondWith,
  type FakeProtocol,
  type FakeRequest,
  type FakeResponse,
} from '../fakeProtocol.ts';
import {
  CHECKOUT_ID_PREFIX,
  DECLINE_ERROR,
  renderCheckout,
  renderDevice,
  renderDeviceCode,
  renderError,
  renderPayment,
  renderRefund,
} from './squareObjects.ts';

const NOT_FOUND = renderError(404, 'NOT_FOUND');
const KEY_REUSED = renderError(400, 'IDEMPOTENCY_KEY_REUSED');
const MONEY_MOVING_PATHS = [
  '/v2/terminals/checkouts',
  '/v2/payments',
  '/v2/refunds',
];

function parseMoney(money?: serialization.Money.Raw | null) {
  return {amountCents: Number(money?.amount), currency: money?.currency ?? ''};
}

/** The fake terminal accepts its code at once. */
function createDeviceCode(
  gateway: FakeGateway,
  body: serialization.devices.CreateDeviceCodeRequest.Raw,
) {
  gateway.addReader(body.device_code.name ?? '');
  const deviceCode: serialization.DeviceCode.Raw = {
    ...body.device_code,
    code: 'KQWZMT',
    status: 'UNPAIRED',
  };
  return respondWith({device_code: deviceCode});
}

/** A busy or offline terminal leaves the checkout `PENDING`. */
function createCheckout(
  gateway: FakeGateway,
  {checkout}: serialization.terminal.CreateTerminalCheckoutRequest.Raw,
) {
  const reader = gateway.readers.get(checkout.device_options.device_id);
  if (!reader) {
    return NOT_FOUND;
  }
  const payment = gateway.createPayment({
    paymentId: checkout.reference_id ?? '',
    readerId: reader.id,
    ...parseMoney(checkout.amount_money),
  });
  const response = respondWith({checkout: renderCheckout(payment)});
  gateway.promptReader(reader, payment);
  return response;
}

function createPayment(
  gateway: FakeGateway,
  body: serialization.CreatePaymentRequest.Raw,
): FakeResponse {
  const payment = gateway.createPayment({
    paymentId: body.reference_id ?? '',
    ...parseMoney(body.amount_money),
  });
  if (!gateway.chargeCardToken(payment, body.source_id)) {
    return renderError(400, 'CARD_TOKEN_USED');
  }
  const responseBody = {payment: renderPayment(payment)};
  return payment.state === 'approved'
    ? respondWith(responseBody)
    : {statusCode: 402, body: {...responseBody, errors: [DECLINE_ERROR]}};
}

function createRefund(
  gateway: FakeGateway,
  body: serialization.RefundPaymentRequest.Raw,
) {
  const payment = gateway.payments.get(body.payment_id ?? '');
  if (!payment) {
    return NOT_FOUND;
  }
  const {amountCents} = parseMoney(body.amount_money);
  const refund = gateway.createRefund(payment, amountCents, null);
  if (refund === 'amount_too_large') {
    return renderError(400, 'REFUND_AMOUNT_INVALID', 'REFUND_ERROR');
  }
  return typeof refund === 'string'
    ? renderError(400, 'PAYMENT_NOT_REFUNDABLE', 'REFUND_ERROR')
    : respondWith({refund: renderRefund(refund)});
}

function routeRequest(
  gateway: FakeGateway,
  {method, url, body}: FakeRequest,
): FakeResponse {
  const id = /\/(?:checkouts|payments|refunds)\/([^/]+)/.exec(
    url.pathname,
  )?.[1];
  const path = id ? url.pathname.replace(id, ':id') : url.pathname;
  const payment = gateway.payments.get(
    path.includes('/checkouts/')
      ? (id?.slice(CHECKOUT_ID_PREFIX.length) ?? '')
      : (id ?? ''),
  );

  switch (`${method} ${path}`) {
    case 'GET /v2/devices':
      return respondWith({devices: gateway.listReaders().map(renderDevice)});
    case 'GET /v2/devices/codes':
      return respondWith({
        device_codes: gateway.listReaders().map(renderDeviceCode),
      });
    case 'POST /v2/devices/codes':
      return createDeviceCode(gateway, JSON.parse(body));
    case 'POST /v2/terminals/checkouts':
      return createCheckout(gateway, JSON.parse(body));
    case 'GET /v2/terminals/checkouts/:id':
      return payment
        ? respondWith({checkout: renderCheckout(payment)})
        : NOT_FOUND;
    case 'POST /v2/terminals/checkouts/:id/cancel':
      return payment && gateway.cancelPayment(payment)
        ? respondWith({checkout: renderCheckout(payment)})
        : renderError(400, 'BAD_REQUEST');
    case 'POST /v2/payments':
      return createPayment(gateway, JSON.parse(body));
    case 'GET /v2/payments/:id':
      return payment
        ? respondWith({payment: renderPayment(payment)})
        : NOT_FOUND;
    case 'POST /v2/refunds':
      return createRefund(gateway, JSON.parse(body));
    case 'GET /v2/refunds/:id': {
      const refund = gateway.readRefund(id ?? '');
      return refund ? respondWith({refund: renderRefund(refund)}) : NOT_FOUND;
    }
    default:
      return NOT_FOUND;
  }
}

function isMoneyMoving({method, url}: FakeRequest): boolean {
  return method === 'POST' && MONEY_MOVING_PATHS.includes(url.pathname);
}

export const squareProtocol: FakeProtocol = {
  isMoneyMoving,

  /** Square replays a key's first successful response. */
  handleRequest(gateway, request) {
    if (!isMoneyMoving(request)) {
      return routeRequest(gateway, request);
    }
    const key: string = JSON.parse(request.body).idempotency_key;
    const result = gateway.idempotencyStore.executeOnce(
      key,
      request.body,
      () => {
        const response = routeRequest(gateway, request);
        return response.statusCode === 200 ? () => response : response;
      },
    );
    return result ?? KEY_REUSED;
  },

  errorResponses: {
    unauthorized: renderError(401, 'UNAUTHORIZED', 'AUTHENTICATION_ERROR'),
    outage: renderError(503, 'SERVICE_UNAVAILABLE', 'API_ERROR'),
    rate_limit: renderError(429, 'RATE_LIMITED', 'RATE_LIMIT_ERROR'),
    idempotency_conflict: KEY_REUSED,
  },
};
