import { randomUUID } from 'node:crypto';
import { DAY } from '@jobcard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { hour, opOf, pullPage, pushOps, startField, statusesOf, type Field } from '../testing/field';

let field: Field;
beforeEach(async () => {
  field = await startField();
});

const all = (status: string, count: number) => Array(count).fill(status);

describe('a card captured offline', () => {
  test('is completed by one batch, with its totals, its stock and its history', async () => {
    const ops = field.job.wholeCard();
    expect(await pushOps(field.technician, ops)).toEqual(ops.map(({ id }) => ({ id, status: 'applied' })));

    const detail = await field.detail();
    expect(detail).toMatchObject({ status: 'completed', needsReview: false, completedAt: hour(-1) });
    expect(detail.totals).toEqual({
      billableHours: 2,
      subtotalCents: 120_000,
      vatCents: 18_000,
      totalCents: 138_000,
    });
    expect(detail.jobProducts).toMatchObject([{ name: 'Ball valve', storeName: 'Van', quantity: 2 }]);
    expect(detail.history.map((entry) => entry.kind)).toEqual(['created', 'started', 'completed']);
    expect(await field.stock()).toBe(8);
    expect(await field.movements()).toEqual(['job_use -2']);
  });

  test('moves no stock until it is completed', async () => {
    await field.send(field.job.start(), field.job.line(3));
    expect(await field.stock()).toBe(10);
  });

  test('counts once when the reply is lost and the batch comes again', async () => {
    const ops = field.job.wholeCard();
    await field.send(...ops);
    const first = await field.detail();
    expect(await field.send(...ops)).toEqual(all('applied', 5));
    expect(await field.detail()).toEqual(first);
    expect(await field.movements()).toEqual(['job_use -2']);
  });

  test('counts once when the same batch comes several times at once', async () => {
    const ops = field.job.wholeCard();
    const replies = await Promise.all([1, 2, 3, 4].map(() => field.send(...ops)));
    expect(replies.flat()).toEqual(all('applied', 20));
    expect(await field.movements()).toEqual(['job_use -2']);
  });

  test('syncs after the subscription has expired', async () => {
    await field.server.advance(31 * DAY);
    expect(await field.send(...field.job.wholeCard())).toEqual(all('applied', 5));
    expect((await pullPage(field.technician)).company.subscriptionStatus).toBe('expired');
  });

  test('completes on the captured price and the pinned form, though the office changed both', async () => {
    const { admin, clientId, productId } = field;
    const check = { key: 'isolated', label: 'Isolated', type: 'check', required: true };
    const { id: templateId } = await ok(admin.post('/templates', { name: 'Safety', fields: [check] }));
    const job = await field.addJob({ templateIds: [templateId] });
    await ok(
      admin.put(`/templates/${templateId}`, {
        name: 'Safety',
        fields: [check, { ...check, key: 'earthed' }],
      }),
    );
    await ok(admin.patch(`/products/${productId}`, { unitPriceCents: 99_900, active: false }));
    await ok(admin.patch('/company', { hourlyRateCents: 50_000 }));
    await ok(admin.delete(`/clients/${clientId}`));

    const answers = {
      jobId: job.id,
      templateId,
      templateVersion: 1,
      updatedAt: hour(-2),
      answers: { isolated: true },
    };
    const ops = [
      job.start({ templateVersions: { [templateId]: 1 } }),
      opOf('formResponse', randomUUID(), answers),
      opOf('client', clientId, { jobId: job.id, updatedAt: hour(1), contactName: 'Sample Contact' }),
      ...job.wholeCard().slice(1),
    ];
    expect(await field.send(...ops)).toEqual(all('applied', 7));
    await ok(admin.patch('/company', { hourlyRateCents: 1, vatRate: 0 }));
    expect(await field.detail(job)).toMatchObject({
      status: 'completed',
      templates: [{ version: 1 }],
      client: { deleted: true, contactName: 'Sample Contact' },
      totals: { subtotalCents: 2 * 50_000 + 2 * 15_000, vatCents: 19_500 },
    });
  });
});

describe('a completion', () => {
  test('is rejected until every signed row has arrived, and is then judged afresh', async () => {
    const [start, time, line, signature, completion] = field.job.wholeCard();
    const results = await pushOps(field.technician, [start, time, signature, completion]);
    expect(results.at(-1)).toMatchObject({ status: 'rejected', error: { code: 'incomplete' } });
    expect(await field.detail()).toMatchObject({ status: 'in_progress', timeEntries: [{}], signature: {} });
    expect(await field.send(line, completion)).toEqual(['applied', 'applied']);
    expect(await field.stock()).toBe(8);
  });

  test('waits behind a rejected op of its own job when asked to, and so do the ops after it', async () => {
    const { job } = field;
    const other = await field.addJob();
    const ops = [job.notes('x'.repeat(20_001), -2), ...job.wholeCard(), job.photo(), ...other.wholeCard(-8)];
    const results = await pushOps(field.technician, ops, { completionsWait: true });
    expect(statusesOf(results)).toEqual([
      'rejected',
      ...all('applied', 4),
      'retry',
      'retry',
      ...all('applied', 5),
    ]);
    expect(await field.detail()).toMatchObject({ status: 'in_progress', photos: [] });
    expect(await field.send(ops[5])).toEqual(['applied']);
  });

  test('takes stock for the replacement of a voided line only', async () => {
    const { job } = field;
    const [wrong, time, right] = [job.line(5), job.time(-3, -2), job.line(1.125)];
    await field.send(
      job.start(),
      time,
      wrong,
      job.remove(wrong),
      right,
      job.signature(),
      job.complete([time, right]),
    );
    expect(await field.movements()).toEqual(['job_use -1.125']);
  });

  test('flags the job for a line that the client did not sign for', async () => {
    const [start, ...rest] = field.job.wholeCard();
    await field.send(start, field.job.line(1), ...rest);
    expect(await field.detail()).toMatchObject({
      status: 'completed',
      needsReview: true,
      flags: [{ kind: 'unsigned_lines' }],
    });
    expect(await field.stock()).toBe(7);
  });
});

