import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatPhoneNumber } from '@zaure/domain/identifiers';
import {
  passwordResetInputSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
} from '@zaure/domain/passwordReset';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useResetPasswordMutation } from '../../api/accounts';
import { NEW_PASSWORD_INPUT_PROPS } from '../../components/accounts/credentialInputProps';
import { CredentialsLayout } from '../../components/accounts/CredentialsLayout';
import { PromptLink } from '../../components/accounts/PromptLink';
import { ResetCodeNotice } from '../../components/accounts/ResetCodeNotice';
import { FormSubmitButton } from '../../components/common/FormSubmitButton';
import { FormTextField } from '../../components/common/FormTextField';
import { useSignInCompletion } from '../../hooks/useSignInCompletion';
import { createSubmitHandler } from '../../lib/forms';
import { preventBreaks } from '../../lib/noBreakText';
import { showToast } from '../../lib/toasts';

type PasswordResetScreenProps = StaticScreenProps<{
  identifier: string;
  /** Absent when the user already had a code and requested none. */
  supportEmail?: string;
}>;

export function PasswordResetScreen({ route }: PasswordResetScreenProps): ReactElement {
  const { identifier, supportEmail } = route.params;
  const navigation = useNavigation();
  const resetMutation = useResetPasswordMutation();
  const completeSignIn = useSignInCompletion();
  const form = useForm({
    resolver: yupResolver(passwordResetInputSchema),
    defaultValues: { identifier, code: '', newPassword: '' },
  });
  const isEmailIdentifier = identifier.includes('@');
  const identifierText = isEmailIdentifier
    ? identifier
    : preventBreaks(formatPhoneNumber(identifier));

  const handleSubmit = createSubmitHandler(form, async (input) => {
    await resetMutation.mutateAsync(input);
    showToast('success', 'Your password is changed, and you are signed in.');
    completeSignIn();
  });

  return (
    <CredentialsLayout
      title="Enter your code"
      message={`Use the latest code for ${identifierText}. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}>
      {supportEmail && (
        <ResetCodeNotice isEmailIdentifier={isEmailIdentifier} supportEmail={supportEmail} />
      )}
      <FormTextField
        control={form.control}
        name="code"
        label={`${RESET_CODE_LENGTH}-digit code`}
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={handleSubmit}
      />
      <FormSubmitButton
        control={form.control}
        label="Save and sign in"
        offlineAction="reset your password"
        onPress={handleSubmit}
      />
      <PromptLink
        prompt="Code missing or expired?"
        label="Get a new one"
        onPress={navigation.goBack}
      />
    </CredentialsLayout>
  );
}
