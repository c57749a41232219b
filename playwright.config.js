import { defineConfig } from '@playwright/test';
import { getOrigin } from './dev/ports.js';
import { getChromiumLaunchOptions } from './dev/stack/chromium.js';
import { getPortOffset, getStackPorts } from './dev/stack/environment.js';

// All tests share the backend's clock, so those that move it run alone, in a pass of their own.
const PASS_SETTINGS = {
  parallel: { grepInvert: /@server-state/, fullyParallel: true, workers: 2 },
  'server-state': { grep: /@server-state/, workers: 1 },
  all: { workers: 1 },
};
const passName = process.env.DAYSHEAF_E2E_PASS ?? 'all';

export default defineConfig({
  ...PASS_SETTINGS[passName],
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  outputDir: `test-results/stack-${getPortOffset()}/${passName}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: getOrigin(getStackPorts().web),
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 360, height: 740 }, hasTouch: true } },
    { name: 'desktop', use: { viewport: { width: 1280, height: 800 } } },
  ],
});
