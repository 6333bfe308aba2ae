import { describe, expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { openOffice } from '../support/office';
import { openPhone } from '../support/phone';
import { useProduct } from '../support/product';

const product = useProduct();

/** A job with an hour and two valves on it, on a phone that has been offline since before Start. */
async function workedOffline() {
  const company = await setUpCompany(product.url);
  const valve = await company.addProduct({ name: 'Ball valve', stock: 10 });
  const job = await company.addJob();
  const phone = await openPhone(product, company.technician);
  await phone.setOffline(true);
  await phone.openJob(job.number);
  await phone.start();
  await phone.addTime('8', '9');
  await phone.addProduct('Ball valve', '2');
  return { company, valve, job, phone };
}

/** The phone never captures what the server refuses, so its stored line is spoiled. */
async function spoilProductLines(phone) {
  await phone.page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await settled(indexedDB.open('jobcard')))
      .transaction('values', 'readwrite')
      .objectStore('values');
    for (const key of await settled(store.getAllKeys())) {
      if (!key.includes('/outbox/')) continue;
      const value = await settled(store.get(key));
      const unknownStore = '"storeId":"00000000-0000-4000-8000-000000000000"';
      await settled(store.put(value.replace(/"storeId":"[^"]+"/, unknownStore), key));
    }
  });
  await phone.reload();
}

describe('when things go wrong', () => {
  it('counts a card once when the reply to its push is lost', async () => {
    const { company, valve, job, phone } = await workedOffline();
    await phone.complete();

    product.faults.dropReply({ path: '/sync/outbox' });
    await phone.setOffline(false);
    await expect.poll(async () => (await company.job(job.id)).status).toBe('completed');
    await phone.sees(/^Offline – \d+ changes waiting$/);
    await phone.sees('Completed-pending-sync');

    product.faults.lift();
    await phone.outboxEmpties();
    const { timeEntries, jobProducts, needsReview } = await company.job(job.id);
    expect([timeEntries.length, jobProducts.length, needsReview]).toEqual([1, 1, false]);
    expect(await company.stockOf(valve.id)).toBe(8);
    await phone.goTo('My jobs');
    await phone.tap('Done, 1');
    await phone.sees('Synced');
  });

  it('sends a job that was cancelled meanwhile for review, and stock moves when the office accepts it', async () => {
    const { company, valve, job, phone } = await workedOffline();
    await phone.complete();
    await company.admin.api.post(`/jobs/${job.id}/cancel`);

    await phone.setOffline(false);
    await phone.sees('Sent for review');
    await phone.sees('Cancelled or reassigned');
    await phone.goTo('Outbox');
    await phone.sees(/^Sent for review · saved/);
    expect(await company.stockOf(valve.id)).toBe(10);

    const office = await openOffice(product, company.admin);
    await office.openJob(job.id);
    expect(await office.textOf('Needs review')).toMatch(/Sample Technician.*2 × Ball valve/);
    await office.review('Accept');
    expect((await company.job(job.id)).status).toBe('completed');
    expect(await company.stockOf(valve.id)).toBe(8);

    await phone.tap('Sync now');
    await phone.goTo('My jobs');
    await phone.text('Cancelled or reassigned').waitFor({ state: 'detached' });
  });

  it("keeps one person's work from the next on a shared phone, and sends it when they return", async () => {
    const { company, job, phone } = await workedOffline();
    const other = await company.addUser({ fullName: 'Sample Colleague' });
    const othersJob = await company.addJob({ assigneeId: other.id });

    await phone.goTo('Settings');
    await phone.tap('Sign out');
    await phone.sees('4 changes not sent yet');
    await phone.tap('Sign out anyway');
    await phone.sees('4 changes are kept on this phone, to be sent when Sample Technician signs in.');

    await phone.setOffline(false);
    await phone.signIn(other);
    await phone.jobRow(othersJob.number).waitFor();
    expect(await phone.jobRow(job.number).count()).toBe(0);
    await phone.outboxEmpties();
    expect(await company.job(job.id)).toMatchObject({ status: 'scheduled', timeEntries: [] });

    await phone.goTo('Settings');
    await phone.tap('Sign out');
    await phone.sees('Sign out?');
    await phone.tap('Sign out');
    await phone.signIn(company.technician);
    await phone.outboxEmpties();
    expect((await company.job(job.id)).timeEntries).toMatchObject([{ userId: company.technician.id }]);
  });

  it('shows a refused line with its reason, and completes the card once it is corrected from the outbox', async () => {
    const { company, valve, job, phone } = await workedOffline();
    await phone.complete();
    await spoilProductLines(phone);

    await phone.setOffline(false);
    await phone.sees('1 change failed – tap to put right');
    await phone.sees('Sync failed');
    await phone.strip.click();
    await phone.sees(/store/i);
    expect((await company.job(job.id)).status).toBe('in_progress');

    await phone.tap('Correct 2 × Ball valve');
    await phone.fill({ Quantity: '3' });
    await phone.tap('Save');
    await phone.sees(`Product saved. Sign off ${job.number} again.`);
    await phone.goTo('My jobs');
    await phone.openJob(job.number);
    await phone.complete();
    await phone.outboxEmpties();

    expect(await company.job(job.id)).toMatchObject({ status: 'completed', jobProducts: [{ quantity: 3 }] });
    expect(await company.stockOf(valve.id)).toBe(7);
  });

  it('retries a refused line, and discards it only once that is confirmed', async () => {
    const { company, job, phone } = await workedOffline();
    await spoilProductLines(phone);
    await phone.setOffline(false);
    await phone.sees('1 change failed – tap to put right');
    await phone.strip.click();

    const pushed = phone.page.waitForResponse(/sync\/outbox/);
    await phone.tap('Retry 2 × Ball valve');
    expect((await (await pushed).json()).results).toMatchObject([{ status: 'rejected' }]);
    await phone.tap('Discard 2 × Ball valve');
    await phone.tap('Keep it');
    await phone.tap('Discard 2 × Ball valve');
    await phone.tap('Discard');

    await phone.sees('Nothing is waiting');
    expect(await company.job(job.id)).toMatchObject({ jobProducts: [], timeEntries: [{ billable: true }] });
  });

  it('shows true progress while a slow sync sends photos', async () => {
    const { phone } = await workedOffline();
    await phone.addPhoto();
    await phone.addPhoto();
    await phone.goTo('Outbox');
    await phone.sees('Offline – 8 changes waiting');

    product.faults.delay(3_000, { path: /photos$/ });
    await phone.setOffline(false);
    await phone.sees('Syncing – 6 of 8 sent');
    await phone.sees('7 of 8');
    await phone.sees('Nothing is waiting');
  });
});
