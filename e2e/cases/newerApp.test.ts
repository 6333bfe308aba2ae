import { expect, test } from 'vitest';
import { FORMAT } from '../../mobile/services/engine/storage/format';
import { offline, online } from '../sim/ports';
import { setScene } from './support/scene';
import { keyWith, snapshotOf } from './support/storedPhone';

const NEWER = JSON.stringify({ format: FORMAT + 1, value: { shape: 'unknown' } });

/** A phone with a signed card waiting, one of whose values a newer app has written. */
async function withNewer(part) {
  const scene = await setScene();
  const { handset, jobId } = scene;
  const { device } = handset;
  device.route = offline;
  await handset.doJob(jobId);
  await handset.phone.drafts.set('date', '12/0');
  const key = keyWith(device, part);
  device.storage.values.set(key, NEWER);
  const before = snapshotOf(device);
  await handset.launch();
  device.route = online;
  return { ...scene, device, key, before };
}

test("a newer app's account stops the launch, and nothing is changed", async () => {
  const { handset, device, before } = await withNewer('jobcard/account');
  await handset.phone.open();
  await handset.syncNow();
  expect(handset.phone.view().session).toEqual({ phase: 'unreadable', reason: 'newer' });
  expect(snapshotOf(device)).toEqual(before);
});

test("a newer app's outbox locks its job, and is neither set aside nor replaced by an older copy", async () => {
  const { handset, device, key, jobId, addJob, drains, stockUsed } = await withNewer('/outbox/');
  await expect(handset.capture.startJob(jobId)).rejects.toThrow('Not saved');
  await handset.capture.setAsideDamaged(jobId);
  await handset.launch();
  expect(handset.job(jobId)).toMatchObject({ unreadable: 'newer', editable: false });
  expect(device.files.documents.size).toBe(2);

  const other = await addJob();
  await drains();
  await handset.doJob(other);
  await drains();
  expect(await stockUsed()).toBe(2);
  expect(device.storage.values.get(key)).toBe(NEWER);
});

test.each(['cache/cursor', 'cache/jobs/', 'cache/products/'])(
  "a newer app's %s is not written over, the work is sent, and sync says to update",
  async (part) => {
    const { handset, device, key, stockUsed } = await withNewer(part);
    await handset.syncNow();
    await handset.syncNow();
    expect(handset.sync).toMatchObject({
      waiting: 0,
      problem: { message: expect.stringContaining('Update the app') },
    });
    expect(await stockUsed()).toBe(2);
    expect(device.storage.values.get(key)).toBe(NEWER);
    expect(device.files.documents.size).toBe(2);
  },
);

test("a newer app's draft is not written over", async () => {
  const { handset, device, key } = await withNewer('drafts/date');
  await expect(handset.phone.drafts.set('date', '1')).rejects.toThrow('Update the app');
  expect(device.storage.values.get(key)).toBe(NEWER);
});
