import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTicketReplyMutation, type TicketViewer } from '../../api/tickets';
import { showErrorToast } from '../../lib/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import {
  setMessageDraft,
  useMessageDraft,
  useMessageDraftsStore,
} from '../../stores/messageDraftsStore';
import { OfflineHint } from '../common/OfflineHint';
import { Composer } from '../messages/Composer';

interface TicketComposerProps {
  ticketId: string;
  viewer: TicketViewer;
}

/** Keeps any text that was typed while sentText was being sent. */
function removeSentText(ticketId: string, sentText: string): void {
  const draft = useMessageDraftsStore.getState().draftsByThreadId[ticketId] ?? '';
  setMessageDraft(ticketId, draft.replace(sentText, '').trimStart());
}

export function TicketComposer({ ticketId, viewer }: TicketComposerProps): ReactElement {
  const isOnline = useIsOnline();
  const draft = useMessageDraft(ticketId);
  const replyMutation = useTicketReplyMutation(ticketId, viewer);

  function sendDraft(body: string): void {
    replyMutation.mutateAsync({ body }).then(() => removeSentText(ticketId, draft), showErrorToast);
  }

  return (
    <View className="gap-2">
      <OfflineHint action="send your reply" />
      <Composer
        value={draft}
        onChangeText={(text) => setMessageDraft(ticketId, text)}
        onSend={sendDraft}
        isSending={replyMutation.isPending}
        isSendDisabled={!isOnline}
      />
    </View>
  );
}
