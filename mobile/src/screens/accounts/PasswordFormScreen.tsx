import { yupResolver } from '@hookform/resolvers/yup';
import { passwordChangeInputSchema } from '@zaure/domain/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useChangePasswordMutation } from '../../api/profile';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '../../components/accounts/credentialInputProps';
import { FormScreenLayout } from '../../components/common/FormScreenLayout';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { useFormCompletion } from '../../hooks/useFormCompletion';
import { createSubmitHandler } from '../../lib/forms';
import { useCurrentUser } from '../../stores/sessionStore';

export function PasswordFormScreen(): ReactElement {
  const resetHint = useCurrentUser()?.email
    ? 'Forgotten it? Sign out, then tap “Forgot password?”'
    : 'Forgotten it? Message support, and we will call you with a code.';
  const changeMutation = useChangePasswordMutation();
  const completeForm = useFormCompletion();
  const form = useForm({
    resolver: yupResolver(passwordChangeInputSchema),
    defaultValues: { password: '', newPassword: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (input) => {
    await changeMutation.mutateAsync(input);
    completeForm('Your password is changed.');
  });

  return (
    <FormScreenLayout
      title="Change password"
      control={form.control}
      submitLabel="Save"
      offlineAction="change your password"
      onSubmit={handleSubmit}>
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="password"
        label="Current password"
        hint={resetHint}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={handleSubmit}
      />
      <Notice
        icon="shield-checkmark-outline"
        message="You stay signed in on this phone. We sign you out everywhere else."
      />
    </FormScreenLayout>
  );
}
