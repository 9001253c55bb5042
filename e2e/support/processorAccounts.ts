import type {ConsoleDriver} from './ConsoleDriver.ts';

const FIELD_LABELS = {
  stripe: {
    secretKey: 'Secret or restricted key',
    publishableKey: 'Publishable key',
    locationId: 'Terminal location ID',
  },
  square: {
    accessToken: 'Access token',
    applicationId: 'Application ID',
    locationId: 'Location ID',
  },
  paypal: {
    publicKey: 'Braintree public key',
    privateKey: 'Braintree private key',
    merchantAccountId: 'Merchant account ID',
    locationId: 'In-store location ID',
  },
};

/** Enters a fake merchant's credentials in the console and returns the account's card. */
export async function addProcessorAccount(
  admin: ConsoleDriver,
  name: string,
  credentials,
) {
  await admin.getButton('Add account').click();
  await admin.page.getByRole('radio', {name: credentials.psp}).click();
  if (credentials.environment === 'sandbox') {
    await admin.chooseOption('Environment', 'Sandbox');
  }
  const values = Object.entries(FIELD_LABELS[credentials.psp]).map(
    ([field, label]) => [label, credentials[field]],
  );
  await admin.submitDialog({
    'Account name': name,
    ...Object.fromEntries(values),
  });
  return admin.page.getByRole('region', {name});
}
