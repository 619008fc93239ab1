import { useNavigation } from '@react-navigation/native';
import { sumEarnings } from '@zaure/domain/earnings';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEarningsQuery } from '../../api/earnings';
import { IconCard } from '../common/IconCard';

/** Points to the payouts that are not due yet, which the payments history omits. */
export function UpcomingPayoutsCard(): ReactElement | null {
  const navigation = useNavigation();
  const { totalKobo, paidKobo } = sumEarnings(useEarningsQuery().data?.months ?? []);
  if (totalKobo === paidKobo) return null;

  return (
    <View className="pb-4">
      <IconCard
        icon="wallet-outline"
        title={`${formatNaira(totalKobo - paidKobo)} still to come`}
        subtitle="See when it is due"
        onPress={() => navigation.navigate('Earnings')}
      />
    </View>
  );
}
