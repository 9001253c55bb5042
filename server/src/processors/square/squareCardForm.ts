import {formatDecimalAmount} from '../amounts.ts';
import {renderCardForm} from '../cardForm/renderCardForm.ts';
import type {SquareCredentials} from '../credentials.ts';
import type {CardForm, CardFormRequest} from '../paymentProcessor.ts';

const ORIGINS = {
  production: {
    sdk: 'https://web.squarecdn.com',
    tokenization: 'https://pci-connect.squareup.com',
  },
  sandbox: {
    sdk: 'https://sandbox.web.squarecdn.com',
    tokenization: 'https://pci-connect.squareupsandbox.com',
  },
};

const MOUNT_SCRIPT = `
async function mountFields(config, colors) {
  const card = await Square.payments(config.applicationId, config.locationId).card({
    style: {
      input: {backgroundColor: colors.surface, color: colors.text, fontSize: '16px'},
      'input::placeholder': {color: colors.textSecondary},
      'input.is-error': {color: colors.danger},
      '.input-container': {borderColor: colors.border, borderRadius: '12px'},
      '.input-container.is-focus': {borderColor: colors.accent},
      '.input-container.is-error': {borderColor: colors.danger},
      '.message-text': {color: colors.textSecondary},
      '.message-icon': {color: colors.textSecondary},
      '.message-text.is-error': {color: colors.danger},
      '.message-icon.is-error': {color: colors.danger},
    },
  });
  await card.attach('#card');
  return async () => {
    const result = await card.tokenize({
      amount: config.amount,
      currencyCode: config.currency,
      intent: 'CHARGE',
      billingContact: {},
      customerInitiated: true,
      sellerKeyedIn: true,
    });
    if (result.status !== 'OK') {
      throw new Error(result.errors?.[0]?.message ?? 'Check the card details and try again.');
    }
    return result.token;
  };
}`;

export function createSquareCardForm(
  {environment, applicationId, locationId}: SquareCredentials,
  request: CardFormRequest,
): CardForm {
  const {sdk, tokenization} = ORIGINS[environment];
  return renderCardForm(
    {
      recipientName: 'Square',
      fieldsHtml:
        '<div><span class="label">Card details</span><div id="card"></div></div>',
      scriptUrls: [`${sdk}/v1/square.js`],
      mountScript: MOUNT_SCRIPT,
      config: {
        applicationId,
        locationId,
        amount: formatDecimalAmount(request.amountCents),
        currency: request.currency,
      },
      allowedSources: {
        'script-src': [sdk],
        'frame-src': [sdk],
        'img-src': [sdk, 'data:'],
        'connect-src': [sdk, tokenization],
        // The SDK inserts style elements without a nonce.
        'style-src': [sdk, "'unsafe-inline'"],
        'font-src': [
          'https://square-fonts-production-f.squarecdn.com',
          'https://d1g145x70srn7h.cloudfront.net',
        ],
      },
    },
    request,
  );
}
