import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, SECOND } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../../mobile/services/engine';
import { ANDROID_READ_LIMIT, offline, online, replyJson, jsonReply, sampleJpeg, when } from '../sim/ports';
import { setScene } from './support/scene';
import { keyWith } from './support/storedPhone';

describe('a killed app', () => {
  test.each(['before', 'after'])(
    'delivers all that it showed as saved, once, when killed %s any one write',
    async (moment) => {
      let kills = 0;
      for (let nth = 1, killed = true; killed; nth++) {
        const { handset, jobId, office, clock, drains, stockUsed, api } = await setScene();
        const { device } = handset;
        const saved = {};
        device.route = offline;
        device.writes.killAt(nth, moment);
        const work = async () => {
          saved.started = await handset.capture.startJob(jobId).then(() => true);
          saved.timeId = await handset.addTime(jobId);
          saved.lineId = await handset.addProduct(jobId);
          saved.photoId = await handset.addPhoto(jobId);
          saved.signatureId = await handset.signOff(jobId);
          device.route = online;
          await handset.phone.syncNow();
          await handset.phone.syncNow();
        };
        killed = (await clock.finish(device.unlessKilled(work()))) === 'killed';
        kills += Number(killed);
        device.writes.spare();
        await handset.launch();
        await drains();

        const job = await office.job(jobId);
        expect(Math.max(job.timeEntries.length, job.jobProducts.length, job.photos.length)).toBeLessThan(2);
        if (saved.started) expect(job.startedAt).not.toBeNull();
        if (saved.timeId) expect(job.timeEntries[0].id).toBe(saved.timeId);
        if (saved.lineId) expect(job.jobProducts[0].id).toBe(saved.lineId);
        if (saved.photoId)
          expect(await api.bytes(`/media/${job.photos[0].remoteKey}`)).toEqual(sampleJpeg(saved.photoId));
        if (saved.signatureId)
          expect(job).toMatchObject({ status: 'completed', signature: { imageKey: expect.any(String) } });
        expect(await stockUsed()).toBe(job.status === 'completed' ? 2 : 0);
        expect(device.files.documents.size).toBe(job.photos.length + Number(job.signature !== null));
      }
      expect(kills).toBeGreaterThan(12);
    },
  );

  test('comes back with the timer running, the note and the half-typed answer', async () => {
    const { handset, jobId, clock, drains, office } = await setScene();
    handset.device.route = offline;
    await handset.capture.startJob(jobId);
    await handset.capture.startTimer(jobId, true);
    await handset.capture.saveNotes(jobId, 'Valve was cor');
    await handset.phone.drafts.set('date', '12/0');
    await clock.advance(30 * MINUTE);
    await handset.launch();

    expect(handset.card(jobId)).toMatchObject({ notes: 'Valve was cor', timeEntries: [{ end: null }] });
    expect(handset.phone.drafts.get('date')).toBe('12/0');
    await handset.capture.stopTimer(jobId);
    await drains();
    expect((await office.job(jobId)).totals.billableHours).toBe(0.5);
  });
});

