import { ConversationScreen } from '../../screens/messages/ConversationScreen';

export const MESSAGE_ROUTES = {
  Conversation: {
    screen: ConversationScreen,
    linking: 'conversations/:conversationId',
    // Each conversation has its own screen, so a push for another one opens above the current chat.
    getId: ({ params }: { params?: { conversationId?: string } }) => params?.conversationId,
  },
};
