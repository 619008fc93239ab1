import { findLocalNetworkAddress } from '@zaure/dev/server/addresses';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseName,
} from '@zaure/dev/server/databases';
import { startDevServer } from '@zaure/dev/server/devServer';
import { rm } from 'node:fs/promises';
import { afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { getServerUrl, setServerUrl, signedOutClient } from '../support/apiClient';
import { createPendingBooking } from '../support/bookings';
import { setClock, TEST_START_TIME } from '../support/control';
import { createVerifiedListing } from '../support/listings';
import { startPayment } from '../support/payments';
import { killProcesses, startProcess } from './support/processes';
import { storage } from './support/storage';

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

test('findLocalNetworkAddress skips the interfaces that a phone cannot reach', () => {
  const address = findLocalNetworkAddress({
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
    docker0: [{ address: '172.17.0.1', family: 'IPv4', internal: false }],
    utun3: [{ address: '10.8.0.2', family: 'IPv4', internal: false }],
    wlan0: [{ address: '192.168.1.20', family: 'IPv4', internal: false }],
  });

  expect(address).toBe('192.168.1.20');
});

describe('a dev server with a publicUrl', () => {
  const publicUrl = 'http://computer.invalid:4000';

  async function createCardPageUrl() {
    const booking = await createPendingBooking(await createVerifiedListing());
    const payment = await startPayment(booking, 'card');
    return new URL(payment.instructions.checkoutUrl);
  }

  beforeAll(async () => {
    const server = await startDevServer({ ...storage, publicUrl });
    setServerUrl(server.url);
    await setClock(TEST_START_TIME);
    return server.close;
  });

  test('returns photo URLs on that origin', async () => {
    const { id } = await createVerifiedListing();

    const response = await signedOutClient.get(`/listings/${id}`);

    expect(new URL(response.body.photos[0].url).origin).toBe(publicUrl);
  });

  test('returns a card page URL on that origin', async () => {
    const cardPageUrl = await createCardPageUrl();

    expect(cardPageUrl.origin).toBe(publicUrl);
  });

  test('sends no policy that would upgrade the card form to HTTPS', async () => {
    const { pathname } = await createCardPageUrl();

    const response = await fetch(getServerUrl() + pathname);

    expect([response.status, response.headers.get('content-security-policy')]).toEqual([200, null]);
  });
});
