import {Type, type Static} from 'typebox';

function createValueSchema(prefixPattern = '') {
  return Type.String({pattern: `^${prefixPattern}[!-~]+$`, maxLength: 500});
}

const Environment = Type.Enum(['sandbox', 'production']);

/** The key prefix (`sk_test_`, `sk_live_`) selects Stripe's environment. */
export const StripeCredentials = Type.Object(
  {
    psp: Type.Literal('stripe'),
    secretKey: createValueSchema('[sr]k_'),
    publishableKey: createValueSchema('pk_'),
    locationId: createValueSchema('tml_'),
  },
  {additionalProperties: false},
);
export type StripeCredentials = Static<typeof StripeCredentials>;

export const SquareCredentials = Type.Object(
  {
    psp: Type.Literal('square'),
    environment: Environment,
    accessToken: createValueSchema(),
    applicationId: createValueSchema(),
    locationId: createValueSchema(),
  },
  {additionalProperties: false},
);
export type SquareCredentials = Static<typeof SquareCredentials>;

/** PayPal's in-person payments run on a Braintree gateway account. */
export const PayPalCredentials = Type.Object(
  {
    psp: Type.Literal('paypal'),
    environment: Environment,
    publicKey: createValueSchema(),
    privateKey: createValueSchema(),
    merchantAccountId: createValueSchema(),
    locationId: createValueSchema(),
  },
  {additionalProperties: false},
);
export type PayPalCredentials = Static<typeof PayPalCredentials>;

export const ProcessorCredentials = Type.Union([
  StripeCredentials,
  SquareCredentials,
  PayPalCredentials,
]);
export type ProcessorCredentials = Static<typeof ProcessorCredentials>;
