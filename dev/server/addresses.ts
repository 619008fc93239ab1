import { lanNetworkSync } from 'lan-network';

export const SERVER_PORT = Number(process.env.PORT ?? 4000);

/** The server's address on the local network, where both a phone and the preview reach it. */
export function getPublicUrl(): string {
  return process.env.PUBLIC_URL ?? `http://${lanNetworkSync().address}:${SERVER_PORT}`;
}
