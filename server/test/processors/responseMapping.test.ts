import {describe, expect, test} from 'vitest';
import {ProcessorError} from '../../src/processors/paymentProcessor.ts';
import {mapError} from '../../src/processors/paypal/braintreeApi.ts';
import {
  mapContext,
  mapTransaction,
} from '../../src/processors/paypal/braintreeOutcomes.ts';
import {mapCheckout} from '../../src/processors/square/squareOutcomes.ts';
import {mapIntent} from '../../src/processors/stripe/stripeOutcomes.ts';

// Documented responses that the protocol fakes never produce.

test('a stripe intent that is processing is pending', () => {
  const intent = {id: 'pi_1', status: 'processing', latest_charge: null};

  expect(mapIntent(intent).status).toBe('pending');
});

describe('a square checkout', () => {
  test('that timed out fails as timed_out', () => {
    const checkout = {status: 'CANCELED', cancelReason: 'TIMED_OUT'};

    expect(mapCheckout('checkout:1', checkout, []).failureCode).toBe(
      'timed_out',
    );
  });

  test('is pending while its cancellation is only requested', () => {
    const checkout = {status: 'CANCEL_REQUESTED'};

    expect(mapCheckout('checkout:1', checkout, []).status).toBe('pending');
  });

  test('is pending after a decline while the terminal asks for another card', () => {
    const payments = [{status: 'failed', failureCode: 'declined'}];

    expect(
      mapCheckout('checkout:1', {status: 'IN_PROGRESS'}, payments).status,
    ).toBe('pending');
  });

  test('is pending when it is cancelled with an unfinished payment', () => {
    const payments = [{status: 'pending'}];

    expect(
      mapCheckout('checkout:1', {status: 'CANCELED'}, payments).status,
    ).toBe('pending');
  });
});

describe('braintree', () => {
  test('a complete context without a transaction is pending', () => {
    const context = {id: '1', contextStatus: 'COMPLETE', transaction: null};

    expect(mapContext(context, 5000).status).toBe('pending');
  });

  test.each(['50', '50.00', '50.000'])('amount %s is 5000 cents', value => {
    const transaction = {id: '1', status: 'SETTLING', amount: {value}};

    expect(mapTransaction(transaction, 5000).status).toBe('succeeded');
  });

  test("a gateway rejection omits the bank's approval message", () => {
    const transaction = {
      id: '1',
      status: 'GATEWAY_REJECTED',
      processorAuthorizationResponse: {message: 'Approved'},
    };

    expect(mapTransaction(transaction, 5000)).toMatchObject({
      failureCode: 'declined',
      failureMessage: null,
    });
  });

  test('a key whose first request met a server error is an unknown outcome', () => {
    const error = {
      message: 'Server error.',
      extensions: {errorClass: 'VALIDATION', legacyCode: '915235'},
    };

    expect(() => mapError(error, true)).toThrow(ProcessorError);
  });
});
