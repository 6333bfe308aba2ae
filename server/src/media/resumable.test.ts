import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { LIMITS, MINUTE, UPLOAD_PART_TYPE } from '@jobcard/domain';
import { Upload } from 'tus-js-client';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createApp } from '../app';
import { callerFor, ok } from '../testing/caller';
import { sampleImage, startField, uploadFile, type Field } from '../testing/field';
import { startServer } from '../testing/server';
import { diskMedia } from './store';
import { pruneUnfinished, UNFINISHED_KEPT, UNFINISHED_PER_USER } from './unfinished';

const IMAGE = sampleImage(Array.from({ length: 5_000 }, (_, index) => index).join());
const PART = { 'tus-resumable': '1.0.0', 'content-type': UPLOAD_PART_TYPE };

let field: Field;
let folder: string;
let id: string;
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'jobcard-uploads-'));
  field = await startField(await startServer({ media: diskMedia(folder) }));
  id = randomUUID();
  return () => rm(folder, { recursive: true });
});

const route = (file = '') => `/jobs/${field.job.id}/photos${file && `/${file}`}`;
const checksumOf = (bytes) => crc32(bytes).toString(16).padStart(8, '0');
const creation = (whole = IMAGE, file = id) => ({
  ...PART,
  'upload-length': String(whole.length),
  'upload-metadata': `id ${btoa(file)},crc32 ${btoa(checksumOf(whole))}`,
});
const begin = (length, whole = IMAGE, file = id) =>
  field.technician.post(route(), whole.subarray(0, length), creation(whole, file));
const carryOn = (from, bytes = IMAGE.subarray(from), caller = field.technician) =>
  caller.patch(route(id), bytes, { ...PART, 'upload-offset': String(from) });
const status = (file = id) => field.technician.get(route(file));
const stored = async () => (await field.admin.get(`/media/${id}`)).bytes;
const unfinished = () => diskMedia(folder).list(`unfinished/${field.technician.user.id}`);

/** Sends the start of the image over a real connection, which then goes silent. */
async function beginAndHang(length) {
  const address = await field.server.app.listen({ port: 0, host: '127.0.0.1' });
  const authorization = `Bearer ${field.technician.accessToken}`;
  const headers = { ...creation(), authorization, 'content-length': IMAGE.length };
  const hung = request(address + route(), { method: 'POST', headers }).on('error', () => undefined);
  onTestFinished(() => void hung.destroy());
  hung.write(IMAGE.subarray(0, length));
  await expect.poll(async () => (await status()).body.offset, { timeout: 20_000 }).toBe(length);
  return hung;
}

test('an upload in parts has no key until its last byte, and then joins its photo', async () => {
  await field.send({ ...field.job.photo(), entityId: id });
  expect((await status()).status).toBe(404);
  expect(await begin(100)).toMatchObject({
    status: 201,
    headers: { location: route(id), 'upload-offset': '100' },
    body: { offset: 100, remoteKey: null },
  });
  expect((await field.admin.get(`/media/${id}`)).status).toBe(404);

  const done = { offset: IMAGE.length, remoteKey: id };
  expect([await ok(carryOn(100)), await ok(carryOn(100)), await ok(status())]).toEqual([done, done, done]);
  expect(await stored()).toEqual(IMAGE);
  expect((await field.detail()).photos).toMatchObject([{ remoteKey: id }]);
  expect(await unfinished()).toEqual([]);
});

test('what arrived before a connection broke is kept', async () => {
  (await beginAndHang(7_001)).destroy();
  await ok(carryOn(7_001));
  expect(await stored()).toEqual(IMAGE);
});

test('a second server carries on while the first still holds the request, whose late bytes do no harm', async () => {
  const hung = await beginAndHang(5_000);
  const { db, clock } = field.server;
  const second = await createApp({ database: db, media: diskMedia(folder), now: () => clock.now });
  onTestFinished(() => second.close());
  const caller = callerFor(second, () => field.technician.accessToken);
  expect(await ok(carryOn(5_000, IMAGE.subarray(5_000, 9_000), caller))).toMatchObject({ offset: 9_000 });

  hung.write(IMAGE.subarray(5_000, 12_000));
  await expect.poll(async () => (await status()).body.offset, { timeout: 20_000 }).toBe(12_000);
  expect(await ok(carryOn(9_000, IMAGE.subarray(9_000), caller))).toMatchObject({ remoteKey: id });
  const [late] = await once(hung.end(IMAGE.subarray(12_000)), 'response');
  expect(late.statusCode).toBe(201);
  expect(await stored()).toEqual(IMAGE);
  expect(await unfinished()).toEqual([]);
});

