import type { NotificationCategory } from '@zaure/domain/notifications';

/** Shown on the preferences screen and as Android's notification channels. */
export const NOTIFICATION_CATEGORY_LABELS: Record<
  NotificationCategory,
  { name: string; description: string }
> = {
  bookings: { name: 'Bookings', description: 'Requests, confirmations and inspections' },
  payments: { name: 'Payments', description: 'Refunds, payouts and failed payments' },
  messages: { name: 'Messages', description: 'Chats and replies to your rental requests' },
  listings: { name: 'Your listings', description: 'Verification results and new reviews' },
  saved_searches: { name: 'Saved searches', description: 'New places that match' },
  account: { name: 'Account', description: 'Security notices and replies from support' },
};
