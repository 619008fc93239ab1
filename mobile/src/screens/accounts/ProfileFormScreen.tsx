import { yupResolver } from '@hookform/resolvers/yup';
import { profileInputSchema } from '@zaure/domain/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useUpdateProfileMutation } from '../../api/profile';
import { AvatarEditor } from '../../components/accounts/AvatarEditor';
import { NAME_INPUT_PROPS } from '../../components/accounts/credentialInputProps';
import { CredentialsMenu } from '../../components/accounts/CredentialsMenu';
import { FormScreenLayout } from '../../components/common/FormScreenLayout';
import { FormTextField } from '../../components/common/FormTextField';
import { useFormCompletion } from '../../hooks/useFormCompletion';
import { createSubmitHandler } from '../../lib/forms';
import { useCurrentUser } from '../../stores/sessionStore';

export function ProfileFormScreen(): ReactElement | null {
  const user = useCurrentUser();
  const updateMutation = useUpdateProfileMutation();
  const completeForm = useFormCompletion();
  const form = useForm({
    resolver: yupResolver(profileInputSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  // A sign-out renders the screen once more before it resets the navigator.
  if (!user) return null;

  const handleSubmit = createSubmitHandler(form, async (input) => {
    await updateMutation.mutateAsync(input);
    completeForm('Your profile is saved.');
  });

  return (
    <FormScreenLayout
      title="Edit profile"
      control={form.control}
      submitLabel="Save"
      offlineAction="save your profile"
      onSubmit={handleSubmit}>
      <AvatarEditor user={user} />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="displayName"
        label="Your name"
        returnKeyType="done"
      />
      <CredentialsMenu user={user} />
    </FormScreenLayout>
  );
}
