import type { ServerContext } from '../../lib/context';
import type { Job } from '../../lib/jobQueue';
import { getUser } from '../accounts/users.repository';
import { notifyUser } from '../notifications/delivery.service';
import { lockConversation } from './conversations.repository';
import { deleteMessageNotifications } from './messageNotifications.repository';
import { findMessage, summarizeUnreadMessages } from './messages.repository';

// APNs and FCM refuse a payload above 4 kB, and a whole message can be 6 kB.
const MAX_PREVIEW_LENGTH = 140;

/** The delay lets an open chat report the message as read, and merges a burst into one push. */
export const NOTIFY_UNREAD_MESSAGE_JOB: Job = {
  name: 'notify_unread_message',
  delaySeconds: 5,
  run: notifyUnreadMessage,
};

function formatPreview(body: string): string {
  // An index into the string could split a surrogate pair.
  const codePoints = [...body.trim().replace(/\s+/g, ' ')];
  const suffix = codePoints.length > MAX_PREVIEW_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_PREVIEW_LENGTH).join('') + suffix;
}

async function notifyUnreadMessage(context: ServerContext, messageId: string): Promise<void> {
  const message = await findMessage(context.database, { id: messageId });
  if (!message || message.readAt) return;
  const { recipientId, conversationId } = message;

  await context.database.transaction().execute(async (transaction) => {
    // markConversationRead takes the same lock, so it cannot miss the new notification.
    await lockConversation(transaction, recipientId, conversationId);
    const { unreadCount, lastSequenceNumber } = await summarizeUnreadMessages(
      transaction,
      recipientId,
      conversationId
    );
    // The job of the latest unread message notifies for all of them.
    if (lastSequenceNumber !== message.sequenceNumber) return;

    const { displayName } = await getUser(transaction, message.senderId);
    // The in-app list keeps one entry per conversation.
    await deleteMessageNotifications(transaction, recipientId, conversationId);
    await notifyUser(context, transaction, recipientId, 'message_received', {
      title: unreadCount > 1 ? `${displayName} (${unreadCount} messages)` : displayName,
      body: formatPreview(message.body),
      path: `conversations/${conversationId}`,
      conversationId,
    });
  });
}
