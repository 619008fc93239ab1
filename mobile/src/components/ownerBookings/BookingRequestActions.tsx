import type { Booking } from '@zaure/domain/bookings';
import { canTransition } from '@zaure/domain/bookingTransitions';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../stores/connectionStore';
import { OfflineHint } from '../common/OfflineHint';
import { PillButton } from '../common/PillButton';
import { AcceptRequestSheet } from './AcceptRequestSheet';
import { DeclineRequestSheet } from './DeclineRequestSheet';
import { DEADLINE_UPDATE_INTERVAL_MS } from './ResponseDeadlineBadge';

/** The owner's Decline and Accept buttons. Renders nothing unless the booking is a request. */
export function BookingRequestActions({ booking }: { booking: Booking }): ReactElement | null {
  const now = useCurrentTime(DEADLINE_UPDATE_INTERVAL_MS);
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'accept' | 'decline'>();
  if (!canTransition(booking, 'declined', 'owner', now)) return null;

  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <PillButton
          isCompact
          variant="secondary"
          label="Decline"
          className="flex-1"
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('decline')}
        />
        <PillButton
          isCompact
          label="Accept"
          className="flex-1"
          isDisabled={!isOnline || !canTransition(booking, 'confirmed', 'owner', now)}
          onPress={() => setOpenSheet('accept')}
        />
      </View>
      <OfflineHint action="answer" />
      <AcceptRequestSheet booking={booking} isOpen={openSheet === 'accept'} onClose={closeSheet} />
      <DeclineRequestSheet
        booking={booking}
        isOpen={openSheet === 'decline'}
        onClose={closeSheet}
      />
    </View>
  );
}
