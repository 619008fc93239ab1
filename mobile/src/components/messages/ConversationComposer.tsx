import type { ReactElement } from 'react';
import { setMessageDraft, useMessageDraft } from '../../stores/messageDraftsStore';
import { enqueueMessage } from '../../stores/outboxStore';
import { Composer } from './Composer';

/** Subscribes to the draft below the screen, so that typing re-renders no bubble. */
export function ConversationComposer({ conversationId }: { conversationId: string }): ReactElement {
  const draft = useMessageDraft(conversationId);

  function sendDraft(body: string): void {
    enqueueMessage(conversationId, body);
    setMessageDraft(conversationId, '');
  }

  return (
    <Composer
      value={draft}
      onChangeText={(text) => setMessageDraft(conversationId, text)}
      onSend={sendDraft}
    />
  );
}
