import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { Session, SignInInput, SignUpInput } from '@zaure/domain/accounts';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import { createFieldError, HttpError } from '../../lib/httpError';
import type { RateLimit } from '../../lib/rateLimiter';
import { createSession } from './sessions.service';
import { findUserByIdentifier, insertUser, type UserRow } from './users.repository';

// Carriers put many users behind one IP address, so this limit is high.
export const IP_ADDRESS_LIMIT: RateLimit = {
  name: 'credentials_per_ip_address',
  maxCount: 300,
  windowSeconds: 60,
  message: 'More than 300 sign-ins came from your network in a minute. Try again shortly.',
};

export const FAILED_SIGN_IN_LIMIT: RateLimit = {
  name: 'failed_sign_in',
  maxCount: 10,
  windowSeconds: 15 * 60,
  message: 'That was 10 wrong passwords. Try again in 15 minutes.',
};

const PASSWORD_CONFIRMATION_LIMIT: RateLimit = {
  ...FAILED_SIGN_IN_LIMIT,
  name: 'failed_password_confirmation',
};

// Verified in place of a real hash, so that an unknown account takes as long as a known one.
const placeholderPasswordHash = await hashPassword(randomUUID());

export async function signUp(context: ServerContext, input: SignUpInput): Promise<Session> {
  const isEmail = input.identifier.includes('@');
  const user = await insertUser(context.database, {
    displayName: input.displayName,
    email: isEmail ? input.identifier : null,
    phone: isEmail ? null : input.identifier,
    passwordHash: await hashPassword(input.password, context.config.passwordHashOptions),
    createdAt: context.clock.getCurrentTime(),
  });
  if (!user) {
    const message = `That ${isEmail ? 'email' : 'phone number'} already has an account. Sign in instead.`;
    throw new HttpError(409, 'identifier_taken', message, { identifier: message });
  }
  return createSession(context, user);
}

export async function signIn(context: ServerContext, input: SignInInput): Promise<Session> {
  return createSession(context, await verifyCredentials(context, input));
}

/** Returns the user that `input` identifies, suspended or not. Every failure is rate limited. */
export async function verifyCredentials(
  context: ServerContext,
  input: SignInInput
): Promise<UserRow> {
  const user = await findUserByIdentifier(context.database, input.identifier);

  // Counting before the check keeps parallel attempts within the limit.
  const rateLimitKey = user?.id ?? input.identifier;
  await context.rateLimiter.countAttempt(FAILED_SIGN_IN_LIMIT, rateLimitKey);
  const isPasswordCorrect = await verifyPassword(
    user?.passwordHash ?? placeholderPasswordHash,
    input.password
  );
  if (!user || !isPasswordCorrect) {
    throw new HttpError(
      401,
      'invalid_credentials',
      'That email, phone number or password is not right.'
    );
  }
  await context.rateLimiter.resetCount(FAILED_SIGN_IN_LIMIT, rateLimitKey);
  return user;
}

/**
 * Confirms a sensitive change. A wrong password is an error on the `password` field and not a 401,
 * since the session is valid. The rate limiter uses the pool, so call it outside a transaction.
 */
export async function assertCurrentPassword(
  context: ServerContext,
  user: UserRow,
  password: string
): Promise<void> {
  await context.rateLimiter.countAttempt(PASSWORD_CONFIRMATION_LIMIT, user.id);
  if (!(await verifyPassword(user.passwordHash ?? placeholderPasswordHash, password))) {
    throw createFieldError('password', 'That password is not right.');
  }
  await context.rateLimiter.resetCount(PASSWORD_CONFIRMATION_LIMIT, user.id);
}