describe('full storage', () => {
  test('gives up confirmed work to make room for a new time entry', async () => {
    const { handset, jobId, addJob, drains, office } = await setScene();
    const second = await addJob();
    await handset.doJob(jobId);
    await drains();
    await handset.capture.startJob(second);
    handset.device.route = offline;
    handset.device.storage.capacity = handset.device.storage.usedBytes;

    await handset.addTime(second);
    expect(handset.device.files.documents.size).toBe(0);
    expect(handset.card(jobId).status).toBe('completed');
    await drains();
    expect((await office.job(second)).timeEntries).toHaveLength(1);
  });

  test('refuses the save when that is not enough, and takes it once there is room', async () => {
    const { handset, jobId, drains, office } = await setScene();
    const id = randomUUID();
    handset.device.route = offline;
    await handset.capture.startJob(jobId);
    handset.device.storage.capacity = handset.device.storage.usedBytes;

    await expect(handset.addTime(jobId, 1, id)).rejects.toThrow(/Not saved.*full/);
    await expect(handset.addPhoto(jobId)).rejects.toThrow(Refusal);
    expect(handset.card(jobId)).toMatchObject({ status: 'in_progress', timeEntries: [], photos: [] });
    expect(handset.device.files.documents.size).toBe(0);
    handset.device.storage.capacity = Infinity;
    await handset.addTime(jobId, 1, id);
    await drains();
    expect((await office.job(jobId)).timeEntries).toMatchObject([{ id }]);
  });

  test('still sends its waiting work', async () => {
    const { handset, jobId, drains, stockUsed } = await setScene();
    handset.device.route = offline;
    await handset.doJob(jobId);
    handset.device.storage.capacity = handset.device.storage.usedBytes;
    await drains();
    expect(await stockUsed()).toBe(2);
  });

  test.each(['before', 'after'])(
    'never shows a card without work that it has sent, when killed %s any write of that sync',
    async (moment) => {
      let kills = 0;
      for (let nth = 1, killed = true; killed; nth++) {
        const { handset, jobId, clock, drains, stockUsed } = await setScene();
        const { device } = handset;
        device.route = offline;
        const { lineId } = await handset.doJob(jobId);
        device.storage.capacity = device.storage.usedBytes;
        device.route = online;
        device.writes.killAt(nth, moment);
        killed = (await clock.finish(device.unlessKilled(handset.phone.syncNow()))) === 'killed';
        kills += Number(killed);
        device.writes.spare();
        device.route = offline;
        await handset.launch();

        // Without its card, a job takes no work, and the phone says that it comes back with the next sync.
        const job = handset.phone.view().jobs.find(({ id }) => id === jobId);
        expect(job?.editable).not.toBe(true);
        if (!handset.sync.cacheDamaged)
          expect(job.card).toMatchObject({ status: 'completed', jobProducts: [{ id: lineId }] });
        await drains();
        expect(handset.card(jobId).status).toBe('completed');
        expect(await stockUsed()).toBe(2);
      }
      expect(kills).toBeGreaterThan(4);
    },
  );

  test('keeps sent work on its card when the pull after it breaks off', async () => {
    const { handset, jobId, office, addJob, drains } = await setScene();
    const { device } = handset;
    device.route = offline;
    await handset.capture.startJob(jobId);
    const lineId = await handset.addProduct(jobId);
    for (let count = 0; count < 201; count++) await office.addProduct();
    await addJob();
    device.storage.capacity = device.storage.usedBytes;
    const firstPageOnly = when('/sync', online, { times: 1, otherwise: offline });
    device.route = when('/sync/outbox', online, { otherwise: firstPageOnly });
    await handset.syncNow();
    await handset.launch();

    expect(handset.card(jobId)).toMatchObject({ status: 'in_progress', jobProducts: [{ id: lineId }] });
    device.storage.capacity = Infinity;
    await drains();
  });
});

test("a job's drafts leave the phone with it, and no others do", async () => {
  const { handset, jobId, addJob, api } = await setScene();
  const staying = await addJob();
  await handset.syncNow();
  for (const key of [`${jobId}/notes`, `${staying}/notes`, 'lastStore'])
    await handset.phone.drafts.set(key, 'Half typed');
  await api.post(`/jobs/${jobId}/cancel`);
  await handset.syncNow();
  await handset.launch();

  expect(handset.phone.drafts.get(`${jobId}/notes`)).toBeUndefined();
  expect(handset.phone.drafts.get(`${staying}/notes`)).toBe('Half typed');
  expect(handset.phone.drafts.get('lastStore')).toBe('Half typed');
});

test('5,000 waiting changes and 20,000 products load, with no value near what Android can read', async () => {
  const { handset, addJob, office, drains, stockUsed, product } = await setScene();
  const jobIds = await Promise.all(Array.from({ length: 50 }, () => addJob({ clientId: undefined })));
  const products = Array.from({ length: 19_999 }, (_, at) => ({
    ...product,
    id: randomUUID(),
    name: `Copper fitting ${at}`,
  }));
  const stockLevels = products.map(({ id }) => ({ productId: id, storeId: office.store.id, quantity: 5 }));
  const withBigCatalogue = async (request, deliver) =>
    jsonReply(200, { ...replyJson(await deliver(request)), products, stockLevels });
  handset.device.route = when('/sync', withBigCatalogue, { times: 1, otherwise: offline });
  await handset.syncNow();
  for (const jobId of jobIds) {
    await handset.capture.startJob(jobId);
    for (let line = 0; line < 99; line++) {
      await handset.capture.addProduct(jobId, {
        id: randomUUID(),
        productId: product.id,
        storeId: office.store.id,
        quantity: 1,
      });
    }
  }

  await handset.launch();
  expect(handset.sync).toMatchObject({ waiting: 5_000, cacheDamaged: false });
  expect(handset.phone.view().catalogue.products.size).toBe(20_000);
  const longest = Math.max(
    ...[...handset.device.storage.values.values()].map((value) => Buffer.byteLength(value)),
  );
  expect(longest).toBeLessThan(ANDROID_READ_LIMIT / 10);
  await drains();
  expect(await stockUsed()).toBe(0);
});

