import {randomBytes} from 'node:crypto';
import type {CardForm, CardFormRequest} from '../paymentProcessor.ts';
import {CARD_FORM_COLORS, CARD_FORM_STYLES} from './cardFormStyles.ts';

export interface CardFormDefinition {
  /** Completes the sentence "Card details go straight to". */
  recipientName: string;
  fieldsHtml: string;
  extraStyles?: string;
  scriptUrls: string[];
  /**
   * Browser source that defines `async function mountFields(config, colors)`.
   * It resolves to an async function that returns a card token, or throws an
   * error whose message is shown to the operator.
   */
  mountScript: string;
  /** Public values, passed to `mountFields`. */
  config: Record<string, string | number>;
  /** Browser expression for the function that delivers a message to the app. */
  postMessageScript?: string;
  /** Content Security Policy sources by directive, besides the page's nonce. */
  allowedSources: Record<string, string[]>;
}

const POST_TO_WEB_VIEW = 'json => window.ReactNativeWebView.postMessage(json)';

const FORM_SCRIPT = `
const submitButton = document.getElementById('submit');
const errorText = document.getElementById('error');
const chargeLabel = submitButton.dataset.label;
const isDark = matchMedia('(prefers-color-scheme: dark)').matches;

function setButton(label, isEnabled) {
  submitButton.textContent = label;
  submitButton.disabled = !isEnabled;
}

async function submitCard(createToken) {
  errorText.textContent = '';
  setButton('Charging…', false);
  try {
    postToApp(JSON.stringify({type: 'token', token: await createToken()}));
  } catch (error) {
    errorText.textContent = error.message;
    setButton(chargeLabel, true);
  }
}

mountFields(config, isDark ? palettes.dark : palettes.light).then(
  createToken => {
    document.forms[0].addEventListener('submit', event => {
      event.preventDefault();
      if (!submitButton.disabled) submitCard(createToken);
    });
    setButton(chargeLabel, true);
  },
  () => {
    const message = 'The card form could not load. Check the connection and try again.';
    errorText.textContent = message;
    setButton(chargeLabel, false);
    postToApp(JSON.stringify({type: 'error', message}));
  },
);`;

function serializeForScript(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}

function createContentSecurityPolicy(
  nonce: string,
  allowedSources: CardFormDefinition['allowedSources'],
): string {
  const nonceSource = `'nonce-${nonce}'`;
  const styleSources = allowedSources['style-src'] ?? [];
  const directives = {
    'default-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'none'"],
    'frame-ancestors': ["'none'"],
    ...allowedSources,
    'font-src': ['data:', ...(allowedSources['font-src'] ?? [])],
    'script-src': [nonceSource, ...(allowedSources['script-src'] ?? [])],
    // Browsers ignore 'unsafe-inline' in a directive that has a nonce.
    'style-src': styleSources.includes("'unsafe-inline'")
      ? styleSources
      : [nonceSource, ...styleSources],
  };
  return Object.entries(directives)
    .map(([name, sources]) => `${name} ${sources.join(' ')}`)
    .join('; ');
}

/** Renders the page that the app shows in a WebView for manual card entry. */
export function renderCardForm(
  definition: CardFormDefinition,
  {amountCents, currency}: CardFormRequest,
): CardForm {
  const nonce = randomBytes(16).toString('base64');
  const amount = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
  }).format(amountCents / 100);
  const scriptTags = definition.scriptUrls.map(
    url => `<script nonce="${nonce}" src="${url}"></script>`,
  );
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Enter card</title>
<style nonce="${nonce}">${CARD_FORM_STYLES}${definition.extraStyles ?? ''}</style>
</head>
<body>
<form autocomplete="off" novalidate aria-label="Card details">
${definition.fieldsHtml}
<p id="error" role="alert"></p>
<p class="note">
<svg viewBox="0 0 24 24" aria-hidden="true"><rect x="4" y="10" width="16" height="11" rx="3"/><path d="M8 10V7a4 4 0 0 1 8 0v3"/></svg>
Card details go straight to ${definition.recipientName}.
</p>
<button id="submit" data-label="Charge ${amount}" disabled>Loading…</button>
</form>
${scriptTags.join('\n')}
<script nonce="${nonce}">
const config = ${serializeForScript(definition.config)};
const palettes = ${serializeForScript(CARD_FORM_COLORS)};
const postToApp = ${definition.postMessageScript ?? POST_TO_WEB_VIEW};
${definition.mountScript}
${FORM_SCRIPT}
</script>
</body>
</html>`;
  return {
    html,
    contentSecurityPolicy: createContentSecurityPolicy(
      nonce,
      definition.allowedSources,
    ),
  };
}
