import { describe, expect, test } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import {
  createConversation,
  createNumberedBodies,
  emitMessage,
  listMessageBodies,
  sendMessage,
  sendMessages,
} from '../../support/messages';
import { connectSocket, waitForEvent } from '../../support/sockets';

test('acknowledges with the stored message', async () => {
  const conversation = await createConversation();
  const socket = await connectSocket(conversation.tenant);

  const { message } = await emitMessage(socket, conversation, { clientId: 'c1', body: 'Hello' });

  expect(message).toMatchObject({
    conversationId: conversation.id,
    senderId: conversation.tenant.id,
    clientId: 'c1',
    body: 'Hello',
    sentAt: '2027-02-01T08:00:00.000Z',
    readAt: null,
  });
});

test.each(['owner', 'tenant'])('publishes the message to a device of the %s', async (role) => {
  const conversation = await createConversation();
  const event = waitForEvent(await connectSocket(conversation[role]), 'message:created');

  const message = await sendMessage(conversation.tenant, conversation);

  expect(await event).toEqual(message);
});

test('publishes nothing to a user outside the conversation', async () => {
  const conversation = await createConversation();
  const otherConversation = await createConversation();
  const firstEvent = waitForEvent(await connectSocket(otherConversation.owner), 'message:created');

  await sendMessage(conversation.tenant, conversation, 'Private');
  await sendMessage(otherConversation.tenant, otherConversation, 'For the other owner');

  expect(await firstEvent).toMatchObject({ body: 'For the other owner' });
});

test.each([
  ['emoji', '🙏🏾 👨‍👩‍👧 🇳🇬'],
  ['composed Yoruba tone marks', 'Ẹ káàárọ̀, ṣé ilé náà ṣì wà?'.normalize('NFC')],
  ['decomposed Yoruba tone marks', 'Ẹ káàárọ̀, ṣé ilé náà ṣì wà?'.normalize('NFD')],
  ['markup', '<b>2 & 3</b> <script>alert("x")</script> **bold** \'; --'],
  ['several lines', 'Directions:\n\n  1. Turn left\n  2. Blue gate'],
  ['payment details', 'Transfer the inspection fee to 0123456789 or call 0803 123 4567'],
  ['2,000 characters', '₦'.repeat(2_000)],
])('stores %s as typed', async (_description, body) => {
  const conversation = await createConversation();

  await sendMessage(conversation.owner, conversation, body);

  expect(await listMessageBodies(conversation)).toEqual([body]);
});

test('keeps the order of messages emitted without waiting for acknowledgements', async () => {
  const conversation = await createConversation();
  const bodies = createNumberedBodies(45);

  await sendMessages(conversation.tenant, conversation, bodies);

  expect(await listMessageBodies(conversation)).toEqual(bodies);
});

describe('a repeated clientId', () => {
  test('is acknowledged with the original message', async () => {
    const conversation = await createConversation();
    const message = await sendMessage(conversation.tenant, conversation);
    const socket = await connectSocket(conversation.tenant);

    const response = await emitMessage(socket, conversation, { clientId: message.clientId });

    expect(response).toEqual({ message });
  });

  test('stores one message when several sockets send it concurrently', async () => {
    const conversation = await createConversation();
    const sockets = await Promise.all(
      Array.from({ length: 5 }, () => connectSocket(conversation.tenant))
    );

    const responses = await Promise.all(
      sockets.map((socket) => emitMessage(socket, conversation, { clientId: 'c1' }))
    );

    expect(new Set(responses.map(({ message }) => message.id)).size).toBe(1);
  });

  test('is a new message when it comes from the other participant', async () => {
    const conversation = await createConversation();
    await emitMessage(await connectSocket(conversation.tenant), conversation, {
      clientId: 'c1',
      body: 'Hello',
    });

    await emitMessage(await connectSocket(conversation.owner), conversation, {
      clientId: 'c1',
      body: 'Welcome',
    });

    expect(await listMessageBodies(conversation)).toEqual(['Hello', 'Welcome']);
  });

  test('is refused in another conversation', async () => {
    const conversation = await createConversation();
    const otherConversation = await createConversation(undefined, conversation.tenant);
    const socket = await connectSocket(conversation.tenant);
    await emitMessage(socket, conversation, { clientId: 'c1' });

    const { error } = await emitMessage(socket, otherConversation, { clientId: 'c1' });

    expect(error.code).toBe('client_id_conflict');
  });
});

describe('authorization', () => {
  test('refuses a user outside the conversation', async () => {
    const conversation = await createConversation();
    const socket = await connectSocket(await signUpTenant());

    const { error } = await emitMessage(socket, conversation);

    expect(error.code).toBe('not_found');
  });

  test('refuses a signed-out socket', async () => {
    const conversation = await createConversation();
    const socket = await connectSocket();

    const { error } = await emitMessage(socket, conversation);

    expect(error.code).toBe('unauthenticated');
  });
});
