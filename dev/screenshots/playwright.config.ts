import { defineConfig } from '@playwright/test';
import endToEndConfig from '../../playwright.config';

export default defineConfig({
  ...endToEndConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  globalSetup: './globalSetup.ts',
  timeout: 300_000,
  use: {
    ...endToEndConfig.use,
    reducedMotion: 'no-preference',
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
  },
});
