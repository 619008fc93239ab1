import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { RequestListener, Server } from 'node:http';
import { createServer } from 'node:https';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';

const LOOPBACK_ADDRESS = '127.0.0.1';
// TLS with a pre-shared key needs no certificate.
const PRE_SHARED_KEY = randomBytes(32);
const TLS_OPTIONS = { ciphers: 'PSK+HIGH', maxVersion: 'TLSv1.2' } as const;

/** An agent that connects only to the servers of this module. */
export function createLoopbackAgent(options = {}) {
  return new RequestFilteringHttpsAgent({
    ...TLS_OPTIONS,
    pskCallback: () => ({ psk: PRE_SHARED_KEY, identity: 'test' }),
    checkServerIdentity: () => undefined,
    allowIPAddressList: [LOOPBACK_ADDRESS],
    filter: (address) => address === LOOPBACK_ADDRESS,
    ...options,
  });
}

/** Listens until the test process ends, and counts TCP connections. */
export async function listenOnLoopback(server: Server, protocol: 'http' | 'https') {
  await once(server.listen(0, LOOPBACK_ADDRESS).unref(), 'listening');
  const url = `${protocol}://${LOOPBACK_ADDRESS}:${server.address().port}/calendar.ics`;
  const listener = { url, connectionCount: 0 };
  server.on('connection', () => (listener.connectionCount += 1));
  return listener;
}

export function startHttpsServer(handleRequest: RequestListener) {
  const server = createServer({ ...TLS_OPTIONS, pskCallback: () => PRE_SHARED_KEY }, handleRequest);
  return listenOnLoopback(server, 'https');
}

/** Responds with the current `status` and `body` of the returned object. */
export async function startFeedServer(body: string) {
  const feedServer = { url: '', status: 200, body };
  const { url } = await startHttpsServer((_request, response) => {
    response.writeHead(feedServer.status).end(feedServer.body);
  });
  feedServer.url = url;
  return feedServer;
}
