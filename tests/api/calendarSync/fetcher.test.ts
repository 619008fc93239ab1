// Every URL in this file belongs to a server that the same test starts on loopback.
import {
  createCalendarFetcher,
  createPublicCalendarFetcher,
} from '@zaure/server/lib/calendarFetcher';
import { createServer as createHttpServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  createLoopbackAgent,
  listenOnLoopback,
  startFeedServer,
  startHttpsServer,
} from '../../support/feedServer';

const TWO_MEGABYTES = 'x'.repeat(2 * 1024 * 1024);
const loopbackFetcher = createCalendarFetcher(createLoopbackAgent());

function sendText(_request, response) {
  response.end('text');
}

function startHttpServer() {
  return listenOnLoopback(createHttpServer(sendText), 'http');
}

function startRedirectServer(location) {
  return startHttpsServer((_request, response) => response.writeHead(302, { location }).end());
}

describe('addresses', () => {
  test('the public fetcher opens no connection to a loopback server', async () => {
    const server = await startHttpsServer(sendText);

    const result = await createPublicCalendarFetcher().fetchText(server.url);

    expect(result).toEqual({ failure: 'unreachable' });
    expect(server.connectionCount).toBe(0);
  });

  test('follows a redirect that the agent allows', async () => {
    const target = await startHttpsServer(sendText);
    const { url } = await startRedirectServer(target.url);

    const result = await loopbackFetcher.fetchText(url);

    expect(result).toEqual({ text: 'text' });
    expect(target.connectionCount).toBe(1);
  });

  test('opens no connection for a redirect that the agent refuses', async () => {
    const target = await startHttpsServer(sendText);
    const origin = await startRedirectServer(target.url);
    const allowFirstConnection = vi.fn().mockReturnValueOnce(true).mockReturnValue(false);
    const fetcher = createCalendarFetcher(createLoopbackAgent({ filter: allowFirstConnection }));

    await fetcher.fetchText(origin.url);

    expect([origin.connectionCount, target.connectionCount]).toEqual([1, 0]);
  });

  test('opens no connection for an HTTP URL', async () => {
    const server = await startHttpServer();

    await loopbackFetcher.fetchText(server.url);

    expect(server.connectionCount).toBe(0);
  });

  test('opens no connection for a redirect to HTTP', async () => {
    const target = await startHttpServer();
    const origin = await startRedirectServer(target.url);

    await loopbackFetcher.fetchText(origin.url);

    expect([origin.connectionCount, target.connectionCount]).toEqual([1, 0]);
  });

  test('ignores a proxy in the environment', async () => {
    const proxy = await startHttpServer();
    const target = await startHttpsServer(sendText);
    vi.stubEnv('https_proxy', new URL(proxy.url).origin)
      .stubEnv('no_proxy', '')
      .stubEnv('NO_PROXY', '');
    onTestFinished(() => vi.unstubAllEnvs());

    await loopbackFetcher.fetchText(target.url);

    expect([proxy.connectionCount, target.connectionCount]).toEqual([0, 1]);
  });
});

describe('limits', () => {
  test('stops after five redirects', async () => {
    const server = await startRedirectServer('/calendar.ics');

    await loopbackFetcher.fetchText(server.url);

    expect(server.connectionCount).toBe(6);
  });

  test('accepts a body of 2 MB', async () => {
    const { url } = await startFeedServer(TWO_MEGABYTES);

    const { text } = await loopbackFetcher.fetchText(url);

    expect(text.length).toBe(2_097_152);
  });

  test('rejects a body of one byte more', async () => {
    const { url } = await startFeedServer(`${TWO_MEGABYTES}x`);

    expect(await loopbackFetcher.fetchText(url)).toEqual({ failure: 'too_large' });
  });

  test('rejects a small body that decompresses to more than 2 MB', async () => {
    const { url } = await startHttpsServer((_request, response) => {
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(`${TWO_MEGABYTES}x`));
    });

    expect(await loopbackFetcher.fetchText(url)).toEqual({ failure: 'too_large' });
  });

  test('aborts a response that is still sending after 10 seconds', async () => {
    const { url } = await startHttpsServer((_request, response) => {
      const timer = setInterval(() => response.write('x'), 200);
      response.on('close', () => clearInterval(timer));
    });

    expect(await loopbackFetcher.fetchText(url)).toEqual({ failure: 'timeout' });
  }, 20_000);
});
