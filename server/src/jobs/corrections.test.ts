import { randomUUID } from 'node:crypto';
import { HOUR, type OutboxOp } from '@jobcard/domain';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { hour, startField, type Field } from '../testing/field';

let field: Field;
let time: OutboxOp;
let line: OutboxOp;
beforeEach(async () => {
  field = await startField();
  const ops = field.job.wholeCard();
  [, time, line] = ops;
  await field.send(...ops);
});

const correct = (...changes: unknown[]) => field.admin.post(`/jobs/${field.job.id}/corrections`, { changes });

test('a corrected line puts its stock back and takes the new amount, once', async () => {
  await field.server.advance(HOUR);
  const changes = [field.job.remove(line), field.job.line(0.5)];
  const detail = await ok(correct(...changes));
  expect(await ok(correct(...changes))).toEqual(detail);

  expect(detail).toMatchObject({ updatedAt: hour(1), needsReview: false, totals: { subtotalCents: 97_500 } });
  expect(detail.history.slice(-2)).toMatchObject([
    { kind: 'corrected', userName: 'Sample Admin', summary: 'Removed: 2 × Ball valve', row: line.payload },
    { kind: 'corrected', summary: 'Added: 0.5 × Ball valve' },
  ]);
  expect(await field.movements()).toEqual(['job_edit -0.5', 'job_edit 2', 'job_use -2']);
  expect(await field.stock()).toBe(9.5);
});

test("corrected time stays the technician's, at the rate of the day of completion", async () => {
  await ok(field.admin.patch('/company', { hourlyRateCents: 1 }));
  const detail = await ok(correct(field.job.remove(time), field.job.time(-4, -3)));
  expect(detail).toMatchObject({
    timeEntries: [{ userName: 'Sample Technician' }],
    totals: { subtotalCents: 75_000 },
  });
});

test.each<[string, () => unknown, string]>([
  ['overlapping time', () => field.job.time(-3, -1), 'overlaps'],
  ['time with no end', () => field.job.time(-1, null), 'needs an end'],
  ['time that ends before it starts', () => field.job.time(-1, -2), 'after the start'],
  ['the removal of all time', () => field.job.remove(time), 'at least one time entry'],
  ['an unknown product', () => field.job.line(1, { productId: randomUUID() }), 'catalogue'],
  ["another job's line", () => field.job.line(1, { jobId: randomUUID() }), 'name the job'],
  ['a line changed in place', () => ({ ...field.job.line(9), entityId: line.entityId }), 'in place'],
  ['a signature', () => field.job.signature(), 'only'],
])('a correction with %s is refused whole', async (_what, change, message) => {
  const before = await field.detail();
  expect((await correct(field.job.line(1), change())).body.error.message).toContain(message);
  expect(await field.detail()).toEqual(before);
  expect(await field.stock()).toBe(8);
});

test('a cancelled job cannot be corrected', async () => {
  const other = await field.addJob();
  await ok(field.admin.post(`/jobs/${other.id}/cancel`));
  const reply = await field.admin.post(`/jobs/${other.id}/corrections`, { changes: [other.line(1)] });
  expect(reply.status).toBe(409);
});
