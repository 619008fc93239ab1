import { test as baseTest, expect } from '@playwright/test';
import type { DevServer } from '@zaure/dev/server/devServer';
import { startTemporaryServer } from '@zaure/dev/server/temporaryServer';
import { createCalendarFetcher } from '@zaure/server/lib/calendarFetcher';
import { setServerUrl } from '../../support/apiClient';
import { setClock, TEST_START_TIME } from '../../support/control';
import { createLoopbackAgent } from '../../support/feedServer';
import { closeSockets } from '../../support/sockets';

/** Each test has its own server and database, and fails on an uncaught error in the app. */
export const test = baseTest.extend<{
  startTime: string | null;
  server: DevServer;
  pageErrors: Error[];
}>({
  startTime: TEST_START_TIME,
  server: [
    async ({ startTime }, runTest) => {
      const server = await startTemporaryServer(
        process.env.TEMPLATE_DATABASE_URL,
        createCalendarFetcher(createLoopbackAgent())
      );
      setServerUrl(server.url);
      await setClock(startTime);
      await runTest(server);
      closeSockets();
      await server.close();
    },
    { auto: true },
  ],
  pageErrors: [
    async ({ context }, runTest) => {
      const pageErrors = [];
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await runTest(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});
