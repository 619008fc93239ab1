import { addToInstant } from '@zaure/domain/calendarDates';
import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '@zaure/domain/passwordReset';
import { createHmac, randomInt } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import type { Database, Transaction } from '../../lib/database';
import { enqueueJob, type Job } from '../../lib/jobQueue';
import type { RateLimit } from '../../lib/rateLimiter';
import { incrementResetAttemptCount, replacePasswordReset } from './passwordResets.repository';
import { findUserByIdentifier, lockUser } from './users.repository';

const MAX_ATTEMPT_COUNT = 5;

// With MAX_ATTEMPT_COUNT, this allows 25 guesses per account in a day.
const CODE_REQUEST_LIMIT: RateLimit = {
  name: 'reset_code_request',
  maxCount: 5,
  windowSeconds: 24 * 60 * 60,
  message: 'You can ask for 5 codes a day. Use the last one we sent, or try again tomorrow.',
};

export const SEND_RESET_CODE_JOB: Job = { name: 'send_reset_code', run: sendResetCode };

/** Keyed, because an unkeyed hash of six digits can be reversed by enumeration. */
function hashResetCode(context: ServerContext, userId: string, code: string): string {
  return createHmac('sha256', context.config.tokenSecret).update(`${userId}:${code}`).digest('hex');
}

/** The job sends the email, so neither SMTP latency nor an SMTP failure reveals an account. */
export async function requestResetCode(context: ServerContext, identifier: string): Promise<void> {
  const user = await findUserByIdentifier(context.database, identifier);
  await context.rateLimiter.countAttempt(CODE_REQUEST_LIMIT, user?.id ?? identifier);
  if (user) await enqueueJob(context.database, SEND_RESET_CODE_JOB, user.id);
}

/** Replaces any earlier code and returns the new one unsent, for support or a job to deliver. */
export async function issueResetCode(
  context: ServerContext,
  database: Database,
  userId: string
): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  await replacePasswordReset(database, {
    userId,
    codeHash: hashResetCode(context, userId, code),
    attemptCount: 0,
    expiresAt: addToInstant(context.clock.getCurrentTime(), RESET_CODE_LIFETIME_MINUTES, 'minute'),
  });
  return code;
}

/** Counts an attempt, so `transaction` must commit even when the result is false. */
export async function verifyResetCode(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  code: string
): Promise<boolean> {
  const reset = await incrementResetAttemptCount(
    transaction,
    userId,
    context.clock.getCurrentTime()
  );
  if (!reset || reset.attemptCount > MAX_ATTEMPT_COUNT) return false;
  return reset.codeHash === hashResetCode(context, userId, code);
}

/** The code is generated here so that its plain text is never stored, in a job payload or a row. */
async function sendResetCode(context: ServerContext, userId: string): Promise<void> {
  const email = await context.database.transaction().execute(async (transaction) => {
    // The row lock prevents sending a valid code to an address that was just replaced.
    const user = await lockUser(transaction, userId);
    if (!user.email) return undefined;

    const code = await issueResetCode(context, transaction, userId);
    const paragraphs = [
      `Your code to reset your Zaure password is ${code}`,
      `It works once and expires in ${RESET_CODE_LIFETIME_MINUTES} minutes. Do not share it: nobody from Zaure will ask you for it.`,
      'If you did not ask for a code, ignore this email. Your password has not changed.',
    ];
    return { to: user.email, subject: 'Reset your Zaure password', text: paragraphs.join('\n\n') };
  });
  if (email) await context.mailer.send(email);
}
