import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/support/e2e/chromium';

export default defineConfig({
  globalSetup: './test/support/e2e/globalSetup.ts',
  // The emulators, the function workers and Chromium already fill two cores.
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  // Allows for a function's cold start.
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000 },
  ],
});
