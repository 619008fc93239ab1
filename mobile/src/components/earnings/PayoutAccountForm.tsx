import { yupResolver } from '@hookform/resolvers/yup';
import {
  ACCOUNT_CHANGE_DELAY_HOURS,
  payoutAccountInputSchema,
  type Bank,
  type PayoutAccount,
} from '@zaure/domain/payouts';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useAccountNameQuery, useSavePayoutAccountMutation } from '../../api/payoutAccount';
import { useFormCompletion } from '../../hooks/useFormCompletion';
import { createSubmitHandler } from '../../lib/forms';
import { FormSubmitButton } from '../common/FormSubmitButton';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { AccountNameStatus } from './AccountNameStatus';
import { BankAccountCard } from './BankAccountCard';
import { BankField } from './BankField';

const FIRST_ACCOUNT_MESSAGE = `We pay you here a day after each check-in. If you change the account later, payouts wait ${ACCOUNT_CHANGE_DELAY_HOURS} hours.`;
const CHANGE_MESSAGE = `After a change, payouts wait ${ACCOUNT_CHANGE_DELAY_HOURS} hours. That gives you time to act if someone else changed your account.`;

interface PayoutAccountFormProps {
  banks: Bank[];
  currentAccount: PayoutAccount | null;
}

export function PayoutAccountForm({ banks, currentAccount }: PayoutAccountFormProps): ReactElement {
  const completeForm = useFormCompletion();
  const saveMutation = useSavePayoutAccountMutation();
  const form = useForm({
    resolver: yupResolver(payoutAccountInputSchema),
    defaultValues: { bankCode: '', accountNumber: '', password: '' },
  });
  const { control } = form;
  const bankController = useController({ control, name: 'bankCode' });
  const bankCode = bankController.field.value;
  const accountNumber = useWatch({ control, name: 'accountNumber' });
  const accountNameQuery = useAccountNameQuery({ bankCode, accountNumber });

  const handleSubmit = createSubmitHandler(form, async (input) => {
    await saveMutation.mutateAsync(input);
    completeForm('Your bank account is saved.');
  });

  // The owner must see the resolved name before saving. Incomplete input gets field errors instead.
  const footer = (
    <FormSubmitButton
      control={control}
      label={currentAccount ? 'Change account' : 'Save account'}
      offlineAction="save your account"
      isDisabled={accountNameQuery.isEnabled && !accountNameQuery.data}
      onPress={handleSubmit}
    />
  );

  return (
    <ScrollBody footer={footer}>
      {currentAccount && <BankAccountCard account={currentAccount} />}
      <Notice
        icon="shield-checkmark-outline"
        tone={currentAccount ? 'warning' : 'brand'}
        message={currentAccount ? CHANGE_MESSAGE : FIRST_ACCOUNT_MESSAGE}
      />
      <BankField
        banks={banks}
        bankCode={bankCode}
        error={bankController.fieldState.error?.message}
        onChange={bankController.field.onChange}
      />
      <FormTextField
        control={control}
        name="accountNumber"
        label="Account number"
        placeholder="10 digits"
        keyboardType="number-pad"
        autoComplete="off"
      />
      <AccountNameStatus query={accountNameQuery} />
      <FormTextField
        control={control}
        name="password"
        label="Your Zaure password"
        hint="We never ask for your bank PIN or BVN."
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        returnKeyType="done"
      />
      <UnsavedChangesGuard control={control} />
    </ScrollBody>
  );
}
