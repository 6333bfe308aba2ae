import { HOUR } from '@jobcard/domain';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { hour, startField, type Field } from '../testing/field';

let field: Field;
beforeEach(async () => {
  field = await startField();
});

const kinds = async () => (await field.detail()).flags.map(({ kind }) => kind);
const jumped = (clockJumpMinutes) => {
  const op = field.job.time(-2, -1);
  return { ...op, payload: { ...op.payload, clockJumpMinutes } };
};

test.each([
  ['of just 12 hours', () => field.job.time(-13, -1), []],
  ['of 66 hours', () => field.job.time(-67, -1), ['long_time']],
  ['that ends 15 minutes after it arrives', () => field.job.time(-1, 0.25), []],
  ['that ends half an hour after it arrives', () => field.job.time(-1, 0.5), ['future_time']],
  ['timed while the clock moved 15 minutes', () => jumped(15), []],
  ['timed while the clock went back 16 minutes', () => jumped(-16), ['clock_jump']],
])('an entry %s is kept, and flagged only past the limit', async (_what, entry, flags) => {
  expect(await field.send(entry())).toEqual(['applied']);
  expect(await kinds()).toEqual(flags);
});

test('a timer that arrived an hour before its start is flagged once it is stopped', async () => {
  const timer = field.job.time(1, null);
  await field.send(timer);
  await field.server.advance(2 * HOUR);
  await field.send(field.job.time(1, 2, timer.entityId));
  expect(await kinds()).toEqual(['clock_jump']);
});

test('a flag goes when the technician puts the entry right', async () => {
  const weekend = field.job.time(-67, -1);
  await field.send(weekend);
  await field.send(field.job.remove(weekend), field.job.time(-67, -65));
  expect(await field.detail()).toMatchObject({ needsReview: false, flags: [] });
});

test('a long entry that was held is still flagged after a bare Accept', async () => {
  await field.send(...field.job.wholeCard());
  await field.send(field.job.time(-80, -10));
  await ok(field.admin.post(`/jobs/${field.job.id}/review`, { decision: 'accept' }));
  expect(await kinds()).toEqual(['long_time']);
});

test('a timer that runs is ordinary, until its card is completed', async () => {
  await field.send(field.job.time(-1, null));
  expect(await kinds()).toEqual([]);
  await field.send(...field.job.wholeCard());
  expect(await kinds()).toEqual(['open_timer']);
});

test("another phone's running timer is flagged when it is accepted onto a completed card", async () => {
  await field.send(...field.job.wholeCard(), field.job.time(-1, null));
  await ok(field.admin.post(`/jobs/${field.job.id}/review`, { decision: 'accept' }));
  expect(await kinds()).toEqual(['open_timer']);
});

test('a completion dated in the future takes its time of arrival', async () => {
  const ops = field.job.wholeCard();
  Object.assign(ops[4].payload, { completedAt: hour(24 * 365) });
  await field.send(...ops);
  expect((await field.detail()).completedAt).toBe(hour(0));
});
