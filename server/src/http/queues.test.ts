import { once } from 'node:events';
import { request } from 'node:http';
import { PassThrough } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { beforeEach, expect, test } from 'vitest';
import { writeCompany } from '../db/write';
import { memoryMedia } from '../media/store';
import { ok } from '../testing/caller';
import { pullPage, startField, uploadFile } from '../testing/field';
import { addClient } from '../testing/office';
import { startServer } from '../testing/server';
import { QUEUES } from './queues';

function gate() {
  let open;
  return Object.assign(new Promise((resolve) => (open = resolve)), { open });
}

let server, busy, other, disk;
beforeEach(async () => {
  const media = memoryMedia();
  disk = undefined;
  server = await startServer({ media: { ...media, get: async (key) => (await disk, media.get(key)) } });
  [busy, other] = [await startField(server), await startField(server)];
});

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const JSON_TYPE = { 'content-type': 'application/json' };

test("a full queue of PDFs answers 429, and delays neither that company's phones nor another company", async () => {
  const photo = busy.job.photo();
  await busy.send(photo);
  await ok(uploadFile(busy.technician, busy.job.id, photo.entityId));
  disk = gate();
  const { atOnce, mostWaiting } = QUEUES.reports;
  const pdfs = times(atOnce + mostWaiting + 1, () => busy.admin.get(`/jobs/${busy.job.id}/pdf`));

  expect(await Promise.race(pdfs)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '5' },
    body: { error: { code: 'busy', message: expect.stringContaining('100 PDFs, exports and imports') } },
  });
  expect(await busy.send(busy.job.start())).toEqual(['applied']);
  expect((await pullPage(busy.technician)).jobs).toHaveLength(1);
  expect((await other.admin.get(`/jobs/${other.job.id}/pdf`)).status).toBe(200);

  disk.open();
  const made = (await Promise.all(pdfs)).filter(({ status }) => status === 200);
  expect(made).toHaveLength(atOnce + mostWaiting);
});

test("another company's push passes a hundred that were sent before it, none of which is refused", async () => {
  let done = 0;
  const pushes = times(100, (count) => busy.send(busy.job.notes(`Note ${count}`, -1)).finally(() => done++));
  await other.send(other.job.start());
  expect(done).toBeLessThan(20);
  expect((await Promise.all(pushes)).flat()).toEqual(times(100, () => 'applied'));
});

test("another company's new connection passes two hundred that were opened before it", async () => {
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  let done = 0;
  async function pull({ technician }) {
    const headers = { authorization: `Bearer ${technician.accessToken}` };
    const [reply] = await once(request(`${url}/sync`, { headers, agent: false }).end(), 'response');
    reply.resume();
    return done++;
  }
  const places = await Promise.all([...times(200, () => pull(busy)), pull(other)]);
  expect(places.at(-1)).toBeLessThan(20);
});

test("a push does not wait for one of another company's long requests at each of its queries", async () => {
  const fields = times(200, () => ({ type: 'choice', options: times(50, () => '') }));
  let done = 0;
  const refusals = times(12, () => busy.admin.post('/templates', { fields }).finally(() => done++));
  await other.send(other.job.start());
  expect(done).toBeLessThan(9);
  await Promise.all(refusals);
});

test("a script's two thousand requests at once are all answered", async () => {
  const replies = await Promise.all(times(2_000, () => busy.admin.get('/stores')));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
});

test('a phone in the middle of sending holds up no colleague', async () => {
  const body = new PassThrough();
  body.write('{"ops":');
  const slow = busy.technician.post('/sync/outbox', body, JSON_TYPE);
  for (const op of [busy.job.start(), busy.job.line(1)]) expect(await busy.send(op)).toEqual(['applied']);
  body.end('[]}');
  expect((await slow).status).toBe(200);
});

test('a refused request, or one whose caller has gone, gives up its place', async () => {
  expect((await busy.technician.post('/sync/outbox', '{', JSON_TYPE)).status).toBe(400);
  expect((await busy.technician.post('/sync/outbox', ' '.repeat(6e6), JSON_TYPE)).status).toBe(413);

  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const zipped = gzipSync(`{"ops":[]${' '.repeat(5e6)}}`);
  const headers = {
    ...JSON_TYPE,
    authorization: `Bearer ${busy.technician.accessToken}`,
    'content-encoding': 'gzip',
    'content-length': zipped.length,
  };
  for (const sent of [zipped.subarray(0, 100), ...times(5, () => zipped)]) {
    const call = request(`${url}/sync/outbox`, { method: 'POST', headers });
    call.write(sent, () => call.destroy());
    await once(call, 'error');
    expect(await busy.send(busy.job.start())).toEqual(['applied']);
  }
});

test.runIf(process.env.TEST_DATABASE_URL)(
  "writes that wait for one company's lock leave PostgreSQL's pool to the others",
  async () => {
    const [locked, unlocked] = [gate(), gate()];
    const companyId = busy.admin.company.id;
    // As another server would hold it.
    const holding = server.db.transaction().execute(async (db) => {
      await db.selectFrom('companies').select('id').where('id', '=', companyId).forNoKeyUpdate().execute();
      locked.open();
      await unlocked;
    });
    await locked;
    const writes = times(30, () => [
      writeCompany(server.app.context, companyId, async () => undefined),
      addClient(busy.admin),
      busy.send(busy.job.line(1)),
    ]);

    expect(await other.send(other.job.start())).toEqual(['applied']);
    expect((await busy.detail()).jobProducts).toHaveLength(0);

    unlocked.open();
    await Promise.all([holding, ...writes.flat()]);
    expect((await busy.detail()).jobProducts).toHaveLength(30);
  },
);
