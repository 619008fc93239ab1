import type { ClientEvents, ServerEvents } from '@zaure/domain/socketEvents';
import { once } from 'node:events';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { createSocketAdapter } from './socketAdapter';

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

/** Each app then reconnects and refetches. A close handshake would wait for unreachable phones. */
export function destroySocketConnections(socketServer: SocketServer): void {
  for (const socket of socketServer.sockets.sockets.values()) socket.request.socket.destroy();
}

/** Resolves once the server receives the events of other processes. */
export async function startSocketServer(pool: Pool, logger: Logger): Promise<SocketServer> {
  const { adapter, listenerEvents } = createSocketAdapter(pool, logger);
  const socketServer: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    adapter,
  });
  await once(listenerEvents, 'listening');
  // A later LISTEN follows a lost connection, during which the sockets missed events.
  listenerEvents.on('listening', () => destroySocketConnections(socketServer));
  return socketServer;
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
