import { notifyUser } from '@zaure/server/modules/notifications/delivery.service';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { listPushes, runJobs } from '../../support/control';
import { connectSocket, waitForEvent } from '../../support/sockets';
import { listNotifications, SAMPLE_PAYLOAD, sendNotification } from '../support/notifications';
import { testServer } from '../support/testServer';

function setPushPreference(user, category, isEnabled) {
  return user.patch('/me/push-preferences', { category, isEnabled });
}

async function retryFailedJobs() {
  await sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now())
  `.execute(testServer.context.database);
  await runJobs();
}

function insertUsers(userCount) {
  const users = Array.from({ length: userCount }, (_, index) => ({
    displayName: 'Recipient',
    email: `recipient${index}@example.com`,
    passwordHash: 'unused',
    createdAt: new Date(),
  }));
  return testServer.context.database.insertInto('users').values(users).returning('id').execute();
}

test('publishes a notification to the socket of its recipient', async () => {
  const user = await signUpTenant();
  const event = waitForEvent(await connectSocket(user), 'notification:created');

  await sendNotification([user], { kind: 'payout_paid' });

  expect(await event).toEqual({ kind: 'payout_paid', payload: SAMPLE_PAYLOAD });
});

test('sends a push whose data names the screen to open', async () => {
  const user = await signUpTenant();

  await sendNotification([user], { kind: 'payout_paid', path: 'owner/earnings', mode: 'owner' });

  const [{ id }] = await listNotifications(user);
  expect(await listPushes(user)).toMatchObject([
    { data: { notificationId: id, path: 'owner/earnings', mode: 'owner', channelId: 'payments' } },
  ]);
});

test('delivers nothing when the transaction rolls back', async () => {
  const user = await signUpTenant();
  const transaction = await testServer.context.database.startTransaction().execute();
  await notifyUser(testServer.context, transaction, user.id, 'payout_paid', SAMPLE_PAYLOAD);

  await transaction.rollback().execute();
  await runJobs();

  expect(await listPushes(user)).toEqual([]);
});

test('lists a notification whose push failed', async () => {
  const user = await signUpTenant();
  testServer.fakes.pushSender.isFailing = true;

  await sendNotification([user]);

  expect(await listNotifications(user)).toHaveLength(1);
});

test('retries only the push that failed', async () => {
  const users = [await signUpTenant(), await signUpTenant()];
  vi.spyOn(testServer.fakes.pushSender, 'send').mockRejectedValueOnce(new Error('Push timeout'));
  await sendNotification(users);

  await retryFailedJobs();

  expect(await listPushes(users[0])).toHaveLength(1);
  expect(await listPushes(users[1])).toHaveLength(1);
});

test('pushes once to each recipient across several batches', async () => {
  const users = await insertUsers(2_500);

  await sendNotification(users, { title: 'Batched' });

  const pushes = testServer.fakes.pushSender.sentPushes.filter(({ title }) => title === 'Batched');
  expect(pushes.map((push) => push.userId).sort()).toEqual(users.map((user) => user.id).sort());
});

test('lists a notification of a muted category without a push', async () => {
  const user = await signUpTenant();
  await setPushPreference(user, 'payments', false);

  await sendNotification([user], { kind: 'payout_paid' });

  expect(await listPushes(user)).toEqual([]);
  expect(await listNotifications(user)).toHaveLength(1);
});

test('unmutes only the requested category', async () => {
  const user = await signUpTenant();
  await setPushPreference(user, 'bookings', false);
  await setPushPreference(user, 'payments', false);

  const response = await setPushPreference(user, 'payments', true);

  expect(response.body).toEqual({ mutedCategories: ['bookings'] });
});

test('pushes a notification while another category is muted', async () => {
  const user = await signUpTenant();
  await setPushPreference(user, 'bookings', false);

  await sendNotification([user], { kind: 'payout_paid' });

  expect(await listPushes(user)).toHaveLength(1);
});
