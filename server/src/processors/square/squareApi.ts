import type {SquareClient} from 'square';
import type {SquareCredentials} from '../credentials.ts';
import {ProcessorError} from '../paymentProcessor.ts';
import {
  DEFAULT_TIMEOUT_MS,
  type ProcessorEndpoints,
} from '../processorEndpoints.ts';
import {Rejection, requireAccepted} from '../rejection.ts';
import {
  isAuthenticationStatus,
  isConnectError,
  isUnprocessedStatus,
} from '../transport.ts';
import {getErrorMessage} from './squareOutcomes.ts';

type SquareSdk = typeof import('square');
type SquareRequest<Result> = (client: SquareClient) => Promise<Result>;

const REJECTION_CATEGORIES = [
  'INVALID_REQUEST_ERROR',
  'PAYMENT_METHOD_ERROR',
  'REFUND_ERROR',
];

/** Each of these may be caused by an earlier send of the same request. */
const CONFLICT_CODES = [
  'CONFLICT',
  'IDEMPOTENCY_KEY_REUSED',
  'REFUND_ALREADY_PENDING',
];

let sdkPromise: Promise<SquareSdk> | undefined;

/**
 * Loading blocks the event loop for a second or two. Production calls this before
 * it listens; tests and commands pay only if they use Square.
 */
export function loadSquareSdk(): Promise<SquareSdk> {
  sdkPromise ??= import('square');
  return sdkPromise;
}

export class SquareApi {
  readonly #credentials: SquareCredentials;
  readonly #endpoints: ProcessorEndpoints;
  #client: SquareClient | undefined;

  constructor(credentials: SquareCredentials, endpoints: ProcessorEndpoints) {
    this.#credentials = credentials;
    this.#endpoints = endpoints;
  }

  /** Returns the result or the rejection, and throws `ProcessorError` otherwise. */
  async sendRequest<Result>(
    request: SquareRequest<Result>,
    {hasEffect}: {hasEffect: boolean},
  ): Promise<Result | Rejection> {
    const sdk = await loadSquareSdk();
    this.#client ??= this.#createClient(sdk);
    try {
      return await request(this.#client);
    } catch (error) {
      const apiError = error instanceof sdk.SquareError ? error : undefined;
      const cause = apiError?.errors[0];
      if (
        cause &&
        REJECTION_CATEGORIES.includes(cause.category) &&
        !CONFLICT_CODES.includes(cause.code)
      ) {
        const isDecline = cause.category === 'PAYMENT_METHOD_ERROR';
        return new Rejection(cause.code, getErrorMessage(cause), isDecline);
      }
      const statusCode = apiError?.statusCode;
      // error.message is omitted: it contains the whole response body.
      throw new ProcessorError(
        `Square request failed: code ${cause?.code ?? 'none'}, HTTP status ${statusCode ?? 'none'}.`,
        {
          mayHaveTakenEffect:
            hasEffect &&
            !isUnprocessedStatus(statusCode) &&
            !isConnectError(error),
          isAuthenticationFailure: isAuthenticationStatus(statusCode),
        },
      );
    }
  }

  async readResource<Result>(request: SquareRequest<Result>): Promise<Result> {
    return requireAccepted(await this.sendRequest(request, {hasEffect: false}));
  }

  readAllPages<Item>(
    request: SquareRequest<AsyncIterable<Item>>,
  ): Promise<Item[]> {
    return this.readResource(async client => {
      const items: Item[] = [];
      for await (const item of await request(client)) {
        items.push(item);
      }
      return items;
    });
  }

  #createClient(sdk: SquareSdk): SquareClient {
    return new sdk.SquareClient({
      token: this.#credentials.accessToken,
      environment:
        this.#credentials.environment === 'production'
          ? sdk.SquareEnvironment.Production
          : sdk.SquareEnvironment.Sandbox,
      baseUrl: this.#endpoints.squareUrl,
      timeoutInSeconds:
        (this.#endpoints.timeoutMs ?? DEFAULT_TIMEOUT_MS) / 1000,
      maxRetries: 0,
    });
  }
}
