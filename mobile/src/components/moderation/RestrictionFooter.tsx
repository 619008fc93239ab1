import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@zaure/domain/messages';
import type { ContactRestriction } from '@zaure/domain/moderation';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useOtherParticipant } from '../../hooks/useOtherParticipant';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { PillButton } from '../common/PillButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { UnblockButton } from './UnblockButton';

interface RestrictionFooterProps {
  conversation: Conversation;
  restriction: ContactRestriction;
}

/** Replaces the composer of a conversation in which the viewer cannot write. */
export function RestrictionFooter({
  conversation,
  restriction,
}: RestrictionFooterProps): ReactElement {
  const navigation = useNavigation();
  const otherParticipant = useOtherParticipant(conversation);
  const firstName = getFirstName(otherParticipant.displayName);
  const isBlockedByViewer = restriction === 'blocked_by_viewer';
  const titles: Record<ContactRestriction, string> = {
    blocked_by_viewer: `You blocked ${firstName}`,
    blocked_by_recipient: `You cannot message ${firstName}`,
    erased: 'This person has left Zaure',
  };

  return (
    <ScreenFooter>
      <ListRow
        title={titles[restriction]}
        subtitle={isBlockedByViewer ? 'Messages are off.' : 'We can still help with a booking.'}
        leading={<IconCircle icon="ban-outline" tone="neutral" />}
        trailing={isBlockedByViewer && <UnblockButton user={otherParticipant} />}
      />
      {!isBlockedByViewer && (
        <PillButton
          isCompact
          variant="tint"
          icon="help-buoy-outline"
          label="Message support"
          onPress={() => navigation.navigate('TicketForm', { bookingId: conversation.booking?.id })}
          className="mt-1"
        />
      )}
    </ScreenFooter>
  );
}
