import { randomUUID } from 'node:crypto';
import { addDays, fromLocal, localDate, toTimestamp } from '@jobcard/domain';
import { describe, expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { openOffice } from '../support/office';
import { openPhone } from '../support/phone';
import { useProduct } from '../support/product';

const product = useProduct();

async function openedJob() {
  const company = await setUpCompany(product.url);
  const valve = await company.addProduct({ name: 'Ball valve', stock: 10 });
  const job = await company.addJob();
  const phone = await openPhone(product, company.technician);
  await phone.openJob(job.number);
  return { company, valve, job, phone, detail: () => company.job(job.id) };
}

async function decide({ company, job }, decision) {
  const office = await openOffice(product, company.admin);
  await office.openJob(job.id);
  await office.review(decision);
}

describe('when the phone and the office act apart', () => {
  it('lets a job that is cancelled under a running timer be signed, and shows that it was dismissed', async () => {
    const scene = await openedJob();
    const { company, job, phone, detail } = scene;
    await phone.tap('Start with timer');
    await expect.poll(async () => (await detail()).timeEntries).toHaveLength(1);
    await company.admin.api.post(`/jobs/${job.id}/cancel`);
    await phone.tap('Sync');
    await phone.sees(/You can still stop the timer/);

    await phone.tap('Stop timer');
    await phone.complete();
    await phone.sees('Sent for review');
    await decide(scene, 'Dismiss');
    await phone.tap('Sync');
    await phone.sees('Late work dismissed');
    await phone.openJob(job.number);
    await phone.sees(/^The office dismissed, and will not bill:.*Job completed/s);
    expect((await detail()).status).toBe('cancelled');
  });

  it('sends something added after Confirm for review, and bills it once it is accepted', async () => {
    const scene = await openedJob();
    const { company, valve, job, phone, detail } = scene;
    await phone.setOffline(true);
    await phone.start();
    await phone.addTime('8', '9');
    await phone.complete();
    await phone.openJob(job.number);
    await phone.tap('Add something');
    await phone.tap('A product');
    await phone.tap(/^Ball valve/);
    await phone.tap('Add');
    await phone.sees('Added after signing');

    await phone.setOffline(false);
    await phone.sees('Sent for review');
    expect(await detail()).toMatchObject({
      needsReview: true,
      jobProducts: [],
      totals: { totalCents: 51_750 },
    });
    await decide(scene, 'Accept');
    await phone.tap('Sync');
    await phone.sees('Late work accepted');
    expect(await detail()).toMatchObject({
      totals: { totalCents: 69_000 },
      signed: { totals: { totalCents: 51_750 } },
    });
    expect(await company.stockOf(valve.id)).toBe(9);
  });

  it('never lets a contact edit reach the client that the job was moved to', async () => {
    const { company, job, phone } = await openedJob();
    const other = await company.addClient({ name: 'Second Sample Client', contactName: 'Second Contact' });
    await phone.setOffline(true);
    await phone.tap('Edit contact');
    await phone.fill({ 'Contact name': 'First Contact' });
    await phone.tap('Save');
    await phone.sees('Contact saved');
    await company.admin.api.patch(`/jobs/${job.id}`, { clientId: other.id });

    await phone.setOffline(false);
    await phone.sees('Second Contact');
    await phone.goTo('Outbox');
    expect(await phone.button(/^Correct/).count()).toBe(0);
    expect((await company.admin.api.get(`/clients/${other.id}`)).contactName).toBe('Second Contact');
  });
});

describe('a timer left on over a weekend', () => {
  it('is billed to when the technician says that they stopped, and needs no review', async () => {
    const { company, job, phone, detail } = await openedJob();
    await phone.start();
    const start = fromLocal(addDays(localDate(toTimestamp(Date.now())), -3), '14:00');
    const timer = { entity: 'timeEntry', entityId: randomUUID(), op: 'upsert' };
    await company.technician.api.post('/sync/outbox', {
      ops: [{ id: randomUUID(), ...timer, payload: { jobId: job.id, start, end: null, billable: true } }],
    });
    await phone.tap('Sync');
    await phone.button('Stop timer').waitFor();

    await phone.tap('Complete');
    await phone.sees('When did you stop?');
    await phone.fill({ End: '16h30' });
    await phone.tap('Save');
    await phone.sees('2.5 h');
    await phone.sign();
    await expect
      .poll(detail)
      .toMatchObject({ status: 'completed', needsReview: false, totals: { totalCents: 129_375 } });
  });
});
