import { messageInputSchema } from '@zaure/domain/messages';
import pLimit from 'p-limit';
import type { ServerContext } from '../../lib/context';
import type { ServerSocket } from '../../lib/realtime';
import { handleSocketEvent } from '../../lib/socketEvents';
import { validateInput } from '../../lib/validation';
import { authenticateSocket } from '../accounts/authentication.service';
import { sendMessage } from './sending.service';

export function registerMessageEvents(context: ServerContext, socket: ServerSocket): void {
  // Keeps the order of messages from a client that does not wait for each acknowledgement.
  const runSerially = pLimit(1);

  handleSocketEvent(context, socket, 'message:send', (payload) =>
    runSerially(async () => {
      const sender = await authenticateSocket(context, socket);
      const input = await validateInput(messageInputSchema, payload);
      return { message: await sendMessage(context, sender.id, input) };
    })
  );
}
