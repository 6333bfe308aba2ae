import { HOUR } from '@jobcard/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { captureWork, doJob, sendWork } from '../support/fieldWork';
import { openOffice } from '../support/office';
import { useProduct } from '../support/product';

const product = useProduct({ pages: ['office'] });
/** 10:00 in South Africa. */
const ENDED_AT = Date.parse('2026-03-02T08:00:00Z');

let company, valve, job, office, work;
beforeEach(async () => {
  company = await setUpCompany(product.url);
  valve = await company.addProduct({ stock: 10 });
  job = await company.addJob();
  work = { endedAt: ENDED_AT, lines: [{ product: valve, storeId: company.store.id, quantity: 2 }] };
  office = await openOffice(product, company.admin);
});

const complete = (extra = {}) => doJob(company.technician.api, job.id, { ...work, ...extra });
const cancel = () => company.admin.api.post(`/jobs/${job.id}/cancel`);

describe('the board and a job', () => {
  it('moves a card to Completed by itself, and shows all that was captured', async () => {
    const template = await company.addTemplate();
    await company.admin.api.patch(`/jobs/${job.id}`, { templateIds: [template.id] });
    await office.sees(job.number, office.section('Scheduled'));
    const forms = [{ template, answers: { isolated: true, leaks: false, pressure: 0, serial: 'SN-1' } }];
    const captured = await captureWork(job.id, {
      ...work,
      forms,
      notes: '<b>Seized</b>',
      captions: ['New valve'],
    });
    Object.assign(captured.ops[0].payload, { startLat: -33.9249, startLng: 18.4241, startAccuracy: 12 });
    await sendWork(company.technician.api, { ...captured, files: [] });

    await office.section('Completed').getByRole('link', { name: job.number }).click();
    await office.sees('Still on its way from the phone', office.section('Photos'));
    await sendWork(company.technician.api, captured);
    await office.refocus();
    expect([
      await office.imageWidth('New valve'),
      await office.imageWidth('Signature of Sample Signer'),
    ]).toEqual([1200, 600]);
    expect(await office.textOf('Work')).toContain(
      'Started 2 Mar 2026, 08:00 GPS -33.9249, 18.4241 (within 12 m) Completed 2 Mar 2026, 10:00 location not captured',
    );
    expect(await office.textOf('Time')).toContain('2 Mar 2026, 08:00–10:00 Sample Technician Yes 2 h');
    expect(await office.textOf('Products')).toContain('2 each R150.00 R300.00');
    expect(await office.textOf('Totals')).toContain('Subtotal R1,200.00 VAT at 15% R180.00 Total R1,380.00');
    expect(await office.textOf('Notes')).toContain('<b>Seized</b>');
    expect(await office.textOf('Geyser check')).toContain(
      'Power isolated Ticked Any leaks No Pressure in kPa 0',
    );
  });

  it("reassigns a job without undoing another's change, then cancels it", async () => {
    const apprentice = await company.addUser({ fullName: 'Sample Apprentice' });
    await office.openJob(job.id);
    await office.press('Edit or reassign');
    await company.admin.api.patch(`/jobs/${job.id}`, { description: 'Bring a ladder' });
    await office.pick('Assign to', 'Sample Apprentice');
    await office.finish();
    expect(await company.job(job.id)).toMatchObject({
      assigneeId: apprentice.id,
      description: 'Bring a ladder',
      scheduledAt: job.scheduledAt,
    });

    await office.press('Cancel job');
    await office.finish('Cancel job');
    await office.sees('Job cancelled', office.section('History'));
    await office.visit('/jobs?view=cancelled');
    await office.sees('Sample Apprentice', office.row(job.number));
  });

  it('does not save on an Enter that was meant for a picker', async () => {
    await company.addClient({ name: 'Sample Bakery' });
    await office.openJob(job.id);
    await office.press('Edit or reassign');
    await office.fill({ Client: 'Bakkery' });
    await office.page.keyboard.press('Enter');
    await office.sees('No client matches');
    await office.pick('Client', 'Sample Bakery');
    await office.finish();
    await office.sees('Sample Bakery', office.section('Client'));
  });

  it("shows a technician's note that arrives while the manager edits the notes", async () => {
    await office.openJob(job.id);
    await office.press('Edit notes');
    await office.fill({ Notes: 'Use the side gate' });
    await complete({ notes: 'The valve had seized', complete: false });
    await office.refocus();
    await office.sees('The valve had seized', office.front);
    expect(await office.field('Notes').inputValue()).toBe('Use the side gate');
  });

  it('shows a note that lost, whole, in the history', async () => {
    const notes = `${'The old valve had seized. '.repeat(20)}\nThe last line.`;
    await office.openJob(job.id);
    await office.press('Edit notes');
    await office.fill({ Notes: 'Use the side gate' });
    await office.finish();
    await complete({ notes });
    await office.refocus();
    expect(await office.section('History').getByRole('blockquote').textContent()).toBe(notes);
    expect(await office.textOf('Notes')).toContain('Use the side gate');
  });
});

