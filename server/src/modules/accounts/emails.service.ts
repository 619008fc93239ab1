import { formatLagosTime } from '@zaure/domain/calendarDates';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { enqueueJob, type Job } from '../../lib/jobQueue';
import { deleteOutgoingEmail, findOutgoingEmail, insertOutgoingEmail } from './emails.repository';
import type { UserRow } from './users.repository';

export const SEND_EMAIL_JOB: Job = { name: 'send_email', run: sendOutgoingEmail };

/** Does nothing for a user who has no email address. */
export async function enqueueEmail(
  transaction: Transaction,
  user: UserRow,
  subject: string,
  paragraphs: string[]
): Promise<void> {
  if (!user.email) return;
  const text = paragraphs.join('\n\n');
  const email = await insertOutgoingEmail(transaction, user.id, { to: user.email, subject, text });
  await enqueueJob(transaction, SEND_EMAIL_JOB, email.id);
}

/** Reports a credential change to user.email, if set. `user` is the row before the change. */
export async function enqueueCredentialChangeEmail(
  context: ServerContext,
  transaction: Transaction,
  user: UserRow,
  credentialName: string
): Promise<void> {
  const timeText = formatLagosTime(context.clock.getCurrentTime(), 'D MMMM YYYY [at] h:mm a');
  await enqueueEmail(transaction, user, `Your Zaure ${credentialName} was changed`, [
    `The ${credentialName} on your Zaure account was changed on ${timeText}, Lagos time.`,
    'If that was you, there is nothing more to do.',
    `If it was not, write to ${context.config.supportEmail} straight away.`,
  ]);
}

async function sendOutgoingEmail(context: ServerContext, emailId: string): Promise<void> {
  const email = await findOutgoingEmail(context.database, emailId);
  if (!email) return;
  await context.mailer.send(email);
  await deleteOutgoingEmail(context.database, emailId);
}
