import { useNavigation } from '@react-navigation/native';
import type { RentalRequest } from '@zaure/domain/rentalRequests';
import type { ReactElement } from 'react';
import { PillButton } from '../common/PillButton';

interface RespondButtonProps {
  rentalRequest: RentalRequest;
  /** Selects the low-emphasis variant, for a card in a list. */
  isCompact?: boolean;
}

/** Opens the response form or, once the viewer has responded, the conversation. */
export function RespondButton({
  rentalRequest: { id: rentalRequestId, viewerResponse },
  isCompact = false,
}: RespondButtonProps): ReactElement {
  const navigation = useNavigation();

  if (viewerResponse) {
    const { conversationId } = viewerResponse;
    return (
      <PillButton
        isCompact={isCompact}
        variant={isCompact ? 'secondary' : 'primary'}
        icon={isCompact ? 'checkmark-circle' : 'chatbox-outline'}
        label={isCompact ? 'Responded · Open chat' : 'Open chat'}
        onPress={() => navigation.navigate('Conversation', { conversationId }, { pop: true })}
      />
    );
  }
  return (
    <PillButton
      isCompact={isCompact}
      variant={isCompact ? 'tint' : 'primary'}
      label="Respond"
      onPress={() => navigation.navigate('RentalResponseForm', { rentalRequestId })}
    />
  );
}
