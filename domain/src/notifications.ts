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
  listing_verified: 'listings',
  listing_rejected: 'listings',
  review_received: 'listings',
  calendar_sync_failed: 'listings',
  calendar_conflict: 'listings',
  saved_search_match: 'saved_searches',
  payout_account_changed: 'account',
  review_hidden: 'account',
  support_reply: 'account',
} as const satisfies Record<string, NotificationCategory>;
export type NotificationKind = keyof typeof CATEGORY_BY_NOTIFICATION_KIND;

export interface NotificationPayload {
  title: string;
  body: string;
  /** The app link that a tap opens, without the scheme: "bookings/<id>". */
  path: string;
  /** The mode that the app switches to before it opens path. */
  mode?: 'tenant' | 'owner';
  listingId?: string;
  bookingId?: string;
  conversationId?: string;
}

export interface Notification {
  id: string;
  kind: NotificationKind;
  payload: NotificationPayload;
  readAt: string | null;
  createdAt: string;
}
