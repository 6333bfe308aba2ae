import { headingChecksum, LIMITS, MINUTE, PROTOCOL, recordChecksum, toTimestamp } from '@jobcard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { pullPage, startField, type Field } from '../testing/field';

let field: Field;
beforeEach(async () => {
  field = await startField();
});

const push = (body) => field.technician.post('/sync/outbox', body);
const pull = (query) => field.technician.get(`/sync?${new URLSearchParams(query)}`);

describe('a push’s protocol', () => {
  test('gets 409 and has no effect when it is newer, whatever else it holds', async () => {
    const start = field.job.start();
    for (const ops of [[start], 'a later form']) {
      const reply = await push({ protocol: PROTOCOL + 1, ops });
      expect(reply).toMatchObject({ status: 409, body: { error: { code: 'newer_protocol' } } });
    }
    expect((await field.detail()).status).toBe('scheduled');
    await ok(push({ protocol: PROTOCOL, ops: [start] }));
    expect((await field.detail()).status).toBe('in_progress');
  });

  test.each([0, 1.5, '2', [2]])('is refused as %j', async (protocol) => {
    expect(await push({ protocol, ops: [] })).toMatchObject({ status: 400 });
  });

  test('may be named in its epoch, which is still checked', async () => {
    const { epoch } = await pullPage(field.technician);
    expect((await push({ protocol: 2, epoch: `${epoch}/2`, ops: [] })).status).toBe(200);
    expect((await push({ protocol: 2, epoch: 'another/2', ops: [] })).status).toBe(409);
  });
});

test('a plain pull after a plain push has every field, with the sender’s own work', async () => {
  const { since } = await pullPage(field.technician);
  const start = field.job.start();
  expect(await ok(push({ ops: [start] }))).toEqual({ results: [{ id: start.id, status: 'applied' }] });
  const page = await pullPage(field.technician, since);
  expect(page.jobs).toMatchObject([{ status: 'in_progress' }]);
  expect(await pullPage(field.technician, page.since)).toEqual({
    ...page,
    protocol: PROTOCOL,
    ...{ jobs: [], removedJobIds: [], clients: [], products: [], stores: [], stockLevels: [], templates: [] },
  });
});

describe('a lean pull', () => {
  test('has no body when only a colleague’s work has moved the clock', async () => {
    const page = await pullPage(field.technician);
    await field.server.advance(MINUTE);
    await field.addJob({ assigneeId: field.admin.user.id });
    const reply = await pull({ since: page.since, has: headingChecksum(page) });
    expect(reply).toMatchObject({
      status: 204,
      headers: { 'server-time': toTimestamp(field.server.clock.now) },
    });
  });

  test('leaves out a card that the phone has, with its client, and sends one that differs', async () => {
    const before = await pullPage(field.technician);
    await field.send(field.job.start());
    const { jobs, since, serverTime } = await pullPage(field.technician, before.since);
    const having = (card) =>
      ok(pull({ since: before.since, has: `${headingChecksum(before)}.${recordChecksum(card)}` }));
    expect(await having(jobs[0])).toEqual({ since, serverTime, same: { 1: jobs[0].updatedAt } });
    expect(await having({ ...jobs[0], notes: 'Other' })).toEqual({
      since,
      serverTime,
      jobs,
      clients: before.clients,
    });
  });

  test('brings every job in the smallest pages, each over the page’s size', async () => {
    const jobs = [field.job, await field.addJob(), await field.addJob()];
    await field.send(...jobs.map((job) => job.notes('x'.repeat(LIMITS.notesLength), 0)));
    const pages = [await ok(pull({ has: 'nothing', pageKb: 8 }))];
    while (pages.at(-1).more)
      pages.push(await ok(pull({ has: 'nothing', pageKb: 8, since: pages.at(-1).since })));
    expect(pages.map((page) => page.jobs.map(({ id }) => id))).toEqual(jobs.map(({ id }) => [id]).sort());
  });

  test.each([{ pageKb: 0 }, { pageKb: 1e9 }, { pageKb: 'large' }, { has: 'a.'.repeat(501) }])(
    'refuses a query past its limits (%#)',
    async (query) => expect((await pull({ has: 'a', ...query })).status).toBe(400),
  );
});

test('a page of jobs ends early when their forms are large', async () => {
  const fields = Array.from({ length: 100 }, (_, at) => ({
    key: `field${at}`,
    label: `${at} ${'x'.repeat(150)}`,
    type: 'text',
    required: false,
  }));
  const { since } = await pullPage(field.technician);
  for (const name of ['First', 'Second', 'Third']) {
    const { id } = await ok(field.admin.post('/templates', { name, fields }));
    await field.addJob({ templateIds: [id] });
  }
  const { jobs, templates, more } = await ok(pull({ since, pageKb: 30 }));
  expect([jobs.length, templates.length, more]).toEqual([2, 2, true]);
});

describe('a lean push', () => {
  test('counts what was applied and lists the rest, though its page cannot be read', async () => {
    const bad = field.job.line(-1);
    const reply = await ok(push({ ops: [field.job.start(), bad], lean: { since: 'nonsense', has: ['a'] } }));
    expect(reply).toEqual({
      applied: 1,
      results: [expect.objectContaining({ id: bad.id, status: 'rejected' })],
    });
  });

  test('judges each packed op alone', async () => {
    const followedBy = [{ id: 'bad', notes: { not: 'text' } }, null, { id: 'good', notes: 'Second' }];
    const { results } = await ok(push({ ops: [{ ...field.job.notes('First', 0), followedBy }] }));
    expect(results.map(({ status }) => status)).toEqual(['applied', 'rejected', 'rejected', 'applied']);
    expect((await field.detail()).notes).toBe('Second');
  });

  test.each([
    ['ops', 'Short', LIMITS.opsPerBatch],
    ['MB unpacked', 'x'.repeat(LIMITS.notesLength), 300],
  ])('cannot pass the limit of %s by packing', async (limit, notes, length) => {
    const followedBy = Array.from({ length }, (_, at) => ({ id: `op-${at}` }));
    const reply = await push({ ops: [{ ...field.job.notes(notes, 0), followedBy }] });
    expect(reply).toMatchObject({
      status: 413,
      body: { error: { message: expect.stringContaining(limit) } },
    });
    expect((await field.detail()).notes).toBe('');
  });
});
