import { CONTACT_NOUNS, type ContactInput, type ContactKind } from '@zaure/domain/accounts';
import { randomUUID } from 'node:crypto';
import { DatabaseError } from 'pg';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { createFieldError, HttpError } from '../../lib/httpError';
import { assertCurrentPassword } from './credentials.service';
import { enqueueCredentialChangeEmail } from './emails.service';
import { deletePasswordReset } from './passwordResets.repository';
import { lockUser, updateUser, type UserRow } from './users.repository';

async function updateContact(
  transaction: Transaction,
  userId: string,
  kind: ContactKind,
  identifier: string | null
): Promise<UserRow> {
  try {
    return await updateUser(transaction, userId, { [kind]: identifier });
  } catch (error) {
    const isUniqueViolation =
      error instanceof DatabaseError && error.constraint === `users_${kind}_key`;
    if (!isUniqueViolation) throw error;
    const message = `Another account already uses that ${CONTACT_NOUNS[kind]}.`;
    throw new HttpError(409, 'identifier_taken', message, { identifier: message });
  }
}

/** Adds, replaces or removes the user's email address or phone number. */
export async function changeContact(
  context: ServerContext,
  user: UserRow,
  kind: ContactKind,
  input: ContactInput
): Promise<UserRow> {
  await assertCurrentPassword(context, user, input.password);
  const identifier = input.identifier || null;
  const otherKind = kind === 'email' ? 'phone' : 'email';

  return context.database.transaction().execute(async (transaction) => {
    const previousUser = await lockUser(transaction, user.id);
    if (previousUser[kind] === identifier) return previousUser;
    if (!identifier && !previousUser[otherKind]) {
      throw createFieldError('identifier', 'You need an email or a phone number to sign in.');
    }

    // Invalidates a reset code that was sent to the previous address.
    await deletePasswordReset(transaction, user.id);
    await enqueueCredentialChangeEmail(context, transaction, previousUser, CONTACT_NOUNS[kind]);
    return updateContact(transaction, user.id, kind, identifier);
  });
}

/** Null removes the avatar. The previous file is deleted after the commit. */
export async function setAvatarKey(
  context: ServerContext,
  userId: string,
  avatarKey: string | null
): Promise<UserRow> {
  const { previousKey, user } = await context.database
    .transaction()
    .execute(async (transaction) => {
      const previousUser = await lockUser(transaction, userId);
      return {
        previousKey: previousUser.avatarKey,
        user: await updateUser(transaction, userId, { avatarKey }),
      };
    });
  if (previousKey) await context.photoStorage.deleteFile(previousKey);
  return user;
}

export async function saveAvatar(
  context: ServerContext,
  userId: string,
  webpImage: Buffer
): Promise<UserRow> {
  const avatarKey = `${randomUUID()}.webp`;
  await context.photoStorage.saveFile(avatarKey, webpImage);
  return setAvatarKey(context, userId, avatarKey);
}
