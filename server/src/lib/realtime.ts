import { createAdapter } from '@socket.io/postgres-adapter';
import type { ClientEvents, ServerEvents } from '@zaure/domain/socketEvents';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

/** A client can send any arguments, so handlers receive them as unknown values. */
type UntrustedEvents = Record<keyof ClientEvents, (payload: unknown, acknowledge: unknown) => void>;

interface SocketData {
  /** Absent on a signed-out socket. */
  session?: { id: string; userId: string };
}

export type SocketServer = Server<UntrustedEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type ServerSocket = Socket<UntrustedEvents, ServerEvents, DefaultEventsMap, SocketData>;

/** Reaches sockets on every server process. Call it after the transaction commits. */
export interface Realtime {
  publishToUsers<Event extends keyof ServerEvents>(
    userIds: string[],
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  publishAvailabilityChange(listingId: string): void;
  disconnectSession(sessionId: string): void;
}

export function getRoomName(kind: 'user' | 'session' | 'listing', id: string): string {
  return `${kind}:${id}`;
}

export function createSocketServer(pool: Pool, logger: Logger): SocketServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn(`Socket adapter failed: ${error.message}`),
    }),
  });
}

export function createRealtime(socketServer: SocketServer): Realtime {
  return {
    publishToUsers(userIds, event, ...payload) {
      // An empty room list would address every socket.
      if (userIds.length === 0) return;
      const roomNames = userIds.map((userId) => getRoomName('user', userId));
      socketServer.to(roomNames).emit<keyof ServerEvents>(event, ...payload);
    },
    publishAvailabilityChange(listingId) {
      socketServer
        .to(getRoomName('listing', listingId))
        .emit('availability:changed', { listingId });
    },
    disconnectSession(sessionId) {
      socketServer.in(getRoomName('session', sessionId)).disconnectSockets(true);
    },
  };
}
