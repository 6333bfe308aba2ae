import { readFile } from 'node:fs/promises';
import { DAY, formatDayNumeric, localDate, toTimestamp } from '@jobcard/domain';
import { describe, expect, it } from 'vitest';
import { csvRows } from '../../server/src/reports/testing/readBack';
import { setUpCompany } from '../support/company';
import { openOffice } from '../support/office';
import { openPhone } from '../support/phone';
import { useProduct } from '../support/product';

const product = useProduct();

/** 1.5 h and two typed parts, offline from the first tap and with two restarts. Ends on the job's page. */
async function doCallOut(company, clientName, price) {
  const phone = await openPhone(product, company.technician);
  await phone.setOffline(true);
  await phone.tap('New call-out');
  await phone.fill({
    'Client name': clientName,
    Address: '7 Sample Road, Paarl',
    'What is the work?': 'Burst pipe',
  });
  await phone.tap('Open the job card');
  await phone.start();
  await phone.addTime('8', '9.30');

  await phone.reload();
  await phone.openJob('Call-out');
  await phone.addPart('Flexi hose', '2', price);
  await phone.complete();
  await phone.reload();
  await phone.sees('Completed-pending-sync');
  expect((await company.admin.api.get('/jobs')).items).toEqual([]);

  await phone.setOffline(false);
  await phone.outboxEmpties();
  const { items: jobs } = await company.admin.api.get('/jobs');
  expect(jobs).toMatchObject([{ number: 'JC-00001', status: 'completed', needsReview: true }]);
  await phone.goTo('My jobs');
  await phone.tap('Done, 1');
  await phone.jobRow('JC-00001').waitFor();

  const office = await openOffice(product, company.admin);
  await office.openJob(jobs[0].id);
  return office;
}

/** Each exported row's client, description, quantity and total. */
async function exported(office, total) {
  await office.menuItem('Reports').click();
  await office.fill({ 'Completed from': formatDayNumeric(localDate(toTimestamp(Date.now() - DAY))) });
  await office.select('Format', 'Spreadsheet');
  await office.sees(`1 job, ${total} with VAT`);
  await office.press('Export only');
  const download = office.button(
    'Download',
    office.page.getByRole('alert').filter({ hasText: '1 job exported' }),
  );
  const [file] = await Promise.all([office.page.waitForEvent('download'), download.click()]);
  const [header, ...rows] = csvRows(await readFile(await file.path()));
  return rows.map((row) =>
    ['Client', 'Description', 'Quantity', 'Total'].map((name) => row[header.indexOf(name)]),
  );
}

// 1.5 h × R450 and 2 × R85.50 make R846.00, and R972.90 with VAT.
const billFor = (client) => [
  [client, 'Labour', '1.5', '776.25'],
  [client, 'Flexi hose', '2', '196.65'],
];
const clientNames = async (company) =>
  (await company.admin.api.get('/clients')).items.map(({ name }) => name);

describe('a call-out opened with no signal', () => {
  it('is billed to a new client, with its typed part', async () => {
    const company = await setUpCompany(product.url);
    const office = await doCallOut(company, 'Sample Neighbour', '85,50');
    await office.review('Accept');
    expect(await exported(office, 'R972.90')).toEqual(billFor('Sample Neighbour'));
    expect(await clientNames(company)).toEqual(['Sample Neighbour']);
  });

  it('is billed to a client that the office has under another spelling, once its part has a price', async () => {
    const company = await setUpCompany(product.url);
    const known = 'Sample Guest House (Pty) Ltd';
    await company.addClient({ name: known, address: '7 Sample Rd, Paarl' });
    const office = await doCallOut(company, 'Sampel Guesthouse', '');

    await office.press('Give a price', office.section('Needs review'));
    await office.front.getByLabel(/price/i).fill('85.50');
    await office.finish();
    await office.page.getByRole('radio', { name: known }).check();
    await office.review('Accept');
    expect(await exported(office, 'R972.90')).toEqual(billFor(known));
    expect(await clientNames(company)).toEqual([known]);
  });
});
