import {createHash, randomUUID} from 'node:crypto';
import type {ProcessorCredentials} from '../../src/processors/credentials.ts';
import type {ProcessorName} from '../../src/processors/paymentProcessor.ts';

const ID_PREFIXES = {
  stripe: {reader: 'tmr_', payment: 'pi_', refund: 're_'},
  square: {reader: 'sqd', payment: 'sqp', refund: 'sqr'},
  paypal: {reader: 'btd', payment: 'btt', refund: 'btr'},
};

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 20);
}

/** Random, so that ids stay unique in a database that outlives the fakes. */
export function createFakeId(
  psp: ProcessorName,
  kind: 'payment' | 'refund',
): string {
  return ID_PREFIXES[psp][kind] + randomUUID().replaceAll('-', '');
}

export function deriveReaderId(
  psp: ProcessorName,
  merchantName: string,
  label: string,
): string {
  return ID_PREFIXES[psp].reader + hashText(`${merchantName}/${label}`);
}

export function deriveCredentials(
  psp: ProcessorName,
  merchantName: string,
): ProcessorCredentials {
  const hash = hashText(merchantName);
  switch (psp) {
    case 'stripe':
      return {
        psp,
        secretKey: `sk_fake_${hash}`,
        publishableKey: `pk_fake_${hash}`,
        locationId: `tml_${hash}`,
      };
    case 'square':
      return {
        psp,
        environment: 'sandbox',
        accessToken: `fake-access-token-${hash}`,
        applicationId: `fake-application-${hash}`,
        locationId: `L${hash}`,
      };
    case 'paypal':
      return {
        psp,
        environment: 'sandbox',
        publicKey: `fake-public-${hash}`,
        privateKey: `fake-private-${hash}`,
        merchantAccountId: `account-${hash}`,
        locationId: `location-${hash}`,
      };
  }
}

/** Returns the Authorization header that the processor expects for `credentials`. */
export function getAuthorization(credentials: ProcessorCredentials): string {
  switch (credentials.psp) {
    case 'stripe':
      return `Bearer ${credentials.secretKey}`;
    case 'square':
      return `Bearer ${credentials.accessToken}`;
    case 'paypal':
      return `Basic ${btoa(`${credentials.publicKey}:${credentials.privateKey}`)}`;
  }
}
