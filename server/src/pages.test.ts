import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { beforeEach, expect, it } from 'vitest';
import { servePages } from './pages';
import { startServer } from './testing/server';

const SCRIPT = 'console.log("office");'.repeat(100);
const FILES = {
  'server/main.js': 'the server',
  'office/index.html': 'office page',
  'office/assets/index-abc.js': SCRIPT,
  'office/assets/index-abc.js.br': brotliCompressSync(SCRIPT),
  'office/assets/index-abc.js.gz': gzipSync(SCRIPT),
  'app/index.html': 'phone page',
  'app/sw.js': 'worker',
  'app/_expo/static/js/web/index-abc.js': 'phone script',
  'app/assets/_node_modules/@expo/icons.abc.ttf': 'font',
};

let get;

beforeEach(async () => {
  const folder = mkdtempSync(join(tmpdir(), 'jobcard-pages-'));
  for (const [path, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  const { app } = await startServer();
  await servePages(app, folder);
  get = (url, headers = {}) => app.inject({ url, headers });
  return () => rmSync(folder, { recursive: true });
});

it.each([
  ['/', '/office/'],
  ['/office', '/office/'],
  ['/app', '/app/'],
])('leads from %s to %s', async (from, to) => {
  expect(await get(from)).toMatchObject({ statusCode: 302, headers: { location: to } });
});

it.each([
  ['/office/', 'office page'],
  ['/office/jobs/42?q=a.b', 'office page'],
  ['/app/', 'phone page'],
  ['/app/sw.js', 'worker'],
])('sends %s afresh each time', async (url, body) => {
  const reply = await get(url, {
    'accept-encoding': 'br, gzip',
    'if-modified-since': new Date().toUTCString(),
  });
  expect(reply).toMatchObject({ statusCode: 200, body, headers: { 'cache-control': 'no-cache' } });
  expect(reply.headers['content-security-policy']).toContain("script-src 'self'");
});

it.each([
  '/office/assets/index-abc.js',
  '/app/_expo/static/js/web/index-abc.js',
  '/app/assets/_node_modules/%40expo/icons.abc.ttf',
])('lets browsers keep %s for good', async (url) => {
  expect((await get(url)).headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

it('sends the compressed copy that the browser accepts', async () => {
  const script = (encoding) => get('/office/assets/index-abc.js', { 'accept-encoding': encoding });
  const [brotli, gzip, plain] = [await script('br'), await script('gzip'), await script('identity')];
  expect(brotli.headers).toMatchObject({ 'content-encoding': 'br', vary: 'accept-encoding' });
  expect(brotli.headers['content-type']).toContain('javascript');
  expect(brotliDecompressSync(brotli.rawPayload).toString()).toBe(SCRIPT);
  expect(gunzipSync(gzip.rawPayload).toString()).toBe(SCRIPT);
  expect(plain.body).toBe(SCRIPT);
});

it('answers a missing file with a 404 that is not kept, so that a page is never cached as a script', async () => {
  for (const url of ['/office/assets/index-old.js', '/app/missing.png']) {
    const reply = await get(url);
    expect(reply.statusCode).toBe(404);
    expect(reply.headers['cache-control'] ?? '').not.toContain('immutable');
  }
});

it('serves nothing from outside the two sites', async () => {
  const reply = await get('/office/..%2Fserver/main.js');
  expect(reply.statusCode).toBe(403);
  expect(reply.body).not.toContain('the server');
});
