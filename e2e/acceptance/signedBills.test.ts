import { beforeEach, describe, expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { doJob } from '../support/fieldWork';
import { openOffice } from '../support/office';
import { openPhone } from '../support/phone';
import { useProduct } from '../support/product';

/** Noon on a Friday in South Africa. Phones take their time from the server. */
const FRIDAY = Date.parse('2027-01-08T10:00:00Z');
let serverAhead = 0;
const product = useProduct({ now: () => Date.now() + serverAhead });

let company, valve, job, phone, office;
beforeEach(async () => {
  serverAhead = FRIDAY - Date.now();
  company = await setUpCompany(product.url);
  valve = await company.addProduct({ stock: 10 });
  job = await company.addJob();
  [phone, office] = await Promise.all([
    openPhone(product, company.technician),
    openOffice(product, company.admin),
  ]);
  await phone.openJob(job.number);
});

const detail = () => company.job(job.id);
const arrives = (fields) => expect.poll(detail).toMatchObject(fields);
const syncNow = () => phone.tap('Sync');

/** The GPS stamp is the last of a card to arrive. */
async function sentForReview() {
  await arrives({
    heldOps: expect.arrayContaining([expect.objectContaining({ summary: 'Location at completion' })]),
  });
  await phone.sees('Sent for review');
}

/** Two hours and two valves, which is R1,380.00. */
async function doTheJob() {
  await phone.start();
  await phone.addTime('0800', '1000');
  await phone.addProduct('Ball valve', '2');
  await phone.complete();
}

describe('a card that was signed with no signal', () => {
  beforeEach(() => phone.setOffline(true));

  it('is not billed to another client unseen, and its contact edit stays with its own', async () => {
    await company.addClient({ name: 'Sample Bakery', address: '9 Sample Road', contactName: 'Sample Baker' });
    await phone.tap('Edit contact');
    await phone.fill({ 'Contact name': 'Sample Tenant' });
    await phone.tap('Save');
    await doTheJob();
    await office.openJob(job.id);
    await office.press('Edit or reassign');
    await office.pick('Client', 'Sample Bakery');
    await office.finish();
    await phone.setOffline(false);
    await arrives({ status: 'completed', needsReview: true, client: { contactName: 'Sample Baker' } });

    await office.openJob(job.id);
    expect(await office.textOf('Needs review')).toContain('Signed Billed Client Sample Client Sample Bakery');
    await office.page.getByRole('radio', { name: 'Sample Client (on the signed card)' }).check();
    await office.review('Mark as reviewed');
    expect((await detail()).client).toMatchObject({ name: 'Sample Client', contactName: 'Sample Tenant' });
  });

  it("is billed without a second technician's lines when the manager unticks them", async () => {
    const apprentice = await company.addUser({ fullName: 'Sample Apprentice' });
    const pipe = await company.addProduct({ name: 'Copper pipe', unitPriceCents: 10_000, stock: 10 });
    await doTheJob();
    await company.admin.api.patch(`/jobs/${job.id}`, { assigneeId: apprentice.id });
    const lines = [{ product: pipe, storeId: company.store.id, quantity: 3 }];
    await doJob(apprentice.api, job.id, { hours: 1, endedAt: FRIDAY, lines, complete: false });
    await phone.setOffline(false);
    await sentForReview();

    await office.openJob(job.id);
    expect(await office.textOf('Needs review')).toContain(
      'Total R1,380.00 R2,242.50 This is R862.50 more than was signed for.',
    );
    await office.page.getByRole('checkbox', { name: 'Sample Apprentice' }).uncheck();
    await office.page.getByRole('checkbox', { name: 'Copper pipe' }).uncheck();
    await office.sees('This is the amount that was signed for.');
    await office.review('Accept');
    expect(await detail()).toMatchObject({
      assigneeName: 'Sample Technician',
      totals: { totalCents: 138_000 },
    });
    expect([await company.stockOf(valve.id), await company.stockOf(pipe.id)]).toEqual([8, 10]);
    await syncNow();
    await phone.sees('Late work accepted');
  });

  it('leaves nothing but history when it is dismissed, and the phone says so', async () => {
    const apprentice = await company.addUser({ fullName: 'Sample Apprentice' });
    await doTheJob();
    await company.admin.api.patch(`/jobs/${job.id}`, { assigneeId: apprentice.id });
    await phone.setOffline(false);
    await sentForReview();
    await office.openJob(job.id);
    await office.review('Dismiss');
    expect(await office.textOf('History')).toContain('Location at the start Dismissed');
    await syncNow();
    await phone.sees('Late work dismissed');

    const geolocation = { latitude: -26.2041, longitude: 28.0473, accuracy: 3_000 };
    const second = await openPhone(product, apprentice, { geolocation });
    await second.openJob(job.number);
    await second.start();
    await arrives({ startLat: -26.2041, completeLat: null, timeEntries: [], signature: null });
    await office.refocus();
    await office.sees('GPS -26.20, 28.05 (within 3 km)');
  });
});

describe('a page that is out of date', () => {
  it('cannot correct a line a second time, and is shown the present card', async () => {
    await doTheJob();
    await arrives({ status: 'completed' });
    const other = await openOffice(product, company.admin);
    for (const [page, Quantity] of [
      [office, '3'],
      [other, '4'],
    ]) {
      await page.openJob(job.id);
      await page.press('Correct 2 × Ball valve');
      await page.fill({ Quantity });
    }
    await office.finish();
    await other.press('Save');
    await other.sees('Someone else has already changed', other.front);
    await other.sees('3 × Ball valve at R150.00', other.front);
    expect((await detail()).jobProducts).toMatchObject([{ quantity: 3 }]);
    expect(await company.stockOf(valve.id)).toBe(7);

    await office.sees('The total is R172.50 more than was signed for.', office.section('Signature'));
    const [download] = await Promise.all([
      office.page.waitForEvent('download'),
      office.press('PDF as signed'),
    ]);
    expect(download.suggestedFilename()).toBe('JC-00001-as-signed.pdf');
  });

  it("shows the technician's notes before it replaces them", async () => {
    await office.openJob(job.id);
    await office.press('Edit notes');
    await office.fill({ Notes: 'Use the side gate' });
    await phone.start();
    await saveSlowly(async () => {
      await phone.writeNotes('The valve had seized');
      await arrives({ notes: 'The valve had seized' });
    });
    await office.sees('The valve had seized', office.front);
    expect((await detail()).notes).toBe('The valve had seized');
    await office.finish();
    expect((await detail()).notes).toBe('Use the side gate');
  });
});

/** Presses Save, and holds the page's requests until `meanwhile` is done, so that no poll can see it first. */
async function saveSlowly(meanwhile) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await office.page.route(`**/jobs/${job.id}`, (route) => released.then(() => route.continue()));
  await office.press('Save');
  await meanwhile();
  release();
}

