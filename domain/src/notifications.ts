import { object, type InferType } from 'yup';
import { createBooleanSchema, createEnumSchema, createTextSchema } from './validation';

export const NOTIFICATION_CATEGORIES = [
  'bookings',
  'payments',
  'messages',
  'listings',
  'saved_searches',
  'account',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** The category decides which push preference and Android channel apply to a kind. */
export const CATEGORY_BY_NOTIFICATION_KIND = {
  booking_requested: 'bookings',
  booking_confirmed: 'bookings',
  booking_declined: 'bookings',
  booking_cancelled: 'bookings',
  booking_hold_expired: 'bookings',
  booking_completed: 'bookings',
  inspection_updated: 'bookings',
  inspection_reminder: 'bookings',
  payment_failed: 'payments',
  refund_started: 'payments',
  refund_succeeded: 'payments',
  refund_failed: 'payments',
  payout_paid: 'payments',
  payout_failed: 'payments',
  payout_frozen: 'payments',
  payout_released: 'payments',
  payout_account_required: 'payments',
  message_received: 'messages',
  rental_request_response: 'messages',
  rental_request_expired: 'messages',
  listing_verified: 'listings',
  listing_rejected: 'listings',
  review_received: 'listings',
  calendar_sync_failed: 'listings',
  calendar_conflict: 'listings',
  saved_search_match: 'saved_searches',
  payout_account_changed: 'account',
  review_hidden: 'account',
  rental_request_taken_down: 'account',
  support_reply: 'account',
  ticket_waiting: 'account',
} as const satisfies Record<string, NotificationCategory>;
export type NotificationKind = keyof typeof CATEGORY_BY_NOTIFICATION_KIND;

const APP_MODES = ['tenant', 'owner', 'admin'] as const;

export interface NotificationPayload {
  title: string;
  body: string;
  /** The app link that a tap opens, without the scheme: "bookings/<id>". */
  path: string;
  /** The mode that the app switches to before it opens path. */
  mode?: (typeof APP_MODES)[number];
  listingId?: string;
  bookingId?: string;
  conversationId?: string;
  /** Set only on ticket_waiting, whose notifications are deleted when an admin answers. */
  ticketId?: string;
}

/** The part of a notification that is the same for every recipient. */
export interface NotificationContent {
  kind: NotificationKind;
  payload: NotificationPayload;
}

export interface Notification extends NotificationContent {
  id: string;
  readAt: string | null;
  createdAt: string;
}

// A badge shows "99+" for any count above 99, so counting stops here.
export const MAX_UNREAD_COUNT = 100;

export interface UnreadNotificationCount {
  /** At most MAX_UNREAD_COUNT. */
  unreadCount: number;
}

/** A muted category sends no push. Its notifications still appear in the in-app list. */
export interface PushPreferences {
  mutedCategories: NotificationCategory[];
}

export const pushPreferenceInputSchema = object({
  category: createEnumSchema('the kind of notification', NOTIFICATION_CATEGORIES).required(),
  isEnabled: createBooleanSchema('whether to send it').required(),
});
export type PushPreferenceInput = InferType<typeof pushPreferenceInputSchema>;

export const pushTokenInputSchema = object({
  token: createTextSchema('the push token', 512).required(),
  platform: createEnumSchema('the platform', ['ios', 'android']),
});
export type PushTokenInput = InferType<typeof pushTokenInputSchema>;

/** The fields of a push's data that the app reads when the push is tapped. */
export const pushDataSchema = object({
  notificationId: createTextSchema('the notification', 36).required(),
  path: createTextSchema('the link', 500).defined(),
  mode: createEnumSchema('the mode', APP_MODES),
});
export type PushData = InferType<typeof pushDataSchema>;
