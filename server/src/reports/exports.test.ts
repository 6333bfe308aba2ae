import { gunzipSync } from 'node:zlib';
import { randomUUID } from 'node:crypto';
import { EXPORT_FORMATS, JOBS_PER_EXPORT } from '@jobcard/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertJobs } from '../db/schema/jobCards';
import { ok } from '../testing/caller';
import { addClient } from '../testing/office';
import { startBilling } from './testing/billing';
import { csvRows } from './testing/readBack';

const JANUARY = { from: '2027-01-01', to: '2027-01-31', format: 'xero' };

let server, office, admin;
beforeEach(async () => {
  office = await startBilling();
  ({ server, admin } = office);
});

const preview = (range = {}) =>
  ok(admin.get(`/exports/preview?${new URLSearchParams({ ...JANUARY, ...range })}`));
const post = (fields = {}) => admin.post('/exports', { ...JANUARY, ...fields });
const rowsOf = async (saved) => csvRows((await admin.get(saved.files[0].url)).bytes);
const statusOf = async (job) => (await ok(admin.get(`/jobs/${job.id}`))).status;
const savedIds = async () => (await ok(admin.get('/exports'))).items.map((saved) => saved.id);
const newClient = async (fields) => (await addClient(admin, fields)).id;
const numbers = (jobs) => jobs.map((job) => job.number);

describe('which jobs an export holds', () => {
  it('takes both end days in South African time, oldest first', async () => {
    const at = (completedAt) => office.complete({ completedAt, minutes: 0 });
    const last = await at('2027-01-04T21:59:59.999Z');
    const first = await at('2027-01-02T22:00:00.000Z');
    const other = await startBilling(server);
    await other.complete({ completedAt: '2027-01-03T12:00:00.000Z' });
    const range = { from: '2027-01-03', to: '2027-01-04' };

    const [, ...rows] = await rowsOf(await ok(post(range)));
    expect(rows.map((row) => [row[10], row[12]])).toEqual([
      [first.number, '03/01/2027'],
      [last.number, '04/01/2027'],
    ]);
    expect(numbers((await preview({ from: '2027-01-01', to: '2027-01-02' })).included)).toEqual([]);
    expect(numbers((await preview({ from: '2027-01-05', to: '2027-01-06' })).included)).toEqual([]);
  });

  it('says what is in, its total, what is left out and why, and what is older', async () => {
    const invoiced = await office.complete();
    await ok(post({ markInvoiced: true }));
    const held = await office.complete();
    expect(await office.send(office.line(held.id))).toEqual(['held']);
    const ready = await office.complete();
    const older = await office.complete({ completedAt: '2026-12-20T08:00:00.000Z' });

    const sample = (job) => ({
      count: 1,
      first: [{ id: job.id, number: job.number, clientName: 'Sample Client', completedAt: job.completedAt }],
    });
    expect(await preview()).toMatchObject({
      included: [{ id: ready.id, lineCount: 2, totalCents: 138_000 }],
      totalCents: 138_000,
      leftOut: { invoiced: sample(invoiced), needs_review: sample(held), too_long: { count: 0 } },
      older: sample(older),
    });
    expect(await ok(post({ markInvoiced: true }))).toMatchObject({ jobCount: 1, totalCents: 138_000 });
    expect(await Promise.all([ready, held, older].map(statusOf))).toEqual([
      'invoiced',
      'completed',
      'completed',
    ]);
  });

  it('misses none of many jobs that were completed at one moment, and splits them over files', async () => {
    const job = await office.complete();
    const row = await server.db
      .selectFrom('jobs')
      .selectAll()
      .where('id', '=', job.id)
      .executeTakeFirstOrThrow();
    const copies = Array.from({ length: 259 }, (_, index) => {
      const [id, sequence] = [randomUUID(), index + 3];
      return { ...row, id, sequence, card: JSON.stringify({ ...job, id, number: `JC-${sequence}` }) };
    });
    await insertJobs(server.db, copies);

    const saved = await ok(post({ markInvoiced: true }));
    expect(saved.files.map((file) => file.name)).toEqual([
      'xero-2027-01-01-to-2027-01-31-part-1-of-2.csv',
      'xero-2027-01-01-to-2027-01-31-part-2-of-2.csv',
    ]);
    const files = await Promise.all(
      saved.files.map(async (file) => csvRows((await admin.get(file.url)).bytes).slice(1)),
    );
    expect(files.map((rows) => rows.length)).toEqual([498, 22]);
    expect(new Set(files.flat().map((cells) => cells[10])).size).toBe(260);
    expect((await preview()).leftOut.invoiced.count).toBe(260);
  });

  it('refuses a range of more jobs than an export takes', async () => {
    const { id } = await office.complete();
    const row = await server.db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const copy = (_, index) => ({ ...row, id: randomUUID(), sequence: index + 3, card: '', searchText: '' });
    await insertJobs(server.db, Array.from({ length: JOBS_PER_EXPORT }, copy));
    const { status, body } = await post({ markInvoiced: true });
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('Choose fewer days')]);
  }, 60_000);

  it('leaves out a job that no file of the package could hold', async () => {
    const long = await office.complete({ lines: Array(499).fill({}) });
    expect(numbers((await preview()).leftOut.too_long.first)).toEqual([long.number]);
    expect((await ok(post({ markInvoiced: true }))).files).toEqual([]);
    expect(await statusOf(long)).toBe('completed');
    expect(await rowsOf(await ok(post({ format: 'generic' })))).toHaveLength(501);
  });

  it('marks a job with nothing to bill, which needs no Pastel code and has no lines', async () => {
    const free = await office.complete({ minutes: 0, lines: [], clientId: await newClient() });
    expect(await ok(post({ format: 'pastel', markInvoiced: true }))).toMatchObject({
      jobCount: 1,
      files: [],
    });
    expect(await statusOf(free)).toBe('invoiced');
  });

  it('saves nothing for an empty range', async () => {
    expect(await ok(post({ markInvoiced: true }))).toMatchObject({
      id: null,
      files: [],
      message: expect.stringContaining('No job'),
    });
    expect(await savedIds()).toEqual([]);
  });

  it.each([
    [{ from: '2027-02-01' }, 'to', 'ends before it starts'],
    [{ from: '31/01/2027' }, 'from', 'YYYY-MM-DD'],
    [{ to: '2027-02-30' }, 'to', 'YYYY-MM-DD'],
    [{ to: undefined }, 'to', 'last day'],
    [{ format: 'sage' }, 'format', 'xero, quickbooks, pastel or generic'],
    [{ markInvoiced: 'false' }, 'markInvoiced', 'true or false'],
  ])('refuses %o and changes nothing', async (fields, field, words) => {
    const job = await office.complete();
    const { status, body } = await post({ markInvoiced: true, ...fields });
    expect([status, body.error.fields]).toEqual([400, { [field]: expect.stringContaining(words) }]);
    expect([await statusOf(job), await savedIds()]).toEqual(['completed', []]);
  });
});

