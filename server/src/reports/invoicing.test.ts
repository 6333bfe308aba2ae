import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ok } from '../testing/caller';
import { createExport } from './createExport';
import { zipFiles } from './saved';
import { startBilling } from './testing/billing';
import { csvRows } from './testing/readBack';

// Zipping is the last step before the lock is taken, so a test can make things happen just then.
vi.mock('./saved', { spy: true });

const JANUARY = { from: '2027-01-01', to: '2027-01-31', format: 'generic' };

let server, office, admin;
beforeEach(async () => {
  office = await startBilling();
  ({ server, admin } = office);
});

const invoice = (fields = {}, manager = admin) =>
  manager.post('/exports', { ...JANUARY, markInvoiced: true, ...fields });
const shown = async () => ({
  fingerprint: (await ok(admin.get(`/exports/preview?${new URLSearchParams(JANUARY)}`))).fingerprint,
});
const detailOf = (job) => ok(admin.get(`/jobs/${job.id}`));
const savedExports = async () => (await ok(admin.get('/exports'))).items;
const timesInvoiced = async (job) =>
  (await detailOf(job)).history.filter((entry) => entry.kind === 'invoiced').length;

function whileFilesAreMade(happening) {
  vi.mocked(zipFiles).mockImplementationOnce(async (files) => {
    await happening();
    return zipFiles(files);
  });
}

const CHANGES = {
  'is corrected': (job) => ok(admin.post(`/jobs/${job.id}/corrections`, { changes: [office.line(job.id)] })),
  'gets late work': (job) => office.send(office.line(job.id)),
  // As on a second server process, since one process runs a company's exports in turn.
  'is invoiced by a colleague': () =>
    createExport(server.app.context, admin.user, { ...JANUARY, markInvoiced: true }),
};

describe('marking as invoiced', () => {
  it("writes the job's history, reaches its phone, and locks the card", async () => {
    const job = await office.complete();
    const { since } = await ok(office.technician.get('/sync'));
    await ok(invoice({ format: 'xero' }));

    expect((await detailOf(job)).history.at(-1)).toMatchObject({
      kind: 'invoiced',
      userName: 'Sample Admin',
      summary: 'Invoiced in an export for Xero',
    });
    const pull = await ok(office.technician.get(`/sync?since=${encodeURIComponent(since)}`));
    expect(pull.jobs).toMatchObject([{ id: job.id, status: 'invoiced' }]);
    expect((await admin.post(`/jobs/${job.id}/corrections`, { changes: [office.line(job.id)] })).status).toBe(
      409,
    );
    expect((await ok(invoice())).files).toEqual([]);
  });

  it('invoices each job once when several managers export at once', async () => {
    const jobs = [await office.complete(), await office.complete(), await office.complete()];
    const managers = [admin, await server.addUser(admin, 'manager'), await server.addUser(admin, 'manager')];
    const replies = await Promise.all(managers.map((manager) => ok(invoice({}, manager))));
    expect(replies.map((reply) => reply.jobCount).sort()).toEqual([0, 0, 3]);
    expect(await Promise.all(jobs.map(timesInvoiced))).toEqual([1, 1, 1]);
    expect(await savedExports()).toHaveLength(1);
  });

  it('answers a request that is sent again, at once or later, with the same export', async () => {
    const job = await office.complete();
    const request = { id: randomUUID(), ...(await shown()) };
    const [first, second] = await Promise.all([ok(invoice(request)), ok(invoice(request))]);
    const later = await office.complete();
    expect([second, await ok(invoice(request))]).toEqual([first, first]);
    expect([first.jobCount, await timesInvoiced(job), await timesInvoiced(later)]).toEqual([1, 1, 0]);
  });

  it('marks nothing when the export cannot be saved', async () => {
    const job = await office.complete();
    await sql`drop table "exportFiles"`.execute(server.db);
    expect((await invoice()).status).toBe(500);
    expect([(await detailOf(job)).status, await timesInvoiced(job), await savedExports()]).toEqual([
      'completed',
      0,
      [],
    ]);
  });
});

describe('the set that was shown', () => {
  it.each(Object.entries({ ...CHANGES, 'is joined by another': () => office.complete() }))(
    'is not invoiced once a job %s',
    async (_, change) => {
      const job = await office.complete();
      const seen = await shown();
      await change(job);
      const before = await savedExports();
      expect((await invoice(seen)).status).toBe(409);
      expect(await savedExports()).toEqual(before);
    },
  );

  it.each(Object.entries(CHANGES))(
    'is not invoiced if a job %s while the files are made',
    async (name, change) => {
      const job = await office.complete();
      const seen = await shown();
      whileFilesAreMade(() => change(job));
      expect((await invoice(seen)).status).toBe(409);
      expect(await timesInvoiced(job)).toBe(name.includes('colleague') ? 1 : 0);
    },
  );

  it('is invoiced, and no more than it, despite a note or a new job meanwhile', async () => {
    const job = await office.complete();
    const seen = await shown();
    let newcomer;
    whileFilesAreMade(async () => {
      await ok(admin.patch(`/jobs/${job.id}`, { notes: 'Phoned the client' }));
      newcomer = await office.complete();
    });
    expect((await ok(invoice(seen))).jobCount).toBe(1);
    expect([await timesInvoiced(job), await timesInvoiced(newcomer)]).toEqual([1, 0]);
  });
});

it('makes the files again for a script, when a job is corrected while they are made', async () => {
  const job = await office.complete();
  whileFilesAreMade(() => CHANGES['is corrected'](job));
  const saved = await ok(invoice());
  expect(saved.totalCents).toBe((await detailOf(job)).totals.totalCents);
  expect(csvRows((await admin.get(saved.files[0].url)).bytes)).toHaveLength(4);
});
