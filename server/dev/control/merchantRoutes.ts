import {Type} from 'typebox';
import {ProblemError} from '../../src/http/problem.ts';
import {Enum, Id} from '../../src/http/schemaTypes.ts';
import type {FakeMerchant} from '../processors/fakeMerchant.ts';
import {FakeSettingsSchema} from '../scenarios/schemas.ts';
import type {DevRoutes} from './devPlugin.ts';

const MerchantParams = Type.Object({name: Type.String()});

const PAYMENT_ACTIONS = {
  approve: 'approvePayment',
  decline: 'declinePayment',
  authorize: 'beginAuthorization',
} as const;

const PaymentParams = Type.Object({
  ...MerchantParams.properties,
  paymentId: Id,
  action: Enum(['approve', 'decline', 'authorize']),
});

const RefundParams = Type.Object({
  ...MerchantParams.properties,
  pspRef: Type.String(),
  action: Enum(['succeed', 'fail']),
});

function describeMerchant(merchant: FakeMerchant) {
  return {
    name: merchant.name,
    credentials: merchant.credentials,
    readers: merchant.readers,
    waitingPayments: merchant
      .listWaitingPayments()
      .map(({paymentId, amountCents, currency, readerId}) => ({
        paymentId,
        amountCents,
        currency,
        readerId,
      })),
    charges: merchant.listCharges(),
    refunds: merchant.listRefunds(),
  };
}

export const merchantRoutes: DevRoutes = async (app, {context: {fakes}}) => {
  /** Applies `change` and responds with the merchant's new state. */
  async function updateMerchant(
    name: string,
    change?: (merchant: FakeMerchant) => void,
  ) {
    const merchant = fakes.listMerchants().find(item => item.name === name);
    if (!merchant) {
      throw new ProblemError('not_found', `No merchant is named ${name}.`);
    }
    change?.(merchant);
    return describeMerchant(merchant);
  }

  app.get('/merchants/:name', {schema: {params: MerchantParams}}, ({params}) =>
    updateMerchant(params.name),
  );

  const settingsSchema = {params: MerchantParams, body: FakeSettingsSchema};

  app.post(
    '/merchants/:name/settings',
    {schema: settingsSchema},
    ({params, body}) =>
      updateMerchant(params.name, merchant => merchant.configure(body)),
  );

  app.post(
    '/merchants/:name/next-settings',
    {schema: settingsSchema},
    ({params, body}) =>
      updateMerchant(params.name, merchant => merchant.configureNext(body)),
  );

  app.post(
    '/merchants/:name/payments/:paymentId/:action',
    {schema: {params: PaymentParams}},
    ({params: {name, paymentId, action}}) =>
      updateMerchant(name, merchant =>
        merchant[PAYMENT_ACTIONS[action]](paymentId),
      ),
  );

  app.post(
    '/merchants/:name/refunds/:pspRef/:action',
    {schema: {params: RefundParams}},
    ({params: {name, pspRef, action}}) =>
      updateMerchant(name, merchant =>
        merchant.resolveRefund(
          pspRef,
          action === 'succeed' ? 'succeeded' : 'failed',
        ),
      ),
  );
};
