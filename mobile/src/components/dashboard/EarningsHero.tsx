import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@zaure/domain/calendarDates';
import type { Dashboard } from '@zaure/domain/dashboard';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { getCurrentTime, getToday } from '../../lib/clock';
import { formatDay } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Icon } from '../common/Icon';
import { Skyline } from '../common/Skyline';

function formatNextPayout({ nextPayout, hasPayoutAccount }: Dashboard): string {
  if (!nextPayout) return 'No payout is scheduled';

  const amountText = formatNaira(nextPayout.amountKobo);
  if (new Date(nextPayout.dueAt) > getCurrentTime()) {
    return `Next payout ${amountText} on ${formatDay(nextPayout.dueAt)}`;
  }
  return `${amountText} is ${hasPayoutAccount ? 'on its way' : 'waiting for you'}`;
}

export function EarningsHero({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Earnings')}
      className="active:opacity-80">
      <BrandGradient direction="diagonal" className="overflow-hidden rounded-sheet p-5">
        <Skyline className="opacity-60" />
        <View className="flex-row items-center justify-between">
          <AppText variant="small" weight="bold" color="navy">
            Earned in {formatDate(getToday(), 'MMMM')}
          </AppText>
          <Icon name="chevron-forward" size={18} color="navy" />
        </View>
        <AppText variant="display" color="navy" numberOfLines={1} adjustsFontSizeToFit>
          {formatNaira(dashboard.earnedThisMonthKobo)}
        </AppText>
        <AppText variant="small" weight="bold" color="navy">
          {formatNextPayout(dashboard)}
        </AppText>
      </BrandGradient>
    </Pressable>
  );
}
