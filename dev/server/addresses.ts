import { networkInterfaces, type NetworkInterfaceInfo } from 'node:os';

export const SERVER_PORT = Number(process.env.PORT ?? 4000);

/** Container bridges, virtual machine adapters and VPN tunnels, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|tap|tun|utun|vbox|veth|virbr|virtualbox|vmnet|vmware|wg)/i;

export function findLocalNetworkAddress(
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>
): string | undefined {
  const entries = Object.keys(interfaces)
    .filter((name) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap((name) => interfaces[name] ?? []);
  return entries.find((entry) => entry.family === 'IPv4' && !entry.internal)?.address;
}

/** The server's address on the local network, where both a phone and the preview reach it. */
export function getPublicUrl(): string {
  const host = findLocalNetworkAddress(networkInterfaces()) ?? '127.0.0.1';
  return process.env.PUBLIC_URL ?? `http://${host}:${SERVER_PORT}`;
}
