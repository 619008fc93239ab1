import { object, type InferType } from 'yup';
import type { PublicUser } from './accounts';
import type { Booking } from './bookings';
import type { ListingSummary } from './listings';
import type { ContactRestriction } from './moderation';
import { createIntegerSchema, createTextSchema, createUuidSchema } from './validation';

export const MAX_MESSAGE_LENGTH = 2_000;

export interface Message {
  id: string;
  /** Orders the messages of a conversation. Consecutive messages can differ by more than 1. */
  sequenceNumber: number;
  conversationId: string;
  senderId: string;
  /** Chosen by the sender's device, and unique per sender. */
  clientId: string;
  body: string;
  sentAt: string;
  readAt: string | null;
}

export interface Conversation {
  id: string;
  tenant: PublicUser;
  owner: PublicUser;
  /** Null when the owner responded to a rental request without linking a listing. */
  listing: ListingSummary | null;
  rentalRequestId: string | null;
  /** The tenant's latest open booking of the listing, else the last one closed. Never unpaid. */
  booking: Pick<Booking, 'id' | 'status' | 'startDate' | 'endDate'> | null;
  lastMessage: Message | null;
  /** The number of messages that the viewer has not read. */
  unreadCount: number;
  /** Null while the viewer can send messages. */
  restriction: ContactRestriction | null;
}

/** readerId has read every message up to and including sequenceNumber. */
export interface ReadReceipt {
  conversationId: string;
  readerId: string;
  sequenceNumber: number;
  readAt: string;
}

export interface UnreadMessageCount {
  /** At most MAX_UNREAD_COUNT. */
  unreadCount: number;
}

/** A tenant sends listingId. Either party of a booking can send bookingId instead. */
export const conversationInputSchema = object({
  listingId: createUuidSchema('the listing'),
  bookingId: createUuidSchema('the booking'),
});
export type ConversationInput = InferType<typeof conversationInputSchema>;

// strict() stores body as typed, and rejects the binary values that a socket payload can carry.
export const messageInputSchema = object({
  conversationId: createUuidSchema('the conversation').strict().required(),
  clientId: createTextSchema('the message id', 100).strict().required(),
  body: createTextSchema('a message', MAX_MESSAGE_LENGTH)
    .strict()
    .required()
    .matches(/\S/, 'Enter a message.'),
}).label('the message');
export type MessageInput = InferType<typeof messageInputSchema>;

export const readReceiptInputSchema = object({
  sequenceNumber: createIntegerSchema(
    'the last message read',
    1,
    Number.MAX_SAFE_INTEGER
  ).required(),
});
