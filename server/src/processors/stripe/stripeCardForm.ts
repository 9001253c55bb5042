import {renderCardForm} from '../cardForm/renderCardForm.ts';
import type {StripeCredentials} from '../credentials.ts';
import type {CardForm, CardFormRequest} from '../paymentProcessor.ts';

const STRIPE_JS_ORIGINS = ['https://js.stripe.com', 'https://*.js.stripe.com'];

const MOUNT_SCRIPT = `
async function mountFields(config, colors) {
  const stripe = Stripe(config.publishableKey);
  const elements = stripe.elements({
    mode: 'payment',
    amount: config.amountCents,
    currency: config.currency,
    captureMethod: 'automatic',
    allowedPaymentMethodTypes: ['card'],
    appearance: {
      variables: {
        colorPrimary: colors.accent,
        colorBackground: colors.surface,
        colorText: colors.text,
        colorTextSecondary: colors.textSecondary,
        colorTextPlaceholder: colors.textSecondary,
        colorDanger: colors.danger,
        borderRadius: '12px',
        fontFamily: 'Inter, system-ui, sans-serif',
      },
      rules: {
        '.Input': {padding: '16px', borderColor: colors.border, boxShadow: 'none'},
        '.Label': {
          color: colors.textSecondary,
          fontSize: '11px',
          fontWeight: '800',
          letterSpacing: '1px',
          textTransform: 'uppercase',
        },
      },
    },
  });
  const paymentElement = elements.create('payment', {
    wallets: {applePay: 'never', googlePay: 'never', link: 'never'},
  });
  await new Promise((resolve, reject) => {
    paymentElement.on('ready', resolve);
    paymentElement.on('loaderror', reject);
    paymentElement.mount('#card');
  });
  return async () => {
    const validation = await elements.submit();
    if (validation.error) throw validation.error;
    const {confirmationToken, error} = await stripe.createConfirmationToken({elements});
    if (error) throw error;
    return confirmationToken.id;
  };
}`;

export function createStripeCardForm(
  {publishableKey}: StripeCredentials,
  request: CardFormRequest,
): CardForm {
  return renderCardForm(
    {
      recipientName: 'Stripe',
      fieldsHtml: '<div id="card"></div>',
      scriptUrls: ['https://js.stripe.com/endive/stripe.js'],
      mountScript: MOUNT_SCRIPT,
      config: {
        publishableKey,
        amountCents: request.amountCents,
        currency: request.currency.toLowerCase(),
      },
      allowedSources: {
        'script-src': STRIPE_JS_ORIGINS,
        'frame-src': [...STRIPE_JS_ORIGINS, 'https://hooks.stripe.com'],
        'connect-src': ['https://api.stripe.com'],
      },
    },
    request,
  );
}
