import { once } from 'node:events';
import path from 'node:path';
import { startProcess } from './processes';
import type { Fault } from './serverEntry';
import { storage } from './storage';

const ENTRY_PATH = path.join(import.meta.dirname, 'serverEntry.ts');

/**
 * Starts a server in its own process, with the fakes and, given smtpUrl, the real SMTP mailer. Its
 * periodic tasks run every minute.
 */
export async function startServerProcess(smtpUrl?: string) {
  const config = { ...storage, logLevel: 'info', jobLockTimeoutSeconds: 15 };
  const serverProcess = startProcess(ENTRY_PATH, {
    SERVER_CONFIG: JSON.stringify(config),
    SMTP_URL: smtpUrl,
  });

  async function throwOnExit() {
    const { exitCode, output } = await serverProcess.waitForExit();
    throw new Error(`The server exited with exitCode ${exitCode}: ${output.slice(-2_000)}`);
  }

  async function receiveMessage() {
    const [message] = await Promise.race([once(serverProcess.child, 'message'), throwOnExit()]);
    return message;
  }

  function sendMessage(message: object) {
    serverProcess.child.send(message);
    return receiveMessage();
  }

  const { url } = await receiveMessage();
  return {
    ...serverProcess,
    url,
    setFaults: (faults: Fault[]) => sendMessage({ faults }),
    getDroppedResponseCount: async () => (await sendMessage({})).droppedResponseCount,
    getPeakResidentBytes: async () => (await sendMessage({})).peakResidentBytes,
  };
}
