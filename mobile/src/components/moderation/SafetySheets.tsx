import type { Conversation } from '@zaure/domain/messages';
import { useState, type ReactElement } from 'react';
import { useOtherParticipant } from '../../hooks/useOtherParticipant';
import { Sheet } from '../common/Sheet';
import { BlockSheet } from './BlockSheet';
import { ReceivedMessageList } from './ReceivedMessageList';
import { ReportSheet } from './ReportSheet';
import type { SafetyAction } from './SafetyMenu';

interface SafetySheetsProps {
  conversation: Conversation;
  /** The action whose sheet is open. */
  action: SafetyAction | undefined;
  onClose(): void;
}

/** The sheets that SafetyMenu opens. They are mounted outside the menu's sheet, which closes first. */
export function SafetySheets({ conversation, action, onClose }: SafetySheetsProps): ReactElement {
  const otherParticipant = useOtherParticipant(conversation);
  const [messageReport, setMessageReport] = useState<{ messageId: string; isOpen: boolean }>();

  function selectMessage(messageId: string): void {
    onClose();
    setMessageReport({ messageId, isOpen: true });
  }

  return (
    <>
      <Sheet isOpen={action === 'reportMessage'} onClose={onClose} title="Which message?">
        <ReceivedMessageList
          conversationId={conversation.id}
          senderId={otherParticipant.id}
          onSelect={selectMessage}
        />
      </Sheet>
      {messageReport && (
        <ReportSheet
          target={{ type: 'message', id: messageReport.messageId }}
          isOpen={messageReport.isOpen}
          onClose={() => setMessageReport({ ...messageReport, isOpen: false })}
        />
      )}
      <ReportSheet
        target={{ type: 'user', id: otherParticipant.id }}
        isOpen={action === 'reportUser'}
        onClose={onClose}
      />
      <BlockSheet user={otherParticipant} isOpen={action === 'block'} onClose={onClose} />
    </>
  );
}
