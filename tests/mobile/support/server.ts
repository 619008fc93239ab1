import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setServerUrl } from '../../support/apiClient';
import { setClock, TEST_START_TIME } from '../../support/control';

let serverProcess: ChildProcess;
let pendingExit: Promise<unknown[]>;

export function startServerProcess() {
  serverProcess = fork(require.resolve('./serverProcess'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TZ: 'Africa/Lagos' },
  });
  pendingExit = once(serverProcess, 'exit');
  return waitForServer();
}

/** Replaces the server with one that has a new database. */
export function restartServer() {
  serverProcess.send('restart');
  return waitForServer();
}

export async function stopServerProcess() {
  serverProcess.disconnect();
  await pendingExit;
}

async function waitForServer() {
  const [serverUrl] = await Promise.race([once(serverProcess, 'message'), pendingExit]);
  if (typeof serverUrl !== 'string') {
    throw new Error(`serverProcess exited with code ${serverProcess.exitCode}`);
  }
  setServerUrl(serverUrl);
  await setClock(TEST_START_TIME);
}
