import {defineConfig} from '@playwright/test';
import baseConfig from './playwright.config.ts';

/** Window sizes with the safe area insets of a typical device of that size. */
const DEVICES = [
  {viewport: {width: 360, height: 640}, insets: {top: 24, bottom: 0}},
  {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  {viewport: {width: 1180, height: 820}, insets: {top: 24, bottom: 20}},
];

const themeProjects = DEVICES.flatMap(({viewport, insets}) =>
  (['dark', 'light'] as const).map(colorScheme => ({
    name: `${viewport.width}x${viewport.height}-${colorScheme}`,
    use: {viewport, colorScheme, insets, deviceScaleFactor: 2},
  })),
);

const largeTextProject = {
  name: '360x640-large-text',
  testIgnore: 'console.spec.ts',
  use: {...DEVICES[0], colorScheme: 'dark', deviceScaleFactor: 2, fontScale: 2},
} as const;

export default defineConfig({
  ...baseConfig,
  testDir: 'screenshots',
  projects: [...themeProjects, largeTextProject],
});
