import { resolve } from 'node:path';
import { expect, it } from 'vitest';
import { readDataSettings, readServerSettings } from './settings';

it('serves plain HTTP on loopback from ./data by default, and takes blank settings as unset', () => {
  const blank = { PORT: '', HOST: ' ', DATA_DIR: '', DATABASE_URL: '', TLS_CERT: '', TLS_PROXY: '' };
  for (const env of [{}, blank]) {
    expect(readServerSettings(env)).toMatchObject({ host: '127.0.0.1', port: 3000, tls: undefined });
    expect(readDataSettings(env)).toEqual({ dataDir: resolve('data'), databaseUrl: undefined });
  }
});

it('reads values as a Windows editor or a person leaves them', () => {
  const env = {
    PORT: '8080\r',
    HOST: '[::1]',
    LOG_LEVEL: 'WARN',
    TLS_PROXY: '10.0.0.0/8, ::1',
    PUBLIC_URL: 'https://Jobs.example.com/',
  };
  expect(readServerSettings(env)).toMatchObject({
    port: 8080,
    host: '::1',
    logLevel: 'warn',
    proxies: ['10.0.0.0/8', '::1'],
    publicUrl: 'https://jobs.example.com',
  });
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['PORT', '-1'],
  ['HOST', 'http://localhost'],
  ['HOST', 'localhost:3000'],
  ['LOG_LEVEL', 'loud'],
  ['TLS_PROXY', 'true'],
  ['TLS_PROXY', ','],
  ['TLS_PROXY', '10.0.0.0/33'],
  ['TLS_PROXY', '0.0.0.0/0'],
  ['INSECURE_DEV_HTTP', 'maybe'],
  ['PUBLIC_URL', 'jobs.example.com'],
  ['PUBLIC_URL', 'https://example.com/jobs'],
])('names the setting and its value when %s is %s', (name, value) => {
  expect(() => readServerSettings({ [name]: value })).toThrow(`${name} is "${value}", but must be`);
});

it('refuses a database that is not PostgreSQL without repeating its password', () => {
  const read = () => readDataSettings({ DATABASE_URL: 'mysql://user:secret@localhost/jobs' });
  expect(read).toThrow('DATABASE_URL must start with postgres://');
  expect(read).not.toThrow('secret');
});

it.each(['localhost', 'LOCALHOST', '127.0.0.1', '127.8.9.1', '::1', '::ffff:127.0.0.1'])(
  'allows plain HTTP on %s',
  (HOST) => {
    expect(readServerSettings({ HOST }).insecureHttp).toBe(false);
  },
);

it.each(['0.0.0.0', '::', '0', '192.168.1.20', '127.example.com'])(
  'asks for TLS, a proxy or the development switch on %s',
  (HOST) => {
    expect(() => readServerSettings({ HOST })).toThrow('traffic must be encrypted');
    expect(() => readServerSettings({ HOST, INSECURE_DEV_HTTP: 'false' })).toThrow(
      'traffic must be encrypted',
    );
    for (const way of [
      { TLS_CERT: 'a', TLS_KEY: 'b' },
      { TLS_PROXY: '10.0.0.1' },
      { INSECURE_DEV_HTTP: 'true' },
    ]) {
      expect(readServerSettings({ HOST, ...way }).host).toBe(HOST);
    }
  },
);

it('says which half of a certificate and key is missing', () => {
  expect(() => readServerSettings({ TLS_CERT: 'cert.pem' })).toThrow('TLS_KEY is not set');
  expect(() => readServerSettings({ TLS_KEY: 'key.pem' })).toThrow('TLS_CERT is not set');
});
