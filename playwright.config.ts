import { defineConfig } from '@playwright/test';

import { findChromium, PHONE_CONTEXT_OPTIONS } from './dev/preview/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
