import {describe, expect, test} from 'vitest';
import {INVALID_PAIRING_CODE} from '../../dev/processors/fakeProtocol.ts';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {createAccount} from './contractFixtures.ts';

describe.each(PROCESSOR_NAMES)('%s readers', psp => {
  test('readers are listed with their labels and status', async () => {
    const {merchant, processor} = createAccount(psp);

    expect(await processor.listReaders()).toEqual([
      {
        id: merchant.readers[0].id,
        label: 'North Door reader',
        status: 'online',
      },
    ]);
  });

  test('an offline reader is listed as offline', async () => {
    const {processor, startPayment} = createAccount(psp, {
      readerOutcome: 'reader_offline',
    });
    await startPayment();

    expect(await processor.listReaders()).toMatchObject([{status: 'offline'}]);
  });
});

describe.each(['stripe', 'paypal'])('%s pairing', psp => {
  test('a valid code pairs the reader', async () => {
    const {processor} = createAccount(psp);

    expect(
      await processor.pairReader({label: 'Booth 2', pairingCode: 'red-fox'}),
    ).toMatchObject({
      status: 'paired',
      reader: {label: 'Booth 2'},
    });
  });

  test.each([INVALID_PAIRING_CODE, null])(
    'code %s fails with an explanation',
    async pairingCode => {
      const {processor} = createAccount(psp);

      expect(
        await processor.pairReader({label: 'Booth 2', pairingCode}),
      ).toEqual({
        status: 'failed',
        failureMessage: expect.stringContaining('code'),
      });
    },
  );
});

test('square pairing returns a code to type on the terminal', async () => {
  const {processor} = createAccount('square');

  expect(
    await processor.pairReader({label: 'Booth 2', pairingCode: null}),
  ).toEqual({
    status: 'awaiting_device',
    deviceCode: expect.stringMatching(/^[A-Z]{6}$/),
  });
});
