import { yupResolver } from '@hookform/resolvers/yup';
import { signInInputSchema } from '@zaure/domain/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSignInMutation } from '../../api/accounts';
import { CredentialsLayout } from '../../components/accounts/CredentialsLayout';
import { FormErrorNotice } from '../../components/common/FormErrorNotice';
import { FormTextField } from '../../components/common/FormTextField';
import { SubmitButton } from '../../components/common/SubmitButton';
import { useSignInCompletion } from '../../hooks/useSignInCompletion';
import { createSubmitHandler } from '../../lib/forms';

export function SignInScreen(): ReactElement {
  const signInMutation = useSignInMutation();
  const completeSignIn = useSignInCompletion();
  const form = useForm({
    resolver: yupResolver(signInInputSchema),
    defaultValues: { identifier: '', password: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (input) => {
    await signInMutation.mutateAsync(input);
    completeSignIn();
  });

  return (
    <CredentialsLayout
      title="Welcome back"
      message="Sign in to book, save places and message owners.">
      <FormTextField
        control={form.control}
        name="identifier"
        label="Email or phone number"
        keyboardType="email-address"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
      <FormErrorNotice control={form.control} />
      <SubmitButton
        label="Sign in"
        offlineAction="sign in"
        isLoading={form.formState.isSubmitting}
        onPress={handleSubmit}
      />
    </CredentialsLayout>
  );
}
