import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconCard } from '../common/IconCard';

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
