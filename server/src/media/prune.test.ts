import { randomUUID } from 'node:crypto';
import { DAY } from '@jobcard/domain';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { sampleImage, startField, uploadFile, type Field } from '../testing/field';
import { startServer, TEST_PASSWORD } from '../testing/server';
import { pruneFiles, UNNAMED_KEPT } from './prune';
import { memoryMedia } from './store';

let field: Field;
let files: Map<string, Buffer>;
beforeEach(async () => {
  files = new Map();
  field = await startField(await startServer({ media: memoryMedia(files) }));
});

const upload = async (id = randomUUID(), bytes = sampleImage(id)) =>
  (await ok(uploadFile(field.technician, field.job.id, id, bytes))).remoteKey;
const report = (waiting) => ok(field.technician.get(`/sync?waiting=${waiting}`));
const isKept = async (id) => (await field.admin.get(`/media/${id}`)).status === 200;
const prune = () => pruneFiles(field.server.app.context);

test('a file that no op names goes once it is old and its phone has nothing waiting', async () => {
  const id = await upload();
  await field.server.advance(UNNAMED_KEPT - DAY);
  await report(0);
  await prune();
  expect(await isKept(id)).toBe(true);
  await field.server.advance(2 * DAY);
  await prune();
  expect([await isKept(id), files.size]).toEqual([false, 0]);
});

test.each([
  ['has work waiting', () => report(1)],
  ['has been silent since', async () => undefined],
  [
    "is silent, while the user's other phone has nothing waiting",
    async () => {
      const login = { email: field.technician.user.email, password: TEST_PASSWORD };
      const { accessToken } = await ok(field.server.anonymous.post('/auth/login', login));
      await ok(
        field.technician.get('/sync?waiting=0', undefined, { authorization: `Bearer ${accessToken}` }),
      );
    },
  ],
])('a file still joins its late op if its phone %s', async (_what, meanwhile) => {
  await report(0);
  const photo = field.job.photo();
  await upload(photo.entityId);
  await field.server.advance(UNNAMED_KEPT + DAY);
  await meanwhile();
  await prune();
  await field.send(photo);
  expect((await field.detail()).photos).toMatchObject([{ remoteKey: photo.entityId }]);
});

test('whatever the card, held work or history names is kept, as are bytes that it shares', async () => {
  const [shown, dismissed, held] = [field.job.photo(), field.job.photo(), field.job.photo()];
  const ids = [];
  for (const photo of [shown, dismissed, held]) ids.push(await upload(photo.entityId));
  ids.push(await upload(randomUUID(), sampleImage(shown.entityId)));
  await field.send(shown);
  await ok(field.admin.post(`/jobs/${field.job.id}/cancel`));
  await field.send(dismissed);
  await ok(field.admin.post(`/jobs/${field.job.id}/review`, { decision: 'dismiss' }));
  await field.send(held);

  await field.server.advance(UNNAMED_KEPT + DAY);
  await report(0);
  await prune();
  expect(await Promise.all(ids.map(isKept))).toEqual([true, true, true, false]);
});
