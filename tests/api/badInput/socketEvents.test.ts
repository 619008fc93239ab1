import { expect, test } from 'vitest';
import { createConversation, emitMessage } from '../../support/messages';
import { connectSocket } from '../../support/sockets';
import { generateInputs } from './badValues';

const BAD_PAYLOADS = [undefined, null, 1, 'text', [], [[[[[[1]]]]]], Buffer.alloc(100)];

function createValidPayloads(conversation) {
  const listingEvent = { listingId: conversation.listing.id };
  return {
    'listing:subscribe': listingEvent,
    'listing:unsubscribe': listingEvent,
    'message:send': { conversationId: conversation.id, clientId: 'client-id', body: 'Hello' },
  };
}

test.each(['listing:subscribe', 'listing:unsubscribe', 'message:send'])(
  '%s acknowledges generated input without an internal error',
  async (event) => {
    const conversation = await createConversation();
    const socket = await connectSocket(conversation.tenant);
    const validPayload = createValidPayloads(conversation)[event];
    // The server would acknowledge a repeated clientId without storing the body.
    const payloads = generateInputs(event, validPayload, Object.keys(validPayload)).map(
      (payload, index) =>
        payload.clientId === 'client-id' ? { ...payload, clientId: `client-${index}` } : payload
    );

    const results = await Promise.all(
      [...payloads, ...BAD_PAYLOADS].map(async (payload) => ({
        payload,
        ...(await socket.emitWithAck(event, payload)),
      }))
    );

    expect(results.filter(({ error }) => error?.code === 'internal_error')).toEqual([]);
  }
);

test('the handshake responds to generated tokens without an internal error', async () => {
  const authInputs = generateInputs('handshake', {}, ['token']);

  const results = await Promise.allSettled(
    authInputs.map((auth) => connectSocket(undefined, { auth }))
  );

  expect(results.filter(({ reason }) => reason && reason.data?.code !== 'unauthenticated')).toEqual(
    []
  );
});

test('refuses a message when 200 are waiting on the same socket', async () => {
  const conversation = await createConversation();
  const socket = await connectSocket(conversation.tenant);

  const responses = await Promise.all(
    Array.from({ length: 400 }, () => emitMessage(socket, conversation, { body: '' }))
  );

  expect(responses.map(({ error }) => error.message)).toContain(
    'Too many messages are waiting. Try again shortly.'
  );
});
