import { getLagosDate } from '@zaure/domain/calendarDates';

const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

/** A message is 'waiting' while it is queued behind one that failed. */
export type DeliveryStatus = 'sending' | 'waiting' | 'failed' | 'sent' | 'read';

/** What a bubble shows, for a conversation or a support ticket. */
export interface ChatMessage {
  /** Stays the same from queued to stored, so that the bubble is not mounted again. */
  key: string;
  /** The id of a stored conversation message. */
  id?: string;
  body: string;
  sentAt: string;
  isOwn: boolean;
  status?: DeliveryStatus;
}

/** A message queued yesterday can follow one received today, and then starts no day. */
export function isFirstOfDay(message: ChatMessage, olderMessage: ChatMessage | undefined): boolean {
  return !olderMessage || getLagosDate(message.sentAt) > getLagosDate(olderMessage.sentAt);
}

/** A group shares one caption. A message that is not yet stored always has its own. */
export function isLastOfGroup(
  message: ChatMessage,
  newerMessage: ChatMessage | undefined
): boolean {
  if (!newerMessage || message.status === 'sending' || message.status === 'waiting') return true;
  return (
    newerMessage.isOwn !== message.isOwn ||
    newerMessage.status !== message.status ||
    isFirstOfDay(newerMessage, message) ||
    Date.parse(newerMessage.sentAt) - Date.parse(message.sentAt) > MAX_GROUP_GAP_MS
  );
}
