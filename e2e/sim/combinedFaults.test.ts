import { describe, expect, test } from 'vitest';
import { offline, online, when } from './ports';
import { setScene } from '../cases/support/scene';

// Each of these takes two or three faults at once.

test('a sign-out on a full phone holds when the next launch finds secure storage locked', async () => {
  const { handset, jobId, office, drains, stockUsed } = await setScene();
  const { device } = handset;
  device.route = offline;
  await handset.doJob(jobId);
  device.storage.capacity = device.storage.usedBytes;
  await handset.phone.signOut();
  device.secrets.locked = true;
  await handset.launch();
  expect(handset.phone.view()).toMatchObject({ session: { phase: 'signed_out' }, jobs: [] });

  device.storage.capacity = Infinity;
  device.secrets.locked = false;
  device.route = online;
  await handset.signIn(office.technician);
  await drains();
  expect(await stockUsed()).toBe(2);
});

test('a sync that takes up an interrupted pull also brings what has changed since', async () => {
  const { handset, office, addJob } = await setScene();
  for (let count = 0; count < 201; count++) await office.addProduct();
  await addJob();
  handset.device.route = when('/sync', online, { times: 1, otherwise: offline });
  await handset.syncNow();
  expect(handset.sync.problem).toMatchObject({ kind: 'offline' });

  const newest = await addJob();
  handset.device.route = online;
  await handset.syncNow();
  expect(handset.phone.view().jobs.map(({ id }) => id)).toContain(newest);
});

describe('a job whose form was lost from a damaged cache', () => {
  async function withFormLost() {
    const scene = await setScene();
    const { handset, office, addJob } = scene;
    const fields = [{ key: 'serial', label: 'Serial number', type: 'text', required: true }];
    const { id: templateId } = await office.addTemplate({ fields });
    const jobId = await addJob({ templateIds: [templateId] });
    await handset.syncNow();
    const { values } = handset.device.storage;
    for (const key of values.keys()) if (key.includes('/cache/templates/')) values.set(key, '{');
    handset.device.route = offline;
    await handset.launch();
    await handset.capture.startJob(jobId);
    await handset.addTime(jobId);
    return { ...scene, jobId, templateId };
  }

  test('cannot be signed off until the form is back', async () => {
    const { handset, jobId } = await withFormLost();
    await expect(handset.signOff(jobId)).rejects.toThrow('forms is not on the phone');
  });

  test('still needs its required answers, though it was started without the form', async () => {
    const { handset, jobId, templateId, office, drains } = await withFormLost();
    await drains();
    expect((await office.job(jobId)).templateVersions).toEqual({ [templateId]: 1 });
    await expect(handset.signOff(jobId)).rejects.toThrow('Answer "Serial number"');
  });
});
