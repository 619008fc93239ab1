import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, getChromiumPath } from './tests/e2e/support/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Far from Lagos, so that a date taken from the phone's time zone fails a test.
    timezoneId: 'America/Chicago',
    // A test that depends on transitions overrides this.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath(), args: CHROMIUM_ARGUMENTS },
  },
});
