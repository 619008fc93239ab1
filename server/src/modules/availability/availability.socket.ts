import { listingEventSchema } from '@zaure/domain/availability';
import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import { getRoomName, type ServerSocket } from '../../lib/realtime';
import { handleSocketEvent } from '../../lib/socketEvents';
import { validateInput } from '../../lib/validation';

// Bounds the memory that one socket, which need not be signed in, can make the server hold.
const MAX_SOCKET_ROOM_COUNT = 100;

/** Any socket may subscribe to any listingId, because the event carries nothing but that id. */
export function registerAvailabilityEvents(context: ServerContext, socket: ServerSocket): void {
  handleSocketEvent(context, socket, 'listing:subscribe', async (payload) => {
    const { listingId } = await validateInput(listingEventSchema, payload);
    if (socket.rooms.size >= MAX_SOCKET_ROOM_COUNT) {
      throw new HttpError(429, 'rate_limited', 'Too many calendars are open. Close one first.');
    }
    await socket.join(getRoomName('listing', listingId));
    return {};
  });

  handleSocketEvent(context, socket, 'listing:unsubscribe', async (payload) => {
    const { listingId } = await validateInput(listingEventSchema, payload);
    await socket.leave(getRoomName('listing', listingId));
    return {};
  });
}
