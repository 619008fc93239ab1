import { RELEASE_STALE_JOB_LOCKS_TASK, type Job, type PeriodicTask } from './lib/jobQueue';
import { SEND_EMAIL_JOB } from './modules/accounts/emails.service';
import { SEND_RESET_CODE_JOB } from './modules/accounts/resetCodes.service';
import { expireSessions } from './modules/accounts/sessions.service';
import {
  completeEndedStays,
  declineExpiredRequests,
  expireBookingHolds,
} from './modules/bookings/deadlines.service';
import { syncDueFeeds } from './modules/calendarSync/scheduling.service';
import { closeOverdueInspections } from './modules/inspections/closing.service';
import { sendDueReminders } from './modules/inspections/reminders.service';
import { NOTIFY_UNREAD_MESSAGE_JOB } from './modules/messages/messageNotifications.service';
import { DELIVER_NOTIFICATIONS_JOB } from './modules/notifications/delivery.service';
import { reconcileOpenPayments } from './modules/payments/reconciliation.service';
import { SEND_REFUND_JOB, sendPendingRefunds } from './modules/payments/refunds.service';
import { SEND_PAYOUT_JOB, sendDuePayouts } from './modules/payouts/transfers.service';
import { eraseDueUsers } from './modules/privacy/erasure.service';
import { expireRentalRequests } from './modules/rentalRequests/expiry.service';
import {
  SEND_RESTORED_LISTING_ALERTS_JOB,
  SEND_SEARCH_ALERTS_JOB,
} from './modules/savedSearches/alerts.service';

export const JOBS: Job[] = [
  SEND_EMAIL_JOB,
  SEND_RESET_CODE_JOB,
  DELIVER_NOTIFICATIONS_JOB,
  SEND_REFUND_JOB,
  SEND_PAYOUT_JOB,
  SEND_SEARCH_ALERTS_JOB,
  SEND_RESTORED_LISTING_ALERTS_JOB,
  NOTIFY_UNREAD_MESSAGE_JOB,
];

export const PERIODIC_TASKS: PeriodicTask[] = [
  RELEASE_STALE_JOB_LOCKS_TASK,
  { name: 'reconcile_open_payments', run: reconcileOpenPayments },
  { name: 'send_pending_refunds', run: sendPendingRefunds },
  { name: 'expire_booking_holds', run: expireBookingHolds },
  { name: 'decline_expired_requests', run: declineExpiredRequests },
  { name: 'complete_ended_stays', run: completeEndedStays },
  { name: 'send_due_payouts', run: sendDuePayouts },
  { name: 'expire_sessions', run: expireSessions },
  { name: 'erase_users', run: eraseDueUsers },
  { name: 'send_inspection_reminders', run: sendDueReminders },
  { name: 'close_overdue_inspections', run: closeOverdueInspections },
  { name: 'sync_due_feeds', run: syncDueFeeds },
  { name: 'expire_rental_requests', run: expireRentalRequests },
];
