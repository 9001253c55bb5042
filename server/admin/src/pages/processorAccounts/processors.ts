import type {Schemas} from '../../api/client.ts';

export const PROCESSOR_LABELS: Record<Schemas['ProcessorName'], string> = {
  stripe: 'Stripe',
  square: 'Square',
  paypal: 'PayPal',
};

export type Credentials = Schemas['NewProcessorAccount']['credentials'];

export interface CredentialField<Name = string> {
  name: Name;
  label: string;
  /** The accepted beginnings of the value, where the processor defines them. */
  prefixes?: string[];
  isSecret?: boolean;
}

export const CREDENTIAL_FIELDS: {
  [Psp in Credentials['psp']]: CredentialField<
    keyof Extract<Credentials, {psp: Psp}>
  >[];
} = {
  stripe: [
    {
      name: 'secretKey',
      label: 'Secret or restricted key',
      prefixes: ['sk_', 'rk_'],
      isSecret: true,
    },
    {name: 'publishableKey', label: 'Publishable key', prefixes: ['pk_']},
    {name: 'locationId', label: 'Terminal location ID', prefixes: ['tml_']},
  ],
  square: [
    {name: 'accessToken', label: 'Access token', isSecret: true},
    {name: 'applicationId', label: 'Application ID'},
    {name: 'locationId', label: 'Location ID'},
  ],
  paypal: [
    {name: 'publicKey', label: 'Braintree public key'},
    {name: 'privateKey', label: 'Braintree private key', isSecret: true},
    {name: 'merchantAccountId', label: 'Merchant account ID'},
    {name: 'locationId', label: 'In-store location ID'},
  ],
};