describe('storage that cannot be read', () => {
  async function withWorkOnTwoJobs() {
    const scene = await setScene();
    const other = await scene.addJob();
    await scene.handset.syncNow();
    scene.handset.device.route = offline;
    await scene.handset.doJob(scene.jobId);
    return { ...scene, other, key: keyWith(scene.handset.device, `outbox/${scene.jobId}`) };
  }

  test('is never taken for empty or overwritten, while other jobs work', async () => {
    const { handset, jobId, other, key, drains, stockUsed } = await withWorkOnTwoJobs();
    const before = handset.device.storage.values.get(key);
    handset.device.storage.failsRead = (read) => read === key;
    await handset.launch();

    expect(handset.job(jobId)).toMatchObject({ unreadable: 'for_now', badge: 'failed', editable: false });
    await expect(handset.capture.startJob(jobId)).rejects.toThrow(/cannot be read/);
    await handset.doJob(other);
    expect(handset.device.storage.values.get(key)).toBe(before);
    handset.device.storage.failsRead = () => false;
    await drains();
    expect(await stockUsed()).toBe(4);
  });

  test.each(['{"format":1,"val', '', 'null', '{"format":1,"value":{"ops":[7],"files":[]}}'])(
    'keeps %j, when it has no second copy, and its files, even once it is set aside',
    async (corrupt) => {
      const { handset, jobId, key, drains } = await withWorkOnTwoJobs();
      handset.device.storage.values.set(key, corrupt);
      handset.device.documents.texts.clear();
      await handset.launch();
      await drains();
      expect(handset.job(jobId).unreadable).toBe('damaged');
      expect(handset.device.storage.values.get(key)).toBe(corrupt);

      await handset.capture.setAsideDamaged(jobId);
      await handset.launch();
      expect(handset.device.storage.values.get(keyWith(handset.device, '/damaged/'))).toBe(corrupt);
      expect(handset.device.files.documents.size).toBe(2);
      await handset.doJob(jobId);
      await drains();
    },
  );

  test.each([
    ['the list of keys', undefined],
    ['the account', 'jobcard/account'],
  ])('says so when %s fails at start-up, and opens on a second try', async (_what, failing) => {
    const { handset, drains, stockUsed } = await withWorkOnTwoJobs();
    handset.device.storage.failsRead = (read) => read === failing;
    await handset.launch();
    expect(handset.phone.view().session.phase).toBe('unreadable');
    handset.device.storage.failsRead = () => false;
    await handset.phone.open();
    await drains();
    expect(await stockUsed()).toBe(2);
  });

  test.each(['cache/cursor', 'cache/jobs/', 'cache/clients/', 'cache/products/'])(
    'reports a corrupt %s, keeps the work in view and pulls the cache again',
    async (part) => {
      const { handset, jobId, drains, stockUsed } = await withWorkOnTwoJobs();
      handset.device.storage.values.set(keyWith(handset.device, part), 'x');
      await handset.launch();
      expect(handset.sync).toMatchObject({ cacheDamaged: true, waiting: 8 });
      expect(handset.job(jobId).group).toBe('pending_sync');
      await drains();
      await handset.launch();
      expect(handset.sync.cacheDamaged).toBe(false);
      expect(handset.phone.view().jobs.map(({ client }) => client.name)).toEqual([
        'Sample Client',
        'Sample Client',
      ]);
      expect(handset.phone.view().catalogue.products.size).toBe(1);
      expect(await stockUsed()).toBe(2);
    },
  );
});

describe('saves that race', () => {
  test('twenty at once make twenty rows', async () => {
    const { handset, jobId, clock, drains, office } = await setScene();
    await handset.capture.startJob(jobId);
    let calls = 0;
    handset.device.diskDelay = () => (calls++ % 3) * SECOND;
    await clock.finish(Promise.all(Array.from({ length: 20 }, () => handset.addProduct(jobId, 1))));
    await drains();
    expect((await office.job(jobId)).jobProducts).toHaveLength(20);
  });

  test('a double tap on Start, the timer, Add or Confirm makes one change', async () => {
    const { handset, jobId, drains, office } = await setScene();
    const twice = (tap) => Promise.all([tap(), tap()]);
    const [rowId, signatureId] = [randomUUID(), randomUUID()];
    await twice(() => handset.capture.startJob(jobId));
    await twice(() => handset.capture.startTimer(jobId, true));
    await twice(() => handset.addTime(jobId, 1, rowId));
    await twice(() => handset.signOff(jobId, signatureId));
    // Start, the timer's start and stop, the entry, the signature, its image and the completion.
    expect(handset.sync.waiting).toBe(7);
    await drains();
    expect((await office.job(jobId)).timeEntries).toHaveLength(2);
  });
});

test('confirmed work and its files leave the phone after a week', async () => {
  const { handset, jobId, drains, skip } = await setScene();
  await handset.doJob(jobId);
  await drains();
  await skip(6 * DAY);
  await drains();
  expect(handset.job(jobId).group).toBe('done');
  expect(handset.device.files.documents.size).toBe(2);
  await skip(2 * DAY);
  await drains();
  expect(handset.phone.view().jobs).toEqual([]);
  expect(handset.device.files.documents.size).toBe(0);
  expect(keyWith(handset.device, jobId)).toBeUndefined();
});