test("tus's own client can upload, stop and resume", async () => {
  const address = await field.server.app.listen({ port: 0, host: '127.0.0.1' });
  const methods = [];
  await new Promise((onSuccess, onError) => {
    const upload = new Upload(IMAGE, {
      endpoint: address + route(),
      headers: { authorization: `Bearer ${field.technician.accessToken}` },
      metadata: { id, crc32: checksumOf(IMAGE) },
      chunkSize: 15_000,
      retryDelays: [0],
      onBeforeRequest(sent) {
        if (methods.push(sent.getMethod()) === 3) throw new Error('The signal has gone.');
      },
      onSuccess,
      onError,
    });
    upload.start();
  });
  expect(methods).toEqual(['POST', 'PATCH', 'PATCH', 'HEAD', 'PATCH']);
  expect(await stored()).toEqual(IMAGE);
});

test('a server that fails after the last byte finishes when it is next asked', async () => {
  const { media } = field.server.app.context;
  const { put } = media;
  media.put = () => Promise.reject(Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }));
  expect((await begin(Infinity)).status).toBe(503);
  media.put = put;
  expect(await ok(status())).toEqual({ offset: IMAGE.length, remoteKey: id });
  expect(await stored()).toEqual(IMAGE);
});

test('a file that the media folder has lost is asked for again', async () => {
  await ok(begin(Infinity));
  await rm(join(folder, field.admin.company.id), { recursive: true });
  expect((await status()).status).toBe(404);
  await ok(begin(Infinity));
  expect(await stored()).toEqual(IMAGE);
});

test('bytes that fail their checksum are dropped, and the upload can start again', async () => {
  await ok(begin(100));
  expect(await carryOn(100, Buffer.from(IMAGE.subarray(100)).fill(0, 10, 20))).toMatchObject({
    status: 460,
    body: { error: { code: 'checksum_mismatch' } },
  });
  expect((await status()).status).toBe(404);
  await ok(begin(Infinity));
  expect(await stored()).toEqual(IMAGE);
});

test('an image that is cut short is refused though its checksum is right', async () => {
  expect((await begin(Infinity, IMAGE.subarray(0, 500))).body.error.message).toContain('cut short');
  expect(await unfinished()).toEqual([]);
});

test('other bytes under the same id start afresh, and never replace a stored image', async () => {
  await ok(begin(100, sampleImage('y'.repeat(500))));
  expect(await ok(begin(10))).toMatchObject({ offset: 10 });
  await ok(uploadFile(field.technician, field.job.id, id));
  await ok(carryOn(10));
  expect(await stored()).toEqual(sampleImage());
});

test('a part cannot leave a gap or pass the end', async () => {
  await ok(begin(100));
  expect([(await carryOn(101)).status, (await carryOn(100, IMAGE)).status]).toEqual([409, 413]);
  await ok(carryOn(100));
  expect(await stored()).toEqual(IMAGE);
});

test.each([
  [{ 'upload-length': String(LIMITS.fileBytes + 1) }, 413, '10 MB'],
  [{ 'upload-length': '-1' }, 400, 'Upload-Length'],
  [{ 'upload-metadata': `id ${btoa('../photo')}` }, 400, 'UUID'],
  [{ 'upload-metadata': `id ${btoa(randomUUID())},crc32 ${btoa('../../ab')}` }, 400, 'crc32'],
  [{ 'tus-resumable': '2.0.0' }, 412, '1.0.0'],
  [{ 'content-type': 'text/plain' }, 415, UPLOAD_PART_TYPE],
])('a bad header (%#) is refused with the reason', async (header, code, reason) => {
  expect(await field.technician.post(route(), 'start', { ...creation(), ...header })).toMatchObject({
    status: code,
    body: { error: { message: expect.stringContaining(reason) } },
  });
  expect(await unfinished()).toEqual([]);
});

test("past the limit a user's oldest unfinished upload gives way, and a declared size takes no space", async () => {
  const largest = Buffer.alloc(LIMITS.fileBytes);
  const ids = Array.from({ length: UNFINISHED_PER_USER + 1 }, () => randomUUID());
  for (const file of ids) {
    field.server.clock.now += 1;
    await ok(begin(1, largest, file));
  }
  expect(await unfinished()).toHaveLength(UNFINISHED_PER_USER);
  expect([await status(ids[0]), await status(ids[1])]).toMatchObject([
    { status: 404 },
    { body: { offset: 1 } },
  ]);
});

test('an unfinished upload expires', async () => {
  const { app, advance } = field.server;
  await ok(begin(100));
  await advance(UNFINISHED_KEPT - MINUTE);
  await pruneUnfinished(app.context);
  expect(await ok(status())).toMatchObject({ offset: 100 });
  await advance(MINUTE);
  expect([(await status()).status, (await carryOn(100)).status]).toEqual([404, 404]);
  await pruneUnfinished(app.context);
  expect(await unfinished()).toEqual([]);
});
