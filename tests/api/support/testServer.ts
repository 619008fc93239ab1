import type { DevServer } from '@zaure/dev/server/devServer';
import { startTemporaryServer } from '@zaure/dev/server/temporaryServer';
import { createCalendarFetcher } from '@zaure/server/lib/calendarFetcher';
import { setServerUrl } from '../../support/apiClient';
import { createLoopbackAgent } from '../../support/feedServer';

/** The current test file's server, for its fakes and its database. */
export let testServer: DevServer;

export async function startTestServer() {
  testServer = await startTemporaryServer(
    process.env.TEMPLATE_DATABASE_URL,
    createCalendarFetcher(createLoopbackAgent())
  );
  setServerUrl(testServer.url);
}
