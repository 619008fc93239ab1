import type { ClientEvents, ServerEvents } from '@zaure/domain/socketEvents';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { selectIsOnline, useConnectionStore } from '../stores/connectionStore';
import { getSession, subscribeToUserChange } from '../stores/sessionStore';
import { checkServerHealth } from './connection';
import { refreshAccessToken } from './httpClient';
import { queryClient } from './queryClient';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

const FIRST_REAUTHENTICATION_DELAY_MS = 1_000;
const MAX_RECONNECTION_DELAY_MS = 10_000;

const useSocketStore = create<{ connectedSocket?: AppSocket }>(() => ({}));

/** Undefined while disconnected, so an effect that depends on it runs again on every connection. */
export function useConnectedSocket(): AppSocket | undefined {
  return useSocketStore((state) => state.connectedSocket);
}

/** Keeps one socket connected as the current user. Returns the function that closes it. */
export function startSocket(serverUrl: string): () => void {
  const socket: AppSocket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let handshakeToken: string | undefined;
  let reauthenticationTimer: ReturnType<typeof setTimeout> | undefined;
  let reauthenticationDelayMs = FIRST_REAUTHENTICATION_DELAY_MS;
  let isStopped = false;
  let hasConnected = false;

  function reconnectSocket(): void {
    clearTimeout(reauthenticationTimer);
    socket.disconnect();
    if (isStopped || !selectIsOnline(useConnectionStore.getState())) return;

    handshakeToken = getSession()?.accessToken;
    socket.auth = { token: handshakeToken };
    socket.io.opts.extraHeaders = handshakeToken
      ? { Authorization: `Bearer ${handshakeToken}` }
      : {};
    socket.connect();
  }

  function handleConnectionLoss(): void {
    // Socket.IO retries a transport failure with backoff, but not a refused handshake.
    if (socket.active) {
      void checkServerHealth();
      return;
    }
    reauthenticationTimer = setTimeout(async () => {
      // After a failed refresh the handshake is refused again, which schedules the next attempt.
      if (handshakeToken) await Promise.allSettled([refreshAccessToken(handshakeToken)]);
      reconnectSocket();
    }, reauthenticationDelayMs);
    reauthenticationDelayMs = Math.min(reauthenticationDelayMs * 2, MAX_RECONNECTION_DELAY_MS);
  }

  socket.on('connect', () => {
    reauthenticationDelayMs = FIRST_REAUTHENTICATION_DELAY_MS;
    useSocketStore.setState({ connectedSocket: socket });
    // Events sent while the socket was disconnected are lost.
    if (hasConnected) void queryClient.invalidateQueries({}, { cancelRefetch: false });
    hasConnected = true;
  });
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', (reason) => {
    useSocketStore.setState({ connectedSocket: undefined });
    if (reason !== 'io client disconnect') handleConnectionLoss();
  });

  const unsubscribeFromUser = subscribeToUserChange(reconnectSocket);
  const unsubscribeFromConnection = useConnectionStore.subscribe((state, previousState) => {
    if (selectIsOnline(state) !== selectIsOnline(previousState)) reconnectSocket();
  });
  reconnectSocket();

  return () => {
    isStopped = true;
    unsubscribeFromUser();
    unsubscribeFromConnection();
    clearTimeout(reauthenticationTimer);
    socket.disconnect();
  };
}
