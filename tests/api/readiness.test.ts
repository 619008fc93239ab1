import { getDatabaseUrl } from '@zaure/dev/server/databases';
import { createApp } from '@zaure/server/app';
import { createDatabase, createPool } from '@zaure/server/lib/database';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from './support/testServer';

function createAppWithoutDatabase() {
  const { context } = testServer;
  const database = createDatabase(createPool(getDatabaseUrl('zaure_test_missing'), context.logger));
  onTestFinished(() => database.destroy());
  return createApp({ ...context, database });
}

test('/ready responds with 200 when the database is reachable', async () => {
  const response = await supertest(testServer.url).get('/ready');

  expect(response.status).toBe(200);
});

test.each([
  ['/ready', 503],
  ['/health', 200],
])('%s responds with %i when the database is unreachable', async (path, expectedStatus) => {
  const response = await supertest(createAppWithoutDatabase()).get(path);

  expect(response.status).toBe(expectedStatus);
});
