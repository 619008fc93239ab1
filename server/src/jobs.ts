import { RELEASE_STALE_JOB_LOCKS_TASK, type Job, type PeriodicTask } from './lib/jobQueue';
import { ACCOUNT_JOBS, ACCOUNT_TASKS } from './modules/accounts/accounts.jobs';
import { BOOKING_TASKS } from './modules/bookings/bookings.jobs';
import { CALENDAR_SYNC_TASKS } from './modules/calendarSync/calendarSync.jobs';
import { INSPECTION_TASKS } from './modules/inspections/inspections.jobs';
import { NOTIFY_UNREAD_MESSAGE_JOB } from './modules/messages/messageNotifications.service';
import { NOTIFICATION_JOBS } from './modules/notifications/notifications.jobs';
import { PAYMENT_JOBS, PAYMENT_TASKS } from './modules/payments/payments.jobs';
import { PAYOUT_JOBS, PAYOUT_TASKS } from './modules/payouts/payouts.jobs';
import { ERASE_USERS_TASK } from './modules/privacy/erasure.service';
import { EXPIRE_RENTAL_REQUESTS_TASK } from './modules/rentalRequests/expiry.service';
import { SEND_SEARCH_ALERTS_JOB } from './modules/savedSearches/alerts.service';

export const JOBS: Job[] = [
  ...ACCOUNT_JOBS,
  ...NOTIFICATION_JOBS,
  ...PAYMENT_JOBS,
  ...PAYOUT_JOBS,
  SEND_SEARCH_ALERTS_JOB,
  NOTIFY_UNREAD_MESSAGE_JOB,
];

export const PERIODIC_TASKS: PeriodicTask[] = [
  RELEASE_STALE_JOB_LOCKS_TASK,
  ...PAYMENT_TASKS,
  ...BOOKING_TASKS,
  ...PAYOUT_TASKS,
  ...ACCOUNT_TASKS,
  ERASE_USERS_TASK,
  ...INSPECTION_TASKS,
  ...CALENDAR_SYNC_TASKS,
  EXPIRE_RENTAL_REQUESTS_TASK,
];
