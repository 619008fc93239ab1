import type { Response } from 'express';
import { constants, gzipSync } from 'node:zlib';

const MIN_COMPRESSED_BYTES = 1_024;
// A larger body would block the event loop, so the compression middleware streams it instead.
const MAX_SYNCHRONOUS_BYTES = 65_536;
// The default level takes nearly three times as long, for a body that is 8% smaller.
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED };

/**
 * Replaces response.json. Streaming a small body through the thread pool takes several socket
 * writes, which costs more than compressing it synchronously.
 */
export function sendJson(this: Response, body: unknown): Response {
  const content = Buffer.from(JSON.stringify(body));
  const isInSizeRange =
    content.length >= MIN_COMPRESSED_BYTES && content.length <= MAX_SYNCHRONOUS_BYTES;
  this.type('json');
  if (!isInSizeRange || !this.req.acceptsEncodings('gzip')) return this.send(content);
  return this.set('Content-Encoding', 'gzip').send(gzipSync(content, GZIP_OPTIONS));
}
