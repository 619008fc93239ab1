import { beforeAll, describe, expect, test } from 'vitest';
import {
  createConversation,
  createNumberedBodies,
  emitMessage,
  sendMessage,
  sendMessages,
} from '../../support/messages';
import { connectSocket, waitForEvent } from '../../support/sockets';

describe('invalid payloads', () => {
  let conversation;
  beforeAll(async () => {
    conversation = await createConversation();
  });

  test.each([
    ['empty', '', 'Enter a message.'],
    ['only white space', ' \n\t ', 'Enter a message.'],
    ['missing', undefined, 'Enter a message.'],
    ['2,001 characters', 'a'.repeat(2_001), 'Use at most 2000 characters for a message.'],
    ['500,000 characters', 'a'.repeat(500_000), 'Use at most 2000 characters for a message.'],
    ['text with a NUL', 'a\0b', 'That text has a character we cannot save. Type it again.'],
  ])('names the cause when the body is %s', async (_description, body, expectedMessage) => {
    const socket = await connectSocket(conversation.tenant);

    const { error } = await emitMessage(socket, conversation, { body });

    expect(error).toMatchObject({ code: 'invalid_input', message: expectedMessage });
  });

  test.each([
    { body: 42 },
    { body: { text: 'Hello' } },
    { body: Buffer.from([0, 1]) },
    { clientId: '' },
    { clientId: 'c'.repeat(101) },
    { conversationId: 'lekki' },
    { conversationId: null },
  ])('acknowledges the malformed field %j with an error', async (overrides) => {
    const socket = await connectSocket(conversation.tenant);

    const { error } = await emitMessage(socket, conversation, overrides);

    expect(error.code).toBe('invalid_input');
  });

  test.each([[[]], [[null]], [['Hello']], [[7]], [[['Hello']]], [[{}]], [['Hello', 'there']]])(
    'acknowledges the arguments %j with an error',
    async (eventArguments) => {
      const socket = await connectSocket(conversation.tenant);

      const { error } = await socket.emitWithAck('message:send', ...eventArguments);

      expect(error.code).toBe('invalid_input');
    }
  );

  test('keeps serving a socket that sent a malformed event with no callback', async () => {
    const socket = await connectSocket(conversation.tenant);
    socket.emit('message:send', 'Hello');

    const { message } = await emitMessage(socket, conversation, { body: 'Still here' });

    expect(message.body).toBe('Still here');
  });

  test('keeps serving after it closes a socket that sent a frame above 1 MB', async () => {
    const socket = await connectSocket(conversation.tenant);
    socket.emit('message:send', { body: 'a'.repeat(2_000_000) });
    await waitForEvent(socket, 'disconnect');

    const message = await sendMessage(conversation.tenant, conversation, 'Still here');

    expect(message.body).toBe('Still here');
  });
});

describe('the rate limit', () => {
  test('refuses message 121 of a minute, on any socket', async () => {
    const conversation = await createConversation();
    await sendMessages(conversation.tenant, conversation, createNumberedBodies(120));
    const socket = await connectSocket(conversation.tenant);

    const { error } = await emitMessage(socket, conversation);

    expect(error).toEqual({
      code: 'rate_limited',
      message: 'You can send 120 messages a minute. Wait a moment and try again.',
    });
  });

  test('does not count a resend', async () => {
    const conversation = await createConversation();
    const socket = await connectSocket(conversation.tenant);
    await Promise.all(
      Array.from({ length: 125 }, () => emitMessage(socket, conversation, { clientId: 'c1' }))
    );

    const { message } = await emitMessage(socket, conversation, { clientId: 'c2' });

    expect(message.clientId).toBe('c2');
  });
});
