import { object, type InferType } from 'yup';
import { identifierSchema, newPasswordSchema } from './accounts';
import { removeSeparators } from './text';
import { createTextSchema } from './validation';

export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_LIFETIME_MINUTES = 15;

/** The same for every identifier, so it does not reveal whether an account exists. */
export interface ResetCodeReceipt {
  /** The address from which a user whose account has no email address requests a code. */
  supportEmail: string;
}

export const resetCodeRequestSchema = object({ identifier: identifierSchema });
export type ResetCodeRequest = InferType<typeof resetCodeRequestSchema>;

const INVALID_CODE_MESSAGE = `Enter the ${RESET_CODE_LENGTH} digits of your code.`;

export const passwordResetInputSchema = resetCodeRequestSchema.shape({
  code: createTextSchema('your code', 50, removeSeparators)
    .required(INVALID_CODE_MESSAGE)
    .matches(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), INVALID_CODE_MESSAGE),
  newPassword: newPasswordSchema.label('your new password'),
});
export type PasswordResetInput = InferType<typeof passwordResetInputSchema>;
