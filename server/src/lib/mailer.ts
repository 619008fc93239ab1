import { createTransport } from 'nodemailer';
import { waitWithTimeout } from './timeout';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

const SMTP_TIMEOUT_MS = 30_000;
const EMAIL_ADDRESS_PATTERN = /\S+@\S+/g;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async send(email) {
      try {
        await waitWithTimeout(transport.sendMail({ ...email, from }), SMTP_TIMEOUT_MS);
      } catch (error) {
        // The error is logged, and an SMTP server's refusal can quote the recipient.
        const reason = String(error).replace(EMAIL_ADDRESS_PATTERN, '[redacted]');
        throw new Error(`SMTP delivery failed: ${reason}`);
      }
    },
  };
}
