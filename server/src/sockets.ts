import type { ServerContext } from './lib/context';
import type { SocketServer } from './lib/realtime';
import { registerSocketAuthentication } from './modules/accounts/accounts.socket';
import { registerAvailabilityEvents } from './modules/availability/availability.socket';
import { registerMessageEvents } from './modules/messages/messages.socket';

export function registerSocketHandlers(context: ServerContext, socketServer: SocketServer): void {
  registerSocketAuthentication(context, socketServer);
  socketServer.on('connection', (socket) => {
    registerAvailabilityEvents(context, socket);
    registerMessageEvents(context, socket);
  });
}
