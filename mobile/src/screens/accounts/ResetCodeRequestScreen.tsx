import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { resetCodeRequestSchema } from '@zaure/domain/passwordReset';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useRequestResetCodeMutation } from '../../api/accounts';
import { IDENTIFIER_INPUT_PROPS } from '../../components/accounts/credentialInputProps';
import { CredentialsLayout } from '../../components/accounts/CredentialsLayout';
import { PromptLink } from '../../components/accounts/PromptLink';
import { FormSubmitButton } from '../../components/common/FormSubmitButton';
import { FormTextField } from '../../components/common/FormTextField';
import { createSubmitHandler } from '../../lib/forms';

export function ResetCodeRequestScreen({
  route,
}: StaticScreenProps<{ identifier: string }>): ReactElement {
  const navigation = useNavigation();
  const requestMutation = useRequestResetCodeMutation();
  const form = useForm({
    resolver: yupResolver(resetCodeRequestSchema),
    defaultValues: route.params,
  });

  const handleSubmit = createSubmitHandler(form, async (input) => {
    const { supportEmail } = await requestMutation.mutateAsync(input);
    if (navigation.isFocused()) navigation.navigate('PasswordReset', { ...input, supportEmail });
  });
  const openCodeEntry = form.handleSubmit((input) => navigation.navigate('PasswordReset', input));

  return (
    <CredentialsLayout
      title="Reset your password"
      message="Tell us how you sign in, and we will send a code to the email on your account.">
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={form.control}
        name="identifier"
        returnKeyType="send"
        onSubmitEditing={handleSubmit}
      />
      <FormSubmitButton
        control={form.control}
        label="Send code"
        offlineAction="get a code"
        onPress={handleSubmit}
      />
      <View>
        <PromptLink prompt="Already have a code?" label="Enter it" onPress={openCodeEntry} />
        <PromptLink prompt="Remembered it?" label="Back to sign in" onPress={navigation.goBack} />
      </View>
    </CredentialsLayout>
  );
}
