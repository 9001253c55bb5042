import {expect} from '@playwright/test';
import type {Scenario} from '../../server/dev/scenarios/createScenario.ts';
import type {AppDriver} from './AppDriver.ts';
import {ServerClient} from './ServerClient.ts';

type Method = 'Reader / tap' | 'Enter card' | 'Voucher';

/** Opens the scenario's event and then the cart, with one ticket per name. */
export async function openCart(
  app: AppDriver,
  scenario: Scenario,
  ticketTypeNames = ['Day Pass'],
) {
  await app.openEvent(scenario);
  for (const name of ticketTypeNames) {
    await app.addTicket(name);
  }
  await showCart(app);
}

/** On a tablet the cart is already beside the catalog. */
export async function showCart(app: AppDriver) {
  if (app.page.viewportSize()!.width < 960) {
    await app.getButton(/^Checkout/).click();
  }
}

export async function payBy(app: AppDriver, method: Method = 'Reader / tap') {
  await app.page.getByRole('radio', {name: method}).click();
  await app.getButton(/^Pay \$/).click();
}

export async function applyVoucher(app: AppDriver, code: string) {
  await app.getField('Voucher code').fill(code);
  await app.getButton('Apply voucher').click();
}

export async function enterCard(app: AppDriver, card = 'Visa approves') {
  const form = app.page.frameLocator('iframe[title="Card form"]');
  await form.getByText(card).click();
  await form.getByRole('button', {name: /^Charge/}).click();
}

/** The server's and the fake processor's view of a scenario's first event. */
export function observeSales(scenario: Scenario) {
  const [event] = scenario.events;
  const server = new ServerClient(Object.values(scenario.logins)[0].token);
  const merchantPath = `/dev/merchants/${event.merchantName}`;
  const getMerchant = () => server.get(merchantPath);

  async function waitForReaderPayment() {
    const listPayments = async () => (await getMerchant()).waitingPayments;
    await expect.poll(listPayments).toHaveLength(1);
    return (await listPayments())[0];
  }

  return {
    server,
    waitForReaderPayment,
    configureProcessor: (settings: object) =>
      server.post(`${merchantPath}/settings`, settings),
    async answerReader(action: 'approve' | 'decline' | 'authorize') {
      const {paymentId} = await waitForReaderPayment();
      await server.post(`${merchantPath}/payments/${paymentId}/${action}`);
      return paymentId;
    },
    approvePayment: (paymentId: string) =>
      server.post(`${merchantPath}/payments/${paymentId}/approve`),
    async listChargedAmounts() {
      return (await getMerchant()).charges.map(charge => charge.amountCents);
    },
    /** Newest first. */
    async listOrders() {
      const {items} = await server.get(`/events/${event.id}/orders`);
      return Promise.all(items.map(({id}) => server.get(`/orders/${id}`)));
    },
  };
}
