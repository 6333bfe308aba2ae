import { DAY } from '@jobcard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { writeCompany } from '../db/write';
import { ok } from '../testing/caller';
import { pullPage, pushOps, startField, uploadFile, type Field } from '../testing/field';
import { markInvoiced } from './history';

let field: Field;
beforeEach(async () => {
  field = await startField();
});

const cancel = () => ok(field.admin.post(`/jobs/${field.job.id}/cancel`));
const reassign = () => ok(field.admin.patch(`/jobs/${field.job.id}`, { assigneeId: field.admin.user.id }));
const review = (decision: string, fields = {}) =>
  field.admin.post(`/jobs/${field.job.id}/review`, { decision, ...fields });
const HELD = Array(5).fill('held');

describe.each([
  ['cancelled', cancel],
  ['reassigned', reassign],
])('a card completed offline on a job that was %s', (_what, takeAway) => {
  test('is held, shown in words, and touches nothing', async () => {
    const before = await takeAway();
    expect(await field.send(...field.job.wholeCard())).toEqual(HELD);
    const detail = await field.detail();
    expect(detail).toMatchObject({
      status: before.status,
      needsReview: true,
      jobProducts: [],
      totals: before.totals,
    });
    expect(detail.heldOps.map((op) => `${op.userName}: ${op.summary}`)).toEqual([
      'Sample Technician: Job started',
      'Sample Technician: 2 h (6 Jan 2027, 04:00–06:00)',
      'Sample Technician: 2 × Ball valve',
      'Sample Technician: Signature of Sample Signer',
      'Sample Technician: Job completed',
    ]);
    expect(await field.stock()).toBe(10);
  });

  test('is completed by Accept, and stock moves once however often anything is repeated', async () => {
    await takeAway();
    const ops = field.job.wholeCard();
    await field.send(...ops);
    expect(await field.send(...ops)).toEqual(HELD);
    await Promise.all([ok(review('accept')), ok(review('accept'))]);
    expect(await field.send(...ops)).toEqual(HELD);

    const detail = await field.detail();
    expect(detail).toMatchObject({
      status: 'completed',
      needsReview: false,
      heldOps: [],
      totals: { totalCents: 138_000 },
    });
    expect(detail.timeEntries).toMatchObject([{ userId: field.technician.user.id }]);
    expect(detail.history.filter((entry) => entry.kind === 'accepted').map((entry) => entry.op)).toEqual([
      null,
      ...ops,
    ]);
    expect(detail.history.at(-1)?.kind).toBe('completed');
    expect(await field.movements()).toEqual(['job_use -2']);
  });

  test('is left in history, whole, by Dismiss', async () => {
    const before = await takeAway();
    const ops = field.job.wholeCard();
    await field.send(...ops);
    const detail = await ok(review('dismiss'));
    expect(detail).toMatchObject({ status: before.status, needsReview: false, heldOps: [], jobProducts: [] });
    expect(detail.history.filter((entry) => entry.kind === 'dismissed').map((entry) => entry.op)).toEqual([
      null,
      ...ops,
    ]);
    expect(await field.stock()).toBe(10);
  });
});

test("a second phone's card is held, and Accept adds its lines as an edit under the first signature", async () => {
  const [first, second] = [field.job.wholeCard(-4), field.job.wholeCard(-8)];
  await field.send(...first);
  expect(await field.send(...second)).toEqual(['applied', 'held', 'held', 'held', 'held']);
  const detail = await ok(review('accept'));
  expect(detail).toMatchObject({ signature: { id: first[3].entityId }, totals: { billableHours: 4 } });
  expect(await field.movements()).toEqual(['job_edit -2', 'job_use -2']);
});

test('a cancelled job that Accept completes comes back to the phone', async () => {
  await cancel();
  await field.send(...field.job.wholeCard());
  const { since } = await pullPage(field.technician);
  await ok(review('accept'));
  expect(await pullPage(field.technician, since)).toMatchObject({
    jobs: [{ status: 'completed' }],
    clients: [{}],
  });
});

