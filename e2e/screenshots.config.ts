import {defineConfig} from '@playwright/test';
import baseConfig from './playwright.config.ts';

/** Window sizes with the safe area insets of a typical device of that size. */
const DEVICES = [
  {viewport: {width: 360, height: 640}, insets: {top: 24, bottom: 0}},
  {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  {viewport: {width: 1180, height: 820}, insets: {top: 24, bottom: 20}},
];

export default defineConfig({
  ...baseConfig,
  testDir: 'screenshots',
  projects: DEVICES.flatMap(({viewport, insets}) =>
    (['dark', 'light'] as const).map(colorScheme => ({
      name: `${viewport.width}x${viewport.height}-${colorScheme}`,
      use: {viewport, colorScheme, insets, deviceScaleFactor: 2},
    })),
  ),
});
