import type { Server } from 'node:http';

export function getListeningPort(httpServer: Server): number {
  const address = httpServer.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`httpServer must listen on a TCP port, got address ${address}`);
  }
  return address.port;
}
