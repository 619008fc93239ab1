import { MIN_PASSWORD_LENGTH } from '@zaure/domain/accounts';
import type { TextFieldProps } from '../common/TextField';

type InputProps = Omit<TextFieldProps, 'label'>;

const VERBATIM_INPUT_PROPS: InputProps = { autoCapitalize: 'none', autoCorrect: false };

/** The return key calls onSubmitEditing and leaves the keyboard open for the next field. */
export const NEXT_KEY_PROPS: InputProps = { returnKeyType: 'next', submitBehavior: 'submit' };

export const NAME_INPUT_PROPS: InputProps = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
  hint: 'Owners and tenants see this name.',
};

export const IDENTIFIER_INPUT_PROPS: TextFieldProps = {
  ...VERBATIM_INPUT_PROPS,
  label: 'Email or phone number',
  keyboardType: 'email-address',
  autoComplete: 'username',
};

export const CURRENT_PASSWORD_INPUT_PROPS: InputProps = {
  ...VERBATIM_INPUT_PROPS,
  secureTextEntry: true,
  autoComplete: 'current-password',
  returnKeyType: 'go',
};

export const NEW_PASSWORD_INPUT_PROPS: InputProps = {
  ...CURRENT_PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
};
