import {describe, expect, test} from 'vitest';
import {createFakeCardToken} from '../../dev/processors/fakeCardToken.ts';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {createAccount, createCardRequest} from './contractFixtures.ts';

describe.each(PROCESSOR_NAMES)('%s manual card entry', psp => {
  test('an approved token succeeds with the brand and last four digits', async () => {
    const {processor} = createAccount(psp);
    const card = {brand: 'mastercard', last4: '4444'};
    const request = createCardRequest(createFakeCardToken('approve', card));

    expect(await processor.chargeCardToken(request)).toMatchObject({
      status: 'succeeded',
      cardBrand: 'Mastercard',
      cardLast4: '4444',
    });
  });

  test('a declined token fails with an explanation', async () => {
    const {processor} = createAccount(psp);
    const request = createCardRequest(createFakeCardToken('decline'));

    expect(await processor.chargeCardToken(request)).toMatchObject({
      status: 'failed',
      failureCode: 'declined',
      failureMessage: expect.stringMatching(/insufficient funds/i),
    });
  });

  test('a token cannot pay a second payment', async () => {
    const {processor} = createAccount(psp);
    const cardToken = createFakeCardToken();
    await processor.chargeCardToken(createCardRequest(cardToken));

    expect(
      await processor.chargeCardToken(createCardRequest(cardToken)),
    ).toMatchObject({status: 'failed', failureCode: 'processor_rejected'});
  });

  test('the minimum amount is charged exactly', async () => {
    const {merchant, processor} = createAccount(psp);
    const amountCents = processor.minimumChargeCents;

    await processor.chargeCardToken({...createCardRequest(), amountCents});

    expect(merchant.listCharges()).toMatchObject([{amountCents}]);
  });

  test('a cancel after the charge returns the success', async () => {
    const {processor} = createAccount(psp);
    const request = createCardRequest();
    const outcome = await processor.chargeCardToken(request);

    expect(
      await processor.cancelPayment({
        ...request,
        readerId: null,
        pspRef: outcome.pspRef,
      }),
    ).toEqual(outcome);
  });
});
