import {expect, type Page} from '@playwright/test';
import type {Scenario} from '../../server/dev/scenarios/createScenario.ts';
import {ServerClient} from './ServerClient.ts';

/** The steps that tests share, on the browser preview. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Opens the preview; signed in if `login` is given. */
  async launch(login?: {token: string}) {
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}?controls=hidden`);
    if (login) {
      await this.page.evaluate(
        token => localStorage.setItem('foyer.token', token),
        login.token,
      );
      await this.page.reload();
    }
  }

  /** Opens the scenario's first event as `role`, which defaults to its first login. */
  async openEvent(scenario: Scenario, role = Object.keys(scenario.logins)[0]) {
    await this.launch(scenario.logins[role]);
    await this.chooseEvent(scenario);
  }

  /** Picks the scenario's first event on the event picker. */
  async chooseEvent(scenario: Scenario) {
    const {token} = Object.values(scenario.logins)[0];
    const {name} = await new ServerClient(token).get(
      `/events/${scenario.events[0].id}`,
    );
    await this.getButton(`${name}, `).click();
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async signIn({email, password}: {email: string; password: string}) {
    await this.page.getByRole('radio', {name: 'Password'}).click();
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.getButton('Sign in').click();
  }

  /** Matches part of the accessible name, on the screen in front only. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name});
  }

  getField(label: string) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({visible: true});
  }

  openTab(name: string) {
    return this.page.getByRole('tab', {name}).click();
  }

  /** Taps a ticket type on Sell, or in the open sheet. */
  async addTicket(name: string) {
    // The open sheet comes last in the document.
    await this.page
      .locator(`[role=button][aria-label^=${JSON.stringify(`${name}, `)}]`)
      .filter({visible: true})
      .last()
      .click();
  }

  /** Shows `code` to the camera, once the camera is running. */
  async scanCode(code: string) {
    await this.page.waitForFunction(
      value => window.fakeDevice.scanCode(value),
      code,
    );
  }

  setConnected(isConnected: boolean) {
    return this.page.evaluate(
      value => window.fakeDevice.setConnected(value),
      isConnected,
    );
  }

  /** Leaves matching API requests unanswered. `path` is a glob, such as "/orders/*". */
  stallRequests(path: string) {
    return this.page.route(`**/api${path}`, () => {});
  }

  /** Lets the next successful POST to `path` take effect, and drops its response. */
  async dropNextResponse(path: string) {
    let isDropped = false;
    await this.page.route(`**/api${path}`, async route => {
      if (isDropped || route.request().method() !== 'POST') {
        return route.fallback();
      }
      const response = await route.fetch();
      isDropped = response.ok();
      await (isDropped ? route.abort() : route.fulfill({response}));
    });
  }

  /** Answers matching API requests with problem details. */
  failRequests(path: string, status = 500, code = 'internal_error') {
    return this.page.route(`**/api${path}`, route =>
      route.fulfill({status, json: {title: code, status, code, detail: code}}),
    );
  }
}
