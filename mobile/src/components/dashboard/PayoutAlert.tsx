import { useNavigation } from '@react-navigation/native';
import type { Dashboard } from '@zaure/domain/dashboard';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { IconCard } from '../common/IconCard';
import { PayoutAccountPrompt } from '../earnings/PayoutAccountPrompt';

/** Renders nothing unless the owner must act to be paid. */
export function PayoutAlert({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const navigation = useNavigation();
  const { hasPayoutAccount, failedPayout } = dashboard;
  if (!hasPayoutAccount) return <PayoutAccountPrompt />;
  if (!failedPayout) return null;

  return (
    <IconCard
      icon="alert-circle-outline"
      tone="danger"
      title="A payout failed"
      subtitle={`${formatNaira(failedPayout.amountKobo)} is safe. Send it again.`}
      onPress={() => navigation.navigate('Payout', { payoutId: failedPayout.id })}
    />
  );
}
