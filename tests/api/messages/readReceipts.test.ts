import { expect, test } from 'vitest';
import { setClock } from '../../support/control';
import {
  createConversation,
  getUnreadMessageCount,
  markMessageRead,
  sendMessage,
  sendMessages,
} from '../../support/messages';
import { connectSocket, waitForEvent } from '../../support/sockets';

test('leaves the messages after the receipt unread', async () => {
  const conversation = await createConversation();
  const messages = await sendMessages(conversation.tenant, conversation, ['One', 'Two', 'Three']);

  await markMessageRead(conversation.owner, messages[1]);

  expect(await getUnreadMessageCount(conversation.owner)).toBe(1);
});

test.each(['tenant', 'owner'])('publishes the receipt to a device of the %s', async (role) => {
  const conversation = await createConversation();
  const message = await sendMessage(conversation.tenant, conversation);
  const event = waitForEvent(await connectSocket(conversation[role]), 'conversation:read');

  await markMessageRead(conversation.owner, message);

  expect(await event).toEqual({
    conversationId: conversation.id,
    readerId: conversation.owner.id,
    sequenceNumber: message.sequenceNumber,
    readAt: '2027-02-01T08:00:00.000Z',
  });
});

test('keeps the first read time', async () => {
  const conversation = await createConversation();
  const message = await sendMessage(conversation.tenant, conversation);
  await markMessageRead(conversation.owner, message);
  await setClock('2027-02-01T08:05:00Z');

  await markMessageRead(conversation.owner, message);

  const { body } = await conversation.tenant.get(`/conversations/${conversation.id}/messages`);
  expect(body.items[0].readAt).toBe('2027-02-01T08:00:00.000Z');
});

test('ignores a receipt from the sender of the message', async () => {
  const conversation = await createConversation();
  const message = await sendMessage(conversation.tenant, conversation);

  await markMessageRead(conversation.tenant, message);

  expect(await getUnreadMessageCount(conversation.owner)).toBe(1);
});
