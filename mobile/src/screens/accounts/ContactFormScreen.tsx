import { yupResolver } from '@hookform/resolvers/yup';
import type { StaticScreenProps } from '@react-navigation/native';
import { CONTACT_INPUT_SCHEMAS, CONTACT_NOUNS, type ContactKind } from '@zaure/domain/accounts';
import { formatPhoneNumber } from '@zaure/domain/identifiers';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useChangeContactMutation } from '../../api/profile';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  IDENTIFIER_INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '../../components/accounts/credentialInputProps';
import { AppText } from '../../components/common/AppText';
import { FormScreenLayout } from '../../components/common/FormScreenLayout';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import type { TextFieldProps } from '../../components/common/TextField';
import { useFormCompletion } from '../../hooks/useFormCompletion';
import { formatEmail } from '../../lib/emailFormat';
import { createSubmitHandler } from '../../lib/forms';
import { useCurrentUser } from '../../stores/sessionStore';

const FIELD_PROPS: Record<ContactKind, TextFieldProps> = {
  email: { ...IDENTIFIER_INPUT_PROPS, label: 'Email', autoComplete: 'email' },
  phone: { label: 'Phone number', keyboardType: 'phone-pad', autoComplete: 'tel' },
};

const DESCRIPTIONS: Record<ContactKind, string> = {
  email: 'You can sign in with your email, and we send a code to it if you forget your password.',
  phone: 'You can sign in with your phone number. Start a foreign number with its country code.',
};

export function ContactFormScreen({
  route,
}: StaticScreenProps<{ kind: ContactKind }>): ReactElement {
  const { kind } = route.params;
  const noun = CONTACT_NOUNS[kind];
  const { email, phone } = useCurrentUser() ?? {};
  const currentText = kind === 'email' ? email : phone && formatPhoneNumber(phone);
  const changeMutation = useChangeContactMutation(kind);
  const completeForm = useFormCompletion();
  const form = useForm({
    resolver: yupResolver(CONTACT_INPUT_SCHEMAS[kind]),
    defaultValues: { identifier: currentText ?? '', password: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (input) => {
    await changeMutation.mutateAsync(input);
    completeForm(`Your ${noun} is ${input.identifier ? 'saved' : 'removed'}.`);
  });

  return (
    <FormScreenLayout
      title={`Your ${noun}`}
      control={form.control}
      submitLabel="Save"
      offlineAction={`save your ${noun}`}
      onSubmit={handleSubmit}>
      <AppText color="textMuted">{DESCRIPTIONS[kind]}</AppText>
      <FormTextField
        {...FIELD_PROPS[kind]}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="identifier"
        hint={email && phone ? 'Leave it empty to remove it from your account.' : undefined}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label="Password"
        hint="To confirm that it is you."
        onSubmitEditing={handleSubmit}
      />
      {email && (
        <Notice
          icon="shield-checkmark-outline"
          message={`We will tell ${formatEmail(email)} about this change.`}
        />
      )}
    </FormScreenLayout>
  );
}
