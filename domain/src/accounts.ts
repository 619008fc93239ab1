import { object, string, type InferType, type ObjectSchema } from 'yup';
import { parseIdentifier, type Identifier } from './identifiers';
import { createTextSchema } from './validation';

export type Role = 'tenant' | 'owner' | 'admin';

/** The fields of a user that any other user may read. Contact details are excluded. */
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
function normalizeIdentifier(text: string): string {
  return parseIdentifier(text)?.value ?? text;
}

export const identifierSchema = createTextSchema(
  'your email or phone number',
  254,
  normalizeIdentifier
)
  .required()
  .test(
    'identifier',
    'Enter an email like amaka@example.com or a phone number like 0803 123 4567 or +44 7400 123456.',
    (value) => !value || parseIdentifier(value) !== undefined
  );

export const passwordSchema = string().label('your password').required().max(200);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);
const displayNameSchema = createTextSchema('your name', 60).required();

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

export const profileInputSchema = object({ displayName: displayNameSchema });
export type ProfileInput = InferType<typeof profileInputSchema>;

export const CONTACT_KINDS = ['email', 'phone'] as const;
export type ContactKind = Identifier['kind'];

export const CONTACT_NOUNS: Record<ContactKind, string> = { email: 'email', phone: 'phone number' };

export interface ContactInput {
  /** An empty string removes the email address or phone number. */
  identifier: string;
  password: string;
}

function createContactInputSchema(
  kind: ContactKind,
  invalidMessage: string
): ObjectSchema<ContactInput> {
  return object({
    identifier: createTextSchema(`your ${CONTACT_NOUNS[kind]}`, 254, normalizeIdentifier)
      .defined()
      .test(kind, invalidMessage, (value) => !value || parseIdentifier(value)?.kind === kind),
    password: passwordSchema,
  });
}

export const CONTACT_INPUT_SCHEMAS = {
  email: createContactInputSchema('email', 'Enter an email like amaka@example.com.'),
  phone: createContactInputSchema(
    'phone',
    'Enter a phone number like 0803 123 4567 or +44 7400 123456.'
  ),
};

export const passwordChangeInputSchema = object({
  password: passwordSchema.label('your current password'),
  newPassword: newPasswordSchema.label('your new password'),
});
export type PasswordChangeInput = InferType<typeof passwordChangeInputSchema>;
