import { API_BASE_PATH } from '@zaure/domain/http';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { beforeEach, expect, test } from 'vitest';
import { setServerUrl } from '../support/apiClient';
import { createDraftListing } from '../support/listings';
import { connectSocket, waitForEvent } from '../support/sockets';
import { killProcesses } from './support/processes';
import { startServerProcess } from './support/servers';

const CONTENT = Buffer.alloc(300_000_000, 'a');
// Discarded chunks stay in memory until the next garbage collection.
const MAX_MEMORY_GROWTH_BYTES = 100_000_000;

let server;
let initialPeakBytes;

// The peak of a process never falls, so each test has its own.
beforeEach(async () => {
  server = await startServerProcess();
  setServerUrl(server.url);
  initialPeakBytes = await server.getPeakResidentBytes();
  return killProcesses;
});

async function getMemoryGrowthBytes() {
  return (await server.getPeakResidentBytes()) - initialPeakBytes;
}

/** Sends no Content-Length, so the server learns the size only by reading the body. */
async function postChunks(path: string, headers, chunks) {
  const request = createRequest(server.url + API_BASE_PATH + path, { method: 'POST', headers });
  for (const chunk of chunks) request.write(chunk);
  const [response] = await once(request.end(), 'response');
  request.destroy();
  return response;
}

test('refuses a JSON body of 300 MB without buffering it', async () => {
  const headers = { 'Content-Type': 'application/json' };

  const response = await postChunks('/auth/sign-in', headers, ['{"identifier":"', CONTENT, '"}']);

  expect(response.statusCode).toBe(413);
  expect(await getMemoryGrowthBytes()).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
});

test('refuses an upload of 300 MB without buffering it', async () => {
  const listing = await createDraftListing();
  const headers = {
    Authorization: `Bearer ${listing.owner.session.accessToken}`,
    'Content-Type': 'multipart/form-data; boundary=boundary',
  };

  const response = await postChunks(`/listings/${listing.id}/photos`, headers, [
    '--boundary\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\n',
    CONTENT,
    '\r\n--boundary--\r\n',
  ]);

  expect(response.statusCode).toBe(413);
  expect(await getMemoryGrowthBytes()).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
});

test('refuses a socket frame of 300 MB without buffering it', async () => {
  const socket = await connectSocket();
  const disconnectEvent = waitForEvent(socket, 'disconnect');

  socket.emit('listing:subscribe', { listingId: CONTENT });

  expect(await disconnectEvent).toBe('transport close');
  expect(await getMemoryGrowthBytes()).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
});
