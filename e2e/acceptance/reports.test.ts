import { readFile } from 'node:fs/promises';
import { DAY, HOUR, formatDayNumeric, localDate, toTimestamp } from '@jobcard/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { csvRows, pdfText } from '../../server/src/reports/testing/readBack';
import { setUpCompany } from '../support/company';
import { captureWork, doJob, sendWork } from '../support/fieldWork';
import { openOffice } from '../support/office';
import { useProduct } from '../support/product';

const product = useProduct({ pages: ['office'] });
const MARK = 'Export and mark as invoiced';
const daysAgo = (days) => formatDayNumeric(localDate(toTimestamp(Date.now() - days * DAY)));

let company, valve, jobCount;
beforeEach(async () => {
  company = await setUpCompany(product.url);
  valve = await company.addProduct({ unitPriceCents: 15_000 });
  jobCount = 0;
});

/** 2 h at R450, and two valves at R150. */
async function completeJob(client = {}, endedAt = Date.now() - ++jobCount * 3 * HOUR) {
  const { id: clientId } = await company.addClient({ accountCode: 'SAM001', ...client });
  const job = await company.addJob({ clientId });
  const lines = [{ product: valve, storeId: company.store.id, quantity: 2 }];
  await doJob(company.technician.api, job.id, { hours: 2, endedAt, lines, captions: ['The new valve'] });
  return job;
}

async function openReports() {
  const office = await openOffice(product, company.admin);
  await office.menuItem('Reports').click();
  await office.fill({ 'Completed from': daysAgo(7) });
  return office;
}

