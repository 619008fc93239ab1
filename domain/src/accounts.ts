import { object, string, type InferType } from 'yup';
import { parseIdentifier } from './identifiers';
import { createTextSchema } from './validation';

export type Role = 'tenant' | 'owner' | 'admin';

/** What any user may know about another. It has no contact details. */
export interface PublicUser {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  createdAt: string;
}

export interface User extends PublicUser {
  email: string | null;
  phone: string | null;
  roles: Role[];
  deletionRequestedAt: string | null;
}

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface Session extends SessionTokens {
  user: User;
}

export const MIN_PASSWORD_LENGTH = 8;

/** Casts any usual spelling of an email address or phone number to its stored form. */
export const identifierSchema = createTextSchema('your email or phone number', 254)
  .required()
  .transform((value: unknown) =>
    typeof value === 'string' ? (parseIdentifier(value)?.value ?? value) : value
  )
  .test(
    'identifier',
    'Enter an email like amaka@example.com or a phone number like 0803 123 4567.',
    (value) => !value || parseIdentifier(value) !== undefined
  );

export const passwordSchema = string().label('your password').required().max(200);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);
export const displayNameSchema = createTextSchema('your name', 60).required();

export const signUpInputSchema = object({
  displayName: displayNameSchema,
  identifier: identifierSchema,
  password: newPasswordSchema,
});
export type SignUpInput = InferType<typeof signUpInputSchema>;

export const signInInputSchema = object({ identifier: identifierSchema, password: passwordSchema });
export type SignInInput = InferType<typeof signInInputSchema>;

export const refreshTokenInputSchema = object({
  refreshToken: createTextSchema('the refresh token', 200).required(),
});
