// A worker thread does not inherit the tsx loader, so its entry point is JavaScript.
import { parentPort } from 'node:worker_threads';
import { tsImport } from 'tsx/esm/api';

const { parseFeed } = await tsImport('./parseFeed.ts', import.meta.url);

parentPort.on('message', (request) => parentPort.postMessage(parseFeed(request)));
parentPort.postMessage('ready');
