import type { Booking, BookingRole, BookingStatus } from '@zaure/domain/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Icon, type IconName } from '../common/Icon';
import { PopInView } from '../common/PopInView';
import { Skyline } from '../common/Skyline';

interface StatusIconProps {
  icon: IconName;
  color: ColorName;
}

/** The icon, and the title for each role. */
type StatusDisplay = StatusIconProps & Record<BookingRole, string>;

const EXPIRED_DISPLAY: StatusDisplay = {
  icon: 'hourglass-outline',
  color: 'brandSolid',
  tenant: 'Booking expired',
  owner: 'Booking expired',
};

const STATUS_DISPLAY: Record<BookingStatus, StatusDisplay> = {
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

function StatusIcon({ icon, color }: StatusIconProps): ReactElement {
  return (
    <View className="mb-2 h-[60px] w-[60px] items-center justify-center rounded-full bg-white">
      <PopInView>
        <Icon name={icon} size={34} color={color} />
      </PopInView>
    </View>
  );
}

interface BookingHeroProps {
  booking: Booking;
  viewerRole: BookingRole;
}

export function BookingHero({ booking, viewerRole }: BookingHeroProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + 18;
  const isExpired = booking.cancellationReason === 'hold_expired';
  const display = isExpired ? EXPIRED_DISPLAY : STATUS_DISPLAY[booking.status];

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
        {display[viewerRole]}
      </AppText>
      <AppText selectable variant="small" weight="bold" color="navy">
        Reference {booking.reference}
      </AppText>
    </BrandGradient>
  );
}
