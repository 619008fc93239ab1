import { messageInputSchema } from '@zaure/domain/messages';
import pLimit from 'p-limit';
import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import type { ServerSocket } from '../../lib/realtime';
import { handleSocketEvent } from '../../lib/socketEvents';
import { validateInput } from '../../lib/validation';
import { authenticateSocket } from '../accounts/authentication.service';
import { sendChatMessage } from './sending.service';

// Bounds the memory of queued messages, which the rate limit has not yet counted.
const MAX_QUEUED_MESSAGE_COUNT = 200;

export function registerMessageEvents(context: ServerContext, socket: ServerSocket): void {
  // Keeps the order of messages from a client that does not wait for each acknowledgement.
  const runSerially = pLimit(1);

  handleSocketEvent(context, socket, 'message:send', async (payload) => {
    if (runSerially.pendingCount >= MAX_QUEUED_MESSAGE_COUNT) {
      throw new HttpError(429, 'rate_limited', 'Too many messages are waiting. Try again shortly.');
    }
    return runSerially(async () => {
      const sender = await authenticateSocket(context, socket);
      const input = await validateInput(messageInputSchema, payload);
      return { message: await sendChatMessage(context, sender.id, input) };
    });
  });
}
