import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { Settings } from '../config/settings';

const LOOPBACK = '127.0.0.1';

function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((one) => one?.family === 'IPv4' && !one.internal)?.address ?? LOOPBACK;
}

/** `publicUrl` goes in links, so a phone must reach it. `ownUrl` is how the server reaches itself. */
export function addressesOf(
  { HOST, PUBLIC_URL }: Settings,
  port: number,
): { publicUrl: string; ownUrl: string } {
  const urlOf = (host: string): string => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  const listensEverywhere = HOST === '0.0.0.0' || HOST === '::';
  return {
    publicUrl: PUBLIC_URL ?? urlOf(listensEverywhere ? localNetworkAddress() : HOST),
    ownUrl: urlOf(listensEverywhere ? LOOPBACK : HOST),
  };
}
