import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import {
  blackHole,
  dropMidBody,
  loseReply,
  MULTIPART_TYPE,
  offline,
  online,
  requestJson,
  sampleJpeg,
  when,
  withJson,
} from '../sim/ports';
import { setScene } from './support/scene';

const photoOf = (id) => sampleJpeg(id, 200_000);
const carriesFile = ({ path, body }) => path.includes('/photos') && body !== undefined;
const isFor = (id) => (request) =>
  carriesFile(request) &&
  (request.path.endsWith(id) || request.headers['upload-metadata']?.includes(btoa(id)));

/** Each spell of signal carries this much of a file. */
const dropsAfter = (bytes) => (request, deliver) =>
  carriesFile(request) && request.body.length > bytes
    ? dropMidBody(bytes / request.body.length)(request, deliver)
    : deliver(request);

async function withPhotosWaiting(count) {
  const scene = await setScene();
  const { handset, jobId, api } = scene;
  handset.device.route = offline;
  await handset.capture.startJob(jobId);
  async function addPhoto() {
    const id = randomUUID();
    await handset.capture.addPhoto(jobId, { id, sourceUri: handset.device.files.capture(photoOf(id)) });
    return id;
  }
  const ids = [];
  while (ids.length < count) ids.push(await addPhoto());
  return {
    ...scene,
    ids,
    addPhoto,
    stateOf: (id) => handset.job(jobId).files[id].uploadState,
    arrivedWhole: async (id) => photoOf(id).equals(await api.bytes(`/media/${id}`)),
    bytesDelivered: () =>
      handset.delivered
        .filter(carriesFile)
        .reduce((sum, { body, breaksAfter }) => sum + (breaksAfter ?? body.length), 0),
  };
}

describe('on a link that drops', () => {
  test('a photo arrives with no byte sent twice, no back-off and no failure', async () => {
    const { handset, clock, ids, arrivedWhole, bytesDelivered } = await withPhotosWaiting(1);
    let mostFailed = 0;
    handset.phone.subscribe(() => (mostFailed = Math.max(mostFailed, handset.sync.failed)));
    handset.device.route = dropsAfter(10_000);
    await handset.syncNow();
    await clock.advance(MINUTE);
    expect([await arrivedWhole(ids[0]), bytesDelivered(), mostFailed]).toEqual([
      true,
      photoOf(ids[0]).length,
      0,
    ]);
  });

  test('an upload carries on from the same byte after the app is killed', async () => {
    const { handset, ids, arrivedWhole, bytesDelivered, drains } = await withPhotosWaiting(1);
    handset.device.route = dropsAfter(150_000);
    await handset.syncNow();
    expect(handset.sync.waiting).toBe(1);
    await handset.launch();
    await drains();
    expect([await arrivedWhole(ids[0]), bytesDelivered()]).toEqual([true, photoOf(ids[0]).length]);
  });

  test('a resumed upload shows how much the server has, and no longer says offline', async () => {
    const { handset, clock, ids } = await withPhotosWaiting(1);
    handset.device.route = dropsAfter(50_000);
    await handset.syncNow();
    expect(handset.sync.problem).toMatchObject({ kind: 'offline' });
    handset.device.route = when(carriesFile, blackHole);
    await clock.advance(2 * SECOND);
    expect(handset.sync).toMatchObject({
      problem: null,
      progress: { uploading: { id: ids[0], fraction: expect.closeTo(0.25) } },
    });
  });

  test('a lost reply does not send the photo again', async () => {
    const { handset, ids, bytesDelivered, drains } = await withPhotosWaiting(1);
    handset.device.route = when(carriesFile, loseReply);
    await handset.syncNow();
    await drains();
    expect(bytesDelivered()).toBe(photoOf(ids[0]).length);
  });

  test('parts shrink until they get past a proxy that passes on only whole requests', async () => {
    const { handset, clock, ids, arrivedWhole } = await withPhotosWaiting(1);
    handset.device.route = when((request) => carriesFile(request) && request.body.length > 15_000, offline);
    await handset.syncNow();
    await clock.advance(90 * SECOND);
    expect(await arrivedWhole(ids[0])).toBe(true);
  });

  test('a card signed meanwhile, and its signature, pass a photo that is half sent', async () => {
    const { handset, jobId, office, ids, stateOf } = await withPhotosWaiting(1);
    handset.device.route = dropsAfter(10_000);
    await handset.syncNow();
    await handset.addTime(jobId);
    const signatureId = await handset.signOff(jobId);
    await handset.syncNow();
    expect(await office.job(jobId)).toMatchObject({
      status: 'completed',
      signature: { imageKey: signatureId },
    });
    expect(stateOf(ids[0])).toBe('pending');
  });

  test('an upload starts again when the server has damaged its first part', async () => {
    const { handset, backend, ids, arrivedWhole, drains } = await withPhotosWaiting(1);
    handset.device.route = dropsAfter(150_000);
    await handset.syncNow();
    const [[key, part]] = [...backend.backup().media].filter(([name]) => name.endsWith('.part'));
    await backend.app.context.media.put(key, Buffer.alloc(part.length));
    await drains();
    expect(await arrivedWhole(ids[0])).toBe(true);
  });
});

