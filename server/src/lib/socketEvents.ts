import type { ClientEvents } from '@zaure/domain/socketEvents';
import type { ServerContext } from './context';
import { toHttpError } from './errorHandler';
import type { ServerSocket } from './realtime';

/** The socket counterpart of a route: acknowledges with the handler's result or with `{ error }`. */
export function handleSocketEvent(
  context: ServerContext,
  socket: ServerSocket,
  event: keyof ClientEvents,
  handler: (payload: unknown) => Promise<object>
): void {
  socket.on(event, async (...eventArguments) => {
    // A client can send any number of values before the callback, including none.
    const payload = eventArguments.find((argument) => typeof argument !== 'function');
    const acknowledge = eventArguments.at(-1);

    const response = await handler(payload).catch((error: unknown) => ({
      error: toHttpError(error, context.logger.child({ socketId: socket.id, event })).toBody(),
    }));
    if (typeof acknowledge === 'function') acknowledge(response);
  });
}
