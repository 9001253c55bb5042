import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import type {ProcessorName} from '../../src/processors/paymentProcessor.ts';
import type {ProcessorEndpoints} from '../../src/processors/processorEndpoints.ts';
import {FakeBehavior, type Fault} from './fakeBehavior.ts';
import {getAuthorization} from './fakeIdentifiers.ts';
import {FakeMerchant} from './fakeMerchant.ts';
import type {FakeProtocol, FakeRequest, FakeResponse} from './fakeProtocol.ts';
import {braintreeProtocol} from './paypal/braintreeProtocol.ts';
import {squareProtocol} from './square/squareProtocol.ts';
import {stripeProtocol} from './stripe/stripeProtocol.ts';

export interface FakeProcessors {
  endpoints: ProcessorEndpoints;
  /** The behavior of every merchant that does not set its own. */
  defaults: FakeBehavior;
  /**
   * Credentials and reader ids derive from `psp`, `name` and the labels, so
   * they are the same after a restart. The default `name` is random.
   */
  createMerchant(options: {
    psp: ProcessorName;
    name?: string;
    readerLabels?: string[];
  }): FakeMerchant;
  listMerchants(): FakeMerchant[];
  close(): Promise<void>;
}

/** Keyed by the first path segment of the processor's API. */
const PROTOCOLS: Record<string, FakeProtocol> = {
  v1: stripeProtocol,
  v2: squareProtocol,
  graphql: braintreeProtocol,
};

function sendResponse(response: ServerResponse, result: FakeResponse): void {
  response.writeHead(result.statusCode, {'content-type': 'application/json'});
  response.end(JSON.stringify(result.body));
}

function consumeFault(
  merchant: FakeMerchant,
  isMoneyMoving: boolean,
): Fault | null {
  const fault = merchant.getSetting('fault');
  const requiresMoneyMoving =
    fault === 'drop_response' || fault === 'idempotency_conflict';
  return requiresMoneyMoving && !isMoneyMoving
    ? null
    : merchant.consumeSetting('fault');
}

async function serveRequest(
  merchant: FakeMerchant | undefined,
  message: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const request: FakeRequest = {
    method: message.method ?? 'GET',
    url: new URL(message.url ?? '/', 'http://127.0.0.1'),
    headers: message.headers,
    body: await text(message),
  };
  const protocol = PROTOCOLS[request.url.pathname.split('/')[1] ?? ''];
  if (!protocol) {
    return sendResponse(response, {statusCode: 404, body: {}});
  }
  if (!merchant) {
    return sendResponse(response, protocol.errorResponses.unauthorized);
  }
  const fault = consumeFault(merchant, protocol.isMoneyMoving(request));
  if (fault === 'hang') {
    return;
  }
  if (fault && fault !== 'drop_response') {
    return sendResponse(response, protocol.errorResponses[fault]);
  }
  const result = protocol.handleRequest(merchant.gateway, request);
  const delayMs = merchant.consumeSetting('responseDelayMs');
  if (delayMs > 0) {
    await sleep(delayMs);
  }
  if (fault === 'drop_response') {
    response.destroy();
  } else {
    sendResponse(response, result);
  }
}

/** Starts one loopback server that speaks all three processors' protocols. */
export async function startFakeProcessors(): Promise<FakeProcessors> {
  const defaults = new FakeBehavior();
  const merchantsByAuthorization = new Map<string, FakeMerchant>();

  // Idle connections stay open, so that only a fault closes one under a client.
  const server = createServer({keepAliveTimeout: 0}, (message, response) => {
    const merchant = merchantsByAuthorization.get(
      message.headers.authorization ?? '',
    );
    serveRequest(merchant, message, response).catch((error: unknown) => {
      sendResponse(response, {
        statusCode: 500,
        body: {error: {message: String(error)}},
      });
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    endpoints: {stripeUrl: url, squareUrl: url, braintreeUrl: `${url}/graphql`},
    defaults,
    createMerchant({
      psp,
      name = randomUUID(),
      readerLabels = ['North Door reader'],
    }) {
      const newMerchant = new FakeMerchant(psp, name, defaults);
      const authorization = getAuthorization(newMerchant.credentials);
      const merchant =
        merchantsByAuthorization.get(authorization) ?? newMerchant;
      merchantsByAuthorization.set(authorization, merchant);
      readerLabels.forEach(label => merchant.gateway.addReader(label));
      return merchant;
    },
    listMerchants: () => [...merchantsByAuthorization.values()],
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