describe('edits that meet', () => {
  test.each([
    ['before', -1],
    ['after', 1],
  ])('a note written %s the office rescheduled leaves the new date standing', async (_when, at) => {
    await ok(field.admin.patch(`/jobs/${field.job.id}`, { scheduledAt: hour(48) }));
    await field.server.advance(DAY);
    await field.send(field.job.notes('Bring a ladder', at));
    expect(await field.detail()).toMatchObject({ notes: 'Bring a ladder', scheduledAt: hour(48) });
  });

  test('the later note wins, and the other is in history whole', async () => {
    const long = `Older. ${'word '.repeat(500)}end`;
    await field.send(field.job.notes('Newer', -1));
    await field.send(field.job.notes(long, -2));
    const { notes, history } = await field.detail();
    expect(notes).toBe('Newer');
    expect(history.at(-1)).toMatchObject({ kind: 'lost', detail: long });
  });

  test('a note from the future counts as written on arrival', async () => {
    await field.send(field.job.notes('From a fast clock', 1_000));
    await field.server.advance(DAY);
    await field.send(field.job.notes('From a right clock', 1));
    expect((await field.detail()).notes).toBe('From a right clock');
  });

  test('two jobs of one batch can each edit their shared client', async () => {
    const other = await field.addJob();
    await field.send(
      opOf('client', field.clientId, { jobId: field.job.id, updatedAt: hour(0), phone: '082 123 4567' }),
      opOf('client', field.clientId, { jobId: other.id, updatedAt: hour(0), contactName: 'Zoë' }),
    );
    const { items } = await ok(field.admin.get('/clients?q=zoe'));
    expect(items).toMatchObject([{ phone: '+27821234567', contactName: 'Zoë' }]);
  });

  test('a voided row is in history whole', async () => {
    const line = field.job.line(2);
    await field.send(line, field.job.remove(line));
    const { jobProducts, history } = await field.detail();
    expect(jobProducts).toEqual([]);
    expect(history.at(-1)).toMatchObject({
      kind: 'voided',
      summary: 'Removed: 2 × Ball valve',
      row: line.payload,
    });
  });

  test('a row that arrives after its void stays off the card and is in history', async () => {
    const line = field.job.line(2);
    expect(await field.send(field.job.remove(line), line)).toEqual(['applied', 'applied']);
    const { jobProducts, history } = await field.detail();
    expect(jobProducts).toEqual([]);
    expect(history.at(-1)).toMatchObject({ kind: 'voided', op: line });
  });

  test("a timer's first end stands, and a second is in history", async () => {
    const { job } = field;
    const id = randomUUID();
    const second = job.time(-4, -1, id);
    await field.send(job.time(-4, null, id), job.time(-4, -3, id), second, job.time(-4, null, id));
    const { timeEntries, history } = await field.detail();
    expect(timeEntries).toMatchObject([{ end: hour(-3) }]);
    expect(history.filter((entry) => entry.kind === 'lost')).toMatchObject([{ op: second }]);
  });
});

describe('overlapping time', () => {
  test('on one job is kept, flagged and billed once', async () => {
    await field.send(field.job.time(-4, -2));
    await field.send(field.job.time(-3, -1));
    expect(await field.detail()).toMatchObject({
      needsReview: true,
      flags: [{ kind: 'overlap' }],
      timeEntries: [{}, {}],
      totals: { billableHours: 3 },
    });
  });

  test("across a user's jobs flags the later one, and names the other", async () => {
    const other = await field.addJob();
    await field.send(field.job.time(-4, -2));
    await field.send(other.time(-5, -3));
    expect((await field.detail(other)).flags).toMatchObject([
      { message: expect.stringContaining('JC-00001') },
    ]);
    expect((await field.detail()).needsReview).toBe(false);
  });

  test('is not seen in entries that touch, were voided, are on a cancelled job, or are a colleague’s', async () => {
    const colleague = await field.server.addUser(field.admin);
    const [cancelled, voided] = [await field.addJob(), await field.addJob()];
    const theirs = await field.addJob({ assigneeId: colleague.user.id });
    const [mistake, slip] = [voided.time(-4, -2), field.job.time(-4, -3)];
    await field.send(cancelled.time(-9, -4), mistake);
    await field.send(voided.remove(mistake));
    await ok(field.admin.post(`/jobs/${cancelled.id}/cancel`));
    await pushOps(colleague, [theirs.time(-4, -2)]);

    await field.send(field.job.time(-6, -3), slip, field.job.remove(slip), field.job.time(-3, -2));
    expect(await field.detail()).toMatchObject({ needsReview: false, timeEntries: [{}, {}] });
  });
});
