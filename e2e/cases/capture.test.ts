import { randomUUID } from 'node:crypto';
import { HOUR, LIMITS, MINUTE, toTimestamp } from '@jobcard/domain';
import { expect, test } from 'vitest';
import { offline } from '../sim/ports';
import { setScene } from './support/scene';

async function withTwoJobs() {
  const scene = await setScene();
  const other = await scene.addJob();
  await scene.handset.syncNow();
  const at = (hours) => toTimestamp(scene.clock.now() + hours * HOUR);
  const addTime = (jobId, from, to, more) =>
    scene.handset.capture.addTime(jobId, {
      id: randomUUID(),
      start: at(from),
      end: at(to),
      billable: true,
      ...more,
    });
  return { ...scene, other, addTime };
}

test('time that ends before it starts, or overlaps the user’s time on any job, is refused', async () => {
  const { handset, jobId, other, addTime } = await withTwoJobs();
  await expect(addTime(jobId, -1, -2)).rejects.toMatchObject({ field: 'end' });
  await addTime(jobId, -3, -2);
  await expect(addTime(other, -2.5, -1)).rejects.toThrow(/overlaps your time on JC-00001/);
  await addTime(other, -2, -1);
  await addTime(jobId, -4, -2.5, { replaces: handset.card(jobId).timeEntries[0].id });
  expect(handset.card(jobId).timeEntries).toHaveLength(1);
});

test('one timer runs at a time, and it stops short of a later entry', async () => {
  const { handset, jobId, other, clock, addTime, drains, office } = await withTwoJobs();
  await addTime(other, 0.2, 0.25);
  await handset.capture.startTimer(jobId, true);
  await expect(handset.capture.startTimer(other, true)).rejects.toThrow(/running on JC-00001/);
  await clock.advance(30 * MINUTE);
  await handset.capture.stopTimer(jobId);
  await drains();
  expect(await office.job(jobId)).toMatchObject({ needsReview: false, totals: { billableHours: 0.25 } });
});

test('a timer left running on a cancelled job stands in nothing’s way', async () => {
  const { handset, jobId, other, api, drains } = await withTwoJobs();
  await handset.capture.startTimer(jobId, true);
  await drains();
  await api.post(`/jobs/${jobId}/cancel`);
  await drains();
  await handset.capture.startTimer(other, true);
  expect(handset.card(other).timeEntries).toHaveLength(1);
});

test('overlapping time from two phones is kept, flagged and billed once', async () => {
  const { handset, jobId, addHandset, clock, addTime, drains, office } = await withTwoJobs();
  const second = await addHandset();
  handset.device.route = second.device.route = offline;
  await addTime(jobId, -3, -1);
  const span = { start: toTimestamp(clock.now() - 2 * HOUR), end: toTimestamp(clock.now()) };
  await second.capture.addTime(jobId, { id: randomUUID(), billable: true, ...span });
  await drains(handset, second);
  expect(await office.job(jobId)).toMatchObject({
    needsReview: true,
    timeEntries: [{}, {}],
    totals: { billableHours: 3 },
  });
});

test('a GPS stamp that comes after completion is applied, once', async () => {
  const { handset, jobId, drains, office } = await setScene();
  await handset.doJob(jobId);
  await drains();
  await handset.capture.stampLocation(jobId, 'complete', { lat: -33.9, lng: 18.4 });
  await handset.capture.stampLocation(jobId, 'complete', { lat: 1, lng: 1 });
  await drains();
  expect(await office.job(jobId)).toMatchObject({ completeLat: -33.9, startLat: null, needsReview: false });
});

test('what the server would refuse is refused at capture', async () => {
  const { handset, jobId } = await setScene();
  await expect(handset.capture.saveNotes(jobId, 'x'.repeat(LIMITS.notesLength + 1))).rejects.toThrow(
    /20 000/,
  );
  await expect(handset.capture.saveContact(jobId, { phone: '082 123' })).rejects.toMatchObject({
    field: 'phone',
  });
  await expect(handset.addProduct(jobId, 1.2345)).rejects.toMatchObject({ field: 'quantity' });
  await expect(handset.signOff(jobId)).rejects.toThrow(/Start the job/);
  expect(handset.sync.waiting).toBe(0);
  await handset.doJob(jobId);
  await expect(handset.capture.startTimer(jobId, true)).rejects.toThrow(/closed/);
});

test('a save leaves the other jobs’ views as they were, so that they are not redrawn', async () => {
  const { handset, jobId, other } = await withTwoJobs();
  const before = handset.phone.view();
  await handset.capture.startJob(jobId);
  const after = handset.phone.view();
  expect(handset.job(other)).toBe(before.jobs.find(({ id }) => id === other));
  expect(after.catalogue).toBe(before.catalogue);
  expect(after.jobs).not.toBe(before.jobs);
});
