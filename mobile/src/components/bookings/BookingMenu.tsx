import { useNavigation } from '@react-navigation/native';
import type { Booking, BookingRole } from '@zaure/domain/bookings';
import type { ReactElement } from 'react';
import { openMapsApp } from '../../lib/directions';
import { Menu, MenuRow } from '../common/Menu';
import { CancellationRow } from './CancellationRow';

interface BookingMenuProps {
  booking: Booking;
  viewerRole: BookingRole;
  canCancel: boolean;
}

export function BookingMenu({
  booking,
  viewerRole,
  canCancel,
}: BookingMenuProps): ReactElement | null {
  const navigation = useNavigation();
  const { id: bookingId, status, payoutId, exactCoordinates } = booking;
  const isPaid = booking.paidAt !== null;
  if (!isPaid && !canCancel) return null;

  return (
    <Menu>
      {viewerRole === 'tenant' && status === 'confirmed' && exactCoordinates && (
        <MenuRow
          icon="navigate-outline"
          title="Directions"
          onPress={() => openMapsApp(exactCoordinates)}
        />
      )}
      {isPaid && (
        <MenuRow
          icon="receipt-outline"
          title="Receipt"
          onPress={() => navigation.navigate('Receipt', { bookingId }, { pop: true })}
        />
      )}
      {payoutId && (
        <MenuRow
          icon="wallet-outline"
          title="Payout"
          onPress={() => navigation.navigate('Payout', { payoutId })}
        />
      )}
      {canCancel && <CancellationRow booking={booking} viewerRole={viewerRole} />}
    </Menu>
  );
}
