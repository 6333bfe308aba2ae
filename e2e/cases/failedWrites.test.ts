import { describe, expect, test } from 'vitest';
import { offline } from '../sim/ports';
import { setScene } from './support/scene';

describe('a write that fails', () => {
  async function withConfirmedWork() {
    const scene = await setScene();
    const second = await scene.addJob();
    await scene.handset.doJob(scene.jobId);
    await scene.drains();
    scene.handset.device.route = offline;
    await scene.handset.capture.startJob(second);
    return { ...scene, second, device: scene.handset.device };
  }

  test.each([
    ['android', 'storage'],
    ['ios', 'storage'],
    ['android', 'documents'],
  ])(
    'with room to spare (%s, %s) evicts nothing, is not called full, and leaves no trace',
    async (platform, part) => {
      const { handset, device, second } = await withConfirmedWork();
      device.storage.platform = platform;
      device[part].failsWrite = (name) => name.includes(second);
      await expect(handset.addTime(second)).rejects.toThrow(
        "Not saved. The phone's storage could not be written.",
      );
      expect(device.files.documents.size).toBe(2);

      device[part].failsWrite = () => false;
      for (const fault of [() => undefined, () => device.storage.wipe()]) {
        fault();
        await handset.launch();
        expect(handset.card(second)).toMatchObject({ status: 'in_progress', timeEntries: [] });
      }
    },
  );

  test('leaves no trace on iOS even when the value cannot be read back', async () => {
    const { handset, device, second } = await withConfirmedWork();
    device.storage.platform = 'ios';
    device.storage.failsWrite = device.storage.failsRead = (name) => name?.includes(second);
    await expect(handset.addTime(second)).rejects.toThrow('Not saved.');
    device.storage.failsWrite = device.storage.failsRead = () => false;
    await handset.launch();
    expect(handset.card(second).timeEntries).toEqual([]);
  });

  test("does not lose a manager's decision, though the cache could be stored", async () => {
    const { handset, jobId, api, drains } = await setScene();
    await handset.capture.startJob(jobId);
    await api.post(`/jobs/${jobId}/cancel`);
    await handset.syncNow();
    await api.post(`/jobs/${jobId}/review`, { decision: 'dismiss' });
    handset.device.documents.failsWrite = () => true;
    await handset.syncNow();
    handset.device.documents.failsWrite = () => false;
    await handset.launch();
    await drains();
    expect(handset.job(jobId)).toMatchObject({ badge: 'synced', decided: [{ decision: 'dismissed' }] });
  });

  test('on a full disk, where no value can be rewritten, gets its room from confirmed images', async () => {
    const { handset, jobId, drains, office } = await setScene();
    const { device } = handset;
    await handset.capture.startJob(jobId);
    await handset.addPhoto(jobId);
    await drains();
    device.route = offline;
    await handset.addProduct(jobId);
    Object.defineProperty(device.documents, 'full', { get: () => device.files.documents.size > 0 });

    const id = await handset.addTime(jobId);
    await drains();
    expect(await office.job(jobId)).toMatchObject({ timeEntries: [{ id }], jobProducts: [{}], photos: [{}] });
  });
});
