import { randomUUID } from 'node:crypto';
import { LIMITS, MINUTE } from '@jobcard/domain';
import { expect, test } from 'vitest';
import { offline, online, sampleJpeg, samplePng } from '../sim/ports';
import { setScene } from './support/scene';

async function withPhotosWaiting(count) {
  const scene = await setScene();
  scene.handset.device.route = offline;
  await scene.handset.capture.startJob(scene.jobId);
  const photoIds = [];
  while (photoIds.length < count) photoIds.push(await scene.handset.addPhoto(scene.jobId));
  return { ...scene, photoIds };
}

test('a waiting photo uploads after the system empties the cache folder', async () => {
  const { handset, jobId, photoIds, api, office, drains } = await withPhotosWaiting(1);
  handset.device.files.cache.clear();
  await handset.launch();
  await drains();
  expect(await api.bytes(`/media/${(await office.job(jobId)).photos[0].remoteKey}`)).toEqual(
    sampleJpeg(photoIds[0]),
  );
});

test('a waiting file that has gone is reported, and blocks nothing', async () => {
  const { handset, jobId, photoIds, office, drains } = await withPhotosWaiting(2);
  await handset.addTime(jobId);
  await handset.signOff(jobId);
  handset.device.files.documents.delete(handset.job(jobId).files[photoIds[0]].path);
  handset.device.route = online;
  await handset.syncNow();

  expect(handset.job(jobId).outbox).toMatchObject([
    { state: 'failed', lastError: expect.stringMatching(/no longer on this phone/) },
  ]);
  expect(await office.job(jobId)).toMatchObject({
    status: 'completed',
    photos: [{ remoteKey: null }, { remoteKey: expect.any(String) }],
  });
  await handset.capture.discard(jobId, photoIds[0]);
  await drains();
});

test('a photo that a flat battery damaged is reported, and never sent', async () => {
  const { handset, jobId, photoIds, office } = await withPhotosWaiting(2);
  const { documents } = handset.device.files;
  const [cut, zeroed] = photoIds.map((id) => handset.job(jobId).files[id].path);
  documents.set(cut, documents.get(cut).subarray(0, 100));
  documents.set(zeroed, Buffer.from(documents.get(zeroed)).fill(0, 20, 40));
  handset.device.route = online;
  await handset.launch();
  await handset.syncNow();

  const damaged = { state: 'failed', lastError: expect.stringMatching(/damaged on this phone/) };
  expect(handset.failures(jobId)).toMatchObject([damaged, damaged]);
  expect((await office.job(jobId)).photos).toMatchObject([{ remoteKey: null }, { remoteKey: null }]);
});

test('a signature that a flat battery damaged still arrives whole', async () => {
  const { handset, jobId, api, drains } = await withPhotosWaiting(0);
  await handset.addTime(jobId);
  const signatureId = randomUUID();
  const sourceUri = `data:image/png;base64,${samplePng(signatureId).toString('base64')}`;
  await handset.capture.completeJob(jobId, { signatureId, signerName: 'Sample Signer', sourceUri });
  handset.device.files.documents.set(handset.job(jobId).files[signatureId].path, Buffer.alloc(0));
  await handset.launch();
  await drains();
  expect(await api.bytes(`/media/${signatureId}`)).toEqual(samplePng(signatureId));
});

test('an image that is already cut short is refused at capture', async () => {
  const { handset, jobId } = await withPhotosWaiting(0);
  const sourceUri = handset.device.files.capture(sampleJpeg('photo', 1_000).subarray(0, 800));
  await expect(handset.capture.addPhoto(jobId, { id: randomUUID(), sourceUri })).rejects.toThrow(/cut short/);
  expect([handset.card(jobId).photos, handset.device.files.documents.size]).toEqual([[], 0]);
});

test('a file that the server refuses is failed with its reason', async () => {
  const { handset, jobId } = await withPhotosWaiting(0);
  await handset.capture.addPhoto(jobId, {
    id: randomUUID(),
    sourceUri: handset.device.files.capture(Buffer.from('text')),
  });
  handset.device.route = online;
  await handset.syncNow();
  expect(handset.failures(jobId)).toMatchObject([
    { state: 'failed', lastError: expect.stringMatching(/JPEG/) },
  ]);
});

test('a photo removed before it has gone is never uploaded', async () => {
  const { handset, jobId, photoIds, drains } = await withPhotosWaiting(1);
  await handset.capture.removeRow(jobId, photoIds[0]);
  await drains();
  expect(handset.requestsTo('/photos')).toEqual([]);
  expect(handset.device.files.documents.size).toBe(0);
});

test('captioning a waiting photo keeps its place and its file', async () => {
  const { handset, jobId, photoIds, clock, office, drains } = await withPhotosWaiting(1);
  await clock.advance(MINUTE);
  const second = await handset.addPhoto(jobId);
  await handset.capture.saveCaption(jobId, photoIds[0], 'Before');
  await drains();
  expect((await office.job(jobId)).photos).toMatchObject([
    { id: photoIds[0], caption: 'Before', remoteKey: expect.any(String) },
    { id: second },
  ]);
});

test('a card is not completed unless its signature image is stored', async () => {
  const { handset, jobId } = await withPhotosWaiting(0);
  await handset.addTime(jobId);
  handset.device.files.full = true;
  await expect(handset.signOff(jobId)).rejects.toThrow(/Not saved/);
  expect(handset.card(jobId)).toMatchObject({ status: 'in_progress', signature: null });
});

test('the 21st photo and a file over 10 MB are refused at capture', async () => {
  const { handset, jobId } = await withPhotosWaiting(19);
  const huge = handset.device.files.capture(Buffer.alloc(LIMITS.fileBytes + 1));
  await expect(handset.capture.addPhoto(jobId, { id: randomUUID(), sourceUri: huge })).rejects.toThrow(
    /10 MB/,
  );
  await handset.addPhoto(jobId);
  await expect(handset.addPhoto(jobId)).rejects.toThrow(/at most 20/);
  expect(handset.device.files.documents.size).toBe(20);
});
