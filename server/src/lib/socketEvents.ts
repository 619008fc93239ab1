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
  socket.on(event, async (payload, acknowledge) => {
    const response = await handler(payload).catch((error: unknown) => ({
      error: toHttpError(error, context.logger).toBody(),
    }));
    // An event sent with no payload has its callback as the first argument.
    const callback = acknowledge ?? payload;
    if (typeof callback === 'function') callback(response);
  });
}
