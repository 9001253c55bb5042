import {inspect} from 'node:util';
import {describe, expect, test} from 'vitest';
import {deriveCredentials} from '../../dev/processors/fakeIdentifiers.ts';
import {startFakeProcessors} from '../../dev/processors/startFakeProcessors.ts';
import {createProcessor} from '../../src/processors/createProcessor.ts';
import {
  PROCESSOR_NAMES,
  ProcessorError,
} from '../../src/processors/paymentProcessor.ts';
import {
  createAccount,
  createCardRequest,
  createRefundRequest,
  fakes,
} from './contractFixtures.ts';

/** Sends `request` while responses are dropped, and returns its outcome or error. */
async function sendWithLostResponse(merchant, sendRequest) {
  merchant.configure({fault: 'drop_response'});
  const result = await sendRequest().catch(error => error);
  merchant.configure({fault: null});
  return result;
}

function isUnknownOutcome(result) {
  return result instanceof ProcessorError
    ? result.mayHaveTakenEffect
    : result.status === 'pending';
}

describe.each(PROCESSOR_NAMES)('%s after a lost response', psp => {
  test('a resent reader payment charges once', async () => {
    const {merchant, processor, createReaderRequest, payByReader} =
      createAccount(psp);
    const request = createReaderRequest();
    const firstResult = await sendWithLostResponse(merchant, () =>
      processor.startReaderPayment(request),
    );

    expect(firstResult).toSatisfy(isUnknownOutcome);
    expect((await payByReader(request)).status).toBe('succeeded');
    expect(merchant.listCharges()).toHaveLength(1);
  });

  test('a resent card payment charges once', async () => {
    const {merchant, processor, payByCard} = createAccount(psp);
    const request = createCardRequest();
    const firstResult = await sendWithLostResponse(merchant, () =>
      processor.chargeCardToken(request),
    );

    expect(firstResult).toSatisfy(isUnknownOutcome);
    expect((await payByCard(request)).status).toBe('succeeded');
    expect(merchant.listCharges()).toHaveLength(1);
  });

  test.each([1000, 5000])(
    'a resent refund of %i cents is paid once',
    async amountCents => {
      const {merchant, processor, payByCard} = createAccount(psp);
      const request = createRefundRequest(
        (await payByCard()).pspRef,
        amountCents,
      );
      const firstResult = await sendWithLostResponse(merchant, () =>
        processor.refundPayment(request),
      );

      expect(firstResult).toSatisfy(isUnknownOutcome);
      expect((await processor.refundPayment(request)).status).toBe('succeeded');
      expect(merchant.listRefunds()).toMatchObject([{amountCents}]);
    },
  );

  test('a resend does not prompt the reader for a cancelled payment', async () => {
    const {
      merchant,
      processor,
      createReaderRequest,
      startPayment,
      payByReader,
    } = createAccount(psp, {readerOutcome: 'wait'});
    const request = createReaderRequest();
    await processor.cancelPayment(await startPayment(request));

    expect((await payByReader(request)).status).toBe('failed');
    expect(merchant.listWaitingPayments()).toEqual([]);
  });

  test('concurrent sends of one card payment charge once', async () => {
    const {merchant, payByCard} = createAccount(psp);
    const request = createCardRequest();

    await Promise.all([payByCard(request), payByCard(request)]);

    expect(merchant.listCharges()).toHaveLength(1);
  });
});

describe.each(PROCESSOR_NAMES)('%s errors', psp => {
  test('an idempotency conflict may have taken effect', async () => {
    const {payByCard} = createAccount(psp, {fault: 'idempotency_conflict'});

    await expect(payByCard()).rejects.toMatchObject({mayHaveTakenEffect: true});
  });

  test('a payment id reused with another amount may have taken effect', async () => {
    const {payByReader, createReaderRequest} = createAccount(psp);
    const request = createReaderRequest();
    await payByReader(request);

    await expect(
      payByReader({...request, amountCents: 700}),
    ).rejects.toMatchObject({mayHaveTakenEffect: true});
  });

  test('a rate-limited payment has not taken effect', async () => {
    const {payByReader} = createAccount(psp, {fault: 'rate_limit'});

    await expect(payByReader()).rejects.toMatchObject({
      mayHaveTakenEffect: false,
    });
  });

  test('a refused connection has not taken effect', async () => {
    const closedFakes = await startFakeProcessors();
    const {credentials} = closedFakes.createMerchant({psp});
    await closedFakes.close();
    const processor = createProcessor(credentials, closedFakes.endpoints);

    await expect(
      processor.chargeCardToken(createCardRequest()),
    ).rejects.toMatchObject({mayHaveTakenEffect: false});
  });

  test('an outage during polling is an error, not a failed payment', async () => {
    const {merchant, processor, startPayment} = createAccount(psp);
    const payment = await startPayment();
    merchant.configure({fault: 'outage'});

    await expect(processor.getPaymentStatus(payment)).rejects.toThrow(
      ProcessorError,
    );
  });

  test('a request that hangs times out', async () => {
    const {merchant} = createAccount(psp, {fault: 'hang'});
    const processor = createProcessor(merchant.credentials, {
      ...fakes.endpoints,
      timeoutMs: 50,
    });

    await expect(
      processor.chargeCardToken(createCardRequest()),
    ).rejects.toThrow(ProcessorError);
  });

  test('wrong credentials are an authentication failure', async () => {
    const processor = createProcessor(
      deriveCredentials(psp, 'Unknown'),
      fakes.endpoints,
    );

    await expect(processor.listReaders()).rejects.toMatchObject({
      isAuthenticationFailure: true,
    });
  });

  test('an error contains no credentials', async () => {
    const credentials = deriveCredentials(psp, 'Unknown');
    const secret =
      credentials.secretKey ??
      credentials.accessToken ??
      credentials.privateKey;

    const error = await createProcessor(credentials, fakes.endpoints)
      .listReaders()
      .catch(reason => reason);

    expect(inspect(error, {depth: null})).not.toContain(secret);
  });
});

test.each(['square', 'paypal'])(
  '%s: a charge sent during an outage may have taken effect',
  async psp => {
    const {payByCard} = createAccount(psp, {fault: 'outage'});

    await expect(payByCard()).rejects.toMatchObject({mayHaveTakenEffect: true});
  },
);
