import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useCurrentUser } from '../../../stores/sessionStore';
import { AppText } from '../../common/AppText';
import { BrandGradient } from '../../common/BrandGradient';
import { Skyline } from '../../common/Skyline';
import { NotificationBell } from '../../notifications/NotificationBell';

function getGreeting(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function HomeHero(): ReactElement {
  const user = useCurrentUser();
  const greeting = getGreeting(useCurrentTime(60_000).getHours());

  return (
    <BrandGradient
      direction="diagonal"
      style={{ paddingTop: useSafeAreaInsets().top + 6 }}
      className="overflow-hidden rounded-b-hero px-6 pb-[62px]">
      <Skyline className="mb-5" />
      <View className="min-h-11 flex-row items-center gap-3">
        <AppText weight="bold" color="navy" numberOfLines={1} className="flex-1">
          {user ? `${greeting}, ${getFirstName(user.displayName)}` : greeting}
        </AppText>
        <NotificationBell variant="onGradient" />
      </View>
      <AppText role="heading" variant="display" color="navy">
        {'Find your\nnext home'}
      </AppText>
    </BrandGradient>
  );
}
