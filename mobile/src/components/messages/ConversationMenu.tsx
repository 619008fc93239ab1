import { useNavigation } from '@react-navigation/native';
import { formatDateRange } from '@zaure/domain/calendarDates';
import type { Conversation } from '@zaure/domain/messages';
import { useState, type ReactElement } from 'react';
import { CircleButton } from '../common/CircleButton';
import { Menu, MenuRow } from '../common/Menu';
import { Sheet } from '../common/Sheet';
import { SafetyMenu, type SafetyAction } from '../moderation/SafetyMenu';
import { SafetySheets } from '../moderation/SafetySheets';

export function ConversationMenu({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [safetyAction, setSafetyAction] = useState<SafetyAction>();
  const { listing, booking, rentalRequestId } = conversation;

  function selectSafetyAction(action: SafetyAction): void {
    setIsOpen(false);
    setSafetyAction(action);
  }

  return (
    <>
      <CircleButton
        variant="plain"
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="This conversation">
        <Menu>
          {listing && (
            <MenuRow
              icon="home-outline"
              title="View listing"
              subtitle={listing.title}
              onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
            />
          )}
          {booking && (
            <MenuRow
              icon="calendar-outline"
              title="View booking"
              subtitle={formatDateRange(booking)}
              onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
            />
          )}
          {rentalRequestId && (
            <MenuRow
              icon="megaphone-outline"
              title="View rental request"
              onPress={() => navigation.navigate('RentalRequest', { rentalRequestId })}
            />
          )}
        </Menu>
        <SafetyMenu conversation={conversation} onSelect={selectSafetyAction} />
      </Sheet>
      <SafetySheets
        conversation={conversation}
        action={safetyAction}
        onClose={() => setSafetyAction(undefined)}
      />
    </>
  );
}
