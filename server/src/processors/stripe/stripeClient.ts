import Stripe from 'stripe';
import {ProcessorError} from '../paymentProcessor.ts';
import {
  DEFAULT_TIMEOUT_MS,
  type ProcessorEndpoints,
} from '../processorEndpoints.ts';
import {Rejection, requireAccepted} from '../rejection.ts';
import {isAuthenticationStatus} from '../transport.ts';

/** Another request with the same idempotency key is running or has run. */
export class StripeConflictError extends ProcessorError {
  constructor() {
    super('Stripe reported an idempotency key conflict.', {
      mayHaveTakenEffect: true,
    });
  }
}

export function createStripeClient(
  secretKey: string,
  endpoints: ProcessorEndpoints,
): Stripe {
  const url = new URL(endpoints.stripeUrl ?? 'https://api.stripe.com');
  return new Stripe(secretKey, {
    protocol: url.protocol === 'http:' ? 'http' : 'https',
    host: url.hostname,
    port: url.port || 443,
    timeout: endpoints.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    maxNetworkRetries: 0,
    telemetry: false,
  });
}

/**
 * Returns the result or the rejection, and throws `ProcessorError` otherwise.
 *
 * The SDK resends once after a closed connection, so even a 429 may follow an
 * attempt that took effect. Only `hasEffect: false` rules an effect out.
 */
export async function sendRequest<Result>(
  request: Promise<Result>,
  {hasEffect}: {hasEffect: boolean},
): Promise<Result | Rejection> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof Stripe.errors.StripeError)) {
      throw error;
    }
    if (error.rawType === 'idempotency_error' || error.statusCode === 409) {
      throw new StripeConflictError();
    }
    const isDecline = error instanceof Stripe.errors.StripeCardError;
    if (isDecline || error instanceof Stripe.errors.StripeInvalidRequestError) {
      return new Rejection(error.code ?? '', error.message, isDecline);
    }
    // error.message is omitted: for a 401 it quotes part of the secret key.
    throw new ProcessorError(
      `Stripe request failed: ${error.type}, HTTP status ${error.statusCode ?? 'none'}.`,
      {
        mayHaveTakenEffect: hasEffect,
        isAuthenticationFailure: isAuthenticationStatus(error.statusCode),
      },
    );
  }
}

/** Like `sendRequest`, for a read whose rejection leaves the state unknown. */
export async function readResource<Result>(
  request: Promise<Result>,
): Promise<Result> {
  return requireAccepted(await sendRequest(request, {hasEffect: false}));
}
