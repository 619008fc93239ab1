import { io, type Socket } from 'socket.io-client';
import type { TestUser } from './accounts';
import { getServerUrl } from './apiClient';

const openSockets: Socket[] = [];

/** Connects as `user`, or signed out. Rejects with the server's error when the handshake fails. */
export function connectSocket(user?: TestUser, options = {}) {
  const socket = io(getServerUrl(), {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { token: user?.session.accessToken },
    ...options,
  });
  openSockets.push(socket);
  return new Promise<Socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Call it before the action that causes the event, and await it afterwards. */
export function waitForEvent(socket: Socket, event: string) {
  return new Promise((resolve) => socket.once(event, resolve));
}

export function closeSockets() {
  for (const socket of openSockets.splice(0)) socket.close();
}