async function download(office, button) {
  const [file] = await Promise.all([office.page.waitForEvent('download'), button.click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

async function downloadExport(office, outcome) {
  const notice = office.page.getByRole('alert').filter({ hasText: outcome });
  return download(office, office.button('Download', notice));
}

const statusesOf = (jobs) => Promise.all(jobs.map(async ({ id }) => (await company.job(id)).status));

describe('acceptance check 8', () => {
  it('shows R1,200.00, R180.00 and R1,380.00 on the PDF, from Reports and from the job', async () => {
    const job = await completeJob({ name: 'Muḓau Voëlklip' });
    await completeJob();
    const office = await openReports();
    await office.fill({ 'Find a job by number or client': 'mudau' });
    const fromReports = await download(office, office.button(`PDF of ${job.number}`));
    await office.openJob(job.id);
    const fromJob = await download(office, office.page.getByRole('button', { name: 'PDF' }));

    for (const { name, bytes } of [fromReports, fromJob]) {
      const text = await pdfText(bytes);
      expect(name).toBe(`${job.number}.pdf`);
      expect(text).toContain('Subtotal R1,200.00\nVAT at 15% R180.00\nTotal R1,380.00');
      expect(text).toContain('Muḓau Voëlklip');
      expect(text).toContain('The new valve');
    }
    expect(await office.textOf('Totals')).toMatch(/R1,200\.00.*R180\.00.*R1,380\.00/);
  });
});

describe('acceptance check 9', () => {
  it('exports three jobs in each format, one line an item, and then shows them as Invoiced', async () => {
    const jobs = [await completeJob(), await completeJob(), await completeJob()].reverse();
    const office = await openReports();
    const exportAs = async (format) => {
      await office.select('Format', format);
      await office.sees('3 jobs, R4,140.00 with VAT');
      await office.press('Export only');
      return csvRows((await downloadExport(office, `3 jobs exported for ${format}`)).bytes);
    };
    const items = jobs.flatMap(({ number }) => [`${number} Labour`, `${number} Ball valve`]);

    for (const [format, width, numberColumn, itemColumn] of [
      ['Xero', 29, '*InvoiceNumber', '*Description'],
      ['QuickBooks Online', 15, '*InvoiceNo', 'ItemDescription'],
      ['Spreadsheet', 13, 'Job number', 'Description'],
    ]) {
      const [header, ...rows] = await exportAs(format);
      expect(header).toHaveLength(width);
      const cell = (row, column) => row[header.indexOf(column)];
      expect(rows.map((row) => `${cell(row, numberColumn)} ${cell(row, itemColumn)}`)).toEqual(items);
    }
    const records = await exportAs('Sage Pastel');
    expect(records.map((row) => [row[0], row.length, row[row[0] === 'Header' ? 7 : 10]])).toEqual(
      jobs.flatMap(({ number }) => [
        ['Header', 29, number],
        ['Detail', 14, 'Labour'],
        ['Detail', 14, 'Ball valve'],
      ]),
    );
    expect(await statusesOf(jobs)).toEqual(['completed', 'completed', 'completed']);

    await office.press(MARK);
    await office.finish('Export and mark');
    const marked = await downloadExport(office, 'and marked as invoiced');
    expect(csvRows(marked.bytes)).toEqual(records);
    await office.sees('3 jobs left out as already invoiced');
    expect(await download(office, office.button('Download', office.row('Marked as invoiced')))).toEqual(
      marked,
    );

    await office.fill({ 'Find a job by number or client': 'Sample Client' });
    for (const { number } of jobs) await office.sees('Invoiced', office.row(number));
  });
});

describe('the Reports page', () => {
  it('says when a range is empty or ends before it starts, and offers no export', async () => {
    const office = await openReports();
    await office.sees('No job in this range is ready to export');
    expect(await office.button(MARK).count()).toBe(0);
    await completeJob();
    await office.fill({ To: daysAgo(8) });
    expect(await office.problemWith('To')).toBe('The range ends before it starts.');
    expect(await office.button(MARK).count()).toBe(0);
  });

  it('points out late cards from before the range, and jobs that need review', async () => {
    const older = await completeJob({}, Date.now() - 40 * DAY);
    const held = await completeJob();
    await sendWork(company.technician.api, await captureWork(held.id, { hours: 1, complete: false }));
    const office = await openReports();
    await office.sees(`1 job left out until reviewed: ${held.number}`);
    await office.sees(`1 job completed before this range and not yet invoiced: ${older.number}`);
    await office.press('Widen the range');
    await office.sees('1 job, R1,380.00 with VAT');

    await office.page.getByRole('link', { name: held.number }).click();
    await office.review('Dismiss');
    await office.page.goBack();
    await office.sees('2 jobs, R2,760.00 with VAT');
  });

  it('takes missing Pastel codes and settings there and then, and remembers them', async () => {
    await completeJob({ name: 'Uncoded Client', accountCode: null });
    const office = await openReports();
    await office.select('Format', 'Sage Pastel');
    await office.fill({ 'Pastel code': 'TOOLONG1' });
    expect(await office.button(MARK).isDisabled()).toBe(true);
    await office.press('Save');
    expect(await office.problemWith('Pastel code')).toBe('A Pastel code has at most 6 characters.');
    await office.fill({ 'Pastel code': ' UNC001 ' });
    await office.press('Save');
    await office.field('Pastel code').waitFor({ state: 'detached' });
    await office.press('Change the settings');
    await office.fill({ 'Sales account': '1100/020' });
    await office.finish();

    await office.page.reload();
    await office.sees('Sales account 1100020');
    await office.press('Export only');
    const [header, detail] = csvRows((await downloadExport(office, '1 job exported')).bytes);
    expect([header[4], detail[9]]).toEqual(['UNC001', '1100020']);
  });

  it('invoices nothing if a job arrives while the manager is asked, even once the list has refreshed', async () => {
    const first = await completeJob();
    const office = await openReports();
    await office.sees('1 job, R1,380.00 with VAT');
    await office.press(MARK);
    const second = await completeJob();
    await office.refocus();
    await office.sees('2 jobs, R2,760.00 with VAT');
    await office.sees('Mark 1 job as invoiced?');
    await office.finish('Export and mark');
    await office.sees('nothing was exported');
    expect(await statusesOf([first, second])).toEqual(['completed', 'completed']);
  });

  it('gives the file when the reply is lost and the manager tries again', async () => {
    await completeJob();
    const office = await openReports();
    await office.sees('1 job, R1,380.00 with VAT');
    await office.press(MARK);
    product.faults.dropReply({ path: /^\/exports$/ });
    await office.press('Export and mark');
    await office.sees('The server did not answer', office.front);
    product.faults.lift();
    await office.finish('Export and mark');
    expect(csvRows((await downloadExport(office, '1 job exported')).bytes)).toHaveLength(3);
    expect((await company.admin.api.get('/exports')).items).toHaveLength(1);
  });
});
