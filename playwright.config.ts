import {defineConfig} from '@playwright/test';
import {
  getLaunchOptions,
  TABLET_CONTEXT_OPTIONS,
} from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  // Tests that use fixed UDP ports would receive each other's packets in parallel.
  workers: 1,
  timeout: 60_000,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...TABLET_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
  },
});
