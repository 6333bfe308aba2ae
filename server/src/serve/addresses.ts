import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { ServerSettings } from '../settings';

function reachableHost(host: string): string {
  if (host !== '0.0.0.0' && host !== '::') return isIPv6(host) ? `[${host}]` : host;
  const own = Object.values(networkInterfaces()).flat();
  return own.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? '127.0.0.1';
}

/** Where people reach the server. */
export const publicAddress = ({ publicUrl, tls, host, port }: ServerSettings): string =>
  publicUrl ?? `${tls ? 'https' : 'http'}://${reachableHost(host)}:${port}`;

export const describeAddresses = (url: string): string =>
  [
    `  Office             ${url}/office/`,
    `  Phone preview      ${url}/app/`,
    `  Server for phones  ${url}`,
  ].join('\n');
