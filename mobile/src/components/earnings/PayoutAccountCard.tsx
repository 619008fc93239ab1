import { useNavigation } from '@react-navigation/native';
import { formatBankAccount, type MaskedBankAccount } from '@zaure/domain/payouts';
import type { ReactElement } from 'react';
import { usePayoutAccountQuery } from '../../api/payoutAccount';
import { formatDateTime } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { IconCard } from '../common/IconCard';
import { Notice } from '../common/Notice';

interface BankAccountCardProps {
  account: MaskedBankAccount;
  onChange?(): void;
}

export function BankAccountCard({ account, onChange }: BankAccountCardProps): ReactElement {
  return (
    <IconCard
      icon="business-outline"
      title={formatBankAccount(account)}
      subtitle={account.accountName}
      onPress={onChange}
      trailing={
        onChange && (
          <AppText variant="small" weight="bold" color="brand">
            Change
          </AppText>
        )
      }
    />
  );
}

export function PayoutAccountPrompt(): ReactElement {
  const navigation = useNavigation();

  return (
    <IconCard
      icon="business-outline"
      tone="warning"
      title="Add your bank account"
      subtitle="Payouts wait until you add one."
      onPress={() => navigation.navigate('PayoutAccount')}
    />
  );
}

/** The account that receives the current user's payouts, or the prompt to add one. */
export function PayoutAccountCard(): ReactElement | null {
  const navigation = useNavigation();
  const account = usePayoutAccountQuery().data?.account;
  if (account === undefined) return null;
  if (account === null) return <PayoutAccountPrompt />;

  return (
    <>
      <BankAccountCard account={account} onChange={() => navigation.navigate('PayoutAccount')} />
      {account.payoutsResumeAt && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={`You changed your bank account, so payouts wait until ${formatDateTime(account.payoutsResumeAt)}.`}
        />
      )}
    </>
  );
}
