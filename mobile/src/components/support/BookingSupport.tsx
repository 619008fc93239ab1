import { useNavigation } from '@react-navigation/native';
import type { Booking, BookingRole } from '@zaure/domain/bookings';
import { canReportProblem } from '@zaure/domain/support';
import type { ReactElement } from 'react';
import { Menu, MenuRow } from '../common/Menu';
import { Notice } from '../common/Notice';

interface BookingSupportProps {
  booking: Booking;
  viewerRole: BookingRole;
}

const HOLD_MESSAGES: Record<BookingRole, string> = {
  tenant: 'We are looking into your report. The owner’s payout is on hold until we decide.',
  owner: 'The tenant reported a problem. This booking’s payout is on hold while we look into it.',
};

/** Renders nothing unless the booking's payout is frozen. */
export function PayoutHoldNotice({
  booking,
  viewerRole,
}: BookingSupportProps): ReactElement | null {
  if (!booking.isPayoutFrozen) return null;
  return <Notice tone="warning" icon="pause-circle-outline" message={HOLD_MESSAGES[viewerRole]} />;
}

export function BookingSupportMenu({ booking, viewerRole }: BookingSupportProps): ReactElement {
  const navigation = useNavigation();
  const { problemTicketId } = booking;
  const canReport = viewerRole === 'tenant' && canReportProblem(booking) && !booking.isPayoutFrozen;

  return (
    <Menu>
      {problemTicketId && (
        <MenuRow
          icon="chatbubbles-outline"
          title="See your report"
          onPress={() =>
            navigation.navigate('Ticket', { ticketId: problemTicketId }, { pop: true })
          }
        />
      )}
      {canReport && (
        <MenuRow
          icon="alert-circle-outline"
          title="Report a problem"
          onPress={() => navigation.navigate('ProblemForm', { bookingId: booking.id })}
        />
      )}
      <MenuRow
        icon="help-buoy-outline"
        title="Get help with this booking"
        onPress={() => navigation.navigate('TicketForm', { bookingId: booking.id })}
      />
    </Menu>
  );
}
