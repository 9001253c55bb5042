import type {PayPalCredentials} from '../credentials.ts';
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
import {
  DOCUMENTS,
  type BraintreeOperations,
  type OperationName,
} from './braintreeOperations.ts';
import {READER_FAILURE_CODES} from './braintreeOutcomes.ts';

const API_URLS = {
  production: 'https://payments.braintree-api.com/graphql',
  sandbox: 'https://payments.sandbox.braintree-api.com/graphql',
};
const API_VERSION = '2026-09-01';

/** The key's first request had other input, is in flight, or met a server error. */
const CONFLICT_CODES = ['915232', '915233', '915235'];
const REJECTION_CLASSES = ['VALIDATION', 'NOT_FOUND'];
const AUTHENTICATION_CLASSES = ['AUTHENTICATION', 'AUTHORIZATION'];

export interface BraintreeError {
  message: string;
  extensions?: {errorClass?: string; legacyCode?: string};
}

interface ResponseBody<Result> {
  data?: {result: Result | null} | null;
  errors?: BraintreeError[];
}

interface RequestOptions {
  hasEffect: boolean;
  idempotencyKey?: string;
}

/** Throws `ProcessorError` unless `error` is a definite refusal. */
export function mapError(
  error: BraintreeError | undefined,
  hasEffect: boolean,
): Rejection {
  const {errorClass = 'none', legacyCode = 'none'} = error?.extensions ?? {};
  const isRejection =
    REJECTION_CLASSES.includes(errorClass) ||
    legacyCode in READER_FAILURE_CODES;
  if (error && isRejection && !CONFLICT_CODES.includes(legacyCode)) {
    return new Rejection(legacyCode, error.message);
  }
  const isAuthenticationFailure = AUTHENTICATION_CLASSES.includes(errorClass);
  throw new ProcessorError(
    `Braintree request failed: errorClass ${errorClass}, legacyCode ${legacyCode}.`,
    {
      mayHaveTakenEffect:
        hasEffect &&
        !isAuthenticationFailure &&
        errorClass !== 'RESOURCE_LIMIT',
      isAuthenticationFailure,
    },
  );
}

/** Braintree's SDK has no reader operations and cannot set `Idempotency-Key`. */
export class BraintreeApi {
  readonly #url: string;
  readonly #authorization: string;
  readonly #timeoutMs: number;

  constructor(credentials: PayPalCredentials, endpoints: ProcessorEndpoints) {
    this.#url = endpoints.braintreeUrl ?? API_URLS[credentials.environment];
    this.#authorization = `Basic ${btoa(`${credentials.publicKey}:${credentials.privateKey}`)}`;
    this.#timeoutMs = endpoints.timeoutMs ?? DEFAULT_TIMEOUT_MS;
  }

  /** Returns the result or the rejection, and throws `ProcessorError` otherwise. */
  async sendRequest<Name extends OperationName>(
    operationName: Name,
    variables: BraintreeOperations[Name]['variables'],
    options: RequestOptions,
  ): Promise<BraintreeOperations[Name]['result'] | Rejection> {
    const {data, errors} = await this.#postJson<
      BraintreeOperations[Name]['result']
    >({operationName, query: DOCUMENTS[operationName], variables}, options);
    // Errors beside a result concern nested fields; the operation was executed.
    if (data?.result && Object.values(data.result).some(Boolean)) {
      return data.result;
    }
    return mapError(errors?.[0], options.hasEffect);
  }

  async readResource<Name extends OperationName>(
    operationName: Name,
    variables: BraintreeOperations[Name]['variables'],
  ): Promise<BraintreeOperations[Name]['result']> {
    return requireAccepted(
      await this.sendRequest(operationName, variables, {hasEffect: false}),
    );
  }

  async #postJson<Result>(
    body: object,
    {hasEffect, idempotencyKey}: RequestOptions,
  ): Promise<ResponseBody<Result>> {
    let response: Response | undefined;
    let isUnsent = false;
    try {
      response = await fetch(this.#url, {
        method: 'POST',
        headers: {
          authorization: this.#authorization,
          'braintree-version': API_VERSION,
          'content-type': 'application/json',
          ...(idempotencyKey && {'idempotency-key': idempotencyKey}),
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(this.#timeoutMs),
      });
      if (response.ok) {
        return (await response.json()) as ResponseBody<Result>;
      }
      await response.body?.cancel();
    } catch (error) {
      isUnsent = isConnectError(error);
    }
    throw new ProcessorError(
      `Braintree request failed: HTTP status ${response?.status ?? 'none'}.`,
      {
        mayHaveTakenEffect:
          hasEffect && !isUnsent && !isUnprocessedStatus(response?.status),
        isAuthenticationFailure: isAuthenticationStatus(response?.status),
      },
    );
  }
}