test('a completion is held with its rows even after the job is given back', async () => {
  const ops = field.job.wholeCard();
  await reassign();
  await field.send(...ops.slice(0, 3));
  await ok(field.admin.patch(`/jobs/${field.job.id}`, { assigneeId: field.technician.user.id }));
  expect(await field.send(...ops.slice(3))).toEqual(['applied', 'held']);
  expect((await ok(review('accept'))).status).toBe('completed');
});

test('a GPS stamp is applied on a cancelled job, and asks for no review', async () => {
  await cancel();
  expect(await field.send(field.job.edit({ startLat: -33.9, startLng: 18.4 }))).toEqual(['applied']);
  expect(await field.detail()).toMatchObject({ startLat: -33.9, needsReview: false });
});

test('held work shows its whole text, its images and what it would remove', async () => {
  const { job } = field;
  await cancel();
  const [photo, line, notes] = [job.photo('Burst pipe'), job.line(3), 'long '.repeat(100)];
  await field.send(photo, job.notes(notes, -1), line, job.remove(line));
  const { remoteKey } = await ok(uploadFile(field.technician, job.id, photo.entityId));
  expect((await field.detail()).heldOps).toMatchObject([
    { summary: 'Photo: Burst pipe', imageKey: remoteKey },
    { detail: notes },
    {},
    { summary: 'Removed: 3 × Ball valve' },
  ]);
  expect((await ok(review('accept'))).photos).toMatchObject([{ remoteKey }]);
});

test('Accept keeps the work but not a completion whose conditions no longer hold', async () => {
  const [start, time, ...rest] = field.job.wholeCard();
  await cancel();
  await field.send(start, time);
  await ok(review('dismiss'));
  await field.send(...rest);
  const detail = await ok(review('accept'));
  expect(detail).toMatchObject({ status: 'cancelled', jobProducts: [{}], needsReview: false });
  expect(detail.history.at(-1)).toMatchObject({
    kind: 'dismissed',
    op: rest[2],
    summary: expect.stringContaining('not applied'),
  });
  expect(await field.stock()).toBe(10);
});

test('an accepted note does not undo a later one', async () => {
  await reassign();
  await field.send(field.job.notes('Older', -3));
  await pushOps(field.admin, [field.job.notes('Newer', -2)]);
  expect((await ok(review('accept'))).notes).toBe('Newer');
});

test.each(['accept', 'dismiss'])(
  '%s does not act on work that arrived after the page was shown',
  async (decision) => {
    await cancel();
    await field.send(field.job.line(1));
    const { heldOps, reviewVersion } = await field.detail();
    await field.send(field.job.line(2));
    expect((await review(decision, { seen: heldOps.length })).status).toBe(409);
    expect((await review(decision, { reviewVersion })).status).toBe(409);
    expect((await field.detail()).heldOps).toHaveLength(2);
  },
);

test("a manager is told when another's decision came first", async () => {
  await cancel();
  await field.send(field.job.line(1));
  const { reviewVersion } = await field.detail();
  await ok(review('dismiss', { reviewVersion }));
  expect((await review('accept', { reviewVersion })).status).toBe(409);
});

test.each(['accept', 'dismiss'])(
  '%s clears the flags, even once the subscription has expired',
  async (decision) => {
    await field.send(field.job.time(-4, -2), field.job.time(-3, -1));
    await field.server.advance(31 * DAY);
    expect(await ok(review(decision))).toMatchObject({
      needsReview: false,
      flags: [],
      timeEntries: [{}, {}],
    });
  },
);

test('an invoiced job is locked, and its late work can only be dismissed', async () => {
  const { server, admin, job } = field;
  await field.send(...job.wholeCard());
  await writeCompany(server.app.context, admin.company.id, (write) =>
    markInvoiced(write, admin.user.id, [job.id], 'Invoiced'),
  );
  expect(await field.send(job.line(1), job.edit({ completeLat: 1, completeLng: 1 }))).toEqual([
    'held',
    'applied',
  ]);

  expect((await review('accept')).status).toBe(409);
  expect((await admin.patch(`/jobs/${job.id}`, { notes: 'Late' })).status).toBe(409);
  expect((await admin.post(`/jobs/${job.id}/corrections`, { changes: [job.line(1)] })).status).toBe(409);
  expect(await ok(review('dismiss'))).toMatchObject({
    status: 'invoiced',
    needsReview: false,
    jobProducts: [{}],
  });
});
