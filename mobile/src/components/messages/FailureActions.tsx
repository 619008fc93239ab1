import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  hasFailed,
  removeQueuedMessage,
  retryQueuedMessages,
  useQueuedMessages,
} from '../../stores/outboxStore';
import { AppText } from '../common/AppText';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { TextButton } from '../common/TextButton';

/** A conversation has at most one failed message, since that message blocks the later ones. */
export function FailureActions({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const failedMessage = useQueuedMessages(conversationId).find(hasFailed);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (!failedMessage) return null;

  return (
    <View className="-mt-2 items-end pb-1">
      <AppText role="alert" variant="caption" color="danger" className="max-w-[80%] text-right">
        {failedMessage.refusalReason}
      </AppText>
      <View className="flex-row gap-5">
        <TextButton
          label="Delete"
          color="textMuted"
          onPress={() => setIsConfirmingDeletion(true)}
        />
        <TextButton
          icon="refresh"
          label="Retry"
          onPress={() => retryQueuedMessages(conversationId)}
        />
      </View>
      <ConfirmationSheet
        isOpen={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        title="Delete this message?"
        message="It was not sent, so only you have seen it."
        confirmLabel="Delete message"
        cancelLabel="Keep it"
        onConfirm={() => removeQueuedMessage(failedMessage.clientId)}
      />
    </View>
  );
}
