import type {Schemas} from '../../api/client.ts';
import {
  CREDENTIAL_FIELDS,
  type CredentialField,
  type Credentials,
} from './processors.ts';

export interface AccountFormValues {
  name: string;
  psp: Schemas['ProcessorName'];
  hasCredentials: boolean;
  environment: 'production' | 'sandbox';
  /** Each processor's fields, so that switching between them loses nothing. */
  typed: Record<Schemas['ProcessorName'], Record<string, string>>;
}

function createEmptyFields(psp: Schemas['ProcessorName']) {
  return Object.fromEntries(CREDENTIAL_FIELDS[psp].map(({name}) => [name, '']));
}

export function createInitialValues(
  account?: Schemas['ProcessorAccount'],
): AccountFormValues {
  return {
    name: account?.name ?? '',
    psp: account?.psp ?? 'stripe',
    hasCredentials: !account,
    environment: 'production',
    typed: {
      stripe: createEmptyFields('stripe'),
      square: createEmptyFields('square'),
      paypal: createEmptyFields('paypal'),
    },
  };
}

function validateCredential(value: string, {prefixes = ['']}: CredentialField) {
  if (!/^[!-~]{1,500}$/.test(value)) {
    return 'Paste this value from the processor’s dashboard.';
  }
  return prefixes.some(prefix => value.startsWith(prefix))
    ? null
    : `This value starts with ${prefixes.join(' or ')}.`;
}

export function validateAccount({
  name,
  psp,
  hasCredentials,
  typed,
}: AccountFormValues) {
  const errors: Record<string, string | null> = {
    name: name.trim() ? null : 'Enter a name.',
  };
  for (const field of hasCredentials ? CREDENTIAL_FIELDS[psp] : []) {
    errors[`typed.${psp}.${field.name}`] = validateCredential(
      typed[psp][field.name]?.trim() ?? '',
      field,
    );
  }
  return errors;
}

export function createCredentials({
  psp,
  environment,
  typed,
}: AccountFormValues): Credentials {
  const fields = Object.entries(typed[psp]).map(([name, value]) => [
    name,
    value.trim(),
  ]);
  // A Stripe key selects its own environment.
  return {
    psp,
    ...(psp !== 'stripe' && {environment}),
    ...Object.fromEntries(fields),
  };
}
