import { expect, test } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { setClock } from '../../support/control';
import { listNotifications, sendNotification } from '../support/notifications';

async function getUnreadCount(user) {
  return (await user.get('/notifications/unread-count')).body.unreadCount;
}

test('pages through notifications of the same instant, newest first', async () => {
  const user = await signUpTenant();
  for (const title of ['First', 'Second', 'Third']) await sendNotification([user], { title });

  const { body: firstPage } = await user.get('/notifications', { limit: 2 });
  const { body: secondPage } = await user.get('/notifications', { cursor: firstPage.nextCursor });

  expect(firstPage.items.map((item) => item.payload.title)).toEqual(['Third', 'Second']);
  expect(secondPage.items.map((item) => item.payload.title)).toEqual(['First']);
});

test('excludes a read notification from the unread count', async () => {
  const user = await signUpTenant();
  await sendNotification([user]);
  await sendNotification([user]);
  const [notification] = await listNotifications(user);

  await user.post(`/notifications/${notification.id}/read`);

  expect(await getUnreadCount(user)).toBe(1);
});

test('keeps the time at which a notification was first read', async () => {
  const user = await signUpTenant();
  await sendNotification([user]);
  const [{ id }] = await listNotifications(user);
  await user.post(`/notifications/${id}/read`);
  await setClock('2027-02-01T08:05:00Z');

  await user.post(`/notifications/${id}/read`);

  expect(await listNotifications(user)).toMatchObject([{ readAt: '2027-02-01T08:00:00.000Z' }]);
});

test('marks all notifications read for the caller only', async () => {
  const [user, otherUser] = [await signUpTenant(), await signUpTenant()];
  await sendNotification([user, otherUser]);

  await user.post('/notifications/read');

  expect([await getUnreadCount(user), await getUnreadCount(otherUser)]).toEqual([0, 1]);
});
