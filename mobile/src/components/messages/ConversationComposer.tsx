import { useEffect, useState, type ReactElement } from 'react';
import { setMessageDraft, useMessageDraft } from '../../stores/messageDraftsStore';
import { enqueueMessage } from '../../stores/outboxStore';
import { offerPushPermission } from '../../stores/pushOfferStore';
import { Composer } from './Composer';

/** Subscribes to the draft below the screen, so that typing re-renders no bubble. */
export function ConversationComposer({ conversationId }: { conversationId: string }): ReactElement {
  const draft = useMessageDraft(conversationId);
  const [hasSentMessage, setHasSentMessage] = useState(false);

  // The offer waits until the chat closes, because its sheet would dismiss the keyboard.
  useEffect(() => {
    if (hasSentMessage) return () => offerPushPermission('message');
  }, [hasSentMessage]);

  function sendDraft(body: string): void {
    enqueueMessage(conversationId, body);
    setMessageDraft(conversationId, '');
    setHasSentMessage(true);
  }

  return (
    <Composer
      value={draft}
      onChangeText={(text) => setMessageDraft(conversationId, text)}
      onSend={sendDraft}
    />
  );
}
