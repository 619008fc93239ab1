import type { ErrorBody } from './errors';
import type { Message, MessageInput, ReadReceipt } from './messages';
import type { NotificationContent } from './notifications';

type Acknowledge<Result = object> = (response: Result | { error: ErrorBody }) => void;

export interface ListingEvent {
  listingId: string;
}

export interface ServerEvents {
  'availability:changed': (event: ListingEvent) => void;
  'inspection:changed': (event: ListingEvent) => void;
  'message:created': (message: Message) => void;
  'conversation:read': (receipt: ReadReceipt) => void;
  'notification:created': (content: NotificationContent) => void;
}

export interface ClientEvents {
  'listing:subscribe': (event: ListingEvent, acknowledge: Acknowledge) => void;
  'listing:unsubscribe': (event: ListingEvent, acknowledge: Acknowledge) => void;
  'message:send': (input: MessageInput, acknowledge: Acknowledge<{ message: Message }>) => void;
}
