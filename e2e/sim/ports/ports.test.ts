import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import axios from 'axios';
import Fastify from 'fastify';
import { gzipSync } from 'fflate';
import { expect, test } from 'vitest';
import * as ports from './index';

async function setUp() {
  const clock = new ports.VirtualClock();
  const seen = [];
  const app = Fastify();
  await app.register(compress, { threshold: 1 });
  await app.register(multipart);
  app.post('/echo', async (request) => {
    seen.push(request.body);
    return request.body;
  });
  app.post('/upload', async (request) => {
    const part = await request.file();
    return { id: part.fields.id.value, bytes: (await part.toBuffer()).toString('base64') };
  });
  const device = new ports.Device(
    clock,
    ports.createRandom(1),
    ports.injectInto(() => app, clock),
  );
  const launched = device.launch();
  const http = axios.create({ baseURL: 'https://server.example', adapter: launched.transport });
  return { clock, device, launched, http, seen };
}

test('a seed gives the same ids every time, and another seed gives others', () => {
  const ids = (seed) => Array.from({ length: 500 }, ports.createRandom(seed).uuid);
  expect(ids(7)).toEqual(ids(7));
  expect(new Set([...ids(7), ...ids(8)]).size).toBe(1000);
});

test('timers fire in order of time, then of setting, and not once cancelled', async () => {
  const clock = new ports.VirtualClock(0);
  const fired = [];
  for (const [name, delay] of Object.entries({ c: 20, a: 10, b: 10, late: 31 }))
    clock.after(delay, () => fired.push(`${name}@${clock.now()}`));
  clock.after(15, () => fired.push('cancelled'))();
  await clock.advance(30);
  expect(fired).toEqual(['a@10', 'b@10', 'c@20']);
});

test.each([
  ['before', ['first']],
  ['after', ['first', 'second']],
])('a kill %s a write stops the old launch for good', async (moment, kept) => {
  const { clock, device, launched, http, seen } = await setUp();
  device.writes.killAt(2, moment);
  await launched.storage.setItem('first', '1');
  expect(await device.unlessKilled(launched.storage.setItem('second', '2'))).toBe('killed');
  void launched.storage.setItem('third', '3');
  void http.post('/echo', {});
  launched.clock.after(1, () => seen.push('timer'));
  await clock.advance(10);
  expect(await device.launch().storage.getAllKeys()).toEqual(kept);
  expect(seen).toEqual([]);
});

test('storage refuses to grow past its capacity, and to read a value over 2 MB', async () => {
  const { device, launched } = await setUp();
  await launched.storage.setItem('big', 'é'.repeat(1_100_000));
  await expect(launched.storage.getItem('big')).rejects.toThrow('too big');
  device.storage.capacity = 10;
  await expect(launched.storage.setItem('more', 'x')).rejects.toThrow('full');
  await launched.storage.setItem('big', 'x');
  expect(await launched.storage.getItem('big')).toBe('x');
});

test('gzipped bodies and uploads reach the server whole', async () => {
  const { device, launched, http } = await setUp();
  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
  const echo = await http.post('/echo', gzipSync(Buffer.from('{"a":1}')), { headers });
  expect([echo.data, echo.headers['content-encoding']]).toEqual([{ a: 1 }, 'gzip']);

  const image = ports.sampleJpeg('tag');
  await launched.files.keep(device.files.capture(image), 'photos/a.jpg');
  const form = await launched.files.uploadForm('a', 'photos/a.jpg', 'image/jpeg');
  expect((await http.post('/upload', form)).data).toEqual({ id: 'a', bytes: image.toString('base64') });
});

test('an aborted request frees its caller and still arrives', async () => {
  const { clock, device, http, seen } = await setUp();
  device.route = ports.delayed(clock, 5_000, 0);
  const controller = new AbortController();
  clock.after(1_000, () => controller.abort());
  const sent = http.post('/echo', { late: true }, { signal: controller.signal });
  await expect(clock.finish(sent)).rejects.toThrow('canceled');
  expect(seen).toEqual([]);
  await clock.advance(5_000);
  expect(seen).toEqual([{ late: true }]);
});