test('a photo is not failed when a restore takes its job away in the middle of its upload', async () => {
  const { handset, backend, clock, addJob, api, drains } = await setScene();
  const backup = backend.backup();
  const jobId = await addJob();
  await handset.syncNow();
  await handset.capture.startJob(jobId);
  const id = await handset.addPhoto(jobId);
  const restoreFirst = (request, deliver) =>
    clock.track(backend.restore(backup)).then(() => deliver(request));
  handset.device.route = when(carriesFile, restoreFirst, { times: 1 });
  await handset.syncNow();
  await drains();
  expect(await api.bytes(`/media/${id}`)).toEqual(sampleJpeg(id));
});

test('a file whose every upload breaks off says so, holds up no other, and is tried less and less', async () => {
  const { handset, clock, ids, stateOf, drains } = await withPhotosWaiting(2);
  let tries = 0;
  handset.device.route = when(isFor(ids[0]), async () => (tries++, null));
  await clock.advance(20 * MINUTE);
  expect(ids.map(stateOf)).toEqual(['pending', 'done']);
  tries = 0;
  await clock.advance(20 * MINUTE);
  expect(tries).toBeLessThan(12);
  await handset.syncNow();
  expect(handset.sync).toMatchObject({
    failed: 0,
    problem: { message: expect.stringMatching(/keeps breaking off/) },
  });
  await drains();
});

test('a server that names no protocol is sent each file whole, and a drop stalls nothing', async () => {
  const { handset, clock, addPhoto, arrivedWhole } = await withPhotosWaiting(0);
  const older = (route) => async (request, deliver) => {
    const sent =
      request.path === '/sync/outbox'
        ? withJson(request, { ...requestJson(request), lean: undefined })
        : request;
    const reply = await route({ ...sent, url: sent.url.replace('has=', 'unknown=') }, deliver);
    return (
      reply && { ...reply, body: Buffer.from(reply.body.toString().replaceAll('"protocol"', '"unknown"')) }
    );
  };
  handset.device.route = older(online);
  await handset.syncNow();
  const id = await addPhoto();
  handset.device.route = older(dropsAfter(10_000));
  await clock.advance(10 * MINUTE);
  expect(handset.sync).toMatchObject({ waiting: 1, failed: 0 });

  handset.device.route = older(online);
  await handset.syncNow();
  expect(await arrivedWhole(id)).toBe(true);
  expect(
    new Set(handset.delivered.filter(carriesFile).map(({ headers }) => headers['content-type'])),
  ).toEqual(new Set([MULTIPART_TYPE]));
});

describe('with photos only on Wi-Fi', () => {
  async function onMobileData() {
    const scene = await withPhotosWaiting(1);
    scene.handset.device.onWifi = false;
    await scene.clock.finish(scene.handset.phone.setPhotosOnWifiOnly(true));
    scene.handset.device.route = online;
    return scene;
  }

  test('the card and signature go, and a photo says why it waits, also after a restart', async () => {
    const { handset, jobId, office, clock, ids, arrivedWhole, drains } = await onMobileData();
    await handset.addTime(jobId);
    const signatureId = await handset.signOff(jobId);
    await handset.launch();
    await clock.advance(10 * MINUTE);
    expect(await office.job(jobId)).toMatchObject({
      signature: { imageKey: signatureId },
      photos: [{ remoteKey: null }],
    });
    expect(handset.sync).toMatchObject({ waiting: 1, photosAwaitingWifi: 1, failed: 0, problem: null });
    expect(handset.job(jobId).outbox).toMatchObject([{ waitsFor: 'Waiting for Wi-Fi.' }]);

    handset.device.onWifi = true;
    await drains();
    expect(await arrivedWhole(ids[0])).toBe(true);
  });

  test('waiting photos can be sent now, and the next one waits again', async () => {
    const { handset, clock, ids, addPhoto, stateOf } = await onMobileData();
    await clock.finish(handset.phone.sendPhotosNow());
    const next = await addPhoto();
    await handset.syncNow();
    expect([ids[0], next].map(stateOf)).toEqual(['done', 'pending']);

    await clock.finish(handset.phone.setPhotosOnWifiOnly(false));
    await clock.advance(SECOND);
    expect(stateOf(next)).toBe('done');
  });
});

test('by default photos go over mobile data', async () => {
  const { handset, ids, arrivedWhole, drains } = await withPhotosWaiting(1);
  handset.device.onWifi = false;
  await drains();
  expect(await arrivedWhole(ids[0])).toBe(true);
});
