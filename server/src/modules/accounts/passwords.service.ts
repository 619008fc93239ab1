import { hash as hashPassword } from '@node-rs/argon2';
import type { PasswordChangeInput, Session } from '@zaure/domain/accounts';
import type { PasswordResetInput } from '@zaure/domain/passwordReset';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { createFieldError } from '../../lib/httpError';
import { assertCurrentPassword, FAILED_SIGN_IN_LIMIT } from './credentials.service';
import { enqueueCredentialChangeEmail } from './emails.service';
import { deletePasswordReset } from './passwordResets.repository';
import { verifyResetCode } from './resetCodes.service';
import type { AuthenticatedUser } from './sessions.repository';
import { createSession, revokeAllSessions } from './sessions.service';
import { findUserByIdentifier, lockUser, updateUser } from './users.repository';

const REJECTED_CODE_MESSAGE =
  'That code is not right or has expired. After 5 tries, ask for a new one.';

async function replacePassword(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  passwordHash: string
): Promise<void> {
  const user = await updateUser(transaction, userId, { passwordHash });
  await deletePasswordReset(transaction, userId);
  await enqueueCredentialChangeEmail(context, transaction, user, 'password');
}

/** Revokes every session except the one that made the change. */
export async function changePassword(
  context: ServerContext,
  user: AuthenticatedUser,
  input: PasswordChangeInput
): Promise<void> {
  await assertCurrentPassword(context, user, input.password);
  const passwordHash = await hashPassword(input.newPassword, context.config.passwordHashOptions);
  await context.database
    .transaction()
    .execute((transaction) => replacePassword(context, transaction, user.id, passwordHash));
  await revokeAllSessions(context, user.id, user.sessionId);
}

/** Revokes every session and returns a new one. */
export async function resetPasswordWithCode(
  context: ServerContext,
  input: PasswordResetInput
): Promise<Session> {
  // Hashing comes first, so that an unknown account takes about as long as a known one.
  const passwordHash = await hashPassword(input.newPassword, context.config.passwordHashOptions);
  const user = await findUserByIdentifier(context.database, input.identifier);
  if (!user) throw createFieldError('code', REJECTED_CODE_MESSAGE);

  const isPasswordReplaced = await context.database.transaction().execute(async (transaction) => {
    // The row lock makes a code single-use under parallel requests.
    await lockUser(transaction, user.id);
    const isCodeValid = await verifyResetCode(context, transaction, user.id, input.code);
    if (isCodeValid) await replacePassword(context, transaction, user.id, passwordHash);
    return isCodeValid;
  });
  if (!isPasswordReplaced) throw createFieldError('code', REJECTED_CODE_MESSAGE);

  await revokeAllSessions(context, user.id);
  await context.rateLimiter.resetCount(FAILED_SIGN_IN_LIMIT, user.id);
  return createSession(context, user);
}
