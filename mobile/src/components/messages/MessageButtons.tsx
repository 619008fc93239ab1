import type { Booking } from '@zaure/domain/bookings';
import { getFirstName } from '@zaure/domain/text';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { useViewerRole } from '../../hooks/useViewerRole';
import { usePalette } from '../../theme/PaletteProvider';
import { Icon } from '../common/Icon';
import { PillButton, type PillButtonProps } from '../common/PillButton';

/** As tall as the PillButton beside it in a footer. */
function RoundMessageButton({
  label,
  isCompact,
  isLoading,
  onPress,
}: Pick<PillButtonProps, 'label' | 'isCompact' | 'isLoading' | 'onPress'>): ReactElement {
  const palette = usePalette();

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-full bg-surfaceSubtle active:opacity-60',
        isCompact ? 'h-11 w-11' : 'h-[54px] w-[54px]'
      )}>
      {isLoading ? <ActivityIndicator color={palette.text} /> : <Icon name="chatbox-outline" />}
    </Pressable>
  );
}

export function ListingMessageButton({ listingId }: { listingId: string }): ReactElement {
  const { openConversation, isOpening } = useOpenConversation(listingId);
  return (
    <RoundMessageButton label="Message owner" isLoading={isOpening} onPress={openConversation} />
  );
}

interface BookingMessageButtonProps {
  booking: Booking;
  /** For a footer that has another main action. */
  isIconOnly?: boolean;
  isCompact?: boolean;
}

export function BookingMessageButton({
  booking,
  isIconOnly = false,
  isCompact = false,
}: BookingMessageButtonProps): ReactElement {
  const { openConversation, isOpening } = useOpenConversation(booking.listingId, booking);
  const isOwner = useViewerRole(booking) === 'owner';
  const label = isOwner ? 'Message tenant' : `Message ${getFirstName(booking.owner.displayName)}`;
  const buttonProps = { label, isCompact, isLoading: isOpening, onPress: openConversation };

  return isIconOnly ? (
    <RoundMessageButton {...buttonProps} />
  ) : (
    <PillButton icon="chatbox-outline" {...buttonProps} />
  );
}
