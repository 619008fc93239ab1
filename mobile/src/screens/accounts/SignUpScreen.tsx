import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { signUpInputSchema } from '@zaure/domain/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSignUpMutation } from '../../api/accounts';
import {
  IDENTIFIER_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '../../components/accounts/credentialInputProps';
import { CredentialsLayout } from '../../components/accounts/CredentialsLayout';
import { PromptLink } from '../../components/accounts/PromptLink';
import { FormSubmitButton } from '../../components/common/FormSubmitButton';
import { FormTextField } from '../../components/common/FormTextField';
import { LegalConsent } from '../../components/legal/LegalConsent';
import { useSignInCompletion } from '../../hooks/useSignInCompletion';
import { createSubmitHandler } from '../../lib/forms';
import { showToast } from '../../lib/toasts';

export function SignUpScreen({
  route,
}: StaticScreenProps<{ identifier?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const signUpMutation = useSignUpMutation();
  const completeSignIn = useSignInCompletion();
  const form = useForm({
    resolver: yupResolver(signUpInputSchema),
    defaultValues: { displayName: '', identifier: route.params?.identifier ?? '', password: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (input) => {
    const { user } = await signUpMutation.mutateAsync(input);
    if (!user.email)
      showToast('info', 'Add your email in Profile in case you forget your password.');
    completeSignIn();
  });

  return (
    <CredentialsLayout title="Join Zaure" message="One account to book a place or list your own.">
      <FormTextField
        {...NAME_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="displayName"
        label="Your name"
        onSubmitEditing={() => form.setFocus('identifier')}
      />
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="identifier"
        hint="Foreign number? Start with its code, like +44 or +1."
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={handleSubmit}
      />
      <LegalConsent />
      <FormSubmitButton
        control={form.control}
        label="Create account"
        offlineAction="create an account"
        onPress={handleSubmit}
      />
      <PromptLink
        prompt="Already have an account?"
        label="Sign in"
        onPress={() => navigation.dispatch(StackActions.popTo('SignIn'))}
      />
    </CredentialsLayout>
  );
}
