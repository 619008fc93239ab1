import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseName,
} from '@zaure/dev/server/databases';
import { rm } from 'node:fs/promises';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { setServerUrl, signedOutClient } from '../support/apiClient';
import { killProcesses, startProcess } from './support/processes';

const SEED_TIMEOUT_MS = 240_000;

afterEach(killProcesses);

test(
  'the dev server migrates and seeds an empty database',
  { timeout: SEED_TIMEOUT_MS },
  async () => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(async () => {
      await dropDatabase(databaseUrl);
      await rm(`dev/.data/${getDatabaseName(databaseUrl)}`, { recursive: true, force: true });
    });

    const server = startProcess('dev/server/main.ts', { DATABASE_URL: databaseUrl, PORT: '0' });
    await expect.poll(server.getOutput, { timeout: SEED_TIMEOUT_MS }).toContain('Server ready');

    setServerUrl(/Server ready at (\S+)/.exec(server.getOutput())[1]);
    const response = await signedOutClient.get('/listings');
    expect(response.body.items).toHaveLength(20);
  }
);

test('the dev command names DATABASE_URL when PostgreSQL cannot be reached', async () => {
  const environment = { DATABASE_URL: 'postgres:///zaure_dev?host=/nonexistent-socket-directory' };

  const result = await startProcess('dev/scripts/startDevelopment.ts', environment).waitForExit();

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('set DATABASE_URL') });
});
