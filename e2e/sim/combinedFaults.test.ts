import { HOUR, MINUTE } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { offline, online, when } from './ports';
import { opsIn } from '../cases/support/handset';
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

test('a timer that was started on a wrong clock is flagged, though another phone stops it', async () => {
  const { handset, addHandset, jobId, clock, office, drains } = await setScene();
  handset.device.skew = -HOUR;
  handset.device.route = offline;
  const { values } = handset.device.storage;
  for (const key of values.keys()) if (key.endsWith('/cache/cursor')) values.set(key, '{');
  await handset.launch();
  await handset.capture.startJob(jobId, { timer: true });
  await drains();

  const other = await addHandset();
  await clock.advance(30 * MINUTE);
  await other.signOff(jobId);
  await drains(other);
  expect((await office.job(jobId)).flags).toMatchObject([{ kind: 'clock_jump' }]);

  // After a restore the stop may arrive before its start, so it has to say so too.
  const stop = other
    .requestsTo('/sync/outbox')
    .flatMap(opsIn)
    .find(({ entity }) => entity === 'timeEntry');
  expect(stop.payload).toMatchObject({ clockJumpMinutes: -60 });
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
