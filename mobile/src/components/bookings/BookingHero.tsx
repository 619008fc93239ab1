import type { Booking, BookingRole, BookingStatus } from '@zaure/domain/bookings';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Icon, type IconName } from '../common/Icon';
import { Skyline } from '../common/Skyline';

interface StatusIconProps {
  icon: IconName;
  color: ColorName;
}

const STATUS_DISPLAY: Record<BookingStatus, StatusIconProps & Record<BookingRole, string>> = {
  pending_payment: {
    icon: 'wallet-outline',
    color: 'brandSolid',
    tenant: 'Pay to book',
    owner: 'Not paid yet',
  },
  requested: {
    icon: 'paper-plane-outline',
    color: 'brandSolid',
    tenant: 'Request sent',
    owner: 'Booking request',
  },
  confirmed: {
    icon: 'checkmark',
    color: 'successSolid',
    tenant: 'You’re booked',
    owner: 'Booking confirmed',
  },
  declined: {
    icon: 'close',
    color: 'unread',
    tenant: 'Request declined',
    owner: 'Request declined',
  },
  cancelled: {
    icon: 'close',
    color: 'unread',
    tenant: 'Booking cancelled',
    owner: 'Booking cancelled',
  },
  completed: {
    icon: 'checkmark-done',
    color: 'successSolid',
    tenant: 'Stay complete',
    owner: 'Stay complete',
  },
};

// The icon appears once the payment sheet has closed.
const ICON_DELAY_MS = 200;

function StatusIcon({ icon, color }: StatusIconProps): ReactElement {
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      withDelay(ICON_DELAY_MS, withTiming(1, { duration: 300, easing: Easing.out(Easing.back(3)) }))
    );
  }, [scale]);

  return (
    <View className="mb-2 h-[60px] w-[60px] items-center justify-center rounded-full bg-white">
      <Animated.View style={scaleStyle}>
        <Icon name={icon} size={34} color={color} />
      </Animated.View>
    </View>
  );
}

interface BookingHeroProps {
  booking: Booking;
  viewerRole: BookingRole;
}

export function BookingHero({ booking, viewerRole }: BookingHeroProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + 18;
  const display = STATUS_DISPLAY[booking.status];

  return (
    <BrandGradient
      direction="diagonal"
      style={{ paddingTop }}
      className="items-center overflow-hidden rounded-b-hero px-6 pb-[52px]">
      <Skyline />
      <StatusIcon key={booking.status} icon={display.icon} color={display.color} />
      <AppText
        role="heading"
        aria-live="polite"
        variant="title"
        color="navy"
        className="text-center">
        {booking.cancellationReason === 'hold_expired' ? 'Booking expired' : display[viewerRole]}
      </AppText>
      <AppText selectable variant="small" weight="bold" color="navy">
        Reference {booking.reference}
      </AppText>
    </BrandGradient>
  );
}
