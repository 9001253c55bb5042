import {expect} from '@playwright/test';
import type {ScenarioDefinition} from '../../server/dev/scenarios/schemas.ts';
import type {AppDriver} from './AppDriver.ts';
import type {ServerClient} from './ServerClient.ts';

interface SaleDefinition extends ScenarioDefinition {
  /** Defaults to one ticket of the first type. */
  lines?: {name: string; quantity?: number; holders?: object[]}[];
  customerEmail?: string;
  promoCode?: string;
}

/** A new organization with one paid order, sold by its first login. */
export async function createSale(
  server: ServerClient,
  {lines, customerEmail, promoCode, ...definition}: SaleDefinition = {},
) {
  const scenario = await server.createScenario(definition);
  const [event] = scenario.events;
  const seller = server.withLogin(Object.values(scenario.logins)[0]);
  const order = await seller.sellTickets(scenario, {
    customerEmail,
    promoCode,
    lines: lines?.map(({name, quantity = 1, holders}) => ({
      ticketTypeId: event.ticketTypeIds[name],
      quantity,
      holders,
    })),
  });
  const merchantPath = `/dev/merchants/${event.merchantName}`;

  return {
    scenario,
    event,
    order,
    seller,
    merchantPath,
    getOrder: () => seller.get(`/orders/${order.id}`),
    listRefunds: async () =>
      (await seller.get(`/orders/${order.id}/refunds`)).refunds,
    /** What the fake processor has been asked to refund. */
    listProcessorRefunds: async () => (await server.get(merchantPath)).refunds,
    setNextRefundOutcome: (refundOutcome: string) =>
      server.post(`${merchantPath}/next-settings`, {refundOutcome}),
    createRefund: (request = {}) =>
      seller.post(`/orders/${order.id}/refunds`, {
        destination: 'card',
        reason: 'Bought the wrong day',
        ...request,
      }),
    /** An unpaid order for one ticket of the last type. */
    async createUnpaidOrder() {
      const cart = {
        lines: [
          {
            ticketTypeId: Object.values(event.ticketTypeIds).at(-1),
            quantity: 1,
          },
        ],
      };
      const {totalCents} = await seller.post(
        `/events/${event.id}/quotes`,
        cart,
      );
      return seller.post(`/events/${event.id}/orders`, {
        ...cart,
        expectedTotalCents: totalCents,
      });
    },
  };
}

export type Sale = Awaited<ReturnType<typeof createSale>>;

/** An order paid with the scenario's first voucher, and the remainder by card. */
export async function createMixedOrder(sale: Sale) {
  const order = await sale.createUnpaidOrder();
  const paymentsPath = `/orders/${order.id}/payment-intents`;
  await sale.seller.post(paymentsPath, {
    method: 'voucher',
    voucherCode: sale.scenario.voucherCodes[0],
  });
  const payment = await sale.seller.post(paymentsPath, {
    method: 'card_present',
    readerId: sale.event.readers[0].id,
  });
  await expect
    .poll(() => sale.seller.get(`/payment-intents/${payment.id}`))
    .toMatchObject({status: 'succeeded'});
  return order;
}

/** A cancelled order whose card the reader charged afterwards. */
export async function createLateCharge(server: ServerClient, sale: Sale) {
  const order = await sale.createUnpaidOrder();
  await server.post(`${sale.merchantPath}/settings`, {readerOutcome: 'wait'});
  const {id: paymentId} = await sale.seller.post(
    `/orders/${order.id}/payment-intents`,
    {method: 'card_present', readerId: sale.event.readers[0].id},
  );
  await sale.seller.post(`/orders/${order.id}/cancel`);
  await server.post(`${sale.merchantPath}/payments/${paymentId}/approve`);
  await server.post('/dev/jobs/reconcile_payment/run', {paymentId});
  return order;
}

export async function openLookup(app: AppDriver, sale: Sale, role?: string) {
  await app.openEvent(sale.scenario, role);
  await app.openTab('Lookup');
}

export async function openOrder(app: AppDriver, sale: Sale, role?: string) {
  await openLookup(app, sale, role);
  await app.getButton(`Order ${sale.order.number}`).click();
  await expect(app.getText('History')).toBeVisible();
}

export async function openRefundForm(
  app: AppDriver,
  sale: Sale,
  role?: string,
) {
  await openOrder(app, sale, role);
  await app.getButton(/^Refund$/).click();
  await app.getField('Reason').fill('Guest cancelled the photo op');
}

export function chooseOption(app: AppDriver, name: string | RegExp) {
  return app.page.getByRole('radio', {name}).click();
}

export async function enterRefundAmount(app: AppDriver, text: string) {
  await chooseOption(app, 'Amount');
  await app.getField('Amount to refund').fill(text);
}

export function checkInFirstTicket({seller, event, order}: Sale) {
  return seller.post(`/events/${event.id}/check-ins`, {
    scanId: crypto.randomUUID(),
    ticketId: order.tickets[0].id,
  });
}
