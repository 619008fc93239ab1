import type { Conversation } from '@zaure/domain/messages';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useOtherParticipant } from '../../hooks/useOtherParticipant';
import { Menu, MenuRow } from '../common/Menu';
import { UnblockButton } from './UnblockButton';

export type SafetyAction = 'reportMessage' | 'reportUser' | 'block';

interface SafetyMenuProps {
  conversation: Conversation;
  onSelect(action: SafetyAction): void;
}

export function SafetyMenu({ conversation, onSelect }: SafetyMenuProps): ReactElement | null {
  const otherParticipant = useOtherParticipant(conversation);
  const firstName = getFirstName(otherParticipant.displayName);
  if (conversation.restriction === 'erased') return null;

  return (
    <Menu>
      <MenuRow
        icon="chatbubble-ellipses-outline"
        title="Report a message"
        onPress={() => onSelect('reportMessage')}
      />
      <MenuRow
        icon="flag-outline"
        title={`Report ${firstName}`}
        onPress={() => onSelect('reportUser')}
      />
      {conversation.restriction === 'blocked_by_viewer' ? (
        <MenuRow
          isDestructive
          icon="ban-outline"
          title={`${firstName} is blocked`}
          trailing={<UnblockButton user={otherParticipant} />}
        />
      ) : (
        <MenuRow
          isDestructive
          icon="ban-outline"
          title={`Block ${firstName}`}
          onPress={() => onSelect('block')}
        />
      )}
    </Menu>
  );
}
