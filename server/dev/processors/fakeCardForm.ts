import {renderCardForm} from '../../src/processors/cardForm/renderCardForm.ts';
import type {
  CardForm,
  CardFormRequest,
} from '../../src/processors/paymentProcessor.ts';

const FIELDS_HTML = `
<div class="fields">
  <label class="wide"><span class="label">Card number</span>
    <input id="number" class="input" inputmode="numeric" placeholder="1234 1234 1234 1234"></label>
  <label><span class="label">Expiry</span>
    <input id="expiry" class="input" inputmode="numeric" placeholder="MM / YY"></label>
  <label><span class="label">Security code</span>
    <input id="code" class="input" inputmode="numeric" maxlength="4" placeholder="CVC"></label>
  <div class="wide" role="group" aria-labelledby="test-cards">
    <span id="test-cards" class="label">Test cards</span>
    <div class="chips">
      <button type="button" class="chip" value="4242424242424242">Visa approves</button>
      <button type="button" class="chip" value="4000000000000002">Visa declines</button>
      <button type="button" class="chip" value="5555555555554444">Mastercard approves</button>
    </div>
  </div>
</div>`;

const STYLES = `
.chips { display: flex; flex-wrap: wrap; gap: 8px; }
.chip {
  height: 44px; padding: 0 16px; border: 1px solid var(--border); border-radius: 22px;
  background: var(--surface); color: var(--text); font-size: 14px; font-weight: 700;
}`;

/** Produces tokens in the format that `parseFakeCardToken` reads. */
const MOUNT_SCRIPT = String.raw`
async function mountFields() {
  const tokenPrefixes = {
    4242424242424242: 'fake_approve_visa_4242',
    5555555555554444: 'fake_approve_mastercard_4444',
    4000000000000002: 'fake_decline_visa_0002',
  };
  const inputs = [...document.querySelectorAll('input')];
  const [number, expiry, code] = inputs;
  const getDigits = input => input.value.replace(/\D/g, '');

  function formatFields() {
    number.value = getDigits(number).slice(0, 16).replace(/(\d{4})(?=\d)/g, '$1 ');
    expiry.value = getDigits(expiry).slice(0, 4).replace(/(\d\d)(?=\d)/, '$1 / ');
    code.value = getDigits(code);
    inputs.forEach(input => input.removeAttribute('aria-invalid'));
    document.getElementById('error').textContent = '';
  }

  function requireValid(input, isValid, message) {
    if (isValid) return;
    input.setAttribute('aria-invalid', 'true');
    input.focus();
    throw new Error(message);
  }

  inputs.forEach(input => input.addEventListener('input', formatFields));
  for (const chip of document.querySelectorAll('.chip')) {
    chip.addEventListener('click', () => {
      number.value = chip.value;
      expiry.value = '12' + ((new Date().getFullYear() + 3) % 100);
      code.value = '123';
      formatFields();
    });
  }

  return async () => {
    const tokenPrefix = tokenPrefixes[getDigits(number)];
    requireValid(number, tokenPrefix, 'Use one of the test cards.');
    requireValid(expiry, /^(0[1-9]|1[0-2])\d\d$/.test(getDigits(expiry)), 'Enter the expiry as MM / YY.');
    requireValid(code, code.value.length >= 3, 'Enter the 3-digit security code.');
    return tokenPrefix + '_x' + Math.random().toString(36).slice(2);
  };
}`;

/** The browser preview shows the page in a frame instead of a WebView. */
const POST_MESSAGE_SCRIPT = `json => window.ReactNativeWebView
  ? window.ReactNativeWebView.postMessage(json)
  : window.parent.postMessage(json, '*')`;

export function createFakeCardForm(request: CardFormRequest): CardForm {
  return renderCardForm(
    {
      recipientName: 'the test processor',
      fieldsHtml: FIELDS_HTML,
      extraStyles: STYLES,
      scriptUrls: [],
      mountScript: MOUNT_SCRIPT,
      config: {},
      postMessageScript: POST_MESSAGE_SCRIPT,
      allowedSources: {'frame-ancestors': ['*']},
    },
    request,
  );
}
