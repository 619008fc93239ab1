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
    const response = await handler(eventArguments[0]).catch((error: unknown) => ({
      error: toHttpError(error, context.logger).toBody(),
    }));
    // The callback follows the arguments that the client sent, however many there are.
    const callback = eventArguments.at(-1);
    if (typeof callback === 'function') callback(response);
  });
}
