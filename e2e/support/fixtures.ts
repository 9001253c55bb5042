import {fileURLToPath} from 'node:url';
import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './AppDriver.ts';
import {ConsoleDriver} from './ConsoleDriver.ts';
import {emulateFontScale} from './largeText.ts';
import {ServerClient} from './ServerClient.ts';

const SCREENSHOT_DIRECTORY = fileURLToPath(
  new URL('../../screenshots', import.meta.url),
);

interface Fixtures {
  insets: {top: number; bottom: number};
  fontScale: number;
  server: ServerClient;
  /** Also fails the test on an uncaught or reported error in the app. */
  app: AppDriver;
  /** The app on another device, with its own storage. */
  secondApp: AppDriver;
  /** The admin console. Also fails the test on an uncaught error or a CSP violation. */
  admin: ConsoleDriver;
  /** Writes screenshots/<size>-<theme>/<name>.png. */
  saveScreenshot(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  insets: [{top: 0, bottom: 0}, {option: true}],
  fontScale: [1, {option: true}],

  server: new ServerClient(),

  app: async ({page, insets, fontScale}, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    if (insets.top > 0) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    }
    if (fontScale !== 1) {
      await emulateFontScale(page, fontScale);
    }
    await provide(new AppDriver(page));
    expect(errors).toEqual([]);
  },

  secondApp: async ({browser}, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },

  admin: async ({page}, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        errors.push(message.text());
      }
    });
    await provide(new ConsoleDriver(page));
    expect(errors).toEqual([]);
  },

  saveScreenshot: async ({page}, provide, {project}) => {
    const directory = `${SCREENSHOT_DIRECTORY}/${project.name}`;
    await provide(async name => {
      // Press feedback and images have no completion signal.
      await page.waitForTimeout(400);
      await page.screenshot({
        path: `${directory}/${name}.png`,
        animations: 'disabled',
      });
    });
  },
});

export {expect};
