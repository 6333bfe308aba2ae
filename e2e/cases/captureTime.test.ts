import { randomUUID } from 'node:crypto';
import { DAY, durationOf, HOUR, localTime, MINUTE, SECOND, toTimestamp } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { offline } from '../sim/ports';
import { setScene } from './support/scene';

/** As on Android, the phone's count of elapsed time stands still while it sleeps. */
async function letSleep({ handset, clock }) {
  const { device } = handset;
  const launch = device.launch.bind(device);
  let slept = 0;
  device.launch = () => {
    const ports = launch();
    return { ...ports, clock: { ...ports.clock, elapsed: () => ports.clock.elapsed() - slept } };
  };
  await handset.launch();
  return (milliseconds) => {
    clock.skip(milliseconds);
    slept += milliseconds;
  };
}

/** It is 08:00, and the job is started with its timer. */
async function withTimer() {
  const scene = await setScene();
  const { handset, jobId, clock } = scene;
  const sleepFor = await letSleep(scene);
  const startedAt = clock.now();
  await handset.capture.startJob(jobId, { timer: true });
  return { ...scene, sleepFor, after: (milliseconds) => toTimestamp(startedAt + milliseconds) };
}

const flagsOn = async ({ office, jobId }) => (await office.job(jobId)).flags.map(({ kind }) => kind);

test('time is kept in whole minutes, so the entries shown add up to the hours billed', async () => {
  const { handset, jobId, clock, drains, office } = await setScene();
  await clock.advance(10 * SECOND);
  await handset.capture.startJob(jobId, { timer: true });
  await clock.advance(HOUR + 30 * SECOND);
  await handset.capture.stopTimer(jobId);
  const typed = { start: '2027-01-05T04:00:05.000Z', end: '2027-01-05T04:30:55.000Z' };
  await handset.capture.addTime(jobId, { id: randomUUID(), billable: true, ...typed });
  await handset.signOff(jobId);
  await drains();
  const { timeEntries, totals, needsReview } = await office.job(jobId);
  expect(timeEntries.map(durationOf)).toEqual([HOUR, 30 * MINUTE]);
  expect([totals.billableHours, needsReview]).toEqual([1.5, false]);
});

test('timers started and stopped within a minute last one each, and do not overlap', async () => {
  const { handset, jobId } = await withTimer();
  await handset.capture.stopTimer(jobId);
  await handset.capture.startTimer(jobId, true);
  await handset.capture.stopTimer(jobId);
  const spans = handset
    .card(jobId)
    .timeEntries.map(({ start, end }) => `${localTime(start)}–${localTime(end)}`);
  expect(spans).toEqual(['08:00–08:01', '08:01–08:02']);
});

test('a job is not started at all when its timer cannot be', async () => {
  const { handset, addJob } = await withTimer();
  const next = await addJob();
  await handset.syncNow();
  await expect(handset.capture.startJob(next, { timer: true })).rejects.toThrow(/running on JC-00001/);
  expect(handset.card(next)).toMatchObject({ status: 'scheduled', timeEntries: [] });
});

test('an end may be 15 minutes ahead, and no more', async () => {
  const { handset, jobId, after } = await withTimer();
  const tooLate = { field: 'end', message: expect.stringMatching(/15 minutes/) };
  await expect(handset.capture.stopTimer(jobId, after(16 * MINUTE))).rejects.toMatchObject(tooLate);
  await handset.capture.stopTimer(jobId, after(5 * MINUTE));
  const add = (end) =>
    handset.capture.addTime(jobId, { id: randomUUID(), billable: true, start: after(5 * MINUTE), end });
  await expect(add(after(16 * MINUTE))).rejects.toMatchObject(tooLate);
  await add(after(15 * MINUTE));
});

describe('a timer of over 10 hours', () => {
  test('left on over a weekend is billed up to when the technician says that they stopped', async () => {
    const { handset, jobId, after, skip, drains, office } = await withTimer();
    await skip(66 * HOUR);
    await expect(handset.capture.stopTimer(jobId)).rejects.toThrow('When did you stop?');
    await expect(handset.signOff(jobId)).rejects.toThrow('When did you stop?');
    await expect(handset.capture.stopTimer(jobId, after(-HOUR))).rejects.toThrow(/after the start/);
    await handset.capture.stopTimer(jobId, after(2 * HOUR));
    await handset.signOff(jobId);
    await drains();
    expect(await office.job(jobId)).toMatchObject({ needsReview: false, totals: { totalCents: 103_500 } });
  });

  test('can be a real 24-hour shift, which a manager sees first', async () => {
    const scene = await withTimer();
    const { handset, jobId, after, skip, drains, office } = scene;
    await skip(DAY);
    await handset.capture.stopTimer(jobId, after(DAY));
    await handset.signOff(jobId);
    await drains();
    expect((await office.job(jobId)).totals.billableHours).toBe(24);
    expect(await flagsOn(scene)).toEqual(['long_time']);
  });
});

describe('during an hour on the timer with no signal, which is sent the next day', () => {
  const jump =
    (skew) =>
    ({ handset }) =>
      void (handset.device.skew = skew);
  const restart = ({ handset }) => handset.launch();
  const wait = ({ clock }) => clock.advance(HOUR);
  const sleep = ({ sleepFor }) => sleepFor(HOUR);

  test.each([
    ['the phone slept', [sleep], undefined],
    ['the app was restarted', [wait, restart], undefined],
    ['the clock was put forward by 10 minutes', [wait, jump(10 * MINUTE)], undefined],
    ['the clock jumped forward', [wait, jump(2 * HOUR)], 120],
    ['the clock jumped forward over a restart', [wait, jump(2 * HOUR), restart], 120],
    ['the clock jumped back', [jump(-3 * HOUR), wait], -180],
    ['the clock jumped back while the phone slept', [sleep, jump(-30 * MINUTE)], -30],
  ])('%s', async (_what, steps, clockJumpMinutes) => {
    const scene = await withTimer();
    const { handset, jobId, skip, drains, office } = scene;
    handset.device.route = offline;
    for (const step of steps) await step(scene);
    await handset.signOff(jobId);
    await skip(DAY);
    await handset.launch();
    await drains();
    expect((await office.job(jobId)).timeEntries[0].clockJumpMinutes).toBe(clockJumpMinutes);
    expect(await flagsOn(scene)).toEqual(clockJumpMinutes ? ['clock_jump'] : []);
  });
});

test('a clock that was wrong all along, or that jumps after the timer, raises no flag', async () => {
  const scene = await setScene();
  const { handset, jobId, clock, drains, office } = scene;
  handset.device.skew = 5 * HOUR;
  await handset.syncNow();
  handset.device.route = offline;
  await handset.launch();
  await handset.capture.startJob(jobId, { timer: true });
  await clock.advance(HOUR);
  await handset.signOff(jobId);
  handset.device.skew = DAY;
  await drains();
  expect(await office.job(jobId)).toMatchObject({ flags: [], totals: { billableHours: 1 } });
});
