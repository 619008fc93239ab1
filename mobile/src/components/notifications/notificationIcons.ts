import {
  CATEGORY_BY_NOTIFICATION_KIND,
  type NotificationCategory,
  type NotificationKind,
} from '@zaure/domain/notifications';
import type { IconName } from '../common/Icon';
import type { IconCircleProps } from '../common/IconCircle';

export const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  bookings: 'calendar-outline',
  payments: 'card-outline',
  messages: 'chatbox-outline',
  listings: 'home-outline',
  saved_searches: 'bookmark-outline',
  account: 'person-outline',
};

/** A kind that is absent has its category's icon in the brand tone. */
const KIND_ICONS: Partial<Record<NotificationKind, IconCircleProps>> = {
  booking_requested: { icon: 'time-outline', tone: 'warning' },
  booking_confirmed: { icon: 'checkmark-circle-outline', tone: 'success' },
  booking_declined: { icon: 'close-circle-outline', tone: 'danger' },
  booking_cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  booking_hold_expired: { icon: 'hourglass-outline', tone: 'neutral' },
  booking_completed: { icon: 'star-outline', tone: 'brand' },
  payment_failed: { icon: 'card-outline', tone: 'danger' },
  refund_started: { icon: 'return-down-back-outline', tone: 'brand' },
  refund_succeeded: { icon: 'return-down-back-outline', tone: 'success' },
  refund_failed: { icon: 'return-down-back-outline', tone: 'danger' },
  payout_paid: { icon: 'wallet-outline', tone: 'success' },
  payout_failed: { icon: 'wallet-outline', tone: 'danger' },
  payout_frozen: { icon: 'pause-circle-outline', tone: 'warning' },
  payout_account_required: { icon: 'business-outline', tone: 'warning' },
  payout_account_changed: { icon: 'business-outline', tone: 'warning' },
  rental_request_response: { icon: 'megaphone-outline', tone: 'brand' },
  rental_request_expired: { icon: 'megaphone-outline', tone: 'neutral' },
  listing_verified: { icon: 'shield-checkmark-outline', tone: 'success' },
  listing_rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  support_reply: { icon: 'help-buoy-outline', tone: 'brand' },
  ticket_waiting: { icon: 'help-buoy-outline', tone: 'warning' },
  review_received: { icon: 'star-outline', tone: 'warning' },
  calendar_sync_failed: { icon: 'sync-outline', tone: 'danger' },
  calendar_conflict: { icon: 'calendar-outline', tone: 'danger' },
};

export function getNotificationIcon(kind: NotificationKind): IconCircleProps {
  // A kind from a newer server has no category in this version of the app.
  const icon = CATEGORY_ICONS[CATEGORY_BY_NOTIFICATION_KIND[kind]] ?? 'notifications-outline';
  return KIND_ICONS[kind] ?? { icon };
}
