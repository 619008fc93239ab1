import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { signInInputSchema } from '@zaure/domain/accounts';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSignInMutation } from '../../api/accounts';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  IDENTIFIER_INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '../../components/accounts/credentialInputProps';
import { CredentialsLayout } from '../../components/accounts/CredentialsLayout';
import { PromptLink } from '../../components/accounts/PromptLink';
import { FormSubmitButton } from '../../components/common/FormSubmitButton';
import { FormTextField } from '../../components/common/FormTextField';
import { TextButton } from '../../components/common/TextButton';
import { useSignInCompletion } from '../../hooks/useSignInCompletion';
import { createSubmitHandler } from '../../lib/forms';
import { setPendingAction } from '../../stores/pendingAction';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const signInMutation = useSignInMutation();
  const completeSignIn = useSignInCompletion();
  const form = useForm({
    resolver: yupResolver(signInInputSchema),
    defaultValues: { identifier: '', password: '' },
  });

  // The action of a cancelled sign-in must not run after a later one.
  useEffect(
    () => navigation.addListener('beforeRemove', () => setPendingAction(undefined)),
    [navigation]
  );

  const handleSubmit = createSubmitHandler(form, async (input) => {
    await signInMutation.mutateAsync(input);
    completeSignIn();
  });

  function openSignUp(): void {
    navigation.navigate('SignUp', { identifier: form.getValues('identifier') });
  }

  function openPasswordReset(): void {
    navigation.navigate('ResetCodeRequest', { identifier: form.getValues('identifier') });
  }

  return (
    <CredentialsLayout
      title="Welcome back"
      message="Sign in to book, save places and message owners.">
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="identifier"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={handleSubmit}
      />
      <TextButton label="Forgot password?" onPress={openPasswordReset} className="-my-3 self-end" />
      <FormSubmitButton
        control={form.control}
        label="Sign in"
        offlineAction="sign in"
        onPress={handleSubmit}
      />
      <View>
        <PromptLink prompt="New to Zaure?" label="Create an account" onPress={openSignUp} />
        <PromptLink
          prompt="Cannot sign in?"
          label="Get help"
          onPress={() => navigation.navigate('HelpArticle', { slug: 'sign-in' })}
        />
      </View>
    </CredentialsLayout>
  );
}
