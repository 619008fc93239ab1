import { notifyUsers } from '@zaure/server/modules/notifications/delivery.service';
import { runJobs } from '../../support/control';
import { testServer } from './testServer';

export const SAMPLE_PAYLOAD = {
  title: 'You’re booked',
  body: 'See you on Friday.',
  path: 'notifications',
};

/** Notifies `users` in one transaction and waits for the delivery jobs. */
export async function sendNotification(users, { kind = 'booking_confirmed', ...overrides } = {}) {
  const { context } = testServer;
  const userIds = users.map((user) => user.id);
  await context.database
    .transaction()
    .execute((transaction) =>
      notifyUsers(context, transaction, userIds, kind, { ...SAMPLE_PAYLOAD, ...overrides })
    );
  await runJobs();
}

export async function listNotifications(user) {
  return (await user.get('/notifications')).body.items;
}
