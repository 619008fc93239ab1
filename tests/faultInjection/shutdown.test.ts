import { API_BASE_PATH } from '@zaure/domain/http';
import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { text as readStream } from 'node:stream/consumers';
import { beforeEach, expect, test } from 'vitest';
import { startServerProcess } from './support/servers';

const keepAliveAgent = new Agent({ keepAlive: true, maxSockets: 1 });
let server;

beforeEach(async () => {
  server = await startServerProcess();
});

/** Resolves once the server has read the headers and waits for the body. */
async function startSignUpRequest() {
  const request = createRequest(`${server.url}${API_BASE_PATH}/auth/sign-up`, {
    method: 'POST',
    agent: keepAliveAgent,
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');
  return request;
}

async function finishSignUpRequest(request, identifier: string) {
  request.end(
    JSON.stringify({ displayName: 'Amaka Obi', identifier, password: 'a long password' })
  );
  const [response] = await once(request, 'response');
  await readStream(response);
  return response;
}

async function startShutdown() {
  server.child.kill('SIGTERM');
  await expect.poll(server.getOutput).toContain('Server is shutting down');
}

test('a request in progress finishes before the process exits', async () => {
  const request = await startSignUpRequest();
  await startShutdown();

  const response = await finishSignUpRequest(request, 'amaka@example.com');

  expect(response.statusCode).toBe(201);
  expect(await server.waitForExit()).toMatchObject({ exitCode: 0 });
});

test('a keep-alive connection is closed after its request in progress', async () => {
  const request = await startSignUpRequest();
  await startShutdown();

  await finishSignUpRequest(request, 'chidi@example.com');

  await expect(startSignUpRequest()).rejects.toThrow(/ECONNRE|EPIPE|socket hang up/);
});

test('a request that never finishes delays the exit by 20 seconds', async () => {
  const connectionError = once(await startSignUpRequest(), 'error');

  const [{ exitCode, output }] = await Promise.all([server.stop('SIGTERM'), connectionError]);

  expect(exitCode).toBe(1);
  expect(output).toContain('Timed out after 20000 ms');
});
