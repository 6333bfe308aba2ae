import { randomUUID } from 'node:crypto';
import { DAY, LIMITS } from '@jobcard/domain';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { pullPage, sampleImage, startField, uploadFile, type Field } from '../testing/field';
import { startServer } from '../testing/server';
import { memoryMedia } from './store';

const PNG = Buffer.from('89504e470d0a1a0a0000000049454e44ae426082', 'hex');
const imageOf = (length) => sampleImage('x'.repeat(length - sampleImage('').length));

let field: Field;
let files: Map<string, Buffer>;
let diskIsFull: boolean;
beforeEach(async () => {
  files = new Map();
  diskIsFull = false;
  const media = memoryMedia(files);
  const put = async (key: string, bytes: Buffer) => {
    if (diskIsFull) throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    await media.put(key, bytes);
  };
  field = await startField(await startServer({ media: { ...media, put } }));
});

const upload = (id: string = randomUUID(), bytes?: Buffer) =>
  uploadFile(field.technician, field.job.id, id, bytes);

describe('an upload', () => {
  test('joins its photo whether it comes before or after the op', async () => {
    const [early, late] = [field.job.photo(), field.job.photo()];
    const earlyKey = (await ok(upload(early.entityId))).remoteKey;
    await field.send(early, late);
    const { since, jobs } = await pullPage(field.technician);
    expect(jobs[0].photos).toMatchObject([{ remoteKey: earlyKey }, { remoteKey: null }]);

    const lateKey = (await ok(upload(late.entityId))).remoteKey;
    expect((await pullPage(field.technician, since)).jobs[0].photos).toMatchObject([
      { remoteKey: earlyKey },
      { remoteKey: lateKey },
    ]);
  });

  test('is taken after completion and expiry, and is served as the type that its bytes are', async () => {
    const ops = field.job.wholeCard();
    await field.send(...ops);
    await field.server.advance(31 * DAY);
    const { remoteKey } = await ok(upload(ops[3].entityId, PNG));
    expect(await field.detail()).toMatchObject({ signature: { imageKey: remoteKey }, needsReview: false });
    expect(await field.admin.get(`/media/${remoteKey}`)).toMatchObject({
      bytes: PNG,
      headers: { 'content-type': 'image/png' },
    });
  });

  test('that is repeated gives the same key, and its first bytes stand', async () => {
    const id = randomUUID();
    const keys = await Promise.all([ok(upload(id)), ok(upload(id))]);
    keys.push(await ok(upload(id.toUpperCase(), sampleImage('other'))));
    expect(keys).toEqual([keys[0], keys[0], keys[0]]);
    expect((await field.admin.get(`/media/${keys[0].remoteKey}`)).bytes).toEqual(sampleImage());
  });

  test('that is repeated puts back a file that the media folder lacks', async () => {
    const id = randomUUID();
    await upload(id);
    files.clear();
    const { remoteKey } = await ok(upload(id));
    expect((await field.admin.get(`/media/${remoteKey}`)).bytes).toEqual(sampleImage());
  });

  test('is taken from a past assignee, and from nobody else', async () => {
    await ok(field.admin.patch(`/jobs/${field.job.id}`, { assigneeId: field.admin.user.id }));
    expect((await upload()).status).toBe(200);
    for (const user of [await field.server.addUser(field.admin, 'manager'), await field.server.signUp()]) {
      expect((await uploadFile(user, field.job.id, randomUUID())).status).toBe(404);
    }
  });

  test("cannot take the id of another job's image, nor lend its own", async () => {
    const other = await field.addJob();
    const [photo, ownId] = [other.photo(), randomUUID()];
    await field.send(photo);
    expect((await upload(photo.entityId)).status).toBe(409);
    await ok(upload(ownId));
    expect(await field.send({ ...other.photo(), entityId: ownId })).toEqual(['rejected']);
  });

  test.each([
    ['a page of HTML', randomUUID(), Buffer.from('<html></html>'), 400, 'JPEG or PNG'],
    ['an empty file', randomUUID(), Buffer.alloc(0), 400, 'JPEG or PNG'],
    ['an id that is a path', '../photo', sampleImage(), 400, 'UUID'],
    ['one byte too many', randomUUID(), imageOf(LIMITS.fileBytes + 1), 413, '10 MB'],
  ])('of %s is refused with the reason', async (_what, id, bytes, status, reason) => {
    expect(await upload(id, bytes)).toMatchObject({
      status,
      body: { error: { message: expect.stringContaining(reason) } },
    });
    expect(files.size).toBe(0);
  });

  test('of exactly 10 MB is taken', async () => {
    expect((await upload(randomUUID(), imageOf(LIMITS.fileBytes))).status).toBe(200);
  });

  test.each(['jpeg', 'png'])(
    'of half a %s is refused, and the whole one then takes its id',
    async (format) => {
      const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
      const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'grey', noise } });
      const whole = await picture[format]().toBuffer();
      const id = randomUUID();
      expect(await upload(id, whole.subarray(0, whole.length / 2))).toMatchObject({
        status: 400,
        body: { error: { message: expect.stringContaining('cut short') } },
      });
      await ok(upload(id, whole));
      expect((await field.admin.get(`/media/${id}`)).bytes).toEqual(whole);
    },
  );

  test('whose form is cut short is not stored', async () => {
    const part = (name: string) => `--b\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
    const start = `${part('"id"')}${randomUUID()}\r\n${part('"file"; filename="a.jpg"')}`;
    const body = Buffer.concat([Buffer.from(start), sampleImage('x'.repeat(500))]);
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };
    expect((await field.technician.post(`/jobs/${field.job.id}/photos`, body, headers)).status).toBe(400);
    expect(files.size).toBe(0);
  });

  test("past the job's 60 files is refused, though a repeat is still answered", async () => {
    const ids = Array.from({ length: LIMITS.filesPerJob }, () => randomUUID());
    for (const id of ids) await ok(upload(id));
    expect([(await upload()).status, (await upload(ids[0])).status]).toEqual([413, 200]);
  });

  test('that loses a race for the last place leaves no bytes behind', async () => {
    const ids = Array.from({ length: LIMITS.filesPerJob + 10 }, () => randomUUID());
    await ok(upload(ids.pop()));
    const replies = await Promise.all(ids.map((id) => upload(id, sampleImage(id))));
    expect([replies.filter(({ status }) => status === 413).length, files.size]).toEqual([
      10,
      LIMITS.filesPerJob,
    ]);
  });

  test('finds room where a photo was removed, and always for the signature', async () => {
    const photos = Array.from({ length: LIMITS.filesPerJob + 2 }, () => field.job.photo());
    await field.send(...photos);
    const [extra, another] = photos.splice(LIMITS.filesPerJob);
    for (const photo of photos) await ok(upload(photo.entityId));
    expect((await upload(extra.entityId)).status).toBe(413);
    await field.send({ ...photos[0], id: 'removal', op: 'delete', payload: { jobId: field.job.id } });
    expect([(await upload(extra.entityId)).status, (await upload(another.entityId, PNG)).status]).toEqual([
      200, 413,
    ]);

    const aheadOfTheirOps = [];
    for (let count = 0; count < 6; count++) aheadOfTheirOps.push((await upload(randomUUID(), PNG)).status);
    expect(aheadOfTheirOps).toEqual([200, 200, 200, 200, 200, 413]);
    const ops = field.job.wholeCard();
    await field.send(...ops);
    expect((await upload(ops[3].entityId, PNG)).status).toBe(200);
  });

  test('gets 503 and confirms nothing while the disk is full', async () => {
    const photo = field.job.photo();
    await field.send(photo);
    diskIsFull = true;
    expect((await upload(photo.entityId)).status).toBe(503);
    expect((await field.detail()).photos).toMatchObject([{ remoteKey: null }]);
  });
});

test("an image is shown to the office and to the job's assignee alone", async () => {
  const { server, admin, technician } = field;
  const { remoteKey } = await ok(upload());
  const viewers = [admin, technician, await server.addUser(admin), await server.signUp(), server.anonymous];
  const replies = await Promise.all(viewers.map((viewer) => viewer.get(`/media/${remoteKey}`)));
  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 404, 404, 401]);
});
