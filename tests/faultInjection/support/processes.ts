import { fork } from 'node:child_process';
import { once } from 'node:events';

const startedProcesses = [];

/** Runs a TypeScript file with exactly the variables in `environment`. */
export function startProcess(scriptPath: string, environment = {}, scriptArguments: string[] = []) {
  const child = fork(scriptPath, scriptArguments, {
    env: environment,
    execArgv: ['--import', 'tsx'],
    silent: true,
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const closeEvent = once(child, 'close');

  async function waitForExit() {
    const [exitCode] = await closeEvent;
    return { exitCode, output };
  }

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return waitForExit();
  }

  const startedProcess = { child, getOutput: () => output, waitForExit, stop };
  startedProcesses.push(startedProcess);
  return startedProcess;
}

export async function killProcesses() {
  await Promise.all(startedProcesses.splice(0).map(({ stop }) => stop('SIGKILL')));
}
