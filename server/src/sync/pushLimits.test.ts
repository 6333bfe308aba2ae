import { randomUUID } from 'node:crypto';
import { DAY, LIMITS } from '@jobcard/domain';
import { beforeEach, expect, test } from 'vitest';
import { writeCompany } from '../db/write';
import { markInvoiced } from '../jobs/history';
import { ok } from '../testing/caller';
import { hour, opOf, pullPage, pushOps, startField, type Field } from '../testing/field';
import { pruneReceipts } from './receipts';

let field: Field;
beforeEach(async () => {
  field = await startField();
});

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const KEYS = times(LIMITS.fieldsPerForm, (index) => `f${index}`);

async function longForm() {
  const fields = KEYS.map((key) => ({ key, label: key.padEnd(200, '?'), type: 'text', required: false }));
  const { id: templateId } = await ok(field.admin.post('/templates', { name: 'Long', fields }));
  return (jobId, text) =>
    opOf('formResponse', randomUUID(), {
      jobId,
      templateId,
      templateVersion: 1,
      updatedAt: hour(-1),
      answers: Object.fromEntries(KEYS.map((key) => [key, text])),
    });
}

test('a long form answered again and again adds one history entry an op, which comes in pages', async () => {
  const answer = await longForm();
  await field.send(...times(300, (index) => answer(field.job.id, 'ab'[index % 2])));
  const reply = await field.admin.get(`/jobs/${field.job.id}`);
  expect(reply.bytes.length).toBeLessThan(1_500_000);
  let { history: entries, earlierHistory: next } = reply.body;
  while (next) {
    const page = await ok(field.admin.get(`/jobs/${field.job.id}/history?limit=200&after=${next}`));
    [entries, next] = [[...page.items, ...entries], page.next];
  }
  expect(entries.map(({ kind }) => kind)).toEqual(['created', ...Array(299).fill('lost')]);
});

test('held work stops at its limit, and the rest is taken after a review', async () => {
  await ok(field.admin.post(`/jobs/${field.job.id}/cancel`));
  await field.send(...times(LIMITS.heldOpsPerJob, () => field.job.line(1)));
  const last = field.job.line(1);
  expect(await pushOps(field.technician, [last])).toMatchObject([
    { status: 'rejected', error: { message: expect.stringContaining('At most 2000 changes') } },
  ]);
  await ok(field.admin.post(`/jobs/${field.job.id}/review`, { decision: 'dismiss' }));
  expect(await field.send(last)).toEqual(['held']);
});

test('a completion that names thousands of wrong ids gets one short message', async () => {
  const ids = times(LIMITS.rowsPerJob, () => 'x');
  const op = field.job.edit({
    status: 'completed',
    completedAt: hour(-1),
    signedFor: { timeEntryIds: ids, jobProductIds: ids },
  });
  const [{ error }] = await pushOps(field.technician, [op]);
  expect(error.message).toMatch(/^signedFor\.\w+ must list at most 5000 UUIDs\.$/);
});

test('flags of one kind stop at their limit, and the job stays under review for the rest', async () => {
  const entries = times(40, (day) => field.job.time(-24 * day - 14, -24 * day - 1));
  await field.send(...entries);
  expect((await field.detail()).flags).toHaveLength(LIMITS.flagsOfAKind + 1);
  await field.send(...entries.slice(0, -1).map(field.job.remove));
  expect((await field.detail()).needsReview).toBe(true);
});

test('a card stops growing before Android could not read it back, and can still be signed', async () => {
  const results = [];
  for (const text of ['x', 'x', 'ḓ', 'x', 'x'])
    results.push(
      ...(await pushOps(field.technician, [(await longForm())(field.job.id, text.repeat(2_000))])),
    );
  expect(results.map(({ status }) => status)).toEqual([
    'applied',
    'applied',
    'rejected',
    'applied',
    'rejected',
  ]);
  expect(results.at(-1).error.message).toContain('1.25 MB');
  expect(new Set(await field.send(...field.job.wholeCard()))).toEqual(new Set(['applied']));
  expect(Buffer.byteLength(JSON.stringify((await pullPage(field.technician)).jobs[0]))).toBeLessThan(
    1_300_000,
  );
});

test('a batch that would load too many large cards is taken in parts', async () => {
  const answer = await longForm();
  const jobs = [];
  for (let count = 0; count < 22; count++) {
    jobs.push(await field.addJob());
    await field.send(answer(jobs[count].id, 'x'.repeat(2_000)));
  }
  const notes = jobs.map((job) => job.notes('Done', -1));
  expect(await field.send(...notes)).toEqual([...Array(20).fill('applied'), 'retry', 'retry']);
  expect(await field.send(...notes)).toEqual(Array(22).fill('applied'));
});

test('a batch that names too many large forms is refused whole, and its halves are taken', async () => {
  const ops = [];
  for (let count = 0; count < 160; count++) ops.push((await longForm())(field.job.id, 'x'));
  const reply = await field.technician.post('/sync/outbox', { ops });
  expect(reply).toMatchObject({ status: 413, body: { error: { message: expect.stringContaining('8 MB') } } });
  const results = await pushOps(field.technician, ops.slice(0, 80));
  expect(results.filter(({ status }) => status === 'applied')).toHaveLength(LIMITS.answeredFormsPerJob);
  expect(results.at(-1).error.message).toContain('at most 40 forms');
});

test('receipts are pruned long after invoicing, and a card sent again then still counts once', async () => {
  const { server, admin, job } = field;
  const wrong = job.line(9);
  const [card, late] = [
    [wrong, job.remove(wrong), job.signature('Replaced'), ...job.wholeCard()],
    job.line(1),
  ];
  await field.send(...card, late, (await field.addJob()).start());
  await ok(admin.post(`/jobs/${job.id}/review`, { decision: 'dismiss' }));
  await writeCompany(server.app.context, admin.company.id, (write) =>
    markInvoiced(write, admin.user.id, [job.id], 'Invoiced'),
  );
  const receiptsAfter = async (days) => {
    await server.advance(days * DAY);
    await pruneReceipts(server.app.context);
    return (await server.db.selectFrom('receivedOps').selectAll().execute()).length;
  };
  expect([await receiptsAfter(45), await receiptsAfter(44), await receiptsAfter(2)]).toEqual([10, 10, 1]);

  const before = await field.detail();
  expect(await field.send(...card, late)).toEqual([...card.map(() => 'applied'), 'held']);
  expect(await field.detail()).toEqual(before);
  expect(await field.stock()).toBe(8);
});
