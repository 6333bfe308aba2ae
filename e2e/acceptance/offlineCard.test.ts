import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { openOffice } from '../support/office';
import { openPhone, PhoneApp } from '../support/phone';
import { useProduct } from '../support/product';

const product = useProduct();

describe('a card captured offline', () => {
  it('waits through a reload, then reaches the office by itself and takes stock once (checks 3 and 4)', async () => {
    const company = await setUpCompany(product.url);
    const valve = await company.addProduct({ name: 'Ball valve', stock: 10 });
    const job = await company.addJob();
    const phone = await openPhone(product, company.technician);

    await phone.setOffline(true);
    await phone.openJob(job.number);
    await phone.start();
    await phone.sees('-33.9249, 18.4241 (within 12 m)');
    await phone.addTime('8:00', '9:30');
    await phone.addProduct('Ball valve', '2');
    await phone.writeNotes('Replaced the valve');
    await phone.addPhoto({ caption: 'New valve' });
    await phone.complete('Sample Signer');

    // Start, two stamps, time, product, notes, photo, signature, completion, and two files.
    await phone.sees('Completed-pending-sync');
    await phone.sees('Offline – 11 changes waiting');

    await phone.reload();
    await phone.sees('Offline – 11 changes waiting');
    const faces = () =>
      phone.page.evaluate(() => [...document.fonts].filter((face) => face.status === 'loaded').length);
    await expect.poll(faces).toBe(3);
    await phone.openJob(job.number);
    await phone.sees('Completed-pending-sync');
    await phone.sees('1.5 h');
    await phone.tab('Photos');
    expect(await phone.imageWidth('Photo 1: New valve')).toBe(1200);
    await phone.sees('Waiting');
    expect((await company.job(job.id)).status).toBe('scheduled');

    await phone.setOffline(false);
    await phone.text('Uploaded').waitFor({ timeout: 120_000 });
    await phone.outboxEmpties();
    await phone.strip.waitFor({ state: 'detached' });

    const office = await openOffice(product, company.admin);
    await office.openJob(job.id);
    expect(await office.textOf('Time')).toContain('1 h 30 min');
    expect(await office.textOf('Products')).toContain('Ball valve');
    expect(await office.textOf('Notes')).toContain('Replaced the valve');
    expect(await office.textOf('Work')).toContain('-33.9249, 18.4241 (within 12 m)');
    expect(await office.imageWidth('New valve')).toBe(1200);
    expect(await office.imageWidth('Signature of Sample Signer')).toBeGreaterThan(300);
    await office.visit('/products');
    await expect.poll(() => office.row('Ball valve').innerText()).toMatch(/\b8\b/);
    expect(await company.stockOf(valve.id)).toBe(8);

    const { status, signature } = await company.job(job.id);
    expect(status).toBe('completed');
    const ink = await sharp(await company.admin.api.bytes(`/media/${signature?.imageKey}`)).stats();
    expect(ink.channels[0]).toMatchObject({ min: 0, max: 255 });
  });

  it('keeps both time entries and the later notes when two phones edit one job (check 12)', async () => {
    const company = await setUpCompany(product.url);
    const job = await company.addJob();
    const first = await openPhone(product, company.technician);
    const second = await openPhone(product, company.technician);

    for (const [phone, start, end, notes] of [
      [first, '8', '9', 'The earlier note'],
      [second, '10', '10.30', 'The later note'],
    ] as const) {
      await phone.setOffline(true);
      await phone.openJob(job.number);
      await phone.start();
      await phone.addTime(start, end);
      await phone.writeNotes(notes);
    }
    // The later edit arrives first, so it wins by its time and not by its turn.
    for (const phone of [second, first]) {
      await phone.setOffline(false);
      await phone.outboxEmpties();
    }

    const office = await openOffice(product, company.admin);
    await office.openJob(job.id);
    expect(await office.textOf('Time')).toMatch(/08:00.*10:00/);
    expect(await office.textOf('Notes')).toContain('The later note');
    expect(await office.textOf('History')).toContain('The earlier note');
    await first.tap('Back');
    await expect.poll(() => first.field('Work notes').inputValue()).toBe('The later note');
    await first.tab('Time');
    await first.sees('1.5 h');
  });

  it('keeps half-typed notes, a half-filled time entry and a running timer over a reload', async () => {
    const company = await setUpCompany(product.url);
    const job = await company.addJob();
    const phone = await openPhone(product, company.technician);
    await phone.setOffline(true);
    await phone.openJob(job.number);
    await phone.start();
    await phone.tap('Start timer');
    await phone.writeNotes('Half a sent');
    await phone.tab('Time');
    await phone.tap('Add time');
    await phone.fill({ Start: '0715' });
    await phone.page.waitForTimeout(1_500);

    await phone.reload();
    await phone.openJob(job.number);
    await phone.button('Stop timer').waitFor();
    await phone.tap('Add time');
    expect(await phone.field('Start').inputValue()).toBe('0715');
    await phone.page.goBack();
    await phone.tab('Notes');
    expect(await phone.field('Work notes').inputValue()).toBe('Half a sent');
  });

  it('lets one tab write, and hands over to another when it closes', async () => {
    const company = await setUpCompany(product.url);
    const job = await company.addJob();
    const first = await openPhone(product, company.technician);
    await first.setOffline(true);
    const second = new PhoneApp(await first.page.context().newPage());
    await second.page.goto(first.page.url());
    await second.sees('Job Card is open in another tab');

    await first.openJob(job.number);
    await first.start();
    await first.writeNotes('From the first tab');
    expect(await second.jobRow(job.number).count()).toBe(0);
    await first.page.close();

    await second.openJob(job.number);
    await second.tab('Notes');
    expect(await second.field('Work notes').inputValue()).toBe('From the first tab');
  });
});
