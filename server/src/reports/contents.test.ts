import { randomUUID } from 'node:crypto';
import { EXPORT_FORMATS } from '@jobcard/domain';
import { beforeEach, expect, it } from 'vitest';
import { insertJobs } from '../db/schema/jobCards';
import { ok } from '../testing/caller';
import { addClient } from '../testing/office';
import { startBilling } from './testing/billing';
import { csvRows } from './testing/readBack';

const JANUARY = { from: '2027-01-01', to: '2027-01-31', format: 'generic' };

let office, admin;
beforeEach(async () => {
  office = await startBilling();
  ({ admin } = office);
});

const preview = (range) => ok(admin.get(`/exports/preview?${new URLSearchParams({ ...JANUARY, ...range })}`));
const post = (fields) => admin.post('/exports', { ...JANUARY, ...fields });
const lastRow = async (fields) =>
  csvRows((await admin.get((await ok(post(fields))).files[0].url)).bytes).at(-1);

it.each(EXPORT_FORMATS)('names a typed part in %s', async (format) => {
  const { job } = office;
  const rows = [job.time(-3, -2), job.part('Brass elbow', 4_550)];
  await office.send(job.start(), ...rows, job.signature(), job.complete(rows));
  expect(await lastRow({ format })).toEqual(expect.arrayContaining(['Brass elbow', '45.50']));
});

it("bills the client's present name and code, for lines as they were named when signed", async () => {
  const [{ sku, name, unit }] = (await office.complete()).jobProducts;
  await ok(admin.patch(`/products/${office.productId}`, { sku: 'NEW', name: 'Renamed', unit: 'box' }));
  await ok(admin.patch(`/clients/${office.clientId}`, { name: 'New Owner', accountCode: 'NEW001' }));
  const row = await lastRow();
  expect([row[2], row[3], row[5], row[6], row[8]]).toEqual(['New Owner', 'NEW001', sku, name, unit]);
});

it('leaves an unticked job for the next export, and needs no Pastel code for it', async () => {
  await office.complete();
  const disputed = await office.complete({ clientId: (await addClient(admin)).id });
  const { fingerprint } = await preview({ format: 'pastel' });
  const request = { id: randomUUID(), format: 'pastel', markInvoiced: true, fingerprint };
  expect(await ok(post({ ...request, exceptJobIds: [disputed.id] }))).toMatchObject({
    jobCount: 1,
    totalCents: 138_000,
  });
  expect((await post(request)).body.error.message).toContain(
    'already saved this export (1 job for Sage Pastel)',
  );
  expect((await preview()).included).toMatchObject([{ id: disputed.id }]);
});

it('refuses a range of more lines than an export takes', async () => {
  const { db } = office.server;
  const { id } = await office.complete();
  const row = await db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirst();
  const card = JSON.parse(
    (await db.selectFrom('jobCards').selectAll().where('jobId', '=', id).executeTakeFirst()).card,
  );
  const long = JSON.stringify({
    ...card,
    jobProducts: Array(4_999).fill({ quantity: 1, unitPriceCents: 1 }),
  });
  await insertJobs(
    db,
    Array.from({ length: 40 }, (_, at) => ({ ...row, id: randomUUID(), sequence: at + 3, card: long })),
  );
  const { status, body } = await post();
  expect([status, body.error.message]).toEqual([413, expect.stringContaining('200000 lines')]);
});
