import express from 'express';
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../preview');
const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
// On two cores, Metro's default is a single worker.
const WORKER_COUNT = Math.min(availableParallelism(), 4);

/** Exports the browser preview and serves it on a free loopback port. */
export async function servePreview(): Promise<Server> {
  execSync(`npx expo export --platform web --no-minify --max-workers ${WORKER_COUNT}`, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
