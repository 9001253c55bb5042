import {describe, expect, test} from 'vitest';
import {createDevProcessor} from '../../dev/processors/createDevProcessor.ts';
import {createProcessor} from '../../src/processors/createProcessor.ts';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import {createAccount, fakes} from './contractFixtures.ts';

const REQUEST = {amountCents: 130855, currency: 'USD'};

function getScriptSources({contentSecurityPolicy}) {
  return /script-src ([^;]+)/.exec(contentSecurityPolicy)[1].split(' ');
}

describe.each(PROCESSOR_NAMES)('%s card form', psp => {
  test('the button names the amount', async () => {
    const {html} = await createAccount(psp).processor.createCardForm(REQUEST);

    expect(html).toContain('Charge $1,308.55');
  });

  test('the page has no card input of its own', async () => {
    const {html} = await createAccount(psp).processor.createCardForm(REQUEST);

    expect(html).not.toContain('<input');
  });

  test('the page contains no secret', async () => {
    const {merchant, processor} = createAccount(psp);
    const {secretKey, accessToken, privateKey} = merchant.credentials;

    const {html} = await processor.createCardForm(REQUEST);

    expect(html).not.toContain(secretKey ?? accessToken ?? privateKey);
  });

  test('scripts are limited to the nonce and HTTPS origins', async () => {
    const form = await createAccount(psp).processor.createCardForm(REQUEST);
    const nonce = /<script nonce="([^"]+)"/.exec(form.html)[1];

    expect(
      getScriptSources(form).filter(source => !source.startsWith('https://')),
    ).toEqual([`'nonce-${nonce}'`]);
  });

  test('each page has its own nonce', async () => {
    const {processor} = createAccount(psp);

    const firstForm = await processor.createCardForm(REQUEST);
    const secondForm = await processor.createCardForm(REQUEST);

    expect(getScriptSources(firstForm)).not.toEqual(
      getScriptSources(secondForm),
    );
  });

  test('the development form loads nothing from the processor', async () => {
    const {credentials} = fakes.createMerchant({psp});

    const {html} = await createDevProcessor(
      credentials,
      fakes.endpoints,
    ).createCardForm(REQUEST);

    expect(html).not.toContain('https://');
  });
});

test('markup in a credential stays inside its script string', async () => {
  const {credentials} = fakes.createMerchant({psp: 'square'});
  const processor = createProcessor(
    {...credentials, applicationId: '</script><b>x</b>'},
    fakes.endpoints,
  );

  const {html} = await processor.createCardForm(REQUEST);

  expect(html).not.toContain('<b>');
});
