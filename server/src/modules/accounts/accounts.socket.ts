import type { ServerContext } from '../../lib/context';
import { toHttpError } from '../../lib/errorHandler';
import { getRoomName, type ServerSocket, type SocketServer } from '../../lib/realtime';
import { authenticateToken, findBearerToken } from './authentication.service';
import { calculateRemainingLifetimeMs } from './tokens';

/** The app then refreshes its token and reconnects. */
function disconnectAtExpiry(
  context: ServerContext,
  socket: ServerSocket,
  accessToken: string
): void {
  const remainingMs = calculateRemainingLifetimeMs(context, accessToken);
  const timer = setTimeout(() => socket.disconnect(true), remainingMs).unref();
  socket.once('disconnect', () => clearTimeout(timer));
}

/** A handshake with no token connects signed out; one with an invalid token is refused. */
export function registerSocketAuthentication(
  context: ServerContext,
  socketServer: SocketServer
): void {
  socketServer.use(async (socket, next) => {
    const accessToken: unknown =
      socket.handshake.auth.token ?? findBearerToken(socket.handshake.headers);
    if (typeof accessToken !== 'string') return next();

    try {
      const user = await authenticateToken(context, accessToken);
      socket.data.session = { id: user.sessionId, userId: user.id };
      await socket.join([getRoomName('user', user.id), getRoomName('session', user.sessionId)]);
      disconnectAtExpiry(context, socket, accessToken);
      next();
    } catch (error) {
      const body = toHttpError(error, context.logger).toBody();
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });
}
