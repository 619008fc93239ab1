import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/faultInjection/*.test.ts'],
    globalSetup: 'tests/api/support/globalSetup.ts',
    setupFiles: 'tests/faultInjection/support/setup.ts',
    // A file's two servers open up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    // Recovery can wait for the next run of the periodic tasks, which is up to a minute away.
    expect: { poll: { timeout: 150_000, interval: 200 } },
    testTimeout: 240_000,
    hookTimeout: 240_000,
  },
});
