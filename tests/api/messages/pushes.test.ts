import { expect, test } from 'vitest';
import { listPushes, runJobs } from '../../support/control';
import {
  createConversation,
  markMessageRead,
  sendMessage,
  sendMessages,
} from '../../support/messages';
import { listNotifications } from '../support/notifications';

test('pushes an unread message to its recipient', async () => {
  const conversation = await createConversation();
  await sendMessage(conversation.owner, conversation, 'The code is 4821.');

  await runJobs();

  expect(await listPushes(conversation.tenant)).toMatchObject([
    {
      title: 'Tunde Bakare',
      body: 'The code is 4821.',
      data: { path: `conversations/${conversation.id}` },
    },
  ]);
});

test('sends no push for a message that was read in time', async () => {
  const conversation = await createConversation();
  await markMessageRead(conversation.tenant, await sendMessage(conversation.owner, conversation));

  await runJobs();

  expect(await listPushes(conversation.tenant)).toEqual([]);
});

test('merges a burst of messages into one push', async () => {
  const conversation = await createConversation();
  await sendMessages(conversation.owner, conversation, [
    'Hello',
    'Good morning',
    'The code is 4821.',
  ]);

  await runJobs();

  expect(await listPushes(conversation.tenant)).toMatchObject([
    { title: 'Tunde Bakare (3 messages)', body: 'The code is 4821.' },
  ]);
});

test('sends no push to a recipient who muted messages', async () => {
  const conversation = await createConversation();
  await conversation.tenant.patch('/me/push-preferences', {
    category: 'messages',
    isEnabled: false,
  });
  await sendMessage(conversation.owner, conversation);

  await runJobs();

  expect(await listPushes(conversation.tenant)).toEqual([]);
});

test('shortens a long message without splitting a surrogate pair', async () => {
  const conversation = await createConversation();
  await sendMessage(conversation.owner, conversation, `a${'🏠'.repeat(500)}`);

  await runJobs();

  expect(await listPushes(conversation.tenant)).toMatchObject([{ body: `a${'🏠'.repeat(139)}…` }]);
});

test('keeps one in-app notification per conversation', async () => {
  const conversation = await createConversation();
  await sendMessage(conversation.owner, conversation, 'Hello');
  await runJobs();

  await sendMessage(conversation.owner, conversation, 'Are you there?');
  await runJobs();

  expect(await listNotifications(conversation.tenant)).toMatchObject([
    { payload: { body: 'Are you there?' } },
  ]);
});

test('marks the notification read with its conversation', async () => {
  const conversation = await createConversation();
  const message = await sendMessage(conversation.owner, conversation);
  await runJobs();

  await markMessageRead(conversation.tenant, message);

  expect(await listNotifications(conversation.tenant)).toMatchObject([
    { kind: 'message_received', readAt: '2027-02-01T08:00:00.000Z' },
  ]);
});