describe('late work', () => {
  it('is shown with its sender and images, and completes a cancelled job when accepted', async () => {
    await cancel();
    await complete({ captions: ['New valve'] });
    await office.refocus();
    await office.page.getByRole('link', { name: 'Review', exact: true }).click();
    await office.row(job.number).getByRole('link').click();
    const panel = office.section('Needs review');
    expect(await office.textOf('Needs review')).toMatch(
      /Sample Technician sent this.*2 × Ball valve.*Job completed/,
    );
    expect([
      await office.imageWidth('New valve', panel),
      await office.imageWidth('Signature', panel),
    ]).toEqual([1200, 600]);
    expect(await company.stockOf(valve.id)).toBe(10);

    await office.review('Accept');
    expect(await office.textOf('Totals')).toContain('Total R1,380.00');
    expect([(await company.job(job.id)).status, await company.stockOf(valve.id)]).toEqual(['completed', 8]);
  });

  it('stays in the history when dismissed', async () => {
    await cancel();
    await complete();
    await office.openJob(job.id);
    await office.review('Dismiss');
    expect(await office.textOf('History')).toContain('2 × Ball valve Dismissed');
    expect([(await company.job(job.id)).status, await company.stockOf(valve.id)]).toEqual(['cancelled', 10]);
  });

  it('is never decided unseen, though more arrives while the manager decides', async () => {
    await cancel();
    await complete({ lines: [], complete: false });
    await office.openJob(job.id);
    await office.press('Dismiss');
    await complete({ endedAt: ENDED_AT + 3 * HOUR });
    await office.refocus();
    await office.sees('More has arrived');
    await office.press('Dismiss');
    await office.sees('has changed since this page was shown');
    await office.finish('Cancel');

    expect(await office.textOf('Needs review')).not.toContain('Ball valve');
    await office.press('Show it');
    await office.sees('2 × Ball valve', office.section('Needs review'));
    await office.review('Accept');
    expect(await company.stockOf(valve.id)).toBe(8);
  });

  it('says so when accepting could not complete the job', async () => {
    await cancel();
    const captured = await captureWork(job.id, work);
    await sendWork(company.technician.api, {
      jobId: job.id,
      files: [],
      ops: captured.ops.filter((op) => op.entity !== 'signature'),
    });
    await office.openJob(job.id);
    await office.review('Accept');
    await office.sees('Some of the work could not be applied');
    expect(await office.textOf('History')).toContain("Get the client's name and signature");
  });

  it('can be billed only as a follow-up once the job is invoiced, which also locks the card', async () => {
    await complete();
    await company.admin.api.post('/exports', {
      from: '2026-03-02',
      to: '2026-03-02',
      format: 'generic',
      markInvoiced: true,
    });
    await complete({ endedAt: ENDED_AT + 3 * HOUR, complete: false });
    await office.openJob(job.id);
    expect(await office.front.getByRole('button').filter({ hasText: /\w/ }).allInnerTexts()).toEqual([
      'PDF',
      'Bill as a follow-up job',
      'Dismiss',
    ]);
    await office.page.getByRole('checkbox', { name: '11:00–13:00' }).uncheck();
    await office.press('Bill as a follow-up job');
    await office.sees('Sample Client is billed R345.00', office.front);
    await office.finish('Bill as a follow-up job');
    await office.sees('moved to JC-00002', office.section('History'));
    const [followUp] = (await company.admin.api.get('/jobs?status=completed')).items;
    expect(await company.job(followUp.id)).toMatchObject({
      needsReview: false,
      totals: { totalCents: 34_500 },
    });
    expect([(await company.job(job.id)).totals.totalCents, await company.stockOf(valve.id)]).toEqual([
      138_000, 6,
    ]);
  });

  it('lets a flag for overlapping time be marked as reviewed', async () => {
    await complete({ complete: false });
    await complete({ endedAt: ENDED_AT + HOUR, complete: false });
    await office.openJob(job.id);
    expect(await office.textOf('Needs review')).toMatch(/overlap/);
    await office.review('Mark as reviewed');
    expect((await company.job(job.id)).needsReview).toBe(false);
  });
});

