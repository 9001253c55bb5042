import {afterEach, describe, expect, test, vi} from 'vitest';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {CHECKOUT_START_TIMEOUT_MS} from '../../src/processors/square/squareProcessor.ts';
import {AMOUNT_CENTS, createAccount} from './contractFixtures.ts';

afterEach(() => vi.useRealTimers());

describe.each(PROCESSOR_NAMES)('%s reader payments', psp => {
  test('an approval succeeds with the brand and last four digits', async () => {
    const {payByReader} = createAccount(psp);

    expect(await payByReader()).toMatchObject({
      status: 'succeeded',
      cardBrand: 'Visa',
      cardLast4: '4242',
    });
  });

  test('the charge carries the amount and our payment id', async () => {
    const {merchant, createReaderRequest, payByReader} = createAccount(psp);
    const request = {...createReaderRequest(), amountCents: 1005};

    const {pspRef} = await payByReader(request);

    expect(merchant.listCharges()).toMatchObject([
      {pspRef, paymentId: request.paymentId, amountCents: 1005},
    ]);
  });

  test('the pspRef of a success can be read again', async () => {
    const {processor, createReaderRequest, payByReader} = createAccount(psp);
    const request = createReaderRequest();
    const outcome = await payByReader(request);

    expect(
      await processor.getPaymentStatus({...request, pspRef: outcome.pspRef}),
    ).toEqual(outcome);
  });

  test('a payment is pending while the reader waits for a card', async () => {
    const {payByReader} = createAccount(psp, {readerOutcome: 'wait'});

    expect((await payByReader()).status).toBe('pending');
  });

  test('a decline fails with an explanation', async () => {
    const {payByReader} = createAccount(psp, {readerOutcome: 'decline'});

    expect(await payByReader()).toMatchObject({
      status: 'failed',
      failureCode: 'declined',
      failureMessage: expect.stringMatching(/insufficient funds/i),
    });
  });

  test('a decline reads the same on a later poll', async () => {
    const {processor, startPayment} = createAccount(psp, {
      readerOutcome: 'decline',
    });
    const payment = await startPayment();
    const outcome = await processor.getPaymentStatus(payment);

    expect(await processor.getPaymentStatus(payment)).toEqual(outcome);
  });

  test('a new payment succeeds after a decline', async () => {
    const {merchant, payByReader} = createAccount(psp);
    merchant.configureNext({readerOutcome: 'decline'});
    await payByReader();

    expect((await payByReader()).status).toBe('succeeded');
    expect(merchant.listCharges()).toHaveLength(1);
  });

  test('an unknown reader fails as reader_not_found', async () => {
    const {createReaderRequest, payByReader} = createAccount(psp);

    expect(
      await payByReader({...createReaderRequest(), readerId: 'tmr_unknown'}),
    ).toMatchObject({status: 'failed', failureCode: 'reader_not_found'});
  });

  test('cancelling a waiting payment clears the reader', async () => {
    const {merchant, processor, startPayment} = createAccount(psp, {
      readerOutcome: 'wait',
    });

    const outcome = await processor.cancelPayment(await startPayment());

    expect(outcome).toMatchObject({status: 'failed', failureCode: 'cancelled'});
    expect(merchant.listWaitingPayments()).toEqual([]);
  });

  test('a cancel during authorization leaves the payment pending', async () => {
    const {processor, startPayment} = createAccount(psp, {
      readerOutcome: 'authorize',
    });

    const outcome = await processor.cancelPayment(await startPayment());

    expect(outcome.status).toBe('pending');
  });

  test('a cancel after the approval returns the success', async () => {
    const {processor, startPayment} = createAccount(psp);

    const outcome = await processor.cancelPayment(await startPayment());

    expect(outcome.status).toBe('succeeded');
  });

  test('cancelling an ended payment leaves the next one on the reader', async () => {
    const {processor, startPayment} = createAccount(psp, {
      readerOutcome: 'wait',
    });
    const firstPayment = await startPayment();
    await processor.cancelPayment(firstPayment);
    const secondPayment = await startPayment();

    await processor.cancelPayment(firstPayment);

    const outcome = await processor.getPaymentStatus(secondPayment);
    expect(outcome.status).toBe('pending');
  });

  test('polling a cancelled payment finds a late success', async () => {
    const {merchant, processor, startPayment} = createAccount(psp, {
      readerOutcome: 'wait',
    });
    const payment = await startPayment();
    const {pspRef} = await processor.cancelPayment(payment);

    merchant.approvePayment(payment.paymentId);

    expect(
      await processor.getPaymentStatus({...payment, pspRef}),
    ).toMatchObject({
      status: 'succeeded',
      pspRef: merchant.listCharges()[0].pspRef,
    });
  });
});

describe.each(['reader_offline', 'reader_busy'])('%s', failureCode => {
  test.each(['stripe', 'paypal'])('%s fails at once', async psp => {
    const {payByReader} = createAccount(psp, {readerOutcome: failureCode});

    expect(await payByReader()).toMatchObject({status: 'failed', failureCode});
  });

  test('square fails when the checkout has not started in time', async () => {
    const {processor, startPayment} = createAccount('square', {
      readerOutcome: failureCode,
    });
    const payment = await startPayment();

    vi.setSystemTime(Date.now() + CHECKOUT_START_TIMEOUT_MS + 1);

    expect(await processor.getPaymentStatus(payment)).toMatchObject({
      status: 'failed',
      failureCode,
    });
  });
});

test('square keeps a started checkout past the start timeout', async () => {
  const {processor, startPayment} = createAccount('square', {
    readerOutcome: 'wait',
  });
  const payment = await startPayment();

  vi.setSystemTime(Date.now() + CHECKOUT_START_TIMEOUT_MS + 1);

  expect((await processor.getPaymentStatus(payment)).status).toBe('pending');
});

test.each(['square', 'paypal'])(
  '%s does not accept a charge for another amount',
  async psp => {
    const {processor, startPayment} = createAccount(psp);
    const payment = await startPayment();

    await expect(
      processor.getPaymentStatus({...payment, amountCents: AMOUNT_CENTS + 1}),
    ).rejects.toMatchObject({mayHaveTakenEffect: true});
  },
);

test('stripe cancels the intent of a declined payment', async () => {
  const {merchant, payByReader} = createAccount('stripe', {
    readerOutcome: 'decline',
  });

  const {pspRef} = await payByReader();

  expect(merchant.gateway.payments.get(pspRef).isCancelled).toBe(true);
});

test('stripe fails a payment that another replaced on the reader', async () => {
  const {processor, startPayment} = createAccount('stripe', {
    readerOutcome: 'wait',
  });
  const replacedPayment = await startPayment();
  await startPayment();

  const outcome = await processor.getPaymentStatus(replacedPayment);

  expect(outcome.status).toBe('failed');
});