it('tells the office what is captured before a cancel, and lets the technician finish all the same', async () => {
  await office.openJob(job.id);
  await phone.tap('Start with timer');
  await phone.addProduct('Ball valve', '2');
  await arrives({ jobProducts: [{}] });
  await company.addUser({ fullName: 'Sample Apprentice' });
  await office.press('Edit or reassign');
  await office.pick('Assign to', 'Sample Apprentice');
  await office.sees(
    /a timer running since .*; 1 product line\. That comes to R345\.00\. It stays/,
    office.front,
  );
  await office.pick('Assign to', 'Sample Technician');
  await office.finish();
  await office.press('Cancel job');
  await office.sees(/1 product line\. That comes to R345\.00\. None of it is billed/, office.front);
  await office.finish('Cancel job');

  await syncNow();
  await phone.sees(/^The office has cancelled or reassigned this job/);
  await phone.tab('Time');
  await phone.tap('Stop timer');
  await phone.complete();
  await sentForReview();
  await office.openJob(job.id);
  await office.review('Accept');
  expect(await detail()).toMatchObject({
    status: 'completed',
    totals: { billableHours: 0.25, totalCents: 47_438 },
  });
});

it('lists half-typed time and a half-typed product at sign-off, to save or discard', async () => {
  await phone.start();
  await phone.addTime('0800', '1000');
  await phone.tap('Add time');
  await phone.fill({ Start: '1030' });
  await phone.tap('Back');
  await phone.tab('Products');
  await phone.tap('Add product');
  await phone.page.getByRole('button', { name: 'Ball valve' }).click();
  await phone.fill({ Quantity: '2' });
  await phone.reload();
  await phone.openJob(job.number);
  await phone.tap('Complete');
  await phone.sees('This job cannot be completed yet');
  await phone.tap(/^Discard .*time/);
  await phone.tap(/^Finish .*product/);
  await phone.tap('Add');
  await phone.sign();
  await arrives({ status: 'completed', needsReview: false, totals: { totalCents: 138_000 } });
});

it('marks a gallery photo, and shows a form with no answers as empty', async () => {
  const fields = [{ key: 'remark', label: 'Remark', type: 'text', required: false }];
  const template = await company.addTemplate({ fields });
  await company.admin.api.patch(`/jobs/${job.id}`, { templateIds: [template.id] });
  await syncNow();
  await phone.start();
  await phone.addPhoto();
  await phone.tab('Forms');
  await phone.sees(/^Empty/);
  await arrives({ photos: [{ source: 'gallery' }] });
  await office.openJob(job.id);
  expect(await office.textOf('Photos')).toContain('From the gallery, added 8 Jan 2027');
  expect(await office.textOf('Geyser check')).toContain('Empty: no answers were given.');
});