describe("a manager's corrections", () => {
  beforeEach(async () => {
    await complete({ endedAt: ENDED_AT + 20_000 });
    await office.openJob(job.id);
  });

  it('change the time, and refuse an end before the start', async () => {
    await office.press('Correct 2 Mar 2026, 08:00–10:00');
    await office.fill({ 'End time': '7:00' });
    await office.press('Save');
    expect(await office.problemWith('End time')).toBe('The end must be after the start.');
    await office.fill({ 'End time': '9h30' });
    await office.finish();
    await office.sees('Labour, 1.5 h', office.section('Totals'));
    expect((await company.job(job.id)).timeEntries).toMatchObject([
      { start: '2026-03-02T06:00:20.000Z', end: '2026-03-02T07:30:00.000Z', userId: company.technician.id },
    ]);
  });

  it('change products and their stock, and go into the history', async () => {
    const pipe = await company.addProduct({
      name: 'Copper pipe',
      unit: 'm',
      unitPriceCents: 8_950,
      stock: 10,
    });
    await office.press('Add product');
    await office.pick('Product', 'Copper pipe');
    await office.fill({ Quantity: '1,5' });
    await office.finish();
    await office.press('Remove 2 × Ball valve');
    await office.finish('Remove');
    await office.sees('Removed: 2 × Ball valve', office.section('History'));
    expect(await office.textOf('Totals')).toContain('Products R134.25');
    expect([await company.stockOf(valve.id), await company.stockOf(pipe.id)]).toEqual([10, 8.5]);
  });

  it('count once, as last typed, however many replies are lost', async () => {
    await office.press('Correct 2 × Ball valve');
    for (const quantity of ['3', '3', '4']) {
      product.faults.dropReply({ path: /corrections$/, times: 1 });
      await office.fill({ Quantity: quantity });
      await Promise.all([office.page.waitForEvent('requestfailed'), office.press('Save')]);
      await office.sees('The server did not answer', office.front);
    }
    await office.fill({ Quantity: '2' });
    await office.finish();
    expect((await company.job(job.id)).jobProducts).toMatchObject([{ quantity: 2 }]);
    expect(await company.stockOf(valve.id)).toBe(8);
  });
});

it('bills a job that was completed before there was an hourly rate', async () => {
  await company.admin.api.patch('/company', { hourlyRateCents: 0 });
  await complete();
  await company.admin.api.patch('/company', { hourlyRateCents: 45_000 });
  await office.openJob(job.id);
  await office.press('Bill at R450.00 an hour');
  await office.finish('Set the rate');
  await office.sees('R1,380.00', office.section('Totals'));
  expect(await office.page.getByText('billed at R0.00').count()).toBe(0);
});
