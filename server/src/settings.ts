import { BlockList, isIP } from 'node:net';
import { resolve } from 'node:path';
import { OperatorError } from './cli/operatorError';

type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

export interface DataSettings {
  dataDir: string;
  databaseUrl: string | undefined;
}

export interface ServerSettings {
  host: string;
  port: number;
  /** The files of a certificate chain and its key. */
  tls: { cert: string; key: string } | undefined;
  /** The addresses of proxies that end TLS for this server. */
  proxies: string[] | undefined;
  insecureHttp: boolean;
  publicUrl: string | undefined;
  logLevel: LogLevel;
}

/** A blank setting is one that is not set. */
const read = (env: Environment, name: string): string | undefined => env[name]?.trim() || undefined;

function refuse(name: string, value: string, wanted: string): never {
  throw new OperatorError(`${name} is "${value}", but must be ${wanted}.`);
}

function readPort(env: Environment): number {
  const port = read(env, 'PORT') ?? '3000';
  return /^\d+$/.test(port) && Number(port) <= 65_535
    ? Number(port)
    : refuse('PORT', port, 'a number up to 65535');
}

function readHost(env: Environment): string {
  const host = (read(env, 'HOST') ?? '127.0.0.1').replace(/^\[(.*)\]$/, '$1').toLowerCase();
  if (isIP(host) || /^[\w.-]+$/.test(host)) return host;
  return refuse('HOST', host, 'an address such as 127.0.0.1 or 0.0.0.0, with no scheme or port');
}

function readChoice<T extends string>(env: Environment, name: string, choices: readonly T[]): T | undefined {
  const value = read(env, name);
  if (value === undefined) return undefined;
  return (
    choices.find((choice) => choice === value.toLowerCase()) ??
    refuse(name, value, `one of ${choices.join(', ')}`)
  );
}

function readTls(env: Environment): ServerSettings['tls'] {
  const [cert, key] = [read(env, 'TLS_CERT'), read(env, 'TLS_KEY')];
  if (cert && key) return { cert, key };
  if (cert ?? key)
    throw new OperatorError(
      `TLS needs both TLS_CERT and TLS_KEY, but ${cert ? 'TLS_KEY' : 'TLS_CERT'} is not set.`,
    );
  return undefined;
}

function isAddressOrRange(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return isIP(address) !== 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

function readProxies(env: Environment): string[] | undefined {
  const value = read(env, 'TLS_PROXY');
  if (value === undefined) return undefined;
  const proxies = value.split(/[\s,]+/).filter(Boolean);
  if (proxies.length > 0 && proxies.every(isAddressOrRange)) return proxies;
  return refuse('TLS_PROXY', value, "the proxy's addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8");
}

function readPublicUrl(env: Environment): string | undefined {
  const value = read(env, 'PUBLIC_URL');
  if (value === undefined) return undefined;
  const url = URL.parse(value);
  if (url && /^https?:$/.test(url.protocol) && url.pathname === '/') return url.origin;
  return refuse('PUBLIC_URL', value, 'an address with no path, such as https://jobs.example.com');
}

export function isLoopback(host: string): boolean {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return (
    host === 'localhost' || (isIP(host) !== 0 && loopback.check(host, isIP(host) === 4 ? 'ipv4' : 'ipv6'))
  );
}

export function readDataSettings(env: Environment): DataSettings {
  const databaseUrl = read(env, 'DATABASE_URL');
  // The value is not repeated, since it may hold a password.
  if (databaseUrl && !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new OperatorError('DATABASE_URL must start with postgres://. Leave it unset to use SQLite.');
  }
  return { dataDir: resolve(read(env, 'DATA_DIR') ?? 'data'), databaseUrl };
}

export function readServerSettings(env: Environment): ServerSettings {
  const settings = {
    host: readHost(env),
    port: readPort(env),
    tls: readTls(env),
    proxies: readProxies(env),
    insecureHttp: ['true', '1'].includes(
      readChoice(env, 'INSECURE_DEV_HTTP', ['true', 'false', '1', '0']) ?? '',
    ),
    publicUrl: readPublicUrl(env),
    logLevel: readChoice(env, 'LOG_LEVEL', LOG_LEVELS) ?? 'info',
  };
  if (settings.tls || settings.proxies || settings.insecureHttp || isLoopback(settings.host)) return settings;
  throw new OperatorError(
    [
      `HOST is ${settings.host}, which other machines can reach, so traffic must be encrypted. Set one of:`,
      '  TLS_CERT and TLS_KEY     the files of a certificate and its key',
      '  TLS_PROXY                the address of a proxy that ends TLS in front of this server',
      '  INSECURE_DEV_HTTP=true   plain HTTP, only to try a phone on your own network',
    ].join('\n'),
  );
}
