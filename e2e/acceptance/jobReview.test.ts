import { randomUUID } from 'node:crypto';
import { DAY, HOUR, toTimestamp } from '@jobcard/domain';
import { beforeEach, expect, it } from 'vitest';
import { writeCompany } from '../../server/src/db/write';
import { markRecovered } from '../../server/src/jobs/recovered';
import { setUpCompany } from '../support/company';
import { captureWork, doJob, sendWork } from '../support/fieldWork';
import { openOffice } from '../support/office';
import { useProduct } from '../support/product';

const product = useProduct({ pages: ['office'] });
/** 10:00 in South Africa. */
const ENDED_AT = Date.parse('2026-03-02T08:00:00Z');

let company, office;
beforeEach(async () => {
  company = await setUpCompany(product.url);
  office = await openOffice(product, company.admin);
});

const upsert = (entity, entityId, payload) => ({ id: randomUUID(), entity, entityId, op: 'upsert', payload });

/** A signed call-out for a typed client, with two hours and four of a part that has no price. */
async function sendCallOut() {
  const jobId = randomUUID();
  const client = { id: randomUUID(), name: 'Sample Bakkery', address: '9 Sample Rd' };
  const callOut = upsert('callOut', jobId, {
    jobId,
    description: 'Burst pipe',
    openedAt: toTimestamp(ENDED_AT - 2 * HOUR),
    client,
  });
  const part = upsert('jobProduct', randomUUID(), {
    jobId,
    description: 'Brass elbow',
    quantity: 4,
    unitPriceCents: null,
  });
  const work = await captureWork(jobId, { endedAt: ENDED_AT });
  work.ops.at(-1).payload.signedFor.jobProductIds.push(part.entityId);
  await sendWork(company.technician.api, { ...work, ops: [callOut, part, ...work.ops] });
  return jobId;
}

it("prices a call-out's typed part and bills it to a listed client, on a phone's width", async () => {
  const listed = await company.addClient({
    name: 'Sample Bakery (Pty) Ltd',
    address: '9 Sample Road, Cape Town',
  });
  const jobId = await sendCallOut();
  await office.page.setViewportSize({ width: 390, height: 800 });
  await office.openJob(jobId);
  expect(await office.page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
  await office.press('Give a price');
  await office.fill({ Price: 'R25,00' });
  await office.finish();
  await office.sees('This is R115.00 more than was signed for.');
  await office.page.getByRole('radio', { name: 'Sample Bakery (Pty) Ltd' }).check();
  await office.review('Accept');
  expect(await company.job(jobId)).toMatchObject({ clientId: listed.id, totals: { totalCents: 115_000 } });
  expect((await company.admin.api.get('/clients')).items).toHaveLength(1);
});

it('bills a call-out to a client of quite another name, and keeps it under review for its price', async () => {
  const listed = await company.addClient({ name: 'Example Holdings', address: '1 Example Way' });
  const jobId = await sendCallOut();
  await office.openJob(jobId);
  await office.pick('Client', 'Example Holdings');
  await office.press('Accept');
  await office.sees('Example Holdings is billed R1,035.00', office.front);
  await office.finish('Accept');
  await office.sees('The job can be exported once each part has a price.');
  expect(await company.job(jobId)).toMatchObject({ clientId: listed.id, flags: [{ kind: 'unpriced' }] });
});

it('adds time and a product to an open job, for the phone to pull', async () => {
  const valve = await company.addProduct({ stock: 10 });
  const job = await company.addJob({ scheduledAt: toTimestamp(ENDED_AT) });
  await office.openJob(job.id);
  await office.press('Add time');
  await office.fill({ 'Start time': '8:00', 'End time': '10:00' });
  await office.finish();
  await office.press('Add product');
  await office.pick('Product', 'Ball valve');
  await office.pick('Store', company.store.name);
  await office.finish();
  await office.sees('R1,207.50', office.section('Totals so far'));
  expect((await company.technician.api.get('/sync')).jobs).toMatchObject([
    { timeEntries: [{ userId: company.technician.id }], jobProducts: [{ productId: valve.id }] },
  ]);
  expect(await company.stockOf(valve.id)).toBe(10);
});

it('settles recovered jobs one at a time, or many at once', async () => {
  const ids = [];
  for (let day = 0; day < 4; day++) {
    ids.push((await company.addJob()).id);
    await doJob(company.technician.api, ids[day], { endedAt: ENDED_AT + day * DAY });
  }
  await writeCompany(product.app.context, company.company.id, (write) => markRecovered(write, ids));
  await office.openJob(ids[0]);
  await office.press('Already invoiced');
  await office.finish('Already invoiced');

  await office.visit('/jobs');
  await office.sees('3 completed jobs may already have been invoiced');
  await office.press('Check them');
  await office.page.getByRole('checkbox', { name: 'JC-00002' }).check();
  await office.press('Already invoiced');
  await office.finish('Already invoiced');
  await office.page.getByRole('checkbox', { name: 'All 2' }).check();
  await office.press('Not yet invoiced');
  await office.finish('Not yet invoiced');
  const jobs = await Promise.all(ids.map(company.job));
  expect(jobs.map(({ status, needsReview }) => [status, needsReview])).toEqual([
    ['invoiced', false],
    ['invoiced', false],
    ['completed', false],
    ['completed', false],
  ]);
});

it('reaches the start of a long history, a page at a time', async () => {
  const job = await company.addJob();
  const ops = Array.from({ length: 281 }, (_, at) =>
    upsert('job', job.id, { updatedAt: toTimestamp(ENDED_AT + at), notes: `Note ${at}.` }),
  );
  await sendWork(company.technician.api, { jobId: job.id, ops, files: [] });
  await office.openJob(job.id);
  const entries = office.section('History').getByRole('listitem');
  for (const count of [250, 281]) {
    await office.press('Show earlier');
    await expect.poll(() => entries.count()).toBe(count);
  }
  expect(await entries.first().innerText()).toContain('Job created');
  expect(await office.button('Show earlier').count()).toBe(0);
});
