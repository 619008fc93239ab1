import { formatBankAccount, type MaskedBankAccount } from '@zaure/domain/payouts';
import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { IconCard } from '../common/IconCard';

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