describe('a saved export', () => {
  it.each(EXPORT_FORMATS)(
    'downloads unchanged in %s after the job, client and settings change',
    async (format) => {
      const job = await office.complete();
      const { files } = await ok(post({ format }));
      const before = await admin.get(files[0].url);
      expect(before.headers).toMatchObject({
        'content-type': 'text/csv; charset=utf-8',
        'content-disposition': `attachment; filename="${format}-2027-01-01-to-2027-01-31.csv"`,
      });
      expect(before.bytes.subarray(0, 3).toString() === '\ufeff').toBe(format === 'generic');
      expect(await statusOf(job)).toBe('completed');

      await ok(admin.patch(`/clients/${office.clientId}`, { name: 'Renamed', accountCode: 'NEW001' }));
      await ok(admin.post(`/jobs/${job.id}/corrections`, { changes: [office.line(job.id)] }));
      await ok(
        admin.put(`/exports/settings/${format}`, {
          salesAccount: '2000000',
          taxCode: '1',
          dueDays: 7,
          yearEndMonth: 6,
        }),
      );
      expect((await admin.get(files[0].url)).bytes).toEqual(before.bytes);
    },
  );

  it('is listed newest first, in pages', async () => {
    await office.complete();
    const made = [
      await ok(post()),
      await ok(post({ format: 'generic' })),
      await ok(post({ markInvoiced: true })),
    ];
    const page = await ok(admin.get('/exports?limit=2'));
    expect(page.items).toEqual([made[2], made[1]]);
    expect(await ok(admin.get(`/exports?after=${page.next}`))).toEqual({ items: [made[0]] });
    expect(made[2]).toMatchObject({ ...JANUARY, markInvoiced: true, createdByName: 'Sample Admin' });
  });

  it("is for the company's managers alone", async () => {
    await office.complete();
    const [{ url }] = (await ok(post())).files;
    const stranger = await server.signUp();
    const manager = await server.addUser(admin, 'manager');
    const callers = [manager, stranger, office.technician, server.anonymous];
    expect(await Promise.all(callers.map(async (caller) => (await caller.get(url)).status))).toEqual([
      200, 404, 403, 401,
    ]);
    expect((await admin.get(`${url}.bak`)).status).toBe(404);
    expect((await ok(stranger.get('/exports'))).items).toEqual([]);
  });
});

it.each([
  ['gzip, deflate, br', 'gzip'],
  ['*', 'gzip'],
  ['br', 'identity'],
  ['gzip;q=0', 'identity'],
  ['identity', 'identity'],
])('a caller that accepts %s gets the same file, as %s', async (accepted, encoding) => {
  await office.complete();
  const [{ url }] = (await ok(post())).files;
  const plain = await admin.get(url);
  expect(plain.bytes.toString()).toMatch(/^\*ContactName,/);

  const { headers, bytes } = await admin.get(url, undefined, { 'accept-encoding': accepted });
  expect(headers['content-encoding'] ?? 'identity').toBe(encoding);
  expect(encoding === 'gzip' ? gunzipSync(bytes) : bytes).toEqual(plain.bytes);
});
