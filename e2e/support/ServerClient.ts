import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import type {Scenario} from '../../server/dev/scenarios/createScenario.ts';
import type {ScenarioDefinition} from '../../server/dev/scenarios/schemas.ts';

/** Calls the API and the dev entry point's control routes. Any status but 2xx throws. */
export class ServerClient {
  readonly url: string;
  private readonly token?: string;

  constructor(token?: string, url = process.env.E2E_SERVER_URL!) {
    this.url = url;
    this.token = token;
  }

  /** A client that is signed in as `login`. */
  withLogin(login: {token: string}) {
    return new ServerClient(login.token, this.url);
  }

  async send(method: string, path: string, body?: unknown) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'idempotency-key': randomUUID(),
        ...(body !== undefined && {'content-type': 'application/json'}),
        ...(this.token && {authorization: `Bearer ${this.token}`}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  get(path: string) {
    return this.send('GET', path);
  }

  post(path: string, body: unknown = {}) {
    return this.send('POST', path, body);
  }

  /** Creates an organization that no other test sees. Its readers answer at once by default. */
  createScenario(definition: ScenarioDefinition = {}): Promise<Scenario> {
    return this.post('/dev/scenarios', {
      ...definition,
      settings: {readerDelayMs: 0, ...definition.settings},
    });
  }

  /** Sells by card reader and returns the paid order. `cart` defaults to one ticket of the first type. */
  async sellTickets(scenario: Scenario, cart = {}) {
    const [event] = scenario.events;
    const {
      lines = [
        {ticketTypeId: Object.values(event.ticketTypeIds)[0], quantity: 1},
      ],
      promoCode,
    } = cart;
    const {totalCents} = await this.post(`/events/${event.id}/quotes`, {
      lines: lines.map(({ticketTypeId, quantity}) => ({
        ticketTypeId,
        quantity,
      })),
      promoCode,
    });
    const {id} = await this.post(`/events/${event.id}/orders`, {
      ...cart,
      lines,
      expectedTotalCents: totalCents,
    });
    const payment = await this.post(`/orders/${id}/payment-intents`, {
      method: 'card_present',
      readerId: event.readers[0].id,
    });
    await expect
      .poll(() => this.get(`/payment-intents/${payment.id}`))
      .toMatchObject({status: 'succeeded'});
    return this.get(`/orders/${id}`);
  }

  /** The newest e-mail to `address`, once one has arrived. */
  async waitForEmail(address: string) {
    const listEmails = async () =>
      (await this.get(`/dev/emails?to=${encodeURIComponent(address)}`)).items;
    await expect.poll(listEmails).not.toEqual([]);
    return (await listEmails())[0];
  }
}
