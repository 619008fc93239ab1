import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePayoutAccountQuery } from '../../api/payoutAccount';
import { formatDateTime } from '../../lib/timeFormat';
import { Notice } from '../common/Notice';
import { BankAccountCard } from './BankAccountCard';
import { PayoutAccountPrompt } from './PayoutAccountPrompt';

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
