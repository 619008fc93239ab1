import { networkInterfaces } from 'node:os';

export const SERVER_PORT = Number(process.env.PORT ?? 4000);

function findLocalNetworkAddress(): string | undefined {
  const entries = Object.values(networkInterfaces()).flat();
  return entries.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

/** The server's address on the local network, where both a phone and the preview reach it. */
export function getPublicUrl(): string {
  const host = findLocalNetworkAddress() ?? '127.0.0.1';
  return process.env.PUBLIC_URL ?? `http://${host}:${SERVER_PORT}`;
}
