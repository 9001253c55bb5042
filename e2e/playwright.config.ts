import {defineConfig} from '@playwright/test';
import {findChromium} from './support/findChromium.ts';

// Workers inherit this, so concurrent runs keep their failure output apart.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/globalSetup.ts',
  outputDir: `../build/e2e/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width: 390, height: 844},
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium()},
    contextOptions: {reducedMotion: 'reduce'},
    // Differs from every event's zone, so that a time shown in the device's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
});
