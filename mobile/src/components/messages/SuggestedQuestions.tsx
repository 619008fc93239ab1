import type { Conversation } from '@zaure/domain/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useViewerRole } from '../../hooks/useViewerRole';
import { setMessageDraft, useMessageDraft } from '../../stores/messageDraftsStore';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';

const ENQUIRY_QUESTIONS = [
  'Is this place still available?',
  'How steady is the power supply?',
  'Is there parking?',
];
const ARRIVAL_QUESTIONS = [
  'How do I check in?',
  'What is the nearest landmark?',
  'Is there parking?',
];
const OWNER_QUESTIONS = ['What time will you arrive?', 'Do you need directions?'];

/** Fills the draft of an empty conversation. Hidden once there is text that it would replace. */
export function SuggestedQuestions({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const isOwner = useViewerRole(conversation) === 'owner';
  const hasDraft = useMessageDraft(conversation.id) !== '';
  if (hasDraft || conversation.restriction) return null;

  const tenantQuestions =
    conversation.booking?.status === 'confirmed' ? ARRIVAL_QUESTIONS : ENQUIRY_QUESTIONS;
  return (
    <View className="items-center gap-2 pt-8">
      <AppText variant="small" weight="bold" color="textMuted" className="pb-1">
        Start with a question
      </AppText>
      {(isOwner ? OWNER_QUESTIONS : tenantQuestions).map((question) => (
        <PillButton
          key={question}
          isCompact
          variant="secondary"
          label={question}
          onPress={() => setMessageDraft(conversation.id, question)}
          className="max-w-full"
        />
      ))}
    </View>
  );
}
