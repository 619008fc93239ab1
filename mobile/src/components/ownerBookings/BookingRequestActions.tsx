import type { Booking } from '@zaure/domain/bookings';
import { canTransition } from '@zaure/domain/bookingTransitions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../stores/connectionStore';
import { OfflineHint } from '../common/OfflineHint';
import { AcceptRequestButton } from './AcceptRequestButton';
import { DeclineRequestButton } from './DeclineRequestButton';
import { DEADLINE_UPDATE_INTERVAL_MS } from './ResponseDeadlineBadge';

/** The owner's Decline and Accept buttons. Renders nothing unless the booking is a request. */
export function BookingRequestActions({ booking }: { booking: Booking }): ReactElement | null {
  const now = useCurrentTime(DEADLINE_UPDATE_INTERVAL_MS);
  const isOnline = useIsOnline();
  if (!canTransition(booking, 'declined', 'owner', now)) return null;

  const canAccept = canTransition(booking, 'confirmed', 'owner', now);
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <DeclineRequestButton booking={booking} isDisabled={!isOnline} />
        <AcceptRequestButton booking={booking} isDisabled={!isOnline || !canAccept} />
      </View>
      <OfflineHint action="answer" />
    </View>
  );
}
