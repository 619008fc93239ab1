import { once } from 'node:events';
import { text as readStream } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server on loopback that records its messages. */
export async function openSmtpServer(options = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acceptMessage) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, content: await readStream(stream) });
      acceptMessage();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** Opens an SMTP server that closes when the current test ends. */
export async function startSmtpServer(options = {}) {
  const smtpServer = await openSmtpServer(options);
  onTestFinished(smtpServer.close);
  return smtpServer;
}
