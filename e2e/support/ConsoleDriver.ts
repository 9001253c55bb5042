import {readFile} from 'node:fs/promises';
import {expect, type Page} from '@playwright/test';
import type {Scenario} from '../../server/dev/scenarios/createScenario.ts';
import {ServerClient} from './ServerClient.ts';

export const CONSOLE_VIEWPORT = {width: 1280, height: 900};

/** The dev server builds the console on its first request. */
const FIRST_LOAD_TIMEOUT_MS = 80_000;

/** The steps that tests share, on the admin console. */
export class ConsoleDriver {
  readonly page: Page;
  private readonly serverUrl: string;

  constructor(page: Page, serverUrl = process.env.E2E_SERVER_URL!) {
    this.page = page;
    this.serverUrl = serverUrl;
  }

  /** Opens `path` below /admin; signed in if `login` is given. */
  async launch(login?: {email: string; token: string}, path = '/') {
    await this.page.goto(`${this.serverUrl}/admin${path}`, {
      timeout: FIRST_LOAD_TIMEOUT_MS,
    });
    if (login) {
      await this.page.evaluate(
        json => localStorage.setItem('foyer.authSession', json),
        JSON.stringify({email: login.email, token: login.token}),
      );
      await this.page.reload();
    }
  }

  /** `role` defaults to the scenario's first login. */
  openOrganizationPage(
    scenario: Scenario,
    path: string,
    role = Object.keys(scenario.logins)[0],
  ) {
    return this.launch(
      scenario.logins[role],
      `/organizations/${scenario.organizationId}/${path}`,
    );
  }

  /** Opens a page of the scenario's first event. */
  openEventPage(scenario: Scenario, path: string, role?: string) {
    return this.openOrganizationPage(
      scenario,
      `events/${scenario.events[0].id}/${path}`,
      role,
    );
  }

  async signIn({email, password}: {email: string; password: string}) {
    await this.fillFields({'E-mail': email, Password: password});
    await this.getButton('Sign in').click();
  }

  /** Revokes the token as a save leaves the browser, so that no refetch is refused first. */
  async expireSessionAtNextSave({token}: {token: string}) {
    let isRevoked = false;
    await this.page.route('**/*', async route => {
      if (!isRevoked && route.request().method() !== 'GET') {
        isRevoked = true;
        await new ServerClient(token, this.serverUrl).send(
          'POST',
          '/auth/sign-out',
        );
      }
      await route.continue();
    });
  }

  getNavigationLink(name: string) {
    return this.page
      .getByRole('navigation')
      .getByRole('link', {name, exact: true});
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(label: string) {
    return this.page
      .getByLabel(label, {exact: true})
      .and(this.page.locator('input:not([type=radio])'));
  }

  getHeading(name: string) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({visible: true});
  }

  getRow(text: string) {
    return this.page.getByRole('row').filter({hasText: text});
  }

  /** The rows below a table's header. */
  getRows(tableName: string) {
    return this.page
      .getByRole('table', {name: tableName, exact: true})
      .locator('tbody tr');
  }

  /** A statistic or a line of a statement. */
  getFigure(label: string) {
    return this.page.getByRole('group', {name: label, exact: true});
  }

  getDialogButton(name: string) {
    return this.page
      .getByRole('dialog')
      .last()
      .getByRole('button', {name, exact: true});
  }

  /** `values` maps labels to text. */
  async fillFields(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) {
      await this.getField(label).fill(value);
    }
  }

  async chooseOption(label: string, option: string) {
    await this.getField(label).click();
    await this.page.getByRole('option', {name: option, exact: true}).click();
  }

  async chooseMenuItem(menuName: string, item: string) {
    await this.getButton(menuName).click();
    await this.page.getByRole('menuitem', {name: item}).click();
  }

  chooseRowAction(rowName: string, action: string) {
    return this.chooseMenuItem(`Actions for ${rowName}`, action);
  }

  uploadFile(content: string | Buffer) {
    return this.page.locator('input[type=file]').setInputFiles({
      name: 'online.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    });
  }

  /** Uploads, previews and commits a file that has no errors, from the Import page. */
  async importFile(content: string) {
    await this.uploadFile(content);
    await this.getButton('Show preview').click();
    await this.getButton(/^Import \d/).click();
    await expect(this.getText(/^\d+ tickets? imported$/)).toBeVisible();
  }

  /** Downloads a dataset from the Export page and returns the file's text. */
  async downloadExport(datasetLabel: string) {
    const download = this.page.waitForEvent('download');
    await this.getButton(`Download ${datasetLabel}`).click();
    return readFile(await (await download).path(), 'utf8');
  }

  /** Fills the open dialog, submits it and waits for it to close. */
  async submitDialog(values: Record<string, string>, submitLabel = 'Save') {
    await this.fillFields(values);
    await this.getDialogButton(submitLabel).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }
}
